import { definePhrases } from '../match.js';
import { createRefusalPattern } from './vocabulary.js';

const OVERTIME_PAY = '加班(?:费|工资|报酬|补贴|薪[资酬])';
const PAY = '(?:支付|计发?|计算|发放?|给予?|付|算|享[受有]|主张|索要|要求|设|提供|核算)';
const WAGE = '(?<!绩效|奖金|提成|年终)(?:工资|薪[资酬水]|报酬)';
const LONG_PERIOD =
  '(?:[按每]?季度?|按年|每?半年|每?[2-9]个月|隔月|年[底终末]|每年|(?:项目|工程)(?:结束|完成|完工|竣工|回款|验收)后)';
const GOODS =
  '(?:实物|产品|商品|货物|(?:购物|消费|代金|提货|充值|储值)[卡券]|股权|积分|虚拟币|有价证券)';
const HOLIDAY = '节假日|休假日|法定假|国庆|春节';
const REST_DAY = '休息日|周末|双休日|周[六日]';
const MAX_OVERTIME_HOURS = { 月: 36, 周: 9, 天: 3, 日: 3, 晚: 3 };
const MIN_MONTHLY_REST_DAYS = 4;

function getMinOvertimePercent(day) {
  if (new RegExp(HOLIDAY).test(day)) return 300;
  return new RegExp(REST_DAY).test(day) ? 200 : 150;
}

export const WORK_RULES = [
  {
    code: 'overtime_excessive',
    phrases: definePhrases(
      '(?<period>[天日月周晚])均?[^,\\d]{0,8}(?:加班|延长)[^,\\d]{0,10}(?:\\d{1,2}[-至到\\x7e])?NUMBER小时',
      '(?:加班|延长)[^,\\d]{0,8}每个?(?<period>[天日月周])[^,\\d]{0,8}NUMBER小时',
      '加班.{0,20},每(?<period>月)[^,\\d工]{0,8}NUMBER小时',
      '加班[^,\\d]{0,8}NUMBER小时/(?<period>[天日月周])',
      '每(?<period>[天日月周])[^,\\d]{0,8}NUMBER小时(?:以上|左右)?的?加班',
    ),
    exception: /休息日加班|周末加班|[调补]休1天/,
    isViolation: ({ period, value }) => value > MAX_OVERTIME_HOURS[period],
  },
  {
    code: 'no_rest_day',
    phrases: definePhrases(
      '(?<!午|中午)无休(?![息假])|(?:无|没有|不设|不安排|取消)(?:每周|任何|周末)?休息(?:日(?!加班)|$|,)|(?:每周|周末|全月|整月)均?不休',
      '(?:每?月|每个月)(?:仅|只|可|能|有|固定|安排|轮|公|排){0,3}休息?假?NUMBER[天日]',
      '每个?月(?:仅|只|有){0,2}NUMBER[天日个]的?休息',
      '(?:每?[2-4]周|每0\\.5个月)(?:仅|只|安排)?休息?1[天日次]|连续(?:工作|上班)(?:[1-9]\\d|[7-9])天[^,]{0,2},?休',
      '每个?月(?:须|需)?(?:工作|出勤|上班)(?:28|29|30|31)天',
    ),
    exception: /营业|热线|轮休|轮班/,
    clauseException: /年假|带薪|额外/,
    isViolation: (groups) => !groups?.value || groups.value < MIN_MONTHLY_REST_DAYS,
  },
  {
    code: 'overtime_unpaid',
    phrases: definePhrases(
      `(?:无|没有|放弃|${createRefusalPattern(PAY)}|不得[^,]{0,5}(?:主张|要求|索要))(?:任何|额外的?|支付|主张|索要){0,2}${OVERTIME_PAY}`,
      `${OVERTIME_PAY}(?::无|[^,]{0,4}${createRefusalPattern(PAY)}|均?已?经?(?:包含|包括|含|计入)[在于]?~(?:工资|薪))`,
      `(?:工资|薪[资酬]?|报酬)[^,]{0,14}?,?(?:已经?(?:包含|包括|含|涵盖)|(?:包含|包括|含)(?:全部|所有|一切))[^,]{0,8}${OVERTIME_PAY}(?!\\d)`,
      `(?:无偿|义务|无薪|免费)加班|加班[^,]{0,10}?,?(?:EMPLOYER)?(?:一律|均)?(?:无薪|无偿|不计[薪酬]|[无没]有?(?:额外)?(?:工资|报酬|补偿|补贴)|${createRefusalPattern(`${PAY}?(?:任何|额外){0,2}(?:报酬|工资|费用|薪|补偿)`)})`,
      '加班~(?:按|照)(?:正常|平时|平日|原|基本)(?:工资|时薪|日薪)(?:标准)?(?:计|发|支付|结算)',
      '(?:节假日|工作日|平时|所有)加班[^,]{0,4}(?:一律|只|仅|均)[^,]{0,4}[调补]休|加班(?:一律|只|仅)[^,]{0,4}[调补]休',
    ),
    exception:
      /未经[^,]{0,8}(?:批准|审批|同意|安排)|不定时|(?:休息日|周末)加班[^,不]{0,8}[调补]休|已安排[调补]休|[调补]休的,/,
  },
  {
    code: 'overtime_unpaid',
    phrases: definePhrases(
      `(?<day>${HOLIDAY}|${REST_DAY}|工作日|平时|平日|延长|延时|加班)(?:(?!${HOLIDAY}|${REST_DAY}|奖)[^%倍]){0,32}?NUMBER(?<unit>%|倍)`,
    ),
    exception: /基数/,
    clauseException: /分别|额外|另|试用|全额/,
    isViolation({ day, value, unit }, { text }) {
      const percent = unit === '倍' ? value * 100 : Number(value);
      const isAboutOvertime = /加班|延长|上班|出勤|值班|安排[^,]{0,6}工作/.test(text);
      return isAboutOvertime && percent >= 100 && percent < getMinOvertimePercent(day);
    },
  },
  {
    code: 'pay_irregular',
    phrases: definePhrases(
      `${WAGE}[^,奖绩提]{0,8}?${LONG_PERIOD}[^,奖绩提调]{0,5}(?:发放?|支付|结算?|结清)`,
      `${LONG_PERIOD}(?:统一|1次性)?(?:发放?|支付|结算?)(?:1次)?EMPLOYEE?的?(?:工资|薪|报酬)|[季年]结(?!束|算)`,
      `(?:发薪|(?:工资|薪[资酬])(?:发放|支付|结算))(?:周期|频率|方式)[为是:]{1,2}${LONG_PERIOD}`,
      `${WAGE}~[以用]~${GOODS}~(?:发放|支付|抵|代替|形式)`,
      `${GOODS}~(?:抵|代替|替代)~(?:工资|薪)|只发~生活费|生活费…${LONG_PERIOD}~(?:发|结|支付)`,
    ),
    clauseException: /绩效|奖金|提成|年终奖|13薪/,
  },
];
