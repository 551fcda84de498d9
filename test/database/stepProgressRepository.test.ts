import {
  buildEntry,
  buildSchedule,
  openTestLibrary,
  type TestLibrary,
} from './testLibrary';

const DAY_MS = 24 * 60 * 60 * 1000;

let library: TestLibrary;

beforeEach(async () => {
  library = await openTestLibrary();
  await library.items.save(buildSchedule());
});

async function findScheduleId(learnerId: string | null = null) {
  const found = await library.stepProgress.findScheduleInProgress(learnerId);
  return found?.schedule.id ?? null;
}

describe('step progress', () => {
  it('keeps the status and the choice across a relaunch', async () => {
    const progress = await library.stepProgress.set('morning', {
      entryId: 'first',
      status: 'skipped',
      choice: {imageId: 'apple', text: ''},
    });

    const relaunched = await openTestLibrary(library.services);

    expect(await relaunched.stepProgress.list('morning')).toEqual([progress]);
  });

  it('is cleared by a reset', async () => {
    await library.checkStep('morning', 'first');

    await library.stepProgress.reset('morning');

    expect(await library.stepProgress.list('morning')).toEqual([]);
  });

  it('is cleared by an edit', async () => {
    await library.checkStep('morning', 'first');

    await library.items.save(buildSchedule({entries: [buildEntry('first')]}));

    expect(await library.stepProgress.list('morning')).toEqual([]);
  });

  it('survives a save without changes', async () => {
    await library.checkStep('morning', 'first');

    await library.items.save(buildSchedule());

    expect(await library.stepProgress.list('morning')).toHaveLength(1);
  });

  it('survives into the next day by default', async () => {
    await library.checkStep('morning', 'first');

    library.services.clock.advanceTime(DAY_MS);

    expect(await library.stepProgress.list('morning')).toHaveLength(1);
  });

  it('expires at local midnight when the schedule resets daily', async () => {
    const {clock} = library.services;
    await library.items.save(buildSchedule({resetsDaily: true}));
    clock.setTime(new Date(2026, 2, 2, 23, 59).getTime());
    await library.checkStep('morning', 'first');

    clock.advanceTime(60_000);

    expect(await library.stepProgress.list('morning')).toEqual([]);
  });
});

describe('findScheduleInProgress', () => {
  it('finds nothing before a step is checked', async () => {
    expect(await findScheduleId()).toBeNull();
  });

  it('finds the most recently played schedule', async () => {
    await library.items.save(buildSchedule({id: 'evening'}));
    await library.checkStep('evening', 'first');
    library.services.clock.advanceTime(1000);
    await library.checkStep('morning', 'first');

    expect(await findScheduleId()).toBe('morning');
  });

  it('skips a schedule whose steps are all done or skipped', async () => {
    await library.checkStep('morning', 'first');
    await library.stepProgress.set('morning', {
      entryId: 'second',
      status: 'skipped',
      choice: null,
    });

    expect(await findScheduleId()).toBeNull();
  });

  it('skips a schedule whose only check was removed', async () => {
    await library.checkStep('morning', 'first');
    await library.stepProgress.set('morning', {
      entryId: 'first',
      status: 'open',
      choice: null,
    });

    expect(await findScheduleId()).toBeNull();
  });

  it("skips another learner's schedule", async () => {
    await library.learners.save({id: 'sam', name: 'Sam', imageId: null});
    await library.items.save(buildSchedule({learnerId: 'sam'}));
    await library.checkStep('morning', 'first');

    expect(await findScheduleId('mia')).toBeNull();
  });

  it('skips a daily schedule that was started yesterday', async () => {
    await library.items.save(buildSchedule({resetsDaily: true}));
    await library.checkStep('morning', 'first');

    library.services.clock.advanceTime(DAY_MS);

    expect(await findScheduleId()).toBeNull();
  });

  it('finds a daily schedule that was finished yesterday and started today', async () => {
    await library.items.save(buildSchedule({resetsDaily: true}));
    await library.checkStep('morning', 'first');
    await library.checkStep('morning', 'second');
    library.services.clock.advanceTime(DAY_MS);

    await library.checkStep('morning', 'first');

    expect(await findScheduleId()).toBe('morning');
  });
});
