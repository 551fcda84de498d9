import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDialogs} from '../context/DialogContext';
import {useServices} from '../context/ServicesContext';
import type {PickerSource} from '../services/media/MediaPicker';

/** Opens the camera or the gallery, and reports why when it does not open. */
export function useMediaSource() {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const {showMessage} = useDialogs();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  /** Resolves with the result of `pick`, or with null if `source` is denied or fails. */
  async function openSource<Result>(
    source: PickerSource,
    pick: () => Promise<Result>,
  ): Promise<Result | null> {
    try {
      if (
        source === 'camera' &&
        (await permissions.requestPermission('camera')) === 'denied'
      ) {
        setIsCameraDenied(true);
        return null;
      }
      return await pick();
    } catch {
      showMessage({
        title: t(`mediaPicker.failedTitle.${source}`),
        message: t(`mediaPicker.failedMessage.${source}`),
      });
      return null;
    }
  }

  return {
    openSource,
    isCameraDenied,
    dismissDenial: () => setIsCameraDenied(false),
  };
}
