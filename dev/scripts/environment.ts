import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parseEnv} from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

type Variables = Record<string, string | undefined>;

function readEnvFile(filePath: string): Variables {
  return existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {};
}

/** The process's variables, over those of the root .env, over the development defaults. */
export function readDevelopmentVariables(): Variables {
  return {
    ...readEnvFile(path.join(__dirname, 'development.env')),
    ...readEnvFile(path.join(PROJECT_DIRECTORY, '.env')),
    ...process.env,
  };
}
