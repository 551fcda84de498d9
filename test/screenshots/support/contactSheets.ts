import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import {PROJECT_DIRECTORY} from '../../../dev/scripts/environment';

export interface Capture {
  filePath: string;
  label: string;
  sheetName: string;
  viewportWidth: number;
}

/** The type of the test annotation that carries a `Capture` from a worker to the reporter. */
export const CAPTURE_ANNOTATION = 'capture';
export const SCREENSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

const SHEET_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, 'sheets');
const COLUMN_COUNT = 5;
const CAPTURES_PER_SHEET = 2 * COLUMN_COUNT;
const MAX_CELL_WIDTH = 600;
const LABEL_HEIGHT = 32;
const GAP = 12;
const BACKGROUND = '#3a3f47';

async function renderCell({
  filePath,
  label,
  viewportWidth,
}: Capture): Promise<Buffer> {
  const {data, info} = await sharp(filePath)
    .resize({width: Math.min(viewportWidth, MAX_CELL_WIDTH)})
    .extend({top: LABEL_HEIGHT, background: BACKGROUND})
    .toBuffer({resolveWithObject: true});
  const labelSvg = `<svg width="${info.width}" height="${LABEL_HEIGHT}">
    <text y="22" font-family="sans-serif" font-size="17" fill="white"><![CDATA[${label}]]></text>
  </svg>`;
  return sharp(data)
    .composite([{input: Buffer.from(labelSvg), top: 0, left: 0}])
    .toBuffer();
}

async function writeSheet(captures: Capture[], sheetPath: string) {
  const cells = await Promise.all(captures.map(renderCell));
  const across = Math.min(COLUMN_COUNT, cells.length);
  // sharp joins two images or more.
  const sheet =
    cells.length === 1
      ? sharp(cells[0])
      : sharp(cells, {join: {across, shim: GAP, background: BACKGROUND}});
  await sheet.png().toFile(sheetPath);
}

/** Writes screenshots/sheets/<sheetName>-<number>.png and returns the paths. */
export async function writeContactSheets(
  captures: Capture[],
): Promise<string[]> {
  const sheetPaths: string[] = [];
  for (const [sheetName, group] of Map.groupBy(
    captures,
    capture => capture.sheetName,
  )) {
    await mkdir(SHEET_DIRECTORY, {recursive: true});
    for (let start = 0; start < group.length; start += CAPTURES_PER_SHEET) {
      const sheetNumber = start / CAPTURES_PER_SHEET + 1;
      const sheetPath = path.join(
        SHEET_DIRECTORY,
        `${sheetName}-${sheetNumber}.png`,
      );
      await writeSheet(
        group.slice(start, start + CAPTURES_PER_SHEET),
        sheetPath,
      );
      sheetPaths.push(sheetPath);
    }
  }
  return sheetPaths;
}
