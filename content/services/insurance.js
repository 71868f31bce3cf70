import {
  BUSINESS_LICENCE,
  defineAnswer,
  defineFile,
  defineFixedPrice,
  defineText,
  FREE_PRICE,
  IDENTITY_CARD,
  OPTIONAL,
  QUOTED_PRICE,
} from './builders.js';

export const INSURANCE_SERVICES = [
  {
    id: 'personal-insurance',
    icon: 'shield',
    audiences: ['individual'],
    ...defineFixedPrice('personal_insurance', 98),
    name: defineText('个人社保公积金代办', 'Personal social insurance'),
    summary: defineText(
      '灵活就业参保、转移接续、公积金开户或提取，一次办一项',
      'One filing: enrolment as self-employed, a transfer, or a provident fund matter',
    ),
    duration: defineText('3–5 个工作日', '3–5 working days'),
    inclusions: [
      defineText(
        '核对参保资格，帮你选缴费基数',
        'An eligibility check and help choosing your contribution base',
      ),
      defineText('准备表单并跟进办理', 'Forms prepared and the filing followed up'),
      defineText('交付办理回执', 'The official receipt'),
    ],
    exclusion: defineText(
      '社保和公积金本身由你直接缴给经办机构；不提供挂靠单位代缴',
      'The contributions, which you pay to the authority yourself. We do not enrol you under an employer you do not work for',
    ),
    materials: [
      defineAnswer('request', '办理城市和事项', 'City and what you need'),
      IDENTITY_CARD,
      defineFile('record', '参保记录', 'Contribution record', OPTIONAL),
    ],
  },
  {
    id: 'company-insurance',
    icon: 'shield',
    audiences: ['company'],
    ...QUOTED_PRICE,
    name: defineText('企业社保公积金代理', 'Social insurance agency'),
    summary: defineText(
      '用企业自己的账户办理开户、增减员和基数申报',
      'Accounts, joiners, leavers and base declarations under your own registration',
    ),
    duration: defineText('5 个工作日内接手，按月办理', 'Set up in 5 working days, then monthly'),
    inclusions: [
      defineText('社保、公积金账户开立或接管', 'Accounts opened or taken over'),
      defineText(
        '每月增减员和年度基数申报',
        'Monthly joiners and leavers, and the yearly base declaration',
      ),
      defineText('每月缴费明细', 'A monthly contribution statement'),
    ],
    exclusion: defineText(
      '企业和员工应缴的社保、公积金',
      'The contributions of the company and its employees',
    ),
    materials: [
      defineAnswer('scope', '参保城市和人数', 'Cities and headcount'),
      BUSINESS_LICENCE,
      defineFile('roster', '员工花名册', 'Employee roster'),
    ],
  },
  {
    id: 'payroll',
    icon: 'banknote',
    audiences: ['company'],
    ...QUOTED_PRICE,
    name: defineText('薪酬核算与个税申报', 'Payroll'),
    summary: defineText(
      '算工资、做工资条、报个税',
      'Pay calculation, payslips and income tax filing',
    ),
    duration: defineText('每月资料齐全后 3 个工作日', '3 working days after each month’s data'),
    inclusions: [
      defineText('按考勤和薪酬规则核算工资', 'Pay calculated from attendance and your pay rules'),
      defineText('工资条和银行代发文件', 'Payslips and the bank’s payment file'),
      defineText('个税预扣预缴申报', 'Income tax withholding returns'),
    ],
    exclusion: defineText('工资和税款本身', 'The wages and taxes themselves'),
    materials: [
      defineAnswer('scope', '人数和发薪日', 'Headcount and pay day'),
      BUSINESS_LICENCE,
      defineFile('payroll', '最近一个月工资表', 'Latest monthly payroll'),
    ],
  },
  {
    id: 'fund-withdrawal',
    icon: 'undo',
    audiences: ['company'],
    ...FREE_PRICE,
    name: defineText('福利余额退回', 'Benefit fund withdrawal'),
    summary: defineText(
      '把尚未发放的福利资金退回企业账户',
      'Return benefit funds that you have not granted to the company’s account',
    ),
    duration: defineText('3 个工作日', '3 working days'),
    inclusions: [
      defineText(
        '核对可退余额和收款账户',
        'A check of the available balance and the receiving account',
      ),
      defineText(
        '退回企业对公账户并记入账单',
        'A transfer to the company’s account, recorded in your statement',
      ),
    ],
    exclusion: defineText('已经发给员工的福利', 'Benefits already granted to employees'),
    materials: [
      defineAnswer('amount', '退回金额（元）', 'Amount in yuan'),
      defineAnswer(
        'account',
        '对公账户户名、开户行和账号',
        'Company account name, bank and number',
      ),
    ],
  },
];
