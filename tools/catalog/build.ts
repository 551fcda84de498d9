// Writes server/catalog: index.json, full/<id>.webp and thumb/<id>.webp.
import {createHash} from 'node:crypto';
import {
  existsSync,
  globSync,
  mkdirSync,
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
const STAGING_DIRECTORY = `${OUTPUT_DIRECTORY}.partial`;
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

function stageFile(relativePath: string, data: Buffer | string): void {
  const filePath = path.join(STAGING_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, data);
}

async function stageImage({entry, renderWebp}: ImageSource): Promise<void> {
  const full = await renderWebp();
  stageFile(`full/${entry.id}.webp`, full);
  stageFile(`thumb/${entry.id}.webp`, await encodeWebp(full, THUMBNAIL_EDGE));
}

/** Publishes by renaming, so the server never reads a partial catalog. */
function publishStagedFiles(): void {
  const previousDirectory = `${OUTPUT_DIRECTORY}.previous`;
  rmSync(previousDirectory, {recursive: true, force: true});
  if (existsSync(OUTPUT_DIRECTORY)) {
    renameSync(OUTPUT_DIRECTORY, previousDirectory);
  }
  renameSync(STAGING_DIRECTORY, OUTPUT_DIRECTORY);
  rmSync(previousDirectory, {recursive: true, force: true});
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
  rmSync(STAGING_DIRECTORY, {recursive: true, force: true});
  await pLimit(availableParallelism()).map(sources, stageImage);
  stageFile('index.json', JSON.stringify(sources.map(({entry}) => entry)));
  stageFile(FINGERPRINT_FILE, fingerprint);
  publishStagedFiles();
  console.log('server/catalog is ready');
}

void buildCatalog();
