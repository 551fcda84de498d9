import {faMicrophone} from '@fortawesome/free-solid-svg-icons/faMicrophone';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {VolumeThresholds} from '../../domain/speech/volume';
import {useCalibration} from '../../hooks/speech/useCalibration';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Dialog} from '../Dialog';
import {FieldError} from '../FieldError';
import {Picture} from '../Picture';
import {ProgressBar} from '../ProgressBar';

interface CalibrationDialogProps {
  onCalibrated: (thresholds: VolumeThresholds) => void;
  onClose: () => void;
}

export function CalibrationDialog({
  onCalibrated,
  onClose,
}: CalibrationDialogProps) {
  const {t} = useTranslation();
  const {status, progressRatio, startListening} = useCalibration(onCalibrated);
  const isListening = status === 'listening';

  return (
    <Dialog
      title={t('speech.volume.calibration.title')}
      ignoresScrimPress={isListening}
      onClose={onClose}>
      <Picture imageId="microphone" style={styles.picture} />
      <AppText align="center">
        {t(
          `speech.volume.calibration.${isListening ? 'keepTalking' : 'instructions'}`,
        )}
      </AppText>
      {status === 'noVoice' && (
        <FieldError message={t('speech.volume.calibration.noVoice')} />
      )}
      {status === 'microphoneFailed' && (
        <FieldError message={t('recorder.microphoneFailed')} />
      )}
      {isListening ? (
        <>
          <ProgressBar
            ratio={progressRatio}
            label={t('speech.listening')}
            color="accent"
          />
          <Button
            variant="outline"
            label={t('common.cancel')}
            onPress={onClose}
          />
        </>
      ) : (
        <Button
          icon={faMicrophone}
          label={t('speech.volume.calibration.start')}
          onPress={startListening}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({picture: {height: 72}});
