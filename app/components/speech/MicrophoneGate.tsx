import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useKeepAwake} from '../../hooks/useKeepAwake';
import {ErrorState} from '../ErrorState';
import {PermissionGate} from '../PermissionGate';

interface MicrophoneGateProps {
  /** Renders the tool, which calls `onError` when its stream fails. */
  children: (onError: () => void) => ReactNode;
}

/** Shows a live tool while the microphone is allowed and working, and keeps the screen awake. */
export function MicrophoneGate({children}: MicrophoneGateProps) {
  const {t} = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  useKeepAwake();

  return (
    <PermissionGate name="microphone">
      {hasFailed ? (
        <ErrorState
          title={t('speech.microphoneFailed.title')}
          message={t('speech.microphoneFailed.message')}
          onRetry={() => setHasFailed(false)}
        />
      ) : (
        children(() => setHasFailed(true))
      )}
    </PermissionGate>
  );
}
