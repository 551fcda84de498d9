import {ensureDatabase} from './ensureDatabase';
import {runCommand, runScript} from './runCommand';

// Usage: withDatabase.ts COMMAND [ARGUMENT...]. Runs it with DATABASE_URL naming an existing database.
runScript(async () => {
  const [command, ...args] = process.argv.slice(2);
  runCommand(command, args, {
    cwd: process.cwd(),
    env: {DATABASE_URL: await ensureDatabase()},
  });
});
