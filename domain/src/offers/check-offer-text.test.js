import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { checkOfferText } from './check-offer-text.js';
import { isMissingTermCode, OFFER_RULES, OTHER_OFFER_CODE } from './rules.js';
import {
  LAWFUL_CONTRACT,
  LAWFUL_OFFER,
  UNFAIR_OFFER,
} from '../../../test/fixtures/offers/documents.js';
import { bundledPolicy } from '../policy/index.js';

const checkText = (text, cityCode = '110000') =>
  checkOfferText({ text, cityCode, today: '2027-01-11' }, bundledPolicy);
const listCodes = (...parameters) => checkText(...parameters).flags.map(({ code }) => code);

/** Returns `[label, clause]` for each line of the fixture. */
function readClauses() {
  const [, ...sections] = readFileSync('test/fixtures/offers/clauses.txt', 'utf8').split(/^\[/m);
  return sections.flatMap((section) => {
    const [heading, ...lines] = section.trim().split('\n');
    return lines.map((line) => [heading.slice(0, -1), line.replaceAll('⏎', '\n')]);
  });
}

const clauses = readClauses();
const violations = clauses.filter(([label]) => label !== 'lawful');

test.each(violations)('raises %s, with a verbatim quote, for %s', (code, text) => {
  const flag = checkText(text).flags.find((candidate) => candidate.code === code);
  expect(text).toContain(flag?.quote);
});

test.each(clauses.filter(([label]) => label === 'lawful'))('accepts as %s: %s', (_, text) => {
  expect(listCodes(text).filter((code) => !isMissingTermCode(code))).toEqual([]);
});

test('has a violating clause for every rule', () => {
  const codes = Object.keys(OFFER_RULES).filter(
    (code) => !isMissingTermCode(code) && code !== OTHER_OFFER_CODE,
  );
  expect(new Set(violations.map(([code]) => code))).toEqual(new Set(codes));
});

test.each([
  ['offer', LAWFUL_OFFER],
  ['contract that restates the law', LAWFUL_CONTRACT],
  ['contract with the line breaks of a PDF', LAWFUL_CONTRACT.replace(/.{38}/g, '$&\n')],
])('raises nothing for a complete lawful %s', (_, text) => {
  expect(checkText(text)).toEqual({ flags: [], risk: 'low' });
});

test('lists the flags of an unfair offer, the most severe first', () => {
  expect(listCodes(UNFAIR_OFFER)).toEqual([
    'probation_too_long',
    'deposit_required',
    'social_insurance_delayed',
    'probation_pay_low',
    'missing_protection',
  ]);
});

test('gives a flag its quote, article and figures', () => {
  expect(checkText(UNFAIR_OFFER).flags[0]).toEqual({
    code: 'probation_too_long',
    severity: 'high',
    quote: '1. 合同期限一年，试用期三个月。',
    citations: [{ statuteSlug: 'labor-contract-law', articleNumber: 19 }],
    details: { months: 3, maxMonths: 2 },
  });
});

test.each([
  ['入职需交押金500元。工资按季度发放。', 'high'],
  ['工资按季度发放。', 'medium'],
  ['带薪年假3天。', 'low'],
])('rates %s as %s risk', (text, risk) => {
  expect(checkText(text).risk).toBe(risk);
});

test('reports all nine required terms as missing from a greeting', () => {
  expect(listCodes('欢迎加入我们！').filter(isMissingTermCode)).toHaveLength(9);
});

test('measures pay against the minimum wage of the given city', () => {
  expect(listCodes('月薪2600元', '310000')).toContain('below_minimum_wage');
  expect(listCodes('月薪2600元', '110000')).not.toContain('below_minimum_wage');
});

test('skips the minimum wage without a city', () => {
  expect(listCodes('月薪1000元', null)).not.toContain('below_minimum_wage');
});

test('quotes a sentence across an indented Windows line break', () => {
  const text = '入职当天，\r\n  押金为500元。';
  expect(text).toContain(checkText(text).flags[0].quote);
});

test('bounds the quote of a text without punctuation', () => {
  const [flag] = checkText(`工伤自负${'字'.repeat(8000)}`).flags;
  expect(flag.quote).toHaveLength(600);
});

test('refuses text that is not a string', () => {
  expect(() => checkText(null)).toThrow('text must be a string, received null');
});

test('quotes only what the text contains, for any mix of clause fragments', () => {
  const fragments = violations.flatMap(([, text]) => text.match(/[^]{1,6}/g));
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...fragments), { maxLength: 30 }), (parts) => {
      const text = parts.join('');
      return checkText(text).flags.every(
        ({ code, quote }) => isMissingTermCode(code) || text.includes(quote),
      );
    }),
  );
});
