import {chooseColumnCount} from '../../app/domain/gridLayout';

test.each([
  [2, 1],
  [4, 2],
  [6, 2],
])('%i cells take %i columns on an upright phone', (cellCount, expected) => {
  expect(chooseColumnCount(cellCount, 358, 624)).toBe(expected);
});

test('six cells take one row on a phone in landscape', () => {
  expect(chooseColumnCount(6, 812, 170)).toBe(6);
});

test('six cells take three columns on a tablet in landscape', () => {
  expect(chooseColumnCount(6, 1148, 600)).toBe(3);
});
