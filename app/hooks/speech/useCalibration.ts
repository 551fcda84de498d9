import {useRef, useState} from 'react';

import {LEVEL_INTERVAL_MS} from '../../domain/speech/levelMeter';
import {
  calibrateThresholds,
  CALIBRATION_MS,
  type VolumeThresholds,
} from '../../domain/speech/volume';
import {useLevelStream} from './useLevelStream';

const LEVEL_COUNT = CALIBRATION_MS / LEVEL_INTERVAL_MS;

type CalibrationStatus = 'ready' | 'listening' | 'noVoice' | 'microphoneFailed';

/** Listens to a few seconds of speech and hands thresholds that fit it to `onCalibrated`. */
export function useCalibration(
  onCalibrated: (thresholds: VolumeThresholds) => void,
) {
  const [status, setStatus] = useState<CalibrationStatus>('ready');
  const [progressRatio, setProgressRatio] = useState(0);
  const collectedLevelsDb = useRef<number[]>([]);

  useLevelStream({
    isEnabled: status === 'listening',
    onError: () => setStatus('microphoneFailed'),
    onLevels: levelsDb => {
      const collected = collectedLevelsDb.current;
      // Buffers can arrive between the last level and the render that stops the stream.
      if (collected.length >= LEVEL_COUNT) {
        return;
      }
      collected.push(...levelsDb);
      setProgressRatio(Math.min(1, collected.length / LEVEL_COUNT));
      if (collected.length >= LEVEL_COUNT) {
        const thresholds = calibrateThresholds(collected);
        setStatus(thresholds ? 'ready' : 'noVoice');
        if (thresholds) {
          onCalibrated(thresholds);
        }
      }
    },
  });

  const startListening = () => {
    collectedLevelsDb.current = [];
    setProgressRatio(0);
    setStatus('listening');
  };

  return {status, progressRatio, startListening};
}
