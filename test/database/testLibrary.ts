import {Buffer} from 'node:buffer';

import type {ItemDraft} from '../../app/database/itemRepository';
import {openRepositories} from '../../app/database/repositories';
import type {MergeMode} from '../../app/domain/merge/mergeSnapshots';
import type {Entry} from '../../app/domain/records';
import {
  createManifest,
  parseManifest,
  type Manifest,
} from '../../app/domain/snapshot/manifest';
import {createFakeServices} from '../fakes/createFakeServices';

type DraftOf<Kind> = Extract<ItemDraft, {kind: Kind}>;

export type TestLibrary = Awaited<ReturnType<typeof openTestLibrary>>;

export const copySuffix = ' (copy)';

export function buildEntry(id: string, fields: Partial<Entry> = {}): Entry {
  return {id, text: id, imageId: null, audioId: null, link: null, ...fields};
}

/** By default it has the steps `first` and `second`. */
export function buildSchedule(
  fields: Partial<DraftOf<'schedule'>> = {},
): DraftOf<'schedule'> {
  return {
    id: 'morning',
    kind: 'schedule',
    title: 'Morning',
    learnerId: null,
    defaultFormat: 'review',
    stepsPerScreen: 6,
    resetsDaily: false,
    entries: [buildEntry('first'), buildEntry('second')],
    ...fields,
  };
}

export function buildBoard(
  fields: Partial<DraftOf<'board'>> = {},
): DraftOf<'board'> {
  return {
    id: 'snacks',
    kind: 'board',
    title: 'Snacks',
    learnerId: null,
    entries: [buildEntry('apple'), buildEntry('banana')],
    ...fields,
  };
}

export function buildStory(
  fields: Partial<DraftOf<'story'>> = {},
): DraftOf<'story'> {
  return {
    id: 'dentist',
    kind: 'story',
    title: 'Dentist',
    learnerId: null,
    sourceClassicId: null,
    entries: [buildEntry('page')],
    ...fields,
  };
}

/** One launch of the app's storage. Pass the same `services` again to relaunch. */
export async function openTestLibrary(services = createFakeServices()) {
  const repositories = await openRepositories(services);
  const {files, ids, clock} = services;

  async function writeTemporaryFile(
    content: string | Uint8Array,
    extension = 'webp',
  ) {
    const path = `tmp/${ids.createId()}.${extension}`;
    await files.writeBytes(path, Buffer.from(content));
    return path;
  }

  return {
    ...repositories,
    services,
    writeTemporaryFile,

    addImage: async (name: string, content: string | Uint8Array = name) =>
      repositories.images.add({
        name,
        source: 'camera',
        attribution: null,
        temporaryPath: await writeTemporaryFile(content),
        temporaryThumbnailPath: await writeTemporaryFile(`${name} thumbnail`),
      }),

    addAudioClip: async (content: string) =>
      repositories.audioClips.add({
        temporaryPath: await writeTemporaryFile(content, 'wav'),
        durationMs: 1500,
      }),

    addVideo: async (title: string, content: string | Uint8Array = title) =>
      repositories.videos.add({
        title,
        durationSec: 12.5,
        temporaryPath: await writeTemporaryFile(content, 'mp4'),
        temporaryPosterPath: await writeTemporaryFile(`${title} poster`),
      }),

    checkStep: (scheduleId: string, entryId: string) =>
      repositories.stepProgress.set(scheduleId, {
        entryId,
        status: 'done',
        choice: null,
      }),

    listMediaFiles: () => files.listFiles('media'),

    async listTitles() {
      const summaries = await repositories.items.listAllSummaries(null);
      return summaries.map(summary => summary.title).sort();
    },

    /** The library's manifest, as another device would parse it. */
    async readManifest(): Promise<Manifest> {
      const manifest = createManifest({
        revision: ids.createId(),
        ancestors: (await repositories.backupState.get()).ancestors,
        createdAt: new Date(clock.now()).toISOString(),
        snapshot: await repositories.snapshots.read(),
      });
      return parseManifest(JSON.stringify(manifest));
    },

    mergeManifest: (manifest: Manifest, mode: MergeMode) =>
      repositories.snapshots.merge(manifest, mode, copySuffix),
  };
}

export function openSecondLibrary(idPrefix = 'second') {
  return openTestLibrary(createFakeServices({idPrefix}));
}

/** Adds at least one record of every type, with every kind of reference. */
export async function addSampleRecords(library: TestLibrary): Promise<void> {
  const image = await library.addImage('Our dog');
  const clip = await library.addAudioClip('Get dressed');
  const video = await library.addVideo('Tying shoes');
  const learnerId = 'sam';

  await library.learners.save({id: learnerId, name: 'Sam', imageId: image.id});
  await library.tags.setForImage(image.id, ['Pets']);
  await library.tags.setForImage('apple', ['Café']);
  await library.items.save(
    buildBoard({
      entries: [
        buildEntry('apple', {imageId: 'apple'}),
        buildEntry('dog', {imageId: image.id}),
      ],
    }),
  );
  await library.items.save(buildStory({sourceClassicId: 'classic-dentist'}));
  await library.items.save(
    buildSchedule({
      learnerId,
      entries: [
        buildEntry('dress', {text: 'Get dressed 👕', audioId: clip.id}),
        buildEntry('wait', {link: {type: 'timer', durationSec: 300}}),
        buildEntry('choose', {link: {type: 'board', targetId: 'snacks'}}),
        buildEntry('read', {link: {type: 'story', targetId: 'dentist'}}),
        buildEntry('watch', {link: {type: 'clip', targetId: video.id}}),
      ],
    }),
  );
  await library.stepProgress.set('morning', {
    entryId: 'choose',
    status: 'done',
    choice: {imageId: 'apple', text: 'Apple'},
  });
  await library.timerPresets.save({
    id: 'five-minutes',
    imageId: image.id,
    durationSec: 300,
    soundEnabled: true,
  });
  await library.voicePairs.save({
    id: 'hello',
    phrase: 'Hello',
    learnerId,
    teacherAudioId: (await library.addAudioClip('Hello')).id,
    studentAudioId: null,
  });
  await library.academyProgress.save({
    moduleId: 'basics',
    score: 80,
    completed: true,
  });
  await library.volumeSettings.save({learnerId, lowDb: -45, highDb: -20});
  await library.tempoSettings.save({imageId: 'drum', bpm: 90});
}
