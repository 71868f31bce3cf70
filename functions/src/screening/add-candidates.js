import { AppError, assertCandidateCount, LIMITS, truncateText } from '@xincheng/domain';

import { getCandidateReference, getJobReference, requireJob } from './jobs.js';
import { extractText } from '../ai/index.js';
import { getRecord, getTimestamp, getToday, stampDocument } from '../platform/documents.js';
import { db } from '../platform/firebase.js';
import { hashText } from '../platform/hash.js';
import { assignSections, scoreResume, splitSentences } from '../resume/index.js';

const LABELLED_NAME_PATTERN =
  /(?:姓 *名|^name)[ \t]*[:：][ \t]*([\p{Script=Han}·]{2,8}|[a-z]+(?: [a-z]+){1,2})/imu;
const LEADING_NAME_PATTERN =
  /^(?:\p{Script=Han}{2,4}(?![\p{L}:：])|[A-Z][a-z]+(?: [A-Z][a-z]+){1,2}$)/u;

/** Returns the name that the resume states or starts with, else its file's name or part of `hash`. */
function findCandidateName({ text, fileName }, hash) {
  const firstLine = assignSections(splitSentences(text))[0]?.text ?? text;
  const name = LABELLED_NAME_PATTERN.exec(text)?.[1] ?? LEADING_NAME_PATTERN.exec(firstLine)?.[0];
  return truncateText(
    name ?? (fileName?.replace(/\.\w+$/, '') || `#${hash.slice(0, 6)}`),
    LIMITS.nameLength,
  );
}

/** Returns `{ text, fileName }`, or `{ error }` for an unreadable file. */
async function readResume({ file, text }) {
  if (!file) return { text, fileName: null };
  try {
    return { text: (await extractText(file)).text, fileName: file.name };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { error: { code: error.code, details: error.details } };
  }
}

/** The id follows from the text, so that a repeated upload adds no second candidate. */
function buildCandidate({ cipher, job, resume }) {
  const resumeText = resume.text;
  const hash = hashText(job.id + resumeText);
  const reference = getCandidateReference(hash.slice(0, 32));
  const analysis = scoreResume({ resumeText, job: job.requirements, today: getToday() });
  const document = stampDocument({
    companyId: job.companyId,
    jobId: job.id,
    name: findCandidateName(resume, hash),
    score: analysis.score,
    matchedKeywords: analysis.keywords.filter(({ evidence }) => evidence).map(({ label }) => label),
    stage: 'new',
    aiStatus: null,
    orderId: null,
    encrypted: cipher.encryptFields(reference.path, { resumeText, analysis }),
  });
  return { reference, document };
}

/** Stores the candidates that the job lacks. Returns `{ error }` for each of `entries`. */
async function storeCandidates(transaction, jobId, entries) {
  const jobReference = getJobReference(jobId);
  const job = await getRecord(jobReference, transaction);
  const references = entries.flatMap(({ reference }) => reference ?? []);
  const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];
  const storedIds = new Set(snapshots.filter(({ exists }) => exists).map(({ id }) => id));

  let { candidateCount } = job;
  const results = entries.map(({ error, reference, document }) => {
    if (error) return { error };
    if (storedIds.has(reference.id)) return { error: { code: 'screening_duplicate' } };
    storedIds.add(reference.id);
    candidateCount += 1;
    transaction.create(reference, document);
    return { error: null };
  });
  assertCandidateCount(candidateCount);
  transaction.update(jobReference, { candidateCount, updatedAt: getTimestamp() });
  return results;
}

/** Reads and scores `resumes`, with no model. One that is unreadable does not stop the others. */
export async function addCandidates({ cipher, userId, input: { jobId, resumes } }) {
  const job = await requireJob({ cipher, userId, jobId });
  const entries = (await Promise.all(resumes.map(readResume))).map((resume) =>
    resume.error ? resume : buildCandidate({ cipher, job, resume }),
  );
  const result = await db.runTransaction((transaction) =>
    storeCandidates(transaction, jobId, entries),
  );
  return { status: 'ok', result };
}
