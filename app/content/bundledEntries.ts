import type {Entry, StepLink} from '../domain/records';

/** Bundled items are read-only, so they all carry one fixed timestamp. */
export const BUNDLED_UPDATED_AT = '2027-01-01T00:00:00.000Z';

export type EntrySource = [imageId: string, text: string, link?: StepLink];

/**
 * Step progress is stored by entry id, and the id derives from the index:
 * append to a released template, and never reorder it.
 */
export function buildEntries(itemId: string, sources: EntrySource[]): Entry[] {
  return sources.map(([imageId, text, link = null], index) => ({
    id: `${itemId}-${index + 1}`,
    text,
    imageId,
    audioId: null,
    link,
  }));
}
