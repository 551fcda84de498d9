import {useMutation} from '@tanstack/react-query';

import {useRepositories} from '../context/RepositoriesContext';
import {useServices} from '../context/ServicesContext';
import {normalizePeak} from '../domain/audio/level';
import {encodeWav} from '../domain/audio/wav';
import type {PcmBuffer} from '../services/audio/Microphone';
import {TEMPORARY_DIRECTORY} from '../services/files/FileStore';

/** Stores a recording at full level, since iOS records without gain control. A clip that no record comes to use is removed on a later launch. */
export function useAddAudioClip() {
  const {files, ids} = useServices();
  const {audioClips} = useRepositories();

  return useMutation({
    mutationFn: async ({samples, sampleRate}: PcmBuffer) => {
      const temporaryPath = `${TEMPORARY_DIRECTORY}/${ids.createId()}.wav`;
      try {
        await files.writeBytes(
          temporaryPath,
          encodeWav(normalizePeak(samples), sampleRate),
        );
        return await audioClips.add({
          temporaryPath,
          durationMs: Math.round((samples.length / sampleRate) * 1000),
        });
      } finally {
        await files.deleteFile(temporaryPath);
      }
    },
  });
}
