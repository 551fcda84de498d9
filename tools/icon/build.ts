/** Writes the launcher, splash and notification icons to assets/app. */
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/app');
const CANVAS_SIZE = 1024;
const CENTER = CANVAS_SIZE / 2;
const BRAND_BLUE = '#0077b6';
const WHITE = '#ffffff';
const LIGHT_COLOR = '#ffc93c';
const LIGHT_CENTER = {x: 690, y: 330};
const RAY_ANGLES = [-90, -45, 0, 45, 90];

/** Three steps that rise to a light. */
function drawEmblem(lightColor: string): string {
  const {x, y} = LIGHT_CENTER;
  const rays = RAY_ANGLES.map(
    angle => `<path d="M0 -146V-176" transform="rotate(${angle})"/>`,
  ).join('');
  return `
    <path d="M196 824V756H392V628H588V500H792V824Z" fill="${WHITE}" stroke="${WHITE}" stroke-width="64" stroke-linejoin="round"/>
    <g transform="translate(${x} ${y})" stroke="${lightColor}" stroke-width="36" stroke-linecap="round">
      <circle r="102" fill="${lightColor}" stroke="none"/>${rays}
    </g>`;
}

function scaleAboutCenter(scale: number, content: string): string {
  return `<g transform="translate(${CENTER} ${CENTER}) scale(${scale}) translate(${-CENTER} ${-CENTER})">${content}</g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="${cornerRadius}" fill="${BRAND_BLUE}"/>`;
}

const ICONS = [
  // The App Store rejects an icon with an alpha channel.
  {
    fileName: 'icon.png',
    size: 1024,
    isOpaque: true,
    content:
      drawBackground(0) + scaleAboutCenter(0.94, drawEmblem(LIGHT_COLOR)),
  },
  // Android masks an adaptive icon to a circle of 61% of its width at the least.
  {
    fileName: 'adaptive-icon.png',
    size: 1024,
    isOpaque: false,
    content: scaleAboutCenter(0.62, drawEmblem(LIGHT_COLOR)),
  },
  {
    fileName: 'splash.png',
    size: 1024,
    isOpaque: false,
    content: drawBackground(228) + drawEmblem(LIGHT_COLOR),
  },
  // Android draws a notification icon from its alpha channel alone.
  {
    fileName: 'notification-icon.png',
    size: 96,
    isOpaque: false,
    content: scaleAboutCenter(1.3, drawEmblem(WHITE)),
  },
];

async function buildIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  for (const {fileName, size, isOpaque, content} of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${content}</svg>`;
    const image = sharp(Buffer.from(svg));
    await (isOpaque ? image.removeAlpha() : image)
      .png()
      .toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void buildIcons();
