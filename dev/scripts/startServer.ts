import {ensureDatabase} from './ensureDatabase';
import {readDevelopmentVariables} from './environment';
import {runCargo, runCommand, runScript} from './runCommand';

async function prepareServer() {
  await ensureDatabase();
  console.log(
    'Compiling the server. The first build takes a few minutes; the app is usable meanwhile.',
  );
  runCargo(['build', '--quiet']);
  // The server reads the catalog once, at start. The builder exits at once when it is up to date.
  runCommand('tsx', ['tools/catalog/build.ts']);
}

runScript(async () => {
  try {
    await prepareServer();
  } catch (error) {
    console.log(
      'The server did not start. The app keeps running, without backup and web image search.',
    );
    throw error;
  }
  runCargo(['run', '--quiet'], {env: readDevelopmentVariables()});
});
