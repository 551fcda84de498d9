import type {JobContext} from './jobs';

/**
 * Resolves with the account's current revision, or null if it has none. If the
 * server committed this device's last manifest and the response was lost, that
 * manifest first becomes the base, so that it is not taken for another device's.
 */
export async function fetchCurrentRevision({
  repositories: {backupState},
  api,
  journal,
  signal,
}: JobContext): Promise<string | null> {
  const revisions = await api.listRevisions(signal);
  const {unconfirmedRevision} = await journal.readEntries();
  const committed = revisions.find(
    ({revision}) => revision === unconfirmedRevision,
  );

  if (committed) {
    const {ancestors} = await backupState.get();
    if (!ancestors.includes(committed.revision)) {
      await backupState.completeBackup(
        await api.getManifest(committed.revision, signal),
      );
    }
    await journal.updateEntries({unconfirmedRevision: null});
  }
  return revisions.at(0)?.revision ?? null;
}
