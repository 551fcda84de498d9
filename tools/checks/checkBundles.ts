import {globSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {PROJECT_DIRECTORY} from '../../dev/scripts/environment';
import {runExpo, runScript} from '../../dev/scripts/runCommand';

const PLATFORMS = ['ios', 'android'];
const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const APP_SOURCE = '/app/App.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|tools|bench)\//;

/** React Native ships no Hermes compiler for Linux on Arm. */
const canCompileBytecode = !(
  process.platform === 'linux' && process.arch === 'arm64'
);

/** Returns the bundle's modules, as paths from the project's root with a leading slash. */
function readBundleSources(platform: string): string[] {
  const mapPattern = `_expo/static/js/${platform}/*.map`;
  return globSync(mapPattern, {cwd: EXPORT_DIRECTORY}).flatMap(
    mapPath =>
      JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, mapPath), 'utf8'))
        .sources,
  );
}

function checkBundle(platform: string) {
  const sources = readBundleSources(platform);
  // Without this, a change in the format of source paths would make the check below pass always.
  if (!sources.includes(APP_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${APP_SOURCE}.`);
  }
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code:\n${developmentSources.join('\n')}`,
    );
  }
  console.log(
    `${platform}: ${sources.length} modules, none of them development code.`,
  );
}

runScript(() => {
  runExpo([
    'export',
    ...PLATFORMS.flatMap(platform => ['--platform', platform]),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
    '--source-maps',
    '--output-dir',
    EXPORT_DIRECTORY,
  ]);
  PLATFORMS.forEach(checkBundle);
});
