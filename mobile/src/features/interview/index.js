import Mic from 'lucide-react-native/icons/mic';

import { InterviewScreen } from './InterviewScreen';
import { InterviewSetupScreen } from './InterviewSetupScreen';
import { InterviewsScreen } from './InterviewsScreen';
import en from './locales/en.json';
import zh from './locales/zh.json';

export { RecentCareerRecords } from './RecentCareerRecords';

export const interviewFeature = {
  translations: { zh, en },
  routes: [
    {
      name: 'Interviews',
      component: InterviewsScreen,
      titleKey: 'interview.title',
      descriptionKey: 'interview.description',
      section: 'career',
      order: 10,
      icon: Mic,
      hue: 'info',
      needsConnection: true,
    },
    {
      name: 'InterviewSetup',
      component: InterviewSetupScreen,
      titleKey: 'interview.setup.title',
      needsConnection: true,
    },
    {
      name: 'Interview',
      component: InterviewScreen,
      titleKey: 'interview.title',
      needsConnection: true,
    },
  ],
};
