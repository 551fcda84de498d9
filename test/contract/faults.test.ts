import {
  type MemoryServer,
  startMemoryServer,
} from '../../dev/server/memoryServer';
import {createManifest, readError, signIn} from './apiClient';

let server: MemoryServer;

beforeEach(async () => {
  server = await startMemoryServer();
});

afterEach(() => server.close());

const getHealth = () => fetch(`${server.url}/health`);

it.each([
  [401, 'unauthorized'],
  [503, 'unavailable'],
] as const)('responds %i in the error format', async (status, code) => {
  server.faults.add({status});

  expect(await readError(getHealth())).toEqual([status, code]);
});

it('fails only the chosen request', async () => {
  server.faults.add({path: '/health', skipCount: 1, count: 1, status: 503});

  const responses = [await getHealth(), await getHealth(), await getHealth()];

  expect(responses.map(({status}) => status)).toEqual([200, 503, 200]);
});

it('delays a response', async () => {
  server.faults.add({delayMs: 60});
  const startTime = performance.now();

  await getHealth();

  expect(performance.now() - startTime).toBeGreaterThan(50);
});

it.each([
  ['beforeHandling', 404],
  ['beforeResponse', 200],
] as const)(
  'after a commit disconnects %s, responds %i to GET',
  async (disconnect, expectedStatus) => {
    const client = await signIn(server);
    server.faults.add({method: 'PUT', disconnect});

    await expect(client.putManifest(createManifest())).rejects.toThrow();

    expect((await client.sendRequest('GET', '/backup/manifest')).status).toBe(
      expectedStatus,
    );
  },
);

it('disconnects during a response body', async () => {
  server.faults.add({disconnect: 'duringResponse'});

  await expect(getHealth().then(response => response.text())).rejects.toThrow();
});
