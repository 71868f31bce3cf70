import en from './locales/en.json';
import zh from './locales/zh.json';

export { PurchaseNotice } from './PurchaseNotice';
export { useEntitlements, usePurchase } from './use-purchase';

export const purchasesFeature = {
  translations: { zh, en },
  routes: [],
};
