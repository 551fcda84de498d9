import starterIndex from '../../assets/starter/index.json';
import {starterSources} from '../../assets/starter/sources';
import type {ImageEntry} from '../domain/images';

/** The bundled images in picker order, everyday routines first. */
export const starterImages = starterIndex as ImageEntry[];

const imagesById = new Map(starterImages.map(image => [image.id, image]));

export function getStarterImage(id: string): ImageEntry | undefined {
  return imagesById.get(id);
}

/** Returns the Metro asset id to pass as an image's `source`. */
export function getStarterImageSource(id: string): number | undefined {
  return starterSources.get(id);
}
