import { getAvailableFen } from '@xincheng/domain';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useTopUp } from './use-top-up';
import { useFormatAmount } from '../../components/AmountText';
import { Button } from '../../components/Button';
import { DetailPanel, DetailRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { ErrorView, QueryView } from '../../components/QueryView';
import { useRecord } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { useCompany } from '../company';
import { IconHeading, ReferenceRow, usePartnerRefresh } from '../wallet';

const OUTCOME_ICONS = {
  paid: { icon: Check, hue: 'success' },
  waiting: { icon: Hourglass, hue: 'warning' },
  open: { icon: Landmark, hue: 'warning' },
  expired: { icon: X, hue: 'neutral' },
};

function TopUpDetails({ topUp, outcome }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const formatAmount = useFormatAmount();
  const { company } = useCompany();
  const { amountFen, reference, paidAt, createdAt } = topUp;
  return (
    <>
      <IconHeading
        {...OUTCOME_ICONS[outcome]}
        title={t(`benefits.topUp.outcomes.${outcome}.title`)}
        amountFen={amountFen}
        message={t(`benefits.topUp.outcomes.${outcome}.message`)}
      />
      <DetailPanel>
        <DetailRow label={t('wallet.details.time')} value={formatTimestamp(paidAt ?? createdAt)} />
        {Boolean(reference) && <ReferenceRow reference={reference} />}
        <DetailRow label={t('benefits.fee')} value={formatAmount(0, { isMaskable: false })} />
        {company && (
          <DetailRow
            label={t('benefits.funds.available')}
            value={formatAmount(getAvailableFen(company))}
          />
        )}
      </DetailPanel>
    </>
  );
}

/** Shows the top-up `topUpId`. The parameter `result` is set on a return from the partner's page. */
export function TopUpResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { topUpId, result } = route.params;
  const query = useRecord('TopUp', topUpId);
  const topUp = query.record;
  const payment = useTopUp();
  const isOpen = topUp?.status === 'open';
  const outcome = isOpen && result === 'paid' ? 'waiting' : topUp?.status;
  usePartnerRefresh({ topUpId }, isOpen);

  /** After a payment it skips the form and returns to the screen that needed the funds. */
  function leaveResult() {
    const isAboveForm = navigation.getState().routes.at(-2)?.name === 'TopUp';
    navigation.pop(isAboveForm && result !== undefined ? 2 : 1);
  }

  const continuePayment = () =>
    payment.mutate({ companyId: topUp.companyId, requestId: topUpId, amountFen: topUp.amountFen });
  const buttonProps =
    outcome === 'open'
      ? { label: t('benefits.topUp.continue'), onPress: continuePayment }
      : { label: t('common.done'), onPress: leaveResult };

  return (
    <Page
      footer={
        <>
          <ErrorNotice error={payment.error} />
          <Button isLoading={payment.isPending} {...buttonProps} />
        </>
      }
    >
      <QueryView query={query}>
        {() =>
          topUp ? (
            <TopUpDetails topUp={topUp} outcome={outcome} />
          ) : (
            <ErrorView error={{ code: 'not_found' }} />
          )
        }
      </QueryView>
    </Page>
  );
}
