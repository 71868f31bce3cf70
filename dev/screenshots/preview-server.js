import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { EXPO_CLI_PATH, getExpoEnvironment } from '../../scripts/lib/expo.js';
import { ROOT_DIRECTORY } from '../backend/emulators.js';
import { runCommand, SetupError } from '../backend/processes.js';

const PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/mobile');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.png': 'image/png' };

function serveFile(request, response) {
  const requestedPath = path.join(OUTPUT_DIRECTORY, new URL(request.url, 'http://host').pathname);
  const isFile = path.extname(requestedPath) in CONTENT_TYPES && existsSync(requestedPath);
  const filePath = isFile ? requestedPath : path.join(OUTPUT_DIRECTORY, 'index.html');
  response.setHeader('Content-Type', `${CONTENT_TYPES[path.extname(filePath)]}; charset=utf-8`);
  response.end(readFileSync(filePath));
}

/** Bundles the dev entry for the browser and returns its URL. `isDevelopment` keeps React's warnings. */
export async function startPreviewServer({ onExit, isDevelopment }) {
  const exitCode = await runCommand(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', ...(isDevelopment ? ['--dev'] : [])],
    { cwd: PROJECT_DIRECTORY, env: getExpoEnvironment(), stdio: ['ignore', 'ignore', 'inherit'] },
  );
  if (exitCode !== 0) throw new SetupError(`The preview bundle failed with exit code ${exitCode}`);

  const server = createServer(serveFile).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onExit(() => server.close());
  return `http://127.0.0.1:${server.address().port}`;
}
