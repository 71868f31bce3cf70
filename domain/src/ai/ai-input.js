import * as v from 'valibot';

import { replaceRadicals } from './radicals.js';
import { LIMITS } from '../core/limits.js';
import { createTextSchema } from '../core/schemas.js';

/** Longest pasted or extracted text that is accepted. A model sees `LIMITS.aiInputLength` of it. */
export const DOCUMENT_TEXT_MAX_LENGTH = 50_000;

/** A resume, job description or offer. */
export const documentTextSchema = v.pipe(
  createTextSchema(DOCUMENT_TEXT_MAX_LENGTH),
  v.transform(replaceRadicals),
);

/** Returns the first `maxLength` UTF-16 code units of `text`, without splitting a surrogate pair. */
export function truncateText(text, maxLength = LIMITS.aiInputLength) {
  return text.length > maxLength ? text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '') : text;
}
