import { definePhrases, listStatements } from './match.js';
import { sumAmounts } from '../../core/money.js';

const AMOUNT_PATTERN =
  /(?<![\d.a-z-]|\d:)(\d{1,7}(?:\.\d{1,2})?)(?:元?[-~至到]\d{1,7})?(?![\d.:%个年天日号人名次倍薪分周岁]|月(?!薪)|小时)(元?)/g;
const PHASE_PATTERN = /(试用期?(?:满|后|结束|通过|合格|考核)|通过试用|转正|正式|,[之此以]后)|试用/g;
// In 试用期3个月，月薪9000元 the wage may be the regular one.
const PROBATION_LENGTH_PATTERN = /^试用[^,\d]{0,6}[\d.]{1,4}个?月\)?,(?!期间)/;
const MAX_LABEL_LENGTH = 24;

// The last of these words before an amount says what the amount is.
const KIND_PATTERN = new RegExp(
  [
    '(?<excluded>加班(?:费|工资|补贴)|(?:夜班|中班|高温|低温|有毒有害|井下)(?:津贴|补贴|补助|费))',
    '(?<base>基本月?(?:工资|薪[资酬]?)|基础(?:工资|薪资)|底薪)',
    '(?<component>(?:绩效|岗位|职务|技能|工龄|浮动|考核)(?:工资|奖金?|津贴|薪[资酬]?|补贴)|绩效|提成|全勤奖?)',
    '(?<other>最低工资(?:标准)?|(?:病假|待岗|年终|平均)工资|补贴|津贴|补助|[餐房车饭话]补|奖|费|[押约偿证积]金|罚|扣|基数|补偿|赔|社保|福利|报销|股|电话|编号|满|业绩|销售额|预支|(?<!不)[少减]|(?:涨|增加|上调|提高)(?![至到为]))',
    '(?<annual>年薪|年度?总?(?:收入|薪酬|工资|包))',
    '(?<total>[月时日]薪[资酬水金]?|工资|薪[资酬水金]|报酬|待遇|收入|税前|税后|到手)',
  ].join('|'),
  'g',
);

const BARE_LABEL_PATTERN =
  /^(?:试用期?[间内满]?|转正|正式|之?后|期间|[为是:(则按]|调整|发放?|只|仅|支付|执行|标准|[每1]个?月|每小时){1,7}$/;
// What may stand between a word for the wage and its amount. 工资中扣留500元 is no wage.
const WAGE_LINK_PATTERN =
  /^(?:[为是按共计约定均即将会的在达有月:()=]|人民币|标准|合计|总额|金额|数额|[待薪]遇|水平|固定|暂|税[前后]|含税|每个?[月天日年]|每小时|计?发放?|支付|调整|[至到]|不[低少]于|试用期?[间内满]?|转正|正式|之?后|期间|正常工作时间|范围|区间){0,10}$/;
const WORK_DAYS_PER_MONTH = 21.75;

const REDUCTION_PHRASES = definePhrases('试用(?!期?(?:满|后))~(?:少发?|减少?|低|下调)NUMBER元');
const PERCENT_PHRASES = definePhrases(
  '(?:为|按照?)(?:转正|正式)[^,%\\d]{0,8}的NUMBER%',
  '试用(?!期?(?:满|后|结束))[^%]{0,36}?(?<cut>下浮|下调|减少|降低|扣除?|少发?|(?<!不|不得)低)?NUMBER%',
);
const UNPAID_PROBATION_PHRASES = definePhrases(
  '试[用工岗]期?[间内]?(?:\\d{1,2}个?[天月周])?,?(?:无薪|[无没]有?(?:工资|薪|报酬)|不(?:发放?|支付|计发?)(?:工资|薪|报酬))|无薪试[用工岗]',
);
const HALF_PAY_PHRASES = definePhrases('试用(?!期?(?:满|后))~(?:工资|薪)~(?:减半|一半)');
const OTHER_PERCENT_TOPIC =
  /公积金|绩效|提成|奖金|加班|补偿|社保|完成率|合格率|指标|出勤|业绩|占|最低工资|生活费|病假/;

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
  if (word) {
    const kind = Object.keys(word.groups).find((name) => word.groups[name]);
    const link = lastWord ? label.slice(word.index + word[0].length) : '';
    return ['total', 'base'].includes(kind) && !WAGE_LINK_PATTERN.test(link) ? 'other' : kind;
  }
  const isAboutWage = hasWageTopic || /试用|转正|每小时|1个月/.test(label);
  return isAboutWage && BARE_LABEL_PATTERN.test(label) ? 'total' : 'other';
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
    const isAmbiguous =
      isProbation && PROBATION_LENGTH_PATTERN.test(text.slice(phase?.index, match.index));
    const kind = readKind(label, suffix, hasWageTopic);
    const isIncluded = /(?<!不包?)(?:含|包括)|其中/.test(text.slice(0, match.index).slice(-40));
    const amountFen = Math.round(match[1] * 100);
    return [{ amountFen, kind, period, isProbation, isAmbiguous, isIncluded, quote, text }];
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

/** An intern's daily allowance is not a wage. */
function findDailyWage(amounts) {
  const daily = amounts.find(
    ({ kind, period, text }) => kind === 'total' && period === 'day' && !/实习|兼职/.test(text),
  );
  return (
    daily && {
      value: Math.round(daily.amountFen * WORK_DAYS_PER_MONTH),
      quote: daily.quote,
      basis: 'total',
    }
  );
}

/** Returns a month's pay without the overtime and hazard allowances that it is said to include. */
function findMonthlyWage(amounts) {
  const monthly = amounts.filter(({ period }) => period === 'month');
  const listKind = (kind) => monthly.filter((amount) => amount.kind === kind);
  const [total] = listKind('total');
  const [base] = listKind('base');
  const baseFen = base?.amountFen;
  if (total) {
    const excludedFen = sumAmounts(listKind('excluded').filter(({ isIncluded }) => isIncluded));
    return { value: total.amountFen - excludedFen, quote: total.quote, basis: 'total', baseFen };
  }
  if (!base) return findAnnualWage(amounts) ?? findDailyWage(amounts);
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
    return (
      !OTHER_PERCENT_TOPIC.test(clause) &&
      /工资|薪|报酬|待遇|发|打|按|试用期?[间内]?:?\d\d%/.test(clause)
    );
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

/** An ambiguous amount is the probation's only when the regular wage is stated elsewhere. */
function findWages(amounts) {
  const findWageWhere = (isMatch) => findMonthlyWage(amounts.filter(isMatch));
  const regularWage = findWageWhere(({ isProbation }) => !isProbation);
  const probationWage = findWageWhere(
    ({ isProbation, isAmbiguous }) => isProbation && !isAmbiguous,
  );
  const ambiguousWage = findWageWhere(({ isAmbiguous }) => isAmbiguous);
  return regularWage
    ? { regularWage, probationWage: probationWage ?? ambiguousWage }
    : { regularWage: ambiguousWage, probationWage };
}

/** Works the probation wage out from a stated percentage or reduction of the regular wage. */
function deriveProbationWage(sentences, regularWage, statedPercent) {
  if (statedPercent?.value === 0) return statedPercent;
  if (statedPercent) {
    return {
      ...statedPercent,
      value: Math.round((regularWage?.value * statedPercent.value) / 100),
    };
  }
  const [reduction] = listStatements(sentences, REDUCTION_PHRASES);
  return (
    reduction && {
      value: regularWage?.value - reduction.groups.value * 100,
      quote: reduction.quote,
    }
  );
}

/** Reads the regular, probation and hourly pay as `{ [field]: { value, quote } }`. */
export function readPayTerms(sentences) {
  const amounts = sentences.flatMap(listAmounts);
  const { regularWage, probationWage: statedWage } = findWages(amounts);
  const statedPercent = findStatedPercent(sentences);
  const probationWage = statedWage ?? deriveProbationWage(sentences, regularWage, statedPercent);
  const percent =
    statedPercent && !statedWage ? statedPercent.value : comparePay(probationWage, regularWage);
  const hourly = amounts.find(
    ({ kind, period }) => period === 'hour' && ['total', 'base'].includes(kind),
  );
  return {
    monthlyWageFen: regularWage,
    probationWageFen: probationWage,
    probationPayPercent: { value: Math.min(percent, statedPercent?.value ?? 100) },
    hourlyWageFen: hourly && { value: hourly.amountFen, quote: hourly.quote },
  };
}
