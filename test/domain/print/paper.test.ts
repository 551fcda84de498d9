import {getRegionPaper} from '../../../app/domain/print/paper';

test.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['MX', 'letter'],
  ['GB', 'a4'],
  ['IN', 'a4'],
  [null, 'a4'],
])('the region %s prints on %s', (regionCode, expectedPaper) => {
  expect(getRegionPaper(regionCode)).toBe(expectedPaper);
});
