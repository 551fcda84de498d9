import {useQuery} from '@tanstack/react-query';

import {useRepositories} from '../../context/RepositoriesContext';
import type {TempoSettings} from '../../domain/records';
import {DEFAULT_BPM} from '../../domain/speech/tempo';
import {
  DEFAULT_THRESHOLDS,
  type VolumeThresholds,
} from '../../domain/speech/volume';
import {useInvalidatingMutation} from '../useInvalidatingMutation';
import {useActiveLearnerId} from '../useLearners';

/** The active learner's thresholds, else everyone's, else the defaults. */
export function useVolumeThresholds() {
  const {volumeSettings} = useRepositories();
  const learnerId = useActiveLearnerId();

  return useQuery({
    queryKey: ['volumeSettings', learnerId],
    queryFn: async (): Promise<VolumeThresholds> =>
      (await volumeSettings.get(learnerId)) ?? DEFAULT_THRESHOLDS,
  });
}

export function useSaveVolumeThresholds() {
  const {volumeSettings} = useRepositories();
  const learnerId = useActiveLearnerId();

  return useInvalidatingMutation(
    ['volumeSettings'],
    ({lowDb, highDb}: VolumeThresholds) =>
      volumeSettings.save({learnerId, lowDb, highDb}),
  );
}

export function useTempoSettings() {
  const {tempoSettings} = useRepositories();

  return useQuery({
    queryKey: ['tempoSettings'],
    queryFn: async (): Promise<TempoSettings> =>
      (await tempoSettings.get()) ?? {imageId: null, bpm: DEFAULT_BPM},
    // Deleting a picture clears `imageId`, so each visit reads it again.
    gcTime: 0,
  });
}

export function useSaveTempoSettings() {
  const {tempoSettings} = useRepositories();

  return useInvalidatingMutation(['tempoSettings'], (settings: TempoSettings) =>
    tempoSettings.save(settings),
  );
}
