import {
  idSchema,
  listPersonalityTypes,
  PERSONALITY_ICONS,
  PERSONALITY_MAX_OPTION_COUNT,
  PERSONALITY_MAX_QUESTION_COUNT,
} from '@xincheng/domain';
import * as v from 'valibot';

import { stampDocument } from '../../functions/src/platform/documents.js';
import { db } from '../../functions/src/platform/firebase.js';
import {
  computeRevision,
  createListSchema,
  localizedTextSchema as textSchema,
  readContentFiles,
} from '../lib/read-content.js';

const dimensionSchema = v.strictObject({
  name: textSchema,
  traits: v.pipe(v.array(v.strictObject({ id: idSchema, name: textSchema })), v.minLength(2)),
});

const questionSchema = v.strictObject({
  text: textSchema,
  options: v.pipe(
    createListSchema(v.strictObject({ text: textSchema, traitId: idSchema })),
    v.maxLength(PERSONALITY_MAX_OPTION_COUNT),
  ),
});

const resultSchema = v.strictObject({
  name: textSchema,
  description: textSchema,
  strength: textSchema,
  advice: textSchema,
  suitedWork: textSchema,
});

function hasOnlyKnownTraits({ dimensions, questions }) {
  const traitIds = dimensions.flatMap(({ traits }) => traits.map(({ id }) => id));
  return questions.every(({ options }) =>
    options.every(({ traitId }) => traitIds.includes(traitId)),
  );
}

function hasEveryResult({ dimensions, results }) {
  return listPersonalityTypes(dimensions).every((type) => type in results);
}

const testSchema = v.pipe(
  v.strictObject({
    id: idSchema,
    order: v.number(),
    icon: v.picklist(PERSONALITY_ICONS),
    title: textSchema,
    summary: textSchema,
    durationMinutes: v.number(),
    dimensions: createListSchema(dimensionSchema),
    questions: v.pipe(
      createListSchema(questionSchema),
      v.maxLength(PERSONALITY_MAX_QUESTION_COUNT),
    ),
    results: v.record(idSchema, resultSchema),
  }),
  v.check(hasOnlyKnownTraits, 'An option has a traitId that no dimension defines'),
  v.check(hasEveryResult, 'A type that the dimensions can give is missing from results'),
);

export function readPersonalityTests() {
  return readContentFiles('personality', testSchema);
}

/** Adds and replaces, but removes nothing: saved results take their description from the test. */
export async function publish() {
  const tests = readPersonalityTests();
  const batch = db.batch();
  for (const { id, ...fields } of tests) {
    const revision = computeRevision(fields.questions);
    batch.set(db.doc(`PersonalityTest/${id}`), stampDocument({ ...fields, revision }));
  }
  await batch.commit();
  return `Published ${tests.length} personality tests`;
}
