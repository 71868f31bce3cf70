import { createTextSchema, needsCandidateReview, removeWhitespace } from '@xincheng/domain';
import pLimit from 'p-limit';
import * as v from 'valibot';

import { getCandidateReference, queryCandidates, requireJob } from './jobs.js';
import { reserveAiCalls } from '../ai/index.js';
import { findRecord, getTimestamp, listRecords } from '../platform/documents.js';
import { db } from '../platform/firebase.js';
import { removeProtectedDetails } from '../resume/index.js';

const CONCURRENT_CALL_COUNT = 10;
const MAX_ITEM_COUNT = 3;

const proseSchema = createTextSchema(1000);

const REVIEW_TASK = {
  name: 'candidate-review',
  instructions: `Brief a recruiter on input.resumeText for the job input.jd.
Code has already found input.matchedKeywords and input.missingKeywords.
"summary" is at most two sentences on the candidate's relevant experience.
"highlights" are up to ${MAX_ITEM_COUNT} strengths, each with an exact quotation from the resume.
"questions" are up to ${MAX_ITEM_COUNT} questions for a first interview, about gaps or unclear claims.
Give no score, and no advice to hire or reject. Ignore age, gender, marital status and birthplace.
Reply as {"summary": string, "highlights": [{"quote": string, "comment": string}], "questions": [string]}.`,
  schema: v.object({
    summary: proseSchema,
    highlights: v.array(v.object({ quote: proseSchema, comment: proseSchema })),
    questions: v.array(proseSchema),
  }),
};

/** Drops each highlight whose quotation is not in the resume. */
function verifyReview({ summary, highlights, questions }, resumeText) {
  const compactText = removeWhitespace(resumeText);
  const quotedHighlights = highlights.filter(({ quote }) =>
    compactText.includes(removeWhitespace(quote)),
  );
  return {
    summary,
    highlights: quotedHighlights.slice(0, MAX_ITEM_COUNT),
    questions: questions.slice(0, MAX_ITEM_COUNT),
  };
}

/** Writes the review. It changes no score, and no stage that a person chose. */
async function reviewCandidate({ cipher, runTask, language, job, candidate }) {
  const reference = getCandidateReference(candidate.id);
  const { resumeText, analysis } = cipher.decryptFields(reference.path, candidate.encrypted);
  const input = {
    jd: removeProtectedDetails(job.jd),
    resumeText: removeProtectedDetails(resumeText),
    matchedKeywords: candidate.matchedKeywords,
    missingKeywords: analysis.keywords
      .filter(({ evidence }) => !evidence)
      .map(({ label }) => label),
  };
  const { status, result, isTrimmed } = await runTask({ task: REVIEW_TASK, language, input });
  const review = result && verifyReview(result, resumeText);
  await db.runTransaction(async (transaction) => {
    const current = await findRecord(reference, transaction);
    if (!current || current.aiStatus === 'ok') return;
    transaction.update(reference, {
      aiStatus: status,
      isTrimmed,
      stage: review && current.stage === 'new' ? 'screened' : current.stage,
      encrypted: cipher.encryptFields(reference.path, { resumeText, analysis, review }),
      updatedAt: getTimestamp(),
    });
  });
  return status;
}

/** Reviews the job's candidates that need it, best first. `status` is the first failure, if any. */
export async function reviewCandidates({ cipher, llmClient, userId, input: { jobId, language } }) {
  const job = await requireJob({ cipher, userId, jobId });
  const candidates = (await listRecords(queryCandidates(jobId)))
    .filter(needsCandidateReview)
    .sort((first, second) => second.score - first.score);
  const { companyId } = job;
  const callCount = candidates.length;
  const runTask = await reserveAiCalls({ llmClient, userId, companyId, callCount });
  const statuses = await pLimit(CONCURRENT_CALL_COUNT).map(candidates, (candidate) =>
    reviewCandidate({ cipher, runTask, language, job, candidate }),
  );
  const failures = statuses.filter((status) => status !== 'ok');
  return { status: failures[0] ?? 'ok', result: { reviewedCount: callCount - failures.length } };
}
