import Scale from 'lucide-react-native/icons/scale';

import { LegalAssistantScreen } from './LegalAssistantScreen';
import { LegalHistoryScreen } from './LegalHistoryScreen';
import en from './locales/en.json';
import zh from './locales/zh.json';

export { CitationList } from './CitationList';
export { LegalNotice } from './LegalNotice';

export const legalFeature = {
  translations: { zh, en },
  routes: [
    {
      name: 'LegalAssistant',
      component: LegalAssistantScreen,
      titleKey: 'legal.title',
      descriptionKey: 'legal.description',
      section: 'aid',
      order: 10,
      icon: Scale,
      needsConnection: true,
    },
    {
      name: 'LegalHistory',
      component: LegalHistoryScreen,
      titleKey: 'legal.history.title',
      needsConnection: true,
    },
  ],
};
