import {openRepositories} from '../../app/database/repositories';
import {encodeWav} from '../../app/domain/audio/wav';

const kindDefaults = {
  schedule: {defaultFormat: 'review', stepsPerScreen: 6, resetsDaily: false},
  board: {},
  story: {sourceClassicId: null},
};

/** Saves an item. Each of `entries` is a text, or the entry fields that differ from the defaults. */
export async function seedItem(services, {kind, entries = [], ...fields}) {
  const repositories = await openRepositories(services);
  return repositories.items.save({
    id: services.ids.createId(),
    kind,
    learnerId: null,
    ...kindDefaults[kind],
    ...fields,
    entries: entries.map(entry => ({
      id: services.ids.createId(),
      imageId: 'apple',
      audioId: null,
      link: null,
      ...(typeof entry === 'string' ? {text: entry} : entry),
    })),
  });
}

/** Saves a recording. Different values of `durationMs` give different files. */
export async function seedRecording(services, durationMs = 1000) {
  const repositories = await openRepositories(services);
  const samples = new Float32Array(durationMs * 8).fill(0.1);
  await services.files.writeBytes('tmp/seed.wav', encodeWav(samples, 8000));
  const clip = await repositories.audioClips.add({
    temporaryPath: 'tmp/seed.wav',
    durationMs,
  });
  return {...clip, uri: services.files.getUri(clip.path)};
}

export async function seedLearner(services, name) {
  const repositories = await openRepositories(services);
  const learner = {id: services.ids.createId(), name, imageId: null};
  await repositories.learners.save(learner);
  return learner;
}
