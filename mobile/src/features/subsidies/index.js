import HandCoins from 'lucide-react-native/icons/hand-coins';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Rocket from 'lucide-react-native/icons/rocket';

import { FeedPostFormScreen } from './FeedPostFormScreen';
import { FeedPostScreen } from './FeedPostScreen';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { StaffFeedScreen } from './StaffFeedScreen';
import { SubsidiesScreen } from './SubsidiesScreen';
import { SubsidyMatchesScreen } from './SubsidyMatchesScreen';
import { SubsidyScreen } from './SubsidyScreen';

export { OrderInsights } from './OrderInsights';

export const subsidiesFeature = {
  translations: { zh, en },
  routes: [
    {
      name: 'Subsidies',
      component: SubsidiesScreen,
      titleKey: 'subsidies.title',
      descriptionKey: 'subsidies.description',
      section: 'aid',
      order: 40,
      icon: Rocket,
      hue: 'pink',
    },
    { name: 'Subsidy', component: SubsidyScreen, titleKey: 'subsidies.detail.title' },
    { name: 'FeedPost', component: FeedPostScreen, titleKey: 'subsidies.feed.title' },
    {
      name: 'SubsidyMatches',
      component: SubsidyMatchesScreen,
      titleKey: 'subsidies.matches.title',
      descriptionKey: 'subsidies.matches.description',
      section: 'enterprise',
      order: 50,
      icon: HandCoins,
      hue: 'warning',
      roles: ['admin'],
      needsConnection: true,
    },
    {
      name: 'StaffFeed',
      component: StaffFeedScreen,
      titleKey: 'subsidies.staff.title',
      descriptionKey: 'subsidies.staff.description',
      section: 'staff',
      order: 30,
      icon: Newspaper,
      hue: 'pink',
      roles: ['adviser'],
    },
    {
      name: 'FeedPostForm',
      component: FeedPostFormScreen,
      titleKey: 'subsidies.staff.write',
      roles: ['adviser'],
    },
  ],
};
