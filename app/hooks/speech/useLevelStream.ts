import {useState} from 'react';

import {useServices} from '../../context/ServicesContext';
import {LevelMeter} from '../../domain/speech/levelMeter';
import {useMicrophoneStream} from '../useMicrophoneStream';

interface LevelStreamOptions {
  isEnabled: boolean;
  /** Receives one or more smoothed levels in dBFS, `LEVEL_INTERVAL_MS` apart. */
  onLevels: (levelsDb: number[]) => void;
  onError: () => void;
}

export function useLevelStream({
  isEnabled,
  onLevels,
  onError,
}: LevelStreamOptions): void {
  const {microphone} = useServices();
  const [meter] = useState(() => new LevelMeter());

  useMicrophoneStream(microphone, {
    isEnabled,
    onError,
    onBuffer: ({samples, sampleRate}) => {
      const levelsDb = meter.push(samples, sampleRate);
      if (levelsDb.length > 0) {
        onLevels(levelsDb);
      }
    },
  });
}
