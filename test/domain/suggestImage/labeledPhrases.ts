import path from 'node:path';

import type {ImageEntry} from '../../../app/domain/images';
import {suggestImage} from '../../../app/domain/suggestImage';
import starterIndex from '../../../assets/starter/index.json';
import {readTable, splitList} from '../../../tools/starter/readTable';

export interface PhraseResult {
  phrase: string;
  /** `none` when no image was suggested. */
  suggestedId: string;
  isCorrect: boolean;
}

/**
 * Runs `suggestImage` over the starter library on a model-labelled phrase set.
 * Do not tune against the held-out set: it estimates accuracy on new phrases.
 */
export function evaluatePhrases(set: 'tuning' | 'heldOut'): PhraseResult[] {
  const filePath = path.join(__dirname, `${set}Phrases.tsv`);
  return readTable(filePath, ['phrase', 'acceptedIds']).map(row => {
    const image = suggestImage(row.phrase, starterIndex as ImageEntry[]);
    const suggestedId = image?.id ?? 'none';
    const isCorrect = splitList(row.acceptedIds).includes(suggestedId);
    return {phrase: row.phrase, suggestedId, isCorrect};
  });
}
