import {useTranslation} from 'react-i18next';

import {AppText} from './AppText';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import {Dialog} from './Dialog';

export interface Message {
  title: string;
  message: string;
}

export interface Confirmation extends Message {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface MessageDialogProps {
  content: Message | Confirmation;
  onAnswer: (isConfirmed: boolean) => void;
}

export function MessageDialog({content, onAnswer}: MessageDialogProps) {
  const {t} = useTranslation();
  const decline = () => onAnswer(false);

  return (
    <Dialog title={content.title} onClose={decline} ignoresScrimPress>
      <AppText color="secondaryText" align="center">
        {content.message}
      </AppText>
      {'confirmLabel' in content ? (
        <ButtonRow>
          <Button
            variant="outline"
            label={content.cancelLabel ?? t('common.cancel')}
            onPress={decline}
          />
          <Button
            variant={content.isDestructive ? 'danger' : 'primary'}
            label={content.confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </ButtonRow>
      ) : (
        <Button label={t('common.ok')} onPress={decline} />
      )}
    </Dialog>
  );
}
