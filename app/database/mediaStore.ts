import {
  createMediaPath,
  getRemoteKey,
  MEDIA_DIRECTORY,
} from '../domain/snapshot/mediaPath';
import type {FileStore} from '../services/files/FileStore';
import type {SqlConnection} from '../services/sqlite/Sqlite';
import {runInTransaction, type Database, type DatabaseTask} from './database';
import {ChecksumError} from './errors';

/** A temporary file, and the media path that its content gives it. */
export interface StagedFile {
  temporaryPath: string;
  path: string;
}

export type MediaStore = ReturnType<typeof createMediaStore>;

/**
 * Immutable files, named by content. Every move and removal runs in the
 * database queue, so none falls between another task's file and its row.
 */
export function createMediaStore(database: Database, files: FileStore) {
  /** Paths that a restore or an import of this launch may be about to refer to. */
  const retainedPaths = new Set<string>();

  async function deleteIfUnreferenced(sql: SqlConnection, paths: string[]) {
    const rows = await sql.getAll<{path: string}>(
      `SELECT value AS path FROM json_each(?)
       EXCEPT SELECT path FROM referenced_media`,
      [JSON.stringify(paths)],
    );
    for (const {path} of rows) {
      if (!retainedPaths.has(path)) {
        await files.deleteFile(path);
      }
    }
  }

  async function moveFilesAndCommit<Result>(
    sql: SqlConnection,
    stagedFiles: StagedFile[],
    writeRows: DatabaseTask<Result>,
  ): Promise<Result> {
    const movedFiles: StagedFile[] = [];
    const duplicateFiles: StagedFile[] = [];
    try {
      for (const file of stagedFiles) {
        if (await files.hasFile(file.path)) {
          duplicateFiles.push(file);
        } else {
          await files.moveFile(file.temporaryPath, file.path);
          movedFiles.push(file);
        }
      }
      const result = await runInTransaction(sql, writeRows);
      await Promise.allSettled(
        duplicateFiles.map(file => files.deleteFile(file.temporaryPath)),
      );
      return result;
    } catch (error) {
      // A file that cannot be moved back is an orphan for the next clean-up.
      await Promise.allSettled(
        movedFiles.map(file => files.moveFile(file.path, file.temporaryPath)),
      );
      throw error;
    }
  }

  return {
    async stageFile(temporaryPath: string): Promise<StagedFile> {
      const sha256 = await files.computeSha256(temporaryPath);
      const extension = temporaryPath.slice(temporaryPath.lastIndexOf('.') + 1);
      return {temporaryPath, path: createMediaPath(sha256, extension)};
    },

    /**
     * Moves `stagedFiles` into the store, then runs `writeRows` in a transaction.
     * On failure the files return to their temporary paths, ready for a retry.
     */
    commitFiles<Result>(
      stagedFiles: StagedFile[],
      writeRows: DatabaseTask<Result>,
    ): Promise<Result> {
      return database.runExclusive(sql =>
        moveFilesAndCommit(sql, stagedFiles, writeRows),
      );
    },

    /**
     * Removes those of `paths` that no record refers to. It never rejects: the
     * caller's change has committed, and the next clean-up removes what is left.
     */
    async releaseFiles(paths: (string | null)[]): Promise<void> {
      const storedPaths = paths.filter(path => path !== null);
      await database
        .runExclusive(sql => deleteIfUnreferenced(sql, storedPaths))
        .catch(() => undefined);
    },

    removeOrphanFiles(): Promise<void> {
      return database.runExclusive(async sql =>
        deleteIfUnreferenced(sql, await files.listFiles(MEDIA_DIRECTORY)),
      );
    },

    /** Also keeps every one of `paths` from removal until the next launch. */
    listMissingPaths(paths: string[]): Promise<string[]> {
      return database.runExclusive(async () => {
        paths.forEach(path => retainedPaths.add(path));
        const storedPaths = new Set(await files.listFiles(MEDIA_DIRECTORY));
        return paths.filter(path => !storedPaths.has(path));
      });
    },

    /**
     * Moves a download to `path`. If its content does not match `path`, deletes
     * it and rejects with `ChecksumError`.
     */
    async addVerified(temporaryPath: string, path: string): Promise<void> {
      const sha256 = await files.computeSha256(temporaryPath);
      if (sha256 !== getRemoteKey(path)) {
        await files.deleteFile(temporaryPath);
        throw new ChecksumError(path, sha256);
      }
      retainedPaths.add(path);
      await database.runExclusive(() => files.moveFile(temporaryPath, path));
    },
  };
}
