import Building from 'lucide-react-native/icons/building';

import { CreateCompanyScreen, EditCompanyScreen } from './CompanyForm';
import { CompanySetupScreen } from './CompanyGate';
import { CompanyScreen } from './CompanyScreen';
import { JoinCompanyScreen } from './JoinCompanyScreen';
import en from './locales/en.json';
import zh from './locales/zh.json';

export { CompanyChoices } from './CompanyChoices';
export { CompanyFeatureList } from './CompanyFeatureList';
export { CompanyIntroCard } from './CompanyIntroCard';
export { CompanyGate } from './CompanyGate';
export { CopyInvitationButton } from './CopyInvitationButton';
export { useCompany } from './use-company';

export const companyFeature = {
  translations: { zh, en },
  routes: [
    {
      name: 'CompanySetup',
      component: CompanySetupScreen,
      titleKey: 'company.setup.title',
      descriptionKey: 'company.setup.description',
      section: 'enterprise',
      order: 1,
      icon: Building,
      roles: ['individual'],
    },
    {
      name: 'CreateCompany',
      component: CreateCompanyScreen,
      titleKey: 'company.form.createTitle',
      roles: ['individual', 'admin'],
      needsConnection: true,
    },
    {
      name: 'JoinCompany',
      component: JoinCompanyScreen,
      titleKey: 'company.join.title',
      roles: ['individual', 'admin'],
      needsConnection: true,
    },
    { name: 'Company', component: CompanyScreen, titleKey: 'company.title', roles: ['admin'] },
    {
      name: 'EditCompany',
      component: EditCompanyScreen,
      titleKey: 'company.form.editTitle',
      roles: ['admin'],
    },
  ],
};
