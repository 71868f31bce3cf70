import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { useEmployee } from './use-employees';
import { Page } from '../../components/Page';
import { EmptyView, QueryView } from '../../components/QueryView';
import { CompanyGate } from '../company';

function EmployeeLoader({ company, employeeId, children }) {
  const { t } = useTranslation();
  const query = useEmployee(employeeId);
  if (query.record) return children(company, query.record);
  // The rules refuse to read a deleted employee.
  const error = query.error?.code === 'forbidden' ? null : query.error;
  return (
    <Page>
      <QueryView query={{ ...query, error }}>
        {() => (
          <EmptyView
            icon={UserX}
            hue="neutral"
            title={t('employees.detail.missing')}
            message={t('employees.detail.missingHint')}
          />
        )}
      </QueryView>
    </Page>
  );
}

/** Wraps a whole screen: renders `children(company, employee)` once both are loaded. */
export function EmployeeGate(props) {
  return <CompanyGate>{(company) => <EmployeeLoader company={company} {...props} />}</CompanyGate>;
}
