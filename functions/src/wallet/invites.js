import {
  AppError,
  formatWalletInviteCode,
  LIMITS,
  toChinaDay,
  WALLET_INVITE_CODE_LENGTH,
  WALLET_INVITE_VALID_DAYS,
} from '@xincheng/domain';

import { createCsvFile, formatCsvIdentifier } from './csv-file.js';
import { EXPORT_LABELS } from './export-labels.js';
import { createEmptyWallet } from './ledger.js';
import { describeEmployee, listRoster } from './roster.js';
import {
  addHours,
  employees,
  invites,
  linkChanges,
  splitIntoChunks,
  stampAt,
  wallets,
} from './store.js';
import { findAdviser } from '../advisers/index.js';
import { consumeInviteAttempt, generateInviteCode, hashInviteCode } from '../company/index.js';
import { assertAccess, getCompanyReference, requireCompanyAdmin } from '../platform/access.js';
import { findRecord, findRecords, listRecords } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

// WalletInvite/{employeeId} holds an employee's one code: hashed for look-up, encrypted for export.

const CHUNK_SIZE = 500;

/** Removing an admin raises the company's `inviteEpoch`, which voids the codes that they saw. */
function isInviteCurrent(invite, company, now) {
  return invite.expiresAt > now && invite.inviteEpoch === company.inviteEpoch;
}

/** Writes a new code for the employee, replacing any other. Returns `{ code, expiresAt }`. */
export function createInvite(transaction, { cipher, company, employeeId, now }) {
  const reference = invites.doc(employeeId);
  const code = generateInviteCode(WALLET_INVITE_CODE_LENGTH);
  const expiresAt = addHours(now, WALLET_INVITE_VALID_DAYS * 24);
  transaction.set(
    reference,
    stampAt(now, {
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

async function consumeAttempt(userId, now) {
  if (!(await consumeInviteAttempt('walletInvite', userId, now))) {
    const limit = LIMITS.inviteHourlyAttemptCount;
    throw new AppError(
      'wallet_invite_attempts',
      `User ${userId} made ${limit} attempts this hour`,
      {
        limit,
      },
    );
  }
}

/** An unknown code and wrong digits give the same error, so neither can be guessed alone. */
async function findInvitedEmployee(transaction, cipher, { code, idLast4 }) {
  const [invite] = await listRecords(
    invites.where('codeHash', '==', hashInviteCode(code)),
    transaction,
  );
  const employee = invite && (await findRecord(employees.doc(invite.id), transaction));
  const isMatch =
    employee &&
    employee.companyId === invite.companyId &&
    cipher.decryptFields(employees.doc(employee.id).path, employee.encrypted).idLast4 === idLast4;
  if (!isMatch) throw new AppError('wallet_invite_invalid', 'code and idLast4 match no invite');
  return { invite, employee };
}

function linkWallet(transaction, { userId, company, employee, wallet, now }) {
  const { id: employeeId } = employee;
  transaction.set(
    wallets.doc(employeeId),
    {
      ...(!wallet && createEmptyWallet(now)),
      ownerId: userId,
      joinedAt: now,
      companyId: company.id,
      companyName: company.name,
      employeeName: employee.name,
      updatedAt: now,
    },
    { merge: true },
  );
  transaction.update(employees.doc(employeeId), { walletUserId: userId, updatedAt: now });
  transaction.update(invites.doc(employeeId), { usedBy: userId, updatedAt: now });
  transaction.create(
    linkChanges.doc(),
    stampAt(now, { action: 'join', companyId: company.id, employeeId, actorId: userId }),
  );
}

/** Links the caller to the invited employee's wallet. A repeat by the same caller succeeds. */
export async function joinWallet({ cipher, getNow }, { userId, input }) {
  // An adviser obtains codes by relinking, so must not be able to redeem one.
  assertAccess(!(await findAdviser(userId)), userId, 'a wallet');
  await consumeAttempt(userId, getNow());
  return db.runTransaction(async (transaction) => {
    const { invite, employee } = await findInvitedEmployee(transaction, cipher, input);
    const company = await findRecord(getCompanyReference(invite.companyId), transaction);
    const wallet = await findRecord(wallets.doc(employee.id), transaction);
    const now = getNow();

    if (employee.walletUserId !== userId) {
      if (invite.usedBy || employee.walletUserId) {
        throw new AppError('wallet_invite_used', `The invite of employee ${employee.id} is used`);
      }
      if (!company || !isInviteCurrent(invite, company, now)) {
        throw new AppError(
          'wallet_invite_expired',
          `The invite of employee ${employee.id} is void`,
        );
      }
      linkWallet(transaction, { userId, company, employee, wallet, now });
    }
    return {
      walletId: employee.id,
      companyName: company.name,
      balanceFen: wallet?.balanceFen ?? 0,
    };
  });
}
