import type {ImageEntry} from '../images';
import {
  isContentRole,
  listBaseForms,
  readWords,
  type Word,
  type WordRole,
} from './words';

/** One way to name an image: its name, a keyword or the end of an own name. */
export interface Phrase {
  imageIndex: number;
  source: 'name' | 'keyword' | 'nameSuffix';
  /** Every stem in order, filler included. */
  text: string;
  /** A caption must contain all of these, in any order. */
  requiredWords: Word[];
  optionalVerbs: Word[];
}

export interface PhraseIndex {
  /** Each phrase is listed under one of its required words. */
  phrasesByStem: Map<string, Phrase[]>;
  /** The indexes of the caregiver's images, by `getNameKey`. */
  ownIndexesByName: Map<string, number>;
}

const REQUIRED_FUNCTION_ROLES: WordRole[] = [
  'particle',
  'negation',
  'number',
  'qualifier',
];

export function joinStems(words: Word[]): string {
  return words.map(({stem}) => stem).join(' ');
}

function isRequired({role}: Word): boolean {
  return isContentRole(role) || REQUIRED_FUNCTION_ROLES.includes(role);
}

/** Returns a key that "Bath" and "Take a bath" share. */
export function getNameKey(name: string): string {
  return joinStems(readWords(name).filter(isRequired));
}

function createPhrase(
  imageIndex: number,
  source: Phrase['source'],
  words: Word[],
): Phrase {
  const hasContent = words.some(({role}) => isContentRole(role));
  return {
    imageIndex,
    source,
    text: joinStems(words),
    requiredWords: hasContent ? words.filter(isRequired) : words,
    optionalVerbs: words.filter(({role}) => hasContent && role === 'lightVerb'),
  };
}

/**
 * Caregivers name their pictures freely and give no keywords, so "Sam brushing
 * teeth" is also indexed as "brushing teeth", "brush teeth" and "teeth".
 */
function listNameSuffixes(words: Word[]): Word[][] {
  return words.flatMap((word, index) => {
    const rest = words.slice(index + 1);
    const stems = new Set([word.stem, ...listBaseForms(word.stem)]);
    return isContentRole(word.role)
      ? [...stems].map(stem => [{...word, stem}, ...rest])
      : [];
  });
}

function listPhrases(image: ImageEntry, imageIndex: number): Phrase[] {
  const name = readWords(image.name);
  const suffixes = image.kind === 'own' ? listNameSuffixes(name) : [];
  return [
    createPhrase(imageIndex, 'name', name),
    ...image.keywords.map(keyword =>
      createPhrase(imageIndex, 'keyword', readWords(keyword)),
    ),
    ...suffixes.map(words => createPhrase(imageIndex, 'nameSuffix', words)),
  ];
}

export function createPhraseIndex(images: readonly ImageEntry[]): PhraseIndex {
  const phrasesByStem = new Map<string, Phrase[]>();
  for (const phrase of images.flatMap(listPhrases)) {
    const {requiredWords} = phrase;
    const keyWord =
      requiredWords.find(({role}) => isContentRole(role)) ?? requiredWords[0];
    if (keyWord) {
      const phrases = phrasesByStem.get(keyWord.stem) ?? [];
      phrases.push(phrase);
      phrasesByStem.set(keyWord.stem, phrases);
    }
  }

  const ownIndexesByName = new Map<string, number>();
  images.forEach((image, imageIndex) => {
    const name = image.kind === 'own' ? getNameKey(image.name) : '';
    if (name !== '' && !ownIndexesByName.has(name)) {
      ownIndexesByName.set(name, imageIndex);
    }
  });
  return {phrasesByStem, ownIndexesByName};
}
