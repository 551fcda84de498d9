import type {
  Entry,
  Item,
  ItemKind,
  ScheduleFormat,
  StepLink,
  StepProgress,
  StepStatus,
} from '../domain/records';
import {defineTable} from './table';

interface ItemFields {
  id: string;
  title: string;
  learnerId: string | null;
  updatedAt: string;
}

interface ScheduleFields {
  defaultFormat: ScheduleFormat;
  stepsPerScreen: number;
  resetsDaily: boolean;
}

/** The columns of another kind are null in the database, and never read. */
interface ItemRow extends ItemFields, Partial<ScheduleFields> {
  kind: ItemKind;
  sourceClassicId?: string | null;
}

interface EntryRow extends Omit<Entry, 'link'> {
  itemId: string;
  position: number;
  linkType: StepLink['type'] | null;
  linkTargetId: string | null;
  linkDurationSec: number | null;
}

interface ProgressRow {
  itemId: string;
  entryId: string;
  status: StepStatus;
  choiceText: string | null;
  choiceImageId: string | null;
  changedAt: string;
}

export const itemTable = defineTable<ItemRow>(
  'items',
  [
    'id',
    'kind',
    'title',
    'learnerId',
    'updatedAt',
    'defaultFormat',
    'stepsPerScreen',
    'resetsDaily',
    'sourceClassicId',
  ],
  ['resetsDaily'],
);

export const entryTable = defineTable<EntryRow>('entries', [
  'itemId',
  'id',
  'position',
  'text',
  'imageId',
  'audioId',
  'linkType',
  'linkTargetId',
  'linkDurationSec',
]);

export const progressTable = defineTable<ProgressRow>('step_progress', [
  'itemId',
  'entryId',
  'status',
  'choiceText',
  'choiceImageId',
  'changedAt',
]);

export function toItemRow(item: Item): ItemRow {
  const {id, kind, title, learnerId, updatedAt} = item;
  const fields = {id, kind, title, learnerId, updatedAt};
  switch (item.kind) {
    case 'schedule': {
      const {defaultFormat, stepsPerScreen, resetsDaily} = item;
      return {...fields, defaultFormat, stepsPerScreen, resetsDaily};
    }
    case 'story':
      return {...fields, sourceClassicId: item.sourceClassicId};
    case 'board':
      return fields;
  }
}

export function toItem(row: ItemRow, entries: Entry[]): Item {
  const {id, kind, title, learnerId, updatedAt} = row;
  const fields = {id, title, learnerId, entries, updatedAt};
  switch (kind) {
    case 'schedule': {
      // A CHECK constraint guarantees these three for a schedule.
      const {defaultFormat, stepsPerScreen, resetsDaily} =
        row as ScheduleFields;
      return {...fields, kind, defaultFormat, stepsPerScreen, resetsDaily};
    }
    case 'story':
      return {...fields, kind, sourceClassicId: row.sourceClassicId ?? null};
    case 'board':
      return {...fields, kind};
  }
}

export function toEntryRows(item: Item): EntryRow[] {
  return item.entries.map(({link, ...entry}, position) => ({
    ...entry,
    itemId: item.id,
    position,
    linkType: link?.type ?? null,
    linkTargetId: link && link.type !== 'timer' ? link.targetId : null,
    linkDurationSec: link?.type === 'timer' ? link.durationSec : null,
  }));
}

function toLink(row: EntryRow): StepLink | null {
  const {linkType: type, linkTargetId, linkDurationSec} = row;
  if (type === 'timer') {
    return linkDurationSec === null
      ? null
      : {type, durationSec: linkDurationSec};
  }
  return type && linkTargetId ? {type, targetId: linkTargetId} : null;
}

export function toEntry(row: EntryRow): Entry {
  const {id, text, imageId, audioId} = row;
  return {id, text, imageId, audioId, link: toLink(row)};
}

export function toProgressRow(
  itemId: string,
  {choice, ...progress}: StepProgress,
): ProgressRow {
  return {
    ...progress,
    itemId,
    choiceText: choice?.text ?? null,
    choiceImageId: choice?.imageId ?? null,
  };
}

export function toProgress(row: ProgressRow): StepProgress {
  const {entryId, status, choiceText, choiceImageId, changedAt} = row;
  const choice =
    choiceText === null ? null : {imageId: choiceImageId, text: choiceText};
  return {entryId, status, choice, changedAt};
}
