import { sumBy } from '@xincheng/domain';

import { KEYWORD_WEIGHTS } from './parse-job.js';
import { removeProtectedDetails } from './protected-details.js';
import {
  countCoveredYears,
  DEGREES,
  findDegrees,
  findStatedYears,
  findWorkPeriod,
} from './qualifications.js';
import { assignSections } from './resume-sections.js';
import { createNameFinder } from './skills.js';
import { normalizeLine, splitSentences } from './text-lines.js';

// Keywords take the points that the other parts leave of 100.
const MAX_POINTS = { practice: 15, years: 10, degree: 5, results: 10 };
const TARGET_RESULT_COUNT = 3;
const EVIDENCE_CONTEXT_LENGTH = 60;

const OBJECTIVE_PATTERN = /^(?:求职意向|期望(?:职位|岗位)|应聘|目标岗位|objective)/i;
const NEGATION_BEFORE_PATTERN =
  /(?:不熟悉|不了解|不会|不懂|没有?(?:用过|接触过?|做过)|没有|尚?未(?:使用|接触)过?|(?:计划|打算|希望)学习|\b(?:no (?:\w+ )?(?:experience|knowledge)|not familiar|never used|want to learn))[^,;。但]{0,16}$|(?:无|\bno )$/i;
const ACTION_PATTERN =
  /负责|主导|参与|完成|搭建|实现|带领|推动|使用|基于|通过|独立|组织|编制|办理|处理|重构|引入|上线|提升|降低|\b(?:\w{3,}ed|built|led|ran|wrote|drove|grew|cut|made|won|sold|taught)\b/i;
const SELF_RATING_PATTERN = /^(?:熟练|熟悉|掌握|精通|了解|擅长|skilled|experienced|advanced)/i;
const RESULT_PATTERN =
  /\d ?(?:%|\+? ?[万亿千倍人名个家次单场篇份条元天]|(?:ms|[kmx]|million|users|customers|clients|people|engineers|hours|days)\b)|[$¥]\d/i;

function readLines(resumeText) {
  return assignSections(splitSentences(removeProtectedDetails(resumeText)))
    .map((line) => ({ ...line, normalizedText: normalizeLine(line.text) }))
    .filter((line) => !OBJECTIVE_PATTERN.test(line.normalizedText));
}

/** True when the line describes work that was done, unlike an entry in a list of skills. */
function describesWork({ section, normalizedText }) {
  if (section === 'experience' || section === 'projects') return true;
  if (section === 'skills' || SELF_RATING_PATTERN.test(normalizedText)) return false;
  return ACTION_PATTERN.test(normalizedText);
}

function matchKeyword({ label, priority, evidenceNames }, lines) {
  const findName = createNameFinder(evidenceNames);
  const matches = lines.flatMap((line) => {
    const match = findName(line.normalizedText);
    const isAffirmed =
      match && !NEGATION_BEFORE_PATTERN.test(line.normalizedText.slice(0, match.index));
    return isAffirmed ? [{ line, index: match.index }] : [];
  });
  const workMatch = matches.find(({ line }) => describesWork(line));
  const match = workMatch ?? matches[0];
  const evidence = match?.line.text.slice(
    Math.max(0, match.index - EVIDENCE_CONTEXT_LENGTH),
    match.index + 2 * EVIDENCE_CONTEXT_LENGTH,
  );
  return { label, priority, evidence: evidence ?? null, isPracticed: Boolean(workMatch) };
}

function measureKeywords(keywords, isCounted) {
  const sumWeights = (items) => sumBy(items, ({ priority }) => KEYWORD_WEIGHTS[priority]);
  const countedKeywords = keywords.filter(isCounted);
  return {
    fraction: sumWeights(countedKeywords) / sumWeights(keywords),
    actual: countedKeywords.length,
    expected: keywords.length,
  };
}

function measureCount(actual, expected) {
  return { fraction: Math.min(1, actual / expected), actual, expected };
}

function measureYears(lines, minYears, today) {
  const texts = lines
    .filter((line) => line.section !== 'education')
    .map((line) => line.normalizedText);
  const periods = texts.map((text) => findWorkPeriod(text, today)).filter(Boolean);
  return measureCount(
    Math.max(countCoveredYears(periods), ...texts.map(findStatedYears)),
    minYears,
  );
}

function measureDegree(lines, minDegree) {
  const degrees = lines.flatMap((line) => findDegrees(line.normalizedText));
  const actual = DEGREES.findLast((degree) => degrees.includes(degree)) ?? null;
  const isMet = DEGREES.indexOf(actual) >= DEGREES.indexOf(minDegree);
  return { fraction: isMet ? 1 : 0, actual, expected: minDegree };
}

function measureResults(lines) {
  const resultLines = lines.filter(
    (line) => describesWork(line) && RESULT_PATTERN.test(line.normalizedText),
  );
  return measureCount(new Set(resultLines.map((line) => line.text)).size, TARGET_RESULT_COUNT);
}

/**
 * Scores `resumeText` against `job` (from `parseJob`), with no model. `today` ends an open date
 * range. Returns `{ score, parts, keywords }`: `score` is the sum of the parts' `points`, each part
 * has what it `expected` and the `actual` value, and a matched keyword quotes its `evidence`.
 */
export function scoreResume({ resumeText, job, today }) {
  const lines = readLines(resumeText);
  const keywords = job.keywords.map((keyword) => matchKeyword(keyword, lines));
  const measures = {
    keywords: measureKeywords(keywords, (keyword) => keyword.evidence),
    practice: measureKeywords(keywords, (keyword) => keyword.isPracticed),
    ...(job.minYears > 0 && { years: measureYears(lines, job.minYears, today) }),
    ...(job.minDegree && { degree: measureDegree(lines, job.minDegree) }),
    results: measureResults(lines),
  };
  const keywordPoints = 100 - sumBy(Object.keys(measures), (name) => MAX_POINTS[name] ?? 0);
  const parts = Object.entries(measures).map(([name, { fraction, actual, expected }]) => {
    const maxPoints = MAX_POINTS[name] ?? keywordPoints;
    return { name, points: Math.round(fraction * maxPoints), maxPoints, actual, expected };
  });
  return { score: sumBy(parts, (part) => part.points), parts, keywords };
}
