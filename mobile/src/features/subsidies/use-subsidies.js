import {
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
