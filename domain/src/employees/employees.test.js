import { recountCompanyEmployees } from './headcount.js';
import { applyLifeEvent, getInitialEmployeeStatus } from './life-cycle.js';
import { createEmployeeSearchKeys, toEmployeeSearchKey } from './search.js';

const EMPLOYEE = { department: '研发部', hireDate: '2026-03-01', probationEndDate: '2026-05-31' };

const applyEvent = (fields, kind) =>
  applyLifeEvent({ ...EMPLOYEE, ...fields }, { kind, date: '2026-03-02', department: '产品部' });

describe('applyLifeEvent', () => {
  test.each([
    ['onboarding', 'onboard', 'probation'],
    ['onboarding', 'leave', 'left'],
    ['probation', 'confirm', 'active'],
    ['probation', 'transfer', 'probation'],
    ['probation', 'leave', 'left'],
    ['active', 'transfer', 'transferred'],
    ['active', 'leave', 'left'],
    ['transferred', 'transfer', 'transferred'],
    ['transferred', 'leave', 'left'],
    ['left', 'onboard', 'active'],
  ])('%s + %s = %s', (status, kind, expectedStatus) => {
    expect(applyEvent({ status }, kind).status).toBe(expectedStatus);
  });

  test.each([
    ['onboarding', 'confirm'],
    ['onboarding', 'transfer'],
    ['probation', 'onboard'],
    ['active', 'onboard'],
    ['active', 'confirm'],
    ['transferred', 'onboard'],
    ['transferred', 'confirm'],
    ['left', 'confirm'],
    ['left', 'transfer'],
    ['left', 'leave'],
  ])('%s refuses %s', (status, kind) => {
    expect(() => applyEvent({ status }, kind)).toThrow(`Event ${kind} is not allowed`);
  });

  test('an archived employee takes no event', () => {
    expect(() => applyEvent({ status: 'active', isArchived: true }, 'leave')).toThrow('archived');
  });

  test('a start without probation leads to active', () => {
    const fields = { status: 'onboarding', probationEndDate: null };
    expect(applyEvent(fields, 'onboard').status).toBe('active');
  });

  test('a start after the planned end of probation drops the probation', () => {
    const fields = { status: 'onboarding', probationEndDate: '2026-03-01' };
    expect(applyEvent(fields, 'onboard')).toMatchObject({
      status: 'active',
      probationEndDate: null,
    });
  });

  test('the first start sets the hire date', () => {
    expect(applyEvent({ status: 'onboarding' }, 'onboard').hireDate).toBe('2026-03-02');
  });

  test('an event other than a transfer keeps the department', () => {
    expect(applyEvent({ status: 'probation' }, 'confirm').department).toBe('研发部');
  });
});

test.each([
  ['2026-02-28', 'onboarding'],
  ['2026-03-01', 'probation'],
  ['2026-05-31', 'probation'],
  ['2026-06-01', 'active'],
])('an employee added on %s starts as %s', (today, status) => {
  expect(getInitialEmployeeStatus(EMPLOYEE, today)).toBe(status);
});

test.each(['Li', 'li l', 'ＬＩ', 'ys1'])('the search %j finds Li Lei, YS100', (searchText) => {
  const searchKeys = createEmployeeSearchKeys({ name: 'Li Lei', employeeNumber: 'YS100' });
  expect(searchKeys).toContain(toEmployeeSearchKey(searchText));
});

test('a department disappears with its last employee', () => {
  const company = { headcount: 1, departments: [{ name: '研发部', headcount: 1 }] };
  const removed = [{ ...EMPLOYEE, status: 'active' }];
  expect(recountCompanyEmployees(company, { removed })).toEqual({ headcount: 0, departments: [] });
});
