import { compilePhrases, toDays, toMonths } from './match.js';

// A clause rule flags a sentence that asserts one of its `phrases`, unless the sentence matches
// `exception` or `isViolation(groups, sentence)` clears the figure that the phrase captured.

const INSURANCE = '(?:社保|社会保险|[五三5]险|养老保险)';
const FUND = '公积金';
const ENROLL = '(?:缴纳?|缴存|交纳?|购买|买|办理|参加|上|提供|享受|享有)';
const REFUSE = `(?:不|暂不|不予|不再|无需|不用|不负责|不承担)(?:为|给|替)?EMPLOYEE?(?:统一|另行)?${ENROLL}`;
const AFTER_PROBATION =
  '(?:转正(?:之?后|以后|当月|次月|起|之日)|试用期?(?:满|结束|通过|合格|后)|通过试用期?|正式录用后|转为正式员工)';
const AFTER_SERVICE = '(?:入职|工作|在职|做|干|满)满?DURATION(?:[之以]?后|起|,|方|才|再|的)';
const FEE =
  '(?:押金|保证金|抵押金|风险金|担保金|诚意金|(?:服装|工装|工服|制服|培训|报名|建档|档案|工牌|资料|入职|管理|介绍|中介|手续|材料|设备|工本|上岗|办证|岗位)费)';
const DOCUMENT = '(?:身份证|毕业证|学位证|学历证|资格证|执业证|护照|证件|证书|驾驶证|户口本)';
const DISMISS = '(?:辞退|解除|解聘|开除|终止|劝退|解雇|淘汰|离职|走人|辞职)';
const OVERTIME_PAY = '(?:加班费|加班工资|加班报酬|加班补贴)';
const FAMILY = '(?:结婚|怀孕|生育|生子|生孩子|要孩子|婚育|备孕)';
const RESIGN = '(?:辞职|离职|解除(?:本|劳动){0,2}合同|辞工)';
const BY_EMPLOYER = /(?:甲方|公司|单位)(?:全额|统一)?(?:承担|报销|支付|出资|提供)|免费|报销/;

const isPastEnrollment = (groups) => !groups?.count || toDays(groups) > 31;

function listDelayPhrases(benefit) {
  return [
    `${AFTER_PROBATION}[^,\\d]{0,12}?,?[^,\\d]{0,6}?${ENROLL}[^,\\d]{0,7}${benefit}`,
    `${AFTER_SERVICE}~,?[^,\\d]{0,6}?${ENROLL}[^,\\d]{0,7}${benefit}`,
    `${benefit}[^,\\d]{0,10}?${AFTER_PROBATION}[^,\\d]{0,10}(?:${ENROLL}|开始|起)`,
    `${benefit}[^,\\d]{0,10}?${AFTER_SERVICE}[^,\\d]{0,8}(?:${ENROLL}|开始)`,
    `${AFTER_PROBATION}(?:即|可|才|方|再){0,2}有?${benefit}`,
  ];
}

const PROBATION_WITHOUT_INSURANCE = `试用期?[^,]{0,8}?,?(?:EMPLOYER)?(?:${REFUSE}|无|没有|不含)[^,]{0,6}${INSURANCE}`;
const ENROLLED_AT_START =
  /(?:入职|用工|报到)(?:之日|当[月天日]|即|起|首月)[^,]{0,16}(?:社保|社会保险|五险)|(?:继续|照常|同样|均)[^,]{0,4}(?:缴|享)|基数/;

export const CLAUSE_RULES = [
  {
    code: 'probation_repeated',
    phrases: compilePhrases(
      '(?:重新|再次|另行|第2次|2次|再|重复|新的)(?:约定|计算|设定|设置|设立|进入|开始|安排|设|执行|经过|进行|起算)?(?:\\d{1,2}个月的?)?试用',
      '试用期?~(?:重新(?:计算|起算|开始|约定)|再延长)',
      '(?:续签|续订|调岗|转岗|换岗|晋升)…(?:仍|还|也|需|须)~试用',
      '延长(?:\\d{1,2}个月的?)?试用期|试用期(?:可以?|将|自动|再|相应){0,2}延长',
    ),
  },
  {
    code: 'probation_outside_term',
    phrases: compilePhrases(
      '试用期[^,]{0,10}?,?(?:不|未)(?:计入|包含|包括|算|含|计算|纳入|在|属于)[^,]{0,8}(?:合同|聘用)',
      '合同[^,]{0,12}?,?\\(?不(?:含|包含|包括|计)[^,]{0,6}试用期',
      '试用期?(?:劳动)?(?:合同|协议)(?!期限?内)|试用期~合同期限?[之以]外',
      `合同期限?~${AFTER_PROBATION}~(?:起算|计算|开始)|${AFTER_PROBATION}~(?:起算|计算)~合同期`,
      '合同期限?(?:自|从)转正|合同(?:仅|只)(?:约定|包含|覆盖|适用于?)试用期',
    ),
    exception: /不成立/,
  },
  {
    code: 'probation_dismissal_at_will',
    phrases: compilePhrases(
      `试用.{0,16}?EMPLOYER[^,乙]{0,8}(?:随时|无条件|无理由|任意|无需[^,]{0,4}理由|不需[^,]{0,4}理由|以任何理由)[^,]{0,12}?,?~${DISMISS}`,
      `试用.{0,16}?EMPLOYER…${DISMISS}.{0,16}(?:无需|无须|不需要?|不必|不用|不)(?:说明|给出|提供|告知|任何){1,2}(?:理由|原因)`,
      '试用.{0,16}?(?:随时|无条件|无理由)(?:辞退|解雇|开除|解聘)|试用.{0,12}双方~随时~解除',
    ),
    exception: /录用条件|严重违|第?39条|三十九条|法定|(?:不得|不会|不能)(?:随时|无|任意|以任何)/,
  },
  {
    code: 'no_written_contract',
    phrases: compilePhrases(
      `${AFTER_PROBATION}[^,\\d]{0,10}?,?[^,\\d续]{0,10}?(?:签订?|签署|订立)[^,保竞]{0,8}合同`,
      `${AFTER_SERVICE}[^,续]{0,10}?(?:签订?|签署|订立)[^,保竞无]{0,6}合同`,
      '入职后?DURATION[之以]?内[^,续]{0,8}(?:签订?|签署|订立)[^,保竞]{0,6}合同',
      `合同[^,\\d]{0,6}?(?:${AFTER_PROBATION}|${AFTER_SERVICE})[^,续]{0,6}(?:签|订立)`,
      '(?:不|暂不|不再|无需|不用|不予)(?:与EMPLOYEE)?(?:另行)?(?:签订?|签署|订立)(?:任何|书面|正式|劳动|的){0,4}合同',
      '口头(?:约定|协议)(?:为准|即可)|[无没]有?(?:书面|劳动){1,2}合同',
    ),
    exception: /非全日制|小时工|视为(?:自动)?放弃|(?:拒绝?|逾期)不?签|(?:2倍|二倍)/,
    isViolation: isPastEnrollment,
  },
  {
    code: 'deposit_required',
    phrases: compilePhrases(
      `(?:缴纳?|交纳?|支付|收取?|扣除?|扣留|预付|预交|暂扣|提供|自付|承担)~${FEE}`,
      `${FEE}[为共计:(]{0,2}\\d{2,6}(?:元|$|,)|\\d元的?~(?:押金|保证金|风险金)`,
      `${FEE}~(?:从~工资~扣|离职~退|由EMPLOYEE(?:自行)?(?:承担|支付|缴)|自理)`,
      '[押压](?:\\d(?:\\.5)?个月|\\d{1,2}天|首月|第1个月)的?(?:工资|薪)|(?:提供|找)~(?:担保人|财产担保|经济担保)',
    ),
    exception: new RegExp(
      `服务期|专项|专业技术|违约金|(?:押金|保证金|费用?)[^,]{0,8}(?:${BY_EMPLOYER.source})|(?:${BY_EMPLOYER.source})[^,]{0,12}费|(?:押金|保证金):(?:无|不|免)`,
    ),
  },
  {
    code: 'documents_withheld',
    phrases: compilePhrases(
      `${DOCUMENT}(?!.{0,16}(?:复印|扫描)件[^原]{0,20}$)…(?:统一保管|代为保管|集中保管|代管|扣押|扣留|暂扣|抵押|质押|[押压]在|(?:EMPLOYER|人事部?|人力资源部|行政部)(?:统一)?(?:保管|保存|留存|收存)|(?:离职|期满)[^,]{0,3}(?:[归退返]还|领回|取回))`,
      `(?:扣押|扣留|暂扣|收缴|上交|保管|[押压]|留存|收存)~${DOCUMENT}(?!书?[的及和]?(?:复印|扫描|照片|号))`,
    ),
    exception:
      /(?:当场|当即|立即|当[天日]|[验对]后|即时)[^,]{0,3}[归退返]还|复印件[^,原]{0,8}(?:留存|保存|存档|保管)|(?:自行|本人|妥善)保管|留存复印件/,
  },
  {
    code: 'unlawful_penalty',
    phrases: compilePhrases(
      '(?:支付|赔偿|赔付|承担|缴纳|交|扣除?|收取)~违约金|违约金[为共计:]{0,2}\\d',
      `(?:提前|擅自|未满[^,]{0,6}|期内|年内)${RESIGN}…(?:赔偿|赔付|罚款|支付|罚|赔)(?:EMPLOYER)?\\d`,
    ),
    exception:
      /约定服务期|服务期约定|培训|竞业|保密|秘密|泄[露密]|(?<![向给])(?:甲方|公司|我司)(?:应当?|须|将|需|愿意?)?(?:向[^,]{1,3})?(?:支付|承担|赔偿)[^,]{0,12}违约金|落户|户口|住房|购房|安家费|签字费|特殊待遇|原单位|前雇主/,
    // 违反上述约定 and 服务期 take their subject from the sentence before.
    isViolation: (_, { text, previousText }) =>
      !(
        /服务期|上述|前款|本条|该|此|违反|违约的/.test(text) &&
        /培训|竞业|保密|秘密/.test(previousText)
      ),
  },
  {
    code: 'non_compete_overbroad',
    phrases: compilePhrases(
      '(?:所有|全体|全部|任何|每位)(?:员工|岗位|人员)…竞业|竞业…(?:所有|全体|全部)(?:员工|岗位|人员)|全员~竞业',
      '(?:无论|不论|不管)[^,]{0,12}(?:秘密|涉密|岗位).{0,24}竞业',
      '(?:不接触|不涉及|不掌握|不知悉|未接触)[^,]{0,8}(?:秘密|机密).{0,24}竞业',
      '(?:离职|竞业).{0,40}(?:任何行业|所有行业|任何工作|全球|全世界|任何(?:其他)?(?:公司|企业|单位)(?:工作|任职|就职))',
    ),
    exception: /(?:不|无需|无须)(?:适用|承担|签|约定|负有?|受)[^,]{0,4}竞业|竞争关系的任何/,
  },
  {
    code: 'social_insurance_delayed',
    phrases: compilePhrases(PROBATION_WITHOUT_INSURANCE, ...listDelayPhrases(INSURANCE)),
    exception: ENROLLED_AT_START,
    isViolation: isPastEnrollment,
  },
  {
    code: 'social_insurance_waived',
    phrases: compilePhrases(
      `(?:放弃|${REFUSE}|不要求[^,]{0,6}${ENROLL})[^,]{0,10}${INSURANCE}|(?:无|没有|不含|不包)${INSURANCE}(?!记录|转移)`,
      `${INSURANCE}~(?:折现|折算|折成|折合|现金|自理|自行(?:缴|购买|解决|承担|办理|参保)|自己(?:缴|交|买)|随工资发|计入工资|补贴形式|补贴的形式)`,
      `${INSURANCE}[^,]{0,4}(?::无|:不[缴交买]|全部由EMPLOYEE|由EMPLOYEE全额)`,
      `(?:代替|替代|抵作?|取代|换取)~${INSURANCE}|自行(?:缴纳|购买|解决|参加)~${INSURANCE}`,
      `(?:工资|薪[资酬]?)中?已(?:包含|含)~${INSURANCE}(?:补贴|补助)`,
    ),
    exception: /个人(?:应|需)?(?:缴纳?|承担|负担)?的?部分|非全日制|退休返聘|离职后|入职前/,
    // A refusal that covers only the probation is a delay.
    isViolation: (_, { text }) => !/试用期/.test(text) || /放弃|转正后也|均不/.test(text),
  },
  {
    code: 'housing_fund_missing',
    phrases: compilePhrases(
      `(?:放弃|${REFUSE}|无|没有|不含|不设|暂无)(?:[^,补]{0,6}[和及与、或])?(?:缴纳|缴存)?(?:住房)?${FUND}`,
      `(?:放弃|${REFUSE}|无|没有)[五5]险[一1]金|(?:[五5]险|社保)[无没]有?一?金`,
      `(?<!补充|补充住房)${FUND}(?::无|:?暂?不[缴交予提]|~(?:折现|自理|自行缴))`,
      ...listDelayPhrases(`(?<!补充|补充住房)(?:${FUND}|[五六]险一金)`),
    ),
    exception:
      /(?:入职|用工|报到)(?:之日|当[月天日]|即|起|首月)[^,]{0,20}(?:公积金|一金)|基数|非全日制/,
    isViolation: isPastEnrollment,
  },
  {
    code: 'housing_fund_missing',
    phrases: compilePhrases(
      `(?<!补充|补充住房)${FUND}[^%补]{0,20}?NUMBER%`,
      `NUMBER%的?(?:比例)?(?:缴纳|缴存)?(?:住房)?${FUND}`,
    ),
    isViolation: ({ value }) => value < 5,
  },
  {
    code: 'overtime_excessive',
    phrases: compilePhrases(
      '(?<period>[天日月周])均?[^,\\d]{0,8}(?:加班|延长)[^,\\d]{0,10}(?:\\d{1,2}[-至到\\x7e])?NUMBER小时',
      '(?:加班|延长)[^,\\d]{0,8}每(?<period>[天日月周])[^,\\d]{0,8}NUMBER小时',
      '加班.{0,20},每(?<period>月)[^,\\d工]{0,8}NUMBER小时',
    ),
    isViolation: ({ period, value }) => value > ({ 月: 36, 周: 9 }[period] ?? 3),
  },
  {
    code: 'no_rest_day',
    phrases: compilePhrases(
      '(?:全[年月周]|每周|周末|每月|旺季|期间)无休(?!息室)|(?:无|没有|不设|不安排|取消)(?:每周|任何|周末)?休息日(?!加班)|7[x×]24小时~(?:在岗|上班|工作)',
      '(?:每?月|每个月)(?:仅|只|可|固定|安排|轮|公){0,2}休息?假?NUMBER[天日]',
      '(?:每?[2-4]周|每0\\.5个月)(?:仅|只)?休息?1[天日]|连续(?:工作|上班)(?:[1-9]\\d|[7-9])天[^,]{0,2}休',
    ),
    exception: /营业|热线|年假|带薪|额外/,
    isViolation: (groups) => !groups?.value || groups.value < 4,
  },
  {
    code: 'overtime_unpaid',
    phrases: compilePhrases(
      `(?:无|没有|放弃|不(?:再|予|另行?|额外|单独){0,2}(?:支付|计发?|计算|发放?|给|付|算|享受|享有|主张|要求)?|不得(?:主张|要求|索要)|无权(?:主张|要求))(?:任何|额外的?)?${OVERTIME_PAY}`,
      `${OVERTIME_PAY}(?::无|~(?:不再|不另|不予|不计|不发|不支付))|${OVERTIME_PAY}已?经?(?:包含|含|计入)[在于]?~(?:工资|薪)`,
      `(?:工资|薪[资酬]?)[^,]{0,10}?,?(?:已经?(?:包含|包括|含)|(?:包含|含)(?:全部|所有|一切))[^,]{0,8}${OVERTIME_PAY}`,
      '(?:无偿|义务|无薪|免费)加班|加班[^,]{0,8}?,?(?:无薪|无偿|不计薪|不计酬|[无没]有?(?:工资|报酬|补偿|补贴)|不另?行?(?:支付|计|付)[^,]{0,2}(?:报酬|工资|费用|薪))',
      '加班~(?:按|照)(?:正常|平时|平日|原|基本)(?:工资|时薪|日薪)(?:标准)?(?:计|发|支付|结算)',
      '(?:节假日|工作日|平时|所有)加班[^,]{0,4}(?:一律|只|仅|均)[^,]{0,4}[调补]休|加班(?:一律|只|仅)[^,]{0,4}[调补]休',
    ),
    exception:
      /未经[^,]{0,8}(?:批准|审批|同意|安排)|不定时|休息日加班[^,]{0,8}[调补]休|已安排[调补]休/,
  },
  {
    code: 'overtime_unpaid',
    phrases: compilePhrases(
      '(?<day>节假日|休假日|法定假|休息日|周末|双休日|工作日|平时|平日|延长|延时|加班)(?:(?!节假日|休假日|休息日|周末)[^,%倍、]){0,30}?NUMBER(?<unit>%|倍)',
    ),
    isViolation: ({ day, value, unit }, { text }) => {
      const percent = unit === '倍' ? value * 100 : Number(value);
      const restDayPercent = /休息日|周末|双休日/.test(day) ? 200 : 150;
      const minPercent = day.includes('假') ? 300 : restDayPercent;
      return (
        /加班|延长|安排[^,]{0,6}工作/.test(text) &&
        !/基数|额外|另/.test(text) &&
        percent >= 100 &&
        percent < minPercent
      );
    },
  },
  {
    code: 'pay_irregular',
    phrases: compilePhrases(
      '(?<!绩效|奖金|提成|年终)(?:工资|薪[资酬水]|报酬)[^,奖绩提]{0,8}?(?:按季度?|每季度?|季度|按年|每半年|每?6个月|年底|年终|年末|每年|每?[2-9]个月|项目(?:结束|完成|完工|回款)后)[^,奖绩提调]{0,4}(?:发放?|支付|结算?|结清)',
      '(?:按季度?|每季度?|每半年|每[2-9]个月|年底)(?:统一|1次性)?(?:发放?|支付|结算?)(?:1次)?(?:工资|薪[资酬水]|报酬)|[季年]结(?!束|算)',
      '(?:工资|薪[资酬]|报酬)~(?:以|用)~(?:实物|产品|商品|购物[卡券]|代金券|消费券|货物|股权|积分|虚拟币|提货券)~(?:发放|支付|抵|代替|形式)',
      '(?:实物|产品|商品|购物[卡券]|代金券|货物)~(?:抵扣?|折抵|代替|充抵|冲抵)~(?:工资|薪)|只发~生活费',
    ),
    exception: /(?:绩效|奖金|提成|年终奖|13薪)[^,]{0,10}(?:季|年)/,
  },
  {
    code: 'annual_leave_short',
    phrases: compilePhrases(
      '年休?假[^,\\d]{0,6}NUMBER个?(?:天|工作日|日)',
      'NUMBER个?(?:天|工作日)的?(?:带薪)?年休?假',
      '(?:无|没有|不享[受有]|不设|不提供|放弃)(?:带薪)?年休?假|年休?假:无',
    ),
    exception: /额外|福利年假|另[有享]|折算|不满1年/,
    isViolation: (groups, { text }) => {
      const serviceYears = Number(
        /(?:工龄|累计工作|工作)已?[满达]?(\d{1,2})年/.exec(text)?.[1] ?? 1,
      );
      const isSingleTier = text.match(/\d(?:天|个工作日)/g)?.length === 1;
      const tenYearDays = serviceYears >= 10 && isSingleTier ? 10 : 5;
      const minDays = serviceYears >= 20 && isSingleTier ? 15 : tenYearDays;
      return !groups?.value || groups.value < minDays;
    },
  },
  {
    code: 'marriage_or_pregnancy_restriction',
    phrases: compilePhrases(
      `(?:不得|不能|不准|不许|禁止|不可以?|不允许|承诺[^,]{0,8}不|保证[^,]{0,8}不|年内不)(?:[^,因以限对安在]{0,6})${FAMILY}`,
      `${FAMILY}[^,假]{0,6}?,?~(?:自动离职|主动离职|自行离职|辞退|劝退|开除|解聘|解除|终止|自动辞职|主动辞职|辞职|取消录用|不予转正)`,
      `${FAMILY}~(?:须|需|必须|应)~(?:批准|同意|审批|排队)`,
    ),
    exception: /(?:不得|不会|不能|不)(?:因|以|限制|规定|依照|依据)|顺延|续延|生育保险|产假/,
  },
  {
    code: 'resignation_restricted',
    phrases: compilePhrases(
      `${RESIGN}[^,]{0,6}?,?[^,甲]{0,6}?提前DURATION`,
      `提前DURATION[^,]{0,16}?,?[^,]{0,6}(?:辞职|离职|辞工)`,
      `EMPLOYEE[^,甲]{0,4}提前DURATION[^,]{0,16}?,?[^,]{0,6}解除`,
      '(?:辞职|离职)(?:通知|预告)期LINKDURATION',
    ),
    exception: /^(?:甲方|公司)[^,乙员]{0,10}(?:解除|提前)|脱密/,
    isViolation: (groups, { text }) => {
      const clause = text
        .slice(0, text.indexOf(`${groups.count}`))
        .split(/转正|正式|试用期满/)
        .at(-1);
      const isProbation = /试用期/.test(clause) && !/提前3[天日]|3个工作日/.test(text);
      return isProbation ? toDays(groups) > 3 : toMonths(groups) > 1;
    },
  },
  {
    code: 'resignation_restricted',
    phrases: compilePhrases(
      '(?:辞职|离职|辞工)(?!手续|证明|交接|后)[^,]{0,8}?,?[^,]{0,3}(?:须|需|必须|应)[^,]{0,14}(?:批准|同意|审批)',
      '(?:未经|未获)[^,]{0,8}(?:批准|同意)[^,]{0,2}?,?[^,]{0,4}不[得能可](?:擅自)?(?:辞职|离职)|(?:批准|同意)后?,?方[可能](?:辞职|离职)',
      '(?:期内|年内|期间)[^,]{0,4}?,?(?:EMPLOYEE)?不(?:得|能|准|允许)(?:主动|提出|提前|申请){0,2}(?:辞职|离职)',
    ),
    exception: /协商一致/,
  },
  {
    code: 'extra_termination_ground',
    phrases: compilePhrases(
      `末[位尾]淘汰|(?:末[位尾名]|垫底|倒数|最后[一1\\d]{1,2}[名位%]|排名最后|后\\d{1,2}%)…${DISMISS}`,
      `(?:业绩|指标|任务|目标|kpi|销售额|考核|开单)[^,]{0,8}?(?:不达标|未达|未完成|不合格|为零)…(?:自动|即行|自行|立即|直接|视为)~${DISMISS}`,
      `(?:未完成|未达到?|完不成|没有完成)[^,]{0,10}(?:业绩|指标|任务|目标|kpi)…${DISMISS}`,
      '(?:合同|劳动关系)(?:即|将)?(?:自动|自行|即行)(?:终止|解除)',
      'EMPLOYER(?:可以?|有权)[^,]{0,10}随时(?:终止|解除|辞退)',
    ),
    exception:
      /试用|期满|届满|到期|退休|死亡|破产|吊销|法定|录用条件|培训或|严重|四十四条|44条|三十九条|39条|虚假|刑事|以完成|任务完成/,
  },
  {
    code: 'liability_waiver',
    phrases: compilePhrases(
      '(?:工伤|伤亡|受伤|事故|伤害|职业病|伤残|意外|猝死|生死).{0,24}?(?:自负|自理|概不负责|(?:自行|自己|本人|个人)(?:承担|负责)|与EMPLOYER无关|EMPLOYER(?:一律|均|概)?(?:不承担|不负|不予赔偿|不赔|免责|无需承担))',
      'EMPLOYER(?:对[^,]{0,10})?(?:不承担|不负责?|免除)[^,]{0,10}(?:工伤|伤亡|职业病|事故)',
      '放弃~(?:工伤|仲裁|诉讼|起诉|索赔|经济补偿)|EMPLOYEE不得[^,]{0,8}(?:申请|提起)(?:劳动)?(?:仲裁|诉讼|工伤)',
    ),
    exception: /非因?工|私[人自]|醉酒|吸毒|自残|故意犯罪|(?:不得|不会)[^,]{0,10}(?:约定|要求|免除)/,
  },
];
