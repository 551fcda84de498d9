import {strFromU8, strToU8, unzipSync, zipSync, type Unzipped} from 'fflate';

import type {Manifest} from '../../app/domain/snapshot/manifest';
import {
  exportShareFile,
  planExport,
} from '../../app/services/shareFile/exportShareFile';
import {
  importShareFile,
  type ImportOptions,
} from '../../app/services/shareFile/importShareFile';
import type {TransferOptions} from '../../app/services/shareFile/transferProgress';
import {copySuffix, type TestLibrary} from '../database/testLibrary';

const createTransferOptions = (): TransferOptions => ({
  signal: new AbortController().signal,
  onProgress: () => undefined,
});

/** The bytes of a share file with one item, or with the whole library. */
export async function exportBytes(
  library: TestLibrary,
  itemId: string | null = null,
  options: Partial<TransferOptions> = {},
): Promise<Uint8Array> {
  const {services} = library;
  const plan = await planExport(services, library, itemId);
  const path = await exportShareFile(services.files, plan, 'Test', {
    ...createTransferOptions(),
    ...options,
  });
  return services.files.readBytes(path);
}

export function importBytes(
  library: TestLibrary,
  bytes: Uint8Array,
  options: Partial<ImportOptions> = {},
) {
  const {files} = library.services;
  const fileName = 'Test.steplight';
  const uri = files.addExternalFile(fileName, bytes);
  return importShareFile(
    files,
    library,
    {uri, fileName, byteCount: bytes.length},
    {
      ...createTransferOptions(),
      confirmImport: async () => true,
      copySuffix,
      ...options,
    },
  );
}

/** Unzips `bytes`, and zips what `editEntries` returns with deflate. */
export function rezip(
  bytes: Uint8Array,
  editEntries: (entries: Unzipped) => Unzipped = entries => entries,
): Uint8Array {
  return zipSync(editEntries(unzipSync(bytes)));
}

export function editManifest(bytes: Uint8Array, fields: Partial<Manifest>) {
  return rezip(bytes, entries => {
    const manifest = JSON.parse(strFromU8(entries['steplight.json']));
    const json = JSON.stringify({...manifest, ...fields});
    return {...entries, 'steplight.json': strToU8(json)};
  });
}
