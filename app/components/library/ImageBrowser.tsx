import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faGlobe} from '@fortawesome/free-solid-svg-icons/faGlobe';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {ImageEntry} from '../../domain/images';
import {getFilterKey} from '../../domain/library';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {ALL_IMAGES, useImageBrowser} from '../../hooks/useImageBrowser';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {spacing} from '../../styles/metrics';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import type {IconDefinition} from '../Icon';
import {IconButton} from '../IconButton';
import {QueryContent} from '../QueryContent';
import {Screen, type ScreenProps} from '../Screen';
import {SearchField} from '../SearchField';
import {AddImageDialogs, type AddImageView} from './AddImageDialogs';
import {FilterChips} from './FilterChips';
import {LibraryTile} from './LibraryTile';
import {TileGrid} from './TileGrid';

/** Below this width, in points at the default text size, the search field's label does not fit. */
const NARROW_WINDOW_WIDTH = 360;

interface ImageBrowserProps extends Omit<
  ScreenProps,
  'layout' | 'trailing' | 'children'
> {
  /** The icon of the header button that adds a picture. */
  addIcon: IconDefinition;
  /** A control beside the search field. */
  searchAction?: ReactNode;
  /** When given, the tiles are checkboxes, numbered in this order. */
  selectedIds?: string[];
  maxImportCount?: number;
  onPressImage: (image: ImageEntry) => void;
  onAdded: (images: ImageEntry[]) => void;
}

/** The screen that the Library and the image picker share: search, filters, grid and adding. */
export function ImageBrowser({
  addIcon,
  searchAction,
  selectedIds,
  maxImportCount,
  onPressImage,
  onAdded,
  ...screenProps
}: ImageBrowserProps) {
  const {t} = useTranslation();
  const isLandscape = useIsLandscape();
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_WINDOW_WIDTH;
  const {
    text,
    setText,
    query,
    filters,
    filter,
    setFilter,
    isNarrowed,
    results,
  } = useImageBrowser();
  const [addView, setAddView] = useState<AddImageView>(null);
  useAnnouncement(
    isNarrowed && results.data
      ? t('library.resultCount', {count: results.data.length})
      : null,
  );

  const showAddedImages = (images: ImageEntry[]) => {
    setText('');
    setFilter(ALL_IMAGES);
    onAdded(images);
  };

  const noResults = (
    <EmptyState
      imageIds={['magnifying-glass']}
      title={t('library.noResults.title')}
      message={
        filter.type === 'all'
          ? t('library.noResults.query', {query})
          : t('library.noResults.filtered')
      }>
      {filter.type === 'all' ? (
        <>
          <Button
            icon={faGlobe}
            label={t('library.add.web')}
            onPress={() => setAddView('webSearch')}
          />
          <Button
            variant="outline"
            icon={faCamera}
            label={t('library.noResults.addOwn')}
            onPress={() => setAddView('menu')}
          />
        </>
      ) : (
        <Button
          label={t('library.noResults.showAll')}
          onPress={() => setFilter(ALL_IMAGES)}
        />
      )}
    </EmptyState>
  );

  return (
    <Screen
      {...screenProps}
      layout="bare"
      trailing={
        <IconButton
          variant="header"
          icon={addIcon}
          label={t('library.add.title')}
          onPress={() => setAddView('menu')}
        />
      }>
      <View style={[styles.toolbar, isLandscape && styles.landscapeToolbar]}>
        <View style={[styles.search, isLandscape && styles.landscapeSearch]}>
          <SearchField
            label={t('library.search')}
            placeholder={t(isNarrow ? 'library.shortSearch' : 'library.search')}
            value={text}
            onChangeText={setText}
            containerStyle={styles.fill}
          />
          {searchAction}
        </View>
        <View style={isLandscape && styles.fill}>
          <FilterChips
            filters={filters}
            selectedFilter={filter}
            onChange={setFilter}
          />
        </View>
      </View>
      <QueryContent query={results}>
        {images =>
          images.length === 0 ? (
            noResults
          ) : (
            <TileGrid
              tiles={images}
              scrollResetKey={[
                query,
                getFilterKey(filter),
                images[0].id,
              ].join()}
              renderTile={image => (
                <LibraryTile
                  image={image}
                  selectedIds={selectedIds}
                  onPress={onPressImage}
                />
              )}
            />
          )
        }
      </QueryContent>
      <AddImageDialogs
        view={addView}
        onChangeView={setAddView}
        query={query}
        maxCount={maxImportCount}
        onAdded={showAddedImages}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.xs},
  landscapeToolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
  },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  landscapeSearch: {width: '45%', paddingRight: 0},
  fill: {flex: 1},
});
