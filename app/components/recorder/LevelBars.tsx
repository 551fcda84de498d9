import {StyleSheet, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import {radii} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';

const BAR_COUNT = 38;
const HEIGHT = 56;
const BAR_WIDTH = 4;
const FLOOR_DB = -60;
const CEILING_DB = -10;

function getBarHeight(levelDb: number): number {
  const ratio = (levelDb - FLOOR_DB) / (CEILING_DB - FLOOR_DB);
  return Math.max(BAR_WIDTH, Math.min(1, ratio) * HEIGHT);
}

/** The latest microphone levels, as bars that fill from the left and then scroll. */
export function LevelBars({levelsDb}: {levelsDb: number[]}) {
  const styles = useStyles(createStyles);
  const latestLevelsDb = levelsDb.slice(-BAR_COUNT);

  return (
    <View aria-hidden style={styles.row}>
      {Array.from({length: BAR_COUNT}, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index < latestLevelsDb.length && [
              styles.bar,
              {height: getBarHeight(latestLevelsDb[index])},
            ],
          ]}
        />
      ))}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {
      height: HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    dot: {
      width: BAR_WIDTH,
      height: BAR_WIDTH,
      borderRadius: radii.round,
      backgroundColor: colors.divider,
    },
    bar: {backgroundColor: colors.accent},
  });
