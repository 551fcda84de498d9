import {networkInterfaces} from 'node:os';

import {PROJECT_DIRECTORY, readDevelopmentVariables} from './environment';
import {EXPO_VARIABLES, runScript} from './runCommand';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

/** The address at which a phone on the same network reaches this computer. */
function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(entry => entry?.family === 'IPv4' && !entry.internal);
  return lanInterface?.address ?? 'localhost';
}

console.log(`
Browser preview    http://localhost:${PREVIEW_PORT}
Development build  http://${findLanAddress()}:${METRO_PORT}

Sign-in codes appear below, labelled [mail]. Ctrl-C stops everything.
`);

const expoVariables = {
  ...EXPO_VARIABLES,
  // The preview is a project of its own, so Expo does not load the root .env for it.
  EXPO_PUBLIC_SERVER_URL: readDevelopmentVariables().EXPO_PUBLIC_SERVER_URL,
  BROWSER: 'none',
};

runScript(async () => {
  // A static import would be compiled to require(), under which concurrently fails.
  const {concurrently} = await import('concurrently');
  const {result} = concurrently(
    [
      {name: 'server', command: 'tsx dev/scripts/startServer.ts'},
      {name: 'mail', command: 'tsx dev/smtp/main.ts'},
      {
        name: 'metro',
        command: `expo start --dev-client --port ${METRO_PORT}`,
        env: expoVariables,
      },
      {
        name: 'preview',
        command: `expo start dev --web --port ${PREVIEW_PORT}`,
        env: expoVariables,
      },
    ],
    {
      cwd: PROJECT_DIRECTORY,
      prefix: 'name',
      prefixColors: ['auto'],
      padPrefix: true,
    },
  );

  // Each command has already printed its own failure.
  await result.catch(() => {
    process.exitCode = 1;
  });
});
