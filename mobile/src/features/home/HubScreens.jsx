import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useTranslation } from 'react-i18next';

import { IntroCard } from '../../components/IntroCard';
import { Page } from '../../components/Page';
import { useProfile } from '../../data/use-profile';
import { useOpenRoute } from '../../navigation/routes';
import { SectionRows } from '../../navigation/SectionRows';
import { CompanyChoices, CompanyFeatureList, CompanyIntroCard } from '../company';
import { RecentCareerRecords } from '../interview';

export function CareerHubScreen() {
  return (
    <Page needsConnection>
      <SectionRows section="career" />
      <RecentCareerRecords />
    </Page>
  );
}

export function AidHubScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  return (
    <Page needsConnection>
      <IntroCard
        label={t('home.aid.label')}
        title={t('home.aid.title')}
        caption={t('home.aid.caption')}
        action={{
          label: t('home.aid.ask'),
          icon: MessageCircleQuestionMark,
          onPress: () => openRoute('LegalAssistant'),
        }}
      />
      <SectionRows section="aid" />
    </Page>
  );
}

export function EnterpriseHubScreen() {
  const { role, companyId } = useProfile();
  const isIndividual = role === 'individual';
  return (
    <Page needsConnection>
      {isIndividual && <CompanyIntroCard />}
      {role === 'admin' && !companyId && <CompanyChoices />}
      <SectionRows section="enterprise" />
      {isIndividual && <CompanyFeatureList />}
    </Page>
  );
}
