import { DAYS_PER_MONTH } from './normalize-dates.js';

const DENIAL =
  '不[得会应予再准需用必设搞因以向对收]|不能|不可|不允许|不存在|不实行|不采用|不执行|不要求|不强制|不限制|不涉及|不提倡|不属于|不视为|不作为|不安排|不约定|不承担|不构成|不是|[并而]非' +
  '|[无毋][需须权]|禁止|严禁|杜绝|拒绝|没有|[绝决从]不|[请切]勿|反对|告别';
// Before a phrase, any negative denies it, except one that belongs to a condition or a comparison.
const DENIED_PREFIX_PATTERN = new RegExp(
  `${DENIAL}|[免零0非](任何|另行|额外|被)?$|` +
    '不(?![满足论管分合达符少低超到同定休]|通过|胜任|转正)|无(?![论故]|固定|条件|理由)|未(?![满经获完达能按婚育来做干]|通过|到)',
);
const CONDITION_PATTERN = /(?:^|:)(?:如|若|除|经|因|凡|在)|(?:的|时|者|内|期间)$/;
const MAX_PREFIX_LENGTH = 50;

const MACROS = {
  EMPLOYER: '(?:甲方|公司|单位|企业|我司|本店|厂方|店方)',
  EMPLOYEE: '(?:乙方|员工|劳动者|职工|本人|个人|你|您)',
  DURATION:
    '(?<![\\d.])(?<count>\\d{1,3}(?:\\.\\d{1,2})?)个?(?:自然|工作)?(?<unit>周?年|月|周|星期|天|日)',
  NUMBER: '(?<![\\d.])(?<value>\\d{1,9}(?:\\.\\d{1,2})?)',
  // Words that may stand between a term's name and its value.
  LINK: '(?:[为是共计定暂设自从起止即约由的按将:(),]|后的?前|期限|时间|时长|约定|最长|一般|统一|长达|原则上|首次|固定|入职|报到|用工|之日|某日|开始|计算){0,10}',
  '~': `(?:(?!${DENIAL})[^,]){0,14}?`,
  '…': `(?:(?!${DENIAL}).){0,36}?`,
};
const MACRO_PATTERN = new RegExp(Object.keys(MACROS).join('|'), 'g');

/**
 * Defines the alternatives of a phrase. Besides the names in `MACROS`, `~` is a short gap inside
 * a clause and `…` a longer gap across clauses. Neither crosses a denial, and both are bounded, so
 * matching is linear in the length of the text. The first use compiles them, not the app's launch.
 */
export function definePhrases(...sources) {
  const compileSource = (source) =>
    new RegExp(
      source.replace(MACRO_PATTERN, (name) => MACROS[name]),
      'g',
    );
  let patterns;
  return { getPatterns: () => (patterns ??= sources.map(compileSource)) };
}

function isDenied(text, index) {
  const prefix = text.slice(Math.max(0, index - MAX_PREFIX_LENGTH), index);
  return DENIED_PREFIX_PATTERN.test(prefix.split(/[,:()]|但|否则/).at(-1));
}

/** Returns the matches of `phrases` in `text` that their own clause does not deny. */
function listAssertions(text, phrases) {
  // `search` is much cheaper than `matchAll`, which copies its pattern, and most phrases are absent.
  return phrases
    .getPatterns()
    .filter((phrase) => text.search(phrase) >= 0)
    .flatMap((phrase) => [...text.matchAll(phrase)])
    .filter((match) => !isDenied(text, match.index));
}

/** True when any of `phrases` occurs in `text`, denied or not. */
function mentionsPhrase(text, phrases) {
  return phrases.getPatterns().some((phrase) => text.search(phrase) >= 0);
}

/** Returns the clauses that `match` spans, with the conditions that directly precede them. */
function getClause(text, match) {
  const earlierClauses = text.slice(0, match.index).split(',');
  const start = [earlierClauses.pop()];
  while (CONDITION_PATTERN.test(earlierClauses.at(-1) ?? '')) start.unshift(earlierClauses.pop());
  const [end] = text.slice(match.index + match[0].length).split(',');
  return start.join() + match[0] + end;
}

/** Returns the sentence with `groups` and `clause` for each assertion of `phrases`, in order. */
export function listStatements(sentences, phrases) {
  return sentences.flatMap((sentence) =>
    listAssertions(sentence.text, phrases).map((match) => ({
      ...sentence,
      groups: match.groups,
      clause: getClause(sentence.text, match),
    })),
  );
}

/** Returns the one of `terms` (each `{ value, quote }` or undefined) with the largest value. */
export function findLargest(terms) {
  return terms
    .filter((term) => term?.value > 0)
    .sort((first, second) => second.value - first.value)[0];
}

/** Converts the groups of a DURATION. Days round to a quarter month, so 60 days are 2 months. */
export function toMonths({ count, unit }) {
  if (unit.endsWith('年')) return count * 12;
  if (unit === '月') return Number(count);
  const days = ['周', '星期'].includes(unit) ? count * 7 : Number(count);
  return Math.max(0.25, Math.round((days / DAYS_PER_MONTH) * 4) / 4);
}

export function toDays({ count, unit }) {
  return ['天', '日'].includes(unit) ? Number(count) : toMonths({ count, unit }) * 30;
}

const RESTATEMENT_PHRASES = definePhrases(
  '(?:乙方|劳动者)(?:拒绝|不与)[^,]{0,12}合同的|责令|诈骗|骗局|骗子|冒充|谨防|警惕|举报|(属于?|[系是为])违法|(约定|条款|承诺|协议|声明)[^,]{0,4}无效',
  '(?<![向给,]|未经|违反|遵守)EMPLOYER(如果?|若)?(未依法|未按|未及时|未足额|未与|未为|违法|违反|逾期|拖欠|克扣|强迫|强令|以暴力|自用工)[^,]{0,40}(的|,)',
  '(如果?|若|因)EMPLOYER(未|不|违)',
  '的,EMPLOYEE(可以?|有权)[^,]{0,8}(解除|投诉|拒绝|仲裁|要求|请求)',
);
const PROTECTIVE_LEAD_IN_PHRASES = definePhrases(
  'EMPLOYER[^,]{0,4}(不得|不会|禁止)',
  'EMPLOYEE(可以?|有权)[^,]{0,8}(解除|拒绝|投诉)',
  '无效',
);

/** True for a warning against fraud, or a clause that gives the employee a remedy for a breach. */
export function isLawRestatement({ text, leadIn }) {
  return (
    mentionsPhrase(text, RESTATEMENT_PHRASES) || mentionsPhrase(leadIn, PROTECTIVE_LEAD_IN_PHRASES)
  );
}
