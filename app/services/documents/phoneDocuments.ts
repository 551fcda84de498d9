import {getDocumentAsync} from 'expo-document-picker';
import {printToFileAsync} from 'expo-print';
import {shareAsync} from 'expo-sharing';

import {translateDiskFullError} from '../files/DiskFullError';
import {TEMPORARY_DIRECTORY} from '../files/FileStore';
import {moveUriToPath, phoneFileStore} from '../files/phoneFileStore';
import type {DocumentPicker, Printer, Sharing} from './Documents';

export const phonePrinter: Printer = {
  async createPdf({html, pageSize, fileName}) {
    const {uri} = await translateDiskFullError(() =>
      printToFileAsync({html, ...pageSize}),
    );
    // expo-print picks a random name, and the share sheet shows the file's name.
    const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
    await moveUriToPath(uri, path);
    return path;
  },
};

export const phoneSharing: Sharing = {
  async shareFile(path, {mimeType, title}) {
    await shareAsync(phoneFileStore.getUri(path), {
      mimeType,
      dialogTitle: title,
    });
  },
};

export const phoneDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Android knows no MIME type for `.steplight`, so no type filter can match it.
    const result = await translateDiskFullError(() =>
      getDocumentAsync({type: '*/*', copyToCacheDirectory: true}),
    );
    if (result.canceled) {
      return null;
    }
    const [{uri, name, size}] = result.assets;
    return {uri, fileName: name, byteCount: size ?? null};
  },
};
