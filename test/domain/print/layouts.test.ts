import * as fc from 'fast-check';

import {MAX_ENTRY_COUNT} from '../../../app/constants/limits';
import {
  LAYOUTS_BY_KIND,
  paginateEntries,
} from '../../../app/domain/print/layouts';

function listIndexes(length: number): number[] {
  return Array.from({length}, (_, index) => index);
}

test('balances a checklist over its sheets', () => {
  const sheets = paginateEntries('checklist', listIndexes(9));

  expect(sheets.map(sheet => sheet.length)).toEqual([5, 4]);
});

test('fills a sheet of cards before it starts the next', () => {
  const sheets = paginateEntries('stepCards', listIndexes(13));

  expect(sheets.map(sheet => sheet.length)).toEqual([12, 1]);
});

test('keeps every entry in order and leaves no sheet empty', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(LAYOUTS_BY_KIND).flat()),
      fc.integer({min: 0, max: MAX_ENTRY_COUNT}).map(listIndexes),
      (layout, entries) => {
        const sheets = paginateEntries(layout, entries);

        expect(sheets.flat()).toEqual(entries);
        expect(sheets).not.toContainEqual([]);
      },
    ),
    {seed: 1, numRuns: 500},
  );
});
