import { execFileSync } from 'node:child_process';

import * as productionFunctions from './index.js';
import { createServer } from '../dev/backend/server.js';

const HEAVY_PACKAGE_PATTERN =
  /node_modules\/(openai|pdfjs-dist|mammoth|docx|minisearch|chardet|iconv-lite\/encodings\/tables|csv-parse|read-excel-file|write-excel-file|@apple|@googleapis)\//g;

test('the production entry exports every function', () => {
  expect(Object.keys(productionFunctions).sort()).toEqual(
    Object.keys(createServer().functions).sort(),
  );
});

test('a cold start loads no heavy library', () => {
  const script = `
    import { Session } from 'node:inspector';
    await import('./functions/index.js');
    const session = new Session();
    session.connect();
    session.on('Debugger.scriptParsed', ({ params }) => console.log(params.url));
    session.post('Debugger.enable');`;
  const loadedUrls = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    encoding: 'utf8',
  });
  expect(loadedUrls).toContain('functions/src/create-functions.js');
  expect(loadedUrls.match(HEAVY_PACKAGE_PATTERN)).toBeNull();
});
