import * as v from 'valibot';

import { DOCUMENT_TEXT_MAX_LENGTH, documentTextSchema } from '../ai/index.js';
import { LIMITS } from '../core/limits.js';
import { createOptionalTextSchema } from '../core/schemas.js';

// Markdown syntax makes a rewrite longer than its source.
const REWRITTEN_MAX_LENGTH = 2 * DOCUMENT_TEXT_MAX_LENGTH;

/**
 * The fields of a Resume that its owner writes. `jd` is the job description. `isRewriteOutdated`
 * says that `sourceText` or `jd` changed after `rewritten` was generated.
 */
export const resumeSchema = v.object({
  title: v.optional(createOptionalTextSchema(LIMITS.nameLength), ''),
  sourceText: documentTextSchema,
  jd: documentTextSchema,
  rewritten: v.optional(createOptionalTextSchema(REWRITTEN_MAX_LENGTH), ''),
  isRewriteOutdated: v.optional(v.boolean(), false),
});
