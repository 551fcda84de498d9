import {useTranslation} from 'react-i18next';

import {AppText} from './AppText';
import {Button} from './Button';
import {Dialog} from './Dialog';
import {ProgressBar} from './ProgressBar';

interface ProgressDialogProps {
  title: string;
  /** The step that is under way. */
  label: string;
  /** From 0 to 1. */
  ratio: number;
  onCancel: () => void;
}

export function ProgressDialog({
  title,
  label,
  ratio,
  onCancel,
}: ProgressDialogProps) {
  const {t} = useTranslation();

  return (
    <Dialog title={title} onClose={onCancel} ignoresScrimPress>
      <AppText color="secondaryText" align="center">
        {label}
      </AppText>
      <ProgressBar ratio={ratio} label={label} color="accent" />
      <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}
