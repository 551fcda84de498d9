import {getDocumentAsync} from 'expo-document-picker';
import {printToFileAsync} from 'expo-print';
import {shareAsync} from 'expo-sharing';

import {
  phoneDocumentPicker,
  phonePrinter,
  phoneSharing,
} from '../../../app/services/documents/phoneDocuments';
import {moveUriToPath} from '../../../app/services/files/phoneFileStore';

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({uri: 'file:///cache/random.pdf'})),
}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));
jest.mock('../../../app/services/files/phoneFileStore', () => ({
  moveUriToPath: jest.fn(),
  phoneFileStore: {getUri: (path: string) => `file:///cache/${path}`},
}));

const PDF_REQUEST = {
  html: '<p>Hi</p>',
  pageSize: {width: 595, height: 842},
  fileName: 'Morning.pdf',
};

test('prints at the requested page size', async () => {
  await phonePrinter.createPdf(PDF_REQUEST);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Hi</p>',
    width: 595,
    height: 842,
  });
});

test('gives the PDF the requested file name', async () => {
  const path = await phonePrinter.createPdf(PDF_REQUEST);

  expect(path).toBe('tmp/Morning.pdf');
  expect(moveUriToPath).toHaveBeenCalledWith('file:///cache/random.pdf', path);
});

test('shares a file with its MIME type', async () => {
  await phoneSharing.shareFile('tmp/Morning.pdf', {
    mimeType: 'application/pdf',
    title: 'Morning',
  });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/tmp/Morning.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'Morning',
  });
});

test('returns the picked document', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [
      {uri: 'file:///cache/a', name: 'a.steplight', size: 12, lastModified: 0},
    ],
  });

  expect(await phoneDocumentPicker.pickDocument()).toEqual({
    uri: 'file:///cache/a',
    fileName: 'a.steplight',
    byteCount: 12,
  });
});

test('returns no document on cancel', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({canceled: true, assets: null});

  expect(await phoneDocumentPicker.pickDocument()).toBeNull();
});
