import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Page } from '../../components/Page';
import { SurfaceCard } from '../../components/SurfaceCard';
import { Timeline } from '../../components/Timeline';

const STEPS = ['grant', 'join', 'pay'];
const QUESTIONS = ['value', 'leaving', 'privacy', 'refund', 'employers'];

export function WalletGuideScreen() {
  const { t } = useTranslation();
  const entries = STEPS.map((id) => ({
    id,
    title: t(`wallet.guide.steps.${id}.title`),
    note: t(`wallet.guide.steps.${id}.message`),
  }));
  return (
    <Page>
      <SurfaceCard title={t('wallet.guide.stepsTitle')}>
        <Timeline entries={entries} />
      </SurfaceCard>
      {QUESTIONS.map((id) => (
        <SurfaceCard key={id} title={t(`wallet.guide.questions.${id}.title`)}>
          <AppText variant="small" tone="secondary">
            {t(`wallet.guide.questions.${id}.message`)}
          </AppText>
        </SurfaceCard>
      ))}
    </Page>
  );
}
