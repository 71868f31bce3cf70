import { definePhrases, findLargest, listStatements } from './match.js';
import { sumBy } from '../../core/money.js';
import { EMPLOYMENT_TERM_LIMITS } from '../check-terms.js';

// An offer that gives clock times and no break is read with the longest customary break.
const ASSUMED_BREAK_HOURS = 2;
const LABOR_LAW_WEEKLY_HOURS = 44;

const PERIOD_OF_DAY = '(上午|早上?|中午|下午|晚上?|次日|凌晨)?';
const TIME_RANGE_PATTERN = new RegExp(
  `${PERIOD_OF_DAY}(\\d{1,2}):(\\d\\d)(?:am)?(?:上班,?|[-~至到]{1,2}|(?=晚))${PERIOD_OF_DAY}(\\d{1,2}):(\\d\\d)`,
  'g',
);
const BREAK_LABEL_PATTERN = /午休|休息|[午用就晚]餐|吃饭/;
const BREAK_PHRASES = definePhrases(
  '(?:午休|休息|[午用就晚]餐|吃饭)(?:时间)?[为共各:]?NUMBER(?<unit>小时|分钟)',
  'NUMBER(?<unit>小时|分钟)的?(?:午休|休息|[午用就]餐)',
);
const HOURS_LINK =
  '(?:[的为是约需须应要共达:]|平均|正常|标准|实际|累计|工作|上班|在岗|出勤|工时|时间|时长|不少于|不低于|至少|(?<cap>不得?超过)){0,7}';
const DAILY_HOURS_PHRASES = definePhrases(
  `(?:每[天日班]|(?<![\\d息假])日均?|1天|单班)${HOURS_LINK}(?:\\d{1,2}[-至到\\x7e])?NUMBER小时`,
  'NUMBER小时(?:工作制|制|[两二2]班倒|/[天日]|1班)',
);
const WEEKLY_HOURS_PHRASES = definePhrases(`周${HOURS_LINK}NUMBER小时`, 'NUMBER小时/周');
const WORK_DAYS_PHRASES = definePhrases(
  '(?:每周|1周|每星期)(?:需|须|要)?(?:工作|上班|出勤|上)?:?NUMBER[天日]',
  'NUMBER天(?:工作制|制|/周|\\d{1,2}小时)',
);
const NAMED_WEEKS = [
  [7, '(?:周|星期)一[-至到\\x7e](?:周|星期)?[日天七]'],
  [5.5, '大小周|单双休|单双周'],
  [
    6,
    '单休|[做上][六6]休[一1]|(?:周|星期)一[-至到\\x7e](?:周|星期)?六|周休息?1[天日]|周六(?:正常|照常|固定|需要?)上班',
  ],
  [5, '双休|[做上][五5]休[二2]|(?:周|星期)一[-至到\\x7e](?:周|星期)?五|周休息?2[天日]'],
].map(([value, source]) => ({ value, phrases: definePhrases(source) }));
const SHORTHAND_PHRASES = definePhrases(
  '(?<![\\d.a-z-]|[路街号室座编尾])(?<start>[089]|10)(?<end>[09]|1[01])(?<days>[567])(?![\\d.元号室人-])',
);
const SPOKEN_RANGE_PATTERN = /[早朝]([七八九十7-9]|10)晚([五六七八九十5-9]|1[01])(?![\d:])/;
const SPOKEN_HOURS = { 五: 5, 六: 6, 七: 7, 八: 8, 九: 9, 十: 10 };
const APPROVED_SYSTEM_PHRASES = definePhrases(
  '(?<!未|未经|无需|尚未)(?:经|已|获|取得)[^,未]{0,24}(?:批准|审批|许可|批复).{0,30}(?:综合计算工时|综合工时|不定时)',
  '(?:综合计算工时|综合工时|不定时)[^未]{0,30}(?:已|经|获)[^,未]{0,20}(?:批准|审批|许可|批复)',
);
const SCHEDULE_TOPIC = /工作时[间段]|上班|作息|工时|班次|[白夜早晚]班|出勤|[单双]休|每[天日]|周一/;
const OTHER_TIME_TOPIC = /报到|面试|营业|咨询|热线|体检|开放|班车|食堂|弹性/;

function toHour(period, hour, minute) {
  const isAfternoon = /下午|晚/.test(period ?? '') && hour < 12;
  return Number(hour) + minute / 60 + (isAfternoon ? 12 : 0);
}

function listTimeRanges(text) {
  return [...text.matchAll(TIME_RANGE_PATTERN)].map((match) => {
    const start = toHour(...match.slice(1, 4));
    const end = toHour(...match.slice(4, 7));
    // An end before the start is on the 12-hour clock (9:00-6:00), or else on the next day.
    const wrapHours = end + 12 > start && match[4] !== '次日' ? 12 : 24;
    const label = text
      .slice(Math.max(0, match.index - 6), match.index)
      .split(',')
      .at(-1);
    const suffix = text
      .slice(match.index + match[0].length)
      .slice(0, 3)
      .split(/[,(]/)[0];
    const isBreak = BREAK_LABEL_PATTERN.test(label + suffix);
    return { start, hours: end > start ? end - start : end + wrapHours - start, isBreak };
  });
}

function measureSchedule(sentence) {
  const spoken = SPOKEN_RANGE_PATTERN.exec(sentence.text);
  const [start, end] = spoken?.slice(1).map((hour) => SPOKEN_HOURS[hour] ?? Number(hour)) ?? [];
  const ranges = spoken ? [{ start, hours: end + 12 - start }] : listTimeRanges(sentence.text);
  const [first, second] = ranges.filter(({ isBreak }) => !isBreak);
  if (!first) return undefined;
  const isSplitDay = second && first.hours <= 5 && second.start >= first.start + first.hours;
  if (isSplitDay) return first.hours + second.hours;

  const breakHours =
    sumBy(ranges, ({ isBreak, hours }) => (isBreak ? hours : 0)) ||
    sumBy(listStatements([sentence], BREAK_PHRASES), ({ groups }) =>
      groups.unit === '分钟' ? groups.value / 60 : Number(groups.value),
    );
  return first.hours - (breakHours || ASSUMED_BREAK_HOURS);
}

/** Reads a stated number of hours. A cap at or below `lawfulCap` restates the law. */
function findHours(sentences, phrases, lawfulCap) {
  const statement = listStatements(sentences, phrases).find(
    ({ groups }) => !(groups.cap && groups.value <= lawfulCap),
  );
  return statement && { value: Number(statement.groups.value), quote: statement.quote };
}

function findScheduledHours(sentences) {
  const schedules = sentences
    .filter(({ text }) => SCHEDULE_TOPIC.test(text) || SPOKEN_RANGE_PATTERN.test(text))
    .filter(({ text }) => !OTHER_TIME_TOPIC.test(text))
    .map((sentence) => ({ value: measureSchedule(sentence), quote: sentence.quote }));
  return findLargest(schedules);
}

function findWorkDays(sentences) {
  const workSentences = sentences.filter(({ text }) => !/营业|热线|轮休|排班|排休/.test(text));
  const [stated] = listStatements(workSentences, WORK_DAYS_PHRASES).filter(
    ({ groups }) => groups.value >= 4 && groups.value <= 7,
  );
  if (stated) return { value: Number(stated.groups.value), quote: stated.quote };
  return NAMED_WEEKS.flatMap(({ value, phrases }) =>
    listStatements(workSentences, phrases).map(({ quote }) => ({ value, quote })),
  )[0];
}

/** Reads 996, 007 and the like: the hour of starting, the hour of leaving and the days a week. */
function readShorthand(sentences) {
  const [statement] = listStatements(sentences, SHORTHAND_PHRASES).filter(
    ({ text }) =>
      /工作|上班|作息|工时|加班|实行|执行|接受|节奏|模式|[是为]996|^996/.test(text) &&
      !/地[点址]|电话/.test(text),
  );
  if (!statement) return {};
  const { groups, quote } = statement;
  const spanHours = groups.end === '0' ? 24 : Number(groups.end) + 12 - groups.start;
  return {
    dailyHours: { value: spanHours - ASSUMED_BREAK_HOURS, quote },
    weeklyWorkDays: { value: Number(groups.days), quote },
  };
}

/** Reads the working hours as `{ [field]: { value, quote } }`. */
export function readHoursTerms(sentences) {
  // An approval that the employer would have to obtain is not one that it holds.
  const approvalSentences = sentences.filter(({ text }) => !/未|没有|如需|的,应/.test(text));
  return {
    dailyHours: findLargest([
      findHours(sentences, DAILY_HOURS_PHRASES, EMPLOYMENT_TERM_LIMITS.dailyHours),
      findScheduledHours(sentences),
    ]),
    weeklyHours: findHours(sentences, WEEKLY_HOURS_PHRASES, LABOR_LAW_WEEKLY_HOURS),
    weeklyWorkDays: findWorkDays(sentences),
    hasApprovedHoursSystem: {
      value: listStatements(approvalSentences, APPROVED_SYSTEM_PHRASES).length > 0,
    },
    ...readShorthand(sentences),
  };
}
