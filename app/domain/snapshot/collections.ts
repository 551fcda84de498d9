import type {Entry, Item, StepLink} from '../records';
import {toTagKey} from '../tagKey';
import type {CollectionName, RecordTypes} from './snapshot';

/** Receives an id in the named collection, and returns the id to use instead. */
export type MapId = (name: CollectionName, id: string) => string;

interface Collection<Value> {
  /** The record's identity on every device. */
  getId(record: Value): string;
  /**
   * The values that decide whether two versions of a record are equal. Stored
   * merge bases hold hashes of these, so a change here turns every difference
   * into a conflict once.
   */
  getContent(record: Value): unknown[];
  /** Passes the record's own id, and each id that it refers to, through `mapId`. */
  mapIds(record: Value, mapId: MapId): Value;
}

function mapOptionalId(name: CollectionName, id: string | null, mapId: MapId) {
  return id === null ? null : mapId(name, id);
}

function mapLinkId(link: StepLink | null, mapId: MapId): StepLink | null {
  if (link === null || link.type === 'timer') {
    return link;
  }
  const name = link.type === 'clip' ? 'videos' : 'items';
  return {...link, targetId: mapId(name, link.targetId)};
}

function getEntryContent({text, imageId, audioId, link}: Entry) {
  const linkValue = link?.type === 'timer' ? link.durationSec : link?.targetId;
  return [text, imageId, audioId, link?.type, linkValue];
}

/** Leaves out entry ids, step progress and the time of the last edit. */
export function getItemContent(item: Item): unknown[] {
  const settings =
    item.kind === 'schedule'
      ? [item.defaultFormat, item.stepsPerScreen, item.resetsDaily]
      : [item.kind === 'story' ? item.sourceClassicId : null];
  const entries = item.entries.map(getEntryContent);
  return [item.kind, item.title, item.learnerId, settings, entries];
}

export const COLLECTIONS: {
  [Name in CollectionName]: Collection<RecordTypes[Name]>;
} = {
  learners: {
    getId: learner => learner.id,
    getContent: learner => [learner.name, learner.imageId],
    mapIds: (learner, mapId) => ({
      ...learner,
      id: mapId('learners', learner.id),
      imageId: mapOptionalId('images', learner.imageId, mapId),
    }),
  },
  images: {
    getId: image => image.id,
    getContent: image => [image.name, image.path, image.attribution],
    mapIds: (image, mapId) => ({...image, id: mapId('images', image.id)}),
  },
  tags: {
    getId: tag => toTagKey(tag.name),
    getContent: () => [],
    mapIds: tag => tag,
  },
  imageTags: {
    getId: ({imageId, tagName}) => JSON.stringify([imageId, toTagKey(tagName)]),
    getContent: () => [],
    mapIds: ({imageId, tagName}, mapId) => ({
      imageId: mapId('images', imageId),
      tagName,
    }),
  },
  audioClips: {
    getId: clip => clip.id,
    getContent: clip => [clip.path],
    mapIds: (clip, mapId) => ({...clip, id: mapId('audioClips', clip.id)}),
  },
  videos: {
    getId: video => video.id,
    getContent: video => [video.title, video.path],
    mapIds: (video, mapId) => ({...video, id: mapId('videos', video.id)}),
  },
  items: {
    getId: item => item.id,
    getContent: getItemContent,
    mapIds: (item, mapId) => ({
      ...item,
      id: mapId('items', item.id),
      learnerId: mapOptionalId('learners', item.learnerId, mapId),
      entries: item.entries.map(entry => ({
        ...entry,
        imageId: mapOptionalId('images', entry.imageId, mapId),
        audioId: mapOptionalId('audioClips', entry.audioId, mapId),
        link: mapLinkId(entry.link, mapId),
      })),
    }),
  },
  timerPresets: {
    getId: preset => preset.id,
    getContent: preset => [
      preset.imageId,
      preset.durationSec,
      preset.soundEnabled,
    ],
    mapIds: (preset, mapId) => ({
      ...preset,
      id: mapId('timerPresets', preset.id),
      imageId: mapOptionalId('images', preset.imageId, mapId),
    }),
  },
  voicePairs: {
    getId: pair => pair.id,
    getContent: pair => [
      pair.phrase,
      pair.learnerId,
      pair.teacherAudioId,
      pair.studentAudioId,
    ],
    mapIds: (pair, mapId) => ({
      ...pair,
      id: mapId('voicePairs', pair.id),
      learnerId: mapOptionalId('learners', pair.learnerId, mapId),
      teacherAudioId: mapId('audioClips', pair.teacherAudioId),
      studentAudioId: mapOptionalId('audioClips', pair.studentAudioId, mapId),
    }),
  },
  moduleProgress: {
    getId: progress => progress.moduleId,
    getContent: progress => [progress.score, progress.completed],
    mapIds: progress => progress,
  },
  volumeSettings: {
    getId: settings => settings.learnerId ?? '',
    getContent: settings => [settings.lowDb, settings.highDb],
    mapIds: (settings, mapId) => ({
      ...settings,
      learnerId: mapOptionalId('learners', settings.learnerId, mapId),
    }),
  },
  tempoSettings: {
    getId: () => '',
    getContent: settings => [settings.imageId, settings.bpm],
    mapIds: (settings, mapId) => ({
      ...settings,
      imageId: mapOptionalId('images', settings.imageId, mapId),
    }),
  },
};
