import { useTranslation } from 'react-i18next';

import { useFormatAmount } from '../../../components/AmountText';
import { DetailPanel } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { AmountRow } from '../AmountRow';

export function BonusCard({ bonus }) {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const { lossZone, cheaperMethod, separateTaxFen, combinedTaxFen } = bonus;
  return (
    <>
      {lossZone && (
        <Notice
          hue="warning"
          title={t('calculators.bonus.lossZone')}
          message={t('calculators.bonus.lossZoneHint', {
            lower: formatAmount(lossZone.lowerFen, { decimals: 'auto' }),
            upper: formatAmount(lossZone.breakEvenFen, { decimals: 'auto' }),
            loss: formatAmount(lossZone.lossFen),
          })}
        />
      )}
      <DetailPanel>
        {separateTaxFen !== null && (
          <AmountRow
            label={t('calculators.bonus.separate')}
            note={t('calculators.bonus.separateUntil', { year: bonus.lastSeparateYear })}
            amountFen={separateTaxFen}
          />
        )}
        <AmountRow label={t('calculators.bonus.combined')} amountFen={combinedTaxFen} />
        <AmountRow
          label={t('calculators.bonus.net')}
          note={t(`calculators.bonus.cheaper.${cheaperMethod}`)}
          amountFen={bonus.netFen}
          tone="accent"
        />
      </DetailPanel>
    </>
  );
}

export function SettlementCard({ settlement: { taxFen, withheldFen, balanceFen } }) {
  const { t } = useTranslation();
  return (
    <DetailPanel>
      <AmountRow label={t('calculators.settlement.tax')} amountFen={taxFen} />
      <AmountRow label={t('calculators.settlement.withheld')} amountFen={withheldFen} />
      <AmountRow
        label={
          balanceFen > 0 ? t('calculators.settlement.owed') : t('calculators.settlement.refund')
        }
        note={t('calculators.settlement.hint')}
        amountFen={Math.abs(balanceFen)}
        tone="accent"
      />
    </DetailPanel>
  );
}
