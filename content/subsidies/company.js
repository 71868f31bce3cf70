import { createText, defineCondition, REGIONS, UNCONFIRMED } from './shared.js';

const EMPLOYER = defineCondition('employer', '有在职员工', 'Has employees', { type: 'employer' });
const SMALL_BUSINESS = defineCondition(
  'small-business',
  '属于小型或微型企业',
  'Is a small or micro business',
);
const ONE_YEAR_CONTRACTS = defineCondition(
  'one-year-contracts',
  '与这些新员工签了至少一年的劳动合同',
  'These hires have contracts of a year or longer',
);
const RETENTION_CONDITIONS = [
  EMPLOYER,
  defineCondition(
    'company-unemployment-insured',
    '失业保险已缴满 12 个月，没有欠费',
    'Has paid unemployment insurance in full for 12 months',
  ),
  defineCondition(
    'layoff-rate',
    '去年裁员不超过参保人数的 5.5%（30 人及以下放宽到 20%）',
    'Laid off at most 5.5% of insured staff last year (20% with 30 staff or fewer)',
    {
      type: 'layoff_rate',
      thresholdHeadcount: 30,
      smallEmployerRate: 0.2,
      largeEmployerRate: 0.055,
    },
  ),
];

export const COMPANY_SUBSIDIES = [
  {
    id: 'job-retention-refund',
    name: createText('失业保险稳岗返还', 'Job stabilisation refund'),
    summary: createText(
      '少裁员的企业可以拿回去年缴的一部分失业保险费。政策逐年发布，各地比例可能更低；5.5% 是 2025 年度的裁员线。',
      'Employers with few layoffs get part of last year’s unemployment premiums back. Rounds are announced yearly and local rates may be lower. The 5.5% limit is that of the 2025 round.',
    ),
    category: 'retention',
    audiences: ['company'],
    ...REGIONS.national,
    isFeatured: true,
    conditions: RETENTION_CONDITIONS,
    amount: {
      label: createText(
        '最高返还去年保费的 60%（大型企业 30%）',
        'Up to 60% of last year’s premiums (30% for large firms)',
      ),
      ceiling: { type: 'premium_share', smallRate: 0.6, largeRate: 0.3 },
    },
    validTo: '2026-12-31',
    isRenewable: true,
    source: {
      kind: 'secondary',
      date: '2026-06-18',
      url: 'http://www.smx.gov.cn/7804/2025/12/2184124.html',
    },
  },
  {
    id: 'job-retention-refund-chongqing',
    name: createText('重庆稳岗返还（2025 年度）', 'Chongqing job stabilisation refund, 2025'),
    summary: createText(
      '重庆 2025 年度的返还比例明显低于全国上限，可作为估算参考。裁员人数按领取了失业金的离职员工计算。',
      'Chongqing’s 2025 rates were well below the national ceiling, a useful guide for estimates. Layoffs count former staff who drew unemployment benefit.',
    ),
    category: 'retention',
    audiences: ['company'],
    ...REGIONS.chongqing,
    conditions: [
      ...RETENTION_CONDITIONS,
      defineCondition(
        'good-standing',
        '正常经营，不在经营异常或严重违法失信名单上',
        'Is trading, and on no abnormal-operation or serious-violation list',
      ),
    ],
    amount: {
      label: createText(
        '返还去年保费的 20%（大型企业 10%）',
        '20% of last year’s premiums (10% for large firms)',
      ),
      ceiling: { type: 'premium_share', smallRate: 0.2, largeRate: 0.1 },
    },
    validTo: '2025-12-31',
    source: {
      kind: 'government',
      date: '2025-06-12',
      url: 'https://rlsbj.cq.gov.cn/zwgk_182/zcjd/shbz/202506/t20250612_14708015.html',
    },
  },
  {
    id: 'job-expansion-grant',
    name: createText('一次性扩岗补助', 'Job expansion grant'),
    summary: createText(
      '每招一名符合条件的毕业生或失业青年，补助一次。有的地区按每人 1,000 元执行。',
      'A one-off grant for each eligible graduate or unemployed young person hired. Some regions pay ¥1,000.',
    ),
    category: 'hiring',
    audiences: ['company'],
    ...REGIONS.national,
    conditions: [
      EMPLOYER,
      defineCondition(
        'young-hires',
        '招用了应届生、离校两年内未就业的毕业生，或 16–24 岁登记失业青年',
        'Hired new graduates, graduates jobless within two years of leaving, or registered jobless people aged 16–24',
        { type: 'eligible_hires' },
      ),
      defineCondition(
        'hires-insured-3-months',
        '已签劳动合同，养老、失业、工伤保险缴满 3 个月',
        'They have contracts and 3 months of pension, unemployment and injury insurance',
      ),
    ],
    amount: {
      label: createText('每人最高 1,500 元', 'Up to ¥1,500 per hire'),
      ceiling: { type: 'per_hire', amountFen: 1500_00 },
    },
    validTo: '2026-12-31',
    isRenewable: true,
    source: {
      kind: 'secondary',
      date: '2026-06-18',
      url: 'https://www.tanghe.gov.cn/2026/01-06/1369287.html',
    },
  },
  {
    id: 'small-business-graduate-insurance-subsidy',
    name: createText('小微企业招用毕业生社保补贴', 'Insurance subsidy for hiring graduates'),
    summary: createText(
      '企业先照常为毕业生缴社保，再申请补回单位承担的部分。',
      'The company pays the graduate’s social insurance as usual, then claims its own share back.',
    ),
    category: 'hiring',
    audiences: ['company'],
    ...REGIONS.national,
    conditions: [
      EMPLOYER,
      SMALL_BUSINESS,
      defineCondition(
        'graduate-hires',
        '招用了离校两年内还没就业的毕业生，并已参保',
        'Hired and insured graduates who were jobless within two years of leaving',
      ),
      ONE_YEAR_CONTRACTS,
    ],
    amount: {
      label: createText(
        '单位缴纳的社保费，最长 12 个月',
        'The employer’s premiums, for up to 12 months',
      ),
    },
    source: { kind: 'secondary', date: '2022-08-15' },
  },
  {
    id: 'startup-loan-small-business',
    name: createText('小微企业创业担保贷款', 'Guaranteed loan for small businesses'),
    summary: createText(
      '这是需要偿还的贷款，由财政承担一部分利息。额度以当地经办机构答复为准。',
      'A loan that must be repaid, with part of the interest paid by the government. The local office sets the limit.',
    ),
    category: 'startup',
    audiences: ['company'],
    ...REGIONS.national,
    conditions: [
      EMPLOYER,
      SMALL_BUSINESS,
      defineCondition(
        'priority-hire-rate',
        '近一年新招的重点群体占员工的 10% 以上（超过 100 人的企业为 5%）',
        'Priority-group hires of the past year make up 10% of staff (5% above 100 staff)',
        {
          type: 'priority_hire_rate',
          thresholdHeadcount: 100,
          smallEmployerRate: 0.1,
          largeEmployerRate: 0.05,
        },
      ),
      ONE_YEAR_CONTRACTS,
    ],
    amount: { label: createText('贴息 50%', '50% of the interest is subsidised') },
    source: { kind: 'secondary', date: null },
  },
  {
    id: 'startup-insurance-subsidy-shanghai',
    name: createText('上海初创期社保补贴', 'Shanghai insurance subsidy for new businesses'),
    summary: createText(
      '按缴费下限计算单位承担的养老、医疗和失业保险费，补贴一半。人数和期限的上限来自非官方资料。',
      'Covers half of the employer’s pension, medical and unemployment premiums at the lowest base. The limits on staff and months come from an unofficial source.',
    ),
    category: 'insurance',
    audiences: ['company'],
    ...REGIONS.shanghai,
    conditions: [
      defineCondition('company-under-3-years', '成立未满 3 年', 'Was founded under 3 years ago', {
        type: 'company_age',
        maxMonths: 36,
      }),
      SMALL_BUSINESS,
      defineCondition(
        'shanghai-founder',
        '负责人持上海户籍或居住证',
        'Its head has a Shanghai hukou or residence permit',
      ),
      defineCondition(
        'hires-insured-6-months',
        '有员工已工作并参保满 6 个月',
        'Has staff employed and insured for 6 months',
      ),
    ],
    amount: {
      label: createText(
        '社保费的 50%，每月最多 8 人，最长 36 个月',
        '50% of premiums for up to 8 staff and 36 months',
      ),
    },
    source: { kind: 'government', date: '2024-10-22' },
  },
  {
    id: 'startup-loan-shenzhen',
    name: createText('深圳创业担保贷款', 'Shenzhen guaranteed startup loan'),
    summary: createText(
      '面向在深圳创业的个人和小微企业的贴息贷款。近一年带动 5 人以上就业的，额度可能更高。',
      'A subsidised loan for founders and small businesses in Shenzhen. The limit may be higher after creating 5 jobs in a year.',
    ),
    category: 'startup',
    audiences: ['individual', 'company'],
    ...REGIONS.shenzhen,
    conditions: [
      defineCondition(
        'shenzhen-business',
        '在深圳创业，或经营小微企业',
        'Runs a startup or small business in Shenzhen',
      ),
    ],
    validTo: '2029-09-29',
    amount: null,
    source: { ...UNCONFIRMED.source, date: '2024-07-18' },
  },
];
