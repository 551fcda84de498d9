import type {Character} from './character';
import {getShadowColor} from './colors';
import {drawHand, type HandShape} from './hand';
import {
  drawFlatPath,
  drawPath,
  drawRect,
  placeGroup,
  type Placement,
} from './svg';

const DEFAULT_MAGNIFICATION = 2.5;

/** Draws a large hand, about the center of its palm, on a forearm long enough to leave the frame. */
export function drawCloseUpHand(
  character: Character,
  shape: HandShape,
  placement: Placement,
): string {
  const {scale = DEFAULT_MAGNIFICATION} = placement;
  const {skinColor, outfit} = character;
  return placeGroup(
    {...placement, scale: 1},
    drawFlatPath(
      `M${-10 * scale} ${12 * scale}H${10 * scale}L${17 * scale} 400H${-17 * scale}Z`,
      skinColor,
    ),
    placeGroup({scale}, drawHand(shape, skinColor, scale)),
    drawPath(
      `M${-16 * scale} ${42 * scale}H${16 * scale}L${26 * scale} 400H${-26 * scale}Z`,
      outfit.topColor,
    ),
    drawRect(
      -15 * scale,
      34 * scale,
      30 * scale,
      10 * scale,
      getShadowColor(outfit.topColor),
      7,
    ),
  );
}
