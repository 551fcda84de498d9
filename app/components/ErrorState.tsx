import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({title, message, onRetry}: ErrorStateProps) {
  const {t} = useTranslation();

  return (
    <EmptyState
      imageIds={['warning']}
      title={title ?? t('errors.load.title')}
      message={message ?? t('errors.load.message')}>
      <Button
        icon={faRotateRight}
        label={t('common.retry')}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
