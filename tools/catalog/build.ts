// Writes server/catalog: index.json, full/<id>.webp and thumb/<id>.webp.
import {createHash} from 'node:crypto';
import {
  existsSync,
  globSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';

import {encodeWebp} from '../starter/encodeWebp';
import {assertUniqueIds, type ImageSource} from '../starter/imageSource';
import {listCatalogSources} from './catalogSources';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'server/catalog');

const FINGERPRINT_FILE = 'fingerprint';
const THUMBNAIL_EDGE = 192;

const INPUT_PATTERNS = [
  'package-lock.json',
  'assets/starter/*',
  'tools/{catalog,photos,starter}/**/*.*',
];

function computeInputFingerprint(): string {
  const hash = createHash('sha256');
  for (const file of globSync(INPUT_PATTERNS, {cwd: ROOT_DIRECTORY}).sort()) {
    hash.update(readFileSync(path.join(ROOT_DIRECTORY, file)));
  }
  return hash.digest('hex');
}

function isUpToDate(fingerprint: string): boolean {
  const filePath = path.join(OUTPUT_DIRECTORY, FINGERPRINT_FILE);
  return existsSync(filePath) && readFileSync(filePath, 'utf8') === fingerprint;
}

type CatalogFile = [relativePath: string, data: Buffer | string];

async function renderImageFiles({
  entry,
  renderWebp,
}: ImageSource): Promise<CatalogFile[]> {
  const full = await renderWebp();
  return [
    [`full/${entry.id}.webp`, full],
    [`thumb/${entry.id}.webp`, await encodeWebp(full, THUMBNAIL_EDGE)],
  ];
}

/** Stages in a directory of its own and renames it, so neither the server nor a concurrent build meets a partial catalog. */
function publishFiles(files: CatalogFile[], fingerprint: string): void {
  const workDirectory = mkdtempSync(`${OUTPUT_DIRECTORY}.partial-`);
  const stagingDirectory = path.join(workDirectory, 'next');
  try {
    for (const [relativePath, data] of files) {
      const filePath = path.join(stagingDirectory, relativePath);
      mkdirSync(path.dirname(filePath), {recursive: true});
      writeFileSync(filePath, data);
    }
    // A concurrent build may have published the same catalog meanwhile.
    if (isUpToDate(fingerprint)) {
      return;
    }
    if (existsSync(OUTPUT_DIRECTORY)) {
      renameSync(OUTPUT_DIRECTORY, path.join(workDirectory, 'previous'));
    }
    renameSync(stagingDirectory, OUTPUT_DIRECTORY);
  } finally {
    rmSync(workDirectory, {recursive: true});
  }
}

async function buildCatalog(): Promise<void> {
  const fingerprint = computeInputFingerprint();
  if (isUpToDate(fingerprint)) {
    console.log('server/catalog is up to date');
    return;
  }

  const sources = listCatalogSources();
  assertUniqueIds(sources);
  console.log(`Building server/catalog: ${sources.length} images`);
  const imageFiles = await pLimit(availableParallelism()).map(
    sources,
    renderImageFiles,
  );
  const index = JSON.stringify(sources.map(({entry}) => entry));
  publishFiles(
    [
      ...imageFiles.flat(),
      ['index.json', index],
      [FINGERPRINT_FILE, fingerprint],
    ],
    fingerprint,
  );
  console.log('server/catalog is ready');
}

void buildCatalog();
