import {
  CERTIFICATE_ICONS,
  createAmountSchema,
  EXAM_MAX_QUESTION_COUNT,
  EXAM_OPTION_COUNT,
  examOptionIndexSchema,
  idSchema,
  storeProductIdSchema,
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

const certificateSchema = v.strictObject({
  id: idSchema,
  order: v.number(),
  icon: v.picklist(CERTIFICATE_ICONS),
  name: textSchema,
  summary: textSchema,
  facts: createListSchema(v.strictObject({ label: textSchema, value: textSchema })),
  topics: createListSchema(
    v.strictObject({ id: idSchema, name: textSchema, keyPoints: textSchema }),
  ),
  sections: createListSchema(
    v.strictObject({ title: textSchema, points: createListSchema(textSchema) }),
  ),
});

const questionSchema = v.strictObject({
  topicId: idSchema,
  text: textSchema,
  options: v.pipe(v.array(textSchema), v.length(EXAM_OPTION_COUNT)),
  answerIndex: examOptionIndexSchema,
  explanation: textSchema,
});

const paperSchema = v.strictObject({
  id: idSchema,
  cert: idSchema,
  order: v.number(),
  title: textSchema,
  summary: textSchema,
  product: v.optional(
    v.strictObject({
      productId: storeProductIdSchema,
      priceFen: createAmountSchema({ minFen: 1_00 }),
    }),
  ),
  questions: v.pipe(createListSchema(questionSchema), v.maxLength(EXAM_MAX_QUESTION_COUNT)),
});

/** Returns the validated `{ certificates, papers }` of content/exams. */
export function readExamContent() {
  const certificates = readContentFiles('exams/certificates', certificateSchema);
  const papers = readContentFiles('exams/papers', paperSchema);
  for (const { id, cert, questions } of papers) {
    const topics = certificates.find((certificate) => certificate.id === cert)?.topics ?? [];
    const question = questions.find(({ topicId }) => !topics.some((topic) => topic.id === topicId));
    if (question)
      throw new Error(`Paper ${id}: certificate ${cert} has no topic ${question.topicId}`);
  }
  return { certificates, papers };
}

/**
 * Splits a paper by who may read it: ExamPaper anyone, ExamQuestions those who may open it, and
 * ExamKey only the server. Every revision keeps its key, so that earlier attempts stay reviewable.
 */
export function createPaperDocuments({ id, product, questions, ...fields }) {
  const paid = Boolean(product);
  const revision = computeRevision(questions);
  const topicIds = questions.map(({ topicId }) => topicId);
  const questionsWithoutKeys = questions.map(({ text, options }) => ({ text, options }));
  return {
    [`ExamPaper/${id}`]: { ...fields, ...product, paid, revision, topicIds },
    [`ExamQuestions/${id}`]: { paid, revision, questions: questionsWithoutKeys },
    [`ExamKey/${id}_${revision}`]: { questions },
  };
}

/** Adds and replaces, but removes nothing: a paper that someone bought stays available. */
export async function publish() {
  const { certificates, papers } = readExamContent();
  const entries = [
    ...certificates.map(({ id, ...fields }) => [`Certificate/${id}`, fields]),
    ...papers.flatMap((paper) => Object.entries(createPaperDocuments(paper))),
  ];
  const batch = db.batch();
  for (const [path, fields] of entries) batch.set(db.doc(path), stampDocument(fields));
  await batch.commit();
  return `Published ${certificates.length} certificates and ${papers.length} exam papers`;
}
