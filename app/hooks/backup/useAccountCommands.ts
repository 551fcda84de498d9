import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useBackupManager} from '../../context/BackupContext';
import {useToast} from '../../context/ToastContext';

export function useSignIn() {
  const manager = useBackupManager();

  return useMutation({
    meta: {hasErrorState: true},
    mutationFn: ({email, code}: {email: string; code: string}) =>
      manager.signIn(email, code),
  });
}

export function useSignOut() {
  const {t} = useTranslation();
  const showToast = useToast();

  return useMutation({
    mutationFn: useBackupManager().signOut,
    onSuccess: () => showToast(t('account.signOut.done')),
  });
}

export function useDeleteAccount() {
  const {t} = useTranslation();
  const showToast = useToast();

  return useMutation({
    meta: {hasErrorState: true},
    mutationFn: useBackupManager().deleteAccount,
    onSuccess: () => showToast(t('account.deletion.done')),
  });
}
