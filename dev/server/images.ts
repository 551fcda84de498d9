import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {
  ApiError,
  type ApiRequest,
  type ApiResponse,
  createJsonResponse,
  type Schemas,
} from './http';

const MAX_QUERY_LENGTH = 100;
const MAX_RESULT_COUNT = 60;

interface Picture {
  id: string;
  name: string;
  tags: string[];
  keywords: string[];
  attribution: string;
}

/** Serves a catalog directory. Search matches word prefixes only, in catalog order. */
export class Images {
  private readonly pictures?: Picture[];

  constructor(private readonly directory = '') {
    const indexPath = path.join(directory, 'index.json');
    if (directory && existsSync(indexPath)) {
      this.pictures = JSON.parse(readFileSync(indexPath, 'utf8'));
    }
  }

  searchImages({url}: ApiRequest): ApiResponse {
    const query = url.searchParams.get('q')?.trim() ?? '';
    if (query === '' || [...query].length > MAX_QUERY_LENGTH) {
      throw new ApiError(400, 'invalid_request');
    }
    if (!this.pictures) {
      throw new ApiError(503, 'unavailable');
    }
    const results: Schemas['ImageResult'][] = this.pictures
      .filter(picture => matchesQuery(picture, query))
      .slice(0, MAX_RESULT_COUNT)
      .map(({id, name, attribution}) => ({
        id,
        name,
        thumbUrl: `/images/thumb/${id}.webp`,
        fullUrl: `/images/full/${id}.webp`,
        attribution,
      }));
    return createJsonResponse(results);
  }

  getImage({url}: ApiRequest): ApiResponse {
    const [variant, fileName] = url.pathname.split('/').slice(-2);
    if (!this.pictures?.some(({id}) => `${id}.webp` === fileName)) {
      throw new ApiError(404, 'not_found');
    }
    return {
      status: 200,
      headers: {
        'Content-Type': 'image/webp',
        'Cache-Control': 'public, max-age=604800',
      },
      body: readFileSync(path.join(this.directory, variant, fileName)),
    };
  }
}

function matchesQuery({name, tags, keywords}: Picture, query: string): boolean {
  const text = ['', name, ...tags, ...keywords].join(' ').toLowerCase();
  return query
    .toLowerCase()
    .split(/\s+/)
    .every(word => text.includes(` ${word}`));
}
