import {
  AppError,
  evaluateSubsidy,
  formatYuan,
  getClientPath,
  getCompanySubsidyFacts,
  getPersonSubsidyFacts,
  getSubsidyState,
  isSubsidyOpen,
  SUBSIDY_SERVICE_ID,
} from '@xincheng/domain';

import { findMatchOrder, getMatchReference, refreshSubsidyMatches } from './matches.js';
import { createServiceOrder } from '../orders/index.js';
import { getProfileReference, requireCompanyAdmin } from '../platform/access.js';
import {
  findRecord,
  getRecord,
  getTimestamp,
  getToday,
  listRecords,
} from '../platform/documents.js';
import { db } from '../platform/firebase.js';

const MARKS_BY_RESULT = { true: '✓', false: '✗', null: '?' };
const FIGURE_LABELS = {
  insuredHeadcount: { zh: '参保人数', en: 'Insured staff' },
  layoffCount: { zh: '去年裁员人数', en: 'Laid off last year' },
  eligibleHireCount: { zh: '符合条件的新员工', en: 'Eligible hires' },
  priorityHireCount: { zh: '新招重点群体', en: 'Priority hires' },
  premiumFen: { zh: '去年缴纳的失业保险费', en: 'Last year’s unemployment premiums' },
  ceilingFen: { zh: '估算最高金额', en: 'Estimated maximum' },
};

async function loadFacts({ cipher, userId, companyId }) {
  if (companyId) {
    return getCompanySubsidyFacts(await requireCompanyAdmin(userId, companyId), getToday());
  }
  const reference = getProfileReference(userId);
  const profile = cipher.decryptRecord(reference.path, await getRecord(reference));
  return getPersonSubsidyFacts(profile, getToday());
}

/** Returns the names of the figures that the programme's check asks for. */
function listFigureNames(subsidy, conditions) {
  const names = new Set(conditions.flatMap(({ figureNames = [] }) => figureNames));
  if (subsidy.amount?.ceiling?.type === 'premium_share') names.add('premiumFen');
  return [...names];
}

function describeFigure(name, value, language) {
  const text = name.endsWith('Fen') ? `¥${formatYuan(value, { decimals: 'auto' })}` : value;
  return `${FIGURE_LABELS[name][language]}${language === 'zh' ? '：' : ': '}${text}`;
}

/** Returns the programme's name, its marked conditions, the entered figures and the estimate. */
function describeApplication({ subsidy, facts, answers, language }) {
  const { conditions, ceilingFen } = evaluateSubsidy(subsidy, facts, answers);
  const figures = { ...answers?.figures, ceilingFen };
  const conditionLines = conditions.map(
    ({ isMet, label }) => `${MARKS_BY_RESULT[isMet]} ${label[language]}`,
  );
  const figureLines = [...listFigureNames(subsidy, conditions), 'ceilingFen']
    .filter((name) => Number.isInteger(figures[name]))
    .map((name) => describeFigure(name, figures[name], language));
  return [subsidy.name[language], ...conditionLines, ...figureLines].join('\n');
}

/** Returns the client's application for `subsidyId` that is under way. Two admins share one. */
async function findOpenOrder({ clientPath, subsidyId, matchReference }) {
  const orders = await listRecords(
    db
      .collection('ServiceOrder')
      .where('clientPath', '==', clientPath)
      .where('subsidyId', '==', subsidyId),
  );
  // `subsidyId` is optional on a stored order, so a match may link one that the query misses.
  const matchOrder = matchReference && (await findMatchOrder(await findRecord(matchReference)));
  return [matchOrder, ...orders].find(
    (order) => order && !['cancelled', 'done'].includes(order.status),
  );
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
  const clientPath = getClientPath({ userId, companyId });
  const openOrder = await findOpenOrder({ clientPath, subsidyId, matchReference });
  // A retry with the same `orderId` goes on, since its first call may not have marked the match.
  if (openOrder && openOrder.id !== orderId) return { orderId: openOrder.id };

  await createServiceOrder({
    cipher,
    userId,
    orderId,
    companyId,
    subsidyId,
    serviceId: SUBSIDY_SERVICE_ID,
    note: subsidy.name[language],
    answers: { programme: describeApplication({ subsidy, facts, answers, language }) },
  });
  if (matchReference) {
    await refreshSubsidyMatches({ userId, input });
    const isMatched = await findRecord(matchReference);
    if (isMatched)
      await matchReference.update({ status: 'applied', orderId, updatedAt: getTimestamp() });
  }
  return { orderId };
}
