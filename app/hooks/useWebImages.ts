import {keepPreviousData, useMutation, useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {useServices} from '../context/ServicesContext';
import {truncateText} from '../domain/text';
import {DiskFullError} from '../services/files/DiskFullError';
import {TEMPORARY_DIRECTORY} from '../services/files/FileStore';
import {
  MAX_SEARCH_QUERY_LENGTH,
  type ImageSearch,
  type WebImage,
} from '../services/imageSearch/ImageSearch';
import {assertNotAborted} from '../services/shareFile/transferProgress';
import {useAddImage} from './useImageMutations';
import {useOnReconnect} from './useOnReconnect';
import {useTransfer} from './useTransfer';

const TYPING_DELAY_MS = 300;

const toQuery = (text: string) =>
  truncateText(text.trim(), MAX_SEARCH_QUERY_LENGTH);

/** Searches for `text` once typing pauses. The last results stay until the next arrive. */
export function useWebImages(imageSearch: ImageSearch, text: string) {
  const [query, setQuery] = useState(toQuery(text));

  useEffect(() => {
    const timeout = setTimeout(() => setQuery(toQuery(text)), TYPING_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  const results = useQuery({
    queryKey: ['webImages', query],
    queryFn: ({signal}) =>
      query === '' ? [] : imageSearch.searchImages(query, signal),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  useOnReconnect(results.refetch);

  return {query, results};
}

export class ImageDownloadError extends Error {
  constructor(image: WebImage, options: ErrorOptions) {
    super(`Downloading ${image.fullUrl} failed`, options);
    this.name = 'ImageDownloadError';
  }
}

/** Downloads a result into the library. Unmounting cancels the download. */
export function useAddWebImage(imageSearch: ImageSearch) {
  const {files, ids} = useServices();
  const addImage = useAddImage();
  const {runTransfer} = useTransfer();

  async function downloadAndAdd(image: WebImage, signal: AbortSignal) {
    const path = `${TEMPORARY_DIRECTORY}/${ids.createId()}.webp`;
    try {
      await imageSearch.downloadImage(image, path, signal).catch(cause => {
        throw cause instanceof DiskFullError
          ? cause
          : new ImageDownloadError(image, {cause});
      });
      assertNotAborted(signal);
      return await addImage.mutateAsync({
        uri: files.getUri(path),
        name: image.name,
        source: 'web',
        attribution: image.attribution,
      });
    } finally {
      await files.deleteFile(path);
    }
  }

  return useMutation({
    meta: {hasErrorState: true},
    mutationFn: (image: WebImage) =>
      runTransfer(({signal}) => downloadAndAdd(image, signal)),
  });
}
