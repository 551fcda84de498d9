import type {Manifest} from '../snapshot/manifest';
import {
  collectReachableKeys,
  indexRecords,
  selectRecords,
  type IndexedRecord,
  type RecordIndex,
  type RecordKey,
} from '../snapshot/recordIndex';
import {
  concatenateSnapshots,
  countRecords,
  type RecordCounts,
  type Snapshot,
} from '../snapshot/snapshot';
import {
  COPYABLE_COLLECTIONS,
  createConflictCopies,
  remapIds,
  type CopyOptions,
} from './conflictCopies';
import {hashContent, isBaseOf, type MergeBase} from './mergeBase';
import {mergeModuleProgress} from './moduleProgress';

/**
 * - `restore`: the account's current revision.
 * - `beforeBackup`: the same, but a record that was deleted on the device and
 *   is unchanged since the base stays deleted.
 * - `import`: an earlier revision or a share file, which has no base.
 */
export type MergeMode = 'restore' | 'beforeBackup' | 'import';

export interface MergeOptions extends CopyOptions {
  mode: MergeMode;
  base: MergeBase | null;
}

/** The three counts cover items, images, videos, timer presets and voice pairs. */
export interface MergeSummary {
  addedCount: number;
  updatedCount: number;
  copyCount: number;
  added: RecordCounts;
}

export interface MergeResult {
  /** The records to insert or replace. A merge deletes nothing. */
  changes: Snapshot;
  summary: MergeSummary;
}

type Outcome = 'add' | 'ignore' | 'keepDevice' | 'takeBackup' | 'keepBoth';

function decideOutcome(
  device: IndexedRecord | undefined,
  backup: IndexedRecord,
  baseHash: string | undefined,
  mode: MergeMode,
): Outcome {
  const matchesBase = ({content}: IndexedRecord) =>
    baseHash !== undefined && hashContent(content) === baseHash;

  if (device === undefined) {
    // An audio clip is added only together with a record that plays it.
    const isDeleted = mode === 'beforeBackup' && matchesBase(backup);
    return isDeleted || backup.collection === 'audioClips' ? 'ignore' : 'add';
  }
  if (device.content === backup.content) {
    return 'ignore';
  }
  if (matchesBase(backup)) {
    return 'keepDevice';
  }
  if (matchesBase(device)) {
    return 'takeBackup';
  }
  return COPYABLE_COLLECTIONS.has(backup.collection)
    ? 'keepBoth'
    : 'keepDevice';
}

function groupKeysByOutcome(
  deviceIndex: RecordIndex,
  backupIndex: RecordIndex,
  baseHashes: MergeBase['hashes'] | undefined,
  mode: MergeMode,
): Record<Outcome, RecordKey[]> {
  const keys: Record<Outcome, RecordKey[]> = {
    add: [],
    ignore: [],
    keepDevice: [...deviceIndex.keys()].filter(key => !backupIndex.has(key)),
    takeBackup: [],
    keepBoth: [],
  };
  for (const [key, backup] of backupIndex) {
    const device = deviceIndex.get(key);
    keys[decideOutcome(device, backup, baseHashes?.get(key), mode)].push(key);
  }
  return keys;
}

/**
 * The device's records that must follow a conflict copy to its new id: those
 * that the backup does not hold in the same form, and the copy's tags. A
 * record that is equal on both sides keeps its references, or the next merge
 * of the same backup would find it changed.
 */
function findKeysToRemap(
  deviceIndex: RecordIndex,
  keptKeys: ReadonlySet<RecordKey>,
  copyIds: ReadonlyMap<RecordKey, string>,
): Set<RecordKey> {
  const keys = new Set<RecordKey>();
  for (const [key, {collection, references}] of deviceIndex) {
    const canRemap = keptKeys.has(key) || collection === 'imageTags';
    if (canRemap && references.some(reference => copyIds.has(reference))) {
      keys.add(key);
    }
  }
  return keys;
}

function countCopyableRecords(snapshot: Snapshot): number {
  return [...COPYABLE_COLLECTIONS].reduce(
    (count, name) => count + snapshot[name].length,
    0,
  );
}

/** Merges `manifest` into the `device` snapshot by whole record, in linear time. */
export function mergeSnapshots(
  device: Snapshot,
  manifest: Manifest,
  options: MergeOptions,
): MergeResult {
  const {base, mode} = options;
  const backup = manifest.records;
  const deviceIndex = indexRecords(device);
  const backupIndex = indexRecords(backup);
  const hasBase = mode !== 'import' && base && isBaseOf(base, manifest);
  const baseHashes = hasBase ? base.hashes : undefined;
  const keys = groupKeysByOutcome(deviceIndex, backupIndex, baseHashes, mode);

  // Whatever an incoming record refers to comes along, even if the device deleted it.
  const incomingKeys = collectReachableKeys(
    backupIndex,
    [...keys.add, ...keys.takeBackup, ...keys.keepBoth],
    key => !deviceIndex.has(key),
  );
  const keptKeys = new Set(keys.keepDevice);
  const {copies, copyIds} = createConflictCopies(
    selectRecords(device, new Set(keys.keepBoth)),
    selectRecords(device, keptKeys),
    options,
  );
  const keysToRemap = findKeysToRemap(deviceIndex, keptKeys, copyIds);

  const changes: Snapshot = {
    ...concatenateSnapshots(
      selectRecords(backup, incomingKeys),
      copies,
      remapIds(selectRecords(device, keysToRemap), copyIds),
    ),
    moduleProgress: mergeModuleProgress(
      device.moduleProgress,
      backup.moduleProgress,
    ),
  };

  const addedKeys = [...incomingKeys].filter(key => !deviceIndex.has(key));
  const added = selectRecords(backup, new Set(addedKeys));
  const updatedKeys = new Set([...keys.takeBackup, ...keys.keepBoth]);
  return {
    changes,
    summary: {
      addedCount: countCopyableRecords(added),
      updatedCount: countCopyableRecords(selectRecords(backup, updatedKeys)),
      copyCount: countCopyableRecords(copies),
      added: countRecords(added),
    },
  };
}
