import {faMicrophone} from '@fortawesome/free-solid-svg-icons/faMicrophone';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faStop} from '@fortawesome/free-solid-svg-icons/faStop';
import type {UseQueryResult} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {
  MAX_VOICE_CLIP_MS,
  type DifferenceSegment,
} from '../../domain/speech/voiceMatch';
import {useClipRecorder} from '../../hooks/speech/useClipRecorder';
import type {Speaker, VoiceClip} from '../../hooks/speech/useVoiceClip';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {useTapGuard} from '../../hooks/useTapGuard';
import {radii, spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {FieldError} from '../FieldError';
import {IconButton} from '../IconButton';
import {LoadingState} from '../LoadingState';
import {LevelBars} from '../recorder/LevelBars';
import {Row} from '../Row';
import {getChartColors} from './chartColors';
import {Waveform} from './Waveform';

const noticeKeys = {
  limitReached: 'speech.voiceMatch.limitReached',
  microphoneFailed: 'recorder.microphoneFailed',
  silent: 'recorder.silent',
} as const;

const formatSeconds = (durationMs: number) => (durationMs / 1000).toFixed(1);

interface ClipCardProps {
  speaker: Speaker;
  clipQuery: UseQueryResult<VoiceClip>;
  validationError?: string;
  differences: DifferenceSegment[];
  hasPitchLine: boolean;
  isPlaying: boolean;
  /** True while the other speaker is being recorded. */
  disabled: boolean;
  onPlay: (clip: VoiceClip) => void;
  onStopPlayback: () => void;
  /** Called with true from the start of a recording until it is stored or dropped. */
  onBusyChange: (isBusy: boolean) => void;
  onStored: (audioId: string) => void;
}

/** One speaker's recording, with its record and play buttons. */
export function ClipCard({
  speaker,
  clipQuery,
  validationError,
  differences,
  hasPitchLine,
  isPlaying,
  disabled,
  onPlay,
  onStopPlayback,
  onBusyChange,
  onStored,
}: ClipCardProps) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const isLandscape = useIsLandscape();
  const acceptTap = useTapGuard();
  const recorder = useClipRecorder(onStored);
  const {isRecording, isStoring, notice} = recorder;
  const {data: clip} = clipQuery;
  const isBusy = isRecording || isStoring;

  const reportBusyChange = useEffectEvent(onBusyChange);
  useEffect(() => {
    if (isBusy) {
      reportBusyChange(true);
      return () => reportBusyChange(false);
    }
  }, [isBusy]);

  const toggleRecording = () => {
    if (!acceptTap()) {
      return;
    }
    if (isRecording) {
      recorder.stopRecording();
    } else {
      onStopPlayback();
      recorder.startRecording();
    }
  };

  const renderContent = () => {
    if (isRecording) {
      return <LevelBars levelsDb={recorder.levelsDb} />;
    }
    if (isStoring || clipQuery.isLoading) {
      return <LoadingState />;
    }
    if (clip) {
      return (
        <Waveform
          label={t(`speech.voiceMatch.${speaker}.waveform`)}
          features={clip.features}
          color={
            speaker === 'teacher'
              ? colors.accent
              : getChartColors(isDark).student
          }
          differences={differences}
          hasPitchLine={hasPitchLine}
          isPlaying={isPlaying}
        />
      );
    }
    return (
      <View style={[styles.prompt, {borderColor: colors.outline}]}>
        <AppText variant="label" color="secondaryText" align="center">
          {t(
            clipQuery.isError
              ? 'speech.voiceMatch.unreadable'
              : `speech.voiceMatch.${speaker}.prompt`,
          )}
        </AppText>
      </View>
    );
  };

  return (
    <Card style={styles.card}>
      {/* In landscape the buttons move to the side, so that both waveforms fit the screen. */}
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <Row style={[styles.header, isLandscape && styles.landscapeHeader]}>
          <View style={styles.title}>
            <AppText role="heading" variant="subtitle">
              {t(`speech.voiceMatch.${speaker}.name`)}
            </AppText>
            <AppText variant="label" color="secondaryText">
              {isRecording
                ? t('speech.voiceMatch.elapsed', {
                    value: Math.floor(recorder.elapsedMs / 1000),
                    limit: MAX_VOICE_CLIP_MS / 1000,
                  })
                : clip &&
                  t('speech.voiceMatch.seconds', {
                    value: formatSeconds(clip.features.durationMs),
                  })}
            </AppText>
          </View>
          <IconButton
            variant={isRecording ? 'danger' : clip ? 'tinted' : 'filled'}
            icon={isRecording ? faStop : faMicrophone}
            label={t(
              isRecording
                ? 'speech.voiceMatch.stopRecording'
                : `speech.voiceMatch.${speaker}.record`,
            )}
            disabled={disabled || isStoring}
            onPress={toggleRecording}
          />
          {clip && (
            <IconButton
              variant="filled"
              icon={isPlaying ? faStop : faPlay}
              label={t(
                isPlaying
                  ? 'recorder.stopPlaying'
                  : `speech.voiceMatch.${speaker}.play`,
              )}
              disabled={disabled || isBusy}
              onPress={() => (isPlaying ? onStopPlayback() : onPlay(clip))}
            />
          )}
        </Row>
        <View style={[styles.content, isLandscape && styles.landscapeContent]}>
          {renderContent()}
        </View>
      </View>
      {!isRecording && (
        <FieldError
          message={notice ? t(noticeKeys[notice]) : validationError}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.md},
  body: {flexGrow: 1, gap: spacing.sm},
  landscapeBody: {flexDirection: 'row', gap: spacing.lg},
  header: {gap: spacing.sm},
  landscapeHeader: {width: '32%'},
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  content: {flexGrow: 1, minHeight: 80, justifyContent: 'center'},
  landscapeContent: {flex: 1},
  prompt: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
