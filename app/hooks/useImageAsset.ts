import {useQuery} from '@tanstack/react-query';

import {useRepositories} from '../context/RepositoriesContext';

/** An own picture's record; null when it does not exist. */
export function useImageAsset(imageId: string) {
  const {images} = useRepositories();
  return useQuery({
    queryKey: ['images', 'asset', imageId],
    queryFn: () => images.get(imageId),
  });
}
