import { readFileSync, rmSync } from 'node:fs';

import { listFiles } from './lib/list-files.js';
import { BYTES_PER_MEGABYTE, exportBundles } from './release/export-bundles.js';
import { findLeaks, listForbiddenTexts } from './release/find-leaks.js';
import { stageFunctions } from './release/stage-functions.js';

const BUNDLE_DIRECTORY = 'mobile/dist';
const FUNCTIONS_DIRECTORY = 'dist/functions';
const MAX_BUNDLE_MEGABYTES = 7;

rmSync(FUNCTIONS_DIRECTORY, { recursive: true, force: true });
stageFunctions(FUNCTIONS_DIRECTORY);
const files = listFiles(FUNCTIONS_DIRECTORY).map((name) => ({ name, bytes: readFileSync(name) }));
console.log(`Staged ${files.length} files in ${FUNCTIONS_DIRECTORY}`);

const problems = [];
for (const { platform, bytes, sources } of exportBundles(BUNDLE_DIRECTORY, ['android', 'ios'])) {
  const megabytes = bytes.length / BYTES_PER_MEGABYTE;
  console.log(`Exported the ${platform} bundle to ${BUNDLE_DIRECTORY}: ${megabytes.toFixed(2)} MB`);
  if (megabytes > MAX_BUNDLE_MEGABYTES) {
    problems.push(`The ${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB`);
  }
  files.push({ name: `The ${platform} bundle`, bytes }, ...sources);
}
problems.push(...findLeaks(files, listForbiddenTexts(process.env)));

for (const problem of new Set(problems)) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
