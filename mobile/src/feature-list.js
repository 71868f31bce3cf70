import { accountFeature } from './features/account';
import { advisersFeature } from './features/advisers';
import { aiFeature } from './features/ai';
import { benefitsFeature } from './features/benefits';
import { calculatorsFeature } from './features/calculators';
import { companyFeature } from './features/company';
import { documentsFeature } from './features/documents';
import { employeesFeature } from './features/employees';
import { examsFeature } from './features/exams';
import { homeFeature } from './features/home';
import { interviewFeature } from './features/interview';
import { legalFeature } from './features/legal';
import { offersFeature } from './features/offers';
import { ordersFeature } from './features/orders';
import { partnersFeature } from './features/partners';
import { personalityFeature } from './features/personality';
import { purchasesFeature } from './features/purchases';
import { resumeFeature } from './features/resume';
import { screeningFeature } from './features/screening';
import { staffFeature } from './features/staff';
import { subsidiesFeature } from './features/subsidies';
import { walletFeature } from './features/wallet';
import { workspaceFeature } from './features/workspace';

/**
 * Each feature is `{ routes, translations: { zh, en }, backgroundTasks }`. A background task is a
 * component that stays mounted while a user is signed in.
 */
export const FEATURES = [
  accountFeature,
  advisersFeature,
  aiFeature,
  benefitsFeature,
  calculatorsFeature,
  companyFeature,
  documentsFeature,
  employeesFeature,
  examsFeature,
  homeFeature,
  interviewFeature,
  legalFeature,
  offersFeature,
  ordersFeature,
  partnersFeature,
  personalityFeature,
  purchasesFeature,
  resumeFeature,
  screeningFeature,
  staffFeature,
  subsidiesFeature,
  walletFeature,
  workspaceFeature,
];
