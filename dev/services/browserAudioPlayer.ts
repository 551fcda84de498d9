import type {AudioPlayer} from '../../app/services/audio/AudioPlayer';
import {PlaybackTracker} from '../../app/services/audio/PlaybackTracker';
import type {MediaSource} from '../../app/services/media/MediaSource';
import {previewLog} from './previewLog';
import {resolveMediaUri} from './resolveMediaUri';

export function createBrowserAudioPlayer(
  clickSource: MediaSource,
): AudioPlayer {
  const tracker = new PlaybackTracker();
  const clickElement = new Audio(resolveMediaUri(clickSource));
  let element: HTMLAudioElement | null = null;

  return {
    play(source, listener) {
      element?.pause();
      const playback = tracker.startPlayback(listener);
      const uri = resolveMediaUri(source);
      previewLog.playedUris.push(uri);
      element = new Audio(uri);
      element.onended = () => playback.end('finished');
      element.play().catch(() => playback.end('failed'));
    },

    stop() {
      element?.pause();
      tracker.endPlayback('stopped');
    },

    getPositionMs: () =>
      tracker.isActive && element ? element.currentTime * 1000 : 0,

    playClick() {
      clickElement.currentTime = 0;
      clickElement.play().catch(console.warn);
    },
  };
}
