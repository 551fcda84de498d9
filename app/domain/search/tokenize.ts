/**
 * Accents, Hebrew and Arabic vowel points, emoji presentation and skin tone
 * modifiers, and invisible characters. Indic and Thai marks are letters' parts
 * and stay.
 */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u05b0-\u05bc\u064b-\u0652\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}]/gu;

/** Characters that Unicode does not decompose into their plain form. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

const WORD_OR_SYMBOL = /[\p{L}\p{N}\p{M}]+|\S/gu;
const HYPHEN_BETWEEN_WORDS = /([\p{L}\p{N}])[-‐](?=[\p{L}\p{N}])/gu;

const IRREGULAR_PLURALS = new Map([
  ['children', 'child'],
  ['feet', 'foot'],
  ['geese', 'goose'],
  ['knives', 'knife'],
  ['leaves', 'leaf'],
  ['loaves', 'loaf'],
  ['men', 'man'],
  ['mice', 'mouse'],
  ['scarves', 'scarf'],
  ['shelves', 'shelf'],
  ['teeth', 'tooth'],
  ['tvs', 'tv'],
  ['wolves', 'wolf'],
  ['women', 'woman'],
]);

/** Folds case, accents, typographic quotes and whitespace, for comparison. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[ßæœøłđıς‘’“”]/g, character => PLAIN_FORMS[character])
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Splits `text` into normalized words and single symbols or emoji. A hyphen
 * inside a word separates like a space.
 */
export function tokenizeText(text: string): string[] {
  const words = normalizeText(text).replace(HYPHEN_BETWEEN_WORDS, '$1 ');
  return words.match(WORD_OR_SYMBOL) ?? [];
}

/**
 * Returns a key that the singular and the plural of an English `token` share.
 * It need not be a word: "cookie" and "cookies" both give "cooky".
 */
export function stemPlural(token: string): string {
  return (IRREGULAR_PLURALS.get(token) ?? token)
    .replace(/(..[^su])s$/, '$1')
    .replace(/(..)ie$/, '$1y')
    .replace(/(..[sxzo]|.[cs]h)e$/, '$1');
}
