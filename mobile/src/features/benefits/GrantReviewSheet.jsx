import { sumAmounts } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeRecipients } from './rows';
import { AmountText, useFormatAmount } from '../../components/AmountText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { DetailPanel, DetailRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useIsOnline } from '../../data/connection';
import { useFormat } from '../../i18n/use-format';
import { getGrantTitle } from '../wallet';

/** The admin confirms these amounts, so they are never masked. */
function useFormatReviewedAmount() {
  const formatAmount = useFormatAmount();
  return (amountFen) => formatAmount(amountFen, { isMaskable: false });
}

function BalanceRow({ availableFen, totalFen }) {
  const { t } = useTranslation();
  const formatAmount = useFormatReviewedAmount();
  if (totalFen > availableFen) {
    return <DetailRow label={t('benefits.review.balance')} value={formatAmount(availableFen)} />;
  }
  const balanceAfter = formatAmount(availableFen - totalFen);
  return <DetailRow label={t('benefits.review.balanceAfter')} value={balanceAfter} />;
}

function ReviewDetails({ request, availableFen }) {
  const { t } = useTranslation();
  const formatAmount = useFormatReviewedAmount();
  const { recipients } = request;
  const totalFen = sumAmounts(request.recipients);
  const amountsFen = recipients.map(({ amountFen }) => amountFen);
  const amountRange = new Set([Math.min(...amountsFen), Math.max(...amountsFen)]);
  return (
    <>
      <AmountText amountFen={totalFen} variant="display" isMaskable={false} style={styles.total} />
      <DetailPanel>
        <DetailRow label={t('wallet.details.occasion')} value={getGrantTitle(t, request)} />
        <DetailRow
          label={t('benefits.review.recipients')}
          value={describeRecipients(t, recipients[0].name, recipients.length)}
        />
        {recipients.length > 1 && (
          <DetailRow
            label={t('benefits.grant.amountEach')}
            value={[...amountRange].map(formatAmount).join(' – ')}
          />
        )}
        <DetailRow label={t('benefits.fee')} value={formatAmount(0)} />
        {availableFen !== undefined && (
          <BalanceRow availableFen={availableFen} totalFen={totalFen} />
        )}
      </DetailPanel>
    </>
  );
}

/** Returns the `notice`, the main `action` and the optional `dismissal` of the review's state. */
function useReviewStep({ request, availableFen, submission, onTopUp, onRemoveRecipients }) {
  const { t } = useTranslation();
  const { formatError, formatTimestamp } = useFormat();
  const formatAmount = useFormatReviewedAmount();
  const { error, unconfirmedGrant, isPending, hasBatch, canDiscard, submitGrant, discardGrant } =
    submission;
  const shortfallFen =
    availableFen === undefined ? 0 : sumAmounts(request.recipients) - availableFen;

  if (unconfirmedGrant && !isPending) {
    const key = hasBatch ? 'accepted' : 'unknown';
    return {
      notice: {
        hue: hasBatch ? 'success' : 'warning',
        message: t(`benefits.review.${key}.message`),
      },
      action: {
        label: t(`benefits.review.${key}.action`),
        onPress: () => submitGrant(unconfirmedGrant),
      },
      dismissal: canDiscard && { label: t('benefits.review.discard'), onPress: discardGrant },
    };
  }
  if (shortfallFen > 0) {
    const message = t('benefits.review.shortfall', { amount: formatAmount(shortfallFen) });
    return {
      notice: { hue: 'danger', message },
      action: {
        label: t('benefits.review.topUp'),
        shouldClose: true,
        onPress: () => onTopUp(shortfallFen),
      },
    };
  }
  if (error?.code === 'wallet_duplicate_grant') {
    const time = formatTimestamp(error.details.createdAt);
    return {
      notice: { hue: 'warning', message: t('benefits.review.duplicate', { time }) },
      action: {
        label: t('benefits.review.grantAgain'),
        onPress: () => submitGrant({ ...request, isDuplicateConfirmed: true }),
      },
    };
  }
  const notice = error && { hue: 'danger', message: formatError(error) };
  if (error?.code === 'wallet_recipient_ineligible') {
    const onPress = () => onRemoveRecipients(error.details.employeeIds);
    return {
      notice,
      action: { label: t('benefits.review.removeIneligible'), shouldClose: true, onPress },
    };
  }
  return {
    notice,
    action: { label: t('benefits.review.confirm'), onPress: () => submitGrant(request) },
  };
}

function ReviewFooter({ onClose, ...props }) {
  const { t } = useTranslation();
  const { notice, action, dismissal } = useReviewStep(props);
  const { isPending } = props.submission;
  const isOnline = useIsOnline();

  function dismissReview() {
    if (dismissal) dismissal.onPress();
    onClose();
  }

  function runAction() {
    if (action.shouldClose) onClose();
    action.onPress();
  }

  return (
    <>
      {notice && <Notice {...notice} />}
      {!isOnline && <Notice hue="warning" message={t('errors.offline')} />}
      <Row align="stretch">
        <Button
          label={dismissal ? dismissal.label : t('benefits.review.edit')}
          variant="neutral"
          isFlexible
          isDisabled={isPending}
          onPress={dismissReview}
        />
        <Button
          label={action.label}
          isFlexible
          isLoading={isPending}
          isDisabled={!isOnline}
          onPress={runAction}
        />
      </Row>
    </>
  );
}

/**
 * Confirms a grant. `review` is null (closed) or `{ request, availableFen }`, without `availableFen`
 * for a request that was already sent. `submission` is the result of useGrantSubmission.
 */
export function GrantReviewSheet({ review, ...props }) {
  const { t } = useTranslation();
  const { submission, onClose } = props;
  const reviewProps = review && {
    request: review.request,
    // Another admin may have granted funds since the sheet opened.
    availableFen: submission.error?.details?.availableFen ?? review.availableFen,
  };
  return (
    <Sheet
      isOpen={review !== null}
      title={t('benefits.review.title')}
      footer={review && <ReviewFooter {...reviewProps} {...props} />}
      onClose={() => submission.isPending || onClose()}
    >
      {review && <ReviewDetails {...reviewProps} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  total: { textAlign: 'center' },
});
