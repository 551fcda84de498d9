import {faCloud} from '@fortawesome/free-solid-svg-icons/faCloud';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {BackupFacts} from '../../components/backup/BackupFacts';
import {SignInPrompt} from '../../components/backup/SignInPrompt';
import {StatusRow} from '../../components/backup/StatusRow';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FieldError} from '../../components/FieldError';
import {Screen} from '../../components/Screen';
import {SectionCard} from '../../components/SectionCard';
import {useBackupStatus} from '../../context/BackupContext';
import {useDialogs} from '../../context/DialogContext';
import {
  useDeleteAccount,
  useSignOut,
} from '../../hooks/backup/useAccountCommands';

export function AccountScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {confirm} = useDialogs();
  const {account} = useBackupStatus();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const closeOnSuccess = {onSuccess: () => navigation.goBack()};

  if (account === null) {
    // The screen is closing after a sign-out or a deletion.
    return <Screen title={t('account.title')}>{null}</Screen>;
  }
  const {email} = account;
  const hasSession = account.api !== null;

  const confirmSignOut = async () => {
    const isConfirmed = await confirm({
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
    });
    if (isConfirmed) {
      signOut.mutate(undefined, closeOnSuccess);
    }
  };

  const confirmDeletion = async () => {
    const isConfirmed = await confirm({
      title: t('account.deletion.title'),
      message: t('account.deletion.message', {email}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteAccount.mutate(undefined, closeOnSuccess);
    }
  };

  return (
    <Screen title={t('account.title')}>
      <Card>
        {hasSession ? (
          <StatusRow
            icon={faUser}
            title={t('account.signedIn')}
            message={email}
          />
        ) : (
          <SignInPrompt email={email} />
        )}
        <Button
          variant="outline"
          label={t('account.signOut.action')}
          isBusy={signOut.isPending}
          disabled={deleteAccount.isPending}
          onPress={confirmSignOut}
        />
      </Card>
      <SectionCard icon={faCloud} title={t('account.backups')}>
        <BackupFacts />
      </SectionCard>
      <SectionCard icon={faTrash} title={t('account.deletion.action')}>
        <AppText variant="label" color="secondaryText">
          {t(
            hasSession
              ? 'account.deletion.purpose'
              : 'account.deletion.needsSignIn',
          )}
        </AppText>
        {hasSession && deleteAccount.isError && (
          <FieldError message={t('account.deletion.failed')} />
        )}
        <Button
          variant="dangerOutline"
          label={t('account.deletion.action')}
          isBusy={deleteAccount.isPending}
          disabled={!hasSession}
          onPress={confirmDeletion}
        />
      </SectionCard>
    </Screen>
  );
}
