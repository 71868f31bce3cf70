import CirclePlus from 'lucide-react-native/icons/circle-plus';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Send from 'lucide-react-native/icons/send';
import Ticket from 'lucide-react-native/icons/ticket';

import { GrantBatchScreen } from './GrantBatchScreen';
import { GrantHistoryScreen } from './GrantHistoryScreen';
import { GrantRecipientsScreen } from './GrantRecipientsScreen';
import { GrantScreen } from './GrantScreen';
import { InvitesScreen } from './InvitesScreen';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { StatementScreen } from './StatementScreen';
import { TopUpResultScreen } from './TopUpResultScreen';
import { TopUpScreen } from './TopUpScreen';
import { TOP_UP_RETURN_PATH } from './use-top-up';

export { BenefitsHubScreen } from './BenefitsHubScreen';
export { CompanyFundsPanel } from './CompanyFundsPanel';
export { EmployeeBenefitsPanel } from './EmployeeBenefitsPanel';
export { FundsCard } from './FundsCard';

const routes = [
  {
    name: 'Grant',
    component: GrantScreen,
    titleKey: 'benefits.grant.title',
    descriptionKey: 'benefits.grant.description',
    section: 'benefits',
    order: 10,
    icon: Send,
  },
  {
    name: 'TopUp',
    component: TopUpScreen,
    titleKey: 'benefits.topUp.title',
    descriptionKey: 'benefits.topUp.description',
    section: 'benefits',
    order: 20,
    icon: CirclePlus,
    hue: 'success',
  },
  {
    name: 'GrantHistory',
    component: GrantHistoryScreen,
    titleKey: 'benefits.history.title',
    descriptionKey: 'benefits.history.description',
    section: 'benefits',
    order: 30,
    icon: RotateCcwClock,
    hue: 'info',
    needsConnection: false,
  },
  {
    name: 'Invites',
    component: InvitesScreen,
    titleKey: 'benefits.invites.title',
    descriptionKey: 'benefits.invites.description',
    section: 'benefits',
    order: 40,
    icon: Ticket,
    hue: 'pink',
  },
  {
    name: 'Statement',
    component: StatementScreen,
    titleKey: 'benefits.statement.title',
    descriptionKey: 'benefits.statement.description',
    section: 'benefits',
    order: 50,
    icon: FileSpreadsheet,
    hue: 'warning',
  },
  {
    name: 'GrantRecipients',
    component: GrantRecipientsScreen,
    titleKey: 'benefits.recipients.title',
  },
  { name: 'GrantBatch', component: GrantBatchScreen, titleKey: 'benefits.batch.title' },
  {
    name: 'TopUpResult',
    component: TopUpResultScreen,
    titleKey: 'benefits.topUp.resultTitle',
    linkPath: `${TOP_UP_RETURN_PATH}/:topUpId`,
  },
];

export const benefitsFeature = {
  translations: { zh, en },
  routes: routes.map((route) => ({ roles: ['admin'], needsConnection: true, ...route })),
};
