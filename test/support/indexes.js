import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

/** Returns the indexes that the project's queries have used so far, as the emulator reports them. */
async function fetchUsedIndexes(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const projectUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}`;
  const response = await fetch(`${projectUrl}:indexUsage?database=${database}`);
  const { reports = [] } = JSON.parse(await response.text());
  return reports.map(({ index }) => ({
    collectionGroup: index.name.split('/').at(-3),
    queryScope: index.queryScope,
    fields: index.fields.filter((field) => field.fieldPath !== '__name__'),
  }));
}

/** A field has its collection's automatic indexes unless an override, its own or `*`, replaces them. */
function hasFieldIndex(fieldOverrides, { collectionGroup, queryScope, fields }) {
  const [{ fieldPath, ...mode }] = fields;
  const findOverride = (path) =>
    fieldOverrides.find(
      (entry) => entry.collectionGroup === collectionGroup && entry.fieldPath === path,
    );
  const override = findOverride(fieldPath) ?? findOverride('*');
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some((index) => isDeepStrictEqual(index, { ...mode, queryScope }));
}

/** The emulator serves any query, so this fails for one that production would refuse. */
export async function assertQueriesAreIndexed(projectId) {
  const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
  const isDeclared = (index) =>
    index.fields.length === 1
      ? hasFieldIndex(fieldOverrides, index)
      : indexes.some((declaredIndex) => isDeepStrictEqual(declaredIndex, index));
  const missingIndexes = (await fetchUsedIndexes(projectId))
    .filter((index) => index.fields.length > 0 && !isDeclared(index))
    .map((index) => JSON.stringify(index));
  if (missingIndexes.length > 0) {
    throw new Error(`firestore.indexes.json lacks these indexes:\n${missingIndexes.join('\n')}`);
  }
}
