import {readFileSync} from 'node:fs';
import iconsByHexcode from '@iconify-json/noto/chars.json';

interface IconSet {
  icons: Record<string, {body: string} | undefined>;
  width: number;
  height: number;
}

export const NOTO_ATTRIBUTION = 'Noto Emoji by Google, Apache 2.0';

// An import would make tsc infer a type for 25 MB of JSON.
const iconSet: IconSet = JSON.parse(
  readFileSync(require.resolve('@iconify-json/noto/icons.json'), 'utf8'),
);

export function readNotoSvg(iconName: string): Buffer {
  const icon = iconSet.icons[iconName];
  if (!icon) {
    throw new Error(`@iconify-json/noto has no icon named "${iconName}".`);
  }
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${iconSet.width} ${iconSet.height}">${icon.body}</svg>`,
  );
}

const hexcodesByIcon = new Map(
  Object.entries(iconsByHexcode).map(([hexcode, icon]) => [icon, hexcode]),
);

/** Returns the emoji character that the icon draws. */
export function getNotoCharacter(iconName: string): string {
  const hexcode = hexcodesByIcon.get(iconName);
  if (!hexcode) {
    throw new Error(`@iconify-json/noto has no character for "${iconName}".`);
  }
  return String.fromCodePoint(
    ...hexcode.split('-').map(code => parseInt(code, 16)),
  );
}
