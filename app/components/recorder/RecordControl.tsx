import {faMicrophone} from '@fortawesome/free-solid-svg-icons/faMicrophone';
import {faStop} from '@fortawesome/free-solid-svg-icons/faStop';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {MAX_RECORDING_MS} from '../../constants/limits';
import {useTheme} from '../../context/ThemeContext';
import {formatClipLength} from '../../domain/duration';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {useRecorder} from '../../hooks/useRecorder';
import {useTapGuard} from '../../hooks/useTapGuard';
import type {PcmBuffer} from '../../services/audio/Microphone';
import {radii, spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {FieldError} from '../FieldError';
import {IconButton} from '../IconButton';
import {LevelBars} from './LevelBars';

const BUTTON_SIZE = 80;

interface RecordControlProps {
  /** Whether a recording exists that a new one would replace. */
  hasRecording: boolean;
  onStart: () => void;
  onRecorded: (recording: PcmBuffer) => void;
  /** What can be done with the recording. Hidden while the microphone is on. */
  children: ReactNode;
}

/** The live level, the elapsed time and the record button. */
export function RecordControl({
  hasRecording,
  onStart,
  onRecorded,
  children,
}: RecordControlProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isLandscape = useIsLandscape();
  const acceptTap = useTapGuard();
  const {
    isRecording,
    notice,
    elapsedMs,
    levelsDb,
    startRecording,
    stopRecording,
  } = useRecorder({
    maxDurationMs: MAX_RECORDING_MS,
    onRecorded,
  });
  const action = isRecording ? 'stop' : hasRecording ? 'again' : 'start';

  const toggleRecording = () => {
    if (!acceptTap()) {
      return;
    }
    if (isRecording) {
      stopRecording();
    } else {
      onStart();
      startRecording();
    }
  };

  return (
    <>
      <View style={[styles.layout, isLandscape && styles.landscapeLayout]}>
        <View style={isLandscape && styles.landscapeBars}>
          <LevelBars levelsDb={levelsDb} />
        </View>
        <View style={styles.control}>
          <AppText variant="heading">
            {formatClipLength(elapsedMs / 1000)}
            <AppText variant="label" color="secondaryText">
              {t('recorder.limit', {
                length: formatClipLength(MAX_RECORDING_MS / 1000),
              })}
            </AppText>
          </AppText>
          <View style={[styles.halo, {backgroundColor: `${colors.danger}26`}]}>
            <IconButton
              variant="danger"
              size={BUTTON_SIZE}
              icon={isRecording ? faStop : faMicrophone}
              label={t(`recorder.${action}`)}
              onPress={toggleRecording}
            />
          </View>
          <AppText variant="label" color="secondaryText" align="center">
            {t(`recorder.hints.${action}`)}
          </AppText>
        </View>
      </View>
      <FieldError message={notice && t(`recorder.${notice}`)} />
      {!isRecording && children}
    </>
  );
}

const styles = StyleSheet.create({
  layout: {gap: spacing.lg},
  landscapeLayout: {flexDirection: 'row', alignItems: 'center'},
  landscapeBars: {flex: 1},
  control: {alignItems: 'center', gap: spacing.sm},
  halo: {padding: spacing.sm, borderRadius: radii.round},
});
