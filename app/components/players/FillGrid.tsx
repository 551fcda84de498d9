import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {splitIntoChunks} from '../../domain/chunks';
import {chooseColumnCount} from '../../domain/gridLayout';
import {spacing} from '../../styles/metrics';

/** About how much of the window's height a player's header and controls take. */
const CONTROLS_HEIGHT = 220;

/** Cells narrower than this have no room for a caption beside a checkbox. */
const NARROW_CELL_WIDTH = 160;

interface FillGridProps<Cell> {
  /** A null cell leaves its slot empty. A last row with fewer cells stretches them. */
  cells: (Cell | null)[];
  renderCell: (cell: Cell, isNarrow: boolean) => ReactNode;
}

/** Lays cells out to fill the player, as large and as square as the window allows. */
export function FillGrid<Cell>({cells, renderCell}: FillGridProps<Cell>) {
  const {width, height} = useWindowDimensions();
  const gridWidth = width - 2 * spacing.lg;
  const columnCount = chooseColumnCount(
    cells.length,
    gridWidth,
    height - CONTROLS_HEIGHT,
  );
  const isNarrow = gridWidth / columnCount < NARROW_CELL_WIDTH;

  return (
    <View style={styles.grid}>
      {splitIntoChunks(cells, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((cell, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cell !== null && renderCell(cell, isNarrow)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1, gap: spacing.md},
  row: {flex: 1, flexDirection: 'row', gap: spacing.md},
  cell: {flex: 1},
});
