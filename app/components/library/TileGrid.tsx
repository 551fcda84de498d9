import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {usePreferences} from '../../context/PreferencesContext';
import {getColumnCount} from '../../domain/library';
import {useIsTablet} from '../../hooks/useIsTablet';
import {spacing} from '../../styles/metrics';

const CELL_PADDING = 5;
const GRID_PADDING = spacing.lg - CELL_PADDING;

/** How much taller than wide a cell is, to make room for its caption. */
const CAPTION_ALLOWANCE = 16;

interface TileGridProps<Tile> {
  tiles: Tile[];
  /** The returned element fills its cell with `flex: 1`. */
  renderTile: (tile: Tile) => ReactElement;
  /** The grid scrolls to its top when this changes. */
  scrollResetKey?: string;
}

/** A recycling grid that spans the window, at the caregiver's picture size. */
export function TileGrid<Tile extends {id: string}>({
  tiles,
  renderTile,
  scrollResetKey,
}: TileGridProps<Tile>) {
  const {gridDensity} = usePreferences().preferences;
  const {width} = useWindowDimensions();
  const isTablet = useIsTablet();
  const insets = useSafeAreaInsets();
  const list = useRef<FlashListRef<Tile>>(null);

  const gridWidth = width - insets.left - insets.right - 2 * GRID_PADDING;
  const columnCount = getColumnCount(gridWidth, gridDensity, isTablet);
  const cellHeight = Math.round(gridWidth / columnCount) + CAPTION_ALLOWANCE;

  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [scrollResetKey]);

  return (
    <FlashList
      key={columnCount}
      ref={list}
      data={tiles}
      numColumns={columnCount}
      keyExtractor={tile => tile.id}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      renderItem={({item}) => (
        <View style={[styles.cell, {height: cellHeight}]}>
          {renderTile(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: GRID_PADDING, paddingBottom: GRID_PADDING},
  cell: {padding: CELL_PADDING},
});
