import {createAudioPlayer} from 'expo-audio';

import {AudioSession} from '../../../app/services/audio/AudioSession';
import {createPhoneAudioPlayer} from '../../../app/services/audio/phoneAudioPlayer';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));

const CLICK_SOURCE = 1;

function getNativePlayer(source: string | number) {
  const {calls, results} = jest.mocked(createAudioPlayer).mock;
  return results[calls.findIndex(call => call[0] === source)]?.value;
}

function emitStatus(source: string, status: object): void {
  getNativePlayer(source).addListener.mock.calls[0][1](status);
}

async function startFirstSound() {
  const player = createPhoneAudioPlayer(new AudioSession(), CLICK_SOURCE);
  const onEnd = jest.fn();
  player.play('first.wav', {onEnd});
  await jest.runAllTimersAsync();
  return {player, onEnd};
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('keeps the audio session active after a sound', async () => {
  await startFirstSound();

  expect(createAudioPlayer).toHaveBeenCalledWith('first.wav', {
    keepAudioSessionActive: true,
  });
});

test.each([
  ['finished', {didJustFinish: true}],
  ['failed', {error: 'No such file'}],
])('reports a %s sound once', async (reason, status) => {
  const {player, onEnd} = await startFirstSound();

  emitStatus('first.wav', status);
  player.stop();

  expect(onEnd.mock.calls).toEqual([[reason]]);
});

test('stops the current sound before it plays the next', async () => {
  const {player, onEnd} = await startFirstSound();

  player.play('second.wav');

  expect(getNativePlayer('first.wav').pause).toHaveBeenCalled();
  expect(onEnd).toHaveBeenCalledWith('stopped');
});

test('releases the native player of the previous sound', async () => {
  const {player} = await startFirstSound();

  player.play('second.wav');
  await jest.runAllTimersAsync();

  expect(getNativePlayer('first.wav').release).toHaveBeenCalled();
});

test('ignores a late event from the previous sound', async () => {
  const {player} = await startFirstSound();
  const onEnd = jest.fn();
  player.play('second.wav', {onEnd});

  emitStatus('first.wav', {didJustFinish: true});

  expect(onEnd).not.toHaveBeenCalled();
});

test('never starts a sound that was stopped at once', async () => {
  const {player} = await startFirstSound();

  player.play('second.wav');
  player.stop();
  await jest.runAllTimersAsync();

  expect(getNativePlayer('second.wav')).toBeUndefined();
});

test('plays the click from its start', async () => {
  const {player} = await startFirstSound();

  player.playClick();
  await jest.runAllTimersAsync();

  expect(getNativePlayer(CLICK_SOURCE).seekTo).toHaveBeenCalledWith(0);
  expect(getNativePlayer(CLICK_SOURCE).play).toHaveBeenCalled();
});

test('unregisters a stopped player, so that iOS does not resume it', async () => {
  const {player} = await startFirstSound();

  player.stop();

  expect(getNativePlayer('first.wav').remove).toHaveBeenCalled();
});

test('interrupts the microphone, which leaves iOS without output', async () => {
  const session = new AudioSession();
  const onError = jest.fn();
  session.startStream(async () => () => {}, {onBuffer: jest.fn(), onError});

  createPhoneAudioPlayer(session, CLICK_SOURCE).play('chime.wav');
  await jest.advanceTimersByTimeAsync(0);

  expect(onError).toHaveBeenCalledTimes(1);
});
