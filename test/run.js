import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

import { assertQueriesAreIndexed } from './support/indexes.js';
import { startBackend } from '../dev/backend/index.js';
import { runCommand, runScript } from '../dev/backend/processes.js';
import { publishContent } from '../scripts/lib/publish-content.js';

// Usage: npm test [-- <jest arguments>]. Only the emulators that the selected tests need start.
// TEST_PLATFORMS=ios limits the screen tests to one preset.

const JEST_PATH = createRequire(import.meta.url).resolve('jest/bin/jest');
const jestArguments = process.argv.slice(2);

// Server code runs as native ES modules. The React Native presets need Babel's CommonJS instead.
const SERVER_COMMAND = [
  '--experimental-vm-modules',
  '--disable-warning=ExperimentalWarning',
  JEST_PATH,
  '--config=test/jest/server.config.js',
  ...jestArguments,
];
const APP_COMMAND = [JEST_PATH, '--config=test/jest/app.config.js', ...jestArguments];

function listTests(command) {
  const { stdout } = spawnSync(process.execPath, [...command, '--listTests'], { encoding: 'utf8' });
  return stdout.split('\n').filter(Boolean);
}

await runScript(async (onExit) => {
  const serverTests = listTests(SERVER_COMMAND);
  const hasAppTests = listTests(APP_COMMAND).length > 0;
  if (hasAppTests || serverTests.some((testPath) => !testPath.includes('/domain/src/'))) {
    await startBackend({ onExit, hasFunctions: hasAppTests });
  }

  const exitCodes = [];
  if (serverTests.length > 0 || !hasAppTests) {
    exitCodes.push(await runCommand(process.execPath, SERVER_COMMAND));
  }
  if (hasAppTests) {
    await publishContent();
    exitCodes.push(await runCommand(process.execPath, APP_COMMAND));
    await assertQueriesAreIndexed(process.env.GCLOUD_PROJECT);
  }
  return Math.max(...exitCodes);
});
