import {
  createOfferFlag,
  createOptionalTextSchema,
  isMissingTermCode,
  OFFER_RULES,
  OTHER_OFFER_CODE,
  removeWhitespace,
} from '@xincheng/domain';
import * as v from 'valibot';

import { removeUnknownCitations } from '../legal/index.js';

const MAX_FINDING_COUNT = 8;
const MIN_QUOTE_LENGTH = 4;
const MAX_TEXT_LENGTH = 600;

const FINDING_CODES = Object.keys(OFFER_RULES).filter((code) => !isMissingTermCode(code));
const proseSchema = createOptionalTextSchema(MAX_TEXT_LENGTH);

export const OFFER_REVIEW_TASK = {
  name: 'offer-review',
  instructions: `You review a job offer or employment contract under the labor law of mainland China, for the employee.
Rules have already raised context.flaggedCodes. Report only further clauses that are unlawful or clearly unfair.
Report no lawful clause, no negated clause and no omission. An empty list is a good answer.
Reply as {"findings": [{"code", "quote", "explanation"}]}, with at most ${MAX_FINDING_COUNT} findings.
"code" is one of: ${FINDING_CODES.join(', ')}. Use "${OTHER_OFFER_CODE}" when no other code fits.
"quote" is the clause, copied character for character from input.offer.
"explanation" says in two sentences what is wrong and what to ask the employer for. Cite no statute.`,
  schema: v.object({
    findings: v.array(v.object({ code: v.string(), quote: proseSchema, explanation: proseSchema })),
  }),
};

/** Keeps the findings that quote `text`. Their severity and citations come from the rule table. */
export function toModelFlags(findings, { text, ruleFlags }) {
  const compactText = removeWhitespace(text);

  function isNewQuotation({ code, quote }) {
    const compactQuote = removeWhitespace(quote);
    const repeatsFlag = (flag) =>
      flag.code === code ||
      (code === OTHER_OFFER_CODE && removeWhitespace(flag.quote ?? '').includes(compactQuote));
    return (
      compactQuote.length >= MIN_QUOTE_LENGTH &&
      compactText.includes(compactQuote) &&
      !ruleFlags.some(repeatsFlag)
    );
  }

  return findings
    .map((finding) => ({
      ...finding,
      code: FINDING_CODES.includes(finding.code) ? finding.code : OTHER_OFFER_CODE,
    }))
    .filter(isNewQuotation)
    .slice(0, MAX_FINDING_COUNT)
    .map(({ code, quote, explanation }) => {
      const flag = createOfferFlag(code, { quote });
      const checkedExplanation = removeUnknownCitations(explanation, flag.citations);
      return { ...flag, isFromModel: true, explanation: checkedExplanation };
    });
}
