import type {Caption, CaptionWord} from './caption';
import type {Phrase} from './phraseIndex';
import {isContentRole, type Word, type WordRole} from './words';

const ROLE_WEIGHTS: Partial<Record<WordRole, number>> = {
  specific: 1,
  general: 0.7,
  ambiguous: 0.6,
  filler: 0.1,
};
const FUNCTION_WORD_WEIGHT = 0.3;

const SOURCE_FACTORS: Record<Phrase['source'], number> = {
  name: 1,
  keyword: 0.9,
  nameSuffix: 0.9,
};
const INFLECTED_FACTOR = 0.85;
const DETAIL_FACTOR = 0.65;
const MODIFIER_FACTOR = 0.9;
/** Between equal matches, the earlier one is more likely the subject. */
const POSITION_DECAY = 0.99;

const OPTIONAL_VERB_BONUS = 0.12;
const VERBATIM_BONUS = 0.1;
/** The most content words that may stand between the words of a phrase. */
const MAX_GAP = 1;

function isFormOf(captionWord: CaptionWord, {stem}: Word): boolean {
  return captionWord.stem === stem || captionWord.baseForms.includes(stem);
}

/** Returns a caption word for each required word, or null if one is missing. */
function findMatches(phrase: Phrase, caption: Caption): CaptionWord[] | null {
  const allowsNegated = phrase.requiredWords.some(
    ({role}) => role === 'negation',
  );
  const matches: CaptionWord[] = [];
  for (const word of phrase.requiredWords) {
    const match = caption.words.find(
      candidate =>
        isFormOf(candidate, word) &&
        (allowsNegated || !candidate.isNegated) &&
        !matches.includes(candidate),
    );
    if (!match) {
      return null;
    }
    matches.push(match);
  }
  return matches;
}

function areAdjacent(matches: CaptionWord[]): boolean {
  const positions = matches.map(({position}) => position);
  const span = Math.max(...positions) - Math.min(...positions) + 1;
  return (
    span <= matches.length + MAX_GAP &&
    matches.every(
      ({sentenceIndex}) => sentenceIndex === matches[0].sentenceIndex,
    )
  );
}

function coversCaption(matches: CaptionWord[], caption: Caption): boolean {
  return caption.words.every(
    word =>
      matches.includes(word) ||
      !(isContentRole(word.role) || word.role === 'particle'),
  );
}

/** Whether the phrase's words mean the same thing in any caption. */
function isUnambiguous({requiredWords, source}: Phrase): boolean {
  const roles = requiredWords.map(({role}) => role).filter(isContentRole);
  return (
    source !== 'nameSuffix' &&
    (roles.length > 1 || roles.some(role => role !== 'ambiguous'))
  );
}

function scoreWords(phrase: Phrase, matches: CaptionWord[]): number {
  const contentCount = matches.filter(({role}) => isContentRole(role)).length;
  const wordScores = matches.map((match, index) => {
    // A second word settles the sense of an ambiguous one: "wash hands".
    const isSettled = match.role === 'ambiguous' && contentCount > 1;
    const weight = ROLE_WEIGHTS[isSettled ? 'specific' : match.role];
    const isInflected = match.stem !== phrase.requiredWords[index].stem;
    return (
      (weight ?? FUNCTION_WORD_WEIGHT) *
      (isInflected ? INFLECTED_FACTOR : 1) *
      (match.isDetail ? DETAIL_FACTOR : 1)
    );
  });
  return wordScores.reduce((total, score) => total + score);
}

/** Returns how well `phrase` names what `caption` is about; 0 is no match. */
export function scorePhrase(phrase: Phrase, caption: Caption): number {
  const matches = findMatches(phrase, caption);
  const isVerbatim =
    phrase.text.includes(' ') &&
    ` ${caption.text} `.includes(` ${phrase.text} `);
  if (!matches || !(isVerbatim || areAdjacent(matches))) {
    return 0;
  }
  const isOnlyContent =
    coversCaption(matches, caption) &&
    (phrase.text === caption.text ||
      matches.some(({role}) => isContentRole(role)));
  if (!(isUnambiguous(phrase) || isVerbatim || isOnlyContent)) {
    return 0;
  }

  let score = scoreWords(phrase, matches) + (isVerbatim ? VERBATIM_BONUS : 0);
  for (const verb of phrase.optionalVerbs) {
    const isPresent = caption.words.some(word => isFormOf(word, verb));
    score += isPresent ? OPTIONAL_VERB_BONUS : -OPTIONAL_VERB_BONUS / 2;
  }
  return (
    score *
    SOURCE_FACTORS[phrase.source] *
    (matches.every(({isModifier}) => isModifier) ? MODIFIER_FACTOR : 1) *
    POSITION_DECAY ** matches[0].position
  );
}
