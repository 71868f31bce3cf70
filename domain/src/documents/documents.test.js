import fc from 'fast-check';
import * as v from 'valibot';

import { formatCapitalYuan } from './drafting.js';
import { createDraft } from '../../../test/support/documents.js';
import {
  bundledPolicy,
  checkOfferText,
  DOCUMENT_TEMPLATES,
  documentDraftSchema,
  findDocumentFlags,
  renderDocument,
} from '../index.js';

const TODAY = '2027-01-08';

const parseDraft = (template, overrides) =>
  v.parse(documentDraftSchema, createDraft(template, overrides));
const renderBody = (template, overrides) => renderDocument(parseDraft(template, overrides)).body;

function listErrors(template, overrides) {
  const { issues = [] } = v.safeParse(documentDraftSchema, createDraft(template, overrides));
  return issues.map((issue) => [issue.path.at(-1).key, issue.message]);
}

function listContractFlags(overrides) {
  const draft = parseDraft('employment_contract', overrides);
  return findDocumentFlags(draft, TODAY, bundledPolicy).map(({ field, code }) => [field, code]);
}

test.each([
  [1, '壹分'],
  [10_00, '壹拾元整'],
  [1_005_50, '壹仟零伍元伍角'],
  [16_409_02, '壹万陆仟肆佰零玖元零贰分'],
  [100_050_00, '壹拾万零伍拾元整'],
  [100_002_000_00, '壹亿零贰仟元整'],
])('%i fen is written %s', (amountFen, expectedText) => {
  expect(formatCapitalYuan(amountFen)).toBe(expectedText);
});

describe('every template', () => {
  test.each(Object.keys(DOCUMENT_TEMPLATES))('%s prints no missing value', (template) => {
    expect(renderBody(template)).not.toMatch(/null|undefined|false|NaN/);
  });

  test('a required field cannot be blank', () => {
    expect(listErrors('wage_claim', { position: '  ' })).toEqual([
      ['position', 'validation.required'],
    ]);
  });

  test('an empty optional field becomes a blank to fill in', () => {
    expect(renderBody('wage_claim', { phone: ' ' })).toContain('联系电话：＿＿');
  });

  test('control characters in pasted text are removed', () => {
    expect(renderBody('wage_claim', { position: '销售\u0000主管' })).toContain('担任销售主管。');
  });

  test('a field that does not apply is dropped', () => {
    const { fields } = parseDraft('employment_contract', {
      termType: 'open_ended',
      termMonths: 'x',
    });
    expect(fields).not.toHaveProperty('termMonths');
  });
});

describe('resignation letter', () => {
  test.each([
    ['personal', '劳动合同于2027年2月7日解除'],
    ['probation', '劳动合同于2027年1月11日解除'],
    ['unpaid_wages', '第三十八条第一款第（二）项'],
    ['uninsured', '第三十八条第一款第（三）项'],
  ])('the ground %s gives "%s"', (ground, expectedText) => {
    expect(renderBody('resignation_letter', { ground })).toContain(expectedText);
  });

  test("claims severance for the employer's fault", () => {
    expect(renderBody('resignation_letter', { ground: 'uninsured' })).toContain('支付经济补偿');
  });

  test('claims no severance for personal reasons', () => {
    expect(renderBody('resignation_letter')).not.toContain('经济补偿');
  });
});

describe('wage claim', () => {
  test('totals wages and overtime', () => {
    expect(renderBody('wage_claim')).toContain(
      '合计人民币25,650.50元（大写：贰万伍仟陆佰伍拾元伍角）',
    );
  });

  test('names a statute once for two of its articles', () => {
    expect(renderBody('wage_claim')).toContain('《劳动法》第四十四条、第五十条');
  });

  test('refuses a period that ends before it starts', () => {
    expect(listErrors('wage_claim', { periodEnd: '2026-09-30' })).toEqual([
      ['periodEnd', 'validation.documentBeforePeriod'],
    ]);
  });
});

describe('arbitration application', () => {
  test('numbers the amounts and then the other claims', () => {
    expect(renderBody('arbitration_application', { otherClaims: '确认劳动关系。' })).toContain(
      '一、裁决被申请人向申请人支付拖欠的工资24,000元。\n二、裁决被申请人向申请人支付经济补偿48,000元。\n三、确认劳动关系。',
    );
  });

  test('needs a claim', () => {
    expect(
      listErrors('arbitration_application', { unpaidWagesFen: null, severanceFen: null }),
    ).toEqual([['otherClaims', 'validation.documentNoClaim']]);
  });

  test('refuses damages together with severance', () => {
    expect(listErrors('arbitration_application', { damagesFen: 96_000_00 })).toEqual([
      ['damagesFen', 'validation.documentDamagesWithSeverance'],
    ]);
  });
});

describe('sales agreement', () => {
  test('multiplies quantity by unit price', () => {
    expect(renderBody('sales_agreement')).toContain('合同总价为人民币50,000元（大写：伍万元整）');
  });

  test('refuses a deposit one fen above 20%', () => {
    expect(listErrors('sales_agreement', { depositFen: 10_000_01 })).toEqual([
      ['depositFen', 'validation.documentDepositTooLarge'],
    ]);
  });
});

describe('employment contract', () => {
  test.each([
    ['2027-02-01', 36, '至2030年1月31日止'],
    ['2028-02-29', 12, '至2029年2月28日止'],
  ])('a term from %s of %i months runs %s', (startDate, termMonths, expectedText) => {
    expect(renderBody('employment_contract', { startDate, termMonths })).toContain(expectedText);
  });

  test.each([
    [{ termMonths: 35 }, 'probationMonths', 'probation_too_long'],
    [{ probationWageFen: 14_399_99 }, 'probationWageFen', 'probation_pay_low'],
    [{ monthlyWageFen: 2_000_00, probationMonths: 0 }, 'monthlyWageFen', 'below_minimum_wage'],
    [{ weeklyWorkDays: 6 }, 'dailyHours', 'hours_excessive'],
    [{ dailyHours: 5, weeklyWorkDays: 7 }, 'weeklyWorkDays', 'no_rest_day'],
    [{ nonCompeteMonths: 12 }, 'nonCompeteCompensationFen', 'non_compete_uncompensated'],
    [
      { nonCompeteMonths: 25, nonCompeteCompensationFen: 6_000_00 },
      'nonCompeteMonths',
      'non_compete_too_long',
    ],
    [{ additionalTerms: '乙方入职时缴纳押金500元。' }, 'additionalTerms', 'deposit_required'],
    [{ additionalTerms: '乙方自愿放弃社保。' }, 'additionalTerms', 'social_insurance_waived'],
    [
      { termMonths: 12, probationMonths: 0, additionalTerms: '试用期六个月。' },
      'additionalTerms',
      'probation_too_long',
    ],
  ])('%j is refused at %s as %s', (overrides, field, code) => {
    expect(listContractFlags(overrides)).toEqual([[field, code]]);
  });

  test('a lawful additional term is accepted', () => {
    expect(
      listContractFlags({ additionalTerms: '甲方每年为乙方安排一次体检，不收取任何费用。' }),
    ).toEqual([]);
  });

  test('the text of an accepted contract raises no flag in the offer check', () => {
    const termsArbitrary = fc.record({
      termType: fc.constantFrom('fixed', 'open_ended'),
      startDate: fc.constantFrom('2027-01-31', '2027-02-01', '2027-08-30', '2028-02-29'),
      termMonths: fc.constantFrom(1, 3, 11, 12, 35, 36, 60),
      probationMonths: fc.constantFrom(0, 1, 2, 6),
      probationWageFen: fc.constantFrom(null, 14_400_00),
      dailyHours: fc.constantFrom(6.5, 8),
      weeklyWorkDays: fc.constantFrom(5, 5.5, 6),
      nonCompeteMonths: fc.constantFrom(null, 6, 24),
      nonCompeteCompensationFen: fc.constantFrom(1_500_00, 6_000_00),
    });
    fc.assert(
      fc.property(termsArbitrary, (terms) => {
        fc.pre(listContractFlags(terms).length === 0);
        const offer = {
          text: renderBody('employment_contract', terms),
          cityCode: '110000',
          today: TODAY,
        };
        expect(checkOfferText(offer, bundledPolicy).flags).toEqual([]);
      }),
    );
  });
});
