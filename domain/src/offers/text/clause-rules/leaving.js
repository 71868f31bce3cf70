import { definePhrases, toDays, toMonths } from '../match.js';
import { DISMISS, listPhraseOrders, createRefusalPattern, RESIGN } from './vocabulary.js';

const FAMILY = '(?:结婚|怀孕|生育|生子|生孩子|生小孩|要孩子|婚育|备孕)';
const APPROVAL = '(?:批准|同意|审批|许可)';
const TARGET = '(?:业绩|指标|任务|目标|kpi|销售额|考核|开单)';
const INJURY = '(?:工伤|伤亡|受伤|负伤|事故|伤害|职业病|伤残|意外|猝死|生死|人身安全)';
const DISCLAIM = `(?:概不负责|免责|${createRefusalPattern('(?:承担|负|赔)')})`;
const PROBATION_NOTICE_DAYS = 3;

const SERVICE_PERIOD_BENEFIT =
  /(?<!入职|岗前|上岗)培训|落户|户口|住房(?!公积金)|购房|安家费|签[字约][费奖]|特殊待遇/;
const LAWFUL_PENALTY_TOPIC = new RegExp(
  `${SERVICE_PERIOD_BENEFIT.source}|竞业|竞争|保密|秘密|泄[露密]|约定服务期`,
);

function isLawfulPenalty({ text, clause, previousText }) {
  const context = previousText + text;
  if (LAWFUL_PENALTY_TOPIC.test(clause) || /违反服务期|服务期约定/.test(clause)) return true;
  // A service period is lawful only in return for funded training or a special benefit.
  if (/服务期/.test(context) && SERVICE_PERIOD_BENEFIT.test(context)) return true;
  const refersBack = /上述|前款|本条|该|此|违反|违者|违约的|否则/.test(text);
  const isForLeaving = new RegExp(RESIGN).test(clause);
  return isForLeaving
    ? SERVICE_PERIOD_BENEFIT.test(text)
    : LAWFUL_PENALTY_TOPIC.test(refersBack ? context : text);
}

function isNoticeTooLong(groups, { text, clause }) {
  const subject = clause
    .slice(0, clause.indexOf(`提前${groups.count}`))
    .split(/转正|正式|试用期[满后]/)
    .at(-1);
  const isProbation = /试用期/.test(subject) && !/提前3[天日]|3个工作日/.test(text);
  return isProbation ? toDays(groups) > PROBATION_NOTICE_DAYS : toMonths(groups) > 1;
}

export const LEAVING_RULES = [
  {
    code: 'unlawful_penalty',
    phrases: definePhrases(
      '(?:支付|赔偿|赔付|承担|缴纳|交|扣除?|收取|付)~违约金|违约金(?:人民币|[为共计是:]){0,3}\\d',
      `(?:提前|擅自|单方|中途|[未不][做干]?满[^,]{0,6}|期内|年内|到期前)(?:提出|主动)?${RESIGN}…(?:赔偿|赔付|罚款|支付|扣除|罚|赔)(?:EMPLOYER)?\\d`,
    ),
    exception:
      /(?<![向给偿付])(?:甲方|公司|我司)(?:应当?|须|将|需|愿意?)?(?:支付|承担|赔偿)[^,]{0,12}违约金|向(?:乙方|你|您|员工)支付|原单位|前雇主/,
    isViolation: (_, sentence) => !isLawfulPenalty(sentence),
  },
  {
    code: 'non_compete_overbroad',
    phrases: definePhrases(
      ...listPhraseOrders(
        '(?:(?:所有|全体|全部|任何|每[位名])(?:员工|岗位|人员)|全员|不分(?:岗位|职级))',
        '竞业',
      ),
      '(?:所有|全体|全部)(?:员工|岗位|人员)[^,]{0,6}离职后[^,]{0,16}(?:同行|竞争|同类)',
      '(?:无论|不论|不管)[^,]{0,12}(?:秘密|涉密|岗位|职级).{0,30}竞业|竞业.{0,30}(?:无论|不论|不管)[^,]{0,12}(?:秘密|涉密|岗位)',
      '(?:不|未|不会)(?:接触|涉及|掌握|知悉)[^,]{0,8}(?:秘密|机密).{0,30}(?:竞业|同行|竞争)',
      '(?:离职|竞业).{0,40}(?:(?:任何|所有|一切)(?:行业|工作)|全球|全世界|任何[^,竞同]{0,6}(?:公司|企业|单位)(?:工作|任职|就职))',
    ),
    exception:
      /(?:不|无需|无须)(?:适用|承担|签|约定|负有?|受)[^,]{0,4}竞业|竞争关系的任何|并非|不是|不适用|[仅只限](?:适用)?于/,
  },
  {
    code: 'marriage_or_pregnancy_restriction',
    phrases: definePhrases(
      `(?:不得|不能|不准|不许|禁止|不可以?|不允许|(?:承诺|保证|同意)[^,]{0,12}[不无]|年内[不无])[^,因以限对安在]{0,6}${FAMILY}`,
      `${FAMILY}[^,假]{0,6}?,?~(?:${DISMISS}|取消录用|不予转正|不符合录用条件|降薪|违约|违纪)`,
      `${FAMILY}~(?:须|需|必须|应)~(?:${APPROVAL}|排队)`,
      `(?:满\\d年|转正)后?,?方?[可能]${FAMILY}`,
    ),
    exception: /(?:不得|不会|不能|不)(?:因|以|限制|规定|依照|依据)|顺延|续延|生育保险|产假/,
  },
  {
    code: 'resignation_restricted',
    phrases: definePhrases(
      `${RESIGN}[^,]{0,6}?,?[^,甲]{0,8}?提前DURATION`,
      '提前DURATION[^,]{0,16}?,?[^,]{0,6}(?:辞职|离职|辞工|辞呈)',
      'EMPLOYEE[^,甲]{0,4}提前DURATION[^,]{0,16}?,?[^,]{0,6}解除',
      '(?:辞职|离职)(?:通知|预告)期LINKDURATION',
    ),
    exception: /^(?:甲方|公司)[^,乙员]{0,14}(?:解除|提前)|脱密|通知(?:乙方|你|您)/,
    isViolation: isNoticeTooLong,
  },
  {
    code: 'resignation_restricted',
    phrases: definePhrases(
      `(?:辞职|离职|辞工)(?!手续|证明|交接|后)…(?:(?<![无不毋])[须需应]|(?<!未)经|获得?|征得)[^,]{0,16}${APPROVAL}`,
      `(?:未经|未获)[^,]{0,8}${APPROVAL}[^,]{0,2}?,?[^,]{0,4}不[得能可](?:擅自|单方面?|提前)?(?:辞职|离职|解除)|${APPROVAL}后?,?[方才][可能](?:辞职|离职)`,
      '(?:期内|年内|期间|旺季)[^,]{0,4}?,?(?:EMPLOYEE)?不(?:得|能|准|允许|可以?)(?:主动|提出|提前|申请){0,2}(?:辞职|离职)',
    ),
    exception: /协商一致|提前离[岗开]|无[需须][^,]{0,6}(?:批准|同意|审批)/,
  },
  {
    code: 'extra_termination_ground',
    phrases: definePhrases(
      `末[位尾]淘汰|(?:末[位尾名]|垫底|倒数|最后[一1\\d]{1,2}[名位%]|排名(?:最|靠)后|后\\d{1,2}%)…${DISMISS}`,
      `${TARGET}[^,]{0,8}?(?:不达标|未达|未完成|不合格|为[零0])…(?:自动|即行?|自行|立即|直接|视为|予以|一律|有权|可)~${DISMISS}`,
      `(?:未完成|未达到?|完不成|没有?完成|未能完成)[^,]{0,10}${TARGET}…${DISMISS}|(?:没有?|未|[零0])(?:开单|出单|业绩)…${DISMISS}`,
      '(?:绩效|考核|评级|排名)…淘汰',
      '(?:合同|劳动关系)(?:即|将)?(?:自动|自行|即行|即告|立即)(?:终止|解除)',
      'EMPLOYER(?:可以?|有权)[^,]{0,10}随时(?:单方面?)?(?:终止|解除|辞退)',
    ),
    exception:
      /期满|届满|到期|退休|录用条件|胜任|培训或|调岗|严重|四十四条|44条|三十九条|39条|以完成|任务完成/,
    clauseException: /试用|养老|死亡|破产|吊销|法定|依法|虚假|刑事|培训/,
    isViolation: (_, { text, leadIn }) => !/随时/.test(text) || !/下列|之一/.test(text + leadIn),
  },
  {
    code: 'liability_waiver',
    phrases: definePhrases(
      `${INJURY}.{0,24}?(?:自负|自理|自担|概不负责|(?:自行|自己|本人|个人)(?:承担|负责)|与EMPLOYER无关|EMPLOYER(?:一律|均|概|对此){0,2}${DISCLAIM})`,
      `EMPLOYER[^,]{0,8}${INJURY}[^,]{0,6}${DISCLAIM}|EMPLOYER(?:对[^,]{0,10})?(?:${DISCLAIM}|免除)[^,]{0,10}(?:${INJURY}|法定责任)`,
      `放弃~(?:工伤|仲裁|诉讼|起诉|索赔|经济补偿)|EMPLOYEE(?:不得|承诺不|保证不)[^,]{0,10}(?:仲裁|诉讼|起诉|工伤认定)`,
      `(?:无论|不论|不管|任何)[^,]{0,4}(?:原因|情形|情况).{0,16}${createRefusalPattern('(?:支付|给予?)')}(?:任何)?(?:经济补偿|赔偿)`,
    ),
    exception: /非因?工|私[人自]|醉酒|吸毒|自残|故意犯罪|(?:不得|不会)[^,]{0,10}(?:约定|要求|免除)/,
  },
];
