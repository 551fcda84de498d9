import {
  addSampleRecords,
  openTestLibrary,
  type TestLibrary,
} from './testLibrary';

let library: TestLibrary;

beforeEach(async () => {
  library = await openTestLibrary();
  await addSampleRecords(library);
});

describe('learners', () => {
  it("keeps a learner's records when the learner is renamed", async () => {
    await library.learners.save({id: 'sam', name: 'Samuel', imageId: null});

    expect(await library.items.get('morning')).toMatchObject({
      learnerId: 'sam',
    });
  });

  it("moves a deleted learner's items and pairs to everyone", async () => {
    await library.learners.delete('sam');

    expect([
      await library.items.get('morning'),
      ...(await library.voicePairs.list(null)),
    ]).toMatchObject([{learnerId: null}, {learnerId: null}]);
  });
});

describe('videos', () => {
  it('clears the step links to a deleted clip', async () => {
    const [video] = await library.videos.list();

    await library.videos.delete(video.id);

    expect((await library.items.get('morning'))?.entries[4].link).toBeNull();
  });

  it('removes the file of a deleted clip', async () => {
    const [video] = await library.videos.list();

    await library.videos.delete(video.id);

    expect(await library.listMediaFiles()).not.toContain(video.path);
  });
});

describe('academyProgress', () => {
  it('keeps the best score and the completion after a worse result', async () => {
    const moduleId = 'basics';

    await library.academyProgress.save({moduleId, score: 40, completed: false});

    expect(await library.academyProgress.list()).toEqual([
      {moduleId, score: 80, completed: true},
    ]);
  });
});

describe('voicePairs', () => {
  it("does not list another learner's pair", async () => {
    expect(await library.voicePairs.list('mia')).toEqual([]);
  });
});

describe('volumeSettings', () => {
  const sharedSettings = {learnerId: null, lowDb: -40, highDb: -15};

  it("prefers the learner's own settings", async () => {
    await library.volumeSettings.save(sharedSettings);

    expect(await library.volumeSettings.get('sam')).toMatchObject({lowDb: -45});
  });

  it("falls back to everyone's latest settings", async () => {
    await library.volumeSettings.save({...sharedSettings, lowDb: -60});
    await library.volumeSettings.save(sharedSettings);

    expect(await library.volumeSettings.get('mia')).toEqual(sharedSettings);
  });
});

describe('tempoSettings', () => {
  it('replaces the stored settings', async () => {
    const settings = {imageId: null, bpm: 120};

    await library.tempoSettings.save(settings);

    expect(await library.tempoSettings.get()).toEqual(settings);
  });
});

describe('timerPresets', () => {
  it('lists the newest preset first', async () => {
    const preset = {
      id: 'one-minute',
      imageId: null,
      durationSec: 60,
      soundEnabled: false,
    };

    await library.timerPresets.save(preset);

    expect((await library.timerPresets.list())[0]).toEqual(preset);
  });
});
