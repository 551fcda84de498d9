import {memo} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';

import {useTheme} from '../../context/ThemeContext';
import {areaColors} from '../../styles/palettes';

const VIEW_BOX = '-100 -100 200 200';
const PIE_RADIUS = 82;
const TICK_RADIUS = 95;
const TICK_COUNT = 60;

/** The point at `ratio` of a turn, counterclockwise from twelve o'clock. */
function formatPoint(ratio: number, radius: number): string {
  const angle = 2 * Math.PI * ratio;
  return `${(-radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

function createTickPath(step: number, length: number): string {
  return Array.from({length: TICK_COUNT / step}, (_, index) => {
    const ratio = (index * step) / TICK_COUNT;
    return `M${formatPoint(ratio, TICK_RADIUS)}L${formatPoint(ratio, TICK_RADIUS - length)}`;
  }).join('');
}

/** Two arcs, because one SVG arc cannot draw a full circle. */
function createPiePath(ratio: number): string {
  const createArc = (endRatio: number) =>
    `A${PIE_RADIUS} ${PIE_RADIUS} 0 0 0 ${formatPoint(endRatio, PIE_RADIUS)}`;
  return `M0 0L${formatPoint(0, PIE_RADIUS)}${createArc(ratio / 2)}${createArc(ratio)}Z`;
}

const MINOR_TICKS = createTickPath(1, 3);
const MAJOR_TICKS = createTickPath(5, 8);

interface TimerDialProps {
  /** The share of the duration that is left, from 0 to 1. */
  ratio: number;
}

/** The shrinking pie. It fills its parent. */
export const TimerDial = memo(function TimerDial({ratio}: TimerDialProps) {
  const {colors} = useTheme();

  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={VIEW_BOX}>
      <Circle
        r={99}
        fill={colors.card}
        stroke={colors.divider}
        strokeWidth={1.5}
      />
      <Path d={MINOR_TICKS} stroke={colors.outline} strokeWidth={0.7} />
      <Path
        d={MAJOR_TICKS}
        stroke={colors.outline}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
      <Circle r={PIE_RADIUS} fill={areaColors.timer.strip} fillOpacity={0.12} />
      {ratio > 0 && (
        <Path d={createPiePath(ratio)} fill={areaColors.timer.strip} />
      )}
      <Circle r={7} fill={colors.card} />
    </Svg>
  );
});
