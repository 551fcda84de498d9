import {openTestLibrary, type TestLibrary} from './testLibrary';

let library: TestLibrary;

beforeEach(async () => {
  library = await openTestLibrary();
});

async function listTagNames() {
  return (await library.tags.list()).map(tag => tag.name);
}

it.each([
  ['case and outer spaces', ['Food', ' food ', 'FOOD']],
  ['Unicode composition', ['Caf\u00e9', 'Cafe\u0301']],
  ['inner spaces', ['Bath time', 'bath \t time']],
  ['case outside ASCII', ['Straße', 'STRASSE']],
])('stores one tag for names that differ in %s', async (_, names) => {
  await library.tags.setForImage('apple', names);

  expect(await listTagNames()).toEqual([names[0]]);
});

it('ignores a blank name', async () => {
  expect(await library.tags.setForImage('apple', [' '])).toEqual([]);
});

it("replaces an image's tags", async () => {
  await library.tags.setForImage('apple', ['Food', 'Red']);

  await library.tags.setForImage('apple', ['Red']);

  expect(await library.tags.listForImage('apple')).toEqual([
    {id: 'red', name: 'Red'},
  ]);
});

it('changes the spelling of a tag', async () => {
  await library.tags.setForImage('apple', ['food']);

  await library.tags.rename('food', 'Food');

  expect(await library.tags.listForImage('apple')).toEqual([
    {id: 'food', name: 'Food'},
  ]);
});

it('merges a tag that is renamed to an existing name', async () => {
  await library.tags.setForImage('apple', ['Snack', 'Food']);
  await library.tags.setForImage('cookie', ['Snack']);

  await library.tags.rename('snack', 'Food');

  expect(await listTagNames()).toEqual(['Food']);
  expect(await library.tags.listImageTags()).toEqual([
    {imageId: 'apple', tagId: 'food'},
    {imageId: 'cookie', tagId: 'food'},
  ]);
});

it('removes a deleted tag from its images', async () => {
  await library.tags.setForImage('apple', ['Food']);

  await library.tags.delete('food');

  expect(await library.tags.listImageTags()).toEqual([]);
});
