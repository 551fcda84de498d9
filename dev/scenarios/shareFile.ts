import {openRepositories} from '../../app/database/repositories';
import type {Entry} from '../../app/domain/records';
import type {Services} from '../../app/services/Services';
import type {Scenario} from './prepareScenario';

const RECORDING_BYTE_COUNT = 900_000;
const STEPS = [
  {text: 'Wake up', imageId: 'wake-up'},
  {text: 'Get dressed', imageId: 'get-dressed'},
  {text: 'Brush teeth', imageId: 'brush-teeth'},
];

/** Saves a schedule with recordings that links to a board. Returns a recording's path. */
async function seedLibrary(services: Services): Promise<string> {
  const {audioClips, items} = await openRepositories(services);
  const createEntry = (
    fields: Pick<Entry, 'text'> & Partial<Entry>,
  ): Entry => ({
    id: services.ids.createId(),
    imageId: null,
    audioId: null,
    link: null,
    ...fields,
  });

  const steps: Entry[] = [];
  let recordingPath = '';
  for (const [index, step] of STEPS.entries()) {
    const temporaryPath = 'tmp/recording.wav';
    const bytes = new Uint8Array(RECORDING_BYTE_COUNT).fill(index);
    await services.files.writeBytes(temporaryPath, bytes);
    const clip = await audioClips.add({temporaryPath, durationMs: 3000});
    steps.push(createEntry({...step, audioId: clip.id}));
    recordingPath = clip.path;
  }

  const board = await items.save({
    id: services.ids.createId(),
    kind: 'board',
    title: 'Breakfast',
    learnerId: null,
    entries: [
      createEntry({text: 'Apple', imageId: 'apple'}),
      createEntry({text: 'Banana', imageId: 'banana'}),
    ],
  });
  const link = {type: 'board', targetId: board.id} as const;
  await items.save({
    id: services.ids.createId(),
    kind: 'schedule',
    title: 'Morning routine',
    learnerId: null,
    defaultFormat: 'review',
    stepsPerScreen: 6,
    resetsDaily: false,
    entries: [...steps, createEntry({text: 'Choose', imageId: 'apple', link})],
  });
  return recordingPath;
}

export const scenarios: Record<string, Scenario> = {
  async shareFileLibrary(services) {
    await seedLibrary(services);
  },

  async shareFileMissingRecording(services) {
    await services.files.deleteFile(await seedLibrary(services));
  },

  /** Writing stops for good after a few chunks, so that the progress stays on screen. */
  shareFileStalledWrites({files}) {
    let remainingChunkCount = 5;
    return {
      files: {
        ...files,
        async openWriter(path) {
          const writer = await files.openWriter(path);
          return {
            ...writer,
            writeChunk: bytes =>
              remainingChunkCount-- > 0
                ? writer.writeChunk(bytes)
                : new Promise(() => undefined),
          };
        },
      },
    };
  },

  shareFileNoFreeSpace: ({files}) => ({
    files: {...files, getFreeByteCount: async () => 0},
  }),
};
