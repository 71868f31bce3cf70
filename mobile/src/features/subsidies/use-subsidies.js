import {
  evaluateSubsidy,
  getCompanySubsidyFacts,
  getPersonSubsidyFacts,
  SUBSIDY_FIGURE_SCHEMAS,
} from '@xincheng/domain';
import * as v from 'valibot';

import { getToday } from '../../data/clock';
import { useProfile } from '../../data/use-profile';
import { useRecords } from '../../data/use-records';
import { useStoredValue } from '../../data/use-stored-value';
import { useCompany } from '../company';

const SUBSIDY_QUERY = { collection: 'Subsidy', pageSize: 200, isMirrored: true };
const NO_ANSWERS = { statements: {}, figures: {} };

/** Reads every published programme, live and offline. */
export function useSubsidies() {
  return useRecords(SUBSIDY_QUERY);
}

/** Drops the figures that are empty or that their schema refuses. */
function selectValidAnswers({ statements, figures }) {
  const validEntries = Object.entries(figures).filter(([name, value]) =>
    v.is(SUBSIDY_FIGURE_SCHEMAS[name], value),
  );
  return { statements, figures: Object.fromEntries(validEntries) };
}

/**
 * Describes the user, or their company, as an applicant: `{ companyId, cityCode, facts, answers,
 * enteredAnswers, saveAnswers }`. Answers stay on the device until an application sends them.
 */
export function useApplicant(audience) {
  const profile = useProfile();
  const { company: ownCompany } = useCompany();
  const stored = useStoredValue(`subsidy-answers-${audience}`);
  const isCompany = audience === 'company';
  const company = isCompany ? ownCompany : null;
  const enteredAnswers = stored.value ?? NO_ANSWERS;
  const companyFacts = company ? getCompanySubsidyFacts(company, getToday()) : {};
  return {
    companyId: company?.id ?? null,
    cityCode: (company ?? profile).cityCode,
    facts: isCompany ? companyFacts : getPersonSubsidyFacts(profile, getToday()),
    answers: selectValidAnswers(enteredAnswers),
    enteredAnswers,
    saveAnswers: stored.saveValue,
  };
}

/** Returns the stored `match` with the amount and the reasons that follow from the admin's answers. */
function applyAnswers(match, subsidy, { facts, answers }) {
  const { recentHireCount } = match.reason;
  const { verdict, conditions, ceilingFen } = evaluateSubsidy(
    subsidy,
    { ...facts, recentHireCount },
    answers,
  );
  return {
    ...match,
    isRuledOut: verdict === 'unlikely',
    amountMaxFen: ceilingFen,
    reason: {
      ...match.reason,
      metConditions: conditions.filter(({ isMet }) => isMet).map(({ label }) => label),
      unmetConditions: conditions.filter(({ isMet }) => isMet === false).map(({ label }) => label),
      recentHireCount: answers.figures.eligibleHireCount === undefined ? recentHireCount : 0,
      openConditionCount: conditions.filter(({ isMet }) => isMet === null).length,
    },
  };
}

/** Reads a company's matches in display order: one that the admin's answers rule out comes last. */
export function useSubsidyMatches(companyId) {
  const applicant = useApplicant('company');
  const subsidies = useSubsidies();
  const list = useRecords({
    collection: 'SubsidyMatch',
    filters: [['companyId', '==', companyId]],
    pageSize: 200,
  });
  const records = list.records
    .map((match) => {
      const subsidy = subsidies.records.find(({ id }) => id === match.subsidyId);
      return subsidy ? applyAnswers(match, subsidy, applicant) : { ...match, isRuledOut: false };
    })
    .sort(
      (first, second) => first.isRuledOut - second.isRuledOut || first.sortIndex - second.sortIndex,
    );
  return { ...list, records };
}
