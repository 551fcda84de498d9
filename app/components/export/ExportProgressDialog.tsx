import {useTranslation} from 'react-i18next';

import type {ExportProgress} from '../../hooks/useExportPdf';
import {ProgressDialog} from '../ProgressDialog';

interface ExportProgressDialogProps {
  progress: ExportProgress;
  onCancel: () => void;
}

export function ExportProgressDialog({
  progress,
  onCancel,
}: ExportProgressDialogProps) {
  const {t} = useTranslation();
  const {loadedCount, pictureCount} = progress;
  const label =
    loadedCount < pictureCount
      ? t('export.progress.pictures', {
          number: loadedCount + 1,
          total: pictureCount,
        })
      : t('export.progress.pages');
  // Laying out the pages is one more step after the pictures.
  const stepCount = pictureCount + 1;

  return (
    <ProgressDialog
      title={t('export.progress.title')}
      label={label}
      ratio={loadedCount / stepCount}
      onCancel={onCancel}
    />
  );
}
