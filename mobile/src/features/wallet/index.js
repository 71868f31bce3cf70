import BookOpen from 'lucide-react-native/icons/book-open';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wallet from 'lucide-react-native/icons/wallet';

import errorsEn from './errors/locales/en.json';
import errorsZh from './errors/locales/zh.json';
import { JoinWalletScreen } from './JoinWalletScreen';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { PaymentResultScreen } from './PaymentResultScreen';
import { PAYMENT_RETURN_PATH } from './use-payment';
import { WalletGuideScreen } from './WalletGuideScreen';
import { WalletScreen } from './WalletScreen';

export { getGrantTitle, OCCASION_ICONS } from './appearance';
export { IconHeading } from './IconHeading';
export { ReferenceRow } from './ReferenceRow';
export { usePartnerPage, usePartnerRefresh } from './use-partner-page';
export { useWallets } from './use-wallets';
export { WalletHero } from './WalletHero';

const roles = ['individual', 'admin'];

export const walletFeature = {
  translations: { zh: { ...errorsZh, ...zh }, en: { ...errorsEn, ...en } },
  routes: [
    {
      name: 'Wallet',
      component: WalletScreen,
      titleKey: 'wallet.title',
      descriptionKey: 'wallet.description',
      roles,
      tab: { order: 3, labelKey: 'wallet.tab' },
      section: 'benefits',
      order: 60,
      icon: Wallet,
      hue: 'pink',
    },
    {
      name: 'JoinWallet',
      component: JoinWalletScreen,
      titleKey: 'wallet.join.title',
      descriptionKey: 'wallet.join.description',
      roles,
      section: 'benefits',
      order: 70,
      icon: UserPlus,
      hue: 'teal',
      needsConnection: true,
    },
    {
      name: 'WalletGuide',
      component: WalletGuideScreen,
      titleKey: 'wallet.guide.title',
      descriptionKey: 'wallet.guide.description',
      section: 'benefits',
      order: 80,
      icon: BookOpen,
      hue: 'info',
    },
    {
      name: 'PaymentResult',
      component: PaymentResultScreen,
      titleKey: 'wallet.payment.title',
      roles,
      linkPath: PAYMENT_RETURN_PATH,
      needsConnection: true,
    },
  ],
};
