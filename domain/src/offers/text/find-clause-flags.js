import { CLAUSE_RULES } from './clause-rules/index.js';
import { definePhrases, listStatements } from './match.js';
import { createOfferFlag } from '../rules.js';

const TRAINING_COST_PHRASES = definePhrases(
  '培训(?:费用?|成本|经费)[^,\\d违]{0,6}NUMBER元',
  '(?:出资|花费|投入|支付|提供|价值)NUMBER元[^,违]{0,12}培训',
  '培训,?\\(?(?:费用|花费)[^,\\d违]{0,4}NUMBER元',
);
const PENALTY_PHRASES = definePhrases(
  '违约金[^,\\d]{0,6}NUMBER元',
  'NUMBER元的?(?:作为)?违约金',
  '(?:赔偿|赔付)(?:EMPLOYER)?NUMBER元',
);
const UNPRORATED_PENALTY_PHRASES = definePhrases(
  '培训费用?(?:总额)?的?(?:(?:[2-9]|1\\.\\d|\\d\\d)倍|(?:1[1-9]|[2-9]\\d)\\d%)|(?:[2-9]|\\d\\d)倍[^,]{0,4}培训费',
  '(?:全额|全部)(?:退还|返还|赔偿|支付|偿还)~培训费|(?:退还|返还|赔偿|偿还|支付)(?:全额|全部)的?培训费|培训费用?全额[退返赔]',
  '(?:无论|不论|不管)[^,]{0,12}(?:服务|履行|多久|多长|何时|年限)|不[按予因随][^,]{0,10}(?:递减|折算|分摊|减少)',
);
const MONTHLY_PAY_PHRASES = definePhrases(
  '按月(?:发放|支付|结算|计发)|月结|[每次]月\\d{1,2}[日号]前?~(?:发|支付|结)|每月(?:发放|支付|结算)1次',
);
const SHORT_PAY_PERIOD = /0\.5个月|(?<!月)15[天日]|[周日]结|每2?周[^,]{0,4}(?:结|发|支付)|2次/;
const PART_TIME_EXEMPT_CODES = [
  'no_written_contract',
  'social_insurance_waived',
  'housing_fund_missing',
];
const LOW_ACCESS_JOB =
  /(?:岗位|职位|担任|从事|录用[你您]?为)[^,]{0,6}(?:保洁|保安|前台|服务员|收银|普工|司机|门卫|快递员|骑手|搬运|洗碗|操作工|分拣)/;

function findRuleQuote(rule, sentences) {
  const { phrases, exception, clauseException, isViolation = () => true } = rule;
  return listStatements(sentences, phrases).find(
    (statement) =>
      !exception?.test(statement.text) &&
      !clauseException?.test(statement.clause) &&
      isViolation(statement.groups, statement),
  )?.quote;
}

/** A training penalty may not exceed the cost, nor the cost's share for the unserved period. */
function findTrainingPenaltyQuote(sentences) {
  const trainingSentences = sentences.filter(
    ({ text, previousText }) =>
      /培训/.test(text + previousText) && !/(?:竞业|保密).*违约金/.test(text),
  );
  const [cost] = listStatements(trainingSentences, TRAINING_COST_PHRASES);
  const [penalty] = listStatements(trainingSentences, PENALTY_PHRASES);
  if (Number(penalty?.groups.value) > Number(cost?.groups.value)) return penalty.quote;
  const leavingSentences = trainingSentences.filter(({ text }) =>
    /离职|辞职|违约|违反|解除|未满/.test(text),
  );
  return listStatements(leavingSentences, UNPRORATED_PENALTY_PHRASES)[0]?.quote;
}

/** Returns the flags that a clause raises by its wording. `terms` is the result of the readers. */
export function findClauseFlags(sentences, terms) {
  const isPartTime = terms.termType.value === 'part_time';
  const isPaidTwiceAMonth = sentences.some(({ text }) => SHORT_PAY_PERIOD.test(text));
  const hasLowAccessJob = sentences.some(({ text }) => LOW_ACCESS_JOB.test(text));
  return [
    ...CLAUSE_RULES.map((rule) => [rule.code, findRuleQuote(rule, sentences)]),
    ['training_penalty_excessive', findTrainingPenaltyQuote(sentences)],
    ['non_compete_overbroad', hasLowAccessJob && terms.nonCompeteMonths?.quote],
    [
      'pay_irregular',
      isPartTime && !isPaidTwiceAMonth && listStatements(sentences, MONTHLY_PAY_PHRASES)[0]?.quote,
    ],
  ]
    .filter(([code, quote]) => quote && !(isPartTime && PART_TIME_EXEMPT_CODES.includes(code)))
    .map(([code, quote]) => createOfferFlag(code, { quote }));
}
