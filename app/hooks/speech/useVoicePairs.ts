import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {useRepositories} from '../../context/RepositoriesContext';
import type {VoiceMatchPair} from '../../domain/records';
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
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (pair: Omit<VoiceMatchPair, 'createdAt'>) =>
      voicePairs.save(pair),
    onSuccess: () => queryClient.invalidateQueries({queryKey: ['voicePairs']}),
  });
}

export function useDeleteVoicePair() {
  const {voicePairs} = useRepositories();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (pairId: string) => voicePairs.delete(pairId),
    onSuccess: () => queryClient.invalidateQueries({queryKey: ['voicePairs']}),
  });
}
