import {createManifest} from '../../domain/snapshot/manifest';
import {listOwnerNames, listMediaPaths} from '../../domain/snapshot/snapshot';
import {hasStatus} from '../api/errors';
import {StaleBaseError} from './failures';
import {fetchCurrentRevision} from './fetchCurrentRevision';
import type {JobContext} from './jobs';
import {downloadAndMerge} from './runRestore';
import {transferFiles} from './transferFiles';
import {uploadFile} from './uploadFile';

/** Bounds the uploads to a server that keeps reporting the same files as missing. */
const MAX_COMMIT_COUNT = 3;

/**
 * Uploads until a snapshot has no pending file, and resolves with that snapshot.
 * The caregiver may add and delete records while the files are sent.
 */
async function uploadLibrary(context: JobContext) {
  const {snapshots, backupState} = context.repositories;
  const skippedPaths = new Set<string>();

  for (;;) {
    const snapshot = await snapshots.read();
    const paths = listMediaPaths(snapshot);
    const pendingPaths = await backupState.listPendingUploads(
      paths.filter(path => !skippedPaths.has(path)),
    );
    if (pendingPaths.length === 0) {
      return {snapshot, omittedPaths: [...skippedPaths]};
    }
    for (const path of await transferFiles(
      context,
      'upload',
      pendingPaths,
      uploadFile,
    )) {
      skippedPaths.add(path);
    }
  }
}

async function commitLibrary(
  context: JobContext,
  currentRevision: string | null,
) {
  const {services, repositories, api, journal, signal} = context;
  const {snapshot, omittedPaths} = await uploadLibrary(context);
  const manifest = createManifest({
    revision: services.ids.createId(),
    ancestors: (await repositories.backupState.get()).ancestors,
    createdAt: new Date(services.clock.now()).toISOString(),
    snapshot,
    omittedPaths,
  });

  await journal.updateEntries({
    unconfirmedRevision: manifest.revision,
    skippedNames: listOwnerNames(snapshot, omittedPaths),
  });
  await api.putManifest(manifest, currentRevision, signal);
  await repositories.backupState.completeBackup(manifest);
  await journal.updateEntries({unconfirmedRevision: null});
}

/** Resolves with the revision that the new manifest may replace. */
async function updateBase(
  context: JobContext,
  mayMerge: boolean,
): Promise<string | null> {
  const currentRevision = await fetchCurrentRevision(context);
  const {baseRevision} = await context.repositories.backupState.get();
  if (currentRevision === null || currentRevision === baseRevision) {
    return currentRevision;
  }
  if (!mayMerge) {
    throw new StaleBaseError(baseRevision);
  }
  const manifest = await context.api.getManifest(null, context.signal);
  await downloadAndMerge(context, manifest, 'beforeBackup');
  return manifest.revision;
}

/**
 * Resolves once the server has committed the manifest. If another device has
 * backed up, it merges that backup first when `mayMerge` is set, and otherwise
 * rejects with `StaleBaseError`.
 */
export async function runBackup(
  context: JobContext,
  mayMerge = false,
): Promise<void> {
  for (let commitCount = 1; ; commitCount++) {
    try {
      return await commitLibrary(context, await updateBase(context, mayMerge));
    } catch (error) {
      const isConflict = hasStatus(error, 409) || hasStatus(error, 412);
      if (!isConflict || commitCount === MAX_COMMIT_COUNT) {
        throw error;
      }
      // After a 412 there are no keys, and `updateBase` finds the newer revision.
      await context.repositories.backupState.clearRemoteKeys(error.missingKeys);
    }
  }
}
