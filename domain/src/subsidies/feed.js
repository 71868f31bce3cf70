import * as v from 'valibot';

import { LIMITS } from '../core/limits.js';
import { createChoiceSchema, createOptionalTextSchema, createTextSchema } from '../core/schemas.js';

export const FEED_TOPICS = ['startup', 'subsidy', 'employment', 'tax'];

const SUMMARY_LENGTH = 160;
const BODY_LENGTH = 6000;
const TITLE_LENGTH = 80;

/** Chinese is required. A reader sees it where the English is empty. */
function createBilingualSchema(maxLength) {
  return v.strictObject({
    zh: createTextSchema(maxLength),
    en: createOptionalTextSchema(maxLength),
  });
}

/** A post of the startup feed. Each line of `body` is a paragraph, or a heading after `# `. */
export const feedPostSchema = v.strictObject({
  topic: createChoiceSchema(FEED_TOPICS),
  title: createBilingualSchema(TITLE_LENGTH),
  summary: createBilingualSchema(SUMMARY_LENGTH),
  body: createBilingualSchema(BODY_LENGTH),
  sourceUrl: v.pipe(
    createOptionalTextSchema(LIMITS.noteLength),
    v.regex(/^(https?:\/\/[^\s/]+\.\S+)?$/, 'validation.feedSourceUrl'),
  ),
});
