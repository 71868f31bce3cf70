import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { FORMAT_VERSION } from '@xincheng/domain';

import { startBackend } from './backend/index.js';
import { runScript } from './backend/processes.js';
import { launchChromium } from './screenshots/chromium.js';
import { createDriver } from './screenshots/driver.js';
import { startPreviewServer } from './screenshots/preview-server.js';
import { seedDemoData } from './seed/index.js';

// Writes what the current format stores, on the server and on a device, as a test fixture. Run it
// once when a new FORMAT_VERSION is released. A released version's fixture never changes.

const OUTPUT_DIRECTORY = `test/fixtures/stored-data-v${FORMAT_VERSION}`;
const MIRROR_DELAY_MS = 2000;

/** Returns `[path, fields]` for each document below `parent`, the database or a document. */
async function listDocuments(parent) {
  const entries = [];
  for (const collection of await parent.listCollections()) {
    for (const document of (await collection.get()).docs) {
      entries.push([document.ref.path, document.data()], ...(await listDocuments(document.ref)));
    }
  }
  return entries;
}

/** Leaves a mirror, a queued edit and preferences on the device, and returns its raw storage. */
async function captureDevice(driver, user) {
  await driver.signIn(user);
  await driver.open('SavedCalculations');
  await driver.waitForText('2048年6月15日退休');
  await driver.open('Wallet');
  await driver.page.waitForTimeout(MIRROR_DELAY_MS);
  await driver.setOffline(true);
  await driver.open('Profile');
  await driver.type('称呼', '陈小明');
  await driver.press('保存');
  await driver.page.evaluate(() => globalThis.preview.updatePreferences({ theme: 'dark' }));
  await driver.page.waitForTimeout(MIRROR_DELAY_MS);
  const entries = await driver.page.evaluate(() => Object.entries(localStorage));
  return entries.filter(([name]) => !name.startsWith('firebase'));
}

function writeEntries(fileName, entries) {
  const lines = entries.map(([name, value]) => `${JSON.stringify(name)}: ${JSON.stringify(value)}`);
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `{\n${lines.join(',\n')}\n}\n`);
}

await runScript(async (onExit) => {
  const browser = await launchChromium(onExit);
  const { ports } = await startBackend({ onExit });
  const previewUrl = await startPreviewServer({ onExit, isDevelopment: true });
  const { accounts } = await seedDemoData();
  const { db } = await import('../functions/src/platform/firebase.js');
  const driver = await createDriver({ browser, previewUrl, ports });

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeEntries('device.json', await captureDevice(driver, accounts.employee));
  writeEntries('server.json', await listDocuments(db));
  writeEntries(
    'user-ids.json',
    Object.entries(accounts).map(([name, user]) => [name, user.id]),
  );
});
