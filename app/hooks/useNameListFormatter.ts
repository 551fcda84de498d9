import {useTranslation} from 'react-i18next';

const MAX_LISTED_NAME_COUNT = 5;

/** Returns a function that quotes the first few names and counts the rest. */
export function useNameListFormatter() {
  const {t} = useTranslation();

  return (allNames: string[]): string => {
    const remainingCount = allNames.length - MAX_LISTED_NAME_COUNT;
    const names = allNames
      .slice(0, MAX_LISTED_NAME_COUNT)
      .map(name => t('names.quoted', {name}))
      .join(', ');
    return remainingCount > 0
      ? t('names.more', {names, remainingCount})
      : names;
  };
}
