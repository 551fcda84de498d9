import {MANIFEST_ENTRY_NAME, ShareFileError} from './format';
import type {ZipEntry} from './zipDirectory';

/** An absolute path, a drive letter or a `..` segment. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:\/|(^|\/)\.\.(\/|$)/i;

export interface ShareFileLayout {
  manifestEntry: ZipEntry;
  /** Every entry beside or below the manifest, by its path relative to it. */
  entriesByPath: Map<string, ZipEntry>;
}

/**
 * Finds the manifest among `entries`. A file that was unzipped and zipped again
 * may have an enclosing directory, backslashes and entries of the system's own.
 */
export function findLayout(entries: ZipEntry[]): ShareFileLayout {
  const normalizedEntries = entries.map(entry => ({
    ...entry,
    name: entry.name.replace(/\\/g, '/'),
  }));
  const unsafeEntry = normalizedEntries.find(({name}) =>
    UNSAFE_PATH_PATTERN.test(name),
  );
  if (unsafeEntry) {
    throw new ShareFileError(
      'unsafePath',
      `Entry "${unsafeEntry.name}" leaves the archive`,
    );
  }

  const manifestEntries = normalizedEntries.filter(
    ({name}) => name.split('/').at(-1) === MANIFEST_ENTRY_NAME,
  );
  if (manifestEntries.length !== 1) {
    throw new ShareFileError(
      'wrongFormat',
      `The archive has ${manifestEntries.length} entries named ${MANIFEST_ENTRY_NAME}`,
    );
  }

  const [manifestEntry] = manifestEntries;
  const prefix = manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length);
  const entriesByPath = new Map(
    normalizedEntries
      .filter(entry => entry.name.startsWith(prefix))
      .map(entry => [entry.name.slice(prefix.length), entry]),
  );
  return {manifestEntry, entriesByPath};
}
