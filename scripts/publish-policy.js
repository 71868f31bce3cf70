import { readFileSync } from 'node:fs';

import { runOperatorScript } from './lib/run-operator-script.js';

await runOperatorScript(async () => {
  const [filePath] = process.argv.slice(2);
  if (!filePath) throw new Error('Usage: npm run publish:policy -- <rows.json>');
  const { parsePolicyRows, writePolicyRows } = await import('./lib/policy-rows.js');
  // TextDecoder drops the byte order mark that Windows editors add.
  const rowsByCollection = JSON.parse(new TextDecoder().decode(readFileSync(filePath)));
  console.log(await writePolicyRows(parsePolicyRows(rowsByCollection)));
});
