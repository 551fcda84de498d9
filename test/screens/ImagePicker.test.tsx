import {act, screen} from '@testing-library/react-native';

import {addQueuedPhotos, searchPictures} from '../support/libraryScreens';
import {enterText, pressControl, renderApp} from '../support/renderApp';

async function openPicker(area = 'Schedules') {
  const services = await renderApp();
  await pressControl(area);
  await pressControl('Create');
  await pressControl('Add pictures');
  return services;
}

async function togglePictures(...names) {
  for (const name of names) {
    await searchPictures(name);
    await pressControl(name, 'checkbox');
  }
}

/** Those of `captions` that the editor shows, in its order. */
const listCaptions = (...captions) =>
  screen
    .getAllByText(new RegExp(`^(${captions.join('|')})$`))
    .map(text => text.props.children);

test('pictures are added in the order of the taps', async () => {
  await openPicker();
  await togglePictures('Pizza', 'Banana', 'Wake up');

  await pressControl('Add 3 pictures');

  expect(listCaptions('Banana', 'Pizza', 'Wake up')).toEqual([
    'Pizza',
    'Banana',
    'Wake up',
  ]);
});

test('deselecting a picture renumbers the later ones', async () => {
  await openPicker();
  await togglePictures('Pizza', 'Banana', 'Pizza');

  await searchPictures('Banana');

  expect(
    screen.getByRole('checkbox', {name: 'Banana', checked: true}),
  ).toHaveTextContent('Banana1');
});

test('a picture beyond the limit is refused with a message', async () => {
  await openPicker('Choices');
  await togglePictures('Pizza', 'Banana', 'Pear', 'Lemon', 'Mango', 'Taco');

  await togglePictures('Sushi');

  expect(screen.getByText('No room for more')).toBeOnTheScreen();
  await pressControl('OK');
  expect(screen.getByRole('checkbox', {name: 'Sushi'})).not.toBeChecked();
});

test('an imported photo joins the selection under its new name', async () => {
  const {mediaPicker} = await openPicker();
  await togglePictures('Banana');
  mediaPicker.queuePhoto();
  await addQueuedPhotos('Take a photo');
  await enterText('Name', 'Our car');
  await pressControl('Save');

  await pressControl('Add 2 pictures');

  expect(listCaptions('Our car', 'Banana')).toEqual(['Banana', 'Our car']);
});

test('Android Back closes the picker and not the editor', async () => {
  const {backButton} = await openPicker();

  await act(() => backButton.press());

  expect(screen.getByRole('heading', {name: 'New schedule'})).toBeOnTheScreen();
});

describe('for one picture', () => {
  async function openPickerForFirst() {
    const services = await renderApp();
    await pressControl('Create', 'tab');
    await pressControl('First/Then');
    return services;
  }

  test('a tap picks at once', async () => {
    await openPickerForFirst();

    await pressControl('Wake up');

    expect(screen.getByRole('heading', {name: 'Then…'})).toBeOnTheScreen();
  });

  test('an imported photo is picked at once', async () => {
    const {mediaPicker} = await openPickerForFirst();
    mediaPicker.queuePhoto();
    await addQueuedPhotos();

    await pressControl('Not now');

    expect(screen.getByRole('heading', {name: 'Then…'})).toBeOnTheScreen();
  });
});
