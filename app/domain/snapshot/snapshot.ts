import type {
  AudioClip,
  ImageAsset,
  Item,
  ItemKind,
  Learner,
  ModuleProgress,
  StepProgress,
  TempoSettings,
  TimerPreset,
  VideoClip,
  VoiceMatchPair,
  VolumeSettings,
} from '../records';

/** `progress` is empty outside schedules. */
export type ItemWithProgress = Item & {progress: StepProgress[]};

export interface RecordTypes {
  learners: Learner;
  images: ImageAsset;
  tags: {name: string};
  imageTags: {imageId: string; tagName: string};
  audioClips: AudioClip;
  videos: VideoClip;
  items: ItemWithProgress;
  timerPresets: TimerPreset;
  voicePairs: VoiceMatchPair;
  moduleProgress: ModuleProgress;
  volumeSettings: VolumeSettings;
  tempoSettings: TempoSettings;
}

export type CollectionName = keyof RecordTypes;

/** A library's records, or a subset of them. It holds no bundled content. */
export type Snapshot = {[Name in CollectionName]: RecordTypes[Name][]};

/** Builds a snapshot from the records that `getRecords` returns for each collection. */
export function buildSnapshot(
  getRecords: <Name extends CollectionName>(name: Name) => RecordTypes[Name][],
): Snapshot {
  return {
    learners: getRecords('learners'),
    images: getRecords('images'),
    tags: getRecords('tags'),
    imageTags: getRecords('imageTags'),
    audioClips: getRecords('audioClips'),
    videos: getRecords('videos'),
    items: getRecords('items'),
    timerPresets: getRecords('timerPresets'),
    voicePairs: getRecords('voicePairs'),
    moduleProgress: getRecords('moduleProgress'),
    volumeSettings: getRecords('volumeSettings'),
    tempoSettings: getRecords('tempoSettings'),
  };
}

export const EMPTY_SNAPSHOT = buildSnapshot(() => []);

export const COLLECTION_NAMES = Object.keys(EMPTY_SNAPSHOT) as CollectionName[];

export function concatenateSnapshots(...snapshots: Snapshot[]): Snapshot {
  return buildSnapshot(name => snapshots.flatMap(snapshot => snapshot[name]));
}

/** The distinct paths of the media files that the records refer to. */
export function listMediaPaths(snapshot: Snapshot): string[] {
  const paths = [
    ...snapshot.images.flatMap(image => [image.path, image.thumbnailPath]),
    ...snapshot.audioClips.map(clip => clip.path),
    ...snapshot.videos.flatMap(video => [video.path, video.posterPath]),
  ];
  return [...new Set(paths.filter(path => path !== null))];
}

/** The distinct names under which a caregiver knows the records that use `paths`. */
export function listOwnerNames(snapshot: Snapshot, paths: string[]): string[] {
  const pathSet = new Set<string | null>(paths);
  const clipIds = new Set<string | null>(
    snapshot.audioClips
      .filter(clip => pathSet.has(clip.path))
      .map(clip => clip.id),
  );

  return [
    ...new Set([
      ...snapshot.images
        .filter(
          image => pathSet.has(image.path) || pathSet.has(image.thumbnailPath),
        )
        .map(image => image.name),
      ...snapshot.videos
        .filter(
          video => pathSet.has(video.path) || pathSet.has(video.posterPath),
        )
        .map(video => video.title),
      ...snapshot.items
        .filter(item => item.entries.some(entry => clipIds.has(entry.audioId)))
        .map(item => item.title),
      ...snapshot.voicePairs
        .filter(
          pair =>
            clipIds.has(pair.teacherAudioId) ||
            clipIds.has(pair.studentAudioId),
        )
        .map(pair => pair.phrase),
    ]),
  ];
}

export interface RecordCounts {
  schedules: number;
  boards: number;
  stories: number;
  images: number;
  audioClips: number;
  videos: number;
  learners: number;
}

export function countRecords(snapshot: Snapshot): RecordCounts {
  const countItems = (kind: ItemKind) =>
    snapshot.items.filter(item => item.kind === kind).length;

  return {
    schedules: countItems('schedule'),
    boards: countItems('board'),
    stories: countItems('story'),
    images: snapshot.images.length,
    audioClips: snapshot.audioClips.length,
    videos: snapshot.videos.length,
    learners: snapshot.learners.length,
  };
}

export function isSnapshotEmpty(snapshot: Snapshot): boolean {
  return COLLECTION_NAMES.every(name => snapshot[name].length === 0);
}
