import { useTranslation } from 'react-i18next';

import { ConsentTerms } from './ConsentTerms';
import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useCallableMutation } from '../../data/use-callable';
import { useProfile } from '../../data/use-profile';
import { useFormat } from '../../i18n/use-format';

export function AiPrivacyScreen() {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const { aiConsentedAt } = useProfile();
  const setConsent = useCallableMutation('setAiConsent');
  return (
    <Page>
      {aiConsentedAt ? (
        <Notice
          hue="success"
          message={t('ai.privacy.granted', { time: formatTimestamp(aiConsentedAt) })}
        />
      ) : (
        <Notice hue="neutral" message={t('ai.privacy.notGranted')} />
      )}
      <SurfaceCard>
        <ConsentTerms />
      </SurfaceCard>
      <ErrorNotice error={setConsent.error} />
      <Button
        label={aiConsentedAt ? t('ai.privacy.withdraw') : t('ai.privacy.grant')}
        variant={aiConsentedAt ? 'neutral' : 'filled'}
        isLoading={setConsent.isPending}
        onPress={() => setConsent.mutate({ isGranted: !aiConsentedAt })}
      />
    </Page>
  );
}
