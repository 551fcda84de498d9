import {Buffer} from 'node:buffer';

import type {
  EncodeImageOptions,
  ImageProcessor,
} from '../../app/services/media/ImageProcessor';
import type {
  MediaPicker,
  PickedFile,
  PickedVideo,
  PickerSource,
} from '../../app/services/media/MediaPicker';
import type {MediaSource} from '../../app/services/media/MediaSource';
import type {FakeFileStore} from './FakeFileStore';

/** Each pick consumes what the test queued. With nothing queued, the user cancels. */
export class FakeMediaPicker implements MediaPicker {
  readonly openedSources: PickerSource[] = [];
  private readonly photos: PickedFile[] = [];
  private readonly videos: PickedVideo[] = [];

  constructor(private readonly files: FakeFileStore) {}

  /** Pass empty `bytes` for a photo that cannot be decoded. */
  queuePhoto(fileName = 'image.jpg', bytes?: Uint8Array): PickedFile {
    const photo = this.createFile(fileName, bytes);
    this.photos.push(photo);
    return photo;
  }

  queueVideo(durationSec: number, fileName = 'video.mp4'): PickedVideo {
    const video = {...this.createFile(fileName), durationSec};
    this.videos.push(video);
    return video;
  }

  async pickPhotos(
    source: PickerSource,
    maxCount: number,
  ): Promise<PickedFile[]> {
    this.openedSources.push(source);
    return this.photos.splice(0, source === 'camera' ? 1 : maxCount);
  }

  async pickVideo(source: PickerSource): Promise<PickedVideo | null> {
    this.openedSources.push(source);
    return this.videos.shift() ?? null;
  }

  private createFile(
    fileName: string,
    bytes: Uint8Array = Buffer.from(fileName),
  ): PickedFile {
    return {uri: this.files.addExternalFile(fileName, bytes), fileName};
  }
}

/** Copies bytes instead of decoding them. An empty file counts as undecodable. */
export class FakeImageProcessor implements ImageProcessor {
  readonly encodeCalls: (EncodeImageOptions & {
    source: MediaSource;
    destinationPath: string;
  })[] = [];

  constructor(private readonly files: FakeFileStore) {}

  async encodeImage(
    source: MediaSource,
    destinationPath: string,
    options: EncodeImageOptions,
  ): Promise<void> {
    this.encodeCalls.push({source, destinationPath, ...options});
    await this.files.writeBytes(destinationPath, this.readSource(source));
  }

  async createDataUri(source: MediaSource): Promise<string> {
    const base64 = Buffer.from(this.readSource(source)).toString('base64');
    return `data:image/webp;base64,${base64}`;
  }

  async createVideoPoster(
    videoUri: string,
    destinationPath: string,
  ): Promise<void> {
    await this.files.writeBytes(destinationPath, this.readSource(videoUri));
  }

  private readSource(source: MediaSource): Uint8Array {
    const isFileUri = typeof source === 'string' && source.startsWith('file:');
    const bytes = isFileUri
      ? this.files.readUri(source)
      : Buffer.from(JSON.stringify(source));
    if (bytes.length === 0) {
      throw new Error(`Cannot decode the image at ${source}`);
    }
    return bytes;
  }
}
