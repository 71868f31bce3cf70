import { readFileSync } from 'node:fs';

function readDeclaredIndexes() {
  return JSON.parse(readFileSync('firestore.indexes.json', 'utf8')).indexes;
}

/** Returns the indexes that the project's queries have used so far, as the emulator reports them. */
async function fetchUsedIndexes(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const origin = `http://${process.env.FIRESTORE_EMULATOR_HOST}`;
  const response = await fetch(
    `${origin}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: index.name.split('/').at(-3),
    queryScope: index.queryScope,
    fields: index.fields.filter((field) => field.fieldPath !== '__name__'),
  }));
}

function needsDeclaration({ queryScope, fields }) {
  return fields.length > 1 || (queryScope === 'COLLECTION_GROUP' && fields.length > 0);
}

/** The emulator serves any query, so this fails for one that production would refuse. */
export async function assertQueriesAreIndexed(projectId) {
  const declaredIndexes = readDeclaredIndexes().map((index) => JSON.stringify(index));
  const missingIndexes = (await fetchUsedIndexes(projectId))
    .filter(needsDeclaration)
    .map((index) => JSON.stringify(index))
    .filter((index) => !declaredIndexes.includes(index));
  if (missingIndexes.length > 0) {
    throw new Error(`firestore.indexes.json lacks these indexes:\n${missingIndexes.join('\n')}`);
  }
}
