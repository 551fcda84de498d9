import type {ItemKind} from '../domain/records';
import {
  MAX_CAPTION_LENGTH,
  MAX_ENTRY_COUNT,
  MAX_OPTION_COUNT,
  MAX_PAGE_TEXT_LENGTH,
} from './limits';

/** What differs between schedules, boards and stories in the code that they share. */
export const itemKinds = {
  schedule: {
    playerRoute: 'SchedulePlayer',
    symbolImageId: 'clipboard',
    emptyImageIds: ['alarm-clock', 'toothbrush', 'school-bag'],
    maxEntryCount: MAX_ENTRY_COUNT,
    maxTextLength: MAX_CAPTION_LENGTH,
  },
  board: {
    playerRoute: 'ChoicePlayer',
    symbolImageId: 'pointing-finger',
    emptyImageIds: ['apple', 'banana', 'cookie'],
    maxEntryCount: MAX_OPTION_COUNT,
    maxTextLength: MAX_CAPTION_LENGTH,
  },
  story: {
    playerRoute: 'StoryPlayer',
    symbolImageId: 'book',
    emptyImageIds: ['scissors', 'book', 'star'],
    maxEntryCount: MAX_ENTRY_COUNT,
    maxTextLength: MAX_PAGE_TEXT_LENGTH,
  },
} as const satisfies Record<ItemKind, object>;
