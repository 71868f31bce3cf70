import { addDaysToDay, addMonthsToDay } from '@xincheng/domain';

import { getToday } from '../../../functions/src/platform/documents.js';
import { addEmployee, createCompany, recordLifeEvent } from '../../../test/support/company.js';

// Each entry is a name and the months since the hire date. 陈明 is the demo employee.
const STAFF_BY_DEPARTMENT = {
  研发部: {
    陈明: 52,
    周航: 40,
    孙立: 33,
    李思远: 28,
    刘一帆: 24,
    张博文: 19,
    杨柳: 16,
    黄子轩: 14,
    吴桐: 11,
    徐嘉宁: 9,
  },
  市场部: { 赵晓雯: 45, 马骁: 30, 朱婷: 21, 胡可: 13, 郭子涵: 8 },
  产品部: { 林书瑶: 38, 高远: 26, 罗欣: 17, 郑楠: 10 },
  客户成功部: { 梁爽: 31, 谢雨桐: 22, 宋佳音: 12 },
  财务部: { 何静: 60, 唐敏: 18 },
  人事行政部: { 王芳: 66, 韩雪松: 15 },
};
// Each has three months of probation, which ends in `dayCount` days.
const NEW_HIRES = [
  { name: '冯悦', department: '研发部', dayCount: 6 },
  { name: '曹宇', department: '市场部', dayCount: 19 },
  { name: '邓诗琪', department: '产品部', dayCount: 64 },
];
const DEMO_ID_LAST4 = '0618';

function listPeople(today) {
  const staff = Object.entries(STAFF_BY_DEPARTMENT).flatMap(([department, monthCounts]) =>
    Object.entries(monthCounts).map(([name, monthCount]) => ({
      name,
      department,
      hireDate: addDaysToDay(addMonthsToDay(today, -monthCount), -(monthCount % 17)),
    })),
  );
  const newHires = NEW_HIRES.map(({ dayCount, ...person }) => {
    const probationEndDate = addDaysToDay(today, dayCount);
    return { ...person, probationEndDate, hireDate: addMonthsToDay(probationEndDate, -3) };
  });
  const futureHire = { name: '许安然', department: '研发部', hireDate: addDaysToDay(today, 10) };
  return [...staff, ...newHires, futureHire].map((person, index) => ({
    ...person,
    employeeNumber: `YS${1001 + index}`,
    idLast4: person.name === '陈明' ? DEMO_ID_LAST4 : String(1000 + index * 271),
  }));
}

async function addEmployees(admin, people) {
  const employees = [];
  for (const person of people) employees.push(await addEmployee(admin, person));
  return employees;
}

async function seedMainCompany(demo, today) {
  const { admin } = demo.accounts;
  demo.companyId = await createCompany(admin, { creditCode: '91110108MA0000001D' });
  const people = listPeople(today);
  const [chenMing, ...colleagues] = people;
  const formerEmployee = {
    name: '彭磊',
    department: '市场部',
    idLast4: '503X',
    hireDate: '2022-05-09',
  };

  const transferred = await addEmployee(admin, {
    ...chenMing,
    department: '产品部',
    status: 'probation',
  });
  await recordLifeEvent(admin, transferred.id, 'confirm', {
    date: addMonthsToDay(chenMing.hireDate, 3),
  });
  await recordLifeEvent(admin, transferred.id, 'transfer', {
    date: addMonthsToDay(today, -14),
    department: chenMing.department,
    note: '转任支付平台技术负责人',
  });
  const leaver = await addEmployee(admin, formerEmployee);
  await recordLifeEvent(admin, leaver.id, 'leave', {
    date: addMonthsToDay(today, -2),
    note: '个人原因，工作已交接',
  });

  demo.employees = [
    { ...chenMing, id: transferred.id, companyId: demo.companyId },
    ...(await addEmployees(admin, colleagues)),
  ];
}

async function seedSecondCompany(demo, today) {
  const admin = await demo.server.createUser({
    role: 'admin',
    profile: { displayName: '沈知夏', cityCode: '310000' },
  });
  const id = await createCompany(admin, {
    name: '青禾设计',
    creditCode: '91310104MA00000024',
    cityCode: '310000',
    industry: 'services',
    foundedOn: '2023-09-12',
  });
  const hireDate = addMonthsToDay(today, -10);
  const employees = await addEmployees(admin, [
    { name: '陈明', idLast4: DEMO_ID_LAST4, department: '技术顾问', hireDate },
    { name: '沈知夏', idLast4: '2746', department: '设计部', hireDate },
    { name: '叶舟', idLast4: '8153', department: '设计部', hireDate },
  ]);
  demo.secondCompany = { id, admin, employees };
}

/**
 * Sets `demo.companyId`, `demo.employees` (the current ones, 陈明 first, each with its `id` and
 * entered fields) and `demo.secondCompany`, which also employs 陈明. Both companies are fictional.
 */
export async function seed(demo) {
  await seedMainCompany(demo, getToday());
  await seedSecondCompany(demo, getToday());
}
