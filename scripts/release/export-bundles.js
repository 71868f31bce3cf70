import { spawnSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH, getExpoEnvironment } from '../lib/expo.js';
import { listFiles } from '../lib/list-files.js';

export const BYTES_PER_MEGABYTE = 1_000_000;

/** Exports the production entry. Returns `{ platform, bytes, sources: [{ name, bytes }] }` for each. */
export function exportBundles(outputDirectory, platforms) {
  const exportArguments = [
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...['--source-maps', '--output-dir', path.resolve(outputDirectory)],
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ];
  rmSync(outputDirectory, { recursive: true, force: true });
  const { status } = spawnSync(process.execPath, [EXPO_CLI_PATH, 'export', ...exportArguments], {
    cwd: 'mobile',
    env: getExpoEnvironment(),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if (status !== 0) throw new Error(`expo export failed with exit code ${status}`);

  return platforms.map((platform) => {
    const [bundlePath] = listFiles(
      path.join(outputDirectory, '_expo/static/js', platform),
      /\.(hbc|js)$/,
    );
    const { sources, sourcesContent } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    return {
      platform,
      bytes: readFileSync(bundlePath),
      sources: sources.map((name, index) => ({
        name: name.replace(/^\//, ''),
        bytes: Buffer.from(sourcesContent[index] ?? ''),
      })),
    };
  });
}
