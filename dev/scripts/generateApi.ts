import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {SERVER_DIRECTORY} from './environment';
import {runCargo, runCommand, runScript} from './runCommand';

const DOCUMENT_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const TYPE_ARGUMENTS = [DOCUMENT_PATH, '-o', 'app/services/api/schema.d.ts'];

function writeApiFiles(document: string) {
  writeFileSync(DOCUMENT_PATH, document);
  runCommand('openapi-typescript', TYPE_ARGUMENTS);
}

function checkApiFiles(document: string) {
  if (readFileSync(DOCUMENT_PATH, 'utf8') !== document) {
    throw new Error(
      'server/openapi.json is out of date. Run "npm run generate:api".',
    );
  }
  runCommand('openapi-typescript', [...TYPE_ARGUMENTS, '--check']);
}

runScript(() => {
  const document = runCargo(['run', '--quiet', '--', 'openapi'], {
    capturesOutput: true,
  });
  if (process.argv.includes('--check')) {
    checkApiFiles(document);
  } else {
    writeApiFiles(document);
  }
});
