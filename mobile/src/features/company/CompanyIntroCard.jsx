import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { IntroCard } from '../../components/IntroCard';
import { useOpenRoute } from '../../navigation/routes';

/** Invites a user without a company to create one. */
export function CompanyIntroCard() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  return (
    <IntroCard
      label={t('company.setup.label')}
      title={t('company.setup.heading')}
      caption={t('company.setup.createHint')}
      action={{
        label: t('company.form.createTitle'),
        icon: Plus,
        onPress: () => openRoute('CreateCompany'),
      }}
    />
  );
}
