import { isDeepStrictEqual } from 'node:util';

import {
  addMonthsToDay,
  AppError,
  getCompanySubsidyFacts,
  isCurrentEmployee,
  matchSubsidies,
} from '@xincheng/domain';
import * as v from 'valibot';

import { requireCompanyAdmin } from '../platform/access.js';
import { parseInput } from '../platform/callable.js';
import {
  findRecord,
  getRecord,
  getTimestamp,
  getToday,
  listRecords,
  stampDocument,
} from '../platform/documents.js';
import { db } from '../platform/firebase.js';

const RECENT_HIRE_MONTHS = 12;

const statusPatchSchema = v.strictObject({ status: v.picklist(['new', 'dismissed']) });

export function getMatchReference(companyId, subsidyId) {
  return db.doc(`SubsidyMatch/${companyId}_${subsidyId}`);
}

export function listSubsidies() {
  return listRecords(db.collection('Subsidy'));
}

async function countRecentHires(companyId, today) {
  const employees = await listRecords(
    db
      .collection('Employee')
      .where('companyId', '==', companyId)
      .where('hireDate', '>', addMonthsToDay(today, -RECENT_HIRE_MONTHS))
      .where('hireDate', '<=', today)
      .select('status', 'isArchived'),
  );
  return employees.filter(isCurrentEmployee).length;
}

function toMatchFields({ subsidy, state, conditions, ceilingFen }, sortIndex, facts) {
  const isPerHire = subsidy.amount?.ceiling?.type === 'per_hire';
  return {
    subsidyId: subsidy.id,
    subsidyName: subsidy.name,
    category: subsidy.category,
    state,
    sortIndex,
    amountLabel: subsidy.amount?.label ?? null,
    amountMaxFen: ceilingFen,
    reason: {
      regionName: subsidy.regionPrefix ? subsidy.regionName : null,
      metConditions: conditions.filter(({ isMet }) => isMet).map(({ label }) => label),
      recentHireCount: isPerHire ? facts.recentHireCount : 0,
      openConditionCount: conditions.filter(({ isMet }) => isMet === null).length,
    },
  };
}

/** Returns the ServiceOrder that an application for `match` created, or null. */
export async function findMatchOrder(match, transaction) {
  return match?.orderId ? findRecord(db.doc(`ServiceOrder/${match.orderId}`), transaction) : null;
}

/** A match keeps its status, unless its order has been cancelled. */
async function getCurrentStatus(match, transaction) {
  const order = match.status === 'applied' && (await findMatchOrder(match, transaction));
  return order?.status === 'cancelled' ? 'new' : match.status;
}

/** Replaces a company's stored matches with `matches`. One that was applied for stays. */
async function storeMatches(transaction, companyId, matches) {
  const query = db.collection('SubsidyMatch').where('companyId', '==', companyId);
  const storedMatches = await listRecords(query, transaction);
  const statuses = await Promise.all(
    storedMatches.map((match) => getCurrentStatus(match, transaction)),
  );

  storedMatches.forEach((stored, index) => {
    const reference = getMatchReference(companyId, stored.subsidyId);
    const match = matches.find(({ subsidyId }) => subsidyId === stored.subsidyId);
    const fields = { ...match, status: statuses[index] };
    if (!match && fields.status !== 'applied') {
      transaction.delete(reference);
    } else if (!isDeepStrictEqual(stored, { ...stored, ...fields })) {
      transaction.update(reference, { ...fields, updatedAt: getTimestamp() });
    }
  });
  for (const match of matches) {
    if (storedMatches.some(({ subsidyId }) => subsidyId === match.subsidyId)) continue;
    const document = stampDocument({ ...match, companyId, status: 'new' });
    transaction.create(getMatchReference(companyId, match.subsidyId), document);
  }
}

/** Brings a company's SubsidyMatches up to date with its data. */
export async function refreshSubsidyMatches({ userId, input: { companyId } }) {
  const today = getToday();
  const company = await requireCompanyAdmin(userId, companyId);
  const [subsidies, recentHireCount] = await Promise.all([
    listSubsidies(),
    countRecentHires(companyId, today),
  ]);
  const facts = { ...getCompanySubsidyFacts(company, today), recentHireCount };
  const { cityCode } = company;
  const matches = matchSubsidies(subsidies, { cityCode, audience: 'company', facts, today })
    .filter(({ isRuledOut }) => !isRuledOut)
    .map((match, index) => toMatchFields(match, index, facts));

  await db.runTransaction((transaction) => storeMatches(transaction, companyId, matches));
  return { matchCount: matches.length };
}

/** An admin dismisses or restores a match. Only an application makes it `applied`. */
async function applyEdit({ transaction, userId, reference, edit }) {
  const match = await getRecord(reference, transaction);
  await requireCompanyAdmin(userId, match.companyId, transaction);
  const { status } = parseInput(statusPatchSchema, edit.patch);
  if (match.status === 'applied') {
    throw new AppError('subsidy_already_applied', `Match ${reference.path} has status applied`);
  }
  transaction.update(reference, { status, updatedAt: getTimestamp() });
}

export const subsidyMatchRecordType = { collection: 'SubsidyMatch', applyEdit };
