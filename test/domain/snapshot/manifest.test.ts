import {
  createManifest,
  listManifestPaths,
  parseManifest,
  type Manifest,
} from '../../../app/domain/snapshot/manifest';
import {
  addSampleRecords,
  buildBoard,
  buildEntry,
  openTestLibrary,
  type TestLibrary,
} from '../../database/testLibrary';

let library: TestLibrary;
let manifest: Manifest;

beforeEach(async () => {
  library = await openTestLibrary();
  await addSampleRecords(library);
  manifest = await library.readManifest();
});

function parseWithRecords(records: object) {
  return parseManifest(
    JSON.stringify({...manifest, records: {...manifest.records, ...records}}),
  );
}

function withBoard(fields: object) {
  const [board] = manifest.records.items;
  return {items: [{...board, ...fields}]};
}

const matchReason = (reason: string) => expect.objectContaining({reason});

it('lists the SHA-256 of every file as a media key', async () => {
  const {files} = library.services;
  const paths = await library.listMediaFiles();

  const digests = await Promise.all(
    paths.map(path => files.computeSha256(path)),
  );

  expect(manifest.mediaKeys.toSorted()).toEqual(digests.toSorted());
});

it('leaves out a recording that no record plays', async () => {
  await library.addAudioClip('Discarded');

  expect((await library.readManifest()).mediaKeys).toEqual(manifest.mediaKeys);
});

it('does not list an omitted file', () => {
  const {path} = manifest.records.images[0];

  const partial = createManifest({
    ...manifest,
    snapshot: manifest.records,
    omittedPaths: [path],
  });

  expect(listManifestPaths(partial)).not.toContain(path);
});

it('accepts a library in which U+0000 and a lone surrogate were saved', async () => {
  await library.items.save(buildBoard({title: '\0\ud83d'}));
  await library.tags.setForImage('apple', ['\0\ud83d']);

  await expect(library.readManifest()).resolves.toBeDefined();
});

it('refuses a newer schemaVersion whatever its records are', () => {
  expect(() => parseManifest('{"schemaVersion": 2, "records": []}')).toThrow(
    matchReason('newer'),
  );
});

it.each(['', 'null', '[]', '{}', '{"schemaVersion": 1}'])(
  'refuses the document %j',
  json => {
    expect(() => parseManifest(json)).toThrow(matchReason('invalid'));
  },
);

it.each<[string, () => object]>([
  ['U+0000', () => withBoard({title: 'a\0b'})],
  ['a lone surrogate', () => withBoard({title: 'a\udc00'})],
  ['a number as a title', () => withBoard({title: 5})],
  ['an unknown kind', () => withBoard({kind: 'song'})],
  ['an invalid timestamp', () => withBoard({updatedAt: 'yesterday'})],
  ['an unknown learner', () => withBoard({learnerId: 'unknown'})],
  [
    'an unknown recording',
    () => withBoard({entries: [buildEntry('a', {audioId: 'unknown'})]}),
  ],
  [
    'a duplicate entry id',
    () => withBoard({entries: [buildEntry('a'), buildEntry('a')]}),
  ],
  [
    'seven options',
    () => withBoard({entries: [...'1234567'].map(id => buildEntry(id))}),
  ],
  [
    'a duplicate record id',
    () => ({videos: [...manifest.records.videos, ...manifest.records.videos]}),
  ],
  [
    'a media path outside the media directory',
    () => ({
      videos: [{...manifest.records.videos[0], path: '../steplight.db'}],
    }),
  ],
  ['a missing collection', () => ({videos: undefined})],
  ['a null record', () => ({items: [null]})],
])('refuses records with %s', (_, getRecords) => {
  expect(() => parseWithRecords(getRecords())).toThrow(matchReason('invalid'));
});
