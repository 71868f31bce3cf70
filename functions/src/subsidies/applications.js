import {
  AppError,
  evaluateSubsidy,
  getCompanySubsidyFacts,
  getPersonSubsidyFacts,
  getSubsidyState,
  isSubsidyOpen,
  SUBSIDY_SERVICE_ID,
} from '@xincheng/domain';

import { findMatchOrder, getMatchReference, refreshSubsidyMatches } from './matches.js';
import { createServiceOrder } from '../orders/index.js';
import { getProfileReference, requireCompanyAdmin } from '../platform/access.js';
import { findRecord, getRecord, getTimestamp, getToday } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

const MARKS_BY_RESULT = { true: '✓', false: '✗', null: '?' };

async function loadFacts({ cipher, userId, companyId }) {
  if (companyId) {
    return getCompanySubsidyFacts(await requireCompanyAdmin(userId, companyId), getToday());
  }
  const reference = getProfileReference(userId);
  const profile = cipher.decryptRecord(reference.path, await getRecord(reference));
  return getPersonSubsidyFacts(profile, getToday());
}

/** Returns the programme's name and one marked line per condition, for the adviser. */
function describeApplication(subsidy, { conditions }, language) {
  const lines = conditions.map(
    ({ isMet, label }) => `${MARKS_BY_RESULT[isMet]} ${label[language]}`,
  );
  return [subsidy.name[language], ...lines].join('\n');
}

/** Returns the id of the match's order while that is under way, so that two admins share one. */
async function findOpenOrderId(matchReference) {
  const order = await findMatchOrder(await findRecord(matchReference));
  return order && !['cancelled', 'done'].includes(order.status) ? order.id : null;
}

/** Orders the application for a subsidy, and marks a company's match `applied`. */
export async function applyForSubsidy({ cipher, userId, input }) {
  const { orderId, subsidyId, companyId, answers, language } = input;
  const facts = await loadFacts({ cipher, userId, companyId });
  const subsidy = await getRecord(db.doc(`Subsidy/${subsidyId}`));
  const audience = companyId ? 'company' : 'individual';
  if (
    !subsidy.audiences.includes(audience) ||
    !isSubsidyOpen(getSubsidyState(subsidy, getToday()))
  ) {
    throw new AppError('subsidy_closed', `Subsidy ${subsidyId} is closed to audience ${audience}`);
  }

  const matchReference = companyId && getMatchReference(companyId, subsidyId);
  const openOrderId = matchReference && (await findOpenOrderId(matchReference));
  if (openOrderId) return { orderId: openOrderId };

  const evaluation = evaluateSubsidy(subsidy, facts, answers);
  await createServiceOrder({
    cipher,
    userId,
    orderId,
    companyId,
    serviceId: SUBSIDY_SERVICE_ID,
    note: subsidy.name[language],
    answers: { programme: describeApplication(subsidy, evaluation, language) },
  });
  if (matchReference) {
    await refreshSubsidyMatches({ userId, input });
    const isMatched = await findRecord(matchReference);
    if (isMatched)
      await matchReference.update({ status: 'applied', orderId, updatedAt: getTimestamp() });
  }
  return { orderId };
}
