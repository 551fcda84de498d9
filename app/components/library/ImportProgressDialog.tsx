import {useTranslation} from 'react-i18next';

import type {ImportProgress} from '../../hooks/usePhotoImport';
import {ProgressDialog} from '../ProgressDialog';

interface ImportProgressDialogProps {
  progress: ImportProgress;
  onCancel: () => void;
}

export function ImportProgressDialog({
  progress: {finishedCount, totalCount},
  onCancel,
}: ImportProgressDialogProps) {
  const {t} = useTranslation();
  const label = t('library.add.progress', {
    number: finishedCount + 1,
    total: totalCount,
  });

  return (
    <ProgressDialog
      title={t('library.add.progressTitle')}
      label={label}
      ratio={finishedCount / totalCount}
      onCancel={onCancel}
    />
  );
}
