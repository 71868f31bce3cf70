import {
  addHoursToTimestamp,
  AppError,
  formatWalletInviteCode,
  toChinaDay,
  WALLET_INVITE_CODE_LENGTH,
  WALLET_INVITE_VALID_DAYS,
} from '@xincheng/domain';

import { employees, invites } from './collections.js';
import { createCsvFile, formatCsvIdentifier } from './csv-file.js';
import { EXPORT_LABELS } from './export-labels.js';
import { describeEmployee, listRoster } from './roster.js';
import { generateInviteCode, hashInviteCode } from '../company/index.js';
import { requireCompanyAdmin } from '../platform/access.js';
import { splitIntoChunks } from '../platform/chunks.js';
import { findRecords, stampDocumentAt } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

// WalletInvite/{employeeId} holds an employee's one code: hashed for look-up, encrypted for export.

const CHUNK_SIZE = 500;

/** Removing an admin raises the company's `inviteEpoch`, which voids the codes that they saw. */
export function isInviteCurrent(invite, company, now) {
  return invite.expiresAt > now && invite.inviteEpoch === company.inviteEpoch;
}

/** Writes a new code for the employee, replacing any other. Returns `{ code, expiresAt }`. */
export function createInvite(transaction, { cipher, company, employeeId, now }) {
  const reference = invites.doc(employeeId);
  const code = generateInviteCode(WALLET_INVITE_CODE_LENGTH);
  const expiresAt = addHoursToTimestamp(now, WALLET_INVITE_VALID_DAYS * 24);
  transaction.set(
    reference,
    stampDocumentAt(now, {
      companyId: company.id,
      inviteEpoch: company.inviteEpoch,
      codeHash: hashInviteCode(code),
      encrypted: cipher.encryptFields(reference.path, { code }),
      expiresAt,
      usedBy: null,
    }),
  );
  return { code: formatWalletInviteCode(code), expiresAt };
}

function readInvite(cipher, invite) {
  const { code } = cipher.decryptFields(invites.doc(invite.id).path, invite.encrypted);
  return { code: formatWalletInviteCode(code), expiresAt: invite.expiresAt };
}

function issueChunk({ cipher, getNow }, { userId, input }, chunk) {
  return db.runTransaction(async (transaction) => {
    const company = await requireCompanyAdmin(userId, input.companyId, transaction);
    const employeeIds = chunk.map((employee) => employee.id);
    const storedInvites = await findRecords(invites, employeeIds, transaction);
    const now = getNow();
    return chunk.map((employee, index) => {
      const invite = storedInvites[index];
      const isReusable =
        invite?.companyId === company.id && !invite.usedBy && isInviteCurrent(invite, company, now);
      const codeFields =
        isReusable && !input.shouldReplace
          ? readInvite(cipher, invite)
          : createInvite(transaction, { cipher, company, employeeId: employee.id, now });
      return { ...describeEmployee(employee), ...codeFields };
    });
  });
}

async function listInvitees({ companyId, employeeIds }) {
  const records = employeeIds
    ? await findRecords(employees, [...new Set(employeeIds)])
    : await listRoster(companyId);
  return records.filter((employee) => employee?.companyId === companyId && !employee.walletUserId);
}

export async function issueWalletInvites(context, request) {
  const company = await requireCompanyAdmin(request.userId, request.input.companyId);
  const invitees = await listInvitees(request.input);
  if (invitees.length === 0) {
    throw new AppError('wallet_nobody_to_invite', 'No selected employee is without an account');
  }
  const issuedInvites = [];
  for (const chunk of splitIntoChunks(invitees, CHUNK_SIZE)) {
    issuedInvites.push(...(await issueChunk(context, request, chunk)));
  }

  const labels = EXPORT_LABELS[request.input.language];
  const file = await createCsvFile(`${company.name} ${labels.invitesTitle}`, [
    [...labels.employeeColumns, ...labels.inviteColumns],
    ...issuedInvites.map(({ name, department, employeeNumber, code, expiresAt }) => [
      name,
      department,
      formatCsvIdentifier(employeeNumber),
      code,
      toChinaDay(expiresAt),
    ]),
  ]);
  return { invites: issuedInvites, file };
}
