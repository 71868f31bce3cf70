import { useTranslation } from 'react-i18next';

import { useFormatAmount } from '../../components/AmountText';
import { useFormat } from '../../i18n/use-format';

/** Returns `describeCalculation({ kind, outputs })`, which gives a saved result as one line. */
export function useDescribeCalculation() {
  const { t } = useTranslation();
  const { formatDay, formatMonth } = useFormat();
  const formatAmount = useFormatAmount();
  const formatRounded = (amountFen) => formatAmount(amountFen, { decimals: 'never' });

  const valueGetters = {
    retirement: (outputs) => ({ day: formatDay(outputs.retirementDate) }),
    pension: (outputs) => ({
      pension: formatRounded(outputs.pensionFen),
      gap: formatRounded(outputs.gapFen),
    }),
    salary: (outputs) => ({
      month: formatMonth(outputs.month),
      amount: formatAmount(outputs.netFen),
    }),
    compare: (outputs) => ({
      employee: formatRounded(outputs.employeePensionFen),
      resident: formatRounded(outputs.residentPensionFen),
    }),
  };
  return ({ kind, outputs }) => t(`calculators.headlines.${kind}`, valueGetters[kind](outputs));
}
