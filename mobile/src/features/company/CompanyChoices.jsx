import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { CompanyIntroCard } from './CompanyIntroCard';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/SurfaceCard';
import { useOpenRoute } from '../../navigation/routes';

/** The two ways to get a company: create one, or join one as an admin. */
export function CompanyChoices() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  return (
    <>
      <CompanyIntroCard />
      <RowGroup>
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
