/**
 * SVG primitives. `draw…` paints in the house style (an outline and a shadow in darker tones of
 * the color); `fill…` and `stroke…` paint one flat color, for details.
 */
import {createHash} from 'node:crypto';

import {getOutlineColor, getShadowColor} from './colors';
import type {Point} from './geometry';

/** SVG markup. An array is painted in order, and `false` or `undefined` paints nothing. */
export type Markup = string | false | undefined | readonly Markup[];

export const OUTLINE_WIDTH = 2.4;
const SHADOW_OFFSET = '-4 -4.5';

export function joinMarkup(markup: Markup): string {
  if (typeof markup === 'string') {
    return markup;
  }
  return markup ? markup.map(joinMarkup).join('') : '';
}

export function createDocument(
  width: number,
  height: number,
  content: Markup,
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" stroke-linecap="round" stroke-linejoin="round">${joinMarkup(content)}</svg>`;
}

export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  /** Degrees clockwise. */
  angle?: number;
  isMirrored?: boolean;
}

export function placeGroup(
  {x = 0, y = 0, scale = 1, angle = 0, isMirrored = false}: Placement,
  ...content: Markup[]
): string {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${isMirrored ? -scale : scale} ${scale})">${joinMarkup(content)}</g>`;
}

/** Paints `content` and its mirror image about x = 0. */
export function drawSymmetric(...content: Markup[]): string {
  return joinMarkup([content, placeGroup({isMirrored: true}, content)]);
}

export function fadeGroup(opacity: number, ...content: Markup[]): string {
  return `<g opacity="${opacity}">${joinMarkup(content)}</g>`;
}

export function clipGroup(path: string, ...content: Markup[]): string {
  // The id is a hash of the path, so output is reproducible and equal ids define equal clips.
  const id = `clip-${createHash('sha1').update(path).digest('hex').slice(0, 10)}`;
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${joinMarkup(content)}</g>`;
}

/** Clockwise, like the other closed paths here, so that concatenated paths fill as their union. */
export function createEllipsePath(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): string {
  const arc = `a${radiusX} ${radiusY} 0 1 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export type Circle = readonly [x: number, y: number, radius: number];

export function createCirclesPath(circles: readonly Circle[]): string {
  return circles
    .map(([x, y, radius]) => createEllipsePath(x, y, radius))
    .join('');
}

export function createRectPath(
  x: number,
  y: number,
  width: number,
  height: number,
  cornerRadius = 0,
): string {
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  const arc = `a${radius} ${radius} 0 0 1`;
  return `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}V${y + height - radius}${arc} ${-radius} ${radius}H${x + radius}${arc} ${-radius} ${-radius}V${y + radius}${arc} ${radius} ${-radius}Z`;
}

export function createPolylinePath(...points: Point[]): string {
  return `M${points.map(point => point.join(' ')).join('L')}`;
}

export function fillPath(path: string, color: string): string {
  return `<path d="${path}" fill="${color}"/>`;
}

export function fillCircle(
  x: number,
  y: number,
  radius: number,
  color: string,
): string {
  return fillPath(createEllipsePath(x, y, radius), color);
}

export function fillEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  color: string,
): string {
  return fillPath(createEllipsePath(x, y, radiusX, radiusY), color);
}

export function fillRect(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
  cornerRadius = 0,
): string {
  return fillPath(createRectPath(x, y, width, height, cornerRadius), color);
}

export function strokePath(
  path: string,
  color: string,
  width: number,
  lineCap: 'round' | 'butt' = 'round',
): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="${lineCap}" stroke-linejoin="round"/>`;
}

/** Paints the outline of `path`. A fill painted afterward hides its inner half. */
export function strokeOutline(path: string, color: string): string {
  return strokePath(path, getOutlineColor(color), 2 * OUTLINE_WIDTH);
}

/** Paints an outlined shape without a shadow. */
export function drawFlatPath(path: string, color: string): string {
  return strokeOutline(path, color) + fillPath(path, color);
}

/** Paints an outlined, shaded shape. `details` are clipped to it. */
export function drawPath(
  path: string,
  color: string,
  ...details: Markup[]
): string {
  const litArea = `<path d="${path}" fill="${color}" transform="translate(${SHADOW_OFFSET})"/>`;
  return (
    strokeOutline(path, color) +
    fillPath(path, getShadowColor(color)) +
    clipGroup(path, litArea, details)
  );
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
  cornerRadius = 5,
): string {
  return drawPath(createRectPath(x, y, width, height, cornerRadius), color);
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  color: string,
): string {
  return drawPath(createEllipsePath(x, y, radius), color);
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  color: string,
): string {
  return drawPath(createEllipsePath(x, y, radiusX, radiusY), color);
}

/** Paints an outlined line with round ends: a limb, a pole, a handle. */
export function drawTube(path: string, color: string, width: number): string {
  return (
    strokePath(path, getOutlineColor(color), width + 2 * OUTLINE_WIDTH) +
    strokePath(path, color, width)
  );
}
