import {parseManifest, type Manifest} from '../../domain/snapshot/manifest';
import type {TransferRequest} from '../transfers/Transfers';
import {subscribeToBackupEvents} from './backupEvents';
import {
  createHttpClient,
  type Credentials,
  type ServerConnection,
} from './httpClient';

/** Enough for the largest manifest, 16 MiB, at about 500 kbit/s. */
const MANIFEST_TIMEOUT_MS = 5 * 60_000;

type MediaRequest = Pick<TransferRequest, 'path' | 'signal' | 'onProgress'>;

export type AccountApi = ReturnType<typeof createAccountApi>;

/** The routes that need a session. */
export function createAccountApi(
  connection: ServerConnection,
  credentials: Credentials,
) {
  const {requestJson, requestText, transferFile} = createHttpClient(
    connection,
    credentials,
  );

  return {
    deleteSession: () => requestJson('delete', '/auth/session'),

    deleteAccount: () => requestJson('delete', '/account'),

    /** Newest first. */
    listRevisions: (signal?: AbortSignal) =>
      requestJson('get', '/backup/revisions', {signal}),

    /** A null `revision` gets the current one. Also rejects with `ManifestError`. */
    getManifest: async (revision: string | null, signal?: AbortSignal) =>
      parseManifest(
        await requestText('get', '/backup/manifest', {
          params: revision === null ? undefined : {revision},
          timeout: MANIFEST_TIMEOUT_MS,
          signal,
        }),
      ),

    /** `currentRevision` is null when the account has no backup. */
    putManifest: (
      manifest: Manifest,
      currentRevision: string | null,
      signal?: AbortSignal,
    ) =>
      requestJson('put', '/backup/manifest', {
        data: manifest,
        headers:
          currentRevision === null
            ? {'If-None-Match': '*'}
            : {'If-Match': `"${currentRevision}"`},
        timeout: MANIFEST_TIMEOUT_MS,
        signal,
      }),

    uploadMedia: (remoteKey: string, request: MediaRequest) =>
      transferFile('uploadFile', {
        ...request,
        url: `/backup/media/${remoteKey}`,
      }),

    downloadMedia: (remoteKey: string, request: MediaRequest) =>
      transferFile('downloadFile', {
        ...request,
        url: `/backup/media/${remoteKey}`,
      }),

    subscribeToEvents: (onChange: () => void) =>
      subscribeToBackupEvents(
        connection.serverUrl,
        credentials.token,
        onChange,
      ),
  };
}
