import type {FileStore} from '../../app/services/files/FileStore';
import type {Transfers} from '../../app/services/transfers/Transfers';

/** Transfers that hold the whole file in memory and report progress once. */
export function createFetchTransfers(
  files: FileStore,
  sendRequest: (url: string, init: RequestInit) => Promise<Response>,
): Transfers {
  return {
    async uploadFile({url, path, headers, signal, onProgress}) {
      const body = new Uint8Array(await files.readBytes(path));
      const response = await sendRequest(url, {
        method: 'PUT',
        headers,
        signal,
        body,
      });
      onProgress?.(body.length);
      return {status: response.status, body: await response.text()};
    },

    async downloadFile({url, path, headers, signal, onProgress}) {
      const response = await sendRequest(url, {headers, signal});
      if (!response.ok) {
        return {status: response.status, body: await response.text()};
      }
      const bytes = new Uint8Array(await response.arrayBuffer());
      await files.writeBytes(path, bytes);
      onProgress?.(bytes.length);
      return {status: response.status, body: ''};
    },
  };
}
