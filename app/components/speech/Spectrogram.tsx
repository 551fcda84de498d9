import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import {
  TILE_COLUMN_COUNT,
  VISIBLE_TILE_COUNT,
  type ChartTile,
} from '../../domain/speech/chartTiles';
import {MAX_FREQUENCY_HZ} from '../../domain/speech/spectrogram';
import {useLayoutSize} from '../../hooks/speech/useLayoutSize';
import {radii, spacing} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {SpectrogramTile} from './SpectrogramTile';

const TICKS_HZ = [1000, 800, 600, 400, 200, 0];
const LABEL_HEIGHT = 24;

/** The scrolling chart. The newest column is at its right edge. */
export function Spectrogram({tiles}: {tiles: ChartTile[]}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {width, height, onLayout} = useLayoutSize();
  // A whole width leaves no seam between tiles.
  const tileWidth = Math.ceil(width / VISIBLE_TILE_COUNT);
  const emptyColumnCount =
    TILE_COLUMN_COUNT - (tiles.at(-1)?.frames.length ?? 0);
  const translateX = (emptyColumnCount * tileWidth) / TILE_COLUMN_COUNT;

  return (
    <View
      accessible
      role="img"
      aria-label={t('speech.pitch.chart')}
      style={styles.chart}>
      <FrequencyAxis />
      <View testID="spectrogram-plot" onLayout={onLayout} style={styles.plot}>
        <GridLines />
        {width > 0 && (
          <View
            style={[
              styles.tiles,
              {width: tiles.length * tileWidth, transform: [{translateX}]},
            ]}>
            {tiles.map(tile => (
              <SpectrogramTile
                key={tile.index}
                tile={tile}
                width={tileWidth}
                height={height}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const FrequencyAxis = memo(function FrequencyAxis() {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.axis}>
      {TICKS_HZ.map(hz => (
        <AppText
          key={hz}
          variant="caption"
          color="secondaryText"
          align="right"
          maxFontSizeMultiplier={1.3}
          style={styles.label}>
          {t('speech.pitch.hertz', {value: hz.toLocaleString('en-US')})}
        </AppText>
      ))}
    </View>
  );
});

const GridLines = memo(function GridLines() {
  const styles = useStyles(createStyles);

  return TICKS_HZ.slice(1, -1).map(hz => (
    <View
      key={hz}
      style={[styles.gridLine, {bottom: `${(100 * hz) / MAX_FREQUENCY_HZ}%`}]}
    />
  ));
});

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    chart: {
      flex: 1,
      flexDirection: 'row',
      gap: spacing.sm,
      paddingVertical: spacing.xs,
    },
    // The margin centers the first and the last label on the plot's edges.
    axis: {justifyContent: 'space-between', marginVertical: -LABEL_HEIGHT / 2},
    label: {
      height: LABEL_HEIGHT,
      textAlignVertical: 'center',
      lineHeight: LABEL_HEIGHT,
    },
    plot: {
      flex: 1,
      overflow: 'hidden',
      borderRadius: radii.input,
      backgroundColor: colors.page,
      outlineWidth: 1,
      outlineStyle: 'solid',
      outlineColor: colors.divider,
    },
    gridLine: {
      position: 'absolute',
      width: '100%',
      height: 1,
      backgroundColor: colors.divider,
    },
    tiles: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      flexDirection: 'row',
    },
  });
