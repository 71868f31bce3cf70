import { resumeSchema } from '@xincheng/domain';
import * as v from 'valibot';

import { parseJob } from './matching/parse-job.js';
import { scoreResume } from './matching/score-resume.js';
import { rewriteResume } from './rewrite-resume.js';
import { defineCallable } from '../platform/callable.js';
import { getToday } from '../platform/documents.js';
import { defineOwnedRecordType } from '../platform/owned-record-type.js';

export { parseJob } from './matching/parse-job.js';
export { findProtectedDetails, removeProtectedDetails } from './matching/protected-details.js';
export { assignSections } from './matching/resume-sections.js';
export { scoreResume } from './matching/score-resume.js';
export { splitSentences } from './matching/text-lines.js';

/** Returns the computed fields of a Resume. They describe the rewrite when there is a current one. */
function analyzeResume({ sourceText, jd, rewritten, isRewriteOutdated }) {
  const job = parseJob(jd);
  const today = getToday();
  const sourceAnalysis = scoreResume({ resumeText: sourceText, job, today });
  const rewrittenAnalysis = rewritten ? scoreResume({ resumeText: rewritten, job, today }) : null;
  const { score, keywords } = rewritten && !isRewriteOutdated ? rewrittenAnalysis : sourceAnalysis;
  return {
    score,
    keywords: keywords.map(({ label }) => label),
    missing: keywords.filter(({ evidence }) => !evidence).map(({ label }) => label),
    sourceAnalysis,
    rewrittenAnalysis,
  };
}

export function createResumeFeature({ cipher, llmClient }) {
  async function handleRequest({ userId, input }) {
    if (input.action === 'score') return { status: 'ok', result: analyzeResume(input) };
    const { sourceText, jd } = input;
    const outcome = await rewriteResume({ llmClient, userId, sourceText, job: parseJob(jd) });
    if (outcome.status !== 'ok') return outcome;
    const analysis = analyzeResume({ sourceText, jd, rewritten: outcome.result.rewritten });
    return { ...outcome, result: { ...outcome.result, ...analysis } };
  }

  // A save carries the texts only, and the server scores them again.
  const savedResumeSchema = v.pipe(
    resumeSchema,
    v.transform((resume) => ({ ...resume, ...analyzeResume(resume) })),
  );

  return {
    recordTypes: [
      defineOwnedRecordType({
        cipher,
        collection: 'Resume',
        createSchema: savedResumeSchema,
        updateSchema: savedResumeSchema,
        plainFields: ['title', 'score'],
      }),
    ],
    functions: {
      aiResume: defineCallable({
        schema: v.object({ ...resumeSchema.entries, action: v.picklist(['score', 'rewrite']) }),
        handler: handleRequest,
      }),
    },
  };
}
