import Building from 'lucide-react-native/icons/building';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useCompany } from './use-company';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { EmptyView, QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/SurfaceCard';
import { useOpenRoute } from '../../navigation/routes';

function CompanyChoices() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  return (
    <>
      <EmptyView
        icon={Building}
        title={t('company.setup.heading')}
        message={t('company.setup.message')}
      />
      <RowGroup>
        <ListRow
          icon={Plus}
          title={t('company.form.createTitle')}
          subtitle={t('company.setup.createHint')}
          onPress={() => openRoute('CreateCompany')}
        />
        <ListRow
          icon={KeyRound}
          hue="teal"
          title={t('company.join.title')}
          subtitle={t('company.setup.joinHint')}
          onPress={() => openRoute('JoinCompany')}
        />
      </RowGroup>
    </>
  );
}

/** The page of a user without a company, or whose company is loading or failed to load. */
export function CompanySetupScreen() {
  const query = useCompany();
  return (
    <Page>
      <QueryView query={query}>{() => <CompanyChoices />}</QueryView>
    </Page>
  );
}

/** Wraps a whole screen: renders `children(company)`, and until there is one a page of its own. */
export function CompanyGate({ children }) {
  const { company } = useCompany();
  return company ? children(company) : <CompanySetupScreen />;
}
