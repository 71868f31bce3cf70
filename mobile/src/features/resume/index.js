import FileText from 'lucide-react-native/icons/file-text';

import en from './locales/en.json';
import zh from './locales/zh.json';
import { ResumeScreen } from './ResumeScreen';
import { ResumesScreen } from './ResumesScreen';

export { KeywordBadges, KeywordCard } from './KeywordCard';
export { ResumeRow } from './ResumeRow';
export { ScoreCard, ScorePart } from './ScoreCard';
export { ScorePartsCard } from './ScorePartsCard';
export { useResumes } from './use-resumes';

export const resumeFeature = {
  translations: { zh, en },
  routes: [
    {
      name: 'Resumes',
      component: ResumesScreen,
      titleKey: 'resume.title',
      descriptionKey: 'resume.description',
      section: 'career',
      order: 20,
      icon: FileText,
      hue: 'accent',
      needsConnection: true,
    },
    { name: 'Resume', component: ResumeScreen, titleKey: 'resume.title', needsConnection: true },
  ],
};
