import {useMutation} from '@tanstack/react-query';

import {useLock} from '../context/LockContext';
import {useServices} from '../context/ServicesContext';
import {recordFailedAttempt} from '../domain/lock';

const PASSCODE_KEY = 'passcode';

export function useSetPasscode() {
  const {secrets} = useServices();
  const {updateLock} = useLock();

  return useMutation({
    mutationFn: (passcode: string) => secrets.setItem(PASSCODE_KEY, passcode),
    onSuccess: () => updateLock({isPasscodeSet: true}),
  });
}

export function useRemovePasscode() {
  const {secrets} = useServices();
  const {updateLock} = useLock();

  return useMutation({
    // The flag goes first, so that a broken keychain cannot keep the app locked.
    onMutate: () => updateLock({isPasscodeSet: false}),
    mutationFn: () => secrets.removeItem(PASSCODE_KEY),
    meta: {hasErrorState: true},
  });
}

/** Unlocks the player if the passcode matches, and counts the attempt if it does not. */
export function useUnlockWithPasscode() {
  const {secrets, clock} = useServices();
  const {attempts, updateLock, unlockPlayer} = useLock();

  return useMutation({
    mutationFn: async (enteredPasscode: string) => {
      const passcode = await secrets.getItem(PASSCODE_KEY);
      if (passcode === null) {
        // The keychain does not move to a new device with the app's other data.
        updateLock({isPasscodeSet: false});
      }
      if (passcode === null || passcode === enteredPasscode) {
        unlockPlayer();
      } else {
        updateLock({attempts: recordFailedAttempt(attempts, clock.now())});
      }
    },
    meta: {hasErrorState: true},
  });
}
