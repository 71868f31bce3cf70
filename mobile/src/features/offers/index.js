import FileSearch from 'lucide-react-native/icons/file-search';

import en from './locales/en.json';
import zh from './locales/zh.json';
import { OfferEmployerScreen } from './OfferEmployerScreen';
import { OfferFormScreen } from './OfferFormScreen';
import { OfferHistoryScreen } from './OfferHistoryScreen';
import { OfferResultScreen } from './OfferResultScreen';

export const offersFeature = {
  translations: { zh, en },
  routes: [
    {
      name: 'OfferCheck',
      component: OfferFormScreen,
      titleKey: 'offers.title',
      descriptionKey: 'offers.description',
      section: 'aid',
      order: 30,
      icon: FileSearch,
      hue: 'warning',
      needsConnection: true,
    },
    { name: 'OfferResult', component: OfferResultScreen, titleKey: 'offers.result.title' },
    { name: 'OfferEmployer', component: OfferEmployerScreen, titleKey: 'offers.employer.title' },
    { name: 'OfferHistory', component: OfferHistoryScreen, titleKey: 'offers.history.title' },
  ],
};
