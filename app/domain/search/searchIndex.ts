import {stemPlural, tokenizeText} from './tokenize';

export interface Searchable {
  name: string;
  tags?: readonly string[];
  keywords?: readonly string[];
}

/** A distinct token and the indexes of the records that contain it. */
interface Term {
  token: string;
  stem: string;
  nameRecordIndexes: number[];
  keywordRecordIndexes: number[];
}

export interface SearchIndex<Value extends Searchable> {
  records: readonly Value[];
  terms: Term[];
  nameTokenCounts: number[];
}

type TermMatch = 'whole' | 'partial';

/** Any match in a name outranks any match in a tag or keyword. */
const NAME_SCORES: Record<TermMatch, number> = {whole: 8, partial: 6};
const KEYWORD_SCORES: Record<TermMatch, number> = {whole: 2, partial: 1};

/** Thai, Lao, Myanmar, Khmer, kana and Han put no space between words. */
const UNSPACED_SCRIPT =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/;

/** Builds the index once per list of records; each search then reuses it. */
export function createSearchIndex<Value extends Searchable>(
  records: readonly Value[],
): SearchIndex<Value> {
  const termsByToken = new Map<string, Term>();
  const getTerm = (token: string): Term => {
    const term = termsByToken.get(token) ?? {
      token,
      stem: stemPlural(token),
      nameRecordIndexes: [],
      keywordRecordIndexes: [],
    };
    termsByToken.set(token, term);
    return term;
  };

  const nameTokenCounts: number[] = [];
  records.forEach(({name, tags = [], keywords = []}, recordIndex) => {
    const nameTokens = tokenizeText(name);
    nameTokenCounts.push(nameTokens.length);
    for (const token of nameTokens) {
      getTerm(token).nameRecordIndexes.push(recordIndex);
    }
    for (const token of tokenizeText([...tags, ...keywords].join(' '))) {
      getTerm(token).keywordRecordIndexes.push(recordIndex);
    }
  });
  return {records, terms: [...termsByToken.values()], nameTokenCounts};
}

/** Returns the best score of `token` for each record that it matches. */
function scoreToken(terms: Term[], token: string): Map<number, number> {
  const stem = stemPlural(token);
  const matchesInside = UNSPACED_SCRIPT.test(token);
  const scores = new Map<number, number>();
  const raiseScores = (recordIndexes: number[], score: number) => {
    for (const recordIndex of recordIndexes) {
      scores.set(recordIndex, Math.max(score, scores.get(recordIndex) ?? 0));
    }
  };

  for (const term of terms) {
    const isPartial = matchesInside
      ? term.token.includes(token)
      : term.token.startsWith(token);
    if (isPartial || term.stem === stem) {
      const match = term.stem === stem ? 'whole' : 'partial';
      raiseScores(term.nameRecordIndexes, NAME_SCORES[match]);
      raiseScores(term.keywordRecordIndexes, KEYWORD_SCORES[match]);
    }
  }
  return scores;
}

/**
 * Returns the records that match every word of `query`, best first. Equal
 * matches keep the order of the records, and a blank query returns them all.
 */
export function searchRecords<Value extends Searchable>(
  index: SearchIndex<Value>,
  query: string,
): Value[] {
  const tokens = tokenizeText(query);
  if (tokens.length === 0) {
    return [...index.records];
  }

  const tokenScores = tokens.map(token => scoreToken(index.terms, token));
  const matches: {recordIndex: number; score: number}[] = [];
  for (const recordIndex of tokenScores[0].keys()) {
    const scores = tokenScores.map(byRecord => byRecord.get(recordIndex) ?? 0);
    if (scores.every(score => score > 0)) {
      const isWholeName =
        index.nameTokenCounts[recordIndex] === tokens.length &&
        scores.every(score => score >= NAME_SCORES.partial);
      const sum = scores.reduce((total, score) => total + score);
      matches.push({recordIndex, score: isWholeName ? sum + 1 : sum});
    }
  }
  return matches
    .sort((a, b) => b.score - a.score || a.recordIndex - b.recordIndex)
    .map(({recordIndex}) => index.records[recordIndex]);
}
