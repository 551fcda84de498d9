import {networkInterfaces} from 'node:os';
import {concurrently} from 'concurrently';
import {PROJECT_DIRECTORY, readDevelopmentVariables} from './environment';
import {EXPO_VARIABLES} from './runCommand';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

/** The address at which a phone on the same network reaches this computer. */
function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(entry => entry?.family === 'IPv4' && !entry.internal);
  return lanInterface?.address ?? 'localhost';
}

const variables = readDevelopmentVariables();
const lanAddress = findLanAddress();
const serverPort = variables.BIND_ADDRESS?.split(':').at(-1);
const phoneServerUrl =
  variables.EXPO_PUBLIC_SERVER_URL ?? `http://${lanAddress}:${serverPort}`;
const previewServerUrl =
  variables.EXPO_PUBLIC_SERVER_URL ?? `http://localhost:${serverPort}`;

console.log(`
Browser preview    http://localhost:${PREVIEW_PORT}
Development build  http://${lanAddress}:${METRO_PORT}
Server             ${phoneServerUrl}

Sign-in codes appear below, labelled [mail]. Ctrl-C stops everything.
`);

const {result} = concurrently(
  [
    {name: 'server', command: 'tsx dev/scripts/startServer.ts'},
    {name: 'mail', command: 'tsx dev/smtp/main.ts'},
    {
      name: 'metro',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: {...EXPO_VARIABLES, EXPO_PUBLIC_SERVER_URL: phoneServerUrl},
    },
    {
      name: 'preview',
      command: `expo start dev --web --port ${PREVIEW_PORT}`,
      env: {
        ...EXPO_VARIABLES,
        EXPO_PUBLIC_SERVER_URL: previewServerUrl,
        BROWSER: 'none',
      },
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
result.catch(() => {
  process.exitCode = 1;
});
