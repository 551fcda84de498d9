import {Buffer} from 'node:buffer';

import type {Network} from '../../app/services/device/Device';
import type {FileStore} from '../../app/services/files/FileStore';
import type {
  ImageSearch,
  WebImage,
} from '../../app/services/imageSearch/ImageSearch';

const IMAGES: WebImage[] = [
  {id: 'a1', name: 'Sea otter', attribution: 'Photo by A.'},
  {id: 'a2', name: 'River otter', attribution: 'Photo by B.'},
  {id: 'a3', name: 'Lighthouse', attribution: 'Drawing by C.'},
].map(image => ({
  ...image,
  thumbUrl: `https://images.test/thumb/${image.id}.webp`,
  fullUrl: `https://images.test/full/${image.id}.webp`,
}));

/** Searches three fixed records by name, and fails while the network is offline. */
export class FakeImageSearch implements ImageSearch {
  readonly queries: string[] = [];

  constructor(
    private readonly files: FileStore,
    private readonly network: Network,
  ) {}

  async searchImages(query: string): Promise<WebImage[]> {
    this.queries.push(query);
    await this.assertOnline();
    return IMAGES.filter(({name}) =>
      name.toLowerCase().includes(query.toLowerCase()),
    );
  }

  async downloadImage(image: WebImage, path: string): Promise<void> {
    await this.assertOnline();
    await this.files.writeBytes(path, Buffer.from(image.fullUrl));
  }

  private async assertOnline() {
    if (!(await this.network.isOnline())) {
      throw new Error('Cannot reach the image catalog: the network is offline');
    }
  }
}
