import { useProfile } from '../../data/use-profile';
import { useRecord } from '../../data/use-records';

/**
 * Reads the company that the user administers, live and offline. Returns `{ company, isLoading,
 * error, refetch }`; `company` is null when there is none.
 */
export function useCompany() {
  const { companyId } = useProfile();
  const { record, ...state } = useRecord('Company', companyId, { isMirrored: true });
  return { company: record, ...state };
}
