import type {ChartTile} from './chartTiles';
import {MAX_FREQUENCY_HZ, MAX_INTENSITY, ROW_COUNT} from './spectrogram';

export interface Point {
  x: number;
  y: number;
}

/** A larger step between two frames is a break in the voice, not a glide. */
const MAX_CONNECTED_PITCH_RATIO = 1.5;

/** Returns SVG path data through `points`. A null breaks the line, and a lone point is a dot. */
export function buildLinePath(points: (Point | null)[]): string {
  return points
    .map((point, index) => {
      if (!point) {
        return '';
      }
      const position = `${point.x.toFixed(1)} ${point.y.toFixed(1)}`;
      return points[index - 1] ? `L${position}` : `M${position}h0`;
    })
    .join('');
}

/**
 * Returns SVG path data for each intensity from 1 up, in units of columns and
 * rows. Adjacent rows of one intensity merge into one rectangle.
 */
export function buildIntensityPaths({frames}: ChartTile): string[] {
  const paths = new Array<string>(MAX_INTENSITY).fill('');
  frames.forEach(({intensities}, column) => {
    let startRow = 0;
    for (let row = 1; row <= ROW_COUNT; row++) {
      const intensity = intensities[startRow];
      if (row < ROW_COUNT && intensities[row] === intensity) {
        continue;
      }
      if (intensity > 0) {
        // A row is centered on its frequency, so it starts half a row lower.
        const top = ROW_COUNT - row + 0.5;
        paths[intensity - 1] += `M${column} ${top}h1v${row - startRow}h-1z`;
      }
      startRow = row;
    }
  });
  return paths;
}

/** Returns SVG path data for the tile's pitch line. The lead-in has negative x. */
export function buildPitchPath(
  {frames, leadInHz}: ChartTile,
  columnWidth: number,
  height: number,
): string {
  const pitchesHz = [...leadInHz, ...frames.map(frame => frame.f0Hz)];
  return buildLinePath(
    pitchesHz.flatMap((f0Hz, index) => {
      if (f0Hz === 0) {
        return [null];
      }
      const point = {
        x: (index - leadInHz.length + 0.5) * columnWidth,
        y: (1 - f0Hz / MAX_FREQUENCY_HZ) * height,
      };
      const previousHz = pitchesHz[index - 1] ?? f0Hz;
      const ratio = Math.max(f0Hz / previousHz, previousHz / f0Hz);
      return ratio > MAX_CONNECTED_PITCH_RATIO ? [null, point] : [point];
    }),
  );
}
