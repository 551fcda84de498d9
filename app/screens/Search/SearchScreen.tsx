import {FlashList} from '@shopify/flash-list';
import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Thumbnail} from '../../components/Picture';
import {QueryContent} from '../../components/QueryContent';
import {columnStyles, Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {searchRecords} from '../../domain/search/searchIndex';
import {
  useOpenSearchTarget,
  useSearchIndexes,
  type SearchTarget,
} from '../../hooks/useSearchTargets';
import {spacing} from '../../styles/metrics';

export function SearchScreen() {
  const {t} = useTranslation();
  const indexesQuery = useSearchIndexes();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());

  return (
    <Screen title={t('tabs.Search')} layout="bare" hasTabBar>
      <View style={[columnStyles.column, styles.column]}>
        <SearchField
          label={t('search.label')}
          value={text}
          onChangeText={setText}
          autoFocus
          containerStyle={styles.field}
        />
        {query === '' ? (
          <EmptyState
            imageIds={['clipboard', 'magnifying-glass', 'picture']}
            title={t('search.promptTitle')}
            message={t('search.promptMessage')}
          />
        ) : (
          <QueryContent query={indexesQuery}>
            {indexes => (
              <SearchResults
                query={query}
                results={indexes.flatMap(index => searchRecords(index, query))}
              />
            )}
          </QueryContent>
        )}
      </View>
    </Screen>
  );
}

function SearchResults({
  query,
  results,
}: {
  query: string;
  results: SearchTarget[];
}) {
  const {t} = useTranslation();
  const openTarget = useOpenSearchTarget();

  if (results.length === 0) {
    return (
      <EmptyState
        imageIds={['magnifying-glass']}
        title={t('search.noResultsTitle')}
        message={t('search.noResultsMessage', {query})}
      />
    );
  }
  return (
    <FlashList
      key={query}
      data={results}
      keyExtractor={({type, id}) => `${type}/${id}`}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      renderItem={({item: target}) => (
        <ListRow
          leading={<Thumbnail imageId={target.imageId} />}
          label={target.name}
          description={target.typeName}
          onPress={() => openTarget(target)}
          style={styles.row}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  column: {flex: 1},
  field: {margin: spacing.lg, marginBottom: spacing.sm},
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  row: {paddingVertical: spacing.xs},
});
