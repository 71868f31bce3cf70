import {
  BUSINESS_LICENCE,
  defineAnswer,
  defineFile,
  defineFixedPrice,
  defineText,
  OPTIONAL,
  QUOTED_PRICE,
} from './builders.js';

export const LEGAL_SERVICES = [
  {
    id: 'legal-consultation',
    icon: 'scale',
    audiences: ['individual'],
    ...defineFixedPrice('legal_consultation', 198),
    name: defineText('劳动问题咨询', 'Employment law consultation'),
    summary: defineText(
      '欠薪、辞退、竞业限制，一对一理清下一步',
      'Unpaid wages, dismissal or a non-compete, one to one',
    ),
    duration: defineText('1 个工作日内安排', 'Arranged within 1 working day'),
    inclusions: [
      defineText('30 分钟一对一咨询', 'A 30-minute consultation'),
      defineText('审阅一份合同或通知', 'One contract or notice reviewed'),
      defineText('书面的行动建议和证据清单', 'Written next steps and an evidence list'),
    ],
    exclusion: defineText('仲裁和诉讼代理', 'Representation in arbitration or court'),
    materials: [
      defineAnswer('issue', '遇到的问题', 'What happened'),
      defineFile('contract', '劳动合同或相关通知', 'Your contract or the notice', OPTIONAL),
    ],
  },
  {
    id: 'legal-adviser',
    icon: 'scale',
    audiences: ['company'],
    ...QUOTED_PRICE,
    name: defineText('企业法律顾问', 'Company legal adviser'),
    summary: defineText(
      '日常咨询、合同审查和用工合规',
      'Everyday advice, contract review and employment compliance',
    ),
    duration: defineText(
      '3 个工作日内开始，按约定期限服务',
      'Starts in 3 working days, for the agreed term',
    ),
    inclusions: [
      defineText('工作日法律咨询', 'Advice on working days'),
      defineText('合同和规章制度审查', 'Review of contracts and staff rules'),
      defineText('用工风险排查', 'An employment risk review'),
    ],
    exclusion: defineText('仲裁和诉讼代理', 'Representation in arbitration or court'),
    materials: [
      defineAnswer('needs', '主要需求和服务期限', 'Your needs and the term'),
      BUSINESS_LICENCE,
    ],
  },
  {
    id: 'partner-verification',
    icon: 'search',
    audiences: ['company'],
    ...defineFixedPrice('partner_verification', 198),
    name: defineText('合作方核查', 'Partner verification'),
    summary: defineText(
      '顾问逐项查询一家企业的官方公开记录',
      'An adviser checks one company in the official public registers',
    ),
    duration: defineText('1 个工作日', '1 working day'),
    inclusions: [
      defineText(
        '登记状态、经营异常和行政处罚',
        'Registration status, irregularities and penalties',
      ),
      defineText('被执行、失信和涉诉记录', 'Enforcement, default and court records'),
      defineText('附查询截图的书面报告', 'A written report with screenshots of each search'),
    ],
    exclusion: defineText('非公开的征信和财务数据', 'Credit or financial data that is not public'),
    materials: [
      defineAnswer('partner', '对方名称或统一社会信用代码', 'The partner’s name or credit code'),
      defineFile('contract', '拟签合同', 'Draft contract', OPTIONAL),
    ],
  },
];
