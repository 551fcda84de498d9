import type {Job} from '../domain/backupJob';
import {createMergeBase, type MergeBase} from '../domain/merge/mergeBase';
import {MAX_ANCESTOR_COUNT, type Manifest} from '../domain/snapshot/manifest';
import {getRemoteKey} from '../domain/snapshot/mediaPath';
import type {SqlConnection} from '../services/sqlite/Sqlite';
import type {RepositoryContext} from './repositoryContext';
import {defineTable, IN_JSON_ARRAY} from './table';

export interface BackupState {
  accountId: string | null;
  lastBackupAt: string | null;
  baseRevision: string | null;
  /** The `ancestors` of the next manifest: the base revision, then its own. */
  ancestors: string[];
  queuedJob: Job | null;
}

const stateTable = defineTable<{
  accountId: string | null;
  lastBackupAt: string | null;
  baseRevisions: string;
  queuedJob: string;
}>('backup_state', ['accountId', 'lastBackupAt', 'baseRevisions', 'queuedJob']);

const baseHashTable = defineTable<{recordKey: string; hash: string}>(
  'base_hashes',
  ['recordKey', 'hash'],
);

const remoteKeyTable = defineTable<{remoteKey: string}>('remote_keys', [
  'remoteKey',
]);

async function readState(sql: SqlConnection): Promise<BackupState> {
  const [row] = await stateTable.select(sql);
  const ancestors: string[] = JSON.parse(row.baseRevisions);
  return {
    accountId: row.accountId,
    lastBackupAt: row.lastBackupAt,
    baseRevision: ancestors[0] ?? null,
    ancestors,
    queuedJob: JSON.parse(row.queuedJob),
  };
}

export async function readBase(sql: SqlConnection): Promise<MergeBase | null> {
  const {baseRevision} = await readState(sql);
  if (baseRevision === null) {
    return null;
  }
  const rows = await baseHashTable.select(sql, 'ORDER BY record_key');
  const hashes = new Map(rows.map(row => [row.recordKey, row.hash]));
  return {revision: baseRevision, hashes};
}

/** Records `manifest` as the revision that this device and the account share. */
export async function writeBase(
  sql: SqlConnection,
  manifest: Manifest,
): Promise<void> {
  const {revision, hashes} = createMergeBase(manifest);
  const revisions = [revision, ...manifest.ancestors];

  await sql.run('UPDATE backup_state SET base_revisions = ?', [
    JSON.stringify(revisions.slice(0, MAX_ANCESTOR_COUNT)),
  ]);
  await sql.execute('DELETE FROM base_hashes');
  await baseHashTable.insert(
    sql,
    [...hashes].map(([recordKey, hash]) => ({recordKey, hash})),
  );
  await remoteKeyTable.upsert(
    sql,
    manifest.mediaKeys.map(remoteKey => ({remoteKey})),
  );
}

export function createBackupStateRepository({
  database,
  getTimestamp,
}: RepositoryContext) {
  return {
    get: () => database.runExclusive(readState),

    /** A different account clears the remote keys, the base and the queued job. */
    setAccount: (accountId: string | null) =>
      database.runTransaction(async sql => {
        if ((await readState(sql)).accountId === accountId) {
          return;
        }
        await sql.execute(
          'DELETE FROM backup_state; DELETE FROM base_hashes; DELETE FROM remote_keys',
        );
        await sql.run('INSERT INTO backup_state (account_id) VALUES (?)', [
          accountId,
        ]);
      }),

    setQueuedJob: (job: Job | null) =>
      database.runExclusive(async sql => {
        await sql.run('UPDATE backup_state SET queued_job = ?', [
          JSON.stringify(job),
        ]);
      }),

    /** Those of `paths` that have no remote key yet, one path for each key. */
    listPendingUploads: (paths: string[]) =>
      database.runExclusive(async sql => {
        const pending = new Map(paths.map(path => [getRemoteKey(path), path]));
        const rows = await remoteKeyTable.select(sql, 'ORDER BY remote_key');
        rows.forEach(row => pending.delete(row.remoteKey));
        return [...pending.values()];
      }),

    markUploaded: (remoteKey: string) =>
      database.runExclusive(sql => remoteKeyTable.upsert(sql, [{remoteKey}])),

    clearRemoteKeys: (remoteKeys: string[]) =>
      database.runExclusive(async sql => {
        await sql.run(
          `DELETE FROM remote_keys WHERE remote_key ${IN_JSON_ARRAY}`,
          [JSON.stringify(remoteKeys)],
        );
      }),

    /** Call this once the server has committed `manifest`. */
    completeBackup: (manifest: Manifest) =>
      database.runTransaction(async sql => {
        await writeBase(sql, manifest);
        await sql.run('UPDATE backup_state SET last_backup_at = ?', [
          getTimestamp(),
        ]);
      }),
  };
}
