import * as ExpoSpeech from 'expo-speech';

import type {AudioSession} from './AudioSession';
import {PlaybackTracker, type Playback} from './PlaybackTracker';
import type {SpeakOptions, Speech, Voice} from './Speech';

/** Android never answers a voice query when no speech engine is installed. */
export const VOICE_QUERY_TIMEOUT_MS = 5000;

async function getVoices(): Promise<Voice[]> {
  const voices = await new Promise<ExpoSpeech.Voice[]>((resolve, reject) => {
    const timeoutId = setTimeout(() => resolve([]), VOICE_QUERY_TIMEOUT_MS);
    ExpoSpeech.getAvailableVoicesAsync()
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
  return voices.map(({identifier, name, language}) => ({
    id: identifier,
    name,
    language,
  }));
}

export function createPhoneSpeech(
  session: Pick<AudioSession, 'waitUntilIdle'>,
): Speech {
  const tracker = new PlaybackTracker();

  async function startUtterance(
    text: string,
    {voiceId, rate}: SpeakOptions,
    playback: Playback,
  ) {
    // `speak` queues behind the current utterance unless that is stopped.
    const [voices] = await Promise.all([
      getVoices(),
      ExpoSpeech.stop(),
      session.waitUntilIdle(),
    ]);
    if (voices.length === 0) {
      playback.end('failed');
    }
    if (!playback.isActive()) {
      return;
    }
    ExpoSpeech.speak(text, {
      // iOS calls no callback for a voice that has been uninstalled.
      voice: voices.find(voice => voice.id === voiceId)?.id,
      rate,
      onDone: () => playback.end('finished'),
      onStopped: () => playback.end('stopped'),
      onError: () => playback.end('failed'),
    });
  }

  return {
    getVoices,

    speak(text, options) {
      const playback = tracker.startPlayback(options);
      startUtterance(text, options, playback).catch(() =>
        playback.end('failed'),
      );
    },

    stop() {
      if (tracker.isActive) {
        ExpoSpeech.stop().catch(error =>
          console.warn('Failed to stop speech', error),
        );
        tracker.endPlayback('stopped');
      }
    },
  };
}
