import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useTranslation} from 'react-i18next';

import {ShareFileError} from '../../domain/shareFile/format';
import {DiskFullError} from '../../services/files/DiskFullError';
import {Button} from '../Button';
import {OutcomeMessage} from './OutcomeMessage';

interface ShareFileFailureProps {
  error: Error;
  retryLabel: string;
  onRetry: () => void;
}

function getTranslationPrefix(error: Error) {
  if (error instanceof DiskFullError) {
    return 'errors.storageFull';
  }
  const reason = error instanceof ShareFileError ? error.reason : 'unknown';
  return `shareFile.errors.${reason}` as const;
}

export function ShareFileFailure({
  error,
  retryLabel,
  onRetry,
}: ShareFileFailureProps) {
  const {t} = useTranslation();
  const prefix = getTranslationPrefix(error);

  return (
    <>
      <OutcomeMessage
        icon={faTriangleExclamation}
        color="danger"
        title={t(`${prefix}.title`)}
        message={t(`${prefix}.message`)}
      />
      <Button label={retryLabel} onPress={onRetry} />
    </>
  );
}
