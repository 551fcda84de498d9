import {screen} from '@testing-library/react-native';

import {bundledClips} from '../../app/content/bundledClips';
import {
  buildEntry,
  buildSchedule,
  openTestLibrary,
} from '../database/testLibrary';
import {matchName} from '../support/matchName';
import {enterText, pressControl, renderApp} from '../support/renderApp';

async function openVideos(...ownTitles) {
  const library = await openTestLibrary();
  for (const title of ownTitles) {
    await library.addVideo(title);
  }
  await renderApp(library.services);
  await pressControl('Videos');
  return {...library, ...library.services};
}

async function addQueuedVideo(source = 'Choose from videos') {
  await pressControl('Add a video');
  await pressControl(source);
}

async function deleteVideo(title) {
  await pressControl(`More options for ${title}`);
  await pressControl('Delete');
  await pressControl('Delete');
}

test('a bundled clip is labeled as an animation and has no menu', async () => {
  const [{title}] = bundledClips;

  await openVideos();

  expect(
    screen.getByRole('button', {name: matchName(`Play ${title}`)}),
  ).toHaveTextContent(/Animation/);
  expect(screen.queryByRole('button', {name: /More options/})).toBeNull();
});

test('a recorded video is listed with its name and length', async () => {
  const {mediaPicker} = await openVideos();
  mediaPicker.queueVideo(65);
  await addQueuedVideo('Record a video');

  await enterText('Name', 'Tying shoes');
  await pressControl('Save');

  expect(
    screen.getByRole('button', {name: 'Play Tying shoes, 1:05'}),
  ).toBeOnTheScreen();
});

test('a video is kept when naming is skipped', async () => {
  const {mediaPicker} = await openVideos();
  mediaPicker.queueVideo(180);
  await addQueuedVideo();

  await pressControl('Close');

  expect(screen.getByRole('button', {name: /Play My video/})).toBeOnTheScreen();
});

test.each(['Record a video', 'Choose from videos'])(
  '"%s" refuses more than 3 minutes',
  async source => {
    const {mediaPicker, videos} = await openVideos();
    mediaPicker.queueVideo(181);

    await addQueuedVideo(source);

    expect(
      screen.getByText(/It lasts 3:01, and the limit is 3 minutes/),
    ).toBeOnTheScreen();
    expect(await videos.list()).toEqual([]);
  },
);

test('a denied camera shows the explanation', async () => {
  const {permissions} = await openVideos();
  permissions.statuses.camera = 'denied';

  await addQueuedVideo('Record a video');

  expect(screen.getByRole('button', {name: 'Open Settings'})).toBeOnTheScreen();
});

test('an undecodable video is refused with a message', async () => {
  const {mediaPicker, imageProcessor, videos} = await openVideos();
  mediaPicker.queueVideo(10);
  imageProcessor.createVideoPoster = () =>
    Promise.reject(new Error('Cannot decode'));

  await addQueuedVideo();

  expect(await screen.findByText('This video was not added')).toBeOnTheScreen();
  expect(await videos.list()).toEqual([]);
});

test('a disk that fills up after the poster leaves no file', async () => {
  const {mediaPicker, imageProcessor, disk, files} = await openVideos();
  mediaPicker.queueVideo(10);
  const createVideoPoster =
    imageProcessor.createVideoPoster.bind(imageProcessor);
  imageProcessor.createVideoPoster = async (...args) => {
    await createVideoPoster(...args);
    disk.isFull = true;
  };

  await addQueuedVideo();

  expect(await screen.findByText('This device is full')).toBeOnTheScreen();
  expect(files.contents.size).toBe(0);
});

test('a renamed video shows its new name', async () => {
  await openVideos('Shoes');
  await pressControl('More options for Shoes');
  await pressControl('Rename');

  await enterText('Name', 'Tying shoes');
  await pressControl('Save');

  expect(
    screen.getByRole('button', {name: /Play Tying shoes/}),
  ).toBeOnTheScreen();
});

test('a deleted video leaves the list and the disk', async () => {
  const {listMediaFiles} = await openVideos('Shoes');

  await deleteVideo('Shoes');

  expect(screen.queryByRole('button', {name: /Play Shoes/})).toBeNull();
  expect(await listMediaFiles()).toEqual([]);
});

test('deleting a video removes its link from a step', async () => {
  const library = await openTestLibrary();
  const {id: targetId} = await library.addVideo('Shoes');
  await library.items.save(
    buildSchedule({
      entries: [buildEntry('dress', {link: {type: 'clip', targetId}})],
    }),
  );
  await renderApp(library.services);
  await pressControl('Videos');
  await deleteVideo('Shoes');

  await pressControl('Home', 'tab');
  await pressControl('Schedules');
  await pressControl('Play Morning');

  expect(screen.getByText('dress')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Watch the video/})).toBeNull();
});
