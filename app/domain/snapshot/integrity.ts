import {indexRecords, toRecordKey} from './recordIndex';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type ItemWithProgress,
  type Snapshot,
} from './snapshot';

/** The collections that never hold bundled content, so a reference must resolve. */
const OWN_COLLECTIONS: CollectionName[] = ['learners', 'audioClips', 'tags'];
const OWN_KEY_PREFIXES = OWN_COLLECTIONS.map(name => toRecordKey(name, ''));

function hasValidEntryIds({entries, progress}: ItemWithProgress): boolean {
  const entryIds = new Set(entries.map(entry => entry.id));
  return (
    entryIds.size === entries.length &&
    progress.every(step => entryIds.has(step.entryId))
  );
}

/** Describes the first duplicate id or dangling reference, or returns null. */
export function findIntegrityViolation(snapshot: Snapshot): string | null {
  const index = indexRecords(snapshot);
  const recordCount = COLLECTION_NAMES.reduce(
    (count, name) => count + snapshot[name].length,
    0,
  );
  if (index.size < recordCount) {
    return `${recordCount - index.size} records have a duplicate id`;
  }

  for (const [key, {references}] of index) {
    const danglingKey = references.find(
      reference =>
        !index.has(reference) &&
        OWN_KEY_PREFIXES.some(prefix => reference.startsWith(prefix)),
    );
    if (danglingKey) {
      return `${key} refers to the missing record ${danglingKey}`;
    }
  }

  const invalidItem = snapshot.items.find(item => !hasValidEntryIds(item));
  return invalidItem
    ? `Item ${invalidItem.id} has a duplicate or unknown entry id`
    : null;
}
