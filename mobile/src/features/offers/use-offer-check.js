import { useRecord } from '../../data/use-records';

export function useOfferCheck(checkId) {
  return useRecord('OfferCheck', checkId, { withEncryptedFields: true });
}
