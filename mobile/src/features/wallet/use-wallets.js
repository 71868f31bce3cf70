import { canReceiveGrant } from '@xincheng/domain';

import { useSession } from '../../data/SessionProvider';
import { useRecord, useRecords } from '../../data/use-records';
import { useStoredValue } from '../../data/use-stored-value';

/** Reads the user's wallets, one for each employer. */
export function useWallets() {
  const { userId } = useSession();
  return useRecords({
    collection: 'Wallet',
    filters: [['ownerId', '==', userId]],
    isMirrored: true,
  });
}

/** Returns the id of the wallet that the Wallet screen shows, which survives a restart. */
export function useSelectedWalletId() {
  const { value, saveValue } = useStoredValue('selectedWalletId');
  return [value, saveValue];
}

/** Reads a wallet's WalletTxns, newest first. `group` is `benefit`, `spending` or `all`. */
export function useTransactions(walletId, group, pageSize) {
  const groupFilters = group === 'all' ? [] : [['group', '==', group]];
  return useRecords({
    collection: 'WalletTxn',
    filters: [['employeeId', '==', walletId], ...groupFilters],
    orderBy: ['at', 'desc'],
    pageSize,
    isMirrored: true,
  });
}

/** Returns the grants to a wallet that the partner has not confirmed yet. */
export function usePendingGrants(walletId) {
  return useRecords({
    collection: 'BenefitGrant',
    filters: [
      ['employeeId', '==', walletId],
      ['status', '==', 'pending'],
    ],
  }).records;
}

export function useHasLeftCompany(walletId) {
  const { record, isLoading, error } = useRecord('Employee', walletId, { isMirrored: true });
  return !isLoading && !error && (record === null || !canReceiveGrant(record));
}
