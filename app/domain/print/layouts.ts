import {splitIntoChunks} from '../chunks';
import type {ItemKind} from '../records';

export type PrintLayout =
  'checklist' | 'stepCards' | 'board' | 'choiceCards' | 'storyPages';

/** The first layout of each kind is its default. */
export const LAYOUTS_BY_KIND: Record<ItemKind, PrintLayout[]> = {
  schedule: ['checklist', 'stepCards'],
  board: ['board', 'choiceCards'],
  story: ['storyPages'],
};

const MAX_ENTRIES_PER_SHEET: Record<PrintLayout, number> = {
  checklist: 8,
  stepCards: 12,
  board: 6,
  choiceCards: 6,
  storyPages: 1,
};

/** The longest picture edge in pixels: about 150 dpi or more at the printed size. */
export const MAX_PICTURE_EDGES: Record<PrintLayout, number> = {
  checklist: 320,
  stepCards: 400,
  board: 720,
  choiceCards: 512,
  storyPages: 1024,
};

export function countSheets(layout: PrintLayout, entryCount: number): number {
  return Math.ceil(entryCount / MAX_ENTRIES_PER_SHEET[layout]);
}

/** Splits `entries` into sheets. A checklist is balanced: 9 steps print as 5 and 4. */
export function paginateEntries<Entry>(
  layout: PrintLayout,
  entries: Entry[],
): Entry[][] {
  const sheetCount = countSheets(layout, entries.length);
  const entriesPerSheet =
    layout === 'checklist'
      ? Math.ceil(entries.length / sheetCount)
      : MAX_ENTRIES_PER_SHEET[layout];
  return splitIntoChunks(entries, entriesPerSheet);
}
