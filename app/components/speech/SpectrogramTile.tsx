import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '../../context/ThemeContext';
import {
  buildIntensityPaths,
  buildPitchPath,
} from '../../domain/speech/chartPaths';
import {
  TILE_COLUMN_COUNT,
  type ChartTile,
} from '../../domain/speech/chartTiles';
import {ROW_COUNT} from '../../domain/speech/spectrogram';
import {getChartColors} from './chartColors';

/** One for each intensity. They stay faint so that the pitch line stands out. */
const INTENSITY_OPACITIES = [0.1, 0.22, 0.38, 0.56];
const LINE_WIDTH = 5;

/** A tile extends this far over the previous one, so that its edge does not cut the line. */
const OVERLAP_WIDTH = 4;

interface SpectrogramTileProps {
  tile: ChartTile;
  width: number;
  height: number;
}

/** Android redraws a whole `Svg` on any change, so each tile has its own. */
export const SpectrogramTile = memo(function SpectrogramTile({
  tile,
  width,
  height,
}: SpectrogramTileProps) {
  const {colors, isDark} = useTheme();
  const columnWidth = width / TILE_COLUMN_COUNT;
  const svgWidth = width + OVERLAP_WIDTH;
  const pitchPath = buildPitchPath(tile, columnWidth, height);

  return (
    <Svg
      width={svgWidth}
      height={height}
      viewBox={`${-OVERLAP_WIDTH} 0 ${svgWidth} ${height}`}
      style={styles.tile}>
      {buildIntensityPaths(tile).map(
        (path, index) =>
          path !== '' && (
            <Path
              key={index}
              d={path}
              transform={`scale(${columnWidth} ${height / ROW_COUNT})`}
              fill={colors.accent}
              fillOpacity={INTENSITY_OPACITIES[index]}
            />
          ),
      )}
      {pitchPath !== '' && (
        <Path
          d={pitchPath}
          fill="none"
          stroke={getChartColors(isDark).pitchLine}
          strokeWidth={LINE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
});

const styles = StyleSheet.create({
  tile: {flexShrink: 0, marginLeft: -OVERLAP_WIDTH},
});
