import * as v from 'valibot';

import { assertParameter } from '../core/errors.js';
import { createIntegerSchema, idSchema } from '../core/schemas.js';

export const PERSONALITY_MAX_QUESTION_COUNT = 100;
export const PERSONALITY_MAX_OPTION_COUNT = 4;
export const PERSONALITY_ICONS = ['compass', 'team'];

/** The patch that creates a TestResult. `answers` holds the chosen option's index for each question. */
export const personalityAnswersSchema = v.object({
  testId: idSchema,
  answers: v.pipe(
    v.array(createIntegerSchema(0, PERSONALITY_MAX_OPTION_COUNT - 1)),
    v.maxLength(PERSONALITY_MAX_QUESTION_COUNT),
  ),
});

function listChosenTraitIds(questions, answers) {
  const isComplete = answers.length === questions.length;
  assertParameter(isComplete, 'answers.length', answers.length, questions.length);
  return questions.map(({ options }, index) => {
    const option = options[answers[index]];
    assertParameter(option, `answers.${index}`, answers[index], `below ${options.length}`);
    return option.traitId;
  });
}

/**
 * Returns `{ type, traitCounts }`. Each answer counts for one trait, each of `test.dimensions` is
 * won by its most chosen trait, and the type joins the winners' ids. A tie goes to the trait that
 * was chosen last, so that the order of the traits favors none.
 */
export function scorePersonalityTest({ dimensions, questions }, answers) {
  const chosenIds = listChosenTraitIds(questions, answers);
  const traitIds = dimensions.flatMap(({ traits }) => traits.map(({ id }) => id));
  const traitCounts = Object.fromEntries(
    traitIds.map((id) => [id, chosenIds.filter((chosenId) => chosenId === id).length]),
  );
  const compareRanks = (first, second) =>
    traitCounts[second] - traitCounts[first] ||
    chosenIds.lastIndexOf(second) - chosenIds.lastIndexOf(first);
  const winnerIds = dimensions.map(
    ({ traits }) => traits.map(({ id }) => id).sort(compareRanks)[0],
  );
  return { type: winnerIds.join(''), traitCounts };
}

/** Returns every type that `dimensions` can give. */
export function listPersonalityTypes(dimensions) {
  return dimensions.reduce(
    (prefixes, { traits }) => prefixes.flatMap((prefix) => traits.map(({ id }) => prefix + id)),
    [''],
  );
}
