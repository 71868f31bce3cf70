import { idSchema, languageSchema, offerFormSchema, partnerAnswersSchema } from '@xincheng/domain';
import * as v from 'valibot';

import { checkOffer, reviewOffer } from './offer-checks.js';
import { defineCallable } from '../platform/callable.js';
import { defineOwnedRecordType } from '../platform/owned-record-type.js';

export function createOffersFeature({ cipher, llmClient }) {
  return {
    functions: {
      checkOffer: defineCallable({
        schema: v.object({ checkId: idSchema, ...offerFormSchema.entries }),
        handler: (request) => checkOffer({ ...request, cipher }),
      }),
      aiOffer: defineCallable({
        schema: v.object({ checkId: idSchema, language: languageSchema }),
        handler: (request) => reviewOffer({ ...request, cipher, llmClient }),
      }),
    },
    recordTypes: [
      defineOwnedRecordType({
        cipher,
        collection: 'OfferCheck',
        updateSchema: v.strictObject({ partnerAnswers: partnerAnswersSchema }),
        plainFields: ['partnerAnswers'],
      }),
    ],
  };
}
