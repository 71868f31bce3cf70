/** Test logins. `wechatCode` is what the fake WeChat client accepts as the account's identity. */
export const DEMO_ACCOUNTS = {
  employee: {
    wechatCode: 'demo-employee',
    summary: '员工 · Employee with a benefits wallet',
    profile: {
      displayName: '陈明',
      cityCode: '110000',
      birthDate: '1985-06-15',
      gender: 'male',
      category: 'employee',
      monthlyWageFen: 20_000_00,
      contribYears: 15,
      accountBalanceFen: 180_000_00,
      targetIncomeFen: 14_000_00,
    },
  },
  freelancer: {
    wechatCode: 'demo-freelancer',
    summary: '自由职业者 · Freelancer',
    profile: {
      displayName: '苏晴',
      cityCode: '330100',
      birthDate: '1992-03-08',
      gender: 'female',
      category: 'flexible',
      contribYears: 7,
      accountBalanceFen: 42_000_00,
    },
  },
  admin: {
    wechatCode: 'demo-admin',
    summary: '企业管理员 · Company admin',
    role: 'admin',
    profile: { displayName: '王芳', cityCode: '110000' },
  },
  adviser: {
    wechatCode: 'demo-adviser',
    summary: '顾问 · Adviser',
    profile: { displayName: '林悦', cityCode: '110000' },
  },
};
