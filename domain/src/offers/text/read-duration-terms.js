import { definePhrases, findLargest, listStatements, toMonths } from './match.js';

const NOT_A_BOUND = '(?!以[上下内]|内|之?[前后]|不满)';

// A gap before a duration in months or years, with no word that would give it another subject.
const SAME_SUBJECT =
  '(?:(?!试用|合同|提前|续|服务|竞业|保密|超过|少于|解除|终止|结束|通知|工资|薪|延长|考核|[内间满前后每假签缴])[^,\\d]){0,12}(?=[\\d.]{1,5}个?[年月])';

const TERM_PHRASES = definePhrases(
  `(?:合同|合约|聘用|聘任|聘期|雇佣|派遣|签约|任期|用工期)(?:期|年限|有效期|类型|签订?|为期)?LINK(?:劳动合同|有效期|为期|签订?|期)?LINKDURATION${NOT_A_BOUND}`,
  `(?:签订|签署|订立|首签|签)(?:1?一?份)?(?:为期)?LINKDURATION${NOT_A_BOUND}(?!的?(?:服务|竞业|保密|培训))`,
  '(?<!不满|满|超过|入职|提前)DURATION(?:期限?|制)?\\)?的?(?:固定期限|书面|正式|劳动|劳务|派遣|全日制|聘用|短期|项目|用工){0,4}(?:合同(?!期)|1签)',
  `(?:^|合同[^,\\d]{0,6},)(?:固定|首次|其)?(?:期限|为期)LINKDURATION${NOT_A_BOUND}`,
  `(?:合同|合约|聘用|聘任|雇佣)的?(?:签订|签约)?(?:期限?|年限|时长)${SAME_SUBJECT}DURATION${NOT_A_BOUND}`,
);
const PROBATION_PHRASES = definePhrases(
  '试用期?LINK(?:\\d{1,2}[-至到\\x7e])?DURATION(?!以上|之?前|的?工资|薪)',
  'DURATION\\)?的?(?:时间)?(?:作?为|是|属于?|系)?试用',
  `试用期${SAME_SUBJECT}DURATION(?!以上|之?前|的?工资|薪)`,
);
const PART_TIME_PHRASES = definePhrases(
  '非全日制(?!学历|本科|研究生|硕士|大专|教育|毕业)|小时工(?![作资时])|钟点工',
  '(?:岗位|职位|性质|形式|类型|担任|招聘?|录用[你您]?为):?兼职|\\(兼职\\)|^兼职',
);
const TASK_BASED_PHRASES = definePhrases(
  '以完成.{0,24}为(?:合同)?期限',
  '(?:项目|任务|工程)(?:完成|结束|完工|竣工|验收)~(?:合同~终止|为?止)',
);
const DISPATCH_PHRASES = definePhrases('劳务派遣|派遣(?:制|员工|合同|用工|工|[至到])|派往用工单位');
const NON_COMPETE_PHRASES = definePhrases(
  '(?:竞业(?:限制|禁止)?|禁业)的?(?:义务|协议|条款)?(?:期|年限)?LINK(?:[^,\\d]{0,20}(?:后|之日起)的?)?DURATION',
  'DURATION(?:之?内|期)?的?(?:(?<=内),)?(?:(?!工资|补偿|提前|试用|合同|[不无违])[^,\\d]){0,14}(?:竞业|禁业)',
  '竞业[^,\\d]{0,8}不超过(?=[3-9]年|[3-9]\\d个月)DURATION',
  'DURATION[之以]?内[^\\d]{0,10}(?:不得|不能|禁止|不可|不准|不从事|不到|不在|不入职|不加入)[^\\d]{0,36}(?:竞争|同行|同类|同业|相同|相似|类似|竞品|行业)',
);
const LIFELONG_NON_COMPETE_PHRASES = definePhrases(
  '(?:终身|终生|永久|永远|无限期)[^,]{0,20}(?:竞业|竞争|同行|同类|同业)|竞业~(?:终身|终生|永久|无限期)',
);
const UNDATED_NON_COMPETE_PHRASES = definePhrases(
  '(?:离职|离开公司|解除|终止)后[^,]{0,12}(?:不得|禁止|不能)[^\\d]{0,24}(?:竞争|同行|同类|同业|竞品)',
  '(?:离职|解除|终止)后~(?:遵守|履行|承担|负有)~竞业',
);
const NO_COMPENSATION_PHRASES = definePhrases(
  '(?:[不无未]|没有)(?:予|再|另行?|额外|需|须|向乙方|任何|单独){0,3}(?:支付|给予?|提供|发放|享有)?(?:任何|额外)?(?:竞业限制|竞业|经济){0,2}补偿',
  '补偿[金费]?已?经?(?:包含|包括|含|计入)[在于]?~(?:工资|薪)|(?:工资|薪[资酬]?)中?已(?:包含|包括|含)~补偿|无偿',
);
const NON_COMPETE_TOPIC =
  /竞业|禁业|竞争(?:对手|关系|企业|公司|单位|性)|同行|同类|同业|竞品|(?:[本该]|同一|相关)行业|(?:相同|相似|类似)的?(?:业务|行业|工作|岗位)/;
const AFTER_LEAVING = /离职|离开|辞职|解除|终止|期满/;

function listDurations(sentences, phrases) {
  return listStatements(sentences, phrases).map(({ groups, quote }) => ({
    value: toMonths(groups),
    quote,
  }));
}

function findDuration(sentences, phrases) {
  return listDurations(sentences, phrases)[0];
}

function findTermType(sentences, hasTermMonths) {
  if (listStatements(sentences, PART_TIME_PHRASES).length > 0) return 'part_time';
  if (hasTermMonths) return 'fixed';
  if (sentences.some(({ text }) => text.includes('无固定期限'))) return 'open_ended';
  return listStatements(sentences, TASK_BASED_PHRASES).length > 0 ? 'task_based' : undefined;
}

/** Reads the contract term and the probation as `{ [field]: { value, quote } }`. */
export function readContractTerms(sentences) {
  const termSentences = sentences.filter(
    ({ text }) => !/竞业|服务期|保密期/.test(text.split(',')[0]),
  );
  // A sentence about which term allows which probation states the law, not this job's terms.
  const probationSentences = sentences.filter(
    ({ text }) => !/(?:[年月]以上|不满\d)[^,]{0,24}的,/.test(text),
  );
  const probationMonths = findDuration(probationSentences, PROBATION_PHRASES);
  // Of several terms, the one stated with the probation applies to it.
  const termMonths =
    findDuration(
      termSentences.filter(({ quote }) => quote === probationMonths?.quote),
      TERM_PHRASES,
    ) ?? findDuration(termSentences, TERM_PHRASES);
  const employmentSentences = sentences.filter(({ text }) => !/不得约定试用期/.test(text));
  return {
    termMonths,
    termType: { value: findTermType(employmentSentences, Boolean(termMonths)) },
    isDispatch: { value: listStatements(sentences, DISPATCH_PHRASES).length > 0 },
    probationMonths,
  };
}

/** Returns the sentences about a non-compete, each with the two that follow it. */
function listNonCompeteSentences(sentences) {
  return sentences.filter((_, index) =>
    sentences
      .slice(Math.max(0, index - 2), index + 1)
      .some(({ text }) => NON_COMPETE_TOPIC.test(text)),
  );
}

function findNonCompeteMonths(sentences) {
  const [lifelong] = listStatements(sentences, LIFELONG_NON_COMPETE_PHRASES);
  if (lifelong) return { value: Infinity, quote: lifelong.quote };
  const afterLeaving = sentences.filter(
    ({ text }) => AFTER_LEAVING.test(text) || !/在职|任职期|合同期[内间]/.test(text),
  );
  const [undated] = listStatements(afterLeaving, UNDATED_NON_COMPETE_PHRASES);
  // Any positive length puts an undated restriction under the compensation rule.
  return (
    findLargest(listDurations(afterLeaving, NON_COMPETE_PHRASES)) ??
    (undated && { value: 1, quote: undated.quote })
  );
}

/** Reads the restriction after leaving. One that applies only during employment needs no pay. */
export function readNonCompeteTerms(sentences) {
  const relevantSentences = listNonCompeteSentences(sentences);
  const nonCompeteMonths = findNonCompeteMonths(relevantSentences);
  if (!nonCompeteMonths) return {};
  const refusalSentences = relevantSentences.filter(
    ({ text }) =>
      !/违反|违约|[在任]职期间[^,]{0,20}竞业|解除竞业|不启动|无需履行|辞退|过失/.test(text),
  );
  const [refusal] = listStatements(refusalSentences, NO_COMPENSATION_PHRASES);
  const isCompensated =
    !refusal &&
    relevantSentences.some(({ text }) => /补偿|[按每]月[^,]{0,16}(?:支付|发放|给)/.test(text));
  const quote = (refusal ?? nonCompeteMonths).quote;
  return {
    nonCompeteMonths,
    nonCompeteCompensationFen: isCompensated ? undefined : { value: 0, quote },
  };
}
