import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';

import {useDateFormatter} from '../useDateFormatter';

/** Returns a function that writes a timestamp as "today, 8:14 AM". */
export function useDateTimeFormatter() {
  const {t} = useTranslation();
  const formatDate = useDateFormatter();

  return (timestamp: string): string =>
    t('backup.dateAndTime', {
      date: formatDate(timestamp),
      time: dayjs(timestamp).format('h:mm\u00a0A'),
    });
}
