import { compilePhrases, listStatements } from './match.js';
import { sumBy } from '../../core/money.js';

const AMOUNT_PATTERN =
  /(?<![\d.a-z-]|\d:)(\d{1,7}(?:\.\d{1,2})?)(?:元?[-~至到]\d{1,7})?(?![\d.:%个年天日号人名次倍薪分周岁]|月(?!薪)|小时)(元?)/g;
const PHASE_PATTERN = /(试用期?(?:满|后|结束|通过|合格|考核)|通过试用|转正|正式)|试用/g;
const MAX_LABEL_LENGTH = 24;

// The last of these words before an amount says what the amount is.
const KIND_PATTERN = new RegExp(
  [
    '(?<excluded>加班(?:费|工资|补贴)|(?:夜班|中班|高温|低温|有毒有害|井下)(?:津贴|补贴|补助|费))',
    '(?<base>基本月?(?:工资|薪[资酬]?)|基础(?:工资|薪资)|底薪)',
    '(?<component>(?:绩效|岗位|职务|技能|工龄|浮动|考核)(?:工资|奖金?|津贴|薪[资酬]?|补贴)|绩效|提成|全勤奖?)',
    '(?<other>最低工资(?:标准)?|(?:病假|待岗|年终|平均)工资|补贴|津贴|补助|[餐房车饭话]补|奖|费|[押约偿证积]金|罚|扣|基数|补偿|赔|社保|福利|报销|股|电话|编号|满|业绩|销售额|预支)',
    '(?<annual>年薪|年度?总?(?:收入|薪酬|工资|包))',
    '(?<total>[月时日]薪|工资|薪[资酬水金]|报酬|待遇|收入|税前|税后|到手)',
  ].join('|'),
  'g',
);

const PERCENT_PHRASES = compilePhrases(
  '试用(?!期?(?:满|后|结束))[^%]{0,36}?(?<cut>下浮|下调|减少|降低|扣除?|少发?|(?<!不|不得)低)?NUMBER%',
);
const UNPAID_PROBATION_PHRASES = compilePhrases(
  '试[用工岗]期?[间内]?(?:\\d{1,2}个?[天月周])?,?(?:无薪|[无没]有?(?:工资|薪|报酬)|不(?:发放?|支付|计发?)(?:工资|薪|报酬))|无薪试[用工岗]',
);
const HALF_PAY_PHRASES = compilePhrases('试用(?!期?(?:满|后))~(?:工资|薪)~(?:减半|一半)');
const OTHER_PERCENT_TOPIC = /公积金|绩效|提成|奖金|加班|补偿|社保|完成率|合格率|指标|出勤|业绩/;

function readPeriod(label, suffix) {
  if (/时薪|每小时|小时(?:工资|计酬|报酬)/.test(label) || /^(?:\/|每|1)小?[时h]/.test(suffix))
    return 'hour';
  if (/日薪|日工资|每[天日]/.test(label) || /^(?:\/|每|1)[天日]/.test(suffix)) return 'day';
  if (/周薪|每周|每[件单次]/.test(label) || /^(?:\/|每)[周件单次课节]/.test(suffix)) return 'other';
  return /每年/.test(label) || /^(?:\/|每)年/.test(suffix) ? 'year' : 'month';
}

function readKind(label, suffix, hasWageTopic) {
  const lastWord = [...label.matchAll(KIND_PATTERN)].at(-1);
  const [nextWord] = suffix.replace(/^(?:\/月)?的?/, '').matchAll(KIND_PATTERN);
  const word = lastWord ?? (nextWord?.index === 0 ? nextWord : null);
  if (word) return Object.keys(word.groups).find((kind) => word.groups[kind]);
  const isBare = /^(?:试用期?[间内满]?|转正|正式|之?后|[为是:(则]|调整|每月|每小时){1,6}$/.test(
    label,
  );
  return isBare && (hasWageTopic || /试用|转正/.test(label)) ? 'total' : 'other';
}

/** Returns each amount of a sentence with its `kind`, `period` and whether it `isProbation`. */
function listAmounts({ text, quote }) {
  const hasWageTopic = /工资|薪|报酬|待遇/.test(text);
  const phases = [...text.matchAll(PHASE_PATTERN)];
  let labelStart = 0;
  return [...text.matchAll(AMOUNT_PATTERN)].flatMap((match) => {
    const end = match.index + match[0].length;
    const clauses = text
      .slice(Math.max(labelStart, match.index - MAX_LABEL_LENGTH), match.index)
      .split(',');
    const label = clauses.at(-1);
    const suffix = text.slice(end, end + 8);
    labelStart = end;
    const period = readPeriod(label, suffix);
    if (!match[2] && period !== 'hour' && Number(match[1]) < 500) return [];

    const phase = phases.filter(({ index }) => index < match.index).at(-1);
    const isProbation = /^(?:\/月)?\(试用期?\)/.test(suffix) || (Boolean(phase) && !phase[1]);
    const kind = readKind(label, suffix, hasWageTopic);
    const isIncluded = /(?<!不包?)(?:含|包括)|其中/.test(text.slice(0, match.index).slice(-40));
    const amountFen = Math.round(match[1] * 100);
    return [{ amountFen, kind, period, isProbation, isIncluded, quote, text }];
  });
}

function findAnnualWage(amounts) {
  const annual = amounts.find(
    ({ kind, period }) => kind === 'annual' || (kind === 'total' && period === 'year'),
  );
  if (!annual) return undefined;
  const paymentCount = Number(/(1[2-8])(?:薪|个月)/.exec(annual.text)?.[1] ?? 12);
  return {
    value: Math.round(annual.amountFen / paymentCount),
    quote: annual.quote,
    basis: /奖|绩效|包/.test(annual.text) ? 'package' : 'total',
  };
}

/** Returns a month's pay without the overtime and hazard allowances that it is said to include. */
function findMonthlyWage(amounts) {
  const monthly = amounts.filter(({ period }) => period === 'month');
  const listKind = (kind) => monthly.filter((amount) => amount.kind === kind);
  const sumAmounts = (items) => sumBy(items, ({ amountFen }) => amountFen);
  const [total] = listKind('total');
  const [base] = listKind('base');
  const baseFen = base?.amountFen;
  if (total) {
    const excludedFen = sumAmounts(listKind('excluded').filter(({ isIncluded }) => isIncluded));
    return { value: total.amountFen - excludedFen, quote: total.quote, basis: 'total', baseFen };
  }
  if (!base) return findAnnualWage(amounts);
  const componentFen = sumAmounts(listKind('component'));
  const basis = componentFen > 0 ? 'total' : 'base';
  return { value: baseFen + componentFen, quote: base.quote, basis, baseFen };
}

function findStatedPercent(sentences) {
  const [unpaid] = listStatements(sentences, UNPAID_PROBATION_PHRASES);
  if (unpaid) return { value: 0, quote: unpaid.quote };
  const [half] = listStatements(sentences, HALF_PAY_PHRASES);
  if (half) return { value: 50, quote: half.quote };
  const statement = listStatements(sentences, PERCENT_PHRASES).find(({ text, groups }) => {
    const clause = text.split(',').find((part) => part.includes(`${groups.value}%`));
    return !OTHER_PERCENT_TOPIC.test(clause) && /工资|薪|报酬|待遇|发|打|按/.test(clause);
  });
  if (!statement) return undefined;
  const { cut, value } = statement.groups;
  return { value: cut ? 100 - value : Number(value), quote: statement.quote };
}

/** Compares like with like: a base wage is not measured against a total, nor a total against a package. */
function comparePay(probationWage, regularWage) {
  if (!probationWage || !regularWage) return 100;
  if (regularWage.basis === 'package') return 100;
  if (probationWage.basis !== 'base') return (probationWage.value * 100) / regularWage.value;
  return regularWage.baseFen ? (probationWage.baseFen * 100) / regularWage.baseFen : 100;
}

/** Reads the regular, probation and hourly pay as `{ [field]: { value, quote } }`. */
export function readPayTerms(sentences) {
  const amounts = sentences.flatMap(listAmounts);
  const regularWage = findMonthlyWage(amounts.filter(({ isProbation }) => !isProbation));
  const probationWage = findMonthlyWage(amounts.filter(({ isProbation }) => isProbation));
  const statedPercent = findStatedPercent(sentences);
  const hourly = amounts.find(
    ({ kind, period }) => period === 'hour' && ['total', 'base'].includes(kind),
  );
  const derivedWage = statedPercent && {
    value:
      statedPercent.value === 0 ? 0 : Math.round((regularWage?.value * statedPercent.value) / 100),
    quote: statedPercent.quote,
  };
  return {
    monthlyWageFen: regularWage,
    probationWageFen: probationWage ?? derivedWage,
    probationPayPercent: statedPercent ?? { value: comparePay(probationWage, regularWage) },
    hourlyWageFen: hourly && { value: hourly.amountFen, quote: hourly.quote },
  };
}
