import {appendTitleSuffix} from '../items';
import {COLLECTIONS} from '../snapshot/collections';
import {
  getRecordKey,
  serializeContent,
  toRecordKey,
  type RecordKey,
} from '../snapshot/recordIndex';
import {
  buildSnapshot,
  EMPTY_SNAPSHOT,
  type CollectionName,
  type ItemWithProgress,
  type Snapshot,
} from '../snapshot/snapshot';

export interface CopyOptions {
  createId(): string;
  /** Marks a title as that of a copy, in the caregiver's language. */
  copySuffix: string;
}

/**
 * The collections in which a conflict keeps both versions. In the others the
 * device's version stays: a learner is one person, and a setting has one value.
 */
export const COPYABLE_COLLECTIONS: ReadonlySet<CollectionName> = new Set([
  'items',
  'images',
  'videos',
  'timerPresets',
  'voicePairs',
]);

function renewEntryIds(
  item: ItemWithProgress,
  {createId}: CopyOptions,
): ItemWithProgress {
  const newIds = new Map(item.entries.map(entry => [entry.id, createId()]));
  const getNewId = (id: string) => newIds.get(id) ?? id;
  return {
    ...item,
    entries: item.entries.map(entry => ({...entry, id: getNewId(entry.id)})),
    progress: item.progress.map(step => ({
      ...step,
      entryId: getNewId(step.entryId),
    })),
  };
}

function markAsCopies(records: Snapshot, options: CopyOptions): Snapshot {
  const appendCopySuffix = (title: string) =>
    appendTitleSuffix(title, options.copySuffix);
  return {
    ...EMPTY_SNAPSHOT,
    items: records.items.map(item => ({
      ...renewEntryIds(item, options),
      title: appendCopySuffix(item.title),
    })),
    images: records.images.map(image => ({
      ...image,
      name: appendCopySuffix(image.name),
    })),
    videos: records.videos.map(video => ({
      ...video,
      title: appendCopySuffix(video.title),
    })),
    timerPresets: records.timerPresets,
    voicePairs: records.voicePairs.map(pair => ({
      ...pair,
      phrase: appendCopySuffix(pair.phrase),
    })),
  };
}

/** Replaces each id whose key is in `copyIds`, in references too. */
export function remapIds(
  records: Snapshot,
  copyIds: ReadonlyMap<RecordKey, string>,
): Snapshot {
  const mapId = (name: CollectionName, id: string) =>
    copyIds.get(toRecordKey(name, id)) ?? id;
  return buildSnapshot(name =>
    records[name].map(record => COLLECTIONS[name].mapIds(record, mapId)),
  );
}

/**
 * Turns the device's `conflicting` records into titled copies with new ids. A
 * copy that is already among the `retained` records is reused, so importing
 * two versions in turn does not add a copy each time.
 */
export function createConflictCopies(
  conflicting: Snapshot,
  retained: Snapshot,
  options: CopyOptions,
): {copies: Snapshot; copyIds: Map<RecordKey, string>} {
  const marked = markAsCopies(conflicting, options);
  const copyIds = new Map<RecordKey, string>();

  const newCopies = buildSnapshot(name => {
    if (marked[name].length === 0) {
      return [];
    }
    const retainedIds = new Map(
      retained[name].map(record => [
        serializeContent(name, record),
        COLLECTIONS[name].getId(record),
      ]),
    );
    return marked[name].filter(record => {
      const existingId = retainedIds.get(serializeContent(name, record));
      copyIds.set(getRecordKey(name, record), existingId ?? options.createId());
      return existingId === undefined;
    });
  });

  return {copies: remapIds(newCopies, copyIds), copyIds};
}
