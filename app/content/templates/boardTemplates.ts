import type {ChoiceBoard} from '../../domain/records';
import {
  BUNDLED_UPDATED_AT,
  buildEntries,
  type EntrySource,
} from '../bundledEntries';

function defineBoard(
  id: string,
  title: string,
  options: EntrySource[],
): ChoiceBoard {
  return {
    id,
    kind: 'board',
    title,
    learnerId: null,
    entries: buildEntries(id, options),
    updatedAt: BUNDLED_UPDATED_AT,
  };
}

export const BOARD_TEMPLATES: ChoiceBoard[] = [
  defineBoard('board-snack', 'Snack time', [
    ['apple', 'Apple'],
    ['banana', 'Banana'],
    ['crackers', 'Crackers'],
    ['yogurt', 'Yogurt'],
    ['cheese', 'Cheese'],
    ['cookie', 'Cookie'],
  ]),
  defineBoard('board-play', 'Play time', [
    ['blocks', 'Blocks'],
    ['bubbles', 'Bubbles'],
    ['play-dough', 'Play dough'],
    ['read', 'Books'],
    ['music', 'Music'],
    ['tablet', 'Tablet'],
  ]),
  defineBoard('board-outside', 'Playing outside', [
    ['swing', 'Swing'],
    ['slide', 'Slide'],
    ['play-ball', 'Ball'],
    ['sandbox', 'Sandbox'],
  ]),
  defineBoard('board-break', 'What helps me', [
    ['take-a-break', 'Quiet place'],
    ['ear-defenders', 'Ear defenders'],
    ['deep-breath', 'Slow breaths'],
    ['trampoline', 'Jump'],
    ['walk', 'Walk'],
    ['hug', 'Hug'],
  ]),
];
