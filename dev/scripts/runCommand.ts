import {spawnSync} from 'node:child_process';

import {PROJECT_DIRECTORY, SERVER_DIRECTORY} from './environment';

interface CommandOptions {
  cwd?: string;
  /** Added to the environment of this process. */
  env?: Record<string, string | undefined>;
  /** Returns the standard output in place of printing it. */
  capturesOutput?: boolean;
}

/** Expo works without internet access only when told that it is offline. */
export const EXPO_VARIABLES = {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'};

/** Runs a command to its end, and throws unless it succeeds. */
export function runCommand(
  command: string,
  args: string[],
  {cwd = PROJECT_DIRECTORY, env, capturesOutput}: CommandOptions = {},
): string {
  const {error, status, signal, stdout} = spawnSync(command, args, {
    cwd,
    env: {...process.env, ...env},
    stdio: ['inherit', capturesOutput ? 'pipe' : 'inherit', 'inherit'],
    encoding: 'utf8',
  });
  if (error) {
    throw new Error(
      `Could not run "${command}" (${error.message}). Is it installed and on PATH?`,
    );
  }
  if (status !== 0) {
    throw new Error(
      `"${[command, ...args].join(' ')}" ended with ${signal ?? `exit code ${status}`}.`,
    );
  }
  return stdout ?? '';
}

/** Cargo reads server/.cargo/config.toml only when it runs in server/. */
export function runCargo(args: string[], options?: CommandOptions): string {
  return runCommand('cargo', args, {...options, cwd: SERVER_DIRECTORY});
}

export function runExpo(args: string[], options?: CommandOptions): string {
  return runCommand('npx', ['expo', ...args], {
    ...options,
    env: {...EXPO_VARIABLES, ...options?.env},
  });
}

/** Runs the body of a script, and reports its failure as a message without a stack trace. */
export async function runScript(main: () => void | Promise<void>) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
