import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

import getPort, { portNumbers } from 'get-port';

import { DEV_PORTS } from './ports.js';

/** An error that the developer can fix, printed as one line. */
export class SetupError extends Error {}

export function assertCommandExists(command, versionArgument, advice) {
  if (spawnSync(command, [versionArgument], { stdio: 'ignore' }).status !== 0) {
    throw new SetupError(`Command "${command}" was not found or failed. ${advice}`);
  }
}

export async function assertPortsAreFree(ports) {
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({ port })) !== port) {
      throw new SetupError(`Port ${port} (${name}) is in use. Stop the process that holds it.`);
    }
  }
}

/** Returns a free port for each name in DEV_PORTS, below the range of outgoing connections. */
export async function findFreePorts() {
  const firstPort = 10_000 + (process.pid % 1000) * 20;
  const ports = {};
  for (const name of Object.keys(DEV_PORTS)) {
    ports[name] = await getPort({ port: portNumbers(firstPort, firstPort + 1000) });
  }
  return ports;
}

/** Runs a command to its end with the terminal attached. Returns its exit code. */
export async function runCommand(command, commandArguments, options) {
  const child = spawn(command, commandArguments, { stdio: 'inherit', ...options });
  const killChild = () => child.kill();
  process.once('exit', killChild);
  const [exitCode] = await once(child, 'exit');
  process.off('exit', killChild);
  return exitCode ?? 1;
}

/** Sends SIGINT to `child` and waits for its exit. */
export async function stopProcess(child) {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill('SIGINT');
  await once(child, 'exit');
}

/**
 * Runs a script's `main(onExit)` and exits with the code that it returns. The functions passed to
 * `onExit` run last to first when `main` ends, fails or is interrupted.
 */
export async function runScript(main) {
  const cleanups = [];
  let isExiting = false;

  async function exitProcess(exitCode) {
    if (isExiting) return;
    isExiting = true;
    for (const cleanup of cleanups.reverse()) await cleanup();
    process.exit(exitCode);
  }

  function failProcess(error) {
    if (!isExiting) console.error(error instanceof SetupError ? error.message : error);
    return exitProcess(1);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exitProcess(130));
  process.on('uncaughtException', failProcess);
  try {
    await exitProcess((await main((cleanup) => cleanups.push(cleanup))) ?? 0);
  } catch (error) {
    await failProcess(error);
  }
}
