import { toDays } from '../match.js';

const REGISTRATION_DAYS = 31;

export const DISMISS = '(?:辞退|解除|解聘|开除|终止|劝退|解雇|淘汰|清退|离职|走人|辞职|解约)';
export const RESIGN = '(?:辞职|离职|解除(?:本|劳动){0,2}(?:合同|关系)|辞工|解约|跳槽|离开公司)';
export const AFTER_PROBATION =
  '(?:转正(?:之?后|以后|当月|次月|起|之日|时|方|才|再)|试用期?(?:届?满|结束|[过之以]?后|(?:考核|评估)?(?:通过|合格))|(?:通过|过了?)试用期?|正式录用后|(?:转|成)为正式员工)';
export const AFTER_SERVICE =
  '(?:(?:入职|工作|在职|到岗|上班|试用|做|干|满)满?DURATION(?:[之以]?后|起|,|方|才|再|的|可)|第(?<ordinal>[2-9]|1\\d)个月(?:起|开始)?)';

/** A refusal of `verbs`, with its adverbs and its object: 暂不为乙方统一缴纳. */
export function createRefusalPattern(verbs) {
  const adverbs = '(?:再|予以?|会|另行?|额外|单独|统一|负责|需要?|须|用|要求|必){0,3}';
  return `(?:不|无[需须权])${adverbs}(?:[为给替向与和][^,]{0,5}?)?${adverbs}${verbs}`;
}

/** The two orders of two phrases within a sentence. */
export function listPhraseOrders(first, second) {
  return [`${first}…${second}`, `${second}…${first}`];
}

/** The contract and the insurances are due within a month. A phrase without a duration is late. */
export function isPastFirstMonth(groups) {
  if (groups?.ordinal) return groups.ordinal > 2;
  return !groups?.count || toDays(groups) > REGISTRATION_DAYS;
}
