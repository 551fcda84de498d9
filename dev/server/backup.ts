import {createHash} from 'node:crypto';
import {EventEmitter} from 'node:events';

import {
  ApiError,
  type ApiRequest,
  type ApiResponse,
  createJsonResponse,
  parseJsonFields,
  type Schemas,
} from './http';

const MAX_MANIFEST_BYTES = 16 * 2 ** 20;
const MAX_FILE_BYTES = 2 ** 30;
const MAX_EARLIER_REVISION_COUNT = 100;
const REMOTE_KEY_PATTERN = /^[0-9a-f]{64}$/;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

interface StoredManifest {
  summary: Schemas['Revision'];
  body: Buffer;
}

/** One account's media and manifests. Emits `updated` with the revision of each commit. */
export class Backup extends EventEmitter {
  private readonly filesByKey = new Map<string, Buffer>();
  /** Newest first. */
  private manifests: StoredManifest[] = [];

  constructor(private readonly getTime: () => number) {
    super();
    this.setMaxListeners(0);
  }

  putMedia({url, headers, body}: ApiRequest): ApiResponse {
    const remoteKey = parseRemoteKey(url);
    if (headers['content-length'] === undefined) {
      throw new ApiError(411, 'length_required');
    }
    if (body.length > MAX_FILE_BYTES) {
      throw new ApiError(413, 'payload_too_large');
    }
    if (createHash('sha256').update(body).digest('hex') !== remoteKey) {
      throw new ApiError(400, 'checksum_mismatch');
    }
    this.filesByKey.set(remoteKey, body);
    return {status: 204};
  }

  getMedia(request: ApiRequest): ApiResponse {
    const file = this.filesByKey.get(parseRemoteKey(request.url));
    if (!file) {
      throw new ApiError(404, 'not_found');
    }
    const headers = {
      'Content-Type': 'application/octet-stream',
      'Accept-Ranges': 'bytes',
    };
    const range = parseRange(request.headers.range, file.length);
    if (!range) {
      return {status: 200, headers, body: file};
    }
    return {
      status: 206,
      headers: {
        ...headers,
        'Content-Range': `bytes ${range.start}-${range.end - 1}/${file.length}`,
      },
      body: file.subarray(range.start, range.end),
    };
  }

  putManifest(request: ApiRequest): ApiResponse {
    const {body} = request;
    if (body.length > MAX_MANIFEST_BYTES) {
      throw new ApiError(413, 'payload_too_large');
    }
    const expectedRevision = parsePrecondition(request);
    const {revision, mediaKeys} = parseManifest(body);
    const existing = this.findManifest(revision);
    const isReplay = existing?.body.equals(body);

    if (!isReplay && expectedRevision !== this.manifests[0]?.summary.revision) {
      throw new ApiError(412, 'stale_revision');
    }
    const missingKeys = [...new Set(mediaKeys)]
      .filter(key => !this.filesByKey.has(key))
      .sort();
    if (missingKeys.length > 0) {
      throw new ApiError(409, 'missing_media', {missingKeys});
    }
    if (existing && !isReplay) {
      throw new ApiError(400, 'invalid_manifest');
    }
    const {summary} = existing ?? this.addManifest(revision, body);
    return createJsonResponse(summary, {ETag: `"${revision}"`});
  }

  getManifest({url}: ApiRequest): ApiResponse {
    const revision = url.searchParams.get('revision')?.toLowerCase();
    if (revision !== undefined && !UUID_PATTERN.test(revision)) {
      throw new ApiError(400, 'invalid_request');
    }
    const manifest =
      revision === undefined ? this.manifests[0] : this.findManifest(revision);
    if (!manifest) {
      throw new ApiError(404, 'not_found');
    }
    return {
      status: 200,
      headers: {
        'Content-Type': 'application/json',
        ETag: `"${manifest.summary.revision}"`,
      },
      body: manifest.body,
    };
  }

  listRevisions(): ApiResponse {
    return createJsonResponse(this.manifests.map(({summary}) => summary));
  }

  removeMediaFiles() {
    this.filesByKey.clear();
  }

  private findManifest(revision: string) {
    return this.manifests.find(({summary}) => summary.revision === revision);
  }

  private addManifest(revision: string, body: Buffer): StoredManifest {
    const createdAt = new Date(this.getTime()).toISOString();
    const manifest = {
      summary: {revision, createdAt, sizeBytes: body.length},
      body,
    };
    this.manifests = [
      manifest,
      ...this.manifests.slice(0, MAX_EARLIER_REVISION_COUNT),
    ];
    this.emit('updated', revision);
    return manifest;
  }
}

function parseRemoteKey(url: URL): string {
  const remoteKey = url.pathname.slice(url.pathname.lastIndexOf('/') + 1);
  if (!REMOTE_KEY_PATTERN.test(remoteKey)) {
    throw new ApiError(400, 'invalid_request');
  }
  return remoteKey;
}

/** Returns undefined for the whole file. `end` is exclusive. */
function parseRange(header: string | undefined, sizeBytes: number) {
  const [, first, last] = header?.match(/^bytes=(\d*)-(\d*)$/) ?? [];
  if (!first && !last) {
    return undefined;
  }
  const start = first ? Number(first) : Math.max(0, sizeBytes - Number(last));
  const end = first && last ? Math.min(Number(last) + 1, sizeBytes) : sizeBytes;
  if (start >= end) {
    throw new ApiError(416, 'range_not_satisfiable', {
      headers: {'Content-Range': `bytes */${sizeBytes}`},
    });
  }
  return {start, end};
}

/** Returns the revision that the client expects to be current, or undefined for no backup. */
function parsePrecondition({headers}: ApiRequest): string | undefined {
  const {'if-match': ifMatch, 'if-none-match': ifNoneMatch} = headers;
  if (ifMatch === undefined && ifNoneMatch === undefined) {
    throw new ApiError(428, 'precondition_required');
  }
  if (ifMatch === undefined && ifNoneMatch === '*') {
    return undefined;
  }
  const revision = ifMatch?.match(/^"(.*)"$/)?.[1];
  if (revision === undefined || ifNoneMatch !== undefined) {
    throw new ApiError(400, 'invalid_request');
  }
  return revision.toLowerCase();
}

function parseManifest(body: Buffer): {revision: string; mediaKeys: string[]} {
  const {revision, mediaKeys} = parseJsonFields(body);
  if (
    typeof revision !== 'string' ||
    !UUID_PATTERN.test(revision.toLowerCase()) ||
    !Array.isArray(mediaKeys) ||
    !mediaKeys.every(
      key => typeof key === 'string' && REMOTE_KEY_PATTERN.test(key),
    )
  ) {
    throw new ApiError(400, 'invalid_manifest');
  }
  return {revision: revision.toLowerCase(), mediaKeys};
}
