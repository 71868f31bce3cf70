import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';

import en from './locales/en.json';
import zh from './locales/zh.json';
import { WorkspaceScreen } from './WorkspaceScreen';

export { WorkspaceHero } from './WorkspaceHero';

export const workspaceFeature = {
  translations: { zh, en },
  routes: [
    {
      name: 'Workspace',
      component: WorkspaceScreen,
      titleKey: 'workspace.title',
      descriptionKey: 'workspace.description',
      section: 'enterprise',
      order: 1,
      icon: LayoutDashboard,
      roles: ['admin'],
    },
  ],
};
