import {useState} from 'react';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';

import {usePreferences} from '../../context/PreferencesContext';
import {
  getMeterRatio,
  getVolumeZone,
  SteadyZoneTracker,
  type VolumeThresholds,
  type VolumeZone,
} from '../../domain/speech/volume';
import {useLevelStream} from './useLevelStream';

/** About the interval between two buffers, so that the meter moves continuously. */
const METER_TIMING = {duration: 100, easing: Easing.linear};

export interface VolumeFeedbackOptions {
  thresholds: VolumeThresholds;
  isEnabled: boolean;
  onError: () => void;
}

/**
 * The live zone, which is null while there is nothing to classify, and the
 * meter's fill. The fill is a shared value, so only a new zone causes a render.
 */
export function useVolumeFeedback({
  thresholds,
  isEnabled,
  onError,
}: VolumeFeedbackOptions) {
  const {steadyFeedback} = usePreferences().preferences;
  const [zone, setZone] = useState<VolumeZone | null>(null);
  const [steadyTracker] = useState(() => new SteadyZoneTracker());
  const meterRatio = useSharedValue(0);

  useLevelStream({
    isEnabled,
    onError,
    onLevels: levelsDb => {
      const levelDb = levelsDb[levelsDb.length - 1];
      levelsDb.forEach(value => steadyTracker.addLevel(value));
      meterRatio.set(
        withTiming(getMeterRatio(levelDb, thresholds), METER_TIMING),
      );
      setZone(
        steadyFeedback
          ? steadyTracker.getZone(thresholds)
          : getVolumeZone(levelDb, thresholds),
      );
    },
  });

  return {zone, meterRatio};
}
