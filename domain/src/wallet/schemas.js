import * as v from 'valibot';

import { GRANT_NOTE_LENGTH, GRANT_OCCASIONS, PAYMENT_CATEGORIES } from './constants.js';
import { WALLET_INVITE_CODE_LENGTH } from './invite-codes.js';
import { normalizeTypedCode } from '../company/index.js';
import { LIMITS } from '../core/limits.js';
import {
  createAmountSchema,
  createChoiceSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  languageSchema,
  monthSchema,
} from '../core/schemas.js';
import { employeeIdLast4Schema } from '../employees/index.js';

// Leaves room in a grant's id, which is `<requestId>_<recipient index>`.
const requestIdSchema = v.pipe(idSchema, v.maxLength(64));
const returnUrlSchema = v.pipe(v.string(), v.maxLength(500), v.regex(/^[a-z][\w+.-]*:\/\/\S*$/));

export const grantAmountSchema = createAmountSchema({ minFen: 1, maxFen: LIMITS.grantFen });
export const topUpAmountSchema = createAmountSchema({ minFen: 1 });
export const grantOccasionSchema = createChoiceSchema(GRANT_OCCASIONS);
export const grantNoteSchema = createOptionalTextSchema(GRANT_NOTE_LENGTH);

function hasUniqueEmployees(recipients) {
  return new Set(recipients.map((recipient) => recipient.employeeId)).size === recipients.length;
}

const grantRecipientsSchema = v.pipe(
  v.array(v.object({ employeeId: idSchema, amountFen: grantAmountSchema })),
  v.nonEmpty('validation.grantRecipientsEmpty'),
  v.maxLength(
    LIMITS.grantRecipientCount,
    `validation.grantRecipientsTooMany?limit=${LIMITS.grantRecipientCount}`,
  ),
  v.check(hasUniqueEmployees, 'validation.grantRecipientRepeated'),
);

export const createTopUpSchema = v.object({
  companyId: idSchema,
  requestId: requestIdSchema,
  amountFen: topUpAmountSchema,
  returnUrl: returnUrlSchema,
});

export const listGrantRecipientsSchema = v.object({
  companyId: idSchema,
  department: v.nullish(createOptionalTextSchema(LIMITS.nameLength)),
});

export const grantBenefitSchema = v.object({
  companyId: idSchema,
  requestId: requestIdSchema,
  occasion: grantOccasionSchema,
  note: v.optional(grantNoteSchema, ''),
  recipients: grantRecipientsSchema,
  isDuplicateConfirmed: v.optional(v.boolean(), false),
});

export const resendGrantsSchema = v.object({
  batchId: idSchema,
  requestId: requestIdSchema,
  grantId: v.optional(idSchema),
});

export const dismissGrantFailuresSchema = v.object({ batchId: idSchema });

export const refundGrantSchema = v.union([
  v.strictObject({ grantId: idSchema }),
  v.strictObject({ batchId: idSchema }),
]);

export const syncWithPartnerSchema = v.union([
  v.strictObject({ batchId: idSchema }),
  v.strictObject({ topUpId: idSchema }),
  v.strictObject({ walletId: idSchema }),
]);

export const payHandoffSchema = v.object({
  walletId: idSchema,
  category: v.picklist(PAYMENT_CATEGORIES),
  returnUrl: returnUrlSchema,
});

export const issueWalletInvitesSchema = v.object({
  companyId: idSchema,
  employeeIds: v.optional(
    v.pipe(v.array(idSchema), v.nonEmpty(), v.maxLength(LIMITS.grantRecipientCount)),
  ),
  shouldReplace: v.optional(v.boolean(), false),
  language: languageSchema,
});

export const joinWalletSchema = v.object({
  code: v.pipe(
    createTextSchema(LIMITS.nameLength),
    v.transform(normalizeTypedCode),
    v.length(
      WALLET_INVITE_CODE_LENGTH,
      `validation.walletInviteCode?length=${WALLET_INVITE_CODE_LENGTH}`,
    ),
  ),
  idLast4: employeeIdLast4Schema,
});

export const unlinkWalletSchema = v.object({ employeeId: idSchema });

export const benefitStatementSchema = v.object({
  companyId: idSchema,
  month: monthSchema,
  withFile: v.optional(v.boolean(), false),
  language: languageSchema,
});

export const companyWalletSummarySchema = v.object({
  companyId: idSchema,
  employeeName: v.optional(createOptionalTextSchema(LIMITS.nameLength), ''),
});

export const recordWithdrawalSchema = v.object({
  orderId: idSchema,
  amountFen: topUpAmountSchema,
  reference: createTextSchema(LIMITS.nameLength),
});

export const relinkWalletSchema = v.object({
  employeeId: idSchema,
  reason: createTextSchema(LIMITS.noteLength),
});

export const resolveReconciliationSchema = v.object({
  recordId: idSchema,
  action: createChoiceSchema(['retry', 'dismiss']),
  note: createTextSchema(LIMITS.noteLength),
});
