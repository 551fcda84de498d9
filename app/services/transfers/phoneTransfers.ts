import {fetch} from 'expo/fetch';
import {File} from 'expo-file-system';

import type {Ids} from '../device/Device';
import {TEMPORARY_DIRECTORY, type FileStore} from '../files/FileStore';
import type {TransferRequest, Transfers} from './Transfers';

export function createPhoneTransfers(files: FileStore, ids: Ids): Transfers {
  async function writeStream(
    stream: ReadableStream<Uint8Array>,
    path: string,
    onProgress: TransferRequest['onProgress'],
  ) {
    const reader = stream.getReader();
    const writer = await files.openWriter(path);
    try {
      let byteCount = 0;
      for (
        let chunk = await reader.read();
        !chunk.done;
        chunk = await reader.read()
      ) {
        await writer.writeChunk(chunk.value);
        byteCount += chunk.value.length;
        onProgress?.(byteCount);
      }
    } catch (error) {
      // After a failed write, the response would keep buffering in memory.
      await Promise.allSettled([reader.cancel()]);
      throw error;
    } finally {
      await writer.close();
    }
  }

  return {
    async uploadFile({url, path, headers, signal, onProgress}) {
      const {status, body} = await new File(files.getUri(path)).upload(url, {
        httpMethod: 'PUT',
        headers,
        signal,
        // An iOS background session waits for a connection instead of failing.
        sessionType: 'foreground',
        onProgress: ({bytesSent}) => onProgress?.(bytesSent),
      });
      return {status, body};
    },

    // `File.downloadFileAsync` exposes neither the status nor the error body.
    async downloadFile({url, path, headers, signal, onProgress}) {
      const response = await fetch(url, {headers, signal});
      if (!response.ok) {
        return {status: response.status, body: await response.text()};
      }
      if (!response.body) {
        throw new Error(`The response from ${url} has no body`);
      }

      const partialPath = `${TEMPORARY_DIRECTORY}/downloads/${ids.createId()}`;
      try {
        await writeStream(response.body, partialPath, onProgress);
        await files.moveFile(partialPath, path);
      } finally {
        await files.deleteFile(partialPath);
      }
      return {status: response.status, body: ''};
    },
  };
}
