import {openRepositories} from '../../app/database/repositories';
import {encodeWav} from '../../app/domain/audio/wav';
import type {Entry} from '../../app/domain/records';
import {getStarterImageSource} from '../../app/content/starterImages';
import {storeImageFiles} from '../../app/hooks/storeImageFiles';
import type {Services} from '../../app/services/Services';
import type {Scenario} from './prepareScenario';

const SAMPLE_RATE = 16_000;

async function writeTone({files, ids}: Services, frequencyHz: number) {
  const path = `tmp/${ids.createId()}.wav`;
  const samples = Float32Array.from(
    {length: SAMPLE_RATE},
    (_, index) =>
      0.3 * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
  );
  await files.writeBytes(path, encodeWav(samples, SAMPLE_RATE));
  return path;
}

/** Saves a record of every type that a backup holds. Returns the picture's path. */
async function seedLibrary(services: Services): Promise<string> {
  const {files, ids} = services;
  const library = await openRepositories(services);
  const addTone = async (frequencyHz: number) =>
    library.audioClips.add({
      temporaryPath: await writeTone(services, frequencyHz),
      durationMs: 1000,
    });
  const createEntry = (text: string, fields: Partial<Entry>): Entry => ({
    id: ids.createId(),
    text,
    imageId: null,
    audioId: null,
    link: null,
    ...fields,
  });

  const uri = await files.resolveAssetUri(getStarterImageSource('photo-dog')!);
  const image = await storeImageFiles(services, {uri}, imageFiles =>
    library.images.add({
      ...imageFiles,
      name: 'Our dog',
      source: 'camera',
      attribution: null,
    }),
  );
  await library.tags.setForImage(image.id, ['Pets']);

  await files.writeBytes('tmp/video.mp4', new Uint8Array(2_000_000).fill(7));
  const video = await library.videos.add({
    title: 'Tying shoes',
    durationSec: 12,
    temporaryPath: 'tmp/video.mp4',
    temporaryPosterPath: null,
  });

  const learnerId = ids.createId();
  await library.learners.save({id: learnerId, name: 'Sam', imageId: image.id});
  await library.items.save({
    id: ids.createId(),
    kind: 'board',
    title: 'Snacks',
    learnerId: null,
    entries: [
      createEntry('Apple', {imageId: 'apple'}),
      createEntry('Banana', {imageId: 'banana'}),
    ],
  });
  await library.items.save({
    id: ids.createId(),
    kind: 'story',
    title: 'Walking the dog',
    learnerId,
    sourceClassicId: null,
    entries: [createEntry('I hold the leash.', {imageId: image.id})],
  });
  const schedule = await library.items.save({
    id: ids.createId(),
    kind: 'schedule',
    title: 'Morning routine',
    learnerId: null,
    defaultFormat: 'review',
    stepsPerScreen: 6,
    resetsDaily: false,
    entries: [
      createEntry('Feed the dog', {
        imageId: image.id,
        audioId: (await addTone(220)).id,
      }),
      createEntry('Shoes', {
        imageId: 'shoes',
        link: {type: 'clip', targetId: video.id},
      }),
    ],
  });
  await library.stepProgress.set(schedule.id, {
    entryId: schedule.entries[0].id,
    status: 'done',
    choice: null,
  });

  await library.timerPresets.save({
    id: ids.createId(),
    imageId: image.id,
    durationSec: 300,
    soundEnabled: true,
  });
  await library.voicePairs.save({
    id: ids.createId(),
    phrase: 'Hello',
    learnerId,
    teacherAudioId: (await addTone(330)).id,
    studentAudioId: null,
  });
  await library.academyProgress.save({
    moduleId: 'purpose',
    score: 80,
    completed: true,
  });
  await library.volumeSettings.save({learnerId, lowDb: -45, highDb: -20});
  await library.tempoSettings.save({imageId: 'drum', bpm: 90});
  return image.path;
}

export const scenarios: Record<string, Scenario> = {
  async backupLibrary(services) {
    await seedLibrary(services);
  },

  async backupMissingPicture(services) {
    await services.files.deleteFile(await seedLibrary(services));
  },

  backupNoServer: () => ({serverUrl: null, imageSearch: null}),
};
