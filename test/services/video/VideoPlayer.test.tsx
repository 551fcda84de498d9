import {render} from '@testing-library/react-native';
import {createRef} from 'react';

import {createVideoPlayerComponent} from '../../../app/services/video/createVideoPlayerComponent';
import type {
  VideoPlayerHandle,
  VideoPlayerProps,
} from '../../../app/services/video/VideoPlayerProps';

jest.mock('expo-video', () => ({
  useVideoPlayer: () => mockPlayer,
  VideoView: () => null,
}));

const mockPlayer = {
  currentTime: 0,
  play: jest.fn(),
  pause: jest.fn(),
  addListener: jest.fn().mockReturnValue({remove: jest.fn()}),
};
const session = {restorePlaybackMode: jest.fn()};
const VideoPlayer = createVideoPlayerComponent(session);

function renderPlayer(props: Partial<VideoPlayerProps> = {}) {
  return render(
    <VideoPlayer
      source="file:///a.mp4"
      isPlaying
      isLooping={false}
      accessibilityLabel="Sharing"
      {...props}
    />,
  );
}

function emitEvent(eventName: string, payload?: object): void {
  const [, listener] = mockPlayer.addListener.mock.calls.find(
    ([name]) => name === eventName,
  );
  listener(payload);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, 'play'],
  [false, 'pause'],
] as const)('with isPlaying %s, calls %s', async (isPlaying, methodName) => {
  await renderPlayer({isPlaying});

  expect(mockPlayer[methodName]).toHaveBeenCalled();
});

test('seeks through its ref', async () => {
  const ref = createRef<VideoPlayerHandle>();
  await renderPlayer({ref});

  ref.current?.seekTo(4);

  expect(mockPlayer.currentTime).toBe(4);
});

test('reports the end of a video', async () => {
  const onEnd = jest.fn();
  await renderPlayer({onEnd});

  emitEvent('playToEnd');

  expect(onEnd).toHaveBeenCalled();
});

test('reports no end while looping', async () => {
  const onEnd = jest.fn();
  await renderPlayer({onEnd, isLooping: true});

  emitEvent('playToEnd');

  expect(onEnd).not.toHaveBeenCalled();
});

test('reports a video that fails to load', async () => {
  const onError = jest.fn();
  await renderPlayer({onError});

  emitEvent('statusChange', {status: 'error'});

  expect(onError).toHaveBeenCalled();
});

test('restores the audio session on unmount', async () => {
  const {unmount} = await renderPlayer();

  await unmount();

  expect(session.restorePlaybackMode).toHaveBeenCalled();
});
