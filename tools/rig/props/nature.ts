import {COLORS, darkenColor} from '../colors';
import {
  createCirclesPath,
  drawCircle,
  drawPath,
  fillEllipse,
  placeGroup,
  strokePath,
  type Placement,
} from '../svg';

export const GRASS_COLOR = '#9bd873';

export function drawSun(placement: Placement): string {
  const rays = [0, 45, 90, 135, 180, 225, 270, 315].map(angle =>
    placeGroup({angle}, strokePath('M0 -38V-49', '#ffb020', 7)),
  );
  return placeGroup(placement, rays, drawCircle(0, 0, 27, COLORS.yellow));
}

export function drawMoon(placement: Placement): string {
  return placeGroup(
    placement,
    drawPath('M4 -38A38 38 0 1 0 36 14A32 32 0 0 1 4 -38Z', COLORS.yellow),
  );
}

/** A tree 250 tall, about the foot of its trunk. */
export function drawTree(placement: Placement): string {
  return placeGroup(
    placement,
    drawPath('M-18 0Q-10 -50 -13 -120H13Q10 -50 18 0Z', COLORS.brown),
    drawPath(
      createCirclesPath([
        [-46, -134, 40],
        [46, -134, 40],
        [-34, -184, 40],
        [34, -184, 40],
        [0, -210, 40],
        [0, -142, 48],
      ]),
      COLORS.green,
    ),
    strokePath(
      'M-48 -142q10 12 22 2M18 -180q10 12 22 2M14 -126q10 12 22 2',
      darkenColor(COLORS.green, 0.22),
      4,
    ),
  );
}

export function drawGrass(x: number, y: number, radius: number): string {
  return fillEllipse(x, y, radius, 24, GRASS_COLOR);
}
