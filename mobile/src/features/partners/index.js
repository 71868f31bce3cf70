import ShieldCheck from 'lucide-react-native/icons/shield-check';

import en from './locales/en.json';
import zh from './locales/zh.json';
import { NewPartnerScreen } from './NewPartnerScreen';
import { PartnerCheckScreen } from './PartnerCheckScreen';
import { PartnerListScreen } from './PartnerListScreen';

export { PartnerChecklist } from './PartnerChecklist';
export { RISK_STYLES, RiskBadge } from './RiskBadge';

const ADMIN_ROUTE = { titleKey: 'partners.title', roles: ['admin'] };

export const partnersFeature = {
  translations: { zh, en },
  routes: [
    {
      ...ADMIN_ROUTE,
      name: 'PartnerChecks',
      component: PartnerListScreen,
      descriptionKey: 'partners.description',
      section: 'enterprise',
      order: 60,
      icon: ShieldCheck,
      hue: 'teal',
    },
    { ...ADMIN_ROUTE, name: 'NewPartnerCheck', component: NewPartnerScreen },
    { ...ADMIN_ROUTE, name: 'PartnerCheck', component: PartnerCheckScreen },
  ],
};
