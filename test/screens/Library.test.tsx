import {screen} from '@testing-library/react-native';

import {openTestLibrary} from '../database/testLibrary';
import {
  listVisibleStarterImages,
  openLibraryScreen,
  searchPictures,
} from '../support/libraryScreens';
import {pressControl, relaunchApp} from '../support/renderApp';

const queryTile = name => screen.queryByRole('button', {name});

async function openLibraryWithPictures(tagsByName) {
  const library = await openTestLibrary();
  for (const [name, tags] of Object.entries(tagsByName)) {
    const image = await library.addImage(name);
    await library.tags.setForImage(image.id, tags);
  }
  await openLibraryScreen(library.services);
  return library;
}

describe('filters', () => {
  test('filtering by "food" shows only the images tagged "food"', async () => {
    await openLibraryWithPictures({'Our soup': ['food'], 'Our car': []});

    await pressControl('food', 'checkbox');

    expect(queryTile('Our soup')).toBeOnTheScreen();
    expect(queryTile('Our car')).toBeNull();
    const starterImages = listVisibleStarterImages();
    expect(starterImages).not.toEqual([]);
    expect(starterImages.filter(({tags}) => !tags.includes('food'))).toEqual(
      [],
    );
  });

  test('an own tag that differs from a starter tag in case shares its chip', async () => {
    await openLibraryWithPictures({'Our soup': ['FOOD']});

    expect(screen.getAllByRole('checkbox', {name: /^food$/i})).toHaveLength(1);
  });

  test('tapping the selected chip shows all pictures again', async () => {
    await openLibraryWithPictures({'Our car': []});
    await pressControl('food', 'checkbox');

    await pressControl('food', 'checkbox');

    expect(queryTile('Our car')).toBeOnTheScreen();
  });

  test('"My pictures" leaves out the starter images', async () => {
    await openLibraryWithPictures({'Our car': []});

    await pressControl('My pictures', 'checkbox');

    expect(queryTile('Our car')).toBeOnTheScreen();
    expect(listVisibleStarterImages()).toEqual([]);
  });

  test('a search with no match under a filter can be widened', async () => {
    await openLibraryWithPictures({'Our car': []});
    await pressControl('food', 'checkbox');
    await searchPictures('our car');

    await pressControl('Look in all pictures');

    expect(queryTile('Our car')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test.each([
    ['cafe', 'Café Luna'],
    ['APPLES', 'Apple'],
    ['100%', '100% juice'],
    ['outings', 'Café Luna'],
  ])('%s finds %s', async (query, expectedName) => {
    await openLibraryWithPictures({
      'Café Luna': ['outing'],
      '100% juice': [],
      '1000 pieces': [],
    });

    await searchPictures(query);

    expect(queryTile(expectedName)).toBeOnTheScreen();
    expect(queryTile('1000 pieces')).toBeNull();
  });

  test.each([
    ['_', 'my_cup'],
    ["'", "Sam's bed"],
  ])('%s is taken literally', async (query, expectedName) => {
    await openLibraryWithPictures({my_cup: [], "Sam's bed": [], 'Our car': []});

    await searchPictures(query);

    expect(queryTile(expectedName)).toBeOnTheScreen();
    expect(queryTile('Our car')).toBeNull();
  });

  test('a search with no match offers web search', async () => {
    await openLibraryScreen();

    await searchPictures('zzzz');

    expect(screen.getByText('No pictures found')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Search the web'}),
    ).toBeOnTheScreen();
  });

  test('a picture beyond the first page is found', async () => {
    const laterPictures = Array.from({length: 120}, (_, index) => [
      `Picture ${index}`,
      [],
    ]);
    await openLibraryWithPictures({
      Oldest: [],
      ...Object.fromEntries(laterPictures),
    });

    await searchPictures('oldest');

    expect(queryTile('Oldest')).toBeOnTheScreen();
  });
});

test('the picture size is kept after a relaunch', async () => {
  const services = await openLibraryScreen();
  await pressControl('Library options');
  await pressControl('Small', 'radio');

  await relaunchApp(services);
  await pressControl('Library');
  await pressControl('Library options');

  expect(screen.getByRole('radio', {name: 'Small'})).toBeChecked();
});

test('the grid draws thumbnails from the current document directory', async () => {
  const library = await openTestLibrary();
  const {thumbnailPath} = await library.addImage('Our car');
  const {files} = library.services;
  files.documentDirectoryUri = 'file:///moved/';

  await openLibraryScreen(library.services);

  expect(JSON.stringify(screen.toJSON())).toContain(
    `file:///moved/${thumbnailPath}`,
  );
});

test('a failed read shows an error that a retry clears', async () => {
  const {services} = await openTestLibrary();
  services.sqlite.database.exec('ALTER TABLE images RENAME TO hidden_images');
  await openLibraryScreen(services);
  expect(screen.getByText('This did not load')).toBeOnTheScreen();
  services.sqlite.database.exec('ALTER TABLE hidden_images RENAME TO images');

  await pressControl('Try again');

  expect(
    await screen.findByRole('button', {name: 'Wake up'}),
  ).toBeOnTheScreen();
});
