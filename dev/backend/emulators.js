import { spawn } from 'node:child_process';
import { appendFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ID } from './ports.js';
import { assertCommandExists, SetupError, stopProcess } from './processes.js';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';
const LOOPBACK = '127.0.0.1';

function createConfig(host, ports) {
  const bindPort = (name, boundHost = LOOPBACK) => ({ host: boundHost, port: ports[name] });
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions', runtime: 'nodejs22' },
    emulators: {
      auth: bindPort('auth', host),
      firestore: { ...bindPort('firestore', host), websocketPort: ports.firestoreWebsocket },
      functions: bindPort('functions', host),
      hub: bindPort('hub'),
      logging: bindPort('logging'),
      eventarc: bindPort('eventarc'),
      tasks: bindPort('tasks'),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

function waitUntilReady(child, logPath) {
  return new Promise((resolve, reject) => {
    const rejectStart = () => reject(new SetupError(`The emulators did not start. See ${logPath}`));
    function handleOutput(chunk) {
      appendFileSync(logPath, chunk);
      if (chunk.includes(LOAD_FAILURE_MESSAGE)) rejectStart();
      if (chunk.includes(READY_MESSAGE)) resolve();
    }
    child.stdout.on('data', handleOutput);
    child.stderr.on('data', handleOutput);
    child.on('exit', rejectStart);
  });
}

/**
 * Starts the named emulators and points this process and its children at them through the
 * environment. `onExit` receives the function that stops them.
 */
export async function startEmulators({ names, host, ports, onExit }) {
  assertCommandExists('java', '-version', 'Install Java 17 or later.');
  assertCommandExists('firebase', '--version', 'Run: npm install -g firebase-tools@14');

  const runtimeDirectory = path.join(ROOT_DIRECTORY, '.runtime');
  const logPath = path.join(runtimeDirectory, `emulators-${ports.hub}.log`);
  // The CLI resolves paths against the config file's directory and refuses any outside it.
  const configPath = path.join(ROOT_DIRECTORY, `firebase-${ports.hub}.local`);
  mkdirSync(runtimeDirectory, { recursive: true });
  writeFileSync(logPath, '');
  writeFileSync(configPath, JSON.stringify(createConfig(host, ports)));

  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    XINCHENG_PORTS: JSON.stringify(ports),
    XINCHENG_EMULATOR_LOG: logPath,
  });

  const child = spawn(
    'firebase',
    ['emulators:start', '--only', names.join(), '--project', PROJECT_ID, '--config', configPath],
    {
      cwd: ROOT_DIRECTORY,
      // Its own process group: a second SIGINT, from the terminal, would orphan the Java process.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        NO_UPDATE_NOTIFIER: '1',
        npm_config_offline: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        JAVA_TOOL_OPTIONS: '-Xmx2g',
      },
    },
  );
  onExit(async () => {
    await stopProcess(child);
    rmSync(configPath, { force: true });
  });
  await waitUntilReady(child, logPath);
  return { logPath };
}
