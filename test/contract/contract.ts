import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {describeAccountContract} from './accountContract';
import {type ContractServer, readError} from './apiClient';
import {describeEventContract} from './eventContract';
import {describeManifestContract} from './manifestContract';
import {describeMediaContract} from './mediaContract';

const START_TIMEOUT_MS = 60_000;
const APPLE = {
  id: 'apple',
  name: 'Apple',
  tags: ['Food'],
  keywords: ['fruit'],
  kind: 'photo',
  attribution: 'Photo by A.',
};

/** Defines the tests that the Rust server and the in-memory server must both pass. */
export function describeContract(
  startServer: (catalogDirectory: string) => Promise<ContractServer>,
) {
  let catalogDirectory: string;
  let server: ContractServer;

  beforeAll(async () => {
    catalogDirectory = await writeCatalog();
    server = await startServer(catalogDirectory);
  }, START_TIMEOUT_MS);

  afterAll(async () => {
    await server?.close();
    await rm(catalogDirectory, {recursive: true});
  }, START_TIMEOUT_MS);

  describeAccountContract(() => server);
  describeMediaContract(() => server);
  describeManifestContract(() => server);
  describeEventContract(() => server);

  describe('image search', () => {
    const searchImages = (query: string) =>
      fetch(`${server.url}/images/search?q=${encodeURIComponent(query)}`);

    it('returns pictures with their attribution, without a session', async () => {
      expect(await (await searchImages('APP')).json()).toEqual([
        {
          id: 'apple',
          name: 'Apple',
          thumbUrl: '/images/thumb/apple.webp',
          fullUrl: '/images/full/apple.webp',
          attribution: 'Photo by A.',
        },
      ]);
    });

    it.each(['thumb', 'full'])('serves the %s picture', async variant => {
      const response = await fetch(
        `${server.url}/images/${variant}/apple.webp`,
      );

      expect(response.headers.get('Content-Type')).toBe('image/webp');
      expect(await response.text()).toBe(`${variant} bytes`);
    });

    it('returns an empty array when nothing matches', async () => {
      expect(await (await searchImages('xylophone')).json()).toEqual([]);
    });

    it.each([' ', 'a'.repeat(101)])('rejects the query "%s"', async query => {
      expect(await readError(searchImages(query))).toEqual([
        400,
        'invalid_request',
      ]);
    });
  });

  describe('routing', () => {
    it('reports its health', async () => {
      expect((await fetch(`${server.url}/health`)).status).toBe(200);
    });

    it('responds 404 to an unknown path', async () => {
      expect(await readError(fetch(`${server.url}/unknown`))).toEqual([
        404,
        'not_found',
      ]);
    });

    it('responds 405 to an unsupported method', async () => {
      expect(await readError(fetch(`${server.url}/auth/code`))).toEqual([
        405,
        'method_not_allowed',
      ]);
    });
  });
}

async function writeCatalog(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'steplight-catalog-'));
  await writeFile(path.join(directory, 'index.json'), JSON.stringify([APPLE]));
  for (const variant of ['thumb', 'full']) {
    await mkdir(path.join(directory, variant));
    await writeFile(
      path.join(directory, variant, 'apple.webp'),
      `${variant} bytes`,
    );
  }
  return directory;
}
