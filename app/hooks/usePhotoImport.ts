import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDialogs} from '../context/DialogContext';
import type {ImageEntry} from '../domain/images';
import {deriveNameFromFile} from '../domain/pickedFileName';
import {DiskFullError} from '../services/files/DiskFullError';
import type {PickedFile, PickerSource} from '../services/media/MediaPicker';
import {useStoreImage} from './useImageMutations';
import {useInvalidatingMutation} from './useInvalidatingMutation';

export interface ImportProgress {
  finishedCount: number;
  totalCount: number;
}

interface PickedPhotos {
  source: PickerSource;
  photos: PickedFile[];
}

/** Adds picked photos one by one. An unreadable one is skipped; a full disk ends the import. */
export function usePhotoImport() {
  const {t} = useTranslation();
  const {showMessage} = useDialogs();
  const storeImage = useStoreImage();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const isCanceled = useRef(false);

  const {mutateAsync: storePhotos} = useInvalidatingMutation(
    ['images'],
    async ({source, photos}: PickedPhotos) => {
      const addedImages: ImageEntry[] = [];
      const errors: unknown[] = [];
      for (const [index, {uri, fileName}] of photos.entries()) {
        if (isCanceled.current || errors.at(-1) instanceof DiskFullError) {
          break;
        }
        setProgress({finishedCount: index, totalCount: photos.length});
        try {
          const name =
            deriveNameFromFile(fileName) ?? t('library.add.defaultName');
          addedImages.push(
            await storeImage({uri, name, source, attribution: null}),
          );
        } catch (error) {
          errors.push(error);
        }
      }
      return {addedImages, errors};
    },
  );

  const reportErrors = (errors: unknown[]) =>
    showMessage(
      errors.at(-1) instanceof DiskFullError
        ? {
            title: t('errors.storageFull.title'),
            message: t('errors.storageFull.message'),
          }
        : {
            title: t('library.add.unreadableTitle', {count: errors.length}),
            message: t('library.add.unreadableMessage'),
          },
    );

  /** Resolves with the pictures that were added, once any failure has been acknowledged. */
  async function importPhotos(
    pickedPhotos: PickedPhotos,
  ): Promise<ImageEntry[]> {
    isCanceled.current = false;
    const {addedImages, errors} = await storePhotos(pickedPhotos);
    setProgress(null);
    if (errors.length > 0) {
      await reportErrors(errors);
    }
    return addedImages;
  }

  /** Stops after the current photo, and keeps those that were added. */
  function cancelImport() {
    isCanceled.current = true;
  }

  return {importPhotos, cancelImport, progress};
}
