import {
  array,
  boolean,
  lazy,
  number,
  object,
  string,
  type ISchema,
  type ObjectSchema,
} from 'yup';
import {
  MAX_STEPS_PER_SCREEN,
  MAX_TIMER_SEC,
  MIN_STEPS_PER_SCREEN,
} from '../../constants/limits';
import type {ItemKind} from '../records';
import {getMaxEntryCount} from './entryLimit';
import {MEDIA_PATH_PATTERN} from './mediaPath';
import type {Snapshot} from './snapshot';
import {toStorableText} from './storableText';

// Every rule here is also a rule of the database or of a repository. A stricter
// one would let the app write a backup that it then refuses to restore.

const text = string()
  .defined()
  .test(
    'storable',
    '${path} contains U+0000 or a lone surrogate',
    value => typeof value !== 'string' || value === toStorableText(value),
  );
const id = text.min(1);
const optionalId = text.nullable();
const flag = boolean().defined();
const finiteNumber = number()
  .defined()
  .min(Number.MIN_SAFE_INTEGER)
  .max(Number.MAX_SAFE_INTEGER);
const timerDuration = number().defined().min(1).max(MAX_TIMER_SEC);
const mediaPath = string().defined().matches(MEDIA_PATH_PATTERN);

export const timestampSchema = string().defined().datetime();

function defineLiteral<const Value extends string>(...values: Value[]) {
  return string<Value>().defined().oneOf(values);
}

function defineList<Value>(schema: ISchema<Value>) {
  return array(schema).defined();
}

const timerLink = object({
  type: defineLiteral('timer'),
  durationSec: timerDuration,
}).defined();
const targetLink = object({
  type: defineLiteral('board', 'story', 'clip'),
  targetId: id,
})
  .defined()
  .nullable();

const entry = object({
  id,
  text,
  imageId: optionalId,
  audioId: optionalId,
  link: lazy(link => (link?.type === 'timer' ? timerLink : targetLink)),
});

const stepProgress = object({
  entryId: id,
  status: defineLiteral('open', 'done', 'skipped'),
  choice: object({imageId: optionalId, text}).defined().nullable(),
  changedAt: timestampSchema,
});

function defineItemFields<Kind extends ItemKind>(kind: Kind) {
  return {
    id,
    kind: defineLiteral(kind),
    title: text,
    learnerId: optionalId,
    entries: defineList(entry).max(getMaxEntryCount(kind)),
    progress: defineList(stepProgress),
    updatedAt: timestampSchema,
  };
}

const schedule = object({
  ...defineItemFields('schedule'),
  defaultFormat: defineLiteral('review', 'presentation', 'firstThen'),
  stepsPerScreen: number()
    .defined()
    .integer()
    .min(MIN_STEPS_PER_SCREEN)
    .max(MAX_STEPS_PER_SCREEN),
  resetsDaily: flag,
});
const board = object(defineItemFields('board'));
const story = object({
  ...defineItemFields('story'),
  sourceClassicId: optionalId,
});

const item = lazy(value => {
  switch (value?.kind) {
    case 'schedule':
      return schedule;
    case 'board':
      return board;
    default:
      return story;
  }
});

/** Validate in strict mode: nothing here is meant to be cast. */
export const snapshotSchema: ObjectSchema<Snapshot> = object({
  learners: defineList(object({id, name: text, imageId: optionalId})),
  images: defineList(
    object({
      id,
      name: text,
      source: defineLiteral('camera', 'gallery', 'web'),
      path: mediaPath,
      thumbnailPath: mediaPath,
      attribution: text.nullable(),
      createdAt: timestampSchema,
    }),
  ),
  tags: defineList(object({name: text.matches(/\S/)})),
  imageTags: defineList(object({imageId: id, tagName: text})),
  audioClips: defineList(
    object({id, path: mediaPath, durationMs: finiteNumber.min(0)}),
  ),
  videos: defineList(
    object({
      id,
      title: text,
      path: mediaPath,
      posterPath: mediaPath.nullable(),
      durationSec: finiteNumber.min(0),
      createdAt: timestampSchema,
    }),
  ),
  items: defineList(item),
  timerPresets: defineList(
    object({
      id,
      imageId: optionalId,
      durationSec: timerDuration,
      soundEnabled: flag,
    }),
  ),
  voicePairs: defineList(
    object({
      id,
      phrase: text,
      learnerId: optionalId,
      teacherAudioId: id,
      studentAudioId: optionalId,
      createdAt: timestampSchema,
    }),
  ),
  moduleProgress: defineList(
    object({
      moduleId: id,
      score: finiteNumber.min(0).max(100),
      completed: flag,
    }),
  ),
  volumeSettings: defineList(
    object({learnerId: optionalId, lowDb: finiteNumber, highDb: finiteNumber}),
  ),
  tempoSettings: defineList(
    object({imageId: optionalId, bpm: finiteNumber.positive()}),
  ),
});
