import {faFilm} from '@fortawesome/free-solid-svg-icons/faFilm';
import {faVideo} from '@fortawesome/free-solid-svg-icons/faVideo';
import {useTranslation} from 'react-i18next';

import {useDialogs} from '../../context/DialogContext';
import {useServices} from '../../context/ServicesContext';
import {formatClipLength} from '../../domain/duration';
import {deriveNameFromFile} from '../../domain/pickedFileName';
import {
  isVideoTooLong,
  MAX_VIDEO_MINUTES,
  MAX_VIDEO_SEC,
} from '../../domain/videos';
import type {useAddVideo} from '../../hooks/useAddVideo';
import {useMediaSource} from '../../hooks/useMediaSource';
import {DiskFullError} from '../../services/files/DiskFullError';
import type {PickerSource} from '../../services/media/MediaPicker';
import {CameraDeniedDialog} from '../library/CameraDeniedDialog';
import {MenuDialog} from '../MenuDialog';
import {NameVideoDialog} from './NameVideoDialog';

interface AddVideoDialogsProps {
  /** Owned by the screen, which shows that it is pending. */
  addition: ReturnType<typeof useAddVideo>;
  isMenuOpen: boolean;
  onCloseMenu: () => void;
}

/** The menu of video sources, and every dialog that follows from it. */
export function AddVideoDialogs({
  addition,
  isMenuOpen,
  onCloseMenu,
}: AddVideoDialogsProps) {
  const {t} = useTranslation();
  const {mediaPicker} = useServices();
  const {showMessage} = useDialogs();
  const {openSource, isCameraDenied, dismissDenial} = useMediaSource();
  const description = t('videos.add.limit', {minutes: MAX_VIDEO_MINUTES});

  const reportError = (error: Error) => {
    const key =
      error instanceof DiskFullError
        ? 'errors.storageFull'
        : 'videos.add.unreadable';
    showMessage({title: t(`${key}.title`), message: t(`${key}.message`)});
  };

  const addVideo = async (source: PickerSource) => {
    const video = await openSource(source, () =>
      mediaPicker.pickVideo(source, MAX_VIDEO_SEC),
    );
    if (video === null) {
      return;
    }
    if (isVideoTooLong(video.durationSec)) {
      showMessage({
        title: t('videos.add.tooLongTitle'),
        message: t('videos.add.tooLongMessage', {
          length: formatClipLength(video.durationSec),
          minutes: MAX_VIDEO_MINUTES,
        }),
      });
      return;
    }
    const title =
      deriveNameFromFile(video.fileName) ?? t('videos.add.defaultTitle');
    addition.mutate({...video, title}, {onError: reportError});
  };

  return (
    <>
      {isMenuOpen && (
        <MenuDialog
          title={t('videos.add.title')}
          onClose={onCloseMenu}
          actions={[
            {
              icon: faVideo,
              label: t('videos.add.camera'),
              description,
              onPress: () => addVideo('camera'),
            },
            {
              icon: faFilm,
              label: t('videos.add.gallery'),
              description,
              onPress: () => addVideo('gallery'),
            },
          ]}
        />
      )}
      {isCameraDenied && <CameraDeniedDialog onClose={dismissDenial} />}
      {addition.isSuccess && (
        <NameVideoDialog video={addition.data} onClose={addition.reset} />
      )}
    </>
  );
}
