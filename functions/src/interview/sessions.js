import {
  AppError,
  findOpenQuestionIndex,
  INTERVIEW_COMPETENCIES,
  INTERVIEW_QUESTION_COUNT,
  sumBy,
} from '@xincheng/domain';

import { ASSESSMENT_TASK, QUESTION_TASK } from './tasks.js';
import { runAiTask } from '../ai/index.js';
import { requireOwnedRecord } from '../platform/access.js';
import { findRecord, getTimestamp, stampDocument } from '../platform/documents.js';
import { db } from '../platform/firebase.js';
import { toStoredFields } from '../platform/owned-record-type.js';

// `aiStatus` is the outcome of the last model call, or null when none followed the last answer.
const PLAIN_FIELDS = ['role', 'status', 'aiStatus', 'answeredCount', 'score', 'isTrimmed'];
// Any other failure leaves a session in progress.
const FAILING_AI_STATUSES = ['refused', 'failed'];

const getSessionReference = (sessionId) => db.doc(`InterviewSession/${sessionId}`);

function toAssessmentFields({ competencies, strategy }) {
  const assessments = INTERVIEW_COMPETENCIES.map((name) => ({ name, ...competencies[name] }));
  const score = Math.round(sumBy(assessments, (item) => item.score) / assessments.length);
  return { status: 'scored', competencies: assessments, strategy, score };
}

/** Returns the fields of `session` that the outcome of its model call changes. */
function toOutcomeFields({ qa }, { status: aiStatus, result, isTrimmed }) {
  const status = FAILING_AI_STATUSES.includes(aiStatus) ? 'failed' : 'in_progress';
  const fields = { status, aiStatus, isTrimmed };
  if (aiStatus !== 'ok') return fields;
  if (qa.length === INTERVIEW_QUESTION_COUNT) return { ...fields, ...toAssessmentFields(result) };
  return { ...fields, qa: [...qa, { q: result.question, a: null }] };
}

function toAnswerFields(session, { questionIndex, answer }) {
  // A repeat of a call whose reply was lost.
  if (session.qa[questionIndex]?.a === answer) return null;
  if (questionIndex !== findOpenQuestionIndex(session)) {
    throw new AppError(
      'interview_question_closed',
      `questionIndex ${questionIndex} of session ${session.id} accepts no answer`,
    );
  }
  const qa = session.qa.with(questionIndex, { ...session.qa[questionIndex], a: answer });
  return { qa, answeredCount: questionIndex + 1, status: 'in_progress', aiStatus: null };
}

/** Returns the actions of `aiInterview`. Each resolves to `{ status, result: session }`. */
export function createInterviewActions({ cipher, llmClient }) {
  /** Applies the patch that `getPatch(session)` returns, if any, and resolves to the session. */
  function updateSession(userId, sessionId, getPatch) {
    const reference = getSessionReference(sessionId);
    const { path } = reference;
    return db.runTransaction(async (transaction) => {
      const record = await requireOwnedRecord(userId, reference, transaction);
      const session = cipher.decryptRecord(path, record);
      const patch = getPatch(session);
      if (!patch) return session;
      const updatedAt = getTimestamp();
      const fields = toStoredFields({
        cipher,
        path,
        patch,
        plainFields: PLAIN_FIELDS,
        previousEncrypted: record.encrypted,
      });
      transaction.update(reference, { ...fields, updatedAt });
      return { ...session, ...patch, updatedAt };
    });
  }

  /** Gets the next question, or the assessment after the last answer. */
  async function advanceSession(session, language) {
    const { id, ownerId, role, jd, qa } = session;
    const needsModel = ({ status, qa: currentQa }) =>
      status !== 'scored' && currentQa.every(({ a }) => a !== null);
    if (!needsModel(session)) return { status: 'ok', result: session };

    const outcome = await runAiTask({
      llmClient,
      userId: ownerId,
      language,
      task: qa.length < INTERVIEW_QUESTION_COUNT ? QUESTION_TASK : ASSESSMENT_TASK,
      input: { role, jd, qa },
      context: { competency: INTERVIEW_COMPETENCIES[qa.length] },
    });
    // A concurrent call may have advanced the session in the meantime.
    const result = await updateSession(ownerId, id, (current) =>
      needsModel(current) && current.qa.length === qa.length
        ? toOutcomeFields(current, outcome)
        : null,
    );
    return { status: outcome.status, result };
  }

  /** Creates the session once per `sessionId`. A repeat of the call continues it. */
  async function startSession({ userId, input }) {
    const { sessionId, role, jd } = input;
    const reference = getSessionReference(sessionId);
    const patch = { role, jd, qa: [], status: 'in_progress', aiStatus: null, answeredCount: 0 };
    const fields = toStoredFields({
      cipher,
      path: reference.path,
      patch,
      plainFields: PLAIN_FIELDS,
    });
    await db.runTransaction(async (transaction) => {
      if (await findRecord(reference, transaction)) return;
      transaction.create(reference, stampDocument({ ...fields, ownerId: userId }));
    });
    return continueSession({ userId, input });
  }

  /** Stores the answer before the model call, so that no failure loses it. */
  async function answerQuestion({ userId, input }) {
    const getPatch = (session) => toAnswerFields(session, input);
    return advanceSession(await updateSession(userId, input.sessionId, getPatch), input.language);
  }

  async function continueSession({ userId, input }) {
    const reference = getSessionReference(input.sessionId);
    const record = await requireOwnedRecord(userId, reference);
    return advanceSession(cipher.decryptRecord(reference.path, record), input.language);
  }

  return { start: startSession, answer: answerQuestion, continue: continueSession };
}
