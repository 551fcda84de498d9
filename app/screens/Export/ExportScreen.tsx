import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ExportForm} from '../../components/export/ExportForm';
import {MissingState} from '../../components/MissingState';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {useItem} from '../../hooks/useItems';

export function ExportScreen({route}: StaticScreenProps<{itemId: string}>) {
  const {t} = useTranslation();
  const itemQuery = useItem(route.params.itemId);

  return (
    <Screen title={t('export.title')} layout="bare">
      <QueryContent query={itemQuery}>
        {item => {
          if (item === null) {
            return <MissingState />;
          }
          return item.entries.length > 0 ? (
            <ExportForm item={item} />
          ) : (
            <NothingToPrint />
          );
        }}
      </QueryContent>
    </Screen>
  );
}

function NothingToPrint() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      imageIds={['printer']}
      title={t('export.empty.title')}
      message={t('export.empty.message')}>
      <Button label={t('export.goBack')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
