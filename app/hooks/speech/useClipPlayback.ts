import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useIsScreenActive} from '../useIsScreenActive';
import type {Speaker} from './useVoiceClip';

interface QueuedClip {
  speaker: Speaker;
  uri: string;
}

/** Plays clips one after another, and stops when the screen goes out of view. */
export function useClipPlayback() {
  const {t} = useTranslation();
  const {audioPlayer} = useServices();
  const showToast = useToast();
  const isScreenActive = useIsScreenActive();
  const [playingSpeaker, setPlayingSpeaker] = useState<Speaker | null>(null);

  useEffect(() => {
    if (isScreenActive) {
      return () => audioPlayer.stop();
    }
  }, [audioPlayer, isScreenActive]);

  const playClips = ([clip, ...laterClips]: QueuedClip[]) => {
    // Stopping first keeps the previous clip's `onEnd` from clearing the new speaker.
    audioPlayer.stop();
    setPlayingSpeaker(clip.speaker);
    audioPlayer.play(clip.uri, {
      onEnd: reason => {
        setPlayingSpeaker(null);
        if (reason === 'failed') {
          showToast(t('narration.recordingFailed'));
        } else if (reason === 'finished' && laterClips.length > 0) {
          playClips(laterClips);
        }
      },
    });
  };

  return {playingSpeaker, playClips, stopPlayback: () => audioPlayer.stop()};
}
