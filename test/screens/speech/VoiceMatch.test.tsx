import {act, fireEvent, screen} from '@testing-library/react-native';

import {openRepositories} from '../../../app/database/repositories';
import {createFakeServices} from '../../fakes/createFakeServices';
import {
  enterText,
  flushUpdates,
  passTapInterval,
  pressControl,
} from '../../support/renderApp';
import {seedLearner} from '../../support/seedRecords';
import {
  createNoise,
  createPhrase,
  createTone,
  SAMPLE_RATE,
} from '../../support/signals';
import {openTool} from './openTool';

const PHRASE = 'Can I have a turn?';
const EVEN_SPEECH = createPhrase([{f0Hz: 200}, {f0Hz: 200}, {f0Hz: 200}]);
const UNEVEN_SPEECH = createPhrase(
  [-20, -32, -20].map(levelDb => ({f0Hz: 300, levelDb, durationS: 0.6})),
);

async function startRecording(
  services,
  speaker: string,
  samples: Float32Array,
) {
  passTapInterval(services);
  await pressControl(`Record the ${speaker}`);
  await act(() => services.microphone.emitSamples(samples, SAMPLE_RATE));
}

async function recordClip(services, speaker: string, samples: Float32Array) {
  await startRecording(services, speaker, samples);
  passTapInterval(services);
  await pressControl('Stop recording');
}

const findWaveform = (speaker: string) =>
  screen.findByRole('img', {name: `The ${speaker}’s waveform`});

async function recordPair(services = createFakeServices()) {
  await openTool('Voice match', services);
  await recordClip(services, 'teacher', EVEN_SPEECH);
  await findWaveform('teacher');
  await recordClip(services, 'student', UNEVEN_SPEECH);
  await findWaveform('student');
  return services;
}

async function savePair(services = createFakeServices()) {
  await recordPair(services);
  await enterText('Phrase', PHRASE);
  await pressControl('Save');
  await screen.findByRole('heading', {name: 'Saved pairs'});
  return services;
}

const listPairs = async services =>
  (await openRepositories(services)).voicePairs.list(null);

describe('recording', () => {
  test('shows the duration of each speaker’s speech', async () => {
    await recordPair();

    expect(screen.getByText('1.1 s')).toBeVisible();
    expect(screen.getByText('1.7 s')).toBeVisible();
  });

  test('stops by itself at 10 seconds', async () => {
    const services = await openTool('Voice match');

    await startRecording(services, 'teacher', createTone(200, {durationS: 11}));

    expect(await screen.findByText('10.0 s')).toBeVisible();
    expect(services.microphone.isStreaming).toBe(false);
  });

  test('a silent take gets a message and keeps the previous take', async () => {
    const services = await recordPair();

    await recordClip(services, 'teacher', createNoise('pink', {levelDb: -62}));

    expect(screen.getByText(/Nothing was heard/)).toBeVisible();
    expect(screen.getByText('1.1 s')).toBeVisible();
  });

  test('backgrounding ends the take and keeps it', async () => {
    const services = await openTool('Voice match');
    await startRecording(services, 'teacher', EVEN_SPEECH);

    await act(() => services.appState.setForeground(false));

    expect(await findWaveform('teacher')).toBeVisible();
    expect(services.microphone.isStreaming).toBe(false);
  });

  test('the student cannot be recorded while the teacher is', async () => {
    const services = await openTool('Voice match');

    await startRecording(services, 'teacher', EVEN_SPEECH);

    expect(
      screen.getByRole('button', {name: 'Record the student'}),
    ).toBeDisabled();
  });

  test('starting a take stops the playback', async () => {
    const services = await recordPair();
    await pressControl('Play the teacher');

    await startRecording(services, 'student', EVEN_SPEECH);

    expect(services.audioPlayer.isPlaying).toBe(false);
  });
});

describe('comparing', () => {
  test('"Highlight differences" shades the softer syllable on both waveforms', async () => {
    await recordPair();
    expect(screen.queryByTestId('difference')).toBeNull();

    await pressControl('Highlight differences', 'switch');

    expect(screen.getAllByTestId('difference')).toHaveLength(2);
  });

  test('"Pitch lines" draws a line over a waveform', async () => {
    await recordPair();
    await fireEvent(await findWaveform('teacher'), 'layout', {
      nativeEvent: {layout: {width: 300, height: 100}},
    });

    await pressControl('Pitch lines', 'switch');

    expect(screen.getByTestId('pitch-line').props.d).toContain('L');
  });

  test('a playhead shows until the clip ends', async () => {
    const {audioPlayer} = await recordPair();

    await pressControl('Play the teacher');
    expect(screen.getByTestId('playhead')).toBeVisible();

    await act(() => audioPlayer.finishPlayback());
    expect(screen.queryByTestId('playhead')).toBeNull();
  });

  test('"Play both" plays the teacher and then the student', async () => {
    const {audioPlayer} = await recordPair();
    await pressControl('Play the teacher');
    await pressControl('Play the student');
    await pressControl('Stop playing');
    const separateSources = audioPlayer.playedSources.splice(0);

    await pressControl('Play both');
    await act(() => audioPlayer.finishPlayback());

    expect(audioPlayer.playedSources).toEqual(separateSources);
  });

  test('backgrounding stops the playback', async () => {
    const services = await recordPair();
    await pressControl('Play both');

    await act(() => services.appState.setForeground(false));

    expect(services.audioPlayer.isPlaying).toBe(false);
  });
});

describe('saved pairs', () => {
  test('a saved pair opens with both waveforms after a relaunch', async () => {
    const services = await savePair();

    await screen.unmount();
    await openTool('Saved pairs', services);
    await pressControl(PHRASE);

    expect(await findWaveform('teacher')).toBeVisible();
    expect(await findWaveform('student')).toBeVisible();
  });

  test('saving needs a phrase and the teacher’s recording', async () => {
    await openTool('Voice match');

    await pressControl('Save');

    expect(screen.getByText(/Type the phrase/)).toBeVisible();
    expect(screen.getByText('Record the teacher first.')).toBeVisible();
  });

  test('saving an opened pair replaces it', async () => {
    const services = await savePair();
    await pressControl(PHRASE);

    await enterText('Phrase', 'My turn, please');
    await pressControl('Save');

    expect(await listPairs(services)).toMatchObject([
      {phrase: 'My turn, please'},
    ]);
  });

  test('leaving with an unsaved recording asks first', async () => {
    await recordPair();

    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeVisible();
  });

  test('a pair is deleted only after confirmation', async () => {
    const services = await savePair();
    await pressControl(`More options for ${PHRASE}`);
    await pressControl('Delete');
    expect(await listPairs(services)).toHaveLength(1);

    await pressControl('Delete');

    expect(await screen.findByText('No saved pairs yet')).toBeVisible();
  });

  test('a copy for another learner has the teacher’s recording only', async () => {
    const services = createFakeServices();
    const learner = await seedLearner(services, 'Sam');
    await savePair(services);

    await pressControl(`More options for ${PHRASE}`);
    await pressControl('Copy to');
    await pressControl('Sam');

    const [copy, original] = await listPairs(services);
    expect(copy).toMatchObject({
      learnerId: learner.id,
      teacherAudioId: original.teacherAudioId,
      studentAudioId: null,
    });
  });

  test('a learner’s recording leaves the pair that everyone shares unchanged', async () => {
    const services = await savePair();
    const [sharedPair] = await listPairs(services);
    await screen.unmount();
    const learner = await seedLearner(services, 'Learner A');
    await services.preferences.setItem(
      'preferences',
      JSON.stringify({activeLearnerId: learner.id}),
    );
    await openTool('Saved pairs', services);
    await pressControl(PHRASE);

    await recordClip(services, 'student', EVEN_SPEECH);
    await pressControl('Save');

    expect(await listPairs(services)).toMatchObject([
      {learnerId: learner.id},
      sharedPair,
    ]);
  });

  test('a pair whose files are missing asks for new recordings', async () => {
    const services = await savePair();
    await screen.unmount();
    services.files.contents.clear();

    await openTool('Saved pairs', services);
    await pressControl(PHRASE);
    await flushUpdates();

    expect(screen.getAllByText(/could not be opened/)).toHaveLength(2);
  });
});
