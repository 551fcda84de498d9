export const MAX_SEARCH_QUERY_LENGTH = 100;

export interface WebImage {
  id: string;
  name: string;
  /** An absolute URL, as is `fullUrl`. */
  thumbUrl: string;
  fullUrl: string;
  attribution: string;
}

export interface ImageSearch {
  /** The best match first. `query` is not blank. */
  searchImages(query: string, signal?: AbortSignal): Promise<WebImage[]>;
  /** Writes the full-size picture to the `FileStore` path `path`. */
  downloadImage(
    image: WebImage,
    path: string,
    signal?: AbortSignal,
  ): Promise<void>;
}
