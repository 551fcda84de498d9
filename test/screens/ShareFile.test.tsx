import {Buffer} from 'node:buffer';
import {act, screen} from '@testing-library/react-native';

import {
  addSampleRecords,
  buildBoard,
  openSecondLibrary,
  openTestLibrary,
  type TestLibrary,
} from '../database/testLibrary';
import {
  editManifest,
  exportBytes,
  importBytes,
} from '../shareFile/testShareFile';
import {flushUpdates, pressControl, renderApp} from '../support/renderApp';

let library: TestLibrary;

beforeEach(async () => {
  library = await openTestLibrary();
});

async function openSettings() {
  await renderApp(library.services);
  await pressControl('Settings', 'tab');
}

/** Holds the next file write back until the returned function is called. */
function pauseNextWrite() {
  const {files} = library.services;
  const openWriter = files.openWriter.bind(files);
  const {promise, resolve} = Promise.withResolvers<void>();
  jest
    .spyOn(files, 'openWriter')
    .mockImplementationOnce(path => promise.then(() => openWriter(path)));
  return async () => {
    await act(async () => resolve());
    await flushUpdates();
  };
}

describe('export', () => {
  async function openLibraryExport() {
    await addSampleRecords(library);
    await openSettings();
    await pressControl('Export library');
  }

  test('an item goes to the share sheet as a file named after it', async () => {
    await addSampleRecords(library);
    await renderApp(library.services);
    await pressControl(/^Schedules/);
    await pressControl('More options for Morning');
    await pressControl('Share file');

    await pressControl('Share file');

    expect(library.services.sharing.sharedFiles).toMatchObject([
      {path: expect.stringMatching(/\/Morning\.steplight$/)},
    ]);
  });

  test('the shared library imports on another device', async () => {
    await openLibraryExport();
    await pressControl('Share file');
    const receiver = await openSecondLibrary();

    await importBytes(receiver, library.services.sharing.sharedFiles[0].bytes);

    expect(await receiver.listTitles()).toEqual(await library.listTitles());
  });

  test('an empty library has nothing to export', async () => {
    await openSettings();

    await pressControl('Export library');

    expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
  });

  test('a picture whose file is missing is named', async () => {
    const {path} = await library.addImage('Grandma');
    await library.services.files.deleteFile(path);

    await openLibraryExport();

    expect(await screen.findByText(/has lost .*Grandma/)).toBeOnTheScreen();
  });

  test('a canceled export shares nothing', async () => {
    await openLibraryExport();
    const resumeWrite = pauseNextWrite();
    await pressControl('Share file');

    await pressControl('Cancel');
    await resumeWrite();

    expect(screen.getByText('This file will hold')).toBeOnTheScreen();
    expect(library.services.sharing.sharedFiles).toEqual([]);
  });

  test('a full disk is explained', async () => {
    await openLibraryExport();
    library.services.disk.isFull = true;

    await pressControl('Share file');

    expect(await screen.findByText('This device is full')).toBeOnTheScreen();
  });
});

describe('import', () => {
  let file: Uint8Array;

  beforeEach(async () => {
    const sender = await openSecondLibrary();
    await addSampleRecords(sender);
    file = await exportBytes(sender, 'morning');
  });

  async function chooseFile(bytes: Uint8Array) {
    library.services.documentPicker.queueDocument('Morning.steplight', bytes);
    await pressControl('Import a file');
  }

  async function importFile() {
    await openSettings();
    await chooseFile(file);
    await pressControl('Add to library');
  }

  test('an imported schedule appears in a list that was opened before', async () => {
    await renderApp(library.services);
    await pressControl(/^Schedules/);
    await pressControl('Settings', 'tab');
    await chooseFile(file);
    await pressControl('Add to library');
    await pressControl('Done');

    await pressControl('Home', 'tab');
    await pressControl(/^Schedules/);

    expect(await screen.findByText('Morning')).toBeOnTheScreen();
  });

  test('declining adds nothing', async () => {
    await openSettings();
    await chooseFile(file);

    await pressControl('Cancel');

    expect(await library.listTitles()).toEqual([]);
  });

  test('a canceled import adds nothing', async () => {
    const resumeWrite = pauseNextWrite();
    await importFile();

    await pressControl('Cancel');
    await resumeWrite();

    expect(screen.queryByText('Adding to your library')).toBeNull();
    expect(await library.listTitles()).toEqual([]);
  });

  test('a second import says that nothing is new', async () => {
    await importBytes(library, file);

    await importFile();

    expect(await screen.findByText(/already on this device/)).toBeOnTheScreen();
  });

  test("a conflict says that the device's version is kept", async () => {
    await library.items.save(buildBoard({title: 'Mine'}));

    await importFile();

    expect(await screen.findByText(/version is kept too/)).toBeOnTheScreen();
  });

  test.each<[string, () => Uint8Array]>([
    ['This is not a Steplight file', () => Buffer.from('%PDF-1.7')],
    ['This file is damaged', () => file.subarray(0, 100)],
    ['Please update Steplight', () => editManifest(file, {schemaVersion: 2})],
  ])('a refused file shows "%s"', async (title, createFile) => {
    await openSettings();

    await chooseFile(createFile());

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
});
