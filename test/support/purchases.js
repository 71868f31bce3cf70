import { randomUUID } from 'node:crypto';

import { createFakeReceipt } from '../fakes/store-client.js';

/** Pays for `{ paperId }` or `{ orderId }` in the fake store. Returns the unverified receipt. */
export async function payForItem(user, item, receiptFields) {
  return createFakeReceipt(await user.call('createPurchaseIntent', item), receiptFields);
}

/** Pays for the item and verifies the receipt, which it returns. */
export async function buyItem(user, item, receiptFields) {
  const receipt = await payForItem(user, item, receiptFields);
  await user.call('verifyPurchase', receipt);
  return receipt;
}

/** Submits `answers` to the ExamPaper record `paper`. Returns the attempt id. */
export async function submitAnswers(user, paper, answers, attemptId = randomUUID()) {
  await user.call('submitAttempt', {
    attemptId,
    paperId: paper.id,
    revision: paper.revision,
    answers,
  });
  return attemptId;
}
