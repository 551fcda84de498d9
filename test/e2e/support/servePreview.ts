import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

import {PROJECT_DIRECTORY} from '../../../dev/scripts/environment';
import {runExpo} from '../../../dev/scripts/runCommand';

/**
 * Playwright's global setup: exports the preview and serves it on a free port, unless PREVIEW_URL
 * names a running one. Returns the teardown.
 */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }

  // Expo refuses an output directory outside of the project that it exports.
  const previewDirectory = path.join(PROJECT_DIRECTORY, 'dev');
  const exportDirectory = await mkdtemp(path.join(previewDirectory, 'dist-'));
  console.log('Exporting the preview. The first export takes a few minutes.');
  runExpo(['export', '--platform', 'web', '--output-dir', exportDirectory], {
    cwd: previewDirectory,
    // Expo lists every asset; its errors go to stderr and still show.
    capturesOutput: true,
  });

  const server = createServer(sirv(exportDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  process.env.PREVIEW_URL = `http://127.0.0.1:${port}`;

  return async () => {
    server.close();
    await rm(exportDirectory, {recursive: true});
  };
}
