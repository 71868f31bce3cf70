import { usePartnerPage } from './use-partner-page';
import { useSnackbar } from '../../components/Snackbar';
import { useIsOnline } from '../../data/connection';
import { useCallFunction } from '../../data/use-callable';
import { useStoredValue } from '../../data/use-stored-value';
import { useOpenRoute } from '../../navigation/routes';

export const PAYMENT_RETURN_PATH = 'wallet/payment';

/** The latest `{ walletId, handoffId }`. It is stored, as the system may end the app mid-payment. */
export function useLastHandoff() {
  return useStoredValue('lastPaymentHandoff');
}

/** Returns `{ startPayment(category), canPay, isOpening }` for `wallet`. */
export function usePayment(wallet) {
  const callFunction = useCallFunction();
  const openRoute = useOpenRoute();
  const isOnline = useIsOnline();
  const { showError } = useSnackbar();
  const { saveValue: saveHandoff } = useLastHandoff();

  async function createLink(category, returnUrl) {
    const link = await callFunction('payHandoff', { walletId: wallet.id, category, returnUrl });
    await saveHandoff({ walletId: wallet.id, handoffId: link.handoffId });
    return link;
  }

  const { mutate, isPending } = usePartnerPage({
    getReturnPath: () => PAYMENT_RETURN_PATH,
    createLink,
    onReturn: (result) => openRoute('PaymentResult', { result }),
    onError: showError,
  });
  return {
    startPayment: mutate,
    canPay: isOnline && wallet.balanceFen > 0 && !isPending,
    isOpening: isPending,
  };
}
