import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {splitIntoChunks} from '../../domain/chunks';
import {chooseColumnCount} from '../../domain/gridLayout';
import {spacing} from '../../styles/metrics';

/** About how much of the window's height a player's header and controls take. */
const CONTROLS_HEIGHT = 220;

/** How much room a cell has for its caption. */
export type CellSize = 'narrow' | 'standard' | 'wide';

function classifyCellWidth(width: number): CellSize {
  if (width < 160) {
    return 'narrow';
  }
  return width < 260 ? 'standard' : 'wide';
}

interface FillGridProps<Cell> {
  /** A null cell leaves its slot empty. A last row with fewer cells stretches them. */
  cells: (Cell | null)[];
  renderCell: (cell: Cell, size: CellSize) => ReactNode;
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
  const cellSize = classifyCellWidth(gridWidth / columnCount);

  return (
    <View style={styles.grid}>
      {splitIntoChunks(cells, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((cell, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cell !== null && renderCell(cell, cellSize)}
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
