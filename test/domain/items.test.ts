import {listBundledItems} from '../../app/content/bundledItems';
import {appendTitleSuffix, copyBundledItem} from '../../app/domain/items';

test('a suffix shortens a full-length title without splitting an emoji', () => {
  expect(appendTitleSuffix('🛁'.repeat(60), ' (copy)')).toBe(
    `${'🛁'.repeat(53)} (copy)`,
  );
});

test('a copy of a classic names its source', () => {
  const [classic] = listBundledItems('story');

  expect(copyBundledItem(classic, null, () => 'new')).toMatchObject({
    id: 'new',
    sourceClassicId: classic.id,
  });
});
