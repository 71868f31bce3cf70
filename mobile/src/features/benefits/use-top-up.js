import { useNavigation } from '@react-navigation/native';

import { useCallFunction } from '../../data/use-callable';
import { usePartnerPage } from '../wallet';

export const TOP_UP_RETURN_PATH = 'benefits/top-up';

/** Returns a mutation that pays `{ companyId, requestId, amountFen }` on the partner's page. */
export function useTopUp() {
  const navigation = useNavigation();
  const callFunction = useCallFunction();
  return usePartnerPage({
    getReturnPath: ({ requestId }) => `${TOP_UP_RETURN_PATH}/${requestId}`,
    createLink: (input, returnUrl) => callFunction('createTopUp', { ...input, returnUrl }),
    onReturn: (result, { requestId }) =>
      navigation.navigate('TopUpResult', { topUpId: requestId, result }),
  });
}
