import {screen} from '@testing-library/react-native';

import {initialTimerState} from '../../app/domain/timer';
import {
  buildBoard,
  buildEntry,
  buildSchedule,
  openTestLibrary,
} from '../database/testLibrary';
import {openLibraryScreen, searchPictures} from '../support/libraryScreens';
import {enterText, pressControl} from '../support/renderApp';

async function openOwnPicture(seedRecords = async (_library, _image) => {}) {
  const library = await openTestLibrary();
  const image = await library.addImage('Our dog');
  await seedRecords(library, image);
  await openLibraryScreen(library.services);
  await pressControl('Our dog');
  return {...library, image};
}

async function openStarterPicture(name) {
  await openLibraryScreen();
  await searchPictures(name);
  await pressControl(name);
}

async function addTag(name) {
  await pressControl('Add tag');
  await enterText('New tag', name);
  await pressControl('Add');
}

/** The picture shows twice in a schedule and once on a board. */
async function seedTwoItems({items}, {id: imageId}) {
  await items.save(
    buildSchedule({
      entries: [buildEntry('walk', {imageId}), buildEntry('feed', {imageId})],
    }),
  );
  await items.save(buildBoard({entries: [buildEntry('dog', {imageId})]}));
}

test('a renamed picture shows its new name in the grid', async () => {
  await openOwnPicture();
  await pressControl('Rename');
  await enterText('Name', 'Biscuit');
  await pressControl('Save');

  await pressControl('Back');

  expect(screen.getByRole('button', {name: 'Biscuit'})).toBeOnTheScreen();
});

test('Rotate turns the stored picture a quarter turn', async () => {
  const {services, image} = await openOwnPicture();

  await pressControl('Rotate');

  expect(services.imageProcessor.encodeCalls[0]).toMatchObject({
    source: services.files.getUri(image.path),
    rotationDegrees: 90,
  });
});

describe('tags', () => {
  test.each([
    [['Food', ' food ', 'FOOD'], 'Food'],
    [['Caf\u00e9', 'Cafe\u0301'], 'Caf\u00e9'],
  ])('%j are one tag', async (names, expectedName) => {
    const {tags} = await openOwnPicture();

    for (const name of names) {
      await addTag(name);
    }

    expect((await tags.list()).map(({name}) => name)).toEqual([expectedName]);
  });

  test('a blank tag is refused', async () => {
    await openOwnPicture();

    await addTag('  ');

    expect(screen.getByText('Type a tag first.')).toBeOnTheScreen();
  });

  test('an existing tag is added with one tap', async () => {
    await openOwnPicture();
    await pressControl('Add tag');
    await enterText('New tag', 'anim');

    await pressControl('Add tag animals');

    expect(
      screen.getByRole('button', {name: 'Remove tag animals'}),
    ).toBeOnTheScreen();
  });

  test('removing a tag keeps the others', async () => {
    const {tags, image} = await openOwnPicture(({tags}, {id}) =>
      tags.setForImage(id, ['pets', 'family']),
    );

    await pressControl('Remove tag pets');

    expect(await tags.listForImage(image.id)).toEqual([
      {id: 'family', name: 'family'},
    ]);
  });
});

describe('deleting', () => {
  test('the confirmation counts distinct items', async () => {
    await openOwnPicture(seedTwoItems);

    await pressControl('Delete picture');

    expect(screen.getByText(/^Used in 2 items\./)).toBeOnTheScreen();
  });

  test('canceling keeps the picture', async () => {
    const {images} = await openOwnPicture();
    await pressControl('Delete picture');

    await pressControl('Cancel');

    expect(await images.list()).toHaveLength(1);
  });

  test('the timer no longer offers the picture', async () => {
    await openOwnPicture(({services}, {id: imageId}) =>
      services.preferences.setItem(
        'timer',
        JSON.stringify({
          configuration: {...initialTimerState.configuration, imageId},
        }),
      ),
    );
    await pressControl('Delete picture');
    await pressControl('Delete');

    await pressControl('Timer', 'tab');

    expect(
      screen.getByRole('button', {name: 'Choose a picture'}),
    ).toBeVisible();
  });

  test('confirming returns to a grid without the picture', async () => {
    await openOwnPicture();
    await pressControl('Delete picture');

    await pressControl('Delete');

    expect(
      await screen.findByRole('heading', {name: 'Library'}),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Our dog'})).toBeNull();
  });

  test('the steps that used the picture show a placeholder', async () => {
    await openOwnPicture(seedTwoItems);
    await pressControl('Delete picture');
    await pressControl('Delete');

    await pressControl('Home', 'tab');
    await pressControl('Schedules');
    await pressControl('Play Morning');

    expect(
      screen.getAllByTestId('picture-placeholder', {
        includeHiddenElements: true,
      }).length,
    ).toBeGreaterThanOrEqual(2);
  });
});

describe('a starter image', () => {
  test('offers no way to change it, delete it or remove its bundled tags', async () => {
    await openStarterPicture('Banana');

    expect(screen.getByText('food')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: /Rename|Rotate|Delete|Remove/}),
    ).toBeNull();
  });

  test("is found by the caregiver's tag", async () => {
    await openStarterPicture('Banana');
    await addTag('Sam likes');
    await pressControl('Back');

    await searchPictures('sam likes');

    expect(screen.getByRole('button', {name: 'Banana'})).toBeOnTheScreen();
  });

  test('shows its attribution', async () => {
    await openStarterPicture('Banana');

    expect(screen.getByText(/Noto Emoji/)).toBeOnTheScreen();
  });
});
