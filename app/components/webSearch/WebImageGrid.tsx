import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {WebImage} from '../../services/imageSearch/ImageSearch';
import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {WebImageTile} from './WebImageTile';

/** Wider than the library's tiles, so that the whole attribution fits. */
const MIN_TILE_WIDTH = 180;
const CELL_PADDING = 5;

interface WebImageGridProps {
  images: WebImage[];
  /** The picture that is being added, during which the others are disabled. */
  addingId: string | null;
  onPressImage: (image: WebImage) => void;
}

export function WebImageGrid({
  images,
  addingId,
  onPressImage,
}: WebImageGridProps) {
  const {t} = useTranslation();
  const columnCount = Math.max(
    2,
    Math.floor(useWindowDimensions().width / MIN_TILE_WIDTH),
  );
  const countText = t('webSearch.resultCount', {count: images.length});
  useAnnouncement(countText);

  return (
    <FlatList
      key={columnCount}
      data={images}
      extraData={addingId}
      numColumns={columnCount}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <AppText variant="label" color="secondaryText" style={styles.count}>
          {countText}
        </AppText>
      }
      renderItem={({item}) => (
        <View style={[styles.cell, {width: `${100 / columnCount}%`}]}>
          <WebImageTile
            image={item}
            isAdding={item.id === addingId}
            disabled={addingId !== null && item.id !== addingId}
            onPress={() => onPressImage(item)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg - CELL_PADDING,
    paddingBottom: spacing.lg,
  },
  count: {padding: CELL_PADDING},
  cell: {padding: CELL_PADDING},
});
