import {useQuery} from '@tanstack/react-query';

import {useRepositories} from '../../context/RepositoriesContext';
import type {VoiceMatchPair} from '../../domain/records';
import {useInvalidatingMutation} from '../useInvalidatingMutation';
import {useActiveLearnerId} from '../useLearners';

/** The active learner's and everyone's pairs, newest first. */
export function useVoicePairs() {
  const {voicePairs} = useRepositories();
  const learnerId = useActiveLearnerId();

  return useQuery({
    queryKey: ['voicePairs', learnerId],
    queryFn: () => voicePairs.list(learnerId),
  });
}

export function useSaveVoicePair() {
  const {voicePairs} = useRepositories();

  return useInvalidatingMutation(
    ['voicePairs'],
    (pair: Omit<VoiceMatchPair, 'createdAt'>) => voicePairs.save(pair),
  );
}

export function useDeleteVoicePair() {
  const {voicePairs} = useRepositories();

  return useInvalidatingMutation(['voicePairs'], (pairId: string) =>
    voicePairs.delete(pairId),
  );
}
