import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

import { SetupError } from '../backend/processes.js';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export async function launchChromium(onExit) {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new SetupError('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  }
  // The browser resolves no name but localhost, so it contacts only this machine.
  const args = [
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ];
  const browser = await chromium.launch({ executablePath, args, handleSIGINT: false });
  onExit(() => browser.close());
  return browser;
}
