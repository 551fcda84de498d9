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
import {radii, spacing} from '../../styles/metrics';
import {createCardSurface} from '../../styles/surfaces';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {PlaybackControls} from './PlaybackControls';
import {VideoOptions} from './VideoOptions';

const LETTERBOX_COLOR = '#000000';
const BUNDLED_ASPECT_RATIO = 16 / 9;

interface VideoStageProps {
  video: VideoEntry;
  onError: () => void;
}

/** A playing clip with its caption and controls. */
export function VideoStage({video, onError}: VideoStageProps) {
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

  const caption = video.isBundled && (
    <View style={[styles.caption, isLandscape && styles.landscapeCaption]}>
      <AppText
        variant={isLandscape ? 'subtitle' : 'title'}
        weight="semibold"
        align="center"
        numberOfLines={3}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}>
        {cue?.text}
      </AppText>
    </View>
  );

  return (
    <View style={[styles.stage, isLandscape && styles.landscapeStage]}>
      <View style={styles.videoArea}>
        <View style={[styles.card, !video.isBundled && styles.fill]}>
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
            style={video.isBundled ? styles.bundledVideo : styles.ownVideo}
          />
          {!isLandscape && caption}
        </View>
      </View>
      <View style={[styles.controls, isLandscape && styles.landscapeControls]}>
        {isLandscape && caption}
        <PlaybackControls playback={playback} durationSec={video.durationSec} />
        <VideoOptions
          hasCues={video.cues.length > 0}
          speaksCues={speaksCues}
          onChangeSpeaksCues={setSpeaksCues}
        />
      </View>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    stage: {flex: 1, gap: spacing.sm},
    landscapeStage: {flexDirection: 'row', gap: spacing.lg},
    videoArea: {flex: 1, justifyContent: 'center'},
    card: {
      ...createCardSurface(theme),
      flexShrink: 1,
      overflow: 'hidden',
      borderRadius: radii.dialog,
    },
    fill: {flex: 1},
    bundledVideo: {
      width: '100%',
      aspectRatio: BUNDLED_ASPECT_RATIO,
      flexShrink: 1,
    },
    ownVideo: {flex: 1, backgroundColor: LETTERBOX_COLOR},
    // Captions differ in length; a constant height keeps the video still.
    caption: {
      height: 124,
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
    },
    landscapeCaption: {height: 84, flexShrink: 1, paddingHorizontal: 0},
    controls: {gap: spacing.md},
    landscapeControls: {width: 250, justifyContent: 'center', gap: spacing.sm},
  });
