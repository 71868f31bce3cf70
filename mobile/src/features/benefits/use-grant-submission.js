import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useCallFunction } from '../../data/use-callable';
import { useRecord } from '../../data/use-records';
import { useStoredValue } from '../../data/use-stored-value';

// The server reserves nothing when it answers with one of these. After any other error, the
// outcome is unknown.
const REFUSAL_CODES = [
  'forbidden',
  'invalid_input',
  'wallet_duplicate_grant',
  'wallet_insufficient_funds',
  'wallet_recipient_ineligible',
  'wallet_request_conflict',
];

/** The request that was sent to `grantBenefit` and whose outcome this device does not know yet. */
export function useUnconfirmedGrant(companyId) {
  const { value, isLoading, saveValue } = useStoredValue(`unconfirmedGrant-${companyId}`);
  return { unconfirmedGrant: value, isLoading, saveUnconfirmedGrant: saveValue };
}

/**
 * Submits a request of `grantBenefit`. It is stored before the call and until the outcome is known,
 * so that a retry has the same `requestId`, also after a restart. `onAccepted(batchId)` runs once
 * the batch exists, which is before the partner has answered.
 */
export function useGrantSubmission(companyId, onAccepted) {
  const callFunction = useCallFunction();
  const { unconfirmedGrant, isLoading, saveUnconfirmedGrant } = useUnconfirmedGrant(companyId);
  const batchQuery = useRecord('GrantBatch', unconfirmedGrant?.requestId);

  const mutation = useMutation({
    async mutationFn(request) {
      await saveUnconfirmedGrant(request);
      const recipients = request.recipients.map(({ employeeId, amountFen }) => ({
        employeeId,
        amountFen,
      }));
      return callFunction('grantBenefit', { ...request, recipients });
    },
    onError: (error) => REFUSAL_CODES.includes(error.code) && saveUnconfirmedGrant(null),
  });

  const isAccepted = mutation.isSuccess || (!mutation.isIdle && batchQuery.record !== null);
  const finishSubmission = useEffectEvent(() => {
    saveUnconfirmedGrant(null);
    onAccepted(mutation.variables.requestId);
  });
  useEffect(() => {
    if (isAccepted) finishSubmission();
  }, [isAccepted]);

  return {
    unconfirmedGrant,
    isLoading,
    isPending: mutation.isPending,
    error: mutation.error,
    hasBatch: batchQuery.record !== null,
    canDiscard: !batchQuery.isLoading && !batchQuery.error && batchQuery.record === null,
    submitGrant: mutation.mutate,
    clearError: mutation.reset,
    discardGrant: () => saveUnconfirmedGrant(null),
  };
}
