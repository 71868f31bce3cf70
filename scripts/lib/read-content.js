import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import * as v from 'valibot';

import { listFiles } from './list-files.js';

const CONTENT_DIRECTORY = fileURLToPath(new URL('../../content', import.meta.url));
const REVISION_LENGTH = 12;

const sentenceSchema = v.pipe(v.string(), v.nonEmpty());

/** Published text, in both languages. */
export const localizedTextSchema = v.strictObject({ zh: sentenceSchema, en: sentenceSchema });

export function createListSchema(itemSchema) {
  return v.pipe(v.array(itemSchema), v.nonEmpty());
}

/** Returns each JSON file of `content/<directoryName>` as `schema` parses it, or names the bad one. */
export function readContentFiles(directoryName, schema) {
  return listFiles(path.join(CONTENT_DIRECTORY, directoryName), /\.json$/).map((filePath) => {
    const { issues, output } = v.safeParse(schema, JSON.parse(readFileSync(filePath, 'utf8')));
    if (issues) throw new Error(`${filePath} is invalid:\n${v.summarize(issues)}`);
    return output;
  });
}

/** Returns an id that changes whenever `content` does. */
export function computeRevision(content) {
  return createHash('sha256')
    .update(JSON.stringify(content))
    .digest('hex')
    .slice(0, REVISION_LENGTH);
}
