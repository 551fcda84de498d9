import type {Manifest} from '../../../app/domain/snapshot/manifest';
import {
  addSampleRecords,
  buildBoard,
  buildEntry,
  buildSchedule,
  openSecondLibrary,
  openTestLibrary,
  type TestLibrary,
} from '../../database/testLibrary';

let device: TestLibrary;
let otherDevice: TestLibrary;
let firstBackup: Manifest;

async function backUp(library: TestLibrary) {
  const manifest = await library.readManifest();
  await library.backupState.completeBackup(manifest);
  return manifest;
}

/** Backs up `otherDevice`, and merges that revision into `device`. */
async function mergeOtherDevice(mode: 'restore' | 'beforeBackup' = 'restore') {
  return device.mergeManifest(await backUp(otherDevice), mode);
}

function renameBoard(library: TestLibrary, title: string) {
  return library.items.save(buildBoard({title}));
}

async function listBoardTitles() {
  const boards = await device.items.listSummaries('board', null);
  return boards.map(board => board.title).sort();
}

async function findItem(title: string) {
  const {items} = await device.snapshots.read();
  return items.find(item => item.title === title);
}

// Both devices start with the sample records and the same base.
beforeEach(async () => {
  device = await openTestLibrary();
  otherDevice = await openSecondLibrary();
  await addSampleRecords(device);
  firstBackup = await backUp(device);
  await otherDevice.mergeManifest(firstBackup, 'restore');
});

it('restores every record onto an empty device', async () => {
  expect(await otherDevice.snapshots.read()).toEqual(firstBackup.records);
});

describe('a record on one side only', () => {
  it('is kept when only the device has it', async () => {
    await otherDevice.items.delete('snacks');

    await mergeOtherDevice();

    expect(await listBoardTitles()).toEqual(['Snacks']);
  });

  it('is added back by a restore after a deletion', async () => {
    await device.items.delete('snacks');

    await mergeOtherDevice('restore');

    expect(await listBoardTitles()).toEqual(['Snacks']);
  });

  it('stays deleted before a backup if it is unchanged', async () => {
    await device.items.delete('snacks');

    await mergeOtherDevice('beforeBackup');

    expect(await listBoardTitles()).toEqual([]);
  });

  it('is added back before a backup if the other device edited it', async () => {
    await device.items.delete('snacks');
    await renameBoard(otherDevice, 'Theirs');

    await mergeOtherDevice('beforeBackup');

    expect(await listBoardTitles()).toEqual(['Theirs']);
  });

  it('is added back, with its tags, when a new item needs it', async () => {
    const [image] = await device.images.list();
    await device.images.delete(image.id);
    await otherDevice.items.save(
      buildBoard({id: 'pets', entries: [buildEntry('a', {imageId: image.id})]}),
    );

    await mergeOtherDevice('beforeBackup');

    expect(await device.images.list()).toEqual([image]);
    expect(await device.tags.listForImage(image.id)).toHaveLength(1);
  });

  it('is added back when it is the learner of a new item', async () => {
    await device.learners.delete('sam');
    await otherDevice.items.save(buildBoard({id: 'toys', learnerId: 'sam'}));

    await mergeOtherDevice('beforeBackup');

    expect(await device.learners.list()).toMatchObject([{name: 'Sam'}]);
  });
});

describe('an item that differs', () => {
  it("keeps the device's version if only the device changed it", async () => {
    await renameBoard(device, 'Mine');

    await mergeOtherDevice();

    expect(await listBoardTitles()).toEqual(['Mine']);
  });

  it("takes the backup's version if only the backup changed it", async () => {
    await renameBoard(otherDevice, 'Theirs');

    await mergeOtherDevice();

    expect(await listBoardTitles()).toEqual(['Theirs']);
  });

  it('keeps both versions if both changed it', async () => {
    await renameBoard(device, 'Mine');
    await renameBoard(otherDevice, 'Theirs');

    const summary = await mergeOtherDevice();

    expect(await listBoardTitles()).toEqual(['Mine (copy)', 'Theirs']);
    expect(summary).toMatchObject({updatedCount: 1, copyCount: 1});
  });

  it('keeps both versions if the backup does not descend from the base', async () => {
    await renameBoard(device, 'Mine');
    await backUp(device);

    await mergeOtherDevice();

    expect(await listBoardTitles()).toEqual(['Mine (copy)', 'Snacks']);
  });

  it('keeps both versions when an earlier revision is imported', async () => {
    await renameBoard(device, 'Mine');

    await device.mergeManifest(firstBackup, 'import');

    expect(await listBoardTitles()).toEqual(['Mine (copy)', 'Snacks']);
  });

  it('does not count checks on steps as a change', async () => {
    await device.checkStep('morning', 'dress');

    await device.mergeManifest(firstBackup, 'import');

    expect(await device.stepProgress.list('morning')).toHaveLength(2);
  });
});

describe('a conflict copy', () => {
  beforeEach(async () => {
    await renameBoard(device, 'Mine');
    await renameBoard(otherDevice, 'Theirs');
  });

  it('has a title within the limit, cut between code points', async () => {
    await renameBoard(device, '😀'.repeat(60));

    await mergeOtherDevice();

    expect(await listBoardTitles()).toContain(`${'😀'.repeat(53)} (copy)`);
  });

  it("becomes the target of a link that is only the device's", async () => {
    const link = {type: 'board', targetId: 'snacks'} as const;
    const entries = [buildEntry('choose', {link})];
    await device.items.save(buildSchedule({id: 'new', title: 'New', entries}));

    await mergeOtherDevice();

    expect((await findItem('New'))?.entries[0].link).toEqual({
      type: 'board',
      targetId: (await findItem('Mine (copy)'))?.id,
    });
  });

  it("keeps the device's checks on its new entry ids", async () => {
    await device.items.save(buildSchedule({title: 'Edited'}));
    await device.checkStep('morning', 'second');

    await device.mergeManifest(firstBackup, 'import');

    const copy = await findItem('Edited (copy)');
    expect(copy?.progress).toMatchObject([{entryId: copy?.entries[1].id}]);
  });

  it("of an image has the device's tags", async () => {
    const [image] = await device.images.list();
    await device.images.rename(image.id, 'Rex');

    await device.mergeManifest(firstBackup, 'import');

    const [copy] = await device.images.list();
    expect(copy.name).toBe('Rex (copy)');
    expect(await device.tags.listForImage(copy.id)).toHaveLength(1);
  });

  it('is not made again by a second import', async () => {
    const manifest = await otherDevice.readManifest();
    await device.mergeManifest(manifest, 'import');
    const snapshot = await device.snapshots.read();

    await device.mergeManifest(manifest, 'import');

    expect(await device.snapshots.read()).toEqual(snapshot);
  });

  it('is not made again when two versions are imported in turn', async () => {
    const mine = await device.readManifest();
    const theirs = await otherDevice.readManifest();

    for (const manifest of [theirs, mine, theirs, mine]) {
      await device.mergeManifest(manifest, 'import');
    }

    expect(await listBoardTitles()).toEqual([
      'Mine',
      'Mine (copy)',
      'Theirs (copy)',
    ]);
  });
});

it('keeps one learner when both devices renamed them', async () => {
  await device.learners.save({id: 'sam', name: 'Sammy', imageId: null});
  await otherDevice.learners.save({id: 'sam', name: 'Samuel', imageId: null});

  await mergeOtherDevice();

  expect(await device.learners.list()).toMatchObject([{name: 'Sammy'}]);
});

it('merges tags by normalized name', async () => {
  await device.tags.setForImage('ball', ['Toys']);
  await otherDevice.tags.setForImage('kite', ['TOYS']);

  await mergeOtherDevice();

  expect(await device.tags.listForImage('kite')).toEqual([
    {id: 'toys', name: 'Toys'},
  ]);
});

it('takes the better Academy score', async () => {
  const best = {moduleId: 'basics', score: 100, completed: true};
  await device.academyProgress.save({...best, score: 90});
  await otherDevice.academyProgress.save(best);

  await mergeOtherDevice();

  expect(await device.academyProgress.list()).toEqual([best]);
});

it('leaves the base as it is after an import', async () => {
  await device.mergeManifest(await otherDevice.readManifest(), 'import');

  expect(await device.backupState.get()).toMatchObject({
    baseRevision: firstBackup.revision,
  });
});
