/** Usage: tsx dev/server/main.ts [--port 8080] [--delay MILLISECONDS] [--status 503] [--path /backup] */
import path from 'node:path';
import {parseArgs} from 'node:util';

import {isFaultStatus} from './faults';
import {startMemoryServer} from './memoryServer';

async function main() {
  const {values} = parseArgs({
    options: {
      port: {type: 'string', default: process.env.PORT ?? '8080'},
      delay: {type: 'string', default: '0'},
      status: {type: 'string'},
      path: {type: 'string'},
    },
  });
  const delayMs = Number(values.delay);
  if (!(delayMs >= 0)) {
    throw new Error(`--delay ${values.delay} is not a number of milliseconds`);
  }
  const status =
    values.status === undefined ? undefined : Number(values.status);
  if (status !== undefined && !isFaultStatus(status)) {
    throw new Error(
      `--status ${values.status} is not supported; use 401 or 503, for example`,
    );
  }

  const server = await startMemoryServer({
    port: Number(values.port),
    catalogDirectory: path.join(__dirname, '../../server/catalog'),
    onCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  });
  server.faults.add({path: values.path, delayMs, status});
  console.log(`The in-memory server is listening on ${server.url}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
