import {useMutation, useQueryClient} from '@tanstack/react-query';

import {MAX_NAME_LENGTH} from '../constants/limits';
import {useRepositories} from '../context/RepositoriesContext';
import {useServices} from '../context/ServicesContext';
import {useTimer} from '../context/TimerContext';
import type {ImageEntry} from '../domain/images';
import {toImageEntry} from '../domain/library';
import type {ImageAsset} from '../domain/records';
import {truncateText} from '../domain/text';
import {storeImageFiles} from './storeImageFiles';
import {useInvalidatingMutation} from './useInvalidatingMutation';

interface ImageImport extends Pick<
  ImageAsset,
  'name' | 'source' | 'attribution'
> {
  /** The file to copy from. It is left in place. */
  uri: string;
}

/** Returns a function that adds one image file to the library and invalidates no query. */
export function useStoreImage() {
  const services = useServices();
  const {images} = useRepositories();

  return async ({uri, name, ...fields}: ImageImport): Promise<ImageEntry> =>
    toImageEntry(
      await storeImageFiles(services, {uri}, imageFiles =>
        images.add({
          ...fields,
          ...imageFiles,
          name: truncateText(name, MAX_NAME_LENGTH),
        }),
      ),
    );
}

/** Adds one image file to the library. The caller reports a failure. */
export function useAddImage() {
  return useInvalidatingMutation(['images'], useStoreImage(), {
    hasErrorState: true,
  });
}

export function useRenameImages() {
  const {images} = useRepositories();

  return useInvalidatingMutation(
    ['images'],
    async (renamedImages: Pick<ImageEntry, 'id' | 'name'>[]) => {
      for (const {id, name} of renamedImages) {
        await images.rename(id, name);
      }
    },
  );
}

/** Turns an own picture a quarter turn clockwise. */
export function useRotateImage() {
  const services = useServices();
  const {images} = useRepositories();

  return useInvalidatingMutation(['images'], ({id, path}: ImageAsset) =>
    storeImageFiles(
      services,
      {uri: services.files.getUri(path), rotationDegrees: 90},
      imageFiles => images.replaceFiles(id, imageFiles),
    ),
  );
}

export function useDeleteImage() {
  const {images} = useRepositories();
  const {removeTimerImage} = useTimer();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (imageId: string) => images.delete(imageId),
    onSuccess: (_result, imageId) => {
      removeTimerImage(imageId);
      // Items, learners, timer presets and tempo settings all refer to images.
      // Not awaited, so that the caller leaves before its picture turns up missing.
      queryClient.invalidateQueries();
    },
  });
}
