import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** Lists the modules of `directory` in name order, or those whose names contain one of `filters`. */
export function listModuleFiles(directory, filters = []) {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .filter((fileName) => filters.length === 0 || filters.some((text) => fileName.includes(text)))
    .sort();
}

/** Imports the modules that `listModuleFiles` returns. */
export async function importDirectory(directory, filters) {
  const modules = [];
  for (const fileName of listModuleFiles(directory, filters)) {
    modules.push(await import(pathToFileURL(path.join(directory, fileName))));
  }
  return modules;
}
