import * as v from 'valibot';

import { creditCodeSchema } from '../company/credit-code.js';
import { LIMITS } from '../core/limits.js';
import { sumBy } from '../core/money.js';
import { createTextSchema } from '../core/schemas.js';
import { getHighestRiskLevel } from '../offers/rules.js';

export const PARTNER_VERIFICATION_SERVICE_ID = 'partner-verification';

/** Official public registers. The app only links to them. */
export const PARTNER_REGISTER_URLS = {
  enterprise: 'https://www.gsxt.gov.cn/',
  enforcement: 'https://zxgk.court.gov.cn/',
  credit: 'https://www.creditchina.gov.cn/',
  judgments: 'https://wenshu.court.gov.cn/',
};

/** The points add up to 100. A finding on a critical item alone makes the risk high. */
export const PARTNER_CHECKLIST = [
  { id: 'registration', register: 'enterprise', points: 20, isCritical: true },
  { id: 'abnormalOperation', register: 'enterprise', points: 15, isCritical: false },
  { id: 'seriousViolation', register: 'enterprise', points: 15, isCritical: true },
  { id: 'defaulter', register: 'enforcement', points: 20, isCritical: true },
  { id: 'enforcement', register: 'enforcement', points: 10, isCritical: false },
  { id: 'penalty', register: 'credit', points: 10, isCritical: false },
  { id: 'litigation', register: 'judgments', points: 10, isCritical: false },
];

export const PARTNER_ANSWERS = ['clear', 'found', 'unchecked'];
export const PARTNER_HIGH_RISK_LOST_POINTS = 30;

export const partnerAnswersSchema = v.strictObject(
  Object.fromEntries(
    PARTNER_CHECKLIST.map(({ id }) => [id, v.optional(v.picklist(PARTNER_ANSWERS))]),
  ),
);

export const partnerIdentitySchema = v.object({
  name: createTextSchema(LIMITS.nameLength),
  creditCode: creditCodeSchema,
});

function getPartnerLevel(lines) {
  const findings = lines.filter(({ answer }) => answer === 'found');
  const lostPoints = sumBy(findings, ({ points }) => points);
  if (findings.some(({ isCritical }) => isCritical)) return 'high';
  if (lostPoints >= PARTNER_HIGH_RISK_LOST_POINTS) return 'high';
  if (findings.length > 0) return 'medium';
  return lines.every(({ answer }) => answer === 'clear') ? 'low' : 'incomplete';
}

/**
 * Scores the checklist's `answers`, where only `clear` earns an item's points. Returns `{ score,
 * level, lines }`. `level` is a risk level, or `incomplete` while nothing is found and an item is
 * unchecked.
 */
export function scorePartnerAnswers(answers = {}) {
  const lines = PARTNER_CHECKLIST.map((item) => {
    const answer = answers[item.id] ?? 'unchecked';
    return { ...item, answer, earnedPoints: answer === 'clear' ? item.points : 0 };
  });
  return {
    score: sumBy(lines, ({ earnedPoints }) => earnedPoints),
    level: getPartnerLevel(lines),
    lines,
  };
}

/** The higher of an offer's risk and the checklist's. An incomplete checklist changes nothing. */
export function getCompanyRisk({ risk, partnerAnswers }) {
  return getHighestRiskLevel([risk, scorePartnerAnswers(partnerAnswers).level]);
}
