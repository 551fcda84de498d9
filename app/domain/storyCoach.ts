import type {LessonReference} from './academy';

const MIN_DESCRIBING_PER_COACHING_SENTENCE = 4;
const MAX_COACHING_SENTENCE_COUNT = 1;
/** A shorter draft is not checked for the ratio: its description may still follow. */
const MIN_SENTENCE_COUNT_FOR_RATIO = 3;
const MAX_WORDS_PER_SENTENCE = 20;

/** The Academy lesson that explains each rule. */
export const RULE_LESSONS = {
  secondPerson: {moduleId: 'voice', lessonId: 'point-of-view'},
  demand: {moduleId: 'voice', lessonId: 'no-demands'},
  judgment: {moduleId: 'voice', lessonId: 'no-judgments'},
  compliance: {moduleId: 'balance', lessonId: 'real-options'},
  tooManyInstructions: {moduleId: 'balance', lessonId: 'four-to-one'},
  absolute: {moduleId: 'clarity', lessonId: 'room-for-change'},
  idiom: {moduleId: 'clarity', lessonId: 'literal-words'},
  longSentence: {moduleId: 'clarity', lessonId: 'one-idea'},
} satisfies Record<string, LessonReference>;

export type StoryRule = keyof typeof RULE_LESSONS;

export interface StoryHint {
  rule: StoryRule;
  lesson: LessonReference;
  /** The first word, phrase or sentence that triggered the rule. */
  excerpt: string;
  /** Ascending indexes of the pages that triggered the rule. */
  pageIndexes: number[];
}

interface Excerpt {
  text: string;
  pageIndex: number;
}

function buildPhrasePattern(phrases: string[]): RegExp {
  return new RegExp(`\\b(?:${phrases.join('|')})\\b`, 'i');
}

const PHRASE_PATTERNS: [StoryRule, RegExp][] = [
  ['secondPerson', buildPhrasePattern(['(?<!thank )you(?:rs?|rself)?'])],
  [
    'demand',
    buildPhrasePattern([
      "should(?:n't)?",
      "must(?:n't)?",
      'ought to',
      'supposed to',
      'had better',
      "(?<!(?:not|n't) )(?:have|has) to",
    ]),
  ],
  [
    'judgment',
    buildPhrasePattern([
      'bad(?:ly)?',
      'naughty',
      'rude',
      'lazy',
      'stupid',
      'selfish',
      'inappropriate',
      'misbehav\\w+',
      'tantrums?',
      '(?:good|big) (?:boy|girl)s?',
    ]),
  ],
  [
    'compliance',
    buildPhrasePattern([
      'eye contact',
      'quiet hands',
      'hands (?:quiet|still)',
      'look \\w+ in the eyes?',
      "look (?:at|in|into) [\\w' ]{1,20} eyes",
      '(?:stop|no) (?:stimming|flapping|rocking)',
      "do (?:as|what) I(?: am|'m) told",
      'obey',
    ]),
  ],
  ['absolute', buildPhrasePattern(['always', 'never', 'every time'])],
  [
    'idiom',
    buildPhrasePattern([
      'piece of cake',
      'in no time',
      'in a (?:sec|second|jiffy)',
      'butterflies in',
      'hold \\w+ horses',
      '(?:keep|keeps|lose|loses) \\w+ cool',
      'hang in there',
      'keeps? an eye on',
      'over the moon',
      'under the weather',
      'cats and dogs',
    ]),
  ],
];

const INSTRUCTION_VERBS =
  '(?:ask|behave|breathe|calm|choose|count|cover|follow|hold|keep|line up|listen|' +
  'look|put|raise|remember|say|share|show|sit|stand|stay|stop|take|tell|try|use|' +
  'wait|walk|wear|be (?:brave|calm|gentle|good|kind|nice|quiet|still))\\b';

const COACHING_PATTERNS = [
  // An imperative: "Sit down.", "Then wait.", "Don't run.", "No hitting."
  new RegExp(
    `^(?:(?:always|first|next|now|then),? )?${INSTRUCTION_VERBS}(?! (?:is|means|signs?)\\b)`,
    'i',
  ),
  /^(?:please|do not|don't|never|no (?!\w*thing)\w+ing)\b/i,
  // A suggestion or promise: "I can ask.", "I will not run."
  new RegExp(
    `\\b(?:I|we|you)(?:'ll| will| can| may) (?:(?:also|always) )?${INSTRUCTION_VERBS}`,
    'i',
  ),
  /\b(?:I|we|you) (?:will not|will never|won't)\b/i,
  // An obligation: "Sam must wait.", "I need to listen."
  /\b(?:should|must)(?:n't)?\b/i,
  /(?<!if )\b(?:I|we|you) (?:need|have) to\b/i,
];

/**
 * Splits pages into sentences. Quoted speech is blanked, since the rules
 * apply to the narration and not to what people in the story say.
 */
function splitSentences(pageTexts: string[]): Excerpt[] {
  return pageTexts.flatMap((pageText, pageIndex) =>
    pageText
      .replace(/’/g, "'")
      .replace(/["“][^"”]*?([.!?]?)["”]/g, '“…”$1')
      .replace(/\b(Dr|Mr|Mrs|Ms)\./g, '$1')
      .split(/[.!?]+(?:\s+|$)|\n/)
      .map(text => ({text: text.trim(), pageIndex}))
      .filter(({text}) => text !== ''),
  );
}

function findPhrases(sentences: Excerpt[], pattern: RegExp): Excerpt[] {
  return sentences.flatMap(({text, pageIndex}) => {
    const match = pattern.exec(text);
    return match ? [{text: match[0], pageIndex}] : [];
  });
}

function findExcessInstructions(sentences: Excerpt[]): Excerpt[] {
  const coaching = sentences.filter(({text}) =>
    COACHING_PATTERNS.some(pattern => pattern.test(text)),
  );
  const describingCount = sentences.length - coaching.length;
  const lacksDescription =
    sentences.length >= MIN_SENTENCE_COUNT_FOR_RATIO &&
    describingCount < MIN_DESCRIBING_PER_COACHING_SENTENCE * coaching.length;
  return coaching.length > MAX_COACHING_SENTENCE_COUNT || lacksDescription
    ? coaching
    : [];
}

function findLongSentences(sentences: Excerpt[]): Excerpt[] {
  return sentences.filter(
    ({text}) => text.split(/\s+/).length > MAX_WORDS_PER_SENTENCE,
  );
}

/**
 * Returns at most one hint for each rule that a draft departs from, in page
 * order, limited to one page if `onlyPageIndex` is given. The rules match
 * English word patterns, so a hint is advice and never a validation error.
 */
export function listStoryHints(
  pageTexts: string[],
  onlyPageIndex?: number,
): StoryHint[] {
  const sentences = splitSentences(pageTexts);

  const buildHints = (rule: StoryRule, allExcerpts: Excerpt[]): StoryHint[] => {
    const excerpts = allExcerpts.filter(
      ({pageIndex}) =>
        onlyPageIndex === undefined || pageIndex === onlyPageIndex,
    );
    const pageIndexes = [...new Set(excerpts.map(({pageIndex}) => pageIndex))];
    return excerpts.length === 0
      ? []
      : [
          {
            rule,
            lesson: RULE_LESSONS[rule],
            excerpt: excerpts[0].text,
            pageIndexes,
          },
        ];
  };

  return [
    ...PHRASE_PATTERNS.flatMap(([rule, pattern]) =>
      buildHints(rule, findPhrases(sentences, pattern)),
    ),
    ...buildHints('tooManyInstructions', findExcessInstructions(sentences)),
    ...buildHints('longSentence', findLongSentences(sentences)),
  ].sort((first, second) => first.pageIndexes[0] - second.pageIndexes[0]);
}
