import {faPause} from '@fortawesome/free-solid-svg-icons/faPause';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {useTranslation} from 'react-i18next';

import {useTapGuard} from './useTapGuard';
import type {VideoPlayback} from './useVideoPlayback';

const actionsByStatus = {
  playing: {icon: faPause, labelKey: 'videos.player.pause'},
  paused: {icon: faPlay, labelKey: 'videos.player.play'},
  ended: {icon: faRotateLeft, labelKey: 'videos.player.replay'},
} as const;

/** The props of the button that pauses, plays or replays a video. */
export function usePlayButtonProps({status, togglePlaying}: VideoPlayback) {
  const {t} = useTranslation();
  const acceptTap = useTapGuard();
  const {icon, labelKey} = actionsByStatus[status];

  return {
    icon,
    label: t(labelKey),
    onPress: () => acceptTap() && togglePlaying(),
  };
}
