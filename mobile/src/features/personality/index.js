import Sparkles from 'lucide-react-native/icons/sparkles';

import en from './locales/en.json';
import zh from './locales/zh.json';
import { QuestionnaireScreen } from './QuestionnaireScreen';
import { ResultScreen } from './ResultScreen';
import { TestsScreen } from './TestsScreen';

export const personalityFeature = {
  translations: { zh, en },
  routes: [
    {
      name: 'Personality',
      component: TestsScreen,
      titleKey: 'personality.title',
      descriptionKey: 'personality.description',
      section: 'career',
      order: 40,
      icon: Sparkles,
      hue: 'pink',
    },
    { name: 'PersonalityTest', component: QuestionnaireScreen, titleKey: 'personality.title' },
    { name: 'PersonalityResult', component: ResultScreen, titleKey: 'personality.resultTitle' },
  ],
};
