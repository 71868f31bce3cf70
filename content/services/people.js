import {
  BUSINESS_LICENCE,
  defineAnswer,
  defineFile,
  defineText,
  OPTIONAL,
  QUOTED_PRICE,
} from './builders.js';

export const PEOPLE_SERVICES = [
  {
    id: 'hr-agency',
    icon: 'users',
    audiences: ['company'],
    ...QUOTED_PRICE,
    name: defineText('人事代理', 'HR agency'),
    summary: defineText(
      '入职、转正、调岗、离职手续和档案',
      'Paperwork and records for joining, confirmation, transfer and exit',
    ),
    duration: defineText('5 个工作日内接手，按月办理', 'Set up in 5 working days, then monthly'),
    inclusions: [
      defineText('劳动合同签订和到期提醒', 'Contract signing and expiry reminders'),
      defineText('入转调离手续', 'Joining, confirmation, transfer and exit procedures'),
      defineText('人事档案和各类证明', 'Personnel files and certificates'),
    ],
    exclusion: defineText('仲裁和诉讼代理', 'Representation in arbitration or court'),
    materials: [
      defineAnswer('scope', '员工人数和所在城市', 'Headcount and cities'),
      BUSINESS_LICENCE,
      defineFile('roster', '员工花名册', 'Employee roster', OPTIONAL),
    ],
  },
  {
    id: 'flexible-staffing',
    icon: 'clock',
    audiences: ['company'],
    ...QUOTED_PRICE,
    name: defineText('灵活用工', 'Flexible staffing'),
    summary: defineText(
      '为短期、季节性和项目岗位找人并结算',
      'People for short-term, seasonal and project work',
    ),
    duration: defineText('5–10 个工作日到岗', 'People start in 5–10 working days'),
    inclusions: [
      defineText('用工方式合规评估', 'A check that the form of engagement is lawful'),
      defineText('招募、签约和排班', 'Recruiting, contracts and scheduling'),
      defineText('按工时对账结算', 'Settlement by hours worked'),
    ],
    exclusion: defineText(
      '超出报价所列人数和工时的部分，另行报价',
      'People or hours beyond the quote, which are quoted separately',
    ),
    materials: [
      defineAnswer('roles', '岗位和人数', 'Roles and headcount'),
      defineAnswer('period', '工作地点和起止时间', 'Place and dates'),
      BUSINESS_LICENCE,
    ],
  },
  {
    id: 'outsourcing',
    icon: 'boxes',
    audiences: ['company'],
    ...QUOTED_PRICE,
    name: defineText('业务外包', 'Outsourcing'),
    summary: defineText(
      '客服、数据处理、行政等整块业务按结果交付',
      'Customer service, data processing or administration, delivered by result',
    ),
    duration: defineText('10–15 个工作日启动', 'Starts in 10–15 working days'),
    inclusions: [
      defineText('梳理范围和验收标准', 'Scope and acceptance criteria'),
      defineText('组建并管理团队', 'A team, set up and managed'),
      defineText('每月交付报告', 'A monthly delivery report'),
    ],
    exclusion: defineText(
      '约定范围之外的工作，另行报价',
      'Work outside the agreed scope, which is quoted separately',
    ),
    materials: [
      defineAnswer('scope', '外包内容和业务量', 'The work and its volume'),
      BUSINESS_LICENCE,
      defineFile('process', '现有流程说明', 'Current process description', OPTIONAL),
    ],
  },
  {
    id: 'delegated-interview',
    icon: 'interview',
    audiences: ['company'],
    ...QUOTED_PRICE,
    name: defineText('委托筛选与初面', 'Screening and first interviews'),
    summary: defineText(
      '顾问筛简历、约候选人，完成第一轮面试',
      'An adviser screens resumes and holds the first interviews',
    ),
    duration: defineText('3–5 个工作日', '3–5 working days'),
    inclusions: [
      defineText('按岗位要求复核简历', 'Resumes reviewed against the role'),
      defineText('每人 30 分钟结构化初面', 'A structured 30-minute interview with each candidate'),
      defineText('逐人的面试记录和建议', 'Notes and a recommendation for each'),
    ],
    exclusion: defineText(
      '背景调查；是否录用由你决定',
      'Background checks. The hiring decision stays with you',
    ),
    materials: [
      defineAnswer('role', '岗位要求和面试人数', 'The role and number of candidates'),
      defineFile('resumes', '候选人简历', 'Candidates’ resumes'),
    ],
  },
];
