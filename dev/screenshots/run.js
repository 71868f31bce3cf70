import { mkdirSync } from 'node:fs';
import path from 'node:path';

import pLimit from 'p-limit';

import { launchChromium } from './chromium.js';
import { createDriver } from './driver.js';
import { startPreviewServer } from './preview-server.js';
import { importDirectory } from '../../scripts/lib/import-directory.js';
import { ROOT_DIRECTORY } from '../backend/emulators.js';
import { startBackend } from '../backend/index.js';
import { runScript } from '../backend/processes.js';
import { seedDemoData } from '../seed/index.js';

// Usage: npm run screenshots [-- <part of a scene file's name>...]
// Each function that a file in scenes/ exports is a scene: `(driver, demo) => steps`.

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const CONCURRENT_FILE_COUNT = 2;

async function runScene({ name, scene, demo, driverOptions }) {
  const driver = await createDriver(driverOptions);
  try {
    await scene(driver, demo);
  } catch (error) {
    driver.errors.push(error.stack);
    await driver.saveFailure(name);
  }
  await driver.close();
  console.log(
    [`${driver.errors.length > 0 ? 'FAIL' : 'ok  '} ${name}`, ...new Set(driver.errors)].join('\n'),
  );
  return driver.errors.length === 0;
}

await runScript(async (onExit) => {
  const browser = await launchChromium(onExit);
  const [{ ports }, previewUrl] = await Promise.all([
    startBackend({ onExit }),
    startPreviewServer({ onExit, isDevelopment: true }),
  ]);
  const demo = await seedDemoData();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  const driverOptions = { browser, previewUrl, ports, outputDirectory: OUTPUT_DIRECTORY };
  const sceneFiles = await importDirectory(
    path.join(import.meta.dirname, 'scenes'),
    process.argv.slice(2),
  );
  const results = [];
  await pLimit(CONCURRENT_FILE_COUNT).map(sceneFiles, async (scenes) => {
    for (const [name, scene] of Object.entries(scenes)) {
      results.push(await runScene({ name, scene, demo, driverOptions }));
    }
  });

  const failedCount = results.filter((hasPassed) => !hasPassed).length;
  console.log(`Scenes: ${results.length - failedCount} passed, ${failedCount} failed`);
  return failedCount > 0 ? 1 : 0;
});
