import {useTranslation} from 'react-i18next';

import {useLock} from '../../context/LockContext';
import {useServices} from '../../context/ServicesContext';
import {formatCountdown} from '../../domain/duration';
import {countRemainingAttempts, RECOVERY_DELAY_MS} from '../../domain/lock';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {
  useRemovePasscode,
  useUnlockWithPasscode,
} from '../../hooks/usePasscode';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Dialog} from '../Dialog';
import {PasscodeField} from './PasscodeField';

export function PasscodeDialog({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();

  return (
    <Dialog title={t('lock.passcode.enter')} onClose={onClose}>
      <PasscodeEntry />
      <PasscodeRecovery />
    </Dialog>
  );
}

function PasscodeEntry() {
  const {t} = useTranslation();
  const {attempts} = useLock();
  const {mutate: submitPasscode, isError} = useUnlockWithPasscode();
  const blockedMs =
    attempts.blockedUntil - useCurrentTime(attempts.blockedUntil > 0);

  if (blockedMs > 0) {
    return (
      <AppText color="danger" align="center">
        {t('lock.passcode.blocked', {
          time: formatCountdown(Math.ceil(blockedMs / 1000)),
        })}
      </AppText>
    );
  }

  const hasFailed = attempts.failedCount > 0 && attempts.blockedUntil === 0;
  const mismatch = hasFailed
    ? t('lock.passcode.wrong', {count: countRemainingAttempts(attempts)})
    : undefined;
  return (
    <PasscodeField
      label={t('lock.passcode.label')}
      error={isError ? t('lock.passcode.unreadable') : mismatch}
      onComplete={submitPasscode}
    />
  );
}

/** A forgotten passcode can be removed after a delay, with no account or network. */
function PasscodeRecovery() {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {attempts, updateLock, unlockPlayer} = useLock();
  const {mutate: removePasscode} = useRemovePasscode();
  const now = useCurrentTime(attempts.recoveryAt !== null);

  if (attempts.recoveryAt === null) {
    return (
      <Button
        variant="text"
        label={t('lock.passcode.forgot')}
        onPress={() =>
          updateLock({
            attempts: {
              ...attempts,
              recoveryAt: clock.now() + RECOVERY_DELAY_MS,
            },
          })
        }
      />
    );
  }
  if (now < attempts.recoveryAt) {
    return (
      <AppText variant="label" color="secondaryText" align="center">
        {t('lock.passcode.recoveryWait', {
          time: formatCountdown(Math.ceil((attempts.recoveryAt - now) / 1000)),
        })}
      </AppText>
    );
  }
  return (
    <Button
      variant="outline"
      label={t('lock.passcode.recover')}
      onPress={() => {
        removePasscode();
        unlockPlayer();
      }}
    />
  );
}
