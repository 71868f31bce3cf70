import { topUpAmountSchema } from '@xincheng/domain';
import { randomUUID } from 'expo-crypto';
import BanknoteArrowDown from 'lucide-react-native/icons/banknote-arrow-down';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { AmountChips } from './AmountChips';
import { FundsCard } from './FundsCard';
import { AmountWithBadge } from './rows';
import { useTopUp } from './use-top-up';
import { Button } from '../../components/Button';
import { BoundField, useSchemaForm } from '../../components/fields/form';
import { MoneyField } from '../../components/fields/NumberField';
import { ListPage } from '../../components/ListPage';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { RowGroup, SectionHeading, SurfaceCard } from '../../components/SurfaceCard';
import { useRecords } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';
import { CompanyGate } from '../company';

const FORM_SCHEMA = v.object({ amountFen: topUpAmountSchema });
const PRESET_AMOUNTS_FEN = [1000_00, 5000_00, 10_000_00, 50_000_00];
const STATUS_HUES = { open: 'warning', paid: 'success', expired: 'neutral' };

function TopUpRow({ topUp }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const openRoute = useOpenRoute();
  const { id, status, amountFen, paidAt, createdAt } = topUp;
  const badge = { label: t(`benefits.topUp.statuses.${status}`), hue: STATUS_HUES[status] };
  return (
    <ListRow
      icon={Landmark}
      hue={STATUS_HUES[status]}
      title={t('benefits.funds.shortcuts.topUp')}
      subtitle={formatTimestamp(paidAt ?? createdAt)}
      trailing={<AmountWithBadge amountFen={amountFen} badge={badge} />}
      onPress={() => openRoute('TopUpResult', { topUpId: id })}
    />
  );
}

function TopUpForm({ company, initialAmountFen }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const form = useSchemaForm(FORM_SCHEMA, { amountFen: initialAmountFen });
  const topUp = useTopUp();
  const topUps = useRecords({
    collection: 'TopUp',
    filters: [['companyId', '==', company.id]],
    orderBy: ['createdAt', 'desc'],
  });
  const startTopUp = ({ amountFen }) =>
    topUp.mutate(
      { companyId: company.id, requestId: randomUUID(), amountFen },
      { onSuccess: () => form.reset({ amountFen: null }) },
    );

  return (
    <ListPage
      list={topUps}
      renderGroupHeader={() => (
        <SectionHeading title={t('benefits.topUp.history')} variant="strong" />
      )}
      renderRow={(record) => <TopUpRow topUp={record} />}
      footer={
        <>
          <ErrorNotice error={topUp.error} />
          <Button
            label={t('benefits.topUp.submit')}
            isLoading={topUp.isPending}
            onPress={form.submitWith(startTopUp)}
          />
        </>
      }
    >
      <FundsCard company={company} />
      <SurfaceCard>
        <BoundField
          form={form}
          name="amountFen"
          as={MoneyField}
          label={t('benefits.topUp.amount')}
          hint={t('benefits.topUp.hint')}
        />
        <BoundField form={form} name="amountFen" as={AmountChips} amountsFen={PRESET_AMOUNTS_FEN} />
      </SurfaceCard>
      {company.fundedFen > 0 && (
        <RowGroup>
          <ListRow
            icon={BanknoteArrowDown}
            hue="teal"
            title={t('benefits.topUp.withdraw')}
            subtitle={t('benefits.topUp.withdrawHint')}
            onPress={() => openRoute('OrderForm', { serviceId: 'fund-withdrawal' })}
          />
        </RowGroup>
      )}
    </ListPage>
  );
}

/** The optional parameter `amountFen` fills the form. */
export function TopUpScreen({ route }) {
  const initialAmountFen = route.params?.amountFen ?? null;
  return (
    <CompanyGate>
      {(company) => <TopUpForm company={company} initialAmountFen={initialAmountFen} />}
    </CompanyGate>
  );
}
