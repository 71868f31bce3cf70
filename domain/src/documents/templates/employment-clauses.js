import { findCity } from '../../cities/index.js';
import { addDaysToDay, addMonthsToDay, splitDay } from '../../core/days.js';
import {
  BLANK,
  citeArticle,
  draftContract,
  formatAmountText,
  formatChineseDay,
  LABOR_CONTRACT_LAW,
  splitParagraphs,
} from '../drafting.js';

/** A period ends the day before its anniversary, or on the last day of a month that has none. */
function formatPeriod(startDate, monthCount) {
  const anniversary = addMonthsToDay(startDate, monthCount);
  const hasAnniversary = splitDay(anniversary).dayOfMonth === splitDay(startDate).dayOfMonth;
  const endDate = hasAnniversary ? addDaysToDay(anniversary, -1) : anniversary;
  return `自${formatChineseDay(startDate)}起至${formatChineseDay(endDate)}止`;
}

export function draftTermSentence({ termType, termMonths, startDate }) {
  return termType === 'fixed'
    ? `本合同为固定期限劳动合同，合同期限${termMonths}个月，${formatPeriod(startDate, termMonths)}。`
    : `本合同为无固定期限劳动合同，自${formatChineseDay(startDate)}起履行。`;
}

export function draftWageSentence({ monthlyWageFen }) {
  return `乙方的月工资为税前人民币${formatAmountText(monthlyWageFen)}。`;
}

function draftClauses(fields) {
  const { probationMonths, nonCompeteMonths, startDate } = fields;
  const probationWageFen = fields.probationWageFen ?? fields.monthlyWageFen;
  const workAddress = fields.workAddress ? `（${fields.workAddress}）` : '';
  return [
    [
      '合同期限',
      draftTermSentence(fields),
      probationMonths > 0
        ? `试用期${probationMonths}个月，${formatPeriod(startDate, probationMonths)}，包含在合同期限内。`
        : '双方不约定试用期。',
    ],
    [
      '工作内容和工作地点',
      `乙方的工作岗位为${fields.position}，工作地点为${findCity(fields.cityCode).name.zh}${workAddress}。`,
      '乙方应按岗位职责完成工作，遵守甲方依法制定并已告知的规章制度。变更岗位或工作地点，须经双方协商一致并采用书面形式。',
    ],
    [
      '工作时间和休息休假',
      `乙方实行标准工时制，每日工作${fields.dailyHours}小时，每周工作${fields.weeklyWorkDays}天。`,
      '甲方安排加班，应与乙方协商，并依法支付加班费；休息日加班的，可以安排补休。',
      '乙方依法享有法定节假日、带薪年休假、婚丧假、产假等假期。',
    ],
    [
      '劳动报酬',
      draftWageSentence(fields),
      probationMonths > 0 && `试用期月工资为税前人民币${formatAmountText(probationWageFen)}。`,
      `甲方于每月${fields.payday}日以货币形式足额支付上月工资，并提供工资清单；遇节假日或休息日的，提前至最近的工作日支付。`,
    ],
    [
      '社会保险和住房公积金',
      '甲方自用工之日起依法为乙方缴纳社会保险费和住房公积金。应由乙方承担的部分及个人所得税，由甲方从工资中代扣代缴。',
      '乙方患病、负伤、生育期间的待遇，按国家和工作地的规定执行。',
    ],
    [
      '劳动保护、劳动条件和职业危害防护',
      '甲方提供符合国家标准的劳动条件和防护用品，开展安全培训，如实告知岗位的职业危害并采取防护措施。乙方应遵守安全操作规程，并有权拒绝违章指挥。',
    ],
    [
      nonCompeteMonths > 0 ? '保密和竞业限制' : '保密',
      '乙方对工作中知悉的甲方商业秘密及与知识产权相关的事项负有保密义务。',
      nonCompeteMonths > 0 &&
        `乙方离职后的竞业限制期限为${nonCompeteMonths}个月，其间甲方每月向乙方支付竞业限制补偿${formatAmountText(fields.nonCompeteCompensationFen)}。限制的业务和地域以乙方实际知悉的商业秘密所涉范围为限。`,
    ],
    [
      '合同的解除和终止',
      `本合同的解除、终止依照法律规定办理。乙方可依据${citeArticle(LABOR_CONTRACT_LAW, 37)}通知甲方解除本合同。符合${citeArticle(LABOR_CONTRACT_LAW, 46)}所列情形的，甲方应支付经济补偿。`,
      '本合同解除或终止时，乙方应办理工作交接；甲方应结清工资，出具证明，并在15日内办妥档案及社会保险关系的转移。',
    ],
    ['补充约定', ...splitParagraphs(fields.additionalTerms)],
    [
      '争议解决及其他',
      '因本合同发生争议，双方可以协商、申请调解，或向有管辖权的劳动人事争议仲裁委员会申请仲裁；对裁决不服的，可以依法起诉。',
      '本合同未约定或与法律法规相抵触的事项，按法律法规执行。本合同一式两份，双方各执一份，经双方签字或盖章后生效。',
    ],
  ];
}

export function draftEmploymentContract(fields) {
  return draftContract({
    title: '劳动合同',
    partyLines: [
      `甲方（用人单位）：${fields.employerName}`,
      `统一社会信用代码：${fields.creditCode ?? BLANK}`,
      `法定代表人或主要负责人：${fields.representative}`,
      `住所：${fields.employerAddress}`,
      `乙方（劳动者）：${fields.employeeName}`,
      `身份证件号码：${fields.idNumber ?? BLANK}`,
      `住址：${fields.employeeAddress ?? BLANK}`,
    ],
    preamble: '甲乙双方根据《中华人民共和国劳动合同法》等法律法规，经平等协商，自愿订立本合同。',
    clauses: draftClauses(fields),
    secondPartyMark: '签名',
    signDate: fields.signDate,
  });
}
