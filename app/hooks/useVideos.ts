import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {bundledClips} from '../content/bundledClips';
import {useRepositories} from '../context/RepositoriesContext';
import {useServices} from '../context/ServicesContext';
import type {VideoClip} from '../domain/records';
import type {VideoEntry} from '../domain/videos';
import type {FileStore} from '../services/files/FileStore';
import {useInvalidatingMutation} from './useInvalidatingMutation';

const bundledVideos: VideoEntry[] = bundledClips.map(clip => ({
  ...clip,
  isBundled: true,
}));

function toVideoEntry(
  {id, title, durationSec, path, posterPath}: VideoClip,
  files: FileStore,
): VideoEntry {
  return {
    id,
    title,
    durationSec,
    isBundled: false,
    source: files.getUri(path),
    poster: posterPath === null ? null : files.getUri(posterPath),
    cues: [],
  };
}

/** Own clips, newest first, then the bundled ones. */
export function useVideos() {
  const {files} = useServices();
  const {videos} = useRepositories();

  return useQuery({
    queryKey: ['videos', 'list'],
    queryFn: async () => [
      ...(await videos.list()).map(clip => toVideoEntry(clip, files)),
      ...bundledVideos,
    ],
  });
}

/** A clip and whether its file exists; null when the clip has been deleted. */
export function useVideo(videoId: string) {
  const {files} = useServices();
  const {videos} = useRepositories();

  return useQuery({
    queryKey: ['videos', 'video', videoId],
    queryFn: async () => {
      const bundledVideo = bundledVideos.find(video => video.id === videoId);
      if (bundledVideo) {
        return {...bundledVideo, hasFile: true};
      }
      const clip = await videos.get(videoId);
      return (
        clip && {
          ...toVideoEntry(clip, files),
          hasFile: await files.hasFile(clip.path),
        }
      );
    },
    // The file is checked again each time the player opens.
    gcTime: 0,
  });
}

export function useRenameVideo() {
  const {videos} = useRepositories();
  return useInvalidatingMutation(
    ['videos'],
    ({id, title}: {id: string; title: string}) => videos.rename(id, title),
  );
}

export function useDeleteVideo() {
  const {videos} = useRepositories();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (videoId: string) => videos.delete(videoId),
    // Deleting a clip also clears the links of the steps that opened it.
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({queryKey: ['videos']}),
        queryClient.invalidateQueries({queryKey: ['items']}),
      ]),
  });
}
