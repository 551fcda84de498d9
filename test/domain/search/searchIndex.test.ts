import {
  createSearchIndex,
  searchRecords,
  type Searchable,
} from '../../../app/domain/search/searchIndex';

function searchNames(records: Searchable[], query: string): string[] {
  return searchRecords(createSearchIndex(records), query).map(({name}) => name);
}

const createRecords = (...names: string[]) => names.map(name => ({name}));

describe('searchRecords', () => {
  test.each([
    ['case', 'APPLE', 'Apple'],
    ['accents in the name', 'cafe', 'Café'],
    ['decomposed accents in the query', 'cafe\u0301', 'Café'],
    ['letters with strokes and ligatures', 'strasse', 'Straße'],
    ['a plural query', 'APPLES', 'Apple'],
    ['a plural name', 'cherry', 'Cherries'],
    ['an irregular plural', 'tooth', 'Brush teeth'],
    ['word order', 'teeth brush', 'Brush teeth'],
    ['a hyphen inside a word', 'band-aid', 'Band aid'],
    ['the style of an apostrophe', 'Sam’s', "Sam's cup"],
    ['the skin tone of an emoji', '👍', '👍🏽 Good'],
    ['Arabic vowel points', 'كتاب', 'كِتَاب'],
  ])('ignores %s', (_description, query, name) => {
    expect(searchNames(createRecords('Other', name), query)).toEqual([name]);
  });

  test.each([
    ['100%', '100% done'],
    ['_', 'IMG_1'],
    ["'", "Sam's cup"],
    ['.*', 'a.*'],
    ['🍎', 'Snack🍎'],
  ])('takes the symbols in %s literally', (query, name) => {
    const records = createRecords('100 days', 'Apple', name);
    expect(searchNames(records, query)).toEqual([name]);
  });

  test.each([
    ['ЯБЛ', 'Яблоко'],
    ['पानी', 'पानी पीना'],
    ['苹果', '吃苹果'],
    ['ข้าว', 'กินข้าว'],
    ['사', '사과'],
  ])('finds %s in %s', (query, name) => {
    expect(searchNames(createRecords('Other', name), query)).toEqual([name]);
  });

  test('matches every prefix of a name as it is typed', () => {
    const name = "Grandma's glasses";
    for (let length = 1; length <= name.length; length++) {
      const query = name.slice(0, length);
      expect(searchNames(createRecords(name), query)).toEqual([name]);
    }
  });

  test('does not match the middle of a word', () => {
    expect(searchNames(createRecords('Scarf'), 'car')).toEqual([]);
  });

  test('requires every word of the query', () => {
    const records = createRecords('Wash hands', 'Wash face');
    expect(searchNames(records, 'wash h')).toEqual(['Wash hands']);
  });

  test('matches words across the name, tags and keywords', () => {
    const records = [{name: 'Cookie', tags: ['food'], keywords: ['biscuit']}];
    expect(searchNames(records, 'cookie food biscuit')).toEqual(['Cookie']);
  });

  test('ranks the whole name, a word of it, a prefix, then keywords', () => {
    const records = [
      {name: 'Taxi', keywords: ['car']},
      ...createRecords('Carrot', 'Race car', 'Car'),
    ];
    expect(searchNames(records, 'car')).toEqual([
      'Car',
      'Race car',
      'Carrot',
      'Taxi',
    ]);
  });

  test('returns every record in order for a blank query', () => {
    expect(searchNames(createRecords('B', 'A'), '  ')).toEqual(['B', 'A']);
  });
});
