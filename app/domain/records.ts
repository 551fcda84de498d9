/**
 * The records that a caregiver creates. Timestamps are ISO 8601 strings, and
 * media paths are relative to the document directory.
 */

export type ItemKind = 'schedule' | 'board' | 'story';

export type ScheduleFormat = 'review' | 'presentation' | 'firstThen';

/** An activity that a schedule step opens. `targetId` may name bundled content. */
export type StepLink =
  | {type: 'timer'; durationSec: number}
  | {type: 'board' | 'story' | 'clip'; targetId: string};

/** A schedule step, a choice option or a story page. */
export interface Entry {
  id: string;
  /** The step's caption, the option's label or the page's text. */
  text: string;
  /** The id of a starter image or of an `ImageAsset`. */
  imageId: string | null;
  audioId: string | null;
  /** Always null outside schedules. */
  link: StepLink | null;
}

interface ItemFields {
  id: string;
  title: string;
  /** Null when the item belongs to every learner. */
  learnerId: string | null;
  entries: Entry[];
  updatedAt: string;
}

export interface Schedule extends ItemFields {
  kind: 'schedule';
  defaultFormat: ScheduleFormat;
  stepsPerScreen: number;
  /** Whether step progress from an earlier local day is ignored. */
  resetsDaily: boolean;
}

export interface ChoiceBoard extends ItemFields {
  kind: 'board';
}

export interface Story extends ItemFields {
  kind: 'story';
  sourceClassicId: string | null;
}

export type Item = Schedule | ChoiceBoard | Story;

/** What a list row shows of an item, without loading its entries. */
export interface ItemSummary {
  id: string;
  kind: ItemKind;
  title: string;
  learnerId: string | null;
  entryCount: number;
  /** The image ids of the first `PREVIEW_IMAGE_COUNT` entries. */
  previewImageIds: (string | null)[];
  updatedAt: string;
}

export type StepStatus = 'open' | 'done' | 'skipped';

/** A step's state in the player. A step without this record is open. */
export interface StepProgress {
  entryId: string;
  status: StepStatus;
  /** The option picked on the step's linked choice board. */
  choice: {imageId: string | null; text: string} | null;
  changedAt: string;
}

export interface ImageAsset {
  id: string;
  name: string;
  source: 'camera' | 'gallery' | 'web';
  path: string;
  thumbnailPath: string;
  attribution: string | null;
  createdAt: string;
}

export interface Tag {
  id: string;
  name: string;
}

export interface AudioClip {
  id: string;
  path: string;
  durationMs: number;
}

export interface VideoClip {
  id: string;
  title: string;
  path: string;
  posterPath: string | null;
  durationSec: number;
  createdAt: string;
}

export interface Learner {
  id: string;
  name: string;
  imageId: string | null;
}

export interface TimerPreset {
  id: string;
  imageId: string | null;
  durationSec: number;
  soundEnabled: boolean;
}

export interface ModuleProgress {
  moduleId: string;
  /** The best quiz result, in percent. */
  score: number;
  completed: boolean;
}

export interface VoiceMatchPair {
  id: string;
  phrase: string;
  learnerId: string | null;
  teacherAudioId: string;
  studentAudioId: string | null;
  createdAt: string;
}

export interface VolumeSettings {
  learnerId: string | null;
  lowDb: number;
  highDb: number;
}

export interface TempoSettings {
  imageId: string | null;
  bpm: number;
}
