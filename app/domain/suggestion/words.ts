import {tokenizeText} from '../search/tokenize';
import {
  AMBIGUOUS_WORDS,
  FILLER_WORDS,
  GENERAL_WORDS,
  IRREGULAR_VERBS,
  LIGHT_VERBS,
  NEGATIONS,
  PARTICLES,
  PREPOSITIONS,
  QUALIFIERS,
  stemNoun,
  SYNONYMS,
  UNINFLECTED_WORDS,
} from './vocabulary';

export type WordRole =
  | 'filler'
  | 'qualifier'
  | 'preposition'
  | 'punctuation'
  | 'number'
  | 'negation'
  | 'particle'
  | 'lightVerb'
  | 'ambiguous'
  | 'general'
  | 'specific';

export interface Word {
  /** The singular of the word, or of its entry in `SYNONYMS`. */
  stem: string;
  role: WordRole;
}

const ROLES_BY_WORD_SET: [Set<string>, WordRole][] = [
  [FILLER_WORDS, 'filler'],
  [QUALIFIERS, 'qualifier'],
  [PREPOSITIONS, 'preposition'],
  [NEGATIONS, 'negation'],
  [PARTICLES, 'particle'],
  [LIGHT_VERBS, 'lightVerb'],
  [AMBIGUOUS_WORDS, 'ambiguous'],
  [GENERAL_WORDS, 'general'],
];

export function getRole(stem: string): WordRole {
  if (/^\d+([ap]m)?$/.test(stem)) {
    return 'number';
  }
  if (!/[\p{L}\p{Extended_Pictographic}]/u.test(stem)) {
    return 'punctuation';
  }
  const entry = ROLES_BY_WORD_SET.find(([words]) => words.has(stem));
  return entry ? entry[1] : 'specific';
}

export function isContentRole(role: WordRole): boolean {
  return role === 'specific' || role === 'general' || role === 'ambiguous';
}

export function readWords(text: string): Word[] {
  const tokens = tokenizeText(text.replace(/n['’]t\b/gi, ' not'));
  return tokens
    .filter(token => token !== "'")
    .map(token => {
      const singular = stemNoun(token);
      const stem = SYNONYMS.get(singular) ?? singular;
      return {stem, role: getRole(stem)};
    });
}

/**
 * Lists what `stem` may be a form of: "swimming" gives "swim", and "bathtime"
 * gives "bath". Candidates that are not words match nothing.
 */
export function listBaseForms(stem: string): string[] {
  const irregularBase = IRREGULAR_VERBS.get(stem);
  if (irregularBase) {
    return [irregularBase];
  }
  const root = stem.replace(/(ing|ed|time)$/, '');
  if (root === stem || root.length < 2 || UNINFLECTED_WORDS.has(stem)) {
    return [];
  }
  return [
    root,
    `${root}e`,
    root.replace(/(.)\1$/, '$1'),
    root.replace(/i$/, 'y'),
  ]
    .filter(form => form.length > 2)
    .map(stemNoun)
    .map(form => SYNONYMS.get(form) ?? form);
}
