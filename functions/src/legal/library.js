import { readFileSync } from 'node:fs';

import { getCitationId, GUIDING_CASE_SLUG, STATUTE_TITLES } from '@xincheng/domain';

let entriesById;

function readEntries(statuteSlug) {
  const url = new URL(`./library/${statuteSlug}.json`, import.meta.url);
  const { versionDate, entries } = JSON.parse(readFileSync(url, 'utf8'));
  return entries.map((entry) => ({ statuteSlug, versionDate, ...entry }));
}

function loadEntries() {
  entriesById ??= new Map(
    [...Object.keys(STATUTE_TITLES), GUIDING_CASE_SLUG]
      .flatMap(readEntries)
      .map((entry) => [getCitationId(entry), entry]),
  );
  return entriesById;
}

/**
 * Returns every entry: `{ statuteSlug, articleNumber, topic, summary, terms, isCore }`, with the
 * `versionDate` of an article or the `caseName` of a guiding case. The first call reads the files.
 */
export function listLibraryEntries() {
  return [...loadEntries().values()];
}

/** Returns the entry of `citation`, or undefined when the library does not hold it. */
export function findLibraryEntry(citation) {
  return loadEntries().get(getCitationId(citation));
}
