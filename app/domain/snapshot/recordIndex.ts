import {toTagKey} from '../tagKey';
import {COLLECTIONS} from './collections';
import {
  buildSnapshot,
  COLLECTION_NAMES,
  type CollectionName,
  type RecordTypes,
  type Snapshot,
} from './snapshot';

/** Identifies a record across collections, as `<collection>:<id>`. */
export type RecordKey = string;

export interface IndexedRecord {
  collection: CollectionName;
  /** Equal for two versions of a record exactly when their content is equal. */
  content: string;
  /** May name bundled content, which no snapshot holds. */
  references: RecordKey[];
}

export type RecordIndex = Map<RecordKey, IndexedRecord>;

export function toRecordKey(name: CollectionName, id: string): RecordKey {
  return `${name}:${id}`;
}

export function getRecordKey<Name extends CollectionName>(
  name: Name,
  record: RecordTypes[Name],
): RecordKey {
  return toRecordKey(name, COLLECTIONS[name].getId(record));
}

export function serializeContent<Name extends CollectionName>(
  name: Name,
  record: RecordTypes[Name],
): string {
  return JSON.stringify(COLLECTIONS[name].getContent(record));
}

function indexCollection<Name extends CollectionName>(
  index: RecordIndex,
  name: Name,
  records: RecordTypes[Name][],
) {
  for (const record of records) {
    const references: RecordKey[] = [];
    COLLECTIONS[name].mapIds(record, (referencedName, id) => {
      references.push(toRecordKey(referencedName, id));
      return id;
    });
    index.set(getRecordKey(name, record), {
      collection: name,
      content: serializeContent(name, record),
      references,
    });
  }
}

/**
 * Indexes every record by its key. An image counts as referring to its tags,
 * so that they go wherever the image goes.
 */
export function indexRecords(snapshot: Snapshot): RecordIndex {
  const index: RecordIndex = new Map();
  for (const name of COLLECTION_NAMES) {
    indexCollection(index, name, snapshot[name]);
  }
  for (const imageTag of snapshot.imageTags) {
    const key = getRecordKey('imageTags', imageTag);
    const tagKey = toRecordKey('tags', toTagKey(imageTag.tagName));
    index.get(key)?.references.push(tagKey);
    index.get(toRecordKey('images', imageTag.imageId))?.references.push(key);
  }
  return index;
}

/** `rootKeys`, and every key reachable from them through keys that pass `canVisit`. */
export function collectReachableKeys(
  index: RecordIndex,
  rootKeys: Iterable<RecordKey>,
  canVisit: (key: RecordKey) => boolean = () => true,
): Set<RecordKey> {
  const keys = new Set(rootKeys);
  // Iterating a Set also visits the values that are added meanwhile.
  for (const key of keys) {
    for (const reference of index.get(key)?.references ?? []) {
      if (index.has(reference) && canVisit(reference)) {
        keys.add(reference);
      }
    }
  }
  return keys;
}

export function selectRecords(
  snapshot: Snapshot,
  keys: ReadonlySet<RecordKey>,
): Snapshot {
  return buildSnapshot(name =>
    snapshot[name].filter(record => keys.has(getRecordKey(name, record))),
  );
}
