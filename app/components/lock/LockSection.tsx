import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useLock} from '../../context/LockContext';
import {useRemovePasscode, useSetPasscode} from '../../hooks/usePasscode';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Dialog} from '../Dialog';
import {ListRow} from '../ListRow';
import {SectionCard} from '../SectionCard';
import {SwitchRow} from '../SwitchRow';
import {LockGuideDialog} from './LockGuideDialog';
import {PasscodeField} from './PasscodeField';

export function LockSection() {
  const {t} = useTranslation();
  const {isPasscodeSet} = useLock();
  const {mutate: removePasscode} = useRemovePasscode();
  const [openDialog, setOpenDialog] = useState<'passcode' | 'guide' | null>(
    null,
  );
  const closeDialog = () => setOpenDialog(null);

  return (
    <SectionCard icon={faLock} title={t('lock.title')}>
      <SwitchRow
        label={t('lock.passcode.require')}
        description={t('lock.passcode.purpose')}
        value={isPasscodeSet}
        onChange={isOn => (isOn ? setOpenDialog('passcode') : removePasscode())}
      />
      {isPasscodeSet && (
        <ListRow
          label={t('lock.passcode.change')}
          onPress={() => setOpenDialog('passcode')}
        />
      )}
      <ListRow
        label={t('lock.openGuide')}
        onPress={() => setOpenDialog('guide')}
      />
      {openDialog === 'passcode' && <NewPasscodeDialog onClose={closeDialog} />}
      {openDialog === 'guide' && (
        <LockGuideDialog onClose={closeDialog}>
          <Button label={t('common.ok')} onPress={closeDialog} />
        </LockGuideDialog>
      )}
    </SectionCard>
  );
}

function NewPasscodeDialog({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const {mutate: setPasscode} = useSetPasscode();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  const acceptEntry = (passcode: string) => {
    if (passcode === firstEntry) {
      setPasscode(passcode, {onSuccess: onClose});
    } else {
      setHasMismatch(firstEntry !== null);
      setFirstEntry(firstEntry === null ? passcode : null);
    }
  };

  return (
    <Dialog title={t('lock.passcode.set')} onClose={onClose}>
      <PasscodeField
        label={t(
          firstEntry === null ? 'lock.passcode.choose' : 'lock.passcode.repeat',
        )}
        error={hasMismatch ? t('lock.passcode.mismatch') : undefined}
        onComplete={acceptEntry}
      />
      <AppText variant="label" color="secondaryText">
        {t('lock.passcode.recoveryNote')}
      </AppText>
    </Dialog>
  );
}
