import {
  benefitStatementSchema,
  companyWalletSummarySchema,
  createTopUpSchema,
  dismissGrantFailuresSchema,
  grantBenefitSchema,
  issueWalletInvitesSchema,
  joinWalletSchema,
  listGrantRecipientsSchema,
  payHandoffSchema,
  recordWithdrawalSchema,
  refundGrantSchema,
  relinkWalletSchema,
  resendGrantsSchema,
  resolveReconciliationSchema,
  syncWithPartnerSchema,
  unlinkWalletSchema,
} from '@xincheng/domain';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { dismissGrantFailures, grantBenefit, listGrantRecipients, resendGrants } from './grants.js';
import { issueWalletInvites } from './invites.js';
import { joinWallet } from './join-wallet.js';
import { handleNotification } from './notifications.js';
import { payHandoff } from './pay-handoff.js';
import { recoverWallets, syncWithPartner } from './recovery.js';
import { refundGrant } from './refund-grants.js';
import { resolveReconciliationRecord } from './resolve-records.js';
import { getCompanyWalletSummary, recordWithdrawal, relinkWallet } from './staff.js';
import { getBenefitStatement } from './statement.js';
import { createTopUp } from './top-ups.js';
import { listWalletDeletionBlockers, unlinkOwnedWallets, unlinkWallet } from './unlink.js';
import { defineCallable } from '../platform/callable.js';
import { getTimestamp } from '../platform/documents.js';

export { hasWithdrawalEntry } from './staff.js';

/** For functions that handle a whole batch or roster. */
const BULK_OPTIONS = { timeoutSeconds: 300, memory: '512MiB' };

/** `getNow` returns the current time as an ISO 8601 timestamp. */
export function createWalletFeature({ cipher, paymentPartner, getNow = getTimestamp }) {
  const context = { cipher, paymentPartner, getNow };
  const defineHandler = (schema, handler, options) =>
    defineCallable({ schema, handler: (request) => handler(context, request), ...options });

  return {
    listDeletionBlockers: listWalletDeletionBlockers,
    deleteUserData: (userId) => unlinkOwnedWallets(context, userId),
    functions: {
      createTopUp: defineHandler(createTopUpSchema, createTopUp),
      listGrantRecipients: defineHandler(listGrantRecipientsSchema, listGrantRecipients),
      grantBenefit: defineHandler(grantBenefitSchema, grantBenefit, BULK_OPTIONS),
      resendGrants: defineHandler(resendGrantsSchema, resendGrants, BULK_OPTIONS),
      dismissGrantFailures: defineHandler(dismissGrantFailuresSchema, dismissGrantFailures),
      refundGrant: defineHandler(refundGrantSchema, refundGrant, BULK_OPTIONS),
      getBenefitStatement: defineHandler(benefitStatementSchema, getBenefitStatement, BULK_OPTIONS),
      issueWalletInvites: defineHandler(issueWalletInvitesSchema, issueWalletInvites, BULK_OPTIONS),
      unlinkWallet: defineHandler(unlinkWalletSchema, unlinkWallet),
      joinWallet: defineHandler(joinWalletSchema, joinWallet),
      payHandoff: defineHandler(payHandoffSchema, payHandoff),
      syncWithPartner: defineHandler(syncWithPartnerSchema, syncWithPartner, BULK_OPTIONS),

      getCompanyWalletSummary: defineHandler(companyWalletSummarySchema, getCompanyWalletSummary),
      recordWithdrawal: defineHandler(recordWithdrawalSchema, recordWithdrawal),
      relinkWallet: defineHandler(relinkWalletSchema, relinkWallet),
      resolveReconciliationRecord: defineHandler(
        resolveReconciliationSchema,
        resolveReconciliationRecord,
      ),

      receivePartnerNotification: onRequest(async (request, response) => {
        response.writeHead(await handleNotification(context, request)).end();
      }),
      recoverWallets: onSchedule({ schedule: 'every 5 minutes', ...BULK_OPTIONS }, () =>
        recoverWallets(context),
      ),
    },
  };
}
