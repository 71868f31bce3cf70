import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { AiProgress, AiStatusNotice, useAiConsent, useAiMutation } from '../ai';

/** Runs the model's review of a check and shows its state. The rules' flags never wait for it. */
export function ModelReview({ check, isNew }) {
  const { t } = useTranslation();
  const { hasConsent } = useAiConsent();
  const review = useAiMutation('aiOffer');
  const shouldStartRef = useRef(isNew && hasConsent && check.reviewStatus === null);
  const startReview = () => review.startRequest({ checkId: check.id });

  useEffect(() => {
    if (!shouldStartRef.current) return;
    shouldStartRef.current = false;
    startReview();
  });

  if (review.isPending) return <AiProgress message={t('offers.review.progress')} />;
  const status = review.data?.status ?? check.reviewStatus;
  const flags = review.data?.result?.flags ?? check.flags;
  const hasNoFindings = status === 'ok' && !flags.some((flag) => flag.isFromModel);
  return (
    <>
      <ErrorNotice error={review.error} />
      <AiStatusNotice
        status={status}
        isTrimmed={check.isTrimmed}
        message={status === 'refused' ? t('offers.review.refused') : undefined}
        onRetry={startReview}
      />
      {hasNoFindings && <Notice icon={Sparkles} message={t('offers.review.noFindings')} />}
      {status === null && (
        <Button
          variant="tonal"
          icon={Sparkles}
          label={t('offers.review.start')}
          onPress={startReview}
        />
      )}
      {review.consentSheet}
    </>
  );
}
