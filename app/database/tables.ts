import type {
  AudioClip,
  ImageAsset,
  Learner,
  ModuleProgress,
  Tag,
  TempoSettings,
  TimerPreset,
  VideoClip,
  VoiceMatchPair,
  VolumeSettings,
} from '../domain/records';
import {defineTable} from './table';

export interface ImageTag {
  imageId: string;
  tagId: string;
}

export const learnerTable = defineTable<Learner>('learners', [
  'id',
  'name',
  'imageId',
]);

export const imageTable = defineTable<ImageAsset>('images', [
  'id',
  'name',
  'source',
  'path',
  'thumbnailPath',
  'attribution',
  'createdAt',
]);

export const tagTable = defineTable<Tag>('tags', ['id', 'name']);

export const imageTagTable = defineTable<ImageTag>('image_tags', [
  'imageId',
  'tagId',
]);

export const audioClipTable = defineTable<AudioClip>('audio_clips', [
  'id',
  'path',
  'durationMs',
]);

export const videoTable = defineTable<VideoClip>('videos', [
  'id',
  'title',
  'path',
  'posterPath',
  'durationSec',
  'createdAt',
]);

export const timerPresetTable = defineTable<TimerPreset>(
  'timer_presets',
  ['id', 'imageId', 'durationSec', 'soundEnabled'],
  ['soundEnabled'],
);

export const voicePairTable = defineTable<VoiceMatchPair>('voice_pairs', [
  'id',
  'phrase',
  'learnerId',
  'teacherAudioId',
  'studentAudioId',
  'createdAt',
]);

export const moduleProgressTable = defineTable<ModuleProgress>(
  'module_progress',
  ['moduleId', 'score', 'completed'],
  ['completed'],
);

export const volumeSettingsTable = defineTable<VolumeSettings>(
  'volume_settings',
  ['learnerId', 'lowDb', 'highDb'],
);

export const tempoSettingsTable = defineTable<TempoSettings>('tempo_settings', [
  'imageId',
  'bpm',
]);
