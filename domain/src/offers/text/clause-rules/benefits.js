import { definePhrases } from '../match.js';
import {
  AFTER_PROBATION,
  AFTER_SERVICE,
  listPhraseOrders,
  isPastFirstMonth,
  createRefusalPattern,
} from './vocabulary.js';

const INSURANCE = '(?:社保|社会保险|[五三六5]险|养老保险|(?<=[上交买])保险)';
const FUND = '(?<!补充|补充住房)公积金';
const ENROLL =
  '(?:缴纳?|缴存|交纳?|购买|买|办理|参加|参保|上|提供|享[受有]|承担|开设|设立?|负责|包)';
const NONE = '(?:无|没有|暂无|放弃|未开设|未设立?)';
const NOT_AT_START = '(?:(?!入职[即当时]|补充|商业)[^,\\d])';
const CASH = '(?:折现|折算|折成|折合|现金|随工资发|计入工资|补[贴助]的?(?:形式|方式))';
const SELF_PAID = '(?:自理|(?:自行|自己)(?:缴|交|购?买|解决|承担|办理|参[保加]))';
const STARTS_ON_HIRE = '(?:入职|用工|报到)(?:之日|当[月天日]|即|起|首月)';
const LEAVE = '(?:带薪年?休?假|年休?假)';

function listDelayPhrases(benefit) {
  const verb = `(?:${ENROLL}|有)`;
  return [AFTER_PROBATION, AFTER_SERVICE].flatMap((start) => [
    `${start}${NOT_AT_START}{0,12}?,?${NOT_AT_START}{0,10}?${verb}${NOT_AT_START}{0,8}${benefit}`,
    `${benefit}[^,\\d]{0,10}?,?[^,\\d]{0,4}?${start}${NOT_AT_START}{0,10}(?:${ENROLL}|开始)(?!补充|商业)`,
  ]);
}

/** A refusal that covers only the probation is a delay, not a waiver. */
const isOnlyInProbation = (clause) =>
  /试用期|[前头]\d个月/.test(clause) && !/放弃|转正后也|均不/.test(clause);

function getMinLeaveDays(text) {
  const serviceYears = Number(
    /(?:工龄|工作年限|工作)[为已]?[满达]?(\d{1,2})年/.exec(text)?.[1] ?? 1,
  );
  const hasSeveralTiers = text.match(/\d(?:天|个工作日)/g)?.length > 1;
  if (hasSeveralTiers || serviceYears < 10) return 5;
  return serviceYears < 20 ? 10 : 15;
}

export const BENEFIT_RULES = [
  {
    code: 'social_insurance_delayed',
    phrases: definePhrases(
      `(?:试用期?|[前头][2-9]个月)[^,]{0,8}?,?(?:EMPLOYER)?暂?(?:(?:${createRefusalPattern(ENROLL)}|无|没有|不含)[^,]{0,6}${INSURANCE}|${createRefusalPattern('参保')})`,
      `${INSURANCE}[^,]{0,4}试用期[内间]?暂?${createRefusalPattern(ENROLL)}`,
      `${AFTER_PROBATION}(?:即|可|才|方|再){0,2}${INSURANCE}|${INSURANCE}(?:一金)?[:(]${AFTER_PROBATION}`,
      ...listDelayPhrases(`(?:${INSURANCE}|参保)`),
      `(?:${AFTER_PROBATION}|${AFTER_SERVICE})${NOT_AT_START}{0,8}参保`,
    ),
    exception: new RegExp(
      `${STARTS_ON_HIRE}[^,]{0,16}${INSURANCE}|${INSURANCE}[^,]{0,8}${STARTS_ON_HIRE}|(?:继续|照常|同样|均)[^,]{0,4}[缴享]|试用期[内间]?(?:即|也|起)|基数`,
    ),
    isViolation: isPastFirstMonth,
  },
  {
    code: 'social_insurance_waived',
    phrases: definePhrases(
      `(?:放弃|${createRefusalPattern(ENROLL)})[^,]{0,10}${INSURANCE}|(?:${NONE}|(?:岗位|职位|待遇|福利)不含)${INSURANCE}(?!记录|转移|欠)|(?:放弃|${createRefusalPattern('')})参保`,
      `${INSURANCE}~,?[^,不无]{0,4}(?:${CASH}|${SELF_PAID})`,
      `${INSURANCE}[^,]{0,8}(?::${NONE}|${createRefusalPattern('[缴交买]')}|全部由EMPLOYEE|由EMPLOYEE全额)`,
      `(?:代替|替代|抵作?|取代|换取)~${INSURANCE}|${SELF_PAID}~${INSURANCE}`,
      `(?:工资|薪[资酬]?)中?已(?:包含|含)~${INSURANCE}(?:补贴|补助)`,
      ...listPhraseOrders(`${INSURANCE}补[贴助]`, SELF_PAID),
    ),
    exception:
      /个人(?:应|需)?(?:缴纳?|承担|负担)?的?部分|非全日制|退休返聘|离职后|入职前|实习|工伤保险[^,]{0,12}不缴/,
    isViolation: (_, { clause }) => !isOnlyInProbation(clause),
  },
  {
    code: 'housing_fund_missing',
    phrases: definePhrases(
      `(?:${NONE}|${createRefusalPattern(ENROLL)})(?:[^,补]{0,6}[和及与、或])?${ENROLL}?(?:住房)?公积金`,
      `(?:${NONE}|${createRefusalPattern(ENROLL)})${ENROLL}?[五5]险[一1]金|(?:[五5]险|社保)(?:[无没]有?|不含)一?金`,
      `${FUND}(?::${NONE}|[^,]{0,3}${createRefusalPattern(ENROLL)}|~(?:${CASH}|${SELF_PAID}))`,
      ...listDelayPhrases(`(?:${FUND}|[五六]险一金)`),
    ),
    exception: new RegExp(
      `${STARTS_ON_HIRE}[^,]{0,20}(?:公积金|一金)|(?:公积金|一金)[^,]{0,8}${STARTS_ON_HIRE}|(?:继续|照常|同样|均)[^,]{0,4}[缴享]|试用期[内间]?(?:即|也|起)|基数|非全日制`,
    ),
    isViolation: isPastFirstMonth,
  },
  {
    code: 'housing_fund_missing',
    phrases: definePhrases(
      `${FUND}[^%补险]{0,24}?NUMBER%`,
      `NUMBER%的?(?:比例)?[^,%]{0,4}?(?:缴纳|缴存)(?:住房)?公积金`,
    ),
    isViolation: ({ value }) => value < 5,
  },
  {
    code: 'annual_leave_short',
    phrases: definePhrases(
      `${LEAVE}[^,\\d]{0,8}NUMBER个?(?:天|工作日|日)`,
      `NUMBER个?(?:天|工作日)的?${LEAVE}`,
      `(?:${NONE}|${createRefusalPattern('(?:享[受有]|设|提供|安排)')})${LEAVE}|${LEAVE}:${NONE}`,
      `满(?:[2-9]|1\\d)年后?,?[才方][^,]{0,4}${LEAVE}`,
    ),
    exception: /折算/,
    clauseException: /额外|福利年假|另[有享]|不满1年|提前|增加/,
    isViolation: (groups, { text }) => !groups?.value || groups.value < getMinLeaveDays(text),
  },
];
