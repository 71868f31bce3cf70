import path from 'node:path';

import { importDirectory } from '../../scripts/lib/import-directory.js';
import { publishContent } from '../../scripts/lib/publish-content.js';
import { DEMO_ACCOUNTS } from '../demo-accounts.js';

/**
 * Publishes policy and content to the running emulators, creates the demo accounts, and runs each
 * `seed(demo)` in dev/seed/steps in name order. `demo` is `{ server, accounts }`, and a step may add
 * to it what later steps and the screenshots need, such as record ids.
 */
export async function seedDemoData() {
  // The Admin SDK reads the emulators' addresses when it loads.
  const { createServer } = await import('../backend/server.js');
  await publishContent();
  const demo = { server: createServer(), accounts: {} };
  for (const [name, account] of Object.entries(DEMO_ACCOUNTS)) {
    demo.accounts[name] = await demo.server.createUser(account);
  }
  for (const step of await importDirectory(path.join(import.meta.dirname, 'steps'))) {
    await step.seed(demo);
  }
  return demo;
}
