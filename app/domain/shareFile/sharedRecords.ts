import type {ItemSummary} from '../records';
import {
  collectReachableKeys,
  indexRecords,
  selectRecords,
  toRecordKey,
} from '../snapshot/recordIndex';
import type {Snapshot} from '../snapshot/snapshot';

/**
 * The item, whatever its steps link to, and their media. A learner's profile
 * and progress are private, so they stay out.
 */
export function selectSharedItem(library: Snapshot, itemId: string): Snapshot {
  const anonymized: Snapshot = {
    ...library,
    items: library.items.map(item => ({
      ...item,
      learnerId: null,
      progress: [],
    })),
  };
  const index = indexRecords(anonymized);
  const itemKey = toRecordKey('items', itemId);
  if (!index.has(itemKey)) {
    throw new Error(`The library has no item with id "${itemId}"`);
  }
  return selectRecords(anonymized, collectReachableKeys(index, [itemKey]));
}

/**
 * A file without learners says nothing about whose its items are, so each one
 * that the device already has keeps its learner and is not seen as changed.
 */
export function applyDeviceLearnerIds(
  incoming: Snapshot,
  deviceItems: Pick<ItemSummary, 'id' | 'learnerId'>[],
): Snapshot {
  if (incoming.learners.length > 0) {
    return incoming;
  }
  const learnerIds = new Map(
    deviceItems.map(item => [item.id, item.learnerId]),
  );
  return {
    ...incoming,
    items: incoming.items.map(item => ({
      ...item,
      learnerId: learnerIds.get(item.id) ?? null,
    })),
  };
}
