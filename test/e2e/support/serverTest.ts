import {runCargo} from '../../../dev/scripts/runCommand';
import {startRustServer, type RustServer} from '../../contract/rustServer';
import {test as previewTest} from './previewTest';

const BUILD_TIMEOUT_MS = 15 * 60_000;

/** Adds `server`: the Rust server with a database and an SMTP sink of its own for each test. */
export const test = previewTest.extend<
  {server: RustServer},
  {serverBinary: void}
>({
  serverBinary: [
    async ({}, provide) => {
      runCargo(['build', '--quiet']);
      await provide();
    },
    {scope: 'worker', auto: true, timeout: BUILD_TIMEOUT_MS},
  ],

  server: async ({baseURL}, provide) => {
    const server = await startRustServer({env: {CORS_ORIGINS: baseURL}});
    await provide(server);
    await server.close();
  },
});
