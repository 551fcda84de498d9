import {joinStems} from './phraseIndex';
import {
  getRole,
  isContentRole,
  listBaseForms,
  readWords,
  type Word,
  type WordRole,
} from './words';

export interface CaptionWord extends Word {
  baseForms: string[];
  /** The number of content words before this one. */
  position: number;
  sentenceIndex: number;
  /** True for "run" in "do not run". */
  isNegated: boolean;
  /** True for "Dad" in "read with Dad". */
  isDetail: boolean;
  /** True for "banana" in "banana bread". */
  isModifier: boolean;
}

export interface Caption {
  text: string;
  words: CaptionWord[];
}

/** An inflected word keeps the role of its base form: "eating" is general. */
function getInflectedRole({role}: Word, baseForms: string[]): WordRole {
  const baseRole = baseForms.map(getRole).find(other => other !== 'specific');
  return role === 'specific' ? (baseRole ?? role) : role;
}

/** Marks each word of `text` with the part that it plays in its clause. */
export function parseCaption(text: string): Caption {
  const words = readWords(text);
  let position = 0;
  let sentenceIndex = 0;
  let isNegated = false;
  let isDetail = false;
  let hasSpecificAction = false;

  const captionWords = words.map((word, index): CaptionWord => {
    const baseForms = listBaseForms(word.stem);
    const role = getInflectedRole(word, baseForms);
    const nextRole = words[index + 1]?.role;
    const captionWord = {
      stem: word.stem,
      role,
      baseForms,
      position,
      sentenceIndex,
      isNegated,
      // After a general verb, "blocks" in "play with blocks" is the subject.
      isDetail: isDetail && (hasSpecificAction || role !== 'specific'),
      isModifier: role === 'specific' && nextRole === 'specific',
    };

    if (isContentRole(role)) {
      position += 1;
      hasSpecificAction ||= role !== 'general';
    } else if (role === 'negation') {
      isNegated = true;
    } else if (role === 'punctuation') {
      isNegated = false;
      sentenceIndex += /[.!?]/.test(word.stem) ? 1 : 0;
    } else if (role === 'preposition') {
      isNegated &&= word.stem !== 'but';
      isDetail = position > 0;
    }
    return captionWord;
  });
  return {text: joinStems(words), words: captionWords};
}
