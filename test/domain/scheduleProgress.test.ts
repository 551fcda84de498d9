import {createEntry} from '../../app/domain/items';
import {
  findFirstThenIndexes,
  indexProgress,
  summarizeProgress,
} from '../../app/domain/scheduleProgress';

function createSteps(statuses) {
  const entries = statuses.map((_, index) => createEntry(String(index)));
  const progress = statuses.map((status, index) => ({
    entryId: String(index),
    status,
    choice: null,
    changedAt: '',
  }));
  return [entries, indexProgress(progress)] as const;
}

test('a crossed-out step is neither current nor counted', () => {
  expect(
    summarizeProgress(...createSteps(['done', 'skipped', 'open'])),
  ).toEqual({doneCount: 1, totalCount: 2, currentIndex: 2});
});

test.each([
  [
    ['open', 'open', 'open'],
    [0, 1],
  ],
  [
    ['done', 'open', 'skipped', 'open'],
    [1, 3],
  ],
  [
    ['done', 'done', 'open'],
    [1, 2],
  ],
  [
    ['done', 'done', 'done'],
    [1, 2],
  ],
  [
    ['open', 'done'],
    [0, 1],
  ],
  [['open'], [0]],
  [
    ['skipped', 'skipped'],
    [0, 1],
  ],
])('First/Then of %j shows steps %j', (statuses, expectedIndexes) => {
  expect(findFirstThenIndexes(...createSteps(statuses))).toEqual(
    expectedIndexes,
  );
});
