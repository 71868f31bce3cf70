import { AppError, LIMITS } from '@xincheng/domain';

import { employees, invites, linkChanges, wallets } from './collections.js';
import { isInviteCurrent } from './invites.js';
import { createEmptyWallet } from './ledger.js';
import { findAdviser } from '../advisers/index.js';
import { consumeInviteAttempt, hashInviteCode } from '../company/index.js';
import { assertAccess, getCompanyReference } from '../platform/access.js';
import { findRecord, listRecords, stampDocumentAt } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

async function consumeAttempt(userId, now) {
  if (!(await consumeInviteAttempt('walletInvite', userId, now))) {
    const limit = LIMITS.inviteHourlyAttemptCount;
    throw new AppError(
      'wallet_invite_attempts',
      `User ${userId} made ${limit} attempts this hour`,
      { limit },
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
    stampDocumentAt(now, { action: 'join', companyId: company.id, employeeId, actorId: userId }),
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
