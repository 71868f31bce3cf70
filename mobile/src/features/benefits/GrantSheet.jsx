import { useNavigation } from '@react-navigation/native';
import { isGrantRefundable } from '@xincheng/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getGrantBadge } from './grant-status';
import { RefundSheet, ResendSheet } from './GrantActionSheets';
import { AmountText, useFormatAmount } from '../../components/AmountText';
import { StatusBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { DetailPanel, DetailRow } from '../../components/ListRow';
import { Footnote, Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { useRecord } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { getGrantTitle } from '../wallet';

function GrantDetails({ grant }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const formatAmount = useFormatAmount();
  const { status, amountFen, spentFen, failureReason, createdAt, refundedAt } = grant;
  return (
    <>
      <Column gap="xs" align="center">
        <AmountText amountFen={amountFen} variant="display" />
        <StatusBadge {...getGrantBadge(t, grant)} />
      </Column>
      <DetailPanel>
        <DetailRow label={t('wallet.details.occasion')} value={getGrantTitle(t, grant)} />
        <DetailRow label={t('benefits.details.createdAt')} value={formatTimestamp(createdAt)} />
        {status === 'sent' && (
          <DetailRow
            label={t('benefits.details.unspent')}
            value={formatAmount(amountFen - spentFen)}
          />
        )}
        {Boolean(refundedAt) && (
          <DetailRow label={t('benefits.details.refundedAt')} value={formatTimestamp(refundedAt)} />
        )}
      </DetailPanel>
      {Boolean(failureReason) && (
        <Notice
          hue="danger"
          title={t(`benefits.failureReasons.${failureReason}.title`)}
          message={t(`benefits.failureReasons.${failureReason}.advice`)}
        />
      )}
      {status === 'sent' && spentFen > 0 && <Footnote>{t('benefits.details.spentNote')}</Footnote>}
      {status === 'pending' && <Footnote>{t('benefits.batch.waiting')}</Footnote>}
    </>
  );
}

/** Returns the props of the button that `grant` allows, or null. */
function getGrantAction({ t, grant, setAction, openBatch }) {
  if (grant.resentBatchId) {
    const onPress = () => openBatch(grant.resentBatchId);
    return { label: t('benefits.details.openResent'), variant: 'tonal', onPress };
  }
  if (grant.status === 'failed') {
    return { label: t('benefits.details.resend'), onPress: () => setAction('resend') };
  }
  if (!isGrantRefundable(grant)) return null;
  const onPress = () => setAction('refund');
  return { label: t('benefits.details.refund'), variant: 'tonal', hue: 'danger', onPress };
}

/** A grant as its admin sees it, with refund and resend. It is closed while `grantId` is null. */
export function GrantSheet({ grantId, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatAmount = useFormatAmount();
  const [action, setAction] = useState(null);
  const query = useRecord('BenefitGrant', grantId);
  const grant = query.record;
  const { employeeName = '', amountFen = 0, batchId } = grant ?? {};

  function closeSheets() {
    setAction(null);
    onClose();
  }

  function openBatch(openedBatchId) {
    onClose();
    navigation.push('GrantBatch', { batchId: openedBatchId });
  }

  const buttonProps = grant && getGrantAction({ t, grant, setAction, openBatch });
  const amount = formatAmount(amountFen, { isMaskable: false });
  return (
    <>
      <Sheet
        isOpen={grantId !== null && action === null}
        title={employeeName}
        footer={buttonProps && <Button {...buttonProps} />}
        onClose={onClose}
      >
        <QueryView query={query}>{() => grant && <GrantDetails grant={grant} />}</QueryView>
      </Sheet>
      <RefundSheet
        isOpen={action === 'refund'}
        target={{ grantId }}
        message={t('benefits.refund.grantMessage', { name: employeeName, amount })}
        onClose={closeSheets}
      />
      <ResendSheet
        isOpen={action === 'resend'}
        target={{ batchId, grantId }}
        count={1}
        amountFen={amountFen}
        onClose={closeSheets}
      />
    </>
  );
}
