import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';

import {useDateFormatter} from '../useDateFormatter';

const MAX_LISTED_NAME_COUNT = 5;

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

/** Returns a function that quotes the first few names and counts the rest. */
export function useNameListFormatter() {
  const {t} = useTranslation();

  return (allNames: string[]): string => {
    const remainingCount = allNames.length - MAX_LISTED_NAME_COUNT;
    const names = allNames
      .slice(0, MAX_LISTED_NAME_COUNT)
      .map(name => t('backup.quotedName', {name}))
      .join(', ');
    return remainingCount > 0
      ? t('backup.moreNames', {names, remainingCount})
      : names;
  };
}
