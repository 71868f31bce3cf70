import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PayslipDetails } from './PayslipDetails';
import { AmountText, useFormatAmount } from '../../../components/AmountText';
import { TextButton } from '../../../components/Button';
import { LegendRow, StackedBar } from '../../../components/charts/Bars';
import { Sheet } from '../../../components/Sheet';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useFormat } from '../../../i18n/use-format';

/** Where one month's gross pay goes, with the whole payslip in a sheet. */
export function PayslipCard({ result, payslip }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const formatAmount = useFormatAmount();
  const [isOpen, setIsOpen] = useState(false);
  const { fund } = payslip.contributions;
  const fundBase = formatAmount(fund.baseFen, { decimals: 'auto', hasSymbol: false });
  const deductions = [
    {
      hue: 'info',
      label: t('calculators.salary.insurance'),
      note: t('calculators.salary.insuranceNote'),
      value: payslip.socialInsuranceFen,
    },
    {
      hue: 'teal',
      label: t('calculators.schemes.providentFund'),
      note: `${fundBase} × ${formatPercent(fund.employeeRate)}`,
      value: payslip.providentFundFen,
    },
    {
      hue: 'pink',
      label: t('calculators.salary.tax'),
      note: t('calculators.salary.taxNote', {
        amount: formatAmount(payslip.withholding.taxableIncomeFen, {
          decimals: 'auto',
          hasSymbol: false,
        }),
      }),
      value: payslip.taxFen,
    },
  ];
  return (
    <SurfaceCard
      title={t('calculators.salary.breakdown')}
      accessory={
        <TextButton label={t('calculators.salary.showDetails')} onPress={() => setIsOpen(true)} />
      }
    >
      <StackedBar segments={[{ hue: 'accent', value: payslip.netFen }, ...deductions]} />
      {deductions.map(({ value, ...deduction }) => (
        <LegendRow key={deduction.hue} {...deduction}>
          <AmountText amountFen={-value} variant="label" hasSymbol={false} />
        </LegendRow>
      ))}
      <Sheet
        isOpen={isOpen}
        title={t('calculators.salary.payslip', { month: t(`format.monthNames.${payslip.month}`) })}
        onClose={() => setIsOpen(false)}
      >
        <PayslipDetails result={result} payslip={payslip} />
      </Sheet>
    </SurfaceCard>
  );
}
