import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';

import {useServices} from '../context/ServicesContext';

/** Returns a function that writes a timestamp's day as "today", "Jan 6" or "Jan 6, 2025". */
export function useDateFormatter() {
  const {t} = useTranslation();
  const {clock} = useServices();

  return (timestamp: string): string => {
    const date = dayjs(timestamp);
    const today = dayjs(clock.now());

    if (date.isSame(today, 'day')) {
      return t('dates.today');
    }
    if (date.isSame(today.subtract(1, 'day'), 'day')) {
      return t('dates.yesterday');
    }
    return date.format(date.isSame(today, 'year') ? 'MMM D' : 'MMM D, YYYY');
  };
}
