/** Clothes that nobody is wearing, each drawn about its center. */
import {
  darkenColor,
  getOutlineColor,
  getShadowColor,
  lightenColor,
} from '../colors';
import {
  drawEllipse,
  drawFlatPath,
  drawPath,
  drawRect,
  drawSymmetric,
  fillEllipse,
  placeGroup,
  strokePath,
  type Markup,
  type Placement,
} from '../svg';

export function drawTShirt(color: string, placement: Placement): string {
  return placeGroup(
    placement,
    drawPath(
      'M-20 -54Q0 -34 20 -54L48 -46L78 -12L56 8L44 -4V56H-44V-4L-56 8L-78 -12L-48 -46Z',
      color,
    ),
    strokePath('M-20 -52Q0 -30 20 -52', darkenColor(color, 0.22), 6),
  );
}

export function drawPants(
  color: string,
  placement: Placement,
  ...pattern: Markup[]
): string {
  return placeGroup(
    placement,
    drawPath('M-40 -60H40L50 62H10L0 -12L-10 62H-50Z', color, pattern),
    drawRect(-42, -66, 84, 14, getShadowColor(color), 4),
  );
}

export function drawLongSleevedTop(
  color: string,
  placement: Placement,
  ...pattern: Markup[]
): string {
  return placeGroup(
    placement,
    drawPath(
      'M-20 -58H20Q54 -56 62 -34L88 38L62 48L46 2V62H-46V2L-62 48L-88 38L-62 -34Q-54 -56 -20 -58Z',
      color,
      pattern,
    ),
    strokePath('M0 -44V60', getOutlineColor(color), 3),
    drawSymmetric(
      drawFlatPath('M0 -40L-16 -62L-30 -54L-18 -30Z', lightenColor(color, 0.5)),
    ),
  );
}

export function drawCoat(color: string, placement: Placement): string {
  return placeGroup(
    placement,
    drawEllipse(0, -62, 36, 30, color),
    fillEllipse(0, -60, 24, 20, darkenColor(color, 0.3)),
    drawLongSleevedTop(
      color,
      {},
      strokePath('M-90 -18H90M-90 10H90M-46 36H46', darkenColor(color, 0.2), 3),
    ),
  );
}
