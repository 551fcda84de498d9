import * as fc from 'fast-check';

import {buildFileName} from '../../../app/domain/print/fileName';

test.each([
  ['Morning routine', 'Morning routine.pdf'],
  ['Mon/Wed: 8:30', 'Mon Wed 8 30.pdf'],
  ['../../Sam’s day?', 'Sam’s day.pdf'],
  ['100% #1 <b>', '100 1 b.pdf'],
  ['सुबह की दिनचर्या', 'सुबह की दिनचर्या.pdf'],
  ['Bath 🛁 time', 'Bath time.pdf'],
  ['🛁❤️', 'Steplight.pdf'],
  ['', 'Steplight.pdf'],
])('names the title "%s" "%s"', (title, expectedName) => {
  expect(buildFileName(title, 'pdf')).toBe(expectedName);
});

test('keeps a title of four-byte letters within 255 bytes', () => {
  const fileName = buildFileName('𠮷'.repeat(200), 'steplight');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test('never contains a reserved character', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary-ascii'}), title => {
      expect(buildFileName(title, 'pdf')).toMatch(/^\w[\w' -]*\.pdf$/);
    }),
    {seed: 1},
  );
});
