import { idSchema, languageSchema, orderIdSchema, subsidyAnswersSchema } from '@xincheng/domain';
import * as v from 'valibot';

import { applyForSubsidy } from './applications.js';
import { draftCaseSummary } from './case-summary.js';
import { feedPostRecordType } from './feed-posts.js';
import { refreshSubsidyMatches, subsidyMatchRecordType } from './matches.js';
import { defineCallable } from '../platform/callable.js';

const applicationSchema = v.object({
  orderId: orderIdSchema,
  subsidyId: idSchema,
  companyId: v.nullish(idSchema, null),
  answers: v.optional(subsidyAnswersSchema, {}),
  language: languageSchema,
});

export function createSubsidiesFeature({ cipher, llmClient }) {
  return {
    functions: {
      refreshSubsidyMatches: defineCallable({
        schema: v.object({ companyId: idSchema }),
        handler: refreshSubsidyMatches,
      }),
      applyForSubsidy: defineCallable({
        schema: applicationSchema,
        handler: (request) => applyForSubsidy({ ...request, cipher }),
      }),
      aiCaseSummary: defineCallable({
        schema: v.object({ orderId: orderIdSchema, language: languageSchema }),
        handler: (request) => draftCaseSummary({ ...request, cipher, llmClient }),
      }),
    },
    recordTypes: [feedPostRecordType, subsidyMatchRecordType],
  };
}
