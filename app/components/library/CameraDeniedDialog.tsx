import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../context/ServicesContext';
import {Dialog} from '../Dialog';
import {PermissionExplanation} from '../PermissionGate';

/** Closes by itself once the camera has been allowed in the system settings. */
export function CameraDeniedDialog({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const {appState, permissions} = useServices();

  useEffect(
    () =>
      appState.subscribe(async isForeground => {
        if (
          isForeground &&
          (await permissions.getStatus('camera')) === 'granted'
        ) {
          onClose();
        }
      }),
    [appState, permissions, onClose],
  );

  return (
    <Dialog title={t('mediaPicker.cameraTitle')} onClose={onClose}>
      <PermissionExplanation name="camera" />
    </Dialog>
  );
}
