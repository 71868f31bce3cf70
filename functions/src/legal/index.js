import { AppError, citationSchema, getCitationId, legalQuestionSchema } from '@xincheng/domain';

import { findLibraryEntry } from './library.js';
import { answerQuestion, defineThreadRecordTypes } from './threads.js';
import { defineCallable } from '../platform/callable.js';

export { findLibraryEntry } from './library.js';
export { removeUnknownCitations } from './text-citations.js';

function getStatuteSummary({ input: citation }) {
  const entry = findLibraryEntry(citation);
  if (!entry) throw new AppError('not_found', `The library has no ${getCitationId(citation)}`);
  const { topic, summary, versionDate, caseName } = entry;
  return { topic, summary, versionDate, caseName };
}

export function createLegalFeature({ cipher, llmClient }) {
  return {
    recordTypes: defineThreadRecordTypes({ cipher }),
    functions: {
      aiLegal: defineCallable({
        schema: legalQuestionSchema,
        handler: (request) => answerQuestion({ cipher, llmClient, ...request }),
      }),
      getStatuteSummary: defineCallable({ schema: citationSchema, handler: getStatuteSummary }),
    },
  };
}
