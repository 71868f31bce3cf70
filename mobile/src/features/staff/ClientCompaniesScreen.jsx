import { getAvailableFen } from '@xincheng/domain';
import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';

import { useFormatAmount } from '../../components/AmountText';
import { ListPage } from '../../components/ListPage';
import { ListRow } from '../../components/ListRow';
import { useSession } from '../../data/SessionProvider';
import { useRecords } from '../../data/use-records';
import { useOpenRoute } from '../../navigation/routes';

export function ClientCompaniesScreen() {
  const { t } = useTranslation();
  const { userId } = useSession();
  const formatAmount = useFormatAmount();
  const openRoute = useOpenRoute();
  const companies = useRecords({ collection: 'Company', filters: [['advisorId', '==', userId]] });
  return (
    <ListPage
      list={companies}
      renderRow={(company) => (
        <ListRow
          icon={Building}
          hue="warning"
          title={company.name}
          subtitle={t('staff.companies.summary', {
            count: company.headcount,
            amount: formatAmount(getAvailableFen(company)),
          })}
          onPress={() => openRoute('ClientWallet', { companyId: company.id })}
        />
      )}
      empty={{
        icon: Building,
        title: t('staff.companies.emptyTitle'),
        message: t('staff.companies.emptyMessage'),
      }}
    />
  );
}
