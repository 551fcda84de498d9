import {openRepositories} from '../../app/database/repositories';
import {encodeWav} from '../../app/domain/audio/wav';
import {createEntry, createItem} from '../../app/domain/items';
import type {Entry, Item, ItemKind} from '../../app/domain/records';
import {DiskFullError} from '../../app/services/files/DiskFullError';
import type {Services} from '../../app/services/Services';
import type {SqlConnection} from '../../app/services/sqlite/Sqlite';
import type {Scenario} from './prepareScenario';

const DAY_MS = 24 * 60 * 60 * 1000;
const LONGEST_TITLE =
  'Getting ready for the long drive to the family summer picnic';
const LONGEST_CAPTION =
  'Put the blue swimming towel and the goggles in the small bag';
const LONGEST_PAGE =
  'Sometimes the car ride is long and the road is busy. I can look out of the window or rest my eyes. '
    .repeat(5)
    .trim();

type SampleEntry = [
  imageId: string | null,
  text: string,
  fields?: Partial<Entry>,
];

interface SampleItem {
  kind: ItemKind;
  title: string;
  entries: SampleEntry[];
  ageInDays?: number;
  doneCount?: number;
  learnerId?: string;
}

async function saveSample(
  services: Services,
  sample: SampleItem,
): Promise<Item> {
  const {
    kind,
    title,
    entries,
    ageInDays = 0,
    doneCount = 0,
    learnerId = null,
  } = sample;
  const clock = {now: () => services.clock.now() - ageInDays * DAY_MS};
  const {items, stepProgress} = await openRepositories({...services, clock});
  const item = await items.save({
    ...createItem(kind, {
      id: services.ids.createId(),
      learnerId,
      defaultFormat: 'review',
    }),
    title,
    entries: entries.map(([imageId, text, fields]) =>
      createEntry(services.ids.createId(), {imageId, text, ...fields}),
    ),
  });
  for (const {id: entryId} of item.entries.slice(0, doneCount)) {
    await stepProgress.set(item.id, {entryId, status: 'done', choice: null});
  }
  return item;
}

async function saveSampleRecording(services: Services): Promise<string> {
  const sampleRate = 8000;
  const samples = Float32Array.from(
    {length: sampleRate},
    (_, index) => 0.1 * Math.sin(index / 4),
  );
  const temporaryPath = 'tmp/sample.wav';
  await services.files.writeBytes(
    temporaryPath,
    encodeWav(samples, sampleRate),
  );
  const {audioClips} = await openRepositories(services);
  return (await audioClips.add({temporaryPath, durationMs: 1000})).id;
}

/** Replaces the database with one that rejects every statement that matches `pattern`. */
function rejectStatements(
  {sqlite}: Services,
  pattern: RegExp,
  error: Error,
): Partial<Services> {
  const guardConnection = (connection: SqlConnection): SqlConnection => ({
    execute: sql =>
      pattern.test(sql) ? Promise.reject(error) : connection.execute(sql),
    run: (sql, params) =>
      pattern.test(sql) ? Promise.reject(error) : connection.run(sql, params),
    getAll: (sql, params) =>
      pattern.test(sql)
        ? Promise.reject(error)
        : connection.getAll(sql, params),
  });
  return {sqlite: {open: async () => guardConnection(await sqlite.open())}};
}

export const scenarios: Record<string, Scenario> = {
  items: async services => {
    const audioId = await saveSampleRecording(services);
    const board = await saveSample(services, {
      kind: 'board',
      title: 'Snack time',
      entries: [
        ['apple', 'Apple'],
        ['banana', 'Banana', {audioId}],
        ['cookie', 'Cookie'],
        ['cheese', 'Cheese'],
        ['popcorn', 'Popcorn'],
        ['juice', 'Juice'],
      ],
    });
    const samples: SampleItem[] = [
      {
        kind: 'board',
        title: 'After school',
        ageInDays: 2,
        entries: [
          ['bike', 'Bike'],
          ['teddy-bear', 'Teddy bear'],
        ],
      },
      {
        kind: 'board',
        title: 'Weekend',
        ageInDays: 5,
        entries: [['beach', 'Beach']],
      },
      {
        kind: 'schedule',
        title: 'Bedtime',
        ageInDays: 12,
        entries: [
          ['bath', 'Bath'],
          ['book', 'Story'],
          ['bed', 'Bed'],
        ],
      },
      {
        kind: 'schedule',
        title: 'Swimming day',
        ageInDays: 4,
        entries: [
          ['school-bag', 'Pack bag'],
          ['bus', 'Bus'],
          ['swim', 'Swim'],
          ['shower', 'Shower'],
          ['apple', 'Snack', {link: {type: 'board', targetId: board.id}}],
          ['bus', 'Bus'],
          ['home', 'Home'],
          ['tv', 'TV'],
        ],
      },
      {
        kind: 'schedule',
        title: 'Morning routine',
        doneCount: 2,
        entries: [
          ['wake-up', 'Wake up', {audioId}],
          ['toilet', 'Toilet', {audioId}],
          [
            'brush-teeth',
            'Brush teeth',
            {audioId, link: {type: 'timer', durationSec: 120}},
          ],
          ['get-dressed', 'Get dressed'],
          ['breakfast', 'Breakfast'],
          ['school-bag', 'School bag'],
        ],
      },
      {
        kind: 'story',
        title: 'Going on the train',
        entries: [
          [
            'train',
            'Sometimes my family goes to the city on a train.',
            {audioId},
          ],
          ['ticket', 'We buy our tickets and wait on the platform.'],
          [
            'headphones',
            'Trains can be loud. I can wear my headphones if I want to.',
          ],
        ],
      },
    ];
    for (const sample of samples) {
      await saveSample(services, sample);
    }
  },

  itemsWithLongestText: async services => {
    const entries = ['swim', 'goggles', 'bus', 'shower', null, 'home'].map(
      (imageId): SampleEntry => [imageId, LONGEST_CAPTION],
    );
    await saveSample(services, {
      kind: 'schedule',
      title: LONGEST_TITLE,
      entries,
      doneCount: 1,
    });
    await saveSample(services, {kind: 'board', title: LONGEST_TITLE, entries});
    await saveSample(services, {
      kind: 'story',
      title: LONGEST_TITLE,
      entries: [['car', LONGEST_PAGE]],
    });
  },

  itemsWithMissingLink: async services => {
    await saveSample(services, {
      kind: 'schedule',
      title: 'Afternoon',
      entries: [
        ['tablet', 'Break', {link: {type: 'clip', targetId: 'unknown-clip'}}],
      ],
    });
  },

  learners: async services => {
    const {learners} = await openRepositories(services);
    await learners.save({id: 'learner-fox', name: 'Fox table', imageId: 'fox'});
    await learners.save({
      id: 'learner-panda',
      name: 'Panda table',
      imageId: 'panda',
    });
    await learners.save({id: 'learner-room', name: 'Room 4', imageId: null});
  },

  itemsUnreadable: services =>
    rejectStatements(services, /AS entryCount/, new Error('disk I/O error')),
  itemsDiskFull: services =>
    rejectStatements(services, /INSERT INTO items/, new DiskFullError()),
  migrationFails: services =>
    rejectStatements(services, /CREATE TABLE/, new Error('disk I/O error')),

  recorderDenied: ({permissions}) => ({
    permissions: {
      ...permissions,
      getStatus: async () => 'denied',
      requestPermission: async () => 'denied',
    },
  }),
};
