import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import notoIconsByCode from '@iconify-json/noto/chars.json';

import type {ImageEntry} from '../../app/domain/images';
import starterIndex from '../../assets/starter/index.json';
import {listPhotoSources} from '../photos/photos';
import {encodeWebp} from '../starter/encodeWebp';
import type {ImageSource} from '../starter/imageSource';
import {NOTO_ATTRIBUTION, readNotoSvg} from '../starter/noto';
import {splitList} from '../starter/readTable';
import {symbolRows} from '../starter/symbols';
import {
  filterEmoji,
  readOpenMojiExtras,
  readStandardEmoji,
  type Emoji,
} from './emoji';

const OWN_ATTRIBUTION = 'Illustration by Steplight';
const OPENMOJI_ATTRIBUTION = 'OpenMoji (openmoji.org), CC BY-SA 4.0';
const STARTER_DIRECTORY = path.join(__dirname, '../../assets/starter');
const OPENMOJI_DIRECTORY = path.join(
  path.dirname(require.resolve('openmoji/package.json')),
  'color/svg',
);

/** OpenMoji fills whole figures with the skin tone, so they look unclothed. */
const UNCLOTHED_SUBGROUPS = /^(person-(activity|sport|resting)|family)$/;

/** The first pattern that matches an emoji's subgroup gives its tag. */
const TAG_PATTERNS: [RegExp, string][] = [
  [/^animal/, 'animals'],
  [/^(food|drink|dishware)/, 'food'],
  [/^(face|heart|emotion|smileys)/, 'feeling'],
  [/^(sport|game|arts|music|person-sport)/, 'play'],
  [/^(person|people|family)/, 'people'],
  [/^(place|travel)/, 'place'],
  [/^transport/, 'transport'],
  [/^(plant|gardening|climate)/, 'nature'],
  [/^sky-weather/, 'weather'],
  [/^clothing/, 'clothes'],
  [/^(medical|healthcare|body-parts)/, 'health'],
  [/^(household|tool)/, 'home'],
  [/^(book-paper|writing|science|math)/, 'school'],
  [/^event/, 'holidays'],
];

/** The two packages disagree on variation selectors and leading zeros. */
function normalizeHexcode(hexcode: string): string {
  return hexcode.toLowerCase().replace(/-fe0f|^0+/g, '');
}

const notoIcons = new Map(
  Object.entries(notoIconsByCode).map(([code, icon]) => [
    normalizeHexcode(code),
    icon,
  ]),
);
const symbolsByIcon = new Map(symbolRows.map(row => [row.icon, row]));

/** Spreads the skin tones over the people, so that none is emoji yellow. */
function selectHexcode(emoji: Emoji, toneIndex: number): string {
  const {hexcode, skinHexcodes} = emoji;
  return skinHexcodes.length > 0
    ? skinHexcodes[toneIndex % skinHexcodes.length]
    : hexcode;
}

function createEntry(
  idPrefix: string,
  emoji: Emoji,
  attribution: string,
): ImageEntry {
  const code = normalizeHexcode(emoji.hexcode);
  const symbol = symbolsByIcon.get(notoIcons.get(code) ?? '');
  const tag = TAG_PATTERNS.find(([pattern]) => pattern.test(emoji.subgroup));
  const label = emoji.label.replace(/^keycap: /, 'number ');
  const synonyms = symbol
    ? [symbol.name.toLowerCase(), ...splitList(symbol.keywords)]
    : [];
  return {
    id: `${idPrefix}-${code}`,
    name: label[0].toUpperCase() + label.slice(1),
    tags: tag ? [tag[1]] : [],
    keywords: [...new Set([...synonyms, ...emoji.keywords])],
    kind: 'illustration',
    attribution,
  };
}

function listBundledSources(): ImageSource[] {
  return (starterIndex as ImageEntry[]).map(entry => ({
    entry: {...entry, attribution: entry.attribution ?? OWN_ATTRIBUTION},
    renderWebp: async () =>
      readFileSync(path.join(STARTER_DIRECTORY, `${entry.id}.webp`)),
  }));
}

function listNotoSources(emojiList: Emoji[]): ImageSource[] {
  return emojiList.flatMap((emoji, index) => {
    const icon = notoIcons.get(normalizeHexcode(selectHexcode(emoji, index)));
    if (icon === undefined || symbolsByIcon.has(icon)) {
      return [];
    }
    return {
      entry: createEntry('noto', emoji, NOTO_ATTRIBUTION),
      renderWebp: () => encodeWebp(readNotoSvg(icon)),
    };
  });
}

function listOpenMojiSources(emojiList: Emoji[]): ImageSource[] {
  return emojiList.flatMap((emoji, index) => {
    // The offset gives a person another tone than in the Noto drawing.
    const hexcode = selectHexcode(emoji, index + 2);
    const svgPath = path.join(OPENMOJI_DIRECTORY, `${hexcode}.svg`);
    if (UNCLOTHED_SUBGROUPS.test(emoji.subgroup) || !existsSync(svgPath)) {
      return [];
    }
    return {
      entry: createEntry('openmoji', emoji, OPENMOJI_ATTRIBUTION),
      renderWebp: () => encodeWebp(readFileSync(svgPath)),
    };
  });
}

/** Lists the catalog, most literal pictures first. */
export function listCatalogSources(): ImageSource[] {
  const standardEmoji = filterEmoji(readStandardEmoji());
  const extras = filterEmoji(readOpenMojiExtras());
  return [
    ...listBundledSources(),
    ...listPhotoSources('catalog'),
    ...listNotoSources(standardEmoji),
    ...listOpenMojiSources([...standardEmoji, ...extras]),
  ];
}
