import {COLORS} from '../colors';
import {
  drawCircle,
  drawPath,
  fillCircle,
  placeGroup,
  strokePath,
  type Markup,
  type Placement,
} from '../svg';

/** Hangs around an adult's neck, for the `onTorso` layer of a figure. */
export function drawStethoscope(): Markup {
  return [
    strokePath(
      'M-22 -176C-40 -150 -38 -112 -26 -100M22 -176C36 -156 34 -136 30 -122',
      COLORS.charcoal,
      6,
    ),
    strokePath('M-40 -76C-44 -108 -10 -108 -12 -76', COLORS.gray, 5),
    drawCircle(30, -110, 14, COLORS.steel),
    fillCircle(30, -110, 6, COLORS.gray),
  ];
}

/** A green cross: the red one is a protected emblem. */
export function drawMedicalCross(placement: Placement): string {
  return placeGroup(
    placement,
    drawCircle(0, 0, 34, COLORS.green),
    strokePath('M-20 0H20M0 -20V20', COLORS.white, 13, 'butt'),
  );
}

export function drawTooth(placement: Placement): string {
  return placeGroup(
    placement,
    drawPath(
      'M0 -28C20 -42 44 -28 36 0C30 20 28 42 17 42C8 42 10 16 0 16S-8 42 -17 42C-28 42 -30 20 -36 0C-44 -28 -20 -42 0 -28Z',
      COLORS.porcelain,
    ),
  );
}
