import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '../../context/ThemeContext';
import {buildLinePath} from '../../domain/speech/chartPaths';
import {computeBarHeights} from '../../domain/speech/envelope';
import {clampValue} from '../../domain/speech/statistics';
import type {
  ContourPoint,
  DifferenceSegment,
  VoiceFeatures,
} from '../../domain/speech/voiceMatch';
import {useLayoutSize} from '../../hooks/speech/useLayoutSize';
import {getChartColors} from './chartColors';
import {Playhead} from './Playhead';

const BAR_WIDTH = 3;
const BAR_SPACING = 5;
const VERTICAL_PADDING = 6;
/** The pitch line reaches the top and the bottom this far from the speaker's median. */
const CONTOUR_RANGE_SEMITONES = 9;

function buildBarPath(
  envelope: number[],
  width: number,
  height: number,
): string {
  const barCount = Math.max(1, Math.floor(width / BAR_SPACING));
  return computeBarHeights(envelope, barCount)
    .map((value, index) => {
      const length = value * (height - 2 * VERTICAL_PADDING);
      return `M${((index + 0.5) * width) / barCount} ${(height - length) / 2}v${length.toFixed(1)}`;
    })
    .join('');
}

function buildContourPath(
  contour: ContourPoint[],
  width: number,
  height: number,
): string {
  const amplitude = height / 2 - VERTICAL_PADDING;
  return buildLinePath(
    contour.map(({ratio, semitones}) =>
      semitones === null
        ? null
        : {
            x: ratio * width,
            y:
              height / 2 -
              amplitude *
                clampValue(semitones / CONTOUR_RANGE_SEMITONES, -1, 1),
          },
    ),
  );
}

interface WaveformProps {
  label: string;
  features: VoiceFeatures;
  color: string;
  differences: DifferenceSegment[];
  hasPitchLine: boolean;
  isPlaying: boolean;
}

export function Waveform({
  label,
  features,
  color,
  differences,
  hasPitchLine,
  isPlaying,
}: WaveformProps) {
  const {colors, isDark} = useTheme();
  const {difference: differenceColor} = getChartColors(isDark);
  const {width, height, onLayout} = useLayoutSize();

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      style={StyleSheet.absoluteFill}>
      {differences.map(({startRatio, endRatio}) => (
        <View
          key={startRatio}
          testID="difference"
          style={[
            styles.difference,
            {
              left: `${100 * startRatio}%`,
              right: `${100 * (1 - endRatio)}%`,
              backgroundColor: `${differenceColor}38`,
              borderColor: differenceColor,
            },
          ]}
        />
      ))}
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Path
            d={buildBarPath(features.envelope, width, height)}
            stroke={color}
            strokeOpacity={hasPitchLine ? 0.45 : 1}
            strokeWidth={BAR_WIDTH}
            strokeLinecap="round"
          />
          {hasPitchLine && (
            <Path
              testID="pitch-line"
              d={buildContourPath(features.contour, width, height)}
              fill="none"
              stroke={colors.text}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
        </Svg>
      )}
      {isPlaying && <Playhead features={features} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  difference: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: 4,
    borderWidth: 1,
  },
});
