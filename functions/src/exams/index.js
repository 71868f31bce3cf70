import { examSubmissionSchema, idSchema } from '@xincheng/domain';
import * as v from 'valibot';

import { reviewAttempt, submitAttempt } from './attempts.js';
import { defineCallable } from '../platform/callable.js';
import { defineOwnedRecordType } from '../platform/owned-record-type.js';

export function createExamsFeature({ cipher }) {
  return {
    recordTypes: [defineOwnedRecordType({ cipher, collection: 'Attempt' })],
    functions: {
      submitAttempt: defineCallable({ schema: examSubmissionSchema, handler: submitAttempt }),
      reviewAttempt: defineCallable({
        schema: v.object({ attemptId: idSchema }),
        handler: reviewAttempt,
      }),
    },
  };
}
