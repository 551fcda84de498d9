import {useTranslation} from 'react-i18next';

import type {ImportProgress} from '../../hooks/usePhotoImport';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Dialog} from '../Dialog';
import {ProgressBar} from '../ProgressBar';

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
    <Dialog
      title={t('library.add.progressTitle')}
      onClose={onCancel}
      ignoresScrimPress>
      <AppText color="secondaryText" align="center">
        {label}
      </AppText>
      <ProgressBar
        ratio={finishedCount / totalCount}
        label={label}
        color="accent"
      />
      {totalCount > 1 && (
        <Button
          variant="outline"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      )}
    </Dialog>
  );
}
