import {readFileSync} from 'node:fs';
import path from 'node:path';

import {readTable, splitList} from '../starter/readTable';

/** A picture's description, shared by its Noto and OpenMoji drawings. */
export interface Emoji {
  label: string;
  hexcode: string;
  /** The hexcodes of the variants in which every person has one skin tone. */
  skinHexcodes: string[];
  subgroup: string;
  keywords: string[];
}

interface EmojibaseEntry {
  label: string;
  hexcode: string;
  subgroup?: number;
  tags?: string[];
  skins?: {hexcode: string; tone: number | number[]}[];
}

interface OpenMojiEntry {
  annotation: string;
  hexcode: string;
  group: string;
  subgroups: string;
  skintone: string | number;
  openmoji_tags: string;
}

/** Flags are political, and the other two subgroups are parts of emoji. */
const EXCLUDED_SUBGROUPS = /flag|skin-tone|hair-style/;

/** OpenMoji's other extras are logos, flags and interface icons. */
const OPENMOJI_EXTRA_SUBGROUPS = new Set([
  'animals-nature',
  'climate-environment',
  'emergency',
  'food-drink',
  'gardening',
  'healthcare',
  'objects',
  'people',
  'smileys-emotion',
  'travel-places',
]);

function readLines(fileName: string): string[] {
  const text = readFileSync(path.join(__dirname, fileName), 'utf8');
  return text.trim().split(/\r?\n/);
}

function readPackageJson<Value>(specifier: string): Value {
  return JSON.parse(readFileSync(require.resolve(specifier), 'utf8'));
}

/** Reads every standard emoji, unfiltered. */
export function readStandardEmoji(): Emoji[] {
  const {subgroups} = readPackageJson<{subgroups: Record<number, string>}>(
    'emojibase-data/meta/groups.json',
  );
  return readPackageJson<EmojibaseEntry[]>('emojibase-data/en/data.json').map(
    ({label, hexcode, subgroup, tags = [], skins = []}) => ({
      label,
      hexcode,
      skinHexcodes: skins
        .filter(skin => typeof skin.tone === 'number')
        .map(skin => skin.hexcode),
      // Only the regional indicators, the letters of flags, have no subgroup.
      subgroup: subgroup === undefined ? 'flag' : subgroups[subgroup],
      keywords: tags,
    }),
  );
}

/** Reads the pictures that OpenMoji adds to the standard, unfiltered. */
export function readOpenMojiExtras(): Emoji[] {
  return readPackageJson<OpenMojiEntry[]>('openmoji/data/openmoji.json')
    .filter(
      entry =>
        entry.group === 'extras-openmoji' &&
        OPENMOJI_EXTRA_SUBGROUPS.has(entry.subgroups) &&
        entry.skintone === '',
    )
    .map(entry => ({
      label: entry.annotation,
      hexcode: entry.hexcode,
      skinHexcodes: [],
      subgroup: entry.subgroups,
      keywords: splitList(entry.openmoji_tags),
    }));
}

export const excludedLabels = new Set(
  readTable(path.join(__dirname, 'exclusions.tsv'), ['label', 'reason']).map(
    row => row.label,
  ),
);

/** Drops the pictures and the keywords that do not suit children. */
export function filterEmoji(emojiList: Emoji[]): Emoji[] {
  const excludedKeywords = new Set(readLines('excludedKeywords.txt'));
  return emojiList
    .filter(
      ({label, subgroup}) =>
        !excludedLabels.has(label) && !EXCLUDED_SUBGROUPS.test(subgroup),
    )
    .map(emoji => ({
      ...emoji,
      keywords: emoji.keywords.filter(
        keyword => !excludedKeywords.has(keyword.toLowerCase()),
      ),
    }));
}
