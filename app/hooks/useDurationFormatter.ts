import {useTranslation} from 'react-i18next';

import {splitDuration} from '../domain/duration';

/** Returns a function that writes whole seconds as "1 hr 5 min". */
export function useDurationFormatter() {
  const {t} = useTranslation();

  return (totalSec: number): string => {
    const parts = splitDuration(totalSec);
    return (['hours', 'minutes', 'seconds'] as const)
      .filter(unit => parts[unit] > 0)
      .map(unit => t(`duration.${unit}`, {value: parts[unit]}))
      .join(' ');
  };
}
