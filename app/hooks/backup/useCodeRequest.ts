import {useMutation} from '@tanstack/react-query';

import {useBackupManager} from '../../context/BackupContext';
import {RESEND_INTERVAL_MS} from '../../domain/signIn';
import {hasStatus} from '../../services/api/errors';
import {useCountdown} from './useCountdown';

export type CodeRequest = ReturnType<typeof useCodeRequest>;

/** Asks for a sign-in code, and counts down until the server will send another. */
export function useCodeRequest() {
  const {remainingSeconds, startCountdown} = useCountdown();
  const {mutateAsync, isPending} = useMutation({
    meta: {hasErrorState: true},
    mutationFn: useBackupManager().requestCode,
    onSuccess: () => startCountdown(RESEND_INTERVAL_MS),
    onError(error) {
      // A longer wait is stated in the error message instead.
      if (hasStatus(error, 429) && error.retryAfterMs <= RESEND_INTERVAL_MS) {
        startCountdown(error.retryAfterMs);
      }
    },
  });

  return {requestCode: mutateAsync, isPending, remainingSeconds};
}
