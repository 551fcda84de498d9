import {
  MAX_STEPS_PER_SCREEN,
  MAX_TITLE_LENGTH,
  MIN_OPTION_COUNT,
  PREVIEW_IMAGE_COUNT,
} from '../constants/limits';
import type {
  Entry,
  Item,
  ItemKind,
  ItemSummary,
  ScheduleFormat,
} from './records';
import {countCodePoints, truncateText} from './text';

export function isPlayable(kind: ItemKind, entryCount: number): boolean {
  return entryCount >= (kind === 'board' ? MIN_OPTION_COUNT : 1);
}

export function createEntry(
  id: string,
  fields: Partial<Omit<Entry, 'id'>> = {},
): Entry {
  return {id, text: '', imageId: null, audioId: null, link: null, ...fields};
}

interface NewItemFields {
  id: string;
  learnerId: string | null;
  defaultFormat: ScheduleFormat;
}

/** An empty item. The repository sets `updatedAt` when it is saved. */
export function createItem(
  kind: ItemKind,
  {id, learnerId, defaultFormat}: NewItemFields,
): Item {
  const fields = {id, title: '', learnerId, entries: [], updatedAt: ''};

  switch (kind) {
    case 'schedule':
      return {
        ...fields,
        kind,
        defaultFormat,
        stepsPerScreen: MAX_STEPS_PER_SCREEN,
        resetsDaily: false,
      };
    case 'board':
      return {...fields, kind};
    case 'story':
      return {...fields, kind, sourceClassicId: null};
  }
}

/** An editable copy of a template or classic story, with new ids. */
export function copyBundledItem(
  original: Item,
  learnerId: string | null,
  createId: () => string,
): Item {
  const copy = {
    ...original,
    id: createId(),
    learnerId,
    entries: original.entries.map(entry => ({...entry, id: createId()})),
  };
  return copy.kind === 'story' ? {...copy, sourceClassicId: original.id} : copy;
}

export function summarizeItem({
  id,
  kind,
  title,
  learnerId,
  entries,
  updatedAt,
}: Item): ItemSummary {
  return {
    id,
    kind,
    title,
    learnerId,
    updatedAt,
    entryCount: entries.length,
    previewImageIds: entries
      .slice(0, PREVIEW_IMAGE_COUNT)
      .map(entry => entry.imageId),
  };
}

/** Shortens `title` where needed so that it fits the limit together with `suffix`. */
export function appendTitleSuffix(title: string, suffix: string): string {
  return (
    truncateText(title, MAX_TITLE_LENGTH - countCodePoints(suffix)) + suffix
  );
}
