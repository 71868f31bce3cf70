import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useSchemaForm } from '../../components/fields/form';
import { useSession } from '../../data/SessionProvider';
import { useCallableMutation, useCallableQuery } from '../../data/use-callable';

const SUMMARY_FUNCTION = 'getCompanyWalletSummary';

export function useWalletSummary(input, options) {
  return useCallableQuery(SUMMARY_FUNCTION, input, options);
}

/**
 * A form in a ConfirmSheet that calls the wallet function `name` and then refreshes the summary.
 * Returns `{ form, openSheet, sheetProps }`.
 */
export function useWalletAction({ name, schema, defaultValues, onSuccess }) {
  const { userId } = useSession();
  const queryClient = useQueryClient();
  const [isOpen, setIsOpen] = useState(false);
  const form = useSchemaForm(schema, defaultValues);
  const { mutate, isPending, error } = useCallableMutation(name, {
    onSuccess(result) {
      setIsOpen(false);
      onSuccess(result);
      queryClient.invalidateQueries({ queryKey: [userId, 'callable', SUMMARY_FUNCTION] });
    },
  });
  return {
    form,
    openSheet: () => setIsOpen(true),
    sheetProps: {
      isOpen,
      isLoading: isPending,
      error,
      onConfirm: form.submitWith(mutate),
      onClose: () => setIsOpen(false),
    },
  };
}
