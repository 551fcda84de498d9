import {useState, type RefObject} from 'react';

import type {VideoPlayerHandle} from '../services/video/VideoPlayerProps';
import {useIsScreenActive} from './useIsScreenActive';

export type PlaybackStatus = 'playing' | 'paused' | 'ended';

export type VideoPlayback = ReturnType<typeof useVideoPlayback>;

/** The state of a clip that starts by playing, and pauses when the app is left. */
export function useVideoPlayback(
  player: RefObject<VideoPlayerHandle | null>,
  durationSec: number,
) {
  const [status, setStatus] = useState<PlaybackStatus>('playing');
  const [positionSec, setPositionSec] = useState(0);
  const isScreenActive = useIsScreenActive();

  if (status === 'playing' && !isScreenActive) {
    setStatus('paused');
  }

  const seekTo = (targetSec: number) => {
    player.current?.seekTo(targetSec);
    setPositionSec(targetSec);
    if (status === 'ended') {
      setStatus('paused');
    }
  };

  const playFrom = (targetSec: number) => {
    seekTo(targetSec);
    setStatus('playing');
  };

  const togglePlaying = () => {
    if (status === 'ended') {
      playFrom(0);
    } else {
      setStatus(status === 'playing' ? 'paused' : 'playing');
    }
  };

  return {
    status,
    positionSec:
      status === 'ended' ? durationSec : Math.min(positionSec, durationSec),
    seekTo,
    playFrom,
    togglePlaying,
    onProgress: setPositionSec,
    onEnd: () => setStatus('ended'),
  };
}
