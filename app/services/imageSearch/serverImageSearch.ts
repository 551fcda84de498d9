import {createHttpClient, type ServerConnection} from '../api/httpClient';
import type {ImageSearch} from './ImageSearch';

/** Searches the server's catalog. No request carries the session token. */
export function createServerImageSearch(
  connection: ServerConnection,
): ImageSearch {
  const {serverUrl} = connection;
  const {requestJson, transferFile} = createHttpClient(connection);

  return {
    async searchImages(query, signal) {
      const results = await requestJson('get', '/images/search', {
        params: {q: query},
        signal,
      });
      return results.map(result => ({
        ...result,
        thumbUrl: serverUrl + result.thumbUrl,
        fullUrl: serverUrl + result.fullUrl,
      }));
    },

    downloadImage: ({fullUrl}, path, signal) =>
      transferFile('downloadFile', {
        url: fullUrl.slice(serverUrl.length),
        path,
        signal,
      }),
  };
}
