import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const EXCLUDED_PATTERN = /(node_modules|\.local|\.test\.js)$/;

/** Copies `functions` to `outputDirectory` with `domain` inside it, as a deployment uploads one directory. */
export function stageFunctions(outputDirectory) {
  const options = { recursive: true, filter: (source) => !EXCLUDED_PATTERN.test(source) };
  cpSync('functions', outputDirectory, options);
  cpSync('domain', path.join(outputDirectory, 'domain'), options);

  const manifest = JSON.parse(readFileSync('functions/package.json', 'utf8'));
  manifest.dependencies['@xincheng/domain'] = 'file:domain';
  writeFileSync(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
