import { uploadSchema } from '@xincheng/domain';
import * as v from 'valibot';

import { setAiConsent } from './consent.js';
import { extractText } from './extract-text.js';
import { defineCallable } from '../platform/callable.js';

export { extractText } from './extract-text.js';
export { countLinesWithinLimit } from './input-lines.js';
export { reserveAiCalls, runAiTask } from './run-ai-task.js';

export function createAiFeature() {
  return {
    functions: {
      setAiConsent: defineCallable({
        schema: v.object({ isGranted: v.boolean() }),
        handler: setAiConsent,
      }),
      extractText: defineCallable({
        memory: '1GiB',
        schema: v.object({ file: uploadSchema }),
        handler: ({ input }) => extractText(input.file),
      }),
    },
  };
}
