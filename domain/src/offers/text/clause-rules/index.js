import { BENEFIT_RULES } from './benefits.js';
import { HIRING_RULES } from './hiring.js';
import { LEAVING_RULES } from './leaving.js';
import { WORK_RULES } from './work.js';

/**
 * A rule flags a sentence that asserts one of its `phrases`, unless the sentence matches `exception`,
 * the phrase's own clause matches `clauseException`, or `isViolation(groups, statement)` is false.
 */
export const CLAUSE_RULES = [...HIRING_RULES, ...BENEFIT_RULES, ...WORK_RULES, ...LEAVING_RULES];
