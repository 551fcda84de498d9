import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../fakes/createFakeServices';
import {openPlayer} from '../support/items';
import {
  flushUpdates,
  passTapInterval,
  pressControl,
} from '../support/renderApp';
import {seedRecording} from '../support/seedRecords';

/** The first page has a recording and the second has none. */
async function openStory({
  preferences = {},
  services = createFakeServices(),
} = {}) {
  await services.preferences.setItem(
    'preferences',
    JSON.stringify(preferences),
  );
  const recording = await seedRecording(services);
  const entries = [
    {text: 'We go to the station.', audioId: recording.id},
    'The train arrives.',
  ];
  await openPlayer({kind: 'story', title: 'Train', entries}, services);
  await flushUpdates();
  return {services, recording};
}

test("a page's recording plays when the page opens", async () => {
  const {services, recording} = await openStory();

  expect(services.audioPlayer.playedSources).toEqual([recording.uri]);
});

test('the speaker replays the recording', async () => {
  const {services, recording} = await openStory();

  await pressControl('Listen');

  expect(services.audioPlayer.playedSources).toEqual([
    recording.uri,
    recording.uri,
  ]);
});

test('a double tap on Next turns one page', async () => {
  await openStory();

  await pressControl('Next');
  await pressControl('Next');

  expect(screen.getByText('The train arrives.')).toBeVisible();
});

test('Previous returns to the page before', async () => {
  await openStory();
  await pressControl('Next');

  await pressControl('Previous');

  expect(screen.getByText('We go to the station.')).toBeVisible();
});

test('Read again on the end page returns to the first page', async () => {
  const {services} = await openStory();
  await pressControl('Next');
  passTapInterval(services);
  await pressControl('Next');

  await pressControl('Read again');

  expect(screen.getByText('We go to the station.')).toBeVisible();
});

describe('Read aloud', () => {
  test('a page without a recording is silent by default', async () => {
    const {services} = await openStory();

    await pressControl('Next');

    expect(services.speech.utterances).toEqual([]);
  });

  test('the speaker speaks a page without a recording', async () => {
    const {services} = await openStory();
    await pressControl('Next');

    await pressControl('Listen');

    expect(services.speech.utterances).toMatchObject([
      {text: 'The train arrives.'},
    ]);
  });

  test('when on, only the page without a recording is spoken, in the chosen voice', async () => {
    const {services} = await openStory({
      preferences: {readAloud: true, voiceId: 'voice-daniel', speechRate: 0.7},
    });

    await pressControl('Next');

    expect(services.speech.utterances).toEqual([
      {text: 'The train arrives.', voiceId: 'voice-daniel', rate: 0.7},
    ]);
  });

  test('speech and a recording never sound at once', async () => {
    const {services} = await openStory({preferences: {readAloud: true}});

    await pressControl('Next');

    expect([services.speech.isPlaying, services.audioPlayer.isPlaying]).toEqual(
      [true, false],
    );
  });

  test('with no voice installed, the caregiver is told and recordings still play', async () => {
    const services = createFakeServices();
    services.speech.voices = [];
    await openStory({preferences: {readAloud: true}, services});

    await pressControl('Next');

    expect(screen.getByText(/This device has no reading voice/)).toBeVisible();
    expect(services.audioPlayer.playedSources).toHaveLength(1);
  });
});
