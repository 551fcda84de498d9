import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faGlobe} from '@fortawesome/free-solid-svg-icons/faGlobe';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../context/ServicesContext';
import type {ImageEntry} from '../../domain/images';
import {useMediaSource} from '../../hooks/useMediaSource';
import {usePhotoImport} from '../../hooks/usePhotoImport';
import type {PickerSource} from '../../services/media/MediaPicker';
import {MenuDialog} from '../MenuDialog';
import {WebImageSearch} from '../webSearch/WebImageSearch';
import {CameraDeniedDialog} from './CameraDeniedDialog';
import {ImportProgressDialog} from './ImportProgressDialog';
import {NameImagesDialog} from './NameImagesDialog';

const MAX_PHOTOS_PER_IMPORT = 20;

export type AddImageView = 'menu' | 'webSearch' | null;

interface AddImageDialogsProps {
  view: AddImageView;
  onChangeView: (view: AddImageView) => void;
  /** The text with which web search starts. */
  query: string;
  maxCount?: number;
  onAdded: (images: ImageEntry[]) => void;
}

/** The menu of picture sources, and every dialog that follows from it. */
export function AddImageDialogs({
  view,
  onChangeView,
  query,
  maxCount = Infinity,
  onAdded,
}: AddImageDialogsProps) {
  const {t} = useTranslation();
  const {mediaPicker} = useServices();
  const {openSource, isCameraDenied, dismissDenial} = useMediaSource();
  const {importPhotos, cancelImport, progress} = usePhotoImport();
  const [imagesToName, setImagesToName] = useState<ImageEntry[]>([]);
  const closeView = () => onChangeView(null);

  const addPhotos = async (source: PickerSource) => {
    const photos = await openSource(source, () =>
      mediaPicker.pickPhotos(source, Math.min(maxCount, MAX_PHOTOS_PER_IMPORT)),
    );
    if (photos?.length) {
      setImagesToName(await importPhotos({source, photos}));
    }
  };

  return (
    <>
      {view === 'menu' && (
        <MenuDialog
          title={t('library.add.title')}
          onClose={closeView}
          actions={[
            {
              icon: faCamera,
              label: t('library.add.camera'),
              description: t('library.add.cameraPurpose'),
              onPress: () => addPhotos('camera'),
            },
            {
              icon: faImages,
              label: t('library.add.gallery'),
              description: t('library.add.galleryPurpose'),
              onPress: () => addPhotos('gallery'),
            },
            {
              icon: faGlobe,
              label: t('library.add.web'),
              description: t('library.add.webPurpose'),
              onPress: () => onChangeView('webSearch'),
            },
          ]}
        />
      )}
      {view === 'webSearch' && (
        <WebImageSearch
          initialQuery={query}
          onClose={closeView}
          onAdded={image => {
            closeView();
            onAdded([image]);
          }}
        />
      )}
      {isCameraDenied && <CameraDeniedDialog onClose={dismissDenial} />}
      {progress && (
        <ImportProgressDialog progress={progress} onCancel={cancelImport} />
      )}
      {imagesToName.length > 0 && (
        <NameImagesDialog
          images={imagesToName}
          onDone={images => {
            setImagesToName([]);
            onAdded(images);
          }}
        />
      )}
    </>
  );
}
