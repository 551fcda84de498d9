import {copyFileSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {parseManifest} from '../../app/domain/snapshot/manifest';
import {createFakeServices} from '../fakes/createFakeServices';
import {FakeSqlite} from '../fakes/FakeSqlite';
import {importBytes} from '../shareFile/testShareFile';
import {openTestLibrary, type TestLibrary} from './testLibrary';

const getFixturePath = (name: string) =>
  path.join(__dirname, '../fixtures/formats', name);

const manifestJson = readFileSync(getFixturePath('manifest-1.json'), 'utf8');
/** All three fixtures hold these records. */
const expectedRecords = JSON.parse(manifestJson).records;

describe('a version 1 database', () => {
  let directory: string;
  let library: TestLibrary;

  beforeEach(async () => {
    directory = mkdtempSync(path.join(tmpdir(), 'steplight-'));
    const databasePath = path.join(directory, 'steplight.db');
    copyFileSync(getFixturePath('database-1.db'), databasePath);
    library = await openTestLibrary({
      ...createFakeServices({idPrefix: 'new'}),
      sqlite: new FakeSqlite(undefined, databasePath),
    });
  });

  afterEach(() => {
    library.services.sqlite.database.close();
    rmSync(directory, {recursive: true});
  });

  it('opens with all its records', async () => {
    expect(await library.snapshots.read()).toMatchObject(expectedRecords);
  });

  it('migrates to the schema of a new database', async () => {
    const readSchema = ({services}: TestLibrary) =>
      services.sqlite.database
        .prepare('SELECT sql FROM sqlite_schema ORDER BY name')
        .all();

    expect(readSchema(library)).toEqual(readSchema(await openTestLibrary()));
  });

  it('has base hashes that still match its last backup', async () => {
    await library.items.delete('morning');

    await library.mergeManifest(parseManifest(manifestJson), 'beforeBackup');

    expect(await library.items.get('morning')).toBeNull();
  });
});

it('restores a version 1 manifest', async () => {
  const library = await openTestLibrary();

  await library.mergeManifest(parseManifest(manifestJson), 'restore');

  expect(await library.snapshots.read()).toMatchObject(expectedRecords);
});

it('imports a version 1 share file', async () => {
  const library = await openTestLibrary();

  await importBytes(
    library,
    readFileSync(getFixturePath('library-1.steplight')),
  );

  expect(await library.snapshots.read()).toMatchObject(expectedRecords);
  expect(await library.listMediaFiles()).toHaveLength(6);
});
