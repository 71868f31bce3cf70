import Settings from 'lucide-react-native/icons/settings';
import User from 'lucide-react-native/icons/user';
import UserPen from 'lucide-react-native/icons/user-pen';

import { DeleteAccountScreen } from './DeleteAccountScreen';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { MeScreen } from './MeScreen';
import { ProfileFormScreen } from './ProfileFormScreen';
import { SettingsScreen } from './SettingsScreen';
import { TermsScreen } from './TermsScreen';

export { RoleScreen } from './RoleScreen';
export { SignInScreen } from './SignInScreen';
export { SignOutButton } from './SignOutButton';

export const accountFeature = {
  translations: { zh, en },
  routes: [
    {
      name: 'Me',
      component: MeScreen,
      titleKey: 'account.me.title',
      icon: User,
      tab: { order: 5 },
    },
    {
      name: 'Profile',
      component: ProfileFormScreen,
      titleKey: 'account.profile.title',
      descriptionKey: 'account.profile.description',
      section: 'me',
      order: 10,
      icon: UserPen,
    },
    { name: 'ProfileSetup', component: ProfileFormScreen, titleKey: 'account.profile.setupTitle' },
    {
      name: 'Settings',
      component: SettingsScreen,
      titleKey: 'account.settings.title',
      descriptionKey: 'account.settings.description',
      section: 'me',
      order: 90,
      icon: Settings,
      hue: 'neutral',
    },
    {
      name: 'DeleteAccount',
      component: DeleteAccountScreen,
      titleKey: 'account.deletion.title',
      needsConnection: true,
    },
    { name: 'Terms', component: TermsScreen, titleKey: 'account.terms.title', isPublic: true },
  ],
};
