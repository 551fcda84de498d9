import {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {usePreferences} from '../context/PreferencesContext';
import {useRepositories} from '../context/RepositoriesContext';
import {useServices} from '../context/ServicesContext';
import {useToast} from '../context/ToastContext';
import type {Entry} from '../domain/records';
import type {
  PlaybackEndReason,
  PlaybackListener,
} from '../services/audio/AudioPlayer';
import {useIsScreenActive} from './useIsScreenActive';

/** Repeated taps within this interval start one playback. */
export const REPLAY_INTERVAL_MS = 1000;

type Narration = Pick<Entry, 'text' | 'audioId'>;

/**
 * Plays entries' recordings, or speaks their text where they have none. One
 * sound plays at a time, and it stops when the screen is left.
 */
export function useNarration() {
  const {t} = useTranslation();
  const {audioPlayer, speech, files} = useServices();
  const {audioClips} = useRepositories();
  const {readAloud, voiceId, speechRate} = usePreferences().preferences;
  const showToast = useToast();
  const isScreenActive = useIsScreenActive();
  // A sound starts after an asynchronous look-up; a later request cancels it.
  const latestRequestId = useRef(0);

  const stopNarration = useCallback(() => {
    latestRequestId.current += 1;
    audioPlayer.stop();
    speech.stop();
  }, [audioPlayer, speech]);

  useEffect(
    () => (isScreenActive ? stopNarration : undefined),
    [isScreenActive, stopNarration],
  );

  /** Plays the recording or speaks the text, as the speaker button does. */
  const playNarration = useCallback(
    async ({text, audioId}: Narration, listener?: PlaybackListener) => {
      stopNarration();
      const requestId = latestRequestId.current;
      const isCurrent = () => latestRequestId.current === requestId;
      const failureMessage = t(
        audioId === null ? 'narration.noVoice' : 'narration.recordingFailed',
      );
      const onEnd = (reason: PlaybackEndReason) => {
        listener?.onEnd?.(reason);
        if (reason === 'failed' && isCurrent()) {
          showToast(failureMessage);
        }
      };

      try {
        if (audioId !== null) {
          const clip = await audioClips.get(audioId);
          if (clip === null) {
            onEnd('failed');
          } else if (isCurrent()) {
            audioPlayer.play(files.getUri(clip.path), {onEnd});
          }
        } else if (text !== '') {
          const voices = await speech.getVoices();
          const installedVoiceId =
            voices.find(voice => voice.id === voiceId)?.id ?? null;
          if (voices.length === 0) {
            onEnd('failed');
          } else if (isCurrent()) {
            speech.speak(text, {
              voiceId: installedVoiceId,
              rate: speechRate,
              onEnd,
            });
          }
        }
      } catch {
        onEnd('failed');
      }
    },
    [
      audioClips,
      audioPlayer,
      files,
      showToast,
      speech,
      speechRate,
      stopNarration,
      t,
      voiceId,
    ],
  );

  /** Plays the recording; speaks the text only if "Read aloud" is on. */
  const autoplayNarration = useCallback(
    (narration: Narration) => {
      if (narration.audioId !== null || readAloud) {
        playNarration(narration);
      } else {
        stopNarration();
      }
    },
    [playNarration, readAloud, stopNarration],
  );

  return {playNarration, autoplayNarration, stopNarration};
}
