import { addDaysToDay } from '../../core/days.js';
import {
  BLANK,
  citeArticle,
  formatChineseDay,
  LABOR_CONTRACT_LAW,
  toLine,
  toNumberedParagraphs,
  toParagraph,
  toSignature,
  toTitle,
} from '../drafting.js';
import {
  defineChoiceField,
  defineDayField,
  defineTextField,
  requireDayOrder,
  SIGN_DATE_FIELD,
} from '../fields.js';

// A ground has a notice period, or a fault of the employer with its item in article 38.
const GROUNDS = {
  personal: { noticeDays: 30, noticeText: '现因个人原因' },
  probation: { noticeDays: 3, noticeText: '本人尚在试用期内，现因个人原因' },
  unpaid_wages: { fault: '未按时足额向本人支付工资', item: '二' },
  uninsured: { fault: '未依法为本人缴纳社会保险费', item: '三' },
};

function draftNotice({ noticeDays, noticeText, fault, item }, signDate) {
  if (fault) {
    return `因贵单位${fault}，本人依据${citeArticle(LABOR_CONTRACT_LAW, 38)}第一款第（${item}）项，通知贵单位：双方的劳动合同自本通知送达之日起解除。`;
  }
  const endDay = formatChineseDay(addDaysToDay(signDate, noticeDays));
  return `${noticeText}，依据${citeArticle(LABOR_CONTRACT_LAW, 37)}，提前${noticeDays}日书面通知贵单位解除劳动合同。本通知于落款当日送达的，劳动合同于${endDay}解除；迟于当日送达的，解除日期相应顺延。`;
}

function draftBlocks({ employeeName, employerName, position, hireDate, ground, signDate }) {
  const { fault } = GROUNDS[ground];
  return [
    toTitle(fault ? '被迫解除劳动合同通知书' : '辞职通知书'),
    toLine(`${employerName}：`),
    toParagraph(
      `本人${employeeName}，于${formatChineseDay(hireDate)}入职贵单位，现任${position}。`,
    ),
    toParagraph(draftNotice(GROUNDS[ground], signDate)),
    toParagraph('本人将配合办理工作交接，并请贵单位办理以下事项：'),
    ...toNumberedParagraphs([
      `依据${citeArticle('wage-payment-provisions', 9)}，在劳动合同解除时一次结清本人的全部工资。`,
      fault && `依据${citeArticle(LABOR_CONTRACT_LAW, 46)}、第四十七条，向本人支付经济补偿。`,
      ground === 'uninsured' && '为本人补缴在职期间欠缴的社会保险费。',
      `依据${citeArticle(LABOR_CONTRACT_LAW, 50)}，出具解除劳动合同的证明，并在15日内办妥档案及社会保险关系的转移。`,
    ]),
    toParagraph(
      fault ? '本人保留申请劳动仲裁的权利。特此通知。' : '感谢任职期间的指导与支持。特此通知。',
    ),
    toSignature(`通知人（签名）：${BLANK}`),
    toSignature(formatChineseDay(signDate)),
  ];
}

export const resignationLetter = {
  id: 'resignation_letter',
  audience: 'individual',
  partyField: 'employerName',
  groups: {
    employment: [
      defineTextField('employerName'),
      [defineTextField('employeeName', { prefill: 'userName' }), defineTextField('position')],
      [defineDayField('hireDate'), SIGN_DATE_FIELD],
    ],
    ground: [defineChoiceField('ground', Object.keys(GROUNDS), { defaultValue: 'personal' })],
  },
  constraints: [requireDayOrder('hireDate', 'signDate', 'validation.documentBeforeHire')],
  draftBlocks,
};
