import {createAudioPlayer, type AudioPlayer as NativePlayer} from 'expo-audio';

import type {MediaSource} from '../media/MediaSource';
import type {AudioPlayer} from './AudioPlayer';
import type {AudioSession} from './AudioSession';
import {PlaybackTracker, type Playback} from './PlaybackTracker';

/**
 * Without this option, iOS deactivates the audio session shortly after a sound
 * ends, and with it a microphone stream or an utterance that has just started.
 */
const PLAYER_OPTIONS = {keepAudioSessionActive: true};

export function createPhoneAudioPlayer(
  session: AudioSession,
  clickSource: MediaSource,
): AudioPlayer {
  const tracker = new PlaybackTracker();
  const clickPlayer = createAudioPlayer(clickSource, PLAYER_OPTIONS);
  /** Kept after its sound ends, because releasing it deactivates the session. */
  let player: NativePlayer | null = null;

  async function startPlayer(source: MediaSource, playback: Playback) {
    session.interruptCapture();
    await session.waitUntilIdle();
    if (!playback.isActive()) {
      return;
    }
    // A player per sound keeps a late event of one sound from ending the next.
    const previousPlayer = player;
    player = createAudioPlayer(source, PLAYER_OPTIONS);
    player.addListener('playbackStatusUpdate', status => {
      if (status.error) {
        playback.end('failed');
      } else if (status.didJustFinish) {
        playback.end('finished');
      }
    });
    player.play();
    previousPlayer?.remove();
    previousPlayer?.release();
  }

  return {
    play(source, listener) {
      player?.pause();
      const playback = tracker.startPlayback(listener);
      startPlayer(source, playback).catch(() => playback.end('failed'));
    },

    stop() {
      player?.pause();
      // iOS resumes every registered player that backgrounding interrupted, even a paused one.
      player?.remove();
      tracker.endPlayback('stopped');
    },

    getPositionMs: () =>
      tracker.isActive && player?.playing ? player.currentTime * 1000 : 0,

    playClick() {
      clickPlayer
        .seekTo(0)
        .then(() => clickPlayer.play())
        .catch(error => console.warn('Failed to play the click', error));
    },
  };
}
