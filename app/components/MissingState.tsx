import {useTranslation} from 'react-i18next';

import {EmptyState} from './EmptyState';

/** Stands in for an item, picture or video that has been deleted. */
export function MissingState() {
  const {t} = useTranslation();

  return (
    <EmptyState
      imageIds={['magnifying-glass']}
      title={t('items.missingTitle')}
      message={t('items.missingMessage')}
    />
  );
}
