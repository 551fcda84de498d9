import type {ImageEntry, ImageKind} from './images';
import type {GridDensity} from './preferences';
import type {ImageAsset, Tag} from './records';
import {toTagKey} from './tagKey';

export type ImageFilter =
  | {type: 'all'}
  | {type: 'kind'; kind: Exclude<ImageKind, 'illustration'>}
  | {type: 'tag'; name: string};

interface LibraryRecords {
  ownImages: ImageAsset[];
  starterImages: ImageEntry[];
  tags: Tag[];
  imageTags: {imageId: string; tagId: string}[];
}

/** The narrowest grid cell of each density, in points. */
const MIN_CELL_WIDTHS: Record<GridDensity, number> = {
  large: 144,
  medium: 96,
  small: 72,
};

/** On a tablet, pictures grow as well as columns. */
const TABLET_CELL_SCALE = 1.4;

export function toImageEntry({id, name, attribution}: ImageAsset): ImageEntry {
  return {id, name, tags: [], keywords: [], kind: 'own', attribution};
}

/** Removes names that are the same tag as an earlier one. */
export function deduplicateTagNames(names: string[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    const key = toTagKey(name);
    namesByKey.set(key, namesByKey.get(key) ?? name);
  }
  return [...namesByKey.values()];
}

/** Own images, then starter images, each with the caregiver's tags after its bundled ones. */
export function buildLibrary({
  ownImages,
  starterImages,
  tags,
  imageTags,
}: LibraryRecords): ImageEntry[] {
  const tagNamesById = new Map(tags.map(tag => [tag.id, tag.name]));
  const tagNamesByImageId = new Map<string, string[]>();
  for (const {imageId, tagId} of imageTags) {
    const names = tagNamesByImageId.get(imageId) ?? [];
    tagNamesByImageId.set(imageId, [
      ...names,
      tagNamesById.get(tagId) ?? tagId,
    ]);
  }

  return [...ownImages.map(toImageEntry), ...starterImages].map(image => {
    const names = tagNamesByImageId.get(image.id);
    return names
      ? {...image, tags: deduplicateTagNames([...image.tags, ...names])}
      : image;
  });
}

/** The distinct tags of `images`, in order of first use. */
export function listTagNames(images: ImageEntry[]): string[] {
  return deduplicateTagNames([...new Set(images.flatMap(image => image.tags))]);
}

/** Equal for two filters exactly when they select the same images. */
export function getFilterKey(filter: ImageFilter): string {
  switch (filter.type) {
    case 'all':
      return 'all';
    case 'kind':
      return `kind/${filter.kind}`;
    case 'tag':
      return `tag/${toTagKey(filter.name)}`;
  }
}

export function filterImages(
  images: ImageEntry[],
  filter: ImageFilter,
): ImageEntry[] {
  switch (filter.type) {
    case 'all':
      return images;
    case 'kind':
      return images.filter(image => image.kind === filter.kind);
    case 'tag': {
      const tagKey = toTagKey(filter.name);
      return images.filter(image =>
        image.tags.some(name => toTagKey(name) === tagKey),
      );
    }
  }
}

export function getColumnCount(
  gridWidth: number,
  density: GridDensity,
  isTablet: boolean,
): number {
  const minCellWidth =
    MIN_CELL_WIDTHS[density] * (isTablet ? TABLET_CELL_SCALE : 1);
  return Math.max(1, Math.floor(gridWidth / minCellWidth));
}
