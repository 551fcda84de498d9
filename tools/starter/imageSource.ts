import type {ImageEntry} from '../../app/domain/images';

/** An index entry with the original that its WebP files are made from. */
export interface ImageSource {
  entry: ImageEntry;
  /** Returns an SVG document or an encoded photo. */
  readOriginal(): Buffer;
}

/** Returns `name` as a lowercase ASCII slug: "Piñata (toy)" is "pinata-toy". */
export function createSlug(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
}

export function assertUniqueIds(sources: ImageSource[]): void {
  const ids = new Set<string>();
  for (const {entry} of sources) {
    if (ids.has(entry.id)) {
      throw new Error(`Two images have the id "${entry.id}".`);
    }
    ids.add(entry.id);
  }
}
