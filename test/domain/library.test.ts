import {
  buildLibrary,
  filterImages,
  getColumnCount,
  suggestTagNames,
} from '../../app/domain/library';

const apple = {
  id: 'apple',
  name: 'Apple',
  tags: ['food'],
  keywords: [],
  kind: 'illustration',
  attribution: null,
};
const ownImage = {id: 'own', name: 'Our dog', attribution: null};

const buildWith = records =>
  buildLibrary({
    ownImages: [],
    starterImages: [apple],
    tags: [],
    imageTags: [],
    ...records,
  });

test('own images precede starter images', () => {
  const images = buildWith({ownImages: [ownImage]});

  expect(images.map(({id, kind}) => [id, kind])).toEqual([
    ['own', 'own'],
    ['apple', 'illustration'],
  ]);
});

test("a starter image gains the caregiver's tags without repeating its own", () => {
  const [image] = buildWith({
    tags: [
      {id: 'food', name: 'FOOD'},
      {id: 'snack', name: 'Snack'},
    ],
    imageTags: [
      {imageId: 'apple', tagId: 'food'},
      {imageId: 'apple', tagId: 'snack'},
    ],
  });

  expect(image.tags).toEqual(['food', 'Snack']);
});

test.each([
  ['FOOD', [apple]],
  ['foo', []],
])(
  'the tag filter %s matches whole tags in any case',
  (name, expectedImages) => {
    expect(filterImages([apple], {type: 'tag', name})).toEqual(expectedImages);
  },
);

test('suggestions match the typed text and omit the current tags', () => {
  expect(suggestTagNames(['Café', 'cats', 'food'], ['CATS'], ' ca')).toEqual([
    'Café',
  ]);
});

test.each([
  [298, [2, 3, 4]],
  [418, [2, 3, 4]],
  [728, [4, 5, 7]],
])(
  'a grid of %d points has a different column count at each density',
  (gridWidth, expectedCounts) => {
    const counts = ['large', 'medium', 'small'].map(density =>
      getColumnCount(gridWidth, density, false),
    );

    expect(counts).toEqual(expectedCounts);
  },
);
