import type {StaticScreenProps} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ImageDetail} from '../../components/library/ImageDetail';
import {MissingState} from '../../components/MissingState';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {useImageDetail} from '../../hooks/useImageDetail';

export function ImageDetailScreen({
  route,
}: StaticScreenProps<{imageId: string}>) {
  const {t} = useTranslation();
  const detailQuery = useImageDetail(route.params.imageId);

  return (
    <Screen title={t('library.detail.title')}>
      <QueryContent query={detailQuery}>
        {detail => (detail ? <ImageDetail {...detail} /> : <MissingState />)}
      </QueryContent>
    </Screen>
  );
}
