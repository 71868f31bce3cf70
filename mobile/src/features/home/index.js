import House from 'lucide-react-native/icons/house';

import { HomeScreen } from './HomeScreen';
import { HubScreen } from './HubScreen';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { SECTIONS } from '../../navigation/sections';
import { BenefitsHubScreen } from '../benefits';

// The calculators' hub is a root screen of its own feature.
const hubRoutes = SECTIONS.filter((section) => section.id !== 'insurance').map((section) => ({
  name: section.hubName,
  component: section.id === 'benefits' ? BenefitsHubScreen : HubScreen,
  titleKey: `sections.${section.id}`,
}));

export const homeFeature = {
  translations: { zh, en },
  routes: [
    { name: 'Home', component: HomeScreen, titleKey: 'home.title', icon: House, tab: { order: 1 } },
    ...hubRoutes,
  ],
};
