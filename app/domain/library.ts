import type {ImageEntry, ImageKind} from './images';
import type {GridDensity} from './preferences';
import type {ImageAsset, Tag} from './records';
import {normalizeText} from './search/tokenize';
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

const MIN_COLUMN_COUNTS: Record<GridDensity, number> = {
  large: 2,
  medium: 3,
  small: 4,
};

/** The widths, in points, that those counts fill. A tablet's pictures are larger. */
const REFERENCE_WIDTHS = {phone: 400, tablet: 500};

const MAX_TAG_SUGGESTION_COUNT = 9;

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

export function addTagNames(image: ImageEntry, names: string[]): ImageEntry {
  return {...image, tags: deduplicateTagNames([...image.tags, ...names])};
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
    return names ? addTagNames(image, names) : image;
  });
}

/** The distinct tags of `images`, in order of first use. */
export function listTagNames(images: ImageEntry[]): string[] {
  return deduplicateTagNames([...new Set(images.flatMap(image => image.tags))]);
}

export function includesTag(names: string[], name: string): boolean {
  return names.map(toTagKey).includes(toTagKey(name));
}

/** The first of `allNames` that contain `typedText` and that the image does not have yet. */
export function suggestTagNames(
  allNames: string[],
  currentNames: string[],
  typedText: string,
): string[] {
  const text = normalizeText(typedText.trim());
  return allNames
    .filter(
      name =>
        normalizeText(name).includes(text) && !includesTag(currentNames, name),
    )
    .slice(0, MAX_TAG_SUGGESTION_COUNT);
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
    case 'tag':
      return images.filter(image => includesTag(image.tags, filter.name));
  }
}

export function getColumnCount(
  gridWidth: number,
  density: GridDensity,
  isTablet: boolean,
): number {
  const minCount = MIN_COLUMN_COUNTS[density];
  const scale = gridWidth / REFERENCE_WIDTHS[isTablet ? 'tablet' : 'phone'];
  return Math.max(minCount, Math.round(minCount * scale));
}
