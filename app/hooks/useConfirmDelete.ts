import {useTranslation} from 'react-i18next';

import {useDialogs} from '../context/DialogContext';

/** Returns a function that asks whether the record called `name` may be deleted. */
export function useConfirmDelete() {
  const {t} = useTranslation();
  const {confirm} = useDialogs();

  return (name: string, message: string = t('deletion.message')) =>
    confirm({
      title: t('deletion.title', {name}),
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
}
