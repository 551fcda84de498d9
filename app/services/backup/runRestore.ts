import type {MergeMode} from '../../domain/merge/mergeSnapshots';
import {listManifestPaths, type Manifest} from '../../domain/snapshot/manifest';
import {listOwnerNames} from '../../domain/snapshot/snapshot';
import {assertNotAborted} from '../shareFile/transferProgress';
import {downloadFile} from './downloadFile';
import {fetchCurrentRevision} from './fetchCurrentRevision';
import type {JobContext} from './jobs';
import {transferFiles} from './transferFiles';

/** Changes no record until every file that the server has is on the device. */
export async function downloadAndMerge(
  context: JobContext,
  manifest: Manifest,
  mode: MergeMode,
): Promise<void> {
  const {repositories, signal, copySuffix, onMerged} = context;
  const missingPaths = await repositories.media.listMissingPaths(
    listManifestPaths(manifest),
  );
  const skippedPaths = await transferFiles(
    context,
    'download',
    missingPaths,
    downloadFile,
  );
  assertNotAborted(signal);
  onMerged({
    summary: await repositories.snapshots.merge(manifest, mode, copySuffix),
    skippedNames: listOwnerNames(manifest.records, skippedPaths),
  });
}

/** A null `revision` restores the current one. An earlier one merges without a base. */
export async function runRestore(
  context: JobContext,
  revision: string | null,
): Promise<void> {
  const currentRevision = await fetchCurrentRevision(context);
  const isCurrent = revision === null || revision === currentRevision;
  const manifest = await context.api.getManifest(revision, context.signal);
  await downloadAndMerge(context, manifest, isCurrent ? 'restore' : 'import');
}
