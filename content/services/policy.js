import {
  defineAnswer,
  defineFile,
  defineText,
  IDENTITY_CARD,
  OPTIONAL,
  QUOTED_PRICE,
} from './builders.js';

export const POLICY_SERVICES = [
  {
    id: 'subsidy-application',
    icon: 'coins',
    audiences: ['individual', 'company'],
    ...QUOTED_PRICE,
    name: defineText('补贴申报', 'Subsidy application'),
    summary: defineText(
      '稳岗、创业、人才住房等补贴，从核对资格到递交',
      'Job stabilisation, startup and talent housing subsidies, from eligibility to filing',
    ),
    duration: defineText(
      '5–10 个工作日递交，审批时间以部门为准',
      'Filed in 5–10 working days; the authority sets the review time',
    ),
    inclusions: [
      defineText('对照现行政策核对资格', 'Eligibility checked against the current policy'),
      defineText('整理并递交申报材料', 'The application prepared and filed'),
      defineText('跟进审核和补正', 'Follow-up on the review and any corrections'),
    ],
    exclusion: defineText(
      '获批承诺：是否发放由主管部门决定',
      'A promise of approval, which is the authority’s decision',
    ),
    materials: [
      defineAnswer('programme', '想申请的补贴', 'The subsidy you want'),
      defineFile('proof', '身份证或营业执照', 'Identity card or business licence'),
      defineFile('record', '社保缴费证明', 'Proof of social insurance payments', OPTIONAL),
    ],
  },
  {
    id: 'household-registration',
    icon: 'house',
    audiences: ['individual', 'company'],
    ...QUOTED_PRICE,
    name: defineText('落户办理', 'Household registration'),
    summary: defineText(
      '人才引进、应届生和积分落户',
      'Hukou through talent, graduate or points schemes',
    ),
    duration: defineText(
      '10 个工作日递交，审批时间以部门为准',
      'Filed in 10 working days; the authority sets the review time',
    ),
    inclusions: [
      defineText('评估条件，比较落户途径', 'An assessment of the routes open to you'),
      defineText('材料预审和网上申报', 'Documents reviewed and filed online'),
      defineText('指导调档和户口迁移', 'Guidance on moving your file and hukou'),
    ],
    exclusion: defineText(
      '获批承诺：是否批准由主管部门决定',
      'A promise of approval, which is the authority’s decision',
    ),
    materials: [
      defineAnswer('city', '想落户的城市', 'Target city'),
      defineAnswer('background', '学历和当地社保年限', 'Education and years insured there'),
      IDENTITY_CARD,
      defineFile('diploma', '学历或职称证书', 'Degree or professional certificate', OPTIONAL),
    ],
  },
];
