import {
  BUSINESS_LICENCE,
  defineAnswer,
  defineFile,
  defineFixedPrice,
  defineText,
  QUOTED_PRICE,
} from './builders.js';

export const BUSINESS_SERVICES = [
  {
    id: 'business-registration',
    icon: 'building',
    audiences: ['individual', 'company'],
    ...defineFixedPrice('business_registration', 598),
    name: defineText('公司注册', 'Business registration'),
    summary: defineText(
      '注册一家内资有限公司或个体工商户',
      'Register a domestic limited company or a sole proprietorship',
    ),
    duration: defineText('5–7 个工作日', '5–7 working days'),
    inclusions: [
      defineText('名称申报和经营范围拟定', 'Name filing and business scope wording'),
      defineText('章程和设立登记', 'Articles of association and the registration'),
      defineText('领取执照，完成税务信息确认', 'The licence collected and tax details confirmed'),
    ],
    exclusion: defineText(
      '注册地址租金、刻章和银行开户费用',
      'Rent for the registered address, seals and bank charges',
    ),
    materials: [
      defineAnswer('names', '备选名称（2–3 个）', 'Two or three proposed names'),
      defineAnswer('scope', '主营业务、注册资本和股东', 'Business, capital and shareholders'),
      defineFile(
        'identity',
        '法定代表人和股东身份证',
        'Identity cards of the representative and shareholders',
      ),
      defineFile('address', '注册地址证明', 'Proof of the registered address'),
    ],
  },
  {
    id: 'business-change',
    icon: 'edit',
    audiences: ['company'],
    ...defineFixedPrice('business_change', 398),
    name: defineText('工商变更', 'Registration changes'),
    summary: defineText(
      '变更名称、地址、法定代表人或经营范围中的一项',
      'Change one of name, address, legal representative or scope',
    ),
    duration: defineText('5 个工作日', '5 working days'),
    inclusions: [
      defineText('起草决议和章程修正案', 'The resolution and amended articles'),
      defineText('办理变更登记，换领执照', 'The change filed and a new licence collected'),
    ],
    exclusion: defineText('股权转让和跨省迁址', 'Share transfers and moves to another province'),
    materials: [
      defineAnswer('change', '变更事项和新内容', 'What changes, and to what'),
      BUSINESS_LICENCE,
      defineFile('articles', '现行公司章程', 'Current articles of association'),
    ],
  },
  {
    id: 'tax-filing',
    icon: 'receipt',
    audiences: ['company'],
    ...defineFixedPrice('tax_filing', 698),
    name: defineText('记账报税', 'Tax filing'),
    summary: defineText(
      '小规模纳税人一个季度的记账和申报',
      'One quarter of bookkeeping and returns for a small-scale taxpayer',
    ),
    duration: defineText('资料齐全后 5 个工作日', '5 working days after all documents arrive'),
    inclusions: [
      defineText('整理票据并记账', 'Invoices sorted and booked'),
      defineText('增值税和企业所得税季度申报', 'Quarterly VAT and corporate income tax returns'),
      defineText('季度财务报表', 'Quarterly financial statements'),
    ],
    exclusion: defineText(
      '应缴税款、审计和年度汇算',
      'The taxes due, audits and the annual reconciliation',
    ),
    materials: [
      defineAnswer('period', '申报所属季度', 'The quarter to file'),
      BUSINESS_LICENCE,
      defineFile('statement', '银行流水', 'Bank statements'),
      defineFile('invoices', '进销项发票', 'Sales and purchase invoices'),
    ],
  },
  {
    id: 'personal-tax-filing',
    icon: 'receipt',
    audiences: ['individual'],
    ...defineFixedPrice('personal_tax_filing', 128),
    name: defineText('个税年度汇算', 'Annual income tax return'),
    summary: defineText(
      '工资、劳务、稿酬合并汇算，扣除不漏项',
      'Wages, fees and royalties reconciled, with every deduction claimed',
    ),
    duration: defineText('2 个工作日', '2 working days'),
    inclusions: [
      defineText('核对全年收入和专项附加扣除', 'Income and special deductions checked'),
      defineText('比较年终奖的两种计税方式', 'Both ways to tax a bonus compared'),
      defineText('指导你在个税 App 提交', 'Guidance while you file in the tax app'),
    ],
    exclusion: defineText('需补缴的税款', 'Any tax still due'),
    materials: [
      defineAnswer('year', '汇算年度和收入类型', 'Tax year and kinds of income'),
      defineFile('income', '收入纳税明细', 'Income and tax details'),
    ],
  },
  {
    id: 'licence-application',
    icon: 'badge',
    audiences: ['individual', 'company'],
    ...QUOTED_PRICE,
    name: defineText('资质许可办理', 'Licence applications'),
    summary: defineText(
      '食品经营、人力资源服务、劳务派遣等许可',
      'Food, HR service, labour dispatch and other permits',
    ),
    duration: defineText(
      '10 个工作日递交，审批时间以部门为准',
      'Filed in 10 working days; the authority sets the review time',
    ),
    inclusions: [
      defineText(
        '核对场地、人员和资本条件',
        'Premises, staff and capital checked against the conditions',
      ),
      defineText('编写并递交申请材料', 'The application written and filed'),
      defineText('指导现场核查', 'Preparation for the site inspection'),
    ],
    exclusion: defineText(
      '政府部门收取的费用，按票据自行缴纳',
      'Government fees, which you pay against their receipts',
    ),
    materials: [
      defineAnswer('permit', '许可类型和城市', 'Permit and city'),
      BUSINESS_LICENCE,
      defineFile('premises', '经营场所证明', 'Proof of premises'),
    ],
  },
];
