import { LIMITS } from '../../core/limits.js';
import {
  citeArticle,
  draftContract,
  formatAmountText,
  formatChineseDay,
  formatFormalAmount,
  splitParagraphs,
} from '../drafting.js';
import {
  defineAddressField,
  defineAmountField,
  defineDayField,
  defineNumberField,
  defineParagraphsField,
  defineTextField,
  requireDayOrder,
  SIGN_DATE_FIELD,
} from '../fields.js';

const CIVIL_CODE = 'civil-code-contracts';
// Article 586 of the Civil Code.
const MAX_DEPOSIT_PERCENT = 20;

const getTotalFen = ({ quantity, unitPriceFen }) => quantity * unitPriceFen;

function draftClauses(fields) {
  const { depositFen, warrantyMonths, unit } = fields;
  const specification = fields.specification ? `（规格型号：${fields.specification}）` : '';
  return [
    [
      '货物和价款',
      `甲方向乙方出售${fields.goodsName}${specification}，数量${fields.quantity}${unit}，单价每${unit}${formatAmountText(fields.unitPriceFen)}。`,
      `合同总价为${formatFormalAmount(getTotalFen(fields))}，已含税费、包装费及运至交货地点的运费。`,
    ],
    [
      '质量和包装',
      '货物应符合双方确认的规格及强制性国家标准；没有此类标准的，应符合推荐性国家标准或行业标准。包装应足以保护货物并适合运输。',
      warrantyMonths &&
        `质量保证期为验收合格之日起${warrantyMonths}个月，其间出现的质量问题由甲方免费修理或更换。`,
    ],
    [
      '交付',
      `甲方应于${formatChineseDay(fields.deliveryDate)}前（含当日）将货物送至${fields.deliveryAddress}。`,
      `货物的所有权自乙方签收时转移；毁损、灭失的风险依据${citeArticle(CIVIL_CODE, 604)}同时转移。`,
    ],
    [
      '验收',
      `乙方应在签收后${fields.inspectionDays}日内检验数量和质量，有异议的应书面提出；逾期未提出的，依据${citeArticle(CIVIL_CODE, 621)}视为验收合格。异议成立的，甲方应及时补足、修理或更换。`,
    ],
    [
      '付款',
      depositFen &&
        `乙方应在本合同生效后5日内支付定金${formatFormalAmount(depositFen)}。合同履行后定金抵作价款；一方违约致使合同目的不能实现的，依据${citeArticle(CIVIL_CODE, 587)}处理。`,
      `乙方应在验收合格后${fields.paymentDays}日内以银行转账方式付清${depositFen ? '余款' : '全部价款'}，甲方应开具合法有效的发票。`,
    ],
    [
      '违约责任',
      `甲方逾期交货或乙方逾期付款的，每逾期一日，按逾期部分价款的${fields.dailyPenaltyPercent}%向对方支付违约金；逾期超过30日的，对方有权解除本合同。违约金不足以弥补损失的，违约方应补足差额。`,
      depositFen && '就同一违约行为，守约方可以选择适用违约金条款或定金条款。',
    ],
    [
      '不可抗力',
      `因不可抗力无法履行的一方，应及时通知对方并提供证明，依据${citeArticle(CIVIL_CODE, 590)}在受影响的范围内免除责任。`,
    ],
    ['补充约定', ...splitParagraphs(fields.additionalTerms)],
    [
      '争议解决及其他',
      '因本合同发生争议，双方应先行协商；协商不成的，可向被告住所地或合同履行地的人民法院起诉。',
      '本合同一式两份，双方各执一份，经双方签字或盖章后生效。修改本合同应采用书面形式。',
    ],
  ];
}

function draftBlocks(fields) {
  return draftContract({
    title: '买卖合同',
    partyLines: [
      `甲方（出卖人）：${fields.sellerName}`,
      `住所：${fields.sellerAddress}`,
      `乙方（买受人）：${fields.buyerName}`,
      `住所：${fields.buyerAddress}`,
    ],
    preamble: '甲乙双方根据《中华人民共和国民法典》，经平等协商，就货物买卖事宜订立本合同。',
    clauses: draftClauses(fields),
    secondPartyMark: '盖章',
    signDate: fields.signDate,
  });
}

export const salesAgreement = {
  id: 'sales_agreement',
  audience: 'company',
  partyField: 'buyerName',
  groups: {
    parties: [
      defineTextField('sellerName', { prefill: 'companyName' }),
      defineAddressField('sellerAddress'),
      defineTextField('buyerName'),
      defineAddressField('buyerAddress'),
    ],
    goods: [
      [defineTextField('goodsName'), defineTextField('specification', { isOptional: true })],
      [defineNumberField('quantity', { min: 1, max: 10_000_000 }), defineTextField('unit')],
      [defineAmountField('unitPriceFen'), defineAmountField('depositFen', { isOptional: true })],
    ],
    delivery: [
      [SIGN_DATE_FIELD, defineDayField('deliveryDate')],
      defineAddressField('deliveryAddress'),
      [
        defineNumberField('inspectionDays', { min: 1, max: 180, unit: 'days', defaultValue: 7 }),
        defineNumberField('paymentDays', { min: 1, max: 180, unit: 'days', defaultValue: 30 }),
      ],
    ],
    otherTerms: [
      [
        defineNumberField('warrantyMonths', { min: 0, max: 120, unit: 'months', isOptional: true }),
        defineNumberField('dailyPenaltyPercent', {
          min: 0.01,
          max: 1,
          unit: 'percent',
          hasDecimals: true,
          defaultValue: 0.05,
        }),
      ],
      defineParagraphsField('additionalTerms', { isOptional: true }),
    ],
  },
  constraints: [
    requireDayOrder('signDate', 'deliveryDate', 'validation.documentBeforeSigning'),
    {
      field: 'unitPriceFen',
      message: 'validation.documentTotalTooLarge',
      isMet: (fields) => getTotalFen(fields) <= LIMITS.amountFen,
    },
    {
      field: 'depositFen',
      message: 'validation.documentDepositTooLarge',
      isMet: (fields) =>
        (fields.depositFen ?? 0) * 100 <= getTotalFen(fields) * MAX_DEPOSIT_PERCENT,
    },
  ],
  draftBlocks,
};
