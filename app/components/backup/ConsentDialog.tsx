import {useTranslation} from 'react-i18next';

import {AppText} from '../AppText';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Dialog} from '../Dialog';
import {BackupFacts} from './BackupFacts';

interface ConsentDialogProps {
  email: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConsentDialog({email, onConfirm, onClose}: ConsentDialogProps) {
  const {t} = useTranslation();

  return (
    <Dialog title={t('backup.consent.title')} onClose={onClose}>
      <AppText weight="medium">{t('backup.consent.account', {email})}</AppText>
      <BackupFacts />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('common.cancel')}
          onPress={onClose}
        />
        <Button label={t('backup.consent.confirm')} onPress={onConfirm} />
      </ButtonRow>
    </Dialog>
  );
}
