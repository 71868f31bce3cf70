import { addEmployee, createCompany } from './company.js';
import { fundCompany, grantBenefit, joinWallet } from './wallet.js';

/**
 * Creates a company with `fundsFen` and an employee for each entry of `people`, through the given
 * `createUser`. Returns `{ admin, companyId, employees, grant, join }`.
 */
export async function createBenefitsCompany(
  createUser,
  { fundsFen = 1000_00, people = [{ name: '陈明' }], companyFields } = {},
) {
  const admin = await createUser({ role: 'admin' });
  const companyId = await createCompany(admin, companyFields);
  const employees = [];
  for (const person of people) employees.push(await addEmployee(admin, person));
  if (fundsFen > 0) await fundCompany(admin, companyId, fundsFen);

  /** Grants `amountFen` to every employee. `input` overrides the callable's other fields. */
  function grant(amountFen, input) {
    const recipients = employees.map(({ id }) => ({ employeeId: id, amountFen }));
    return grantBenefit(admin, companyId, recipients, input);
  }

  /** Links the first employee's wallet to `user`, by default a new one, and returns that user. */
  async function join(user) {
    const owner = user ?? (await createUser());
    const [{ id: employeeId, idLast4 }] = employees;
    await joinWallet(admin, owner, { companyId, employeeId, idLast4 });
    return owner;
  }

  return { admin, companyId, employees, grant, join };
}
