import {screen} from '@testing-library/react-native';

import {openTestLibrary} from '../database/testLibrary';
import {openLibraryScreen} from '../support/libraryScreens';
import {enterText, pressControl} from '../support/renderApp';

async function openLibraryWithTags() {
  const library = await openTestLibrary();
  const image = await library.addImage('Our dog');
  await library.tags.setForImage(image.id, ['pets']);
  await library.tags.setForImage('banana', ['favorites']);
  await openLibraryScreen(library.services);
  return library;
}

async function openTags() {
  await pressControl('Library options');
  await pressControl('Manage tags');
}

async function renameTag(name, newName) {
  await pressControl(`More options for ${name}`);
  await pressControl('Rename');
  await enterText('Name', newName);
  await pressControl('Save');
}

async function deleteTag(name) {
  await pressControl(`More options for ${name}`);
  await pressControl('Delete');
  await pressControl('Delete');
}

test('without own tags, the screen says how to add one', async () => {
  await openLibraryScreen();

  await openTags();

  expect(screen.getByText('No tags of your own yet')).toBeOnTheScreen();
});

test('a renamed tag filters the same pictures', async () => {
  await openLibraryWithTags();
  await openTags();
  await renameTag('favorites', 'Sam likes');
  await pressControl('Back');

  await pressControl('Sam likes', 'checkbox');

  expect(screen.getByRole('button', {name: 'Banana'})).toBeOnTheScreen();
});

test('renaming a tag to an existing one combines them after a question', async () => {
  await openLibraryWithTags();
  await openTags();
  await renameTag('pets', 'Favorites');

  await pressControl('Combine');

  expect(screen.getByText('2 pictures')).toBeOnTheScreen();
});

test('deleting a tag keeps its pictures', async () => {
  const {images, tags} = await openLibraryWithTags();
  await openTags();

  await deleteTag('pets');

  expect((await tags.list()).map(({name}) => name)).toEqual(['favorites']);
  expect(await images.list()).toHaveLength(1);
});

test('deleting the tag that filters the grid shows all pictures', async () => {
  await openLibraryWithTags();
  await pressControl('pets', 'checkbox');
  await openTags();
  await deleteTag('pets');

  await pressControl('Back');

  expect(screen.getByRole('checkbox', {name: 'All'})).toBeChecked();
});
