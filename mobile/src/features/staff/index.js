import Inbox from 'lucide-react-native/icons/inbox';
import Landmark from 'lucide-react-native/icons/landmark';

import { ClientCompaniesScreen } from './ClientCompaniesScreen';
import { ClientWalletScreen } from './ClientWalletScreen';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { QueueScreen } from './QueueScreen';
import { useAwaitingCount } from './use-queue';

export { QueueHero } from './QueueHero';

export const staffFeature = {
  translations: { zh, en },
  routes: [
    {
      name: 'Queue',
      component: QueueScreen,
      titleKey: 'staff.queue.title',
      icon: Inbox,
      tab: { order: 3, labelKey: 'staff.queue.tab', useBadgeCount: useAwaitingCount },
    },
    {
      name: 'ClientCompanies',
      component: ClientCompaniesScreen,
      titleKey: 'staff.companies.title',
      descriptionKey: 'staff.companies.description',
      section: 'staff',
      order: 10,
      icon: Landmark,
      hue: 'pink',
    },
    { name: 'ClientWallet', component: ClientWalletScreen, titleKey: 'staff.companies.title' },
  ].map((route) => ({ ...route, roles: ['adviser'], needsConnection: true })),
};
