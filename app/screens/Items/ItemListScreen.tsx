import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {ItemCard} from '../../components/items/ItemCard';
import {QueryContent} from '../../components/QueryContent';
import {columnStyles, Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {itemKinds} from '../../constants/itemKinds';
import {listBundledItems} from '../../content/bundledItems';
import {summarizeItem} from '../../domain/items';
import type {ItemKind, ItemSummary} from '../../domain/records';
import {useItemSummaries} from '../../hooks/useItems';
import {spacing} from '../../styles/metrics';

type Props = StaticScreenProps<{kind: ItemKind; tab?: 'own' | 'bundled'}>;

export function ItemListScreen({route}: Props) {
  const {kind, tab = 'own'} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const summariesQuery = useItemSummaries(kind);
  const openNewItem = () => navigation.navigate('ItemEditor', {kind});

  return (
    <Screen
      title={t(`items.${kind}.listTitle`)}
      layout="bare"
      hasTabBar
      trailing={
        <IconButton
          variant="header"
          icon={faPlus}
          label={t(`items.${kind}.new`)}
          onPress={openNewItem}
        />
      }>
      <View style={[columnStyles.column, styles.column]}>
        <SegmentedControl
          label={t('items.tabs')}
          options={[
            {value: 'own', label: t(`items.${kind}.ownTab`)},
            {value: 'bundled', label: t(`items.${kind}.bundledTab`)},
          ]}
          value={tab}
          onChange={nextTab =>
            navigation.navigate('ItemList', {kind, tab: nextTab})
          }
          style={styles.tabs}
        />
        {tab === 'bundled' ? (
          <ItemList
            items={listBundledItems(kind).map(summarizeItem)}
            isBundled
          />
        ) : (
          <QueryContent query={summariesQuery}>
            {items =>
              items.length > 0 ? (
                <ItemList items={items} isBundled={false} />
              ) : (
                <EmptyState
                  imageIds={itemKinds[kind].emptyImageIds}
                  title={t(`items.${kind}.emptyTitle`)}
                  message={t(`items.${kind}.emptyMessage`)}>
                  <Button
                    icon={faPlus}
                    label={t('common.create')}
                    onPress={openNewItem}
                  />
                </EmptyState>
              )
            }
          </QueryContent>
        )}
      </View>
    </Screen>
  );
}

function ItemList({
  items,
  isBundled,
}: {
  items: ItemSummary[];
  isBundled: boolean;
}) {
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({item}) => <ItemCard item={item} isBundled={isBundled} />}
      // A new or edited item goes to the top, where it must be visible.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  column: {flex: 1},
  tabs: {margin: spacing.lg, marginBottom: spacing.md},
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
});
