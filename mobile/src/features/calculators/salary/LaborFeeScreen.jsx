import { amountFenSchema, calculateLaborFeeTax, splitDay } from '@xincheng/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { AmountText, useFormatAmount } from '../../../components/AmountText';
import { MoneyField } from '../../../components/fields/NumberField';
import { HeroCard } from '../../../components/HeroCard';
import { DetailPanel } from '../../../components/ListRow';
import { Footnote, Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { getToday } from '../../../data/clock';
import { useFormat } from '../../../i18n/use-format';
import { AmountRow } from '../AmountRow';
import { MaskedAmountsNotice } from '../MaskedAmountsNotice';
import { usePolicy } from '../use-policy';
import { WaitingHero } from '../WaitingHero';

export function LaborFeeScreen() {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const formatAmount = useFormatAmount();
  const policy = usePolicy();
  const [paymentFen, setPaymentFen] = useState(null);
  const { year } = splitDay(getToday());
  const { success, issues } = v.safeParse(amountFenSchema, paymentFen);
  const error = paymentFen === null ? undefined : issues?.[0].message;
  const result = success ? calculateLaborFeeTax({ paymentFen, year }, policy) : null;
  const taxLabel = t('calculators.laborFee.tax');
  return (
    <Page>
      <MaskedAmountsNotice />
      {result ? (
        <HeroCard
          label={t('calculators.laborFee.net')}
          stats={[{ label: taxLabel, value: formatAmount(result.taxFen) }]}
        >
          <AmountText amountFen={result.netFen} variant="display" tone="onHero" />
        </HeroCard>
      ) : (
        <WaitingHero
          prompt={t('calculators.laborFee.prompt')}
          errors={error && { error }}
          statLabels={[taxLabel]}
        />
      )}
      <SurfaceCard isCompact>
        <MoneyField
          label={t('calculators.laborFee.payment')}
          value={paymentFen}
          error={error}
          onChange={setPaymentFen}
        />
      </SurfaceCard>
      {result && (
        <SurfaceCard title={t('calculators.explanation')}>
          <DetailPanel>
            <AmountRow label={t('calculators.laborFee.expense')} amountFen={result.expenseFen} />
            <AmountRow
              label={t('calculators.laborFee.taxable')}
              amountFen={result.taxableIncomeFen}
            />
            <AmountRow
              label={taxLabel}
              note={t('calculators.laborFee.formula', {
                rate: formatPercent(result.bracket.rate),
                quickDeduction: formatAmount(result.bracket.quickDeductionFen, {
                  decimals: 'auto',
                }),
              })}
              amountFen={result.taxFen}
            />
          </DetailPanel>
        </SurfaceCard>
      )}
      <Notice message={t('calculators.laborFee.settlementHint')} />
      <Footnote>{t('calculators.laborFee.footnote', { year })}</Footnote>
    </Page>
  );
}
