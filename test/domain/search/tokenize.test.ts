import {
  normalizeText,
  stemPlural,
  tokenizeText,
} from '../../../app/domain/search/tokenize';

test('normalizeText folds case, accents and whitespace', () => {
  expect(normalizeText('  CAFÉ\u00a0 Olé ')).toBe('cafe ole');
});

test('tokenizeText separates words, symbols and emoji', () => {
  expect(tokenizeText('100% juice🍎')).toEqual(['100', '%', 'juice', '🍎']);
});

describe('stemPlural', () => {
  test.each([
    ['cookie', 'cookies'],
    ['berry', 'berries'],
    ['pie', 'pies'],
    ['toy', 'toys'],
    ['bus', 'buses'],
    ['box', 'boxes'],
    ['dress', 'dresses'],
    ['horse', 'horses'],
    ['shoe', 'shoes'],
    ['potato', 'potatoes'],
    ['sandwich', 'sandwiches'],
    ['headache', 'headaches'],
    ['leaf', 'leaves'],
    ['mouse', 'mice'],
  ])('gives "%s" and "%s" one stem', (singular, plural) => {
    expect(stemPlural(plural)).toBe(stemPlural(singular));
  });

  test.each([
    ['toes', 'to'],
    ['plane', 'plan'],
    ['his', 'hi'],
  ])('keeps "%s" apart from "%s"', (first, second) => {
    expect(stemPlural(first)).not.toBe(stemPlural(second));
  });
});
