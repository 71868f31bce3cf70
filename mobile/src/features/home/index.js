import House from 'lucide-react-native/icons/house';

import { HomeScreen } from './HomeScreen';
import { AidHubScreen, CareerHubScreen, EnterpriseHubScreen } from './HubScreens';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { SECTIONS } from '../../navigation/sections';
import { BenefitsHubScreen } from '../benefits';

// The calculators' hub is a root screen of its own feature.
const HUB_SCREENS = {
  career: CareerHubScreen,
  aid: AidHubScreen,
  enterprise: EnterpriseHubScreen,
  benefits: BenefitsHubScreen,
};

const hubRoutes = SECTIONS.filter(({ id }) => id in HUB_SCREENS).map(({ id, hubName }) => ({
  name: hubName,
  component: HUB_SCREENS[id],
  titleKey: `sections.${id}`,
}));

export const homeFeature = {
  translations: { zh, en },
  routes: [
    { name: 'Home', component: HomeScreen, titleKey: 'home.title', icon: House, tab: { order: 1 } },
    ...hubRoutes,
  ],
};
