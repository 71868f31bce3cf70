import Sparkles from 'lucide-react-native/icons/sparkles';

import { AiPrivacyScreen } from './AiPrivacyScreen';
import en from './locales/en.json';
import zh from './locales/zh.json';

export { AiLabel, AiProgress, AiStatusNotice } from './AiStatus';
export { DOCUMENT_MIME_TYPES, DocumentTextField } from './DocumentTextField';
export { useAiConsent, useAiMutation } from './use-ai-consent';

export const aiFeature = {
  translations: { zh, en },
  routes: [
    {
      name: 'AiPrivacy',
      component: AiPrivacyScreen,
      titleKey: 'ai.privacy.title',
      descriptionKey: 'ai.privacy.description',
      section: 'me',
      order: 80,
      icon: Sparkles,
      hue: 'info',
      needsConnection: true,
    },
  ],
};
