let employeeCount = 0;

export const COMPANY_FIELDS = {
  name: '云杉科技',
  creditCode: '911101085923662400',
  cityCode: '110000',
  industry: 'technology',
  foundedOn: '2019-04-08',
};

/** Makes `user` the admin of a new company. Returns its id, and sets it as `user.companyId`. */
export async function createCompany(user, fields) {
  const { companyId } = await user.call('createCompany', { ...COMPANY_FIELDS, ...fields });
  user.companyId = companyId;
  return companyId;
}

/** Makes `user` a co-admin of the company of `admin`. */
export async function addCompanyAdmin(admin, user) {
  const { code } = await admin.call('createAdminInvite', { companyId: admin.companyId });
  const { companyId } = await user.call('joinCompany', { code });
  user.companyId = companyId;
}

/** Adds an active employee to the company of `admin`. Returns its id with the entered fields. */
export async function addEmployee(admin, fields) {
  employeeCount += 1;
  const patch = {
    companyId: admin.companyId,
    name: `员工${employeeCount}`,
    idLast4: '1234',
    hireDate: '2023-03-01',
    ...fields,
  };
  return { ...patch, id: await admin.edit({ collection: 'Employee', action: 'create', patch }) };
}

export function updateEmployee(admin, employeeId, patch) {
  return admin.edit({ collection: 'Employee', action: 'update', recordId: employeeId, patch });
}

/** Records an event of `kind`: `onboard`, `confirm`, `transfer` or `leave`. */
export function recordLifeEvent(admin, employeeId, kind, fields) {
  return updateEmployee(admin, employeeId, { lifeEvent: { kind, date: '2025-06-30', ...fields } });
}

export function deleteEmployee(admin, employeeId) {
  return admin.edit({ collection: 'Employee', action: 'delete', recordId: employeeId });
}

/** Returns an upload of a CSV roster. Each line is a name, ID, hire date, department and number. */
export function createRosterFile(lines) {
  const text = ['姓名,身份证号,入职日期,部门,工号', ...lines].join('\r\n');
  return { name: '花名册.csv', base64: Buffer.from(text).toString('base64') };
}
