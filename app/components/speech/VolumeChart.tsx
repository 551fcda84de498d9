import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from '../../context/ToastContext';
import type {VolumeThresholds} from '../../domain/speech/volume';
import {useDraft} from '../../hooks/speech/useDraft';
import {useSaveVolumeThresholds} from '../../hooks/speech/useSpeechSettings';
import {CalibrationDialog} from './CalibrationDialog';
import {ToolLayout} from './ToolLayout';
import {VolumeMeter} from './VolumeMeter';
import {ZoneControls} from './ZoneControls';

const MIN_METER_HEIGHT = 340;

interface VolumeChartProps {
  savedThresholds: VolumeThresholds;
  onMicrophoneError: () => void;
}

export function VolumeChart({
  savedThresholds,
  onMicrophoneError,
}: VolumeChartProps) {
  const {t} = useTranslation();
  const showToast = useToast();
  const {mutate: saveThresholds} = useSaveVolumeThresholds();
  const {
    value: thresholds,
    previewValue,
    commitValue,
  } = useDraft(savedThresholds, saveThresholds);
  const [isCalibrating, setIsCalibrating] = useState(false);

  const applyCalibration = (calibrated: VolumeThresholds) => {
    setIsCalibrating(false);
    saveThresholds(calibrated, {
      onSuccess: () => showToast(t('speech.volume.calibration.done')),
    });
  };

  return (
    <>
      <ToolLayout
        minDisplayHeight={MIN_METER_HEIGHT}
        display={
          <VolumeMeter
            thresholds={thresholds}
            isEnabled={!isCalibrating}
            onError={onMicrophoneError}
          />
        }>
        <ZoneControls
          thresholds={thresholds}
          onPreview={previewValue}
          onCommit={commitValue}
          onCalibrate={() => setIsCalibrating(true)}
        />
      </ToolLayout>
      {isCalibrating && (
        <CalibrationDialog
          onCalibrated={applyCalibration}
          onClose={() => setIsCalibrating(false)}
        />
      )}
    </>
  );
}
