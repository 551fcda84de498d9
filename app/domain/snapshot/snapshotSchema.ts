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

import {itemKinds} from '../../constants/itemKinds';
import {
  MAX_STEPS_PER_SCREEN,
  MAX_TIMER_SEC,
  MIN_STEPS_PER_SCREEN,
} from '../../constants/limits';
import type {ItemKind} from '../records';
import {MEDIA_PATH_PATTERN} from './mediaPath';
import type {Snapshot} from './snapshot';
import {toStorableText} from './storableText';

// Every rule here is also a rule of the database or of a repository. A stricter
// one would let the app write a backup that it then refuses to restore.

const textSchema = string()
  .defined()
  .test(
    'storable',
    '${path} contains U+0000 or a lone surrogate',
    value => typeof value !== 'string' || value === toStorableText(value),
  );
const idSchema = textSchema.min(1);
const optionalIdSchema = textSchema.nullable();
const booleanSchema = boolean().defined();
const finiteNumberSchema = number()
  .defined()
  .min(Number.MIN_SAFE_INTEGER)
  .max(Number.MAX_SAFE_INTEGER);
const timerDurationSchema = number().defined().min(1).max(MAX_TIMER_SEC);
const mediaPathSchema = string().defined().matches(MEDIA_PATH_PATTERN);

export const timestampSchema = string().defined().datetime();

function defineLiteral<const Value extends string>(...values: Value[]) {
  return string<Value>().defined().oneOf(values);
}

function defineList<Value>(schema: ISchema<Value>) {
  return array(schema).defined();
}

const timerLinkSchema = object({
  type: defineLiteral('timer'),
  durationSec: timerDurationSchema,
}).defined();
const targetLinkSchema = object({
  type: defineLiteral('board', 'story', 'clip'),
  targetId: idSchema,
})
  .defined()
  .nullable();

const entrySchema = object({
  id: idSchema,
  text: textSchema,
  imageId: optionalIdSchema,
  audioId: optionalIdSchema,
  link: lazy(link =>
    link?.type === 'timer' ? timerLinkSchema : targetLinkSchema,
  ),
});

const stepProgressSchema = object({
  entryId: idSchema,
  status: defineLiteral('open', 'done', 'skipped'),
  choice: object({imageId: optionalIdSchema, text: textSchema})
    .defined()
    .nullable(),
  changedAt: timestampSchema,
});

function defineItemFields<Kind extends ItemKind>(kind: Kind) {
  return {
    id: idSchema,
    kind: defineLiteral(kind),
    title: textSchema,
    learnerId: optionalIdSchema,
    entries: defineList(entrySchema).max(itemKinds[kind].maxEntryCount),
    progress: defineList(stepProgressSchema),
    updatedAt: timestampSchema,
  };
}

const scheduleSchema = object({
  ...defineItemFields('schedule'),
  defaultFormat: defineLiteral('review', 'presentation', 'firstThen'),
  stepsPerScreen: number()
    .defined()
    .integer()
    .min(MIN_STEPS_PER_SCREEN)
    .max(MAX_STEPS_PER_SCREEN),
  resetsDaily: booleanSchema,
});
const boardSchema = object(defineItemFields('board'));
const storySchema = object({
  ...defineItemFields('story'),
  sourceClassicId: optionalIdSchema,
});

const itemSchema = lazy(value => {
  switch (value?.kind) {
    case 'schedule':
      return scheduleSchema;
    case 'board':
      return boardSchema;
    default:
      return storySchema;
  }
});

/** Validate in strict mode: nothing here is meant to be cast. */
export const snapshotSchema: ObjectSchema<Snapshot> = object({
  learners: defineList(
    object({id: idSchema, name: textSchema, imageId: optionalIdSchema}),
  ),
  images: defineList(
    object({
      id: idSchema,
      name: textSchema,
      source: defineLiteral('camera', 'gallery', 'web'),
      path: mediaPathSchema,
      thumbnailPath: mediaPathSchema,
      attribution: textSchema.nullable(),
      createdAt: timestampSchema,
    }),
  ),
  tags: defineList(object({name: textSchema.matches(/\S/)})),
  imageTags: defineList(object({imageId: idSchema, tagName: textSchema})),
  audioClips: defineList(
    object({
      id: idSchema,
      path: mediaPathSchema,
      durationMs: finiteNumberSchema.min(0),
    }),
  ),
  videos: defineList(
    object({
      id: idSchema,
      title: textSchema,
      path: mediaPathSchema,
      posterPath: mediaPathSchema.nullable(),
      durationSec: finiteNumberSchema.min(0),
      createdAt: timestampSchema,
    }),
  ),
  items: defineList(itemSchema),
  timerPresets: defineList(
    object({
      id: idSchema,
      imageId: optionalIdSchema,
      durationSec: timerDurationSchema,
      soundEnabled: booleanSchema,
    }),
  ),
  voicePairs: defineList(
    object({
      id: idSchema,
      phrase: textSchema,
      learnerId: optionalIdSchema,
      teacherAudioId: idSchema,
      studentAudioId: optionalIdSchema,
      createdAt: timestampSchema,
    }),
  ),
  moduleProgress: defineList(
    object({
      moduleId: idSchema,
      score: finiteNumberSchema.min(0).max(100),
      completed: booleanSchema,
    }),
  ),
  volumeSettings: defineList(
    object({
      learnerId: optionalIdSchema,
      lowDb: finiteNumberSchema,
      highDb: finiteNumberSchema,
    }),
  ),
  tempoSettings: defineList(
    object({imageId: optionalIdSchema, bpm: finiteNumberSchema.positive()}),
  ),
});
