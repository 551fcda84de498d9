import {
  buildBoard,
  buildEntry,
  buildSchedule,
  buildStory,
  openTestLibrary,
  type TestLibrary,
} from './testLibrary';

let library: TestLibrary;

beforeEach(async () => {
  library = await openTestLibrary();
});

describe('save', () => {
  it.each([buildSchedule({resetsDaily: true}), buildBoard(), buildStory()])(
    'keeps a $kind unchanged across a relaunch',
    async draft => {
      const saved = await library.items.save(draft);

      const relaunched = await openTestLibrary(library.services);

      expect(await relaunched.items.get(draft.id)).toStrictEqual(saved);
    },
  );

  it('keeps timer links and links to bundled content', async () => {
    const entries = [
      buildEntry('wait', {link: {type: 'timer', durationSec: 90}}),
      buildEntry('watch', {link: {type: 'clip', targetId: 'taking-turns'}}),
    ];

    await library.items.save(buildSchedule({entries}));

    expect((await library.items.get('morning'))?.entries).toEqual(entries);
  });

  it('stores reordered entries in their new order', async () => {
    await library.items.save(buildSchedule());
    const entries = [buildEntry('second'), buildEntry('first')];

    await library.items.save(buildSchedule({entries}));

    expect((await library.items.get('morning'))?.entries).toEqual(entries);
  });

  it('replaces U+0000 and lone surrogates, and keeps the text around them', async () => {
    await library.items.save(buildBoard({title: 'a\0b\ud83dc😀'}));

    expect(await library.listTitles()).toEqual(['a\ufffdb\ufffdc😀']);
  });

  it('keeps the stored item when an entry of the new version is rejected', async () => {
    const saved = await library.items.save(buildSchedule());
    const entries = [buildEntry('first', {audioId: 'unknown'})];

    await expect(
      library.items.save(buildSchedule({title: 'Edited', entries})),
    ).rejects.toThrow('FOREIGN KEY');

    expect(await library.items.get('morning')).toEqual(saved);
  });

  it('rejects a board with seven options', async () => {
    const entries = [...'1234567'].map(id => buildEntry(id));

    await expect(library.items.save(buildBoard({entries}))).rejects.toThrow(
      RangeError,
    );
  });

  it('commits a save that runs concurrently with a failing one', async () => {
    await Promise.allSettled([
      library.items.save(buildSchedule({learnerId: 'unknown'})),
      library.items.save(buildBoard()),
    ]);

    expect(await library.listTitles()).toEqual(['Snacks']);
  });
});

describe('listSummaries', () => {
  it('lists the items of one kind, most recently edited first', async () => {
    await library.items.save(buildBoard({id: 'edited'}));
    await library.items.save(buildBoard({id: 'untouched'}));
    await library.items.save(buildStory());
    library.services.clock.advanceTime(1000);
    await library.items.save(buildBoard({id: 'edited'}));

    const summaries = await library.items.listSummaries('board', null);

    expect(summaries.map(({id}) => id)).toEqual(['edited', 'untouched']);
  });

  it('counts all entries and previews the first four', async () => {
    const entries = ['e', null, 'c', 'b', 'a'].map(imageId =>
      buildEntry(`step-${imageId}`, {imageId}),
    );
    await library.items.save(buildSchedule({entries}));

    expect(await library.items.listSummaries('schedule', null)).toMatchObject([
      {entryCount: 5, previewImageIds: ['e', null, 'c', 'b']},
    ]);
  });

  it("lists a learner's own items and everyone's", async () => {
    for (const id of ['sam', 'mia']) {
      await library.learners.save({id, name: id, imageId: null});
      await library.items.save(buildBoard({id, learnerId: id}));
    }
    await library.items.save(buildBoard({id: 'shared'}));

    const summaries = await library.items.listSummaries('board', 'sam');

    expect(summaries.map(({id}) => id)).toEqual(['shared', 'sam']);
  });
});

it('returns null for an unknown id', async () => {
  expect(await library.items.get('unknown')).toBeNull();
});

it('duplicates an item with new ids', async () => {
  await library.items.save(buildStory());

  const copy = await library.items.duplicate('dentist', {
    title: 'Doctor',
    learnerId: null,
  });

  expect(await library.listTitles()).toEqual(['Dentist', 'Doctor']);
  expect(copy.entries).toEqual([
    buildEntry('page', {id: expect.not.stringMatching('page')}),
  ]);
});

it('clears the step links to a deleted item', async () => {
  const link = {type: 'board', targetId: 'snacks'} as const;
  await library.items.save(buildBoard());
  await library.items.save(
    buildSchedule({entries: [buildEntry('choose', {link})]}),
  );

  await library.items.delete('snacks');

  expect((await library.items.get('morning'))?.entries[0].link).toBeNull();
});
