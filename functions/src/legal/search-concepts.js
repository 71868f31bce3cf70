// Each concept is one search token for the many ways in which people say the same thing. The
// patterns run on questions and on the library alike, after lower-casing.

const NEGATION = '(?:没|未|不|无|拒)';
// A few characters within one clause, such as 和我 in 没和我签合同.
const GAP = '[^,.?!;。、 ]{0,6}?';
const INSURANCE = '(?:社保|社会保险|保险|五险|三险)';
const WAGES = '(?:工资|工钱|薪|报酬|血汗钱|提成)';

const PATTERNS_BY_CONCEPT = {
  dismissal:
    '辞退|开除|解雇|解聘|除名|辞掉|被辞|炒了|被炒|炒鱿鱼|开掉|劝退|撵|赶走|不要我|不让我?(?:干|上班)|让我(?:走|滚)|(?:不用|别|不要)再?[来去]|把[我他她人](?:给)?[开辞炒]|(?:单位|公司|企业|老板)[^,。 ]{0,8}解除|被解除|\\bfire|dismiss|sack',
  resignation:
    '辞职|辞工|辞呈|请辞|不想干|不干了|不做了|想走|[想要提]出?离职|主动离|(?:劳动者|员工|职工)[^,。 ]{0,5}解除|resign|quit',
  departure: '离职|辞职|解除|解约|走人',
  abandonment: '自离|自动离职|不辞而别|直接走|擅自离|急辞|没打招呼',
  layoff: '裁员|被裁|裁掉|裁减|优化|laid off|layoff|redundan',
  unlawfulDismissal:
    '(?:违法|非法|无故|无理由?|没有?理由|无缘无故|突然|随意|强行)[^,。 ]{0,4}(?:辞|开除|解|炒|终止)|2n',
  compensation: '补偿|赔偿|赔钱|赔多少|怎么赔|赔我|遣散费|n\\+1|2n|severance|compensat',
  calculation:
    '怎[么样]计?算|如何计?算|计算|标准|多少钱|赔多少|几个月工资|基数|几倍|calculat|how much',
  duration: '多久|多长|几个月|几天|多少天|几年|最长|期限|时限|how long',
  wages: `${WAGES}|wage|salary`,
  arrears: `拖欠|欠薪|讨薪|讨要|追讨|(?:[欠拖压押]|${NEGATION}[^,。 ]{0,3}[发给结付]|要不?[回到]|拿不到)${GAP}${WAGES}|${WAGES}${GAP}(?:[没不未][给发结]|拖|要不)|不给钱|unpaid|not paid|owe`,
  deduction: `克扣|扣${GAP}(?:${WAGES}|钱)|${WAGES}${GAP}扣|扣款|罚款|罚钱|少发|deduct`,
  noContract: `${NEGATION}${GAP}[签订]${GAP}(?:合同|协议)|(?:没有?|无)(?:书面|劳动)*合同|合同${GAP}[没未不]签|(?:no|without an?) (?:written )?contract`,
  doublePay: '[双两二2]倍的?工资|double pay',
  expiry: `合同${GAP}(?:[^没未不]到期|期满|届满|过期)|合同到期|续签|续约|续订|renew|expir`,
  change:
    '调岗|转岗|换岗|调动|调离|调[去到]|降薪|降职|降工资|变更|更改|(?:调整|调换)(?:工作)?岗位|搬[迁到走家]|pay cut',
  closure: '倒闭|破产|解散|注销|关门|关店|关闭|不开了|吊销|bankrupt',
  takeover: '收购|合并|兼并|并购|分立|换了?老板|换了?法人|改名|更名|转让',
  probation: '试用|转正|试工|试岗|probation',
  overtime: '加班|加点|延长工作|996|007|超时|overtime',
  holiday: '节假日|法定假|法定节|国庆|春节|过年|五一|元旦|中秋|端午|清明|public holiday',
  restDay: '周末|周六|周日|星期[六天日]|休息日|双休|单休|无休|不休息|weekend',
  hours: '工作时间|上班时间|工时|[每一]天[^,。 ]{0,6}小时|working hours',
  annualLeave: '年假|年休|带薪休?假|annual leave',
  sickness: '病假|生病|患病|得病|医疗期|癌|抑郁|非因工|sick',
  pregnancy: '怀孕|孕期|孕妇|三期|有了?身孕|待产|pregnan',
  childbirth: '产假|生育|生孩子|生小孩|生完|坐月子|分娩|maternity',
  socialInsurance: '社保|社会保险|五险|三险|social insurance',
  uninsured: `(?:${NEGATION}|漏|少|欠|断)${GAP}[交缴买上办]${GAP}${INSURANCE}|${INSURANCE}${GAP}[没未不漏少断]给?[交缴买]|没有${INSURANCE}|未参保`,
  pension: '养老|退休金|退休工资|pension',
  unemployment: '失业|unemploy',
  housingFund: '公积金|一金|housing fund',
  injury:
    '工伤|受伤|负伤|[摔砸压割烫烧撞扭划夹打咬]伤|摔[倒断了]|骨折|断指|掉下|坠落|[砸压夹][到了断]|出了?事故|injur|hurt',
  recognition: '(?:算|属于|是|构成|认定为?|视为|定为)工伤|工伤的?认定',
  commute: '上下班|[上下]班的?(?:路上|途中)|回家的?(?:路上|途中)|车祸|交通事故|被车撞|commut',
  death: '死亡|去世|身亡|猝死|工亡|过世|死了|death|died',
  disability: '伤残|残疾|致残|评残|[一二三四五六七八九十\\d]级',
  misconduct: '违纪|违规|违反[^,。 ]{0,4}(?:制度|规定|纪律)|旷工|迟到|早退|打架|偷|失职',
  incompetence: '不能?胜任|不达标|没完成|能力不|考核不|绩效[不差]|末位|垫底',
  rules: '规章|制度|员工手册|厂规|公司规定',
  deposit: '押金|保证金|抵押金|服装费|工[服装]费|[先要]交钱|收费|deposit',
  papers: '身份证|毕业证|学位证|资格证|证件|证书',
  penalty: '违约金|penalty',
  nonCompete: '竞业|竞争对手|同行|non-?compete',
  secrecy: '保密|泄密|泄露|商业秘密|机密|confidential',
  certificate: '(?:离职|解除|终止|解聘)[^,。 ]{0,8}证明|退工单',
  dispatch: '派遣|劳务公司|外包|dispatch',
  partTime: '非全日|小时工|钟点工|兼职|part-time',
  contractor: '包工头|工头|转包|分包|承包|挂靠|工地',
  validity: '无效|有效吗|有没有效|是否有效|效力|算数|void',
  arbitration: '仲裁|arbitrat',
  dispute: '争议|纠纷|dispute',
  court: '起诉|法院|诉讼|官司|上诉|court|\\bsue',
  complaint: '投诉|举报|劳动局|监察|人社局|哪个部门|找谁|12333|complain',
  evidence: '证据|举证|怎么证明|如何证明|evidence|prove',
  limitation: '时效|过了[^,。 ]{0,3}年|年前的|来得及|还能(?:申请|仲裁|告|要|追)',
};

export const SEARCH_CONCEPTS = Object.entries(PATTERNS_BY_CONCEPT).map(([name, pattern]) => ({
  token: `#${name}`,
  pattern: new RegExp(pattern),
}));
