import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePaperDraft } from './use-exams';
import { useFormatPrice } from '../../components/AmountText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Layout';
import { useIsOnline } from '../../data/connection';
import { useOpenRoute } from '../../navigation/routes';
import { NoStoreNotice, PurchaseNotice, usePurchase } from '../purchases';

export function LockedPaperFooter({ paper }) {
  const { t } = useTranslation();
  const formatPrice = useFormatPrice();
  const purchase = usePurchase();
  const isOnline = useIsOnline();
  const isDisabled = !isOnline || !purchase.hasStore || purchase.isBuying || purchase.isRestoring;
  if (purchase.hasStore === false) return <NoStoreNotice />;

  // A restore that succeeds while this paper stays locked has found only other papers.
  const status = purchase.status === 'restored' ? 'restored_others' : purchase.status;
  return (
    <>
      <PurchaseNotice purchase={{ ...purchase, status }} />
      <Row align="stretch">
        <Button
          label={t('purchases.restore')}
          variant="tonal"
          isDisabled={isDisabled}
          isLoading={purchase.isRestoring}
          onPress={purchase.restorePurchases}
        />
        <Button
          label={t('exams.paper.unlock', { price: formatPrice(paper.priceFen) })}
          isFlexible
          isDisabled={isDisabled}
          isLoading={purchase.isBuying}
          onPress={() => purchase.buyItem({ paperId: paper.id })}
        />
      </Row>
    </>
  );
}

export function OpenPaperFooter({ paper }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { answeredCount, questionCount, clearDraft } = usePaperDraft(paper, paper.topicIds.length);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasProgress = answeredCount > 0;

  function restartPaper() {
    clearDraft();
    setIsConfirming(false);
  }

  return (
    <Row align="stretch">
      {hasProgress && (
        <Button
          label={t('exams.paper.restart')}
          variant="neutral"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Button
        label={
          hasProgress
            ? t('exams.paper.resume', { answeredCount, questionCount })
            : t('exams.paper.start')
        }
        isFlexible
        onPress={() => openRoute('ExamAttempt', { paperId: paper.id })}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        icon={RotateCcw}
        hue="danger"
        title={t('exams.paper.restartTitle')}
        message={t('exams.paper.restartMessage', { count: answeredCount })}
        confirmLabel={t('exams.paper.restartConfirm')}
        onConfirm={restartPaper}
        onClose={() => setIsConfirming(false)}
      />
    </Row>
  );
}
