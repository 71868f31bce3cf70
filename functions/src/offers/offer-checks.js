import {
  checkOfferText,
  isChineseOffer,
  isMissingTermCode,
  rateOfferFlags,
} from '@xincheng/domain';

import { OFFER_REVIEW_TASK, toModelFlags } from './offer-review.js';
import { runAiTask } from '../ai/index.js';
import { loadPolicy } from '../calculators/index.js';
import { findOwnedRecord, requireOwnedRecord } from '../platform/access.js';
import { getTimestamp, getToday, stampDocument } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

function getCheckReference(checkId) {
  return db.doc(`OfferCheck/${checkId}`);
}

/** The flags quote the offer, so they are encrypted with its text. */
function toStoredResult({ cipher, path, text, flags: unsortedFlags }) {
  const { flags, risk } = rateOfferFlags(unsortedFlags);
  return {
    risk,
    problemCount: flags.filter(({ code }) => !isMissingTermCode(code)).length,
    encrypted: cipher.encryptFields(path, { text, flags }),
  };
}

/** Stores an OfferCheck with the rules' flags. It calls no model, so it needs no AI consent. */
export async function checkOffer({ cipher, userId, input }) {
  const { checkId, text, cityCode, employerName } = input;
  const reference = getCheckReference(checkId);
  const isChinese = isChineseOffer(text);
  const { flags } = checkOfferText({ text, cityCode, today: getToday() }, await loadPolicy());
  // The rules would report every term of an offer in another language as missing.
  const keptFlags = flags.filter(({ code }) => isChinese || !isMissingTermCode(code));
  const result = toStoredResult({ cipher, path: reference.path, text, flags: keptFlags });

  await db.runTransaction(async (transaction) => {
    // A repeated call replaces the caller's own check.
    await findOwnedRecord(userId, reference, transaction);
    const fields = { cityCode, employerName, isChinese, partnerAnswers: {}, reviewStatus: null };
    transaction.set(reference, stampDocument({ ...fields, ...result, ownerId: userId }));
  });
  return { risk: result.risk };
}

/** Adds the model's flags to an OfferCheck, replacing earlier ones. A failure keeps every flag. */
export async function reviewOffer({ cipher, llmClient, userId, input }) {
  const reference = getCheckReference(input.checkId);
  const { path } = reference;
  const check = cipher.decryptRecord(path, await requireOwnedRecord(userId, reference));
  const ruleFlags = check.flags.filter(({ isFromModel }) => !isFromModel);
  const { status, result, isTrimmed } = await runAiTask({
    llmClient,
    userId,
    task: OFFER_REVIEW_TASK,
    language: input.language,
    input: { offer: check.text },
    context: { flaggedCodes: ruleFlags.map(({ code }) => code) },
  });

  const modelFlags = result && toModelFlags(result.findings, { text: check.text, ruleFlags });
  const flags = modelFlags ? [...ruleFlags, ...modelFlags] : check.flags;
  await db.runTransaction(async (transaction) => {
    // The user may have deleted the check during the model call.
    await requireOwnedRecord(userId, reference, transaction);
    transaction.update(reference, {
      ...toStoredResult({ cipher, path, text: check.text, flags }),
      reviewStatus: status,
      isTrimmed,
      updatedAt: getTimestamp(),
    });
  });
  return { status, result: modelFlags && { flags: modelFlags }, isTrimmed };
}
