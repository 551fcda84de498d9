import {useQuery} from '@tanstack/react-query';

import {useRepositories} from '../../context/RepositoriesContext';
import {useServices} from '../../context/ServicesContext';
import {decodeWav} from '../../domain/audio/wav';
import {
  computeVoiceFeatures,
  type VoiceFeatures,
} from '../../domain/speech/voiceMatch';

export type Speaker = 'teacher' | 'student';

export interface VoiceClip {
  uri: string;
  features: VoiceFeatures;
}

/** Reads and analyzes a stored recording. An empty `audioId` leaves the query idle. */
export function useVoiceClip(audioId: string) {
  const {files} = useServices();
  const {audioClips} = useRepositories();

  return useQuery({
    queryKey: ['voiceClips', audioId],
    enabled: audioId !== '',
    gcTime: 0,
    queryFn: async (): Promise<VoiceClip> => {
      const clip = await audioClips.get(audioId);
      if (!clip) {
        throw new Error(`No audio clip has audioId=${audioId}`);
      }
      const features = computeVoiceFeatures(
        decodeWav(await files.readBytes(clip.path)),
      );
      if (!features) {
        throw new Error(`The audio clip with audioId=${audioId} is silent`);
      }
      return {uri: files.getUri(clip.path), features};
    },
  });
}
