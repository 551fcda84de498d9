import type {ImageEntry} from '../../app/domain/images';

/** An index entry and the means to produce its image file. */
export interface ImageSource {
  entry: ImageEntry;
  renderWebp(): Promise<Buffer>;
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
