import {useTranslation} from 'react-i18next';

import type {ExportProgress} from '../../hooks/useExportPdf';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Dialog} from '../Dialog';
import {ProgressBar} from '../ProgressBar';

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
    <Dialog
      title={t('export.progress.title')}
      ignoresScrimPress
      onClose={onCancel}>
      <AppText color="secondaryText" align="center">
        {label}
      </AppText>
      <ProgressBar
        ratio={loadedCount / stepCount}
        label={label}
        color="accent"
      />
      <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}
