import type {ImageEntry, ImageKind} from '../../../app/domain/images';
import {suggestImage} from '../../../app/domain/suggestImage';

function createImage(
  name: string,
  kind: ImageKind = 'illustration',
  keywords: string[] = [],
): ImageEntry {
  return {
    id: `${kind} ${name}`,
    name,
    tags: [],
    keywords,
    kind,
    attribution: null,
  };
}

const library = [
  createImage('Dog', 'photo'),
  createImage('Bath', 'illustration', ['tub']),
  ...[
    'Apple',
    'Banana',
    'Bread',
    'Brush teeth',
    'Car',
    'Dad',
    'Dog',
    'Eat',
    'Fishing',
    'Mom',
    'Pants down',
    'Pants up',
    'Put on shoes',
    'Read',
    'Right',
    'Run',
    'Swim',
    'Wash hands',
  ].map(name => createImage(name)),
];

describe('suggestImage', () => {
  test.each([
    ['filler words', 'time for a bath', 'Bath'],
    ['a time of day', '7:30 bath', 'Bath'],
    ['a keyword', 'in the tub', 'Bath'],
    ['a compound with "time"', 'bathtime', 'Bath'],
    ['another word order', 'shoes on', 'Put on shoes'],
    ['a doubled consonant', 'swimming', 'Swim'],
    ['an irregular verb', 'We swam.', 'Swim'],
    ['a UK word', 'Mummy', 'Mom'],
    ['a particle', 'pull your pants up', 'Pants up'],
    ['the object of a general verb', 'eat an apple', 'Apple'],
    ['the action before its detail', 'read with Dad', 'Read'],
    ['the head of a compound noun', 'banana bread', 'Bread'],
    ['a sentence', 'Every night I brush my teeth.', 'Brush teeth'],
    ['an ambiguous word on its own', 'Right', 'Right'],
  ])('understands %s', (_description, text, expectedName) => {
    expect(suggestImage(text, library)?.name).toBe(expectedName);
  });

  test.each([
    ['blank text', ' '],
    ['unknown words', 'violin lesson'],
    ['half of a name', 'wash the windows'],
    ['the start of a word', 'carpet'],
    ['the base form of a name', 'fish'],
    ['the opposite particle', 'shoes off'],
    ['a negated action', "don't run"],
    ['an ambiguous word in a sentence', 'That is the right answer.'],
    ['words from two sentences', 'I wash. My hands are cold.'],
  ])('suggests nothing for %s', (_description, text) => {
    expect(suggestImage(text, library)).toBeNull();
  });

  test('prefers an illustration to a bundled photo', () => {
    expect(suggestImage('dog', library)?.kind).toBe('illustration');
  });

  test.each([
    ['Bath', 'time for a bath'],
    ['Bath', 'in the tub'],
    ['Have a bath', 'in the tub'],
    ['Mum', 'Mommy'],
    ['Our red car', 'get in the car'],
    ['Sam brushing teeth', 'brush your teeth'],
    ['Yaya', 'visit Yaya'],
    ['Завтрак', 'завтрак'],
  ])('prefers an own image named "%s" for "%s"', (name, text) => {
    const ownImage = createImage(name, 'own');
    expect(suggestImage(text, [...library, ownImage])).toBe(ownImage);
  });

  test.each([
    ['Hands', 'wash hands'],
    ['Car wash', 'car'],
    ['Dad', 'eat with Dad'],
  ])('passes over an own image named "%s" for "%s"', (name, text) => {
    const images = [...library, createImage(name, 'own')];
    expect(suggestImage(text, images)?.kind).toBe('illustration');
  });
});
