import { AppError } from '@xincheng/domain';

import { removeProtectedDetails } from './protected-details.js';
import { DEGREES, findDegrees, findStatedYears } from './qualifications.js';
import { findSkills, HAN_PATTERN } from './skills.js';
import { normalizeLine, splitSentences } from './text-lines.js';
import { findUnlistedTerms } from './unlisted-terms.js';

const MAX_KEYWORD_COUNT = 24;

export const KEYWORD_WEIGHTS = { required: 3, duty: 2, preferred: 1 };

const createHeadingPattern = (source) => new RegExp(`^[【\\[]?(?:${source})(?:[】\\]:*]+|$)`, 'i');

// A heading sets the priority of the sentences below it. `ignored` sections state no requirement.
const HEADING_PATTERNS = {
  preferred: createHeadingPattern(
    '加分项|优先条件|(?:preferred|bonus|desired)(?: \\w+)?|nice[ -]to[ -]haves?',
  ),
  required: createHeadingPattern(
    "(?:任职|岗位|职位|招聘|能力|技能)?(?:要求|资格|条件)|我们希望你|(?:\\w+ )?(?:requirements|qualifications)|must[ -]haves?|about you|who you are|what (?:you(?:['’]ll)? (?:need|bring)|we['’]re looking for)",
  ),
  duty: createHeadingPattern(
    "(?:岗位|工作|职位|主要)?(?:职责|描述|内容)|(?:\\w+ )?(?:responsibilities|duties)|(?:about )?the role|what you(?:['’]ll| will) do",
  ),
  ignored: createHeadingPattern(
    '.{0,4}(?:福利|待遇|薪资)|我们提供|职位亮点|(?:公司|团队)(?:介绍|简介)|关于我们|工作(?:地[点址]|时间)|联系方式|(?:\\w+ (?:and|&) )?(?:benefits|perks)|compensation|salary|location|what we offer|about (?!you|the role)[\\w ]{2,20}|why join us',
  ),
};
// Text copied from a job board often loses the line breaks before its headings and list numbers.
const INLINE_BREAK_PATTERN = / (?=\d{1,2}(?:、|\. )|任职要求|岗位职责|加分项|福利待遇)/g;
const BOILERPLATE_PATTERN = /双休|带薪|年终奖|包吃|节日福利|投递|equal opportunity|paid time off/i;
const PREFERRED_PATTERN = /优先(?!级)|加分|更佳|为佳|preferred|a plus|bonus|nice to have/i;
const ANY_OF_PATTERN =
  /至少(?:\S{0,2})一|任[一意]|之一|其中一|一[种门]或多|one (?:or more )?of|at least one/i;
const LIST_SEPARATOR_PATTERN = /^[\s、,/]*(?:或者?|or)?\s*$/;

const getEnd = (term) => term.index + term.text.length;

/** Returns the sentence's terms in order. Of two that overlap, a listed or longer one stays. */
function findTerms(sentence) {
  const skills = findSkills(sentence).sort(
    (first, second) => second.text.length - first.text.length,
  );
  const terms = [];
  for (const term of [...skills, ...findUnlistedTerms(sentence)]) {
    const overlaps = terms.some((kept) => term.index < getEnd(kept) && kept.index < getEnd(term));
    if (!overlaps) terms.push(term);
  }
  return terms.sort((first, second) => first.index - second.index);
}

/** Returns the text around `term` up to the nearest commas. An English list has commas inside. */
function getClause(sentence, term) {
  if (!HAN_PATTERN.test(sentence)) return sentence;
  const [rest] = sentence.slice(term.index).split(',');
  return sentence.slice(0, term.index).split(',').at(-1) + rest;
}

/** Groups the terms of a list such as "Java, Go or Python", of which one is enough. */
function groupAlternatives(sentence, terms) {
  const lists = [];
  terms.forEach((term, index) => {
    const separator = index > 0 && sentence.slice(getEnd(terms[index - 1]), term.index);
    if (separator && LIST_SEPARATOR_PATTERN.test(separator)) lists.at(-1).push(term);
    else lists.push([term]);
  });
  return lists.flatMap((list) => {
    const listText = sentence.slice(list[0].index, getEnd(list.at(-1)));
    const isChoice =
      /或|\bor\b/.test(listText) || ANY_OF_PATTERN.test(getClause(sentence, list[0]));
    return isChoice ? [list] : list.map((term) => [term]);
  });
}

/** Returns the sentences that can state a requirement, each with its section's priority. */
function readStatements(jobDescription) {
  let priority = 'required';
  const text = removeProtectedDetails(jobDescription).replace(INLINE_BREAK_PATTERN, '\n');
  return splitSentences(text).flatMap((line) => {
    let sentence = normalizeLine(line);
    const heading = Object.entries(HEADING_PATTERNS).find(([, pattern]) => pattern.test(sentence));
    if (heading) {
      sentence = sentence.replace(heading[1], '').trim();
      // A field such as "薪资：15-20K" ends with its line.
      if (heading[0] === 'ignored' && sentence) return [];
      [priority] = heading;
    }
    return priority === 'ignored' || BOILERPLATE_PATTERN.test(sentence)
      ? []
      : [{ sentence, priority }];
  });
}

function extractKeywords(statements) {
  const keywords = statements.flatMap(({ sentence, priority }) =>
    groupAlternatives(sentence, findTerms(sentence)).map((terms) => ({
      id: terms.map((term) => term.id).join('/'),
      label: terms.map((term) => term.text).join(' / '),
      evidenceNames: terms.flatMap((term) => term.evidenceNames),
      priority: PREFERRED_PATTERN.test(getClause(sentence, terms[0])) ? 'preferred' : priority,
    })),
  );
  return keywords
    .sort((first, second) => KEYWORD_WEIGHTS[second.priority] - KEYWORD_WEIGHTS[first.priority])
    .filter(({ id }, index) => keywords.findIndex((keyword) => keyword.id === id) === index)
    .slice(0, MAX_KEYWORD_COUNT);
}

/**
 * Returns `{ keywords, minDegree, minYears }` of a job description; the last two are null and 0
 * when it states none. Throws `job_keywords_missing` when it has no keyword.
 */
export function parseJob(jobDescription) {
  const statements = readStatements(jobDescription);
  const keywords = extractKeywords(statements);
  if (keywords.length === 0) {
    throw new AppError('job_keywords_missing', 'jobDescription names no skill or requirement');
  }
  const mandatoryClauses = statements
    .filter(({ priority }) => priority !== 'preferred')
    .flatMap(({ sentence }) => sentence.split(','))
    .filter((clause) => !PREFERRED_PATTERN.test(clause));
  const degrees = mandatoryClauses.flatMap(findDegrees);
  return {
    keywords,
    minDegree: DEGREES.find((degree) => degrees.includes(degree)) ?? null,
    minYears: Math.max(0, ...mandatoryClauses.map(findStatedYears)),
  };
}
