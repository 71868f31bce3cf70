import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { EmployeeReminders } from './EmployeeReminders';
import { ServiceShortcuts } from './ServiceShortcuts';
import { TeamCard } from './TeamCard';
import { IconButton } from '../../components/Button';
import { Page } from '../../components/Page';
import { useOpenRoute } from '../../navigation/routes';
import { CompanyFundsPanel } from '../benefits';
import { CompanyGate } from '../company';

export function WorkspaceScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const settingsButton = (
    <IconButton icon={Settings} label={t('company.title')} onPress={() => openRoute('Company')} />
  );
  return (
    <CompanyGate>
      {(company) => (
        <Page title={company.name} action={settingsButton}>
          <CompanyFundsPanel company={company} />
          <EmployeeReminders companyId={company.id} />
          <TeamCard company={company} />
          <ServiceShortcuts />
        </Page>
      )}
    </CompanyGate>
  );
}
