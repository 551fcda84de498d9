import {faCompress} from '@fortawesome/free-solid-svg-icons/faCompress';
import {StatusBar} from 'expo-status-bar';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {usePlayButtonProps} from '../../hooks/usePlayButtonProps';
import type {VideoPlayback} from '../../hooks/useVideoPlayback';
import {spacing} from '../../styles/metrics';
import {IconButton} from '../IconButton';

interface FullScreenControlsProps {
  playback: VideoPlayback;
  onExit: () => void;
}

/** Two buttons over the top corner of the video, clear of its captions. */
export function FullScreenControls({
  playback,
  onExit,
}: FullScreenControlsProps) {
  const {t} = useTranslation();
  const playButtonProps = usePlayButtonProps(playback);

  return (
    <SafeAreaView edges={['top', 'right']} style={styles.corner}>
      <StatusBar hidden />
      <IconButton
        variant="filled"
        icon={faCompress}
        label={t('videos.player.exitFullScreen')}
        onPress={onExit}
      />
      <IconButton variant="filled" {...playButtonProps} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    gap: spacing.md,
    padding: spacing.md,
  },
});
