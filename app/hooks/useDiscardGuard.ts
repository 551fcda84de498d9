import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useDialogs} from '../context/DialogContext';

/** Returns a function that asks whether unsaved changes may be discarded. */
function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const {confirm} = useDialogs();

  return useCallback(
    () =>
      confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        cancelLabel: t('discard.cancel'),
        confirmLabel: t('discard.confirm'),
        isDestructive: true,
      }),
    [confirm, t],
  );
}

/** Asks before the screen is left, by any gesture, while `hasChanges` is true. */
export function useDiscardGuard(hasChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(hasChanges, async ({data}) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}

/** Wraps a dialog's `onClose` so that it asks first while `hasChanges` is true. */
export function useGuardedClose(hasChanges: boolean, onClose: () => void) {
  const confirmDiscard = useConfirmDiscard();

  return async () => {
    if (!hasChanges || (await confirmDiscard())) {
      onClose();
    }
  };
}
