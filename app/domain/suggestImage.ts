import type {ImageEntry} from './images';

/** Returns the entry of `images` that depicts `text`, or null if none fits. */
export function suggestImage<Entry extends ImageEntry>(
  text: string,
  images: readonly Entry[],
): Entry | null {
  const name = text.trim().toLowerCase();
  return images.find(image => image.name.toLowerCase() === name) ?? null;
}
