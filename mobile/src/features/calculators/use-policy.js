import { createPolicy } from '@xincheng/domain';
import { useMemo } from 'react';

import { useRecords } from '../../data/use-records';

const PAGE_SIZE = 200;

function usePublishedRows(collection, orderField) {
  const orderBy = [orderField, 'desc'];
  return useRecords({ collection, orderBy, pageSize: PAGE_SIZE, isMirrored: true }).records;
}

/** Returns the policy tables: the bundled rows, replaced by published ones once they are fetched. */
export function usePolicy() {
  const CityPolicy = usePublishedRows('CityPolicy', 'validFrom');
  const RetirementRule = usePublishedRows('RetirementRule', 'category');
  const NationalPolicy = usePublishedRows('NationalPolicy', 'validFrom');
  return useMemo(
    () => createPolicy({ CityPolicy, RetirementRule, NationalPolicy }),
    [CityPolicy, RetirementRule, NationalPolicy],
  );
}
