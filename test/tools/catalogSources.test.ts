import {listCatalogSources} from '../../tools/catalog/catalogSources';
import {
  excludedLabels,
  readOpenMojiExtras,
  readStandardEmoji,
} from '../../tools/catalog/emoji';

describe('the server catalog', () => {
  const entries = listCatalogSources().map(({entry}) => entry);

  test('holds at least 3,000 images', () => {
    expect(entries.length).toBeGreaterThanOrEqual(3000);
  });

  test('credits every image', () => {
    expect(entries.filter(({attribution}) => !attribution)).toEqual([]);
  });

  test('has only ids that are safe in a URL and a file name', () => {
    expect(entries.filter(({id}) => !/^[a-z0-9-]+$/.test(id))).toEqual([]);
  });

  test.each(['beer', 'wine', 'cigarette', 'gun', 'casino', 'sexy', 'facebook'])(
    'describes no image with the word "%s"',
    word => {
      const pattern = new RegExp(`\\b${word}\\b`, 'i');
      const matches = entries.filter(({name, keywords}) =>
        [name, ...keywords].some(text => pattern.test(text)),
      );
      expect(matches).toEqual([]);
    },
  );

  // A package update that renames a picture would otherwise let it back in.
  test('excludes only labels that the packages still use', () => {
    const emojiList = [...readStandardEmoji(), ...readOpenMojiExtras()];
    const labels = new Set(emojiList.map(({label}) => label));
    expect([...excludedLabels].filter(label => !labels.has(label))).toEqual([]);
  });
});
