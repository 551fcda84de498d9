import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useDialogs} from '../context/DialogContext';
import {DiskFullError} from '../services/files/DiskFullError';

/** Tells the caregiver about every failed mutation that has no error state of its own. */
export function SaveFailureNotifier() {
  const {t} = useTranslation();
  const {showMessage} = useDialogs();
  const mutationCache = useQueryClient().getMutationCache();

  useEffect(
    () =>
      mutationCache.subscribe(event => {
        if (
          event.type === 'updated' &&
          event.action.type === 'error' &&
          !event.mutation.meta?.hasErrorState
        ) {
          const cause =
            event.action.error instanceof DiskFullError
              ? 'storageFull'
              : 'save';
          showMessage({
            title: t(`errors.${cause}.title`),
            message: t(`errors.${cause}.message`),
          });
        }
      }),
    [mutationCache, showMessage, t],
  );

  return null;
}
