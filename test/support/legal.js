import { readFileSync } from 'node:fs';

import { getCitationId, sumBy } from '@xincheng/domain';

/** `{ development, heldOut }`, each a list of `{ question, expectedIds }`. */
export const LEGAL_QUESTIONS = JSON.parse(
  readFileSync(new URL('../fixtures/legal-questions.json', import.meta.url), 'utf8'),
);

/** Returns the mean share of each question's expected articles that `search(question)` returns. */
export function measureRecall(questions, search) {
  const recallSum = sumBy(questions, ({ question, expectedIds }) => {
    const foundIds = search(question).map(getCitationId);
    return expectedIds.filter((id) => foundIds.includes(id)).length / expectedIds.length;
  });
  return recallSum / questions.length;
}
