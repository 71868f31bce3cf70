import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Returns the paths of the files below `directory` that match `pattern`. */
export function listFiles(directory, pattern = /./) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((filePath) => pattern.test(filePath));
}
