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

/** Brings a company's SubsidyMatches up to date with its data. Each keeps its status. */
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

  await db.runTransaction(async (transaction) => {
    const query = db.collection('SubsidyMatch').where('companyId', '==', companyId);
    const storedMatches = await listRecords(query, transaction);
    for (const { subsidyId, status } of storedMatches) {
      const isStale =
        status !== 'applied' && !matches.some((match) => match.subsidyId === subsidyId);
      if (isStale) transaction.delete(getMatchReference(companyId, subsidyId));
    }
    for (const fields of matches) {
      const reference = getMatchReference(companyId, fields.subsidyId);
      const stored = storedMatches.find(({ id }) => id === reference.id);
      if (!stored) {
        transaction.create(reference, stampDocument({ ...fields, companyId, status: 'new' }));
      } else if (!isDeepStrictEqual(stored, { ...stored, ...fields })) {
        transaction.update(reference, { ...fields, updatedAt: getTimestamp() });
      }
    }
  });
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
