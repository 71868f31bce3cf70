import {
  BLANK,
  citeArticles,
  formatAmountText,
  formatChineseDay,
  LABOR_CONTRACT_LAW,
  splitParagraphs,
  toHeading,
  toLine,
  toNumberedParagraphs,
  toParagraph,
  toSignature,
  toTitle,
} from '../drafting.js';
import {
  defineAddressField,
  defineAmountField,
  defineChoiceField,
  defineCreditCodeField,
  defineDayField,
  defineParagraphsField,
  definePhoneField,
  defineTextField,
  requireDayOrder,
  SIGN_DATE_FIELD,
} from '../fields.js';

const GENDER_NAMES = { male: '男', female: '女' };

// Each amount field with the name of its claim and the article behind it.
const CLAIMS = {
  unpaidWagesFen: { name: '拖欠的工资', article: [LABOR_CONTRACT_LAW, 30] },
  unpaidOvertimeFen: { name: '加班费', article: ['labor-law', 44] },
  doublePayFen: { name: '未订立书面劳动合同的二倍工资差额', article: [LABOR_CONTRACT_LAW, 82] },
  leavePayFen: { name: '未休年休假工资报酬', article: ['paid-annual-leave-regulations', 5] },
  severanceFen: { name: '经济补偿', article: [LABOR_CONTRACT_LAW, 46] },
  damagesFen: { name: '违法解除劳动合同的赔偿金', article: [LABOR_CONTRACT_LAW, 87] },
};

const defineClaimField = (name) => defineAmountField(name, { isOptional: true });

function listClaims(fields) {
  return Object.entries(CLAIMS)
    .filter(([name]) => fields[name])
    .map(([name, claim]) => ({ ...claim, amountFen: fields[name] }));
}

function draftParties(fields) {
  return [
    `申请人：${fields.employeeName}，${GENDER_NAMES[fields.gender]}，${formatChineseDay(fields.birthDate)}出生`,
    `身份证件号码：${fields.idNumber ?? BLANK}`,
    `住所：${fields.employeeAddress}`,
    `联系电话：${fields.phone}`,
    `被申请人：${fields.employerName}`,
    `统一社会信用代码：${fields.creditCode ?? BLANK}`,
    `住所：${fields.employerAddress}`,
    `法定代表人或主要负责人：${fields.representative ?? BLANK}，职务：${BLANK}`,
  ].map(toLine);
}

function draftBlocks(fields) {
  const claims = listClaims(fields);
  const articles = [...claims.map(({ article }) => article), ['labor-dispute-arbitration-law', 2]];
  const status = fields.leaveDate
    ? `申请人于${formatChineseDay(fields.leaveDate)}离职。`
    : '申请人目前仍在职。';
  return [
    toTitle('劳动仲裁申请书'),
    ...draftParties(fields),
    toHeading('仲裁请求'),
    ...toNumberedParagraphs([
      ...claims.map(
        ({ name, amountFen }) => `裁决被申请人向申请人支付${name}${formatAmountText(amountFen)}。`,
      ),
      ...splitParagraphs(fields.otherClaims),
    ]),
    toHeading('事实与理由'),
    toParagraph(
      `申请人于${formatChineseDay(fields.hireDate)}入职被申请人处，担任${fields.position}，月工资${formatAmountText(fields.monthlyWageFen)}。${status}`,
    ),
    ...splitParagraphs(fields.facts).map(toParagraph),
    toParagraph(`为维护自身合法权益，申请人依据${citeArticles(articles)}提出申请，请依法裁决。`),
    toHeading('证据及来源'),
    ...toNumberedParagraphs(splitParagraphs(fields.evidence)),
    toParagraph('此致'),
    toLine(`${fields.district}劳动人事争议仲裁委员会`),
    toSignature(`申请人（签名）：${BLANK}`),
    toSignature(formatChineseDay(fields.signDate)),
    toLine('附：本申请书副本1份，申请人身份证明及证据复印件。'),
  ];
}

export const arbitrationApplication = {
  id: 'arbitration_application',
  audience: 'individual',
  partyField: 'employerName',
  groups: {
    applicant: [
      defineChoiceField('gender', Object.keys(GENDER_NAMES), { prefill: 'gender' }),
      [
        defineTextField('employeeName', { prefill: 'userName' }),
        defineDayField('birthDate', { prefill: 'birthDate', type: 'birthDate' }),
      ],
      definePhoneField('phone'),
      defineTextField('idNumber', { isOptional: true, type: 'code' }),
      defineAddressField('employeeAddress'),
    ],
    respondent: [
      defineTextField('employerName'),
      defineAddressField('employerAddress'),
      defineTextField('representative', { isOptional: true }),
      defineCreditCodeField('creditCode', { isOptional: true }),
    ],
    employment: [
      [defineTextField('position'), defineAmountField('monthlyWageFen')],
      [defineDayField('hireDate'), defineDayField('leaveDate', { isOptional: true })],
    ],
    claims: [
      ['unpaidWagesFen', 'unpaidOvertimeFen'].map(defineClaimField),
      ['doublePayFen', 'leavePayFen'].map(defineClaimField),
      ['severanceFen', 'damagesFen'].map(defineClaimField),
      defineParagraphsField('otherClaims', { isOptional: true }),
    ],
    facts: [defineParagraphsField('facts'), defineParagraphsField('evidence')],
    filing: [defineTextField('district'), SIGN_DATE_FIELD],
  },
  constraints: [
    requireDayOrder('birthDate', 'hireDate', 'validation.documentBeforeBirth'),
    requireDayOrder('hireDate', 'leaveDate', 'validation.documentBeforeHire'),
    requireDayOrder('hireDate', 'signDate', 'validation.documentBeforeHire'),
    {
      field: 'otherClaims',
      message: 'validation.documentNoClaim',
      isMet: (fields) => listClaims(fields).length > 0 || Boolean(fields.otherClaims),
    },
    {
      field: 'damagesFen',
      message: 'validation.documentDamagesWithSeverance',
      isMet: ({ severanceFen, damagesFen }) => !(severanceFen && damagesFen),
    },
  ],
  draftBlocks,
};
