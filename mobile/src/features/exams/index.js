import GraduationCap from 'lucide-react-native/icons/graduation-cap';

import { AttemptScreen } from './AttemptScreen';
import { CertificateScreen } from './CertificateScreen';
import { ExamsScreen } from './ExamsScreen';
import { HistoryScreen } from './HistoryScreen';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { PaperScreen } from './PaperScreen';
import { ResultScreen } from './ResultScreen';

// The parts of a questionnaire, which the personality tests share.
export { QuestionButtons, QuestionStep } from './QuestionStep';
export { SummaryCard } from './SummaryCard';
export { useAnswerDraft } from './use-answer-draft';

export const examsFeature = {
  translations: { zh, en },
  routes: [
    {
      name: 'Exams',
      component: ExamsScreen,
      titleKey: 'exams.title',
      descriptionKey: 'exams.description',
      section: 'career',
      order: 30,
      icon: GraduationCap,
      hue: 'teal',
      isPaid: true,
    },
    { name: 'Certificate', component: CertificateScreen, titleKey: 'exams.title' },
    { name: 'ExamPaper', component: PaperScreen, titleKey: 'exams.paper.title' },
    { name: 'ExamAttempt', component: AttemptScreen, titleKey: 'exams.attempt.title' },
    { name: 'ExamResult', component: ResultScreen, titleKey: 'exams.result.title' },
    { name: 'ExamHistory', component: HistoryScreen, titleKey: 'exams.history.title' },
  ],
};
