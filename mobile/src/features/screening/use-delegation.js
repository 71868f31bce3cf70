import { DELEGATED_INTERVIEW_SERVICE_ID, getClientPath } from '@xincheng/domain';

import { useRecords } from '../../data/use-records';

/** Returns `isDelegated(candidate)`: whether it has an interview order that is not cancelled. */
export function useIsDelegated(companyId) {
  const { records: cancelledOrders } = useRecords({
    collection: 'ServiceOrder',
    filters: [
      ['clientPath', '==', getClientPath({ companyId })],
      ['service', '==', DELEGATED_INTERVIEW_SERVICE_ID],
      ['status', '==', 'cancelled'],
    ],
    pageSize: 200,
  });
  return ({ orderId }) => Boolean(orderId) && !cancelledOrders.some(({ id }) => id === orderId);
}
