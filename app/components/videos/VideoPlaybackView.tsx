import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {usePreferences} from '../../context/PreferencesContext';
import {useServices} from '../../context/ServicesContext';
import {useStyles} from '../../context/ThemeContext';
import {findCue, type VideoEntry} from '../../domain/videos';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {useNarration} from '../../hooks/useNarration';
import {useVideoPlayback} from '../../hooks/useVideoPlayback';
import type {VideoPlayerHandle} from '../../services/video/VideoPlayerProps';
import {MAX_CONTENT_WIDTH, radii, spacing} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';
import {CueList} from './CueList';
import {FullScreenControls} from './FullScreenControls';
import {PlaybackControls} from './PlaybackControls';
import {VideoOptions} from './VideoOptions';

const LETTERBOX_COLOR = '#000000';
const BUNDLED_ASPECT_RATIO = 16 / 9;

interface VideoPlaybackViewProps {
  video: VideoEntry;
  isFullScreen: boolean;
  onExitFullScreen: () => void;
  onError: () => void;
}

/** A playing clip with its steps and controls. */
export function VideoPlaybackView({
  video,
  isFullScreen,
  onExitFullScreen,
  onError,
}: VideoPlaybackViewProps) {
  const {t} = useTranslation();
  const {VideoPlayer} = useServices();
  const {loopVideos} = usePreferences().preferences;
  const {playNarration, stopNarration} = useNarration();
  const styles = useStyles(createStyles);
  const isLandscape = useIsLandscape();
  const player = useRef<VideoPlayerHandle>(null);
  const playback = useVideoPlayback(player, video.durationSec);
  const [speaksCues, setSpeaksCues] = useState(false);

  const isPlaying = playback.status === 'playing';
  const cue = findCue(video.cues, playback.positionSec);

  useEffect(() => {
    if (speaksCues && isPlaying && cue) {
      playNarration({text: cue.text, audioId: null});
      return stopNarration;
    }
  }, [speaksCues, isPlaying, cue, playNarration, stopNarration]);

  const hasCues = video.cues.length > 0;
  const showsCues = hasCues && !isLandscape && !isFullScreen;

  return (
    <View style={[styles.container, isLandscape && styles.landscapeContainer]}>
      <VideoPlayer
        ref={player}
        source={video.source}
        isPlaying={isPlaying}
        isLooping={loopVideos}
        accessibilityLabel={
          video.isBundled
            ? t('videos.player.animationLabel', {title: video.title})
            : video.title
        }
        onProgress={playback.onProgress}
        onEnd={playback.onEnd}
        onError={onError}
        style={[
          styles.video,
          showsCues ? styles.videoAboveCues : styles.fill,
          isFullScreen && styles.fullScreenVideo,
        ]}
      />
      {showsCues && (
        <CueList
          cues={video.cues}
          currentCue={cue}
          onSelect={({startSec}) => playback.playFrom(startSec)}
        />
      )}
      {isFullScreen ? (
        <FullScreenControls playback={playback} onExit={onExitFullScreen} />
      ) : (
        <View
          style={[styles.controls, isLandscape && styles.landscapeControls]}>
          <PlaybackControls
            playback={playback}
            durationSec={video.durationSec}
          />
          <VideoOptions
            hasCues={hasCues}
            speaksCues={speaksCues}
            onChangeSpeaksCues={setSpeaksCues}
          />
        </View>
      )}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    container: {flex: 1, gap: spacing.sm},
    landscapeContainer: {flexDirection: 'row', gap: spacing.lg},
    video: {
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: LETTERBOX_COLOR,
    },
    videoAboveCues: {
      width: '100%',
      aspectRatio: BUNDLED_ASPECT_RATIO,
      marginBottom: spacing.xs,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.divider,
    },
    fill: {flex: 1},
    fullScreenVideo: {borderRadius: 0},
    controls: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      alignSelf: 'center',
      gap: spacing.sm,
    },
    landscapeControls: {width: 220},
  });
