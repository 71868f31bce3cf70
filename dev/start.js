import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { utimesSync, watch } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { ROOT_DIRECTORY } from './backend/emulators.js';
import { startBackend } from './backend/index.js';
import { enableConfiguredModel } from './backend/model.js';
import { DEV_PORTS } from './backend/ports.js';
import { assertPortsAreFree, runScript, stopProcess } from './backend/processes.js';
import { scheduleWalletRecovery } from './backend/wallet-recovery.js';
import { seedDemoData } from './seed/index.js';
import { EXPO_CLI_PATH, getExpoEnvironment } from '../scripts/lib/expo.js';

/** The Functions emulator watches only dev/functions, so a change elsewhere touches its entry. */
function reloadFunctionsOnChange(onExit) {
  const entryPath = path.join(ROOT_DIRECTORY, 'dev/functions/index.js');
  for (const directory of ['functions/src', 'domain/src', 'test/fakes']) {
    const watcher = watch(path.join(ROOT_DIRECTORY, directory), { recursive: true }, () =>
      utimesSync(entryPath, new Date(), new Date()),
    );
    onExit(() => watcher.close());
  }
}

function printInstructions({ isLan, logPath, modelDescription }) {
  const phoneStep = isLan
    ? 'scan the QR code below with Expo Go, on the same network'
    : 'restart with "npm run dev -- --lan", then scan the QR code with Expo Go';
  console.log(`
薪程 is ready. Accept the terms, tap the WeChat button and pick a test login.
  Phone      ${phoneStep}
  Simulator  press i (iOS) or a (Android)
  Browser    http://localhost:${DEV_PORTS.expo}
  AI model   ${modelDescription}
  Partner    http://localhost:${DEV_PORTS.partner} (merchant refunds; confirm, reject or hang grants)
  Server log ${path.relative(process.cwd(), logPath)}
Ctrl-C stops everything.
`);
}

await runScript(async (onExit) => {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  await assertPortsAreFree(DEV_PORTS);

  const modelDescription = enableConfiguredModel();
  console.log('Starting the emulators…');
  const host = isLan ? '0.0.0.0' : '127.0.0.1';
  const { logPath } = await startBackend({ onExit, ports: DEV_PORTS, host });
  console.log('Publishing content and demo data…');
  const { server } = await seedDemoData();
  scheduleWalletRecovery(server, onExit);
  reloadFunctionsOnChange(onExit);
  printInstructions({ isLan, logPath, modelDescription });

  const expoArguments = ['--go', '--port', DEV_PORTS.expo, '--host', isLan ? 'lan' : 'localhost'];
  const expo = spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...expoArguments], {
    cwd: path.join(ROOT_DIRECTORY, 'dev/mobile'),
    stdio: 'inherit',
    env: getExpoEnvironment(),
  });
  onExit(() => stopProcess(expo));
  const [exitCode] = await once(expo, 'exit');
  return exitCode;
});
