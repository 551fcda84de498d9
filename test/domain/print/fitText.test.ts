import {fitText} from '../../../app/domain/print/fitText';

const BOX = {width: 200, height: 60};

test('keeps the largest size for a short text', () => {
  expect(fitText('Wake up', BOX, 24).fontSize).toBe(24);
});

test('sets wide glyphs smaller than as many narrow ones', () => {
  expect(fitText('刷'.repeat(40), BOX, 24).fontSize).toBeLessThan(
    fitText('a'.repeat(40), BOX, 24).fontSize,
  );
});

test('keeps line breaks that fit', () => {
  expect(fitText('One\nTwo\nThree', BOX, 24).text).toBe('One\nTwo\nThree');
});

test('joins lines that could not be read at the size they need', () => {
  expect(fitText(`One${'\n'.repeat(50)}Two`, BOX, 24)).toEqual({
    text: 'One Two',
    fontSize: 24,
  });
});
