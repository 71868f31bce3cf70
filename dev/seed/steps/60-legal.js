import { randomUUID } from 'node:crypto';

import { grantAiConsent } from '../../../test/support/ai.js';
import { saveDocument } from '../../../test/support/documents.js';

const QUESTIONS = ['上一家公司拖欠了两个月工资，我该怎么办？', '年假没休完，可以折成工资吗？'];

export async function seed({ accounts: { employee, admin } }) {
  await grantAiConsent(employee);
  for (const question of QUESTIONS) {
    await employee.call('aiLegal', { threadId: randomUUID(), questionId: randomUUID(), question });
  }
  await Promise.all([
    saveDocument(employee, 'wage_claim'),
    saveDocument(employee, 'arbitration_application'),
    saveDocument(admin, 'employment_contract'),
    saveDocument(admin, 'sales_agreement'),
  ]);
}
