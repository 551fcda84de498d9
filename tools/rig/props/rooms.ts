/** Fittings of a room, at the scale of the figures. */
import {COLORS, darkenColor} from '../colors';
import {
  createRectPath,
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawTube,
  clipGroup,
  fillRect,
  placeGroup,
  strokePath,
  type Markup,
  type Placement,
} from '../svg';

/** A window 220 by 200 about its center. `view` is clipped to the glass. */
export function drawWindow(placement: Placement, ...view: Markup[]): string {
  return placeGroup(
    placement,
    drawRect(-110, -100, 220, 200, COLORS.porcelain, 10),
    clipGroup(
      createRectPath(-97, -87, 194, 174, 4),
      fillRect(-100, -90, 200, 180, '#c9e9fb'),
      view,
    ),
    strokePath('M0 -88V88', COLORS.porcelain, 9),
    drawRect(-124, 92, 248, 16, COLORS.porcelain, 7),
  );
}

/** A potted plant 190 tall, about the bottom of its pot. */
export function drawPlant(placement: Placement): string {
  return placeGroup(
    placement,
    [-34, 34, 0].map(angle =>
      placeGroup(
        {y: -56, angle},
        drawTube('M0 0V-60', COLORS.darkGreen, 3),
        drawEllipse(0, -84, 21, 48, COLORS.green),
      ),
    ),
    drawPath('M-40 -66H40L30 0H-30Z', '#e98a62'),
  );
}

/** A beanbag about the hips of its sitter. Its underside is at y = 86. */
export function drawBeanbag(placement: Placement): string {
  return placeGroup(
    placement,
    drawPath(
      'M-40 -186C50 -206 110 -150 128 -70C196 -20 190 78 100 86H-100C-190 78 -190 -10 -132 -64C-124 -130 -96 -174 -40 -186Z',
      COLORS.teal,
      strokePath('M-116 10Q0 70 116 10', darkenColor(COLORS.teal, 0.22), 5),
    ),
  );
}

export function drawPauseSign(placement: Placement): string {
  return placeGroup(
    placement,
    drawCircle(0, 0, 42, COLORS.blue),
    strokePath('M-13 -16v32M13 -16v32', COLORS.white, 13),
  );
}

/** A picture card 110 wide about its center. */
export function drawCard(placement: Placement, ...picture: Markup[]): string {
  return placeGroup(
    placement,
    drawRect(-55, -55, 110, 110, COLORS.porcelain, 12),
    picture,
  );
}

/** A tangle about 130 wide: the sign of feeling overwhelmed. */
export function drawScribble(placement: Placement): string {
  return placeGroup(
    placement,
    strokePath(
      'M-62 14C-70 -34 0 -44 6 -8S-52 40 -40 0S44 -46 40 -4S-22 38 -14 2S70 -36 62 6S8 34 22 8S-30 -30 -48 -14',
      COLORS.charcoal,
      5,
    ),
  );
}

/** A worksheet that lies on a desk, about the middle of its near edge. */
export function drawWorksheet(placement: Placement): string {
  return placeGroup(
    placement,
    drawPath('M-44 -52H44L56 0H-56Z', COLORS.porcelain),
    strokePath('M-30 -39H30M-33 -26H33M-36 -13H12', COLORS.gray, 4),
  );
}
