import { DELEGATED_INTERVIEW_SERVICE_ID } from '@xincheng/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { CheckboxField } from '../../components/fields/ToggleField';
import { Column } from '../../components/Layout';
import { DetailPanel, DetailRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { useCallableMutation } from '../../data/use-callable';
import { useRecord } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';

function ServiceTerms({ service: { priceFen, duration } }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const isQuoted = priceFen === null;
  return (
    <DetailPanel>
      <DetailRow
        label={t('screening.delegation.price')}
        note={isQuoted && t('screening.delegation.quoteNote')}
        value={
          isQuoted ? (
            t('screening.delegation.quote')
          ) : (
            <AmountText amountFen={priceFen} isMaskable={false} />
          )
        }
      />
      <DetailRow label={t('screening.delegation.duration')} value={localizeText(duration)} />
    </DetailPanel>
  );
}

/** Orders first-round interviews by the adviser for those of `candidates` that the admin ticks. */
export function DelegateSheet({ isOpen, jobId, candidates, onClose }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const service = useRecord('Service', isOpen && DELEGATED_INTERVIEW_SERVICE_ID);
  // One id for each selection, so that a retry repeats its order and a new selection does not.
  const [selection, setSelection] = useState({ ids: [], orderId: null });
  const selectIds = (ids) => setSelection({ ids, orderId: randomUUID() });
  const delegation = useCallableMutation('aiScreen', {
    onSuccess({ result }) {
      selectIds([]);
      onClose();
      openRoute('Order', result);
    },
  });

  const { ids, orderId } = selection;
  const candidateIds = candidates.map(({ id }) => id).filter((id) => ids.includes(id));
  const toggleCandidate = (id, isChecked) =>
    selectIds(isChecked ? [...ids, id] : ids.filter((otherId) => otherId !== id));
  const delegateInterviews = () =>
    delegation.mutate({
      action: 'delegate',
      jobId,
      orderId,
      candidateIds,
      shownPriceFen: service.record.priceFen,
    });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('screening.delegation.title')}
      confirmLabel={t('screening.delegation.confirm', { count: candidateIds.length })}
      isLoading={delegation.isPending}
      isConfirmDisabled={candidateIds.length === 0 || !service.record}
      error={delegation.error}
      onConfirm={delegateInterviews}
      onClose={onClose}
    >
      <AppText variant="small" tone="secondary">
        {t('screening.delegation.message')}
      </AppText>
      <QueryView query={service}>
        {() => service.record && <ServiceTerms service={service.record} />}
      </QueryView>
      <Column gap="none">
        {candidates.map(({ id, name, score }) => (
          <CheckboxField
            key={id}
            label={name}
            trailing={<AppText variant="label">{t('common.score', { score })}</AppText>}
            value={ids.includes(id)}
            onChange={(isChecked) => toggleCandidate(id, isChecked)}
          />
        ))}
      </Column>
    </ConfirmSheet>
  );
}
