import UserSearch from 'lucide-react-native/icons/user-search';

import { CandidateScreen } from './CandidateScreen';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { NewScreeningScreen } from './NewScreeningScreen';
import { ScreeningScreen } from './ScreeningScreen';
import { ScreeningsScreen } from './ScreeningsScreen';

const ADMIN_ROUTE = { roles: ['admin'], needsConnection: true };

export const screeningFeature = {
  translations: { zh, en },
  routes: [
    {
      ...ADMIN_ROUTE,
      name: 'Screenings',
      component: ScreeningsScreen,
      titleKey: 'screening.title',
      descriptionKey: 'screening.description',
      section: 'enterprise',
      order: 50,
      icon: UserSearch,
      hue: 'info',
    },
    {
      ...ADMIN_ROUTE,
      name: 'NewScreening',
      component: NewScreeningScreen,
      titleKey: 'screening.form.title',
    },
    { ...ADMIN_ROUTE, name: 'Screening', component: ScreeningScreen, titleKey: 'screening.title' },
    {
      ...ADMIN_ROUTE,
      name: 'Candidate',
      component: CandidateScreen,
      titleKey: 'screening.candidate.title',
    },
  ],
};
