import * as v from 'valibot';

import { documentTextSchema } from '../ai/ai-input.js';
import { cityCodeSchema } from '../cities/index.js';
import { LIMITS } from '../core/limits.js';
import { createOptionalTextSchema } from '../core/schemas.js';

const MIN_CHINESE_LETTER_SHARE = 0.15;

export const offerFormSchema = v.object({
  text: documentTextSchema,
  cityCode: cityCodeSchema,
  employerName: v.optional(createOptionalTextSchema(LIMITS.nameLength), ''),
});

/** The offer rules read Chinese only, so their silence on any other text means nothing. */
export function isChineseOffer(text) {
  const chineseCount = text.match(/[\u4e00-\u9fff]/g)?.length ?? 0;
  const latinCount = text.match(/[a-z]/gi)?.length ?? 0;
  return chineseCount > (chineseCount + latinCount) * MIN_CHINESE_LETTER_SHARE;
}
