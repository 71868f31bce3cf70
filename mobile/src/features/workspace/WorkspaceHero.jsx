import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { useOpenRoute } from '../../navigation/routes';
import { FundsCard } from '../benefits';
import { CompanyChoices, useCompany } from '../company';

/** The main card of an admin's Home: the company's funds, or the step of creating the company. */
export function WorkspaceHero() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const query = useCompany();
  const { company } = query;
  if (!company) return <QueryView query={query}>{() => <CompanyChoices />}</QueryView>;
  return (
    <FundsCard
      company={company}
      caption={t('workspace.summary', { name: company.name, count: company.headcount })}
      footer={
        <Button
          label={t('workspace.title')}
          icon={LayoutDashboard}
          variant="onHero"
          onPress={() => openRoute('Workspace')}
        />
      }
    />
  );
}
