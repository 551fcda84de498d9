import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {createSlug, type ImageSource} from '../starter/imageSource';
import {readTable, splitList} from '../starter/readTable';

export const photoRows = readTable(path.join(__dirname, 'photos.tsv'), [
  'name',
  'library',
  'tags',
  'keywords',
  'author',
  'license',
  'sourceUrl',
  'resource',
  'crop',
]);

export type PhotoRow = (typeof photoRows)[number];

export function getPhotoId(row: PhotoRow): string {
  return `photo-${createSlug(row.name)}`;
}

export function getPhotoPath(row: PhotoRow): string {
  return path.join(__dirname, 'images', `${getPhotoId(row)}.webp`);
}

/** Lists the bundled photos, or those that only the server's catalog has. */
export function listPhotoSources(
  library: 'starter' | 'catalog',
): ImageSource[] {
  return photoRows
    .filter(row => row.library === library)
    .map(row => ({
      entry: {
        id: getPhotoId(row),
        name: row.name,
        tags: splitList(row.tags),
        keywords: [...splitList(row.keywords), 'photo'],
        kind: 'photo',
        attribution: `Photo by ${row.author}, ${row.license}`,
      },
      renderWebp: () => readFile(getPhotoPath(row)),
    }));
}
