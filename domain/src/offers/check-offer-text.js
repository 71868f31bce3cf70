import { checkEmploymentTerms } from './check-terms.js';
import { rateOfferFlags } from './rules.js';
import { findClauseFlags } from './text/find-clause-flags.js';
import { findMissingTermFlags } from './text/find-missing-terms.js';
import { isLawRestatement } from './text/match.js';
import { readContractTerms, readNonCompeteTerms } from './text/read-duration-terms.js';
import { readHoursTerms } from './text/read-hours-terms.js';
import { readPayTerms } from './text/read-pay-terms.js';
import { splitSentences } from './text/split-sentences.js';
import { isValidDay } from '../core/days.js';
import { assertParameter } from '../core/errors.js';
import { getCityPolicy } from '../policy/index.js';

/** Returns the minimum wage of `cityCode` on `today`, or null when the policy has none. */
export function findMinimumWage({ cityCode, today }, policy) {
  return (cityCode && getCityPolicy(policy, cityCode, today.slice(0, 7))?.minimumWage) || null;
}

function findTermFlags(terms, minimumWage) {
  const values = Object.fromEntries(
    Object.entries(terms).map(([field, term]) => [field, term?.value]),
  );
  return checkEmploymentTerms(values, minimumWage).map(({ field, ...flag }) => ({
    ...flag,
    quote: terms[field].quote,
  }));
}

/**
 * Checks a Chinese offer or contract against the offer rules. Returns `{ flags, risk }`, where a
 * flag is `{ code, severity, citations, quote, details }` and `quote` is verbatim (null for a
 * missing term). Without `cityCode`, the minimum wage is not checked.
 */
export function checkOfferText({ text, cityCode, today }, policy) {
  assertParameter(typeof text === 'string', 'text', text, 'a string');
  assertParameter(isValidDay(today), 'today', today, 'a day as YYYY-MM-DD');

  const sentences = splitSentences(text);
  const ownSentences = sentences.filter((sentence) => !isLawRestatement(sentence));
  const terms = {
    ...readContractTerms(ownSentences),
    ...readPayTerms(ownSentences),
    ...readHoursTerms(ownSentences),
    ...readNonCompeteTerms(ownSentences),
  };
  return rateOfferFlags([
    ...findTermFlags(terms, findMinimumWage({ cityCode, today }, policy)),
    ...findClauseFlags(ownSentences, terms),
    ...findMissingTermFlags(sentences, terms),
  ]);
}
