import {useQuery, useQueryClient} from '@tanstack/react-query';

import {starterImages} from '../content/starterImages';
import {useRepositories} from '../context/RepositoriesContext';
import {buildLibrary, toImageEntry} from '../domain/library';

/** Fills a tablet's screen at the smallest picture size. */
const FIRST_PAGE_SIZE = 100;

/** Every picture with its tags: own pictures, newest first, then starter images. */
export function useLibraryImages({enabled = true} = {}) {
  const {images, tags} = useRepositories();

  return useQuery({
    queryKey: ['images', 'library'],
    queryFn: async () =>
      buildLibrary({
        ownImages: await images.list(),
        starterImages,
        tags: await tags.list(),
        imageTags: await tags.listImageTags(),
      }),
    enabled,
  });
}

/**
 * The start of `useLibraryImages`, without the caregiver's tags. Its cost does
 * not grow with the library, so the grid draws it while the rest loads.
 */
export function useFirstLibraryPage() {
  const {images} = useRepositories();
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: ['images', 'firstPage'],
    queryFn: async () => {
      const assets = await images.list(FIRST_PAGE_SIZE);
      // Spares each tile its own read in `useImageAsset`.
      for (const asset of assets) {
        queryClient.setQueryData(['images', 'asset', asset.id], asset);
      }
      return [...assets.map(toImageEntry), ...starterImages].slice(
        0,
        FIRST_PAGE_SIZE,
      );
    },
  });
}
