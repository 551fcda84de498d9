import {useMutation} from '@tanstack/react-query';

import {useBackupManager} from '../../context/BackupContext';

export function useEnqueueJob() {
  return useMutation({mutationFn: useBackupManager().enqueueJob});
}

export function useCancelJob() {
  return useMutation({mutationFn: useBackupManager().cancelJob});
}
