import {useQuery} from '@tanstack/react-query';

import {getStarterImage} from '../content/starterImages';
import {useRepositories} from '../context/RepositoriesContext';
import type {ImageEntry} from '../domain/images';
import {addTagNames, toImageEntry} from '../domain/library';
import type {ImageAsset} from '../domain/records';

export interface ImageDetailData {
  image: ImageEntry;
  /** Null for a starter image. */
  asset: ImageAsset | null;
  /** The number of distinct records that show the image. */
  usageCount: number;
}

/** Null when the image does not exist. */
export function useImageDetail(imageId: string) {
  const {images, tags} = useRepositories();

  return useQuery({
    queryKey: ['images', 'detail', imageId],
    queryFn: async (): Promise<ImageDetailData | null> => {
      const asset = await images.get(imageId);
      const image = asset ? toImageEntry(asset) : getStarterImage(imageId);
      if (!image) {
        return null;
      }
      const ownTags = await tags.listForImage(imageId);
      return {
        image: addTagNames(
          image,
          ownTags.map(tag => tag.name),
        ),
        asset,
        usageCount: await images.countUsage(imageId),
      };
    },
    // Saving an item changes `usageCount` without invalidating this query.
    gcTime: 0,
  });
}
