import {act, screen} from '@testing-library/react-native';

import {openTestLibrary} from '../database/testLibrary';
import {
  addQueuedPhotos,
  openLibraryScreen,
  searchPictures,
} from '../support/libraryScreens';
import {enterText, flushUpdates, pressControl} from '../support/renderApp';

const UNDECODABLE_BYTES = new Uint8Array();

async function openLibrary() {
  const library = await openTestLibrary();
  await openLibraryScreen(library.services);
  return {...library, ...library.services};
}

const listNames = async images => (await images.list()).map(({name}) => name);

describe('naming', () => {
  test('a camera photo appears in the grid under the typed name', async () => {
    const {mediaPicker} = await openLibrary();
    mediaPicker.queuePhoto();
    await addQueuedPhotos('Take a photo');

    await enterText('Name', 'Our car');
    await pressControl('Save');

    expect(
      await screen.findByRole('button', {name: 'Our car'}),
    ).toBeOnTheScreen();
  });

  test('a photo is kept when naming is skipped', async () => {
    const {mediaPicker, images} = await openLibrary();
    mediaPicker.queuePhoto('IMG_0042.HEIC');
    await addQueuedPhotos();

    await pressControl('Not now');

    expect(await listNames(images)).toEqual(['My picture']);
  });

  test('each of several photos takes the name in its own field', async () => {
    const {mediaPicker, images} = await openLibrary();
    mediaPicker.queuePhoto('IMG_0001.jpg');
    mediaPicker.queuePhoto('IMG_0002.jpg');
    await addQueuedPhotos();

    await enterText('Name of picture 2', 'Our car');
    await pressControl('Save');

    expect(await listNames(images)).toEqual(['Our car', 'My picture']);
  });

  test('a name over 60 characters is refused beside its field', async () => {
    const {mediaPicker} = await openLibrary();
    mediaPicker.queuePhoto();
    await addQueuedPhotos();

    await enterText('Name', 'x'.repeat(61));
    await pressControl('Save');

    expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
  });

  test('skipping after typing a name asks first', async () => {
    const {mediaPicker} = await openLibrary();
    mediaPicker.queuePhoto();
    await addQueuedPhotos();
    await enterText('Name', 'Our car');

    await pressControl('Not now');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

test('an import is encoded at 1600 px, with a thumbnail', async () => {
  const {mediaPicker, imageProcessor} = await openLibrary();
  mediaPicker.queuePhoto();

  await addQueuedPhotos();

  expect(imageProcessor.encodeCalls.map(({maxEdge}) => maxEdge)).toEqual([
    1600, 480,
  ]);
});

test('two different photos both named image.jpg become two images', async () => {
  const {mediaPicker, images} = await openLibrary();
  mediaPicker.queuePhoto('image.jpg', Uint8Array.of(1));
  mediaPicker.queuePhoto('image.jpg', Uint8Array.of(2));

  await addQueuedPhotos();

  const [second, first] = await images.list();
  expect(second.path).not.toBe(first.path);
});

test('an import clears the search that would hide the new picture', async () => {
  const {mediaPicker} = await openLibrary();
  await searchPictures('zzzz');
  mediaPicker.queuePhoto('our-car.jpg');
  await addQueuedPhotos();

  await pressControl('Save');

  expect(
    await screen.findByRole('button', {name: 'Our car'}),
  ).toBeOnTheScreen();
});

test('canceling an import keeps the photos that were already added', async () => {
  const {mediaPicker, imageProcessor, images} = await openLibrary();
  mediaPicker.queuePhoto('first.jpg');
  mediaPicker.queuePhoto('second.jpg');
  const encodeImage = imageProcessor.encodeImage.bind(imageProcessor);
  const encoding = Promise.withResolvers();
  imageProcessor.encodeImage = (...args) =>
    encoding.promise.then(() => encodeImage(...args));
  await addQueuedPhotos();

  await pressControl('Cancel');
  encoding.resolve();
  await flushUpdates();

  expect(await listNames(images)).toEqual(['First']);
});

describe('failures', () => {
  test('an unreadable photo is reported, and the others are added', async () => {
    const {mediaPicker, images} = await openLibrary();
    mediaPicker.queuePhoto('broken.jpg', UNDECODABLE_BYTES);
    mediaPicker.queuePhoto('our-car.jpg');

    await addQueuedPhotos();

    expect(
      await screen.findByText('1 picture was not added'),
    ).toBeOnTheScreen();
    expect(await listNames(images)).toEqual(['Our car']);
  });

  test('a disk that fills up during an import leaves nothing half saved', async () => {
    const {mediaPicker, imageProcessor, disk, files, images} =
      await openLibrary();
    mediaPicker.queuePhoto();
    const encodeImage = imageProcessor.encodeImage.bind(imageProcessor);
    imageProcessor.encodeImage = async (...args) => {
      await encodeImage(...args);
      disk.isFull = true;
    };

    await addQueuedPhotos();

    expect(await screen.findByText('This device is full')).toBeOnTheScreen();
    expect(await images.list()).toEqual([]);
    expect(files.contents.size).toBe(0);
  });

  test('a camera that does not open is reported', async () => {
    const {mediaPicker} = await openLibrary();
    mediaPicker.pickPhotos = () =>
      Promise.reject(new Error('camera_unavailable'));

    await addQueuedPhotos('Take a photo');

    expect(screen.getByText('The camera did not open')).toBeOnTheScreen();
  });
});

describe('with the camera denied', () => {
  async function requestDeniedCamera() {
    const library = await openLibrary();
    library.permissions.statuses.camera = 'denied';
    await addQueuedPhotos('Take a photo');
    return library;
  }

  test('the explanation shows in place of the camera', async () => {
    const {mediaPicker} = await requestDeniedCamera();

    expect(screen.getByText('The camera is off')).toBeOnTheScreen();
    expect(mediaPicker.openedSources).toEqual([]);
  });

  test('Open Settings opens the system settings', async () => {
    const {permissions} = await requestDeniedCamera();

    await pressControl('Open Settings');

    expect(permissions.openSettingsCount).toBe(1);
  });

  test('the explanation closes once the camera is allowed', async () => {
    const {permissions, appState} = await requestDeniedCamera();
    await act(() => appState.setForeground(false));

    permissions.statuses.camera = 'granted';
    await act(() => appState.setForeground(true));

    expect(screen.queryByText('The camera is off')).toBeNull();
  });
});
