import ShoppingBag from 'lucide-react-native/icons/shopping-bag';

import en from './locales/en.json';
import zh from './locales/zh.json';
import { PurchaseCompletionTask } from './PurchaseCompletionTask';
import { PurchasesScreen } from './PurchasesScreen';

export { NoStoreNotice, PurchaseNotice } from './PurchaseNotice';
export { useEntitlements, usePapers } from './use-papers';
export { usePurchase } from './use-purchase';

export const purchasesFeature = {
  translations: { zh, en },
  backgroundTasks: [PurchaseCompletionTask],
  routes: [
    {
      name: 'Purchases',
      component: PurchasesScreen,
      titleKey: 'purchases.title',
      descriptionKey: 'purchases.description',
      section: 'me',
      order: 40,
      icon: ShoppingBag,
      hue: 'pink',
      needsConnection: true,
    },
  ],
};
