import {
  BLANK,
  citeArticle,
  citeArticles,
  formatAmountText,
  formatChineseDay,
  formatFormalAmount,
  LABOR_CONTRACT_LAW,
  toLine,
  toParagraph,
  toSignature,
  toTitle,
} from '../drafting.js';
import {
  defineAmountField,
  defineDayField,
  defineNumberField,
  definePhoneField,
  defineTextField,
  requireDayOrder,
  SIGN_DATE_FIELD,
} from '../fields.js';

function draftBlocks(fields) {
  const { unpaidWagesFen, unpaidOvertimeFen, phone } = fields;
  const period = `${formatChineseDay(fields.periodStart)}至${formatChineseDay(fields.periodEnd)}`;
  const debt = unpaidOvertimeFen
    ? `工资${formatAmountText(unpaidWagesFen)}、加班费${formatAmountText(unpaidOvertimeFen)}，合计${formatFormalAmount(unpaidWagesFen + unpaidOvertimeFen)}`
    : `工资${formatFormalAmount(unpaidWagesFen)}`;
  const articles = [
    [LABOR_CONTRACT_LAW, 30],
    unpaidOvertimeFen && ['labor-law', 44],
    ['labor-law', 50],
  ];
  return [
    toTitle('工资催付函'),
    toLine(`${fields.employerName}：`),
    toParagraph(
      `本人${fields.employeeName}，于${formatChineseDay(fields.hireDate)}入职贵单位，担任${fields.position}。${period}期间，本人已按约提供劳动，贵单位至今尚欠本人${debt}。`,
    ),
    toParagraph(
      `依据${citeArticles(articles.filter(Boolean))}，按时足额支付劳动报酬是贵单位的法定义务。现请贵单位自收到本函之日起${fields.deadlineDays}日内，将上述款项全额付至本人的工资账户。`,
    ),
    toParagraph(
      `逾期未付的，本人将向劳动行政部门投诉或申请劳动仲裁。经劳动行政部门责令仍不支付的，依据${citeArticle(LABOR_CONTRACT_LAW, 85)}，贵单位还须加付应付金额50%至100%的赔偿金。`,
    ),
    toParagraph(
      `本函是本人主张权利的书面凭证，依据${citeArticle('labor-dispute-arbitration-law', 27)}发生中断仲裁时效的效力。本人保留其他一切合法权利。`,
    ),
    toParagraph('特此函告。'),
    toSignature(`催告人（签名）：${BLANK}`),
    toSignature(`联系电话：${phone ?? BLANK}`),
    toSignature(formatChineseDay(fields.signDate)),
  ];
}

export const wageClaim = {
  id: 'wage_claim',
  audience: 'individual',
  partyField: 'employerName',
  groups: {
    employment: [
      defineTextField('employerName'),
      [defineTextField('employeeName', { prefill: 'userName' }), defineTextField('position')],
      [defineDayField('hireDate'), definePhoneField('phone', { isOptional: true })],
    ],
    arrears: [
      [defineDayField('periodStart'), defineDayField('periodEnd')],
      [
        defineAmountField('unpaidWagesFen'),
        defineAmountField('unpaidOvertimeFen', { isOptional: true }),
      ],
      [
        defineNumberField('deadlineDays', { min: 1, max: 60, unit: 'days', defaultValue: 7 }),
        SIGN_DATE_FIELD,
      ],
    ],
  },
  constraints: [
    requireDayOrder('hireDate', 'periodStart', 'validation.documentBeforeHire'),
    requireDayOrder('periodStart', 'periodEnd', 'validation.documentBeforePeriod'),
    requireDayOrder('periodEnd', 'signDate', 'validation.documentBeforePeriodEnd'),
  ],
  draftBlocks,
};
