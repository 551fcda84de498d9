import {useTranslation} from 'react-i18next';

import {ExportDialog} from './ExportDialog';

interface ShareItemDialogProps {
  itemId: string;
  title: string;
  onClose: () => void;
}

export function ShareItemDialog({
  itemId,
  title,
  onClose,
}: ShareItemDialogProps) {
  const {t} = useTranslation();

  return (
    <ExportDialog
      itemId={itemId}
      dialogTitle={t('shareFile.export.itemTitle', {title})}
      fileTitle={title}
      onClose={onClose}
    />
  );
}
