import { CompanyChoices } from './CompanyChoices';
import { CompanyFeatureList } from './CompanyFeatureList';
import { useCompany } from './use-company';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';

/** The page of a user without a company, or whose company is loading or failed to load. */
export function CompanySetupScreen() {
  const query = useCompany();
  return (
    <Page>
      <QueryView query={query}>
        {() => (
          <>
            <CompanyChoices />
            <CompanyFeatureList />
          </>
        )}
      </QueryView>
    </Page>
  );
}

/** Wraps a whole screen: renders `children(company)`, and until there is one a page of its own. */
export function CompanyGate({ children }) {
  const { company } = useCompany();
  return company ? children(company) : <CompanySetupScreen />;
}
