import { createText, defineCondition, REGIONS } from './shared.js';

const FLEXIBLE_WORKER = defineCondition(
  'flexible-worker',
  '目前是灵活就业',
  'I am in flexible employment',
  { type: 'flexible_worker' },
);
const SELF_INSURED = defineCondition(
  'self-insured',
  '正在自己缴纳社保',
  'I pay my own social insurance',
);
const RECENT_GRADUATE = defineCondition(
  'graduated-within-2-years',
  '高校毕业不满两年',
  'I left college under two years ago',
);

export const INDIVIDUAL_SUBSIDIES = [
  {
    id: 'flexible-insurance-subsidy-hardship',
    name: createText('就业困难人员社保补贴', 'Insurance subsidy for people in job hardship'),
    summary: createText(
      '先到户籍地或常住地办理就业困难认定，再按实际缴的社保费申请。离退休不到 5 年的，可以一直领到退休。',
      'Get hardship status where you live, then claim on the premiums that you paid. Within 5 years of retirement, it can run until you retire.',
    ),
    category: 'insurance',
    audiences: ['individual'],
    ...REGIONS.national,
    conditions: [
      FLEXIBLE_WORKER,
      SELF_INSURED,
      defineCondition(
        'hardship-status',
        '已被认定为就业困难人员',
        'I have official job-hardship status',
      ),
    ],
    amount: {
      label: createText(
        '最高补社保费的 2/3，最长 3 年',
        'Up to 2/3 of premiums, for up to 3 years',
      ),
    },
    source: {
      kind: 'government',
      date: '2025-07-02',
      url: 'https://www.haibowan.gov.cn/c/2025-07-02/48966.shtml',
    },
  },
  {
    id: 'flexible-insurance-subsidy-graduate',
    name: createText('毕业生灵活就业社保补贴', 'Insurance subsidy for freelancing graduates'),
    summary: createText(
      '毕业后没进单位、自己缴社保的，可以申请补回一部分。',
      'Graduates who have no employer and pay their own insurance can claim part of it back.',
    ),
    category: 'insurance',
    audiences: ['individual'],
    ...REGIONS.national,
    conditions: [FLEXIBLE_WORKER, SELF_INSURED, RECENT_GRADUATE],
    amount: {
      label: createText(
        '最高补社保费的 2/3，最长 2 年',
        'Up to 2/3 of premiums, for up to 2 years',
      ),
    },
    source: { kind: 'secondary', date: '2024-11-05' },
  },
  {
    id: 'skill-upgrade-subsidy',
    name: createText('技能提升补贴', 'Skill upgrade subsidy'),
    summary: createText(
      '考下技能证书后申领，通常一年一次，同一工种同一等级只能领一次。参保 12 个月是阶段性放宽的门槛，不延续则恢复为 36 个月。',
      'Claimed after earning a skills certificate, usually once a year and once per trade and level. The 12-month threshold is temporary; without renewal it returns to 36.',
    ),
    category: 'skills',
    audiences: ['individual'],
    ...REGIONS.national,
    conditions: [
      defineCondition(
        'unemployment-insured',
        '在职且失业保险累计缴满 12 个月，或正在领失业金',
        'I am employed with 12 months of unemployment insurance, or draw its benefit',
      ),
      defineCondition(
        'skills-certificate',
        '拿到了技能类职业资格或技能等级证书',
        'I earned a vocational or skill-level certificate',
      ),
      defineCondition(
        'certificate-unclaimed',
        '这本证书没有领过培训补贴',
        'No training subsidy was claimed for it',
      ),
    ],
    amount: {
      label: createText(
        '初级、中级、高级最高 1,000、1,500、2,000 元',
        'Up to ¥1,000, ¥1,500 or ¥2,000 by level',
      ),
      ceiling: { type: 'fixed', amountFen: 2000_00 },
    },
    validTo: '2025-12-31',
    isRenewable: true,
    source: {
      kind: 'government',
      date: '2025-06-03',
      url: 'http://www.weixi.gov.cn/zfxxgk_weixi/fdzdgknr/zdmslyxx/wgjyxx/wgjygzdt/202506/20250603_227673.html',
    },
  },
  {
    id: 'startup-loan-individual',
    name: createText('个人创业担保贷款', 'Guaranteed startup loan'),
    summary: createText(
      '这是需要偿还的贷款，由财政承担一部分利息。额度取自一份地方办事指南，你所在的城市可能不同。',
      'A loan that must be repaid, with part of the interest paid by the government. The limit comes from one city’s guide and may differ in yours.',
    ),
    category: 'startup',
    audiences: ['individual'],
    ...REGIONS.national,
    conditions: [
      defineCondition(
        'loan-priority-group',
        '属于重点群体，如高校毕业生、退役军人、登记失业人员、返乡创业者或网络商户',
        'I am in a priority group, such as graduates, veterans, registered jobless people, returning migrants or online sellers',
      ),
      defineCondition(
        'no-other-loans',
        '本人和配偶没有其他贷款（房贷、车贷、助学贷款和 5 万元以下消费贷不算）',
        'My spouse and I have no loans besides home, car, student and consumer loans under ¥50,000',
      ),
    ],
    amount: {
      label: createText(
        '最高贷 30 万元，最长 3 年，贴息 50%',
        'Borrow up to ¥300,000 for 3 years, with 50% of the interest subsidised',
      ),
    },
    source: { kind: 'secondary', date: null },
  },
  {
    id: 'startup-grant-guangdong',
    name: createText('广东一次性创业资助', 'Guangdong startup grant'),
    summary: createText(
      '创业满半年并带动就业后，由法定代表人或经营者申请，每人只能领一次。',
      'The founder applies after six months of trading with at least one employee. It is paid once per person.',
    ),
    category: 'startup',
    audiences: ['individual'],
    ...REGIONS.guangdong,
    conditions: [
      defineCondition(
        'grant-age',
        '女性 55 岁、男性 60 岁及以下',
        'I am at most 55 (women) or 60 (men)',
        { type: 'age', maxYears: { female: 55, male: 60 } },
      ),
      defineCondition(
        'grant-priority-group',
        '是在校生、毕业 5 年内的学生、退役军人、登记失业人员或返乡创业者等',
        'I am a student, a graduate of the last 5 years, a veteran, registered jobless or a returning founder',
      ),
      defineCondition(
        'business-6-months',
        '名下企业或个体户登记满 6 个月，且不在经营异常名录',
        'My business is 6 months old and not listed as abnormal',
      ),
      defineCondition(
        'employee-insured-3-months',
        '除本人外，有员工已连续参保 3 个月',
        'An employee other than me has been insured for the last 3 months',
      ),
    ],
    amount: {
      label: createText('一次性 10,000 元', '¥10,000, once'),
      ceiling: { type: 'fixed', amountFen: 10_000_00 },
    },
    source: { kind: 'secondary', date: '2024-04-18' },
  },
  {
    id: 'startup-grant-shanghai',
    name: createText('上海首次创业补贴', 'Shanghai first-time founder grant'),
    summary: createText(
      '面向在上海第一次创业的毕业生。这里只列出了主要条件，完整要求请顾问核实。',
      'For graduates who start their first business in Shanghai. Only the main conditions are listed; an adviser can confirm the rest.',
    ),
    category: 'startup',
    audiences: ['individual'],
    ...REGIONS.shanghai,
    conditions: [
      RECENT_GRADUATE,
      defineCondition('first-business', '这是我第一次创业', 'This is my first business'),
    ],
    amount: {
      label: createText('一次性 8,000 元', '¥8,000, once'),
      ceiling: { type: 'fixed', amountFen: 8000_00 },
    },
    source: { kind: 'secondary', date: '2025-08-21' },
  },
];
