import {act, fireEvent, screen} from '@testing-library/react-native';

import {bundledClips} from '../../app/content/bundledClips';
import {openTestLibrary} from '../database/testLibrary';
import {flushUpdates, pressControl, renderApp} from '../support/renderApp';

const [bundledClip] = bundledClips;

/** `beforePlay` runs once the list shows the clip. */
async function playOwnVideo(beforePlay = async (_library, _clip) => {}) {
  const library = await openTestLibrary();
  const clip = await library.addVideo('Shoes');
  await renderApp(library.services);
  await pressControl('Videos');
  await beforePlay(library, clip);
  await pressControl('Play Shoes');
  return {...library.services, clip};
}

async function playBundledClip() {
  const services = await renderApp();
  await pressControl('Videos');
  await pressControl(`Play ${bundledClip.title}`);
  return services;
}

async function advanceToCue({video}, cueIndex) {
  await act(() => video.props.onProgress(bundledClip.cues[cueIndex].startSec));
  await flushUpdates();
}

test('an opened video plays its stored file once', async () => {
  const {video, files, clip} = await playOwnVideo();

  expect(video.props).toMatchObject({
    source: files.getUri(clip.path),
    isPlaying: true,
    isLooping: false,
  });
});

test('a double tap on Pause leaves the video paused', async () => {
  const {video} = await playOwnVideo();

  await pressControl('Pause');
  await pressControl('Play');

  expect(video.props.isPlaying).toBe(false);
});

test('Watch again plays a finished video from its start', async () => {
  const {video} = await playOwnVideo();
  await act(() => video.props.onEnd());

  await pressControl('Watch again');

  expect(video.seekPositionsSec).toEqual([0]);
  expect(video.props.isPlaying).toBe(true);
});

test('releasing the slider seeks', async () => {
  const {video} = await playOwnVideo();

  await fireEvent(
    screen.getByLabelText('Position in the video'),
    'slidingComplete',
    7,
  );

  expect(video.seekPositionsSec).toEqual([7]);
});

test('Repeat also applies the next time', async () => {
  const {video} = await playOwnVideo();
  await pressControl('Repeat', 'checkbox');
  await pressControl('Back');

  await pressControl('Play Shoes');

  expect(video.props.isLooping).toBe(true);
});

test('a video stays paused after the app was in the background', async () => {
  const {video, appState} = await playOwnVideo();

  await act(() => appState.setForeground(false));
  await act(() => appState.setForeground(true));

  expect(video.props.isPlaying).toBe(false);
});

describe('cues', () => {
  test('the marked step follows the position', async () => {
    const services = await playBundledClip();

    await advanceToCue(services, 1);

    expect(screen.getByRole('radio', {checked: true})).toHaveTextContent(
      `2${bundledClip.cues[1].text}`,
    );
  });

  test('tapping a step plays from its start', async () => {
    const {video} = await playBundledClip();
    await pressControl('Pause');
    const {text, startSec} = bundledClip.cues[2];

    await fireEvent.press(screen.getByText(text));

    expect(video.seekPositionsSec).toEqual([startSec]);
    expect(video.props.isPlaying).toBe(true);
  });

  test('nothing is spoken unasked', async () => {
    const services = await playBundledClip();

    await advanceToCue(services, 1);

    expect(services.speech.utterances).toEqual([]);
  });

  test('with Read aloud, each cue is spoken once', async () => {
    const services = await playBundledClip();
    await advanceToCue(services, 0);
    await pressControl('Read aloud', 'checkbox');

    await advanceToCue(services, 1);
    await act(() =>
      services.video.props.onProgress(bundledClip.cues[1].startSec + 0.25),
    );

    expect(services.speech.utterances.map(({text}) => text)).toEqual(
      bundledClip.cues.slice(0, 2).map(({text}) => text),
    );
  });

  test('pausing stops the voice', async () => {
    const services = await playBundledClip();
    await advanceToCue(services, 0);
    await pressControl('Read aloud', 'checkbox');

    await pressControl('Pause');

    expect(services.speech.isPlaying).toBe(false);
  });
});

describe('failures', () => {
  test('a missing file is explained', async () => {
    await playOwnVideo(({services}, {path}) => services.files.deleteFile(path));

    expect(screen.getByText('This video cannot be played')).toBeOnTheScreen();
  });

  test('a deleted clip is explained', async () => {
    await playOwnVideo(({videos}, {id}) => videos.delete(id));

    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  });

  test('playback can be retried after an error', async () => {
    const {video} = await playOwnVideo();
    await act(() => video.props.onError());

    await pressControl('Try again');

    expect(video.props.isPlaying).toBe(true);
  });
});

test('full screen hides the header and keeps the video playing', async () => {
  const {video} = await playBundledClip();

  await pressControl('Full screen');

  expect(screen.queryByRole('heading')).toBeNull();
  expect(video.props.isPlaying).toBe(true);
});

test('leaving full screen keeps the position', async () => {
  const {video} = await playBundledClip();
  await pressControl('Full screen');
  await act(() => video.props.onProgress(7));

  await pressControl('Exit full screen');

  expect(screen.getByText('0:07')).toBeOnTheScreen();
});
