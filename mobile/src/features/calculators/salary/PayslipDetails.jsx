import { useTranslation } from 'react-i18next';

import { useFormatAmount } from '../../../components/AmountText';
import { DetailPanel } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SurfaceCard';
import { joinCaption } from '../../../i18n/join-caption';
import { useFormat } from '../../../i18n/use-format';
import { AmountRow } from '../AmountRow';

/** One scheme's line for `payer`, which is `employee` or `employer`. */
function ContributionRow({ line, payer }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const formatAmount = useFormatAmount();
  const rate = line[`${payer}Rate`];
  const notes = [
    rate === null
      ? t('calculators.salary.rateUnknown')
      : `${formatAmount(line.baseFen, { decimals: 'auto' })} × ${formatPercent(rate)}`,
    line.bound && t(`calculators.salary.bounds.${line.bound}`),
    line.bound && line.hasDefaultBounds && t('calculators.salary.defaultBounds'),
  ];
  return (
    <AmountRow
      label={t(`calculators.schemes.${line.kind}`)}
      note={joinCaption(...notes)}
      amountFen={line[`${payer}Fen`]}
    />
  );
}

function ContributionPanel({ contributions: { insurance, fund }, payer, children }) {
  const { t } = useTranslation();
  const lines = [...insurance.lines, fund].filter((line) => line[`${payer}Rate`] !== 0);
  return (
    <>
      <SectionHeading title={t(`calculators.salary.payers.${payer}`)} variant="label" />
      <DetailPanel>
        {lines.map((line) => (
          <ContributionRow key={line.kind} line={line} payer={payer} />
        ))}
        {children}
      </DetailPanel>
    </>
  );
}

export function PayslipDetails({ result, payslip }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const formatAmount = useFormatAmount();
  const { contributions, withholding } = payslip;
  const { insurance, fund } = contributions;
  const values = {
    income: formatAmount(withholding.incomeFen),
    basicDeduction: formatAmount(withholding.basicDeductionFen, { decimals: 'auto' }),
    rate: formatPercent(withholding.bracket.rate),
    quickDeduction: formatAmount(withholding.bracket.quickDeductionFen, { decimals: 'auto' }),
    withheld: formatAmount(withholding.previouslyWithheldFen),
    gross: formatAmount(payslip.grossFen),
  };
  const describeLine = (name) => ({
    label: t(`calculators.salary.lines.${name}.label`),
    note: t(`calculators.salary.lines.${name}.note`, values),
  });
  return (
    <>
      <ContributionPanel contributions={contributions} payer="employee">
        {insurance.addOnFen > 0 && (
          <AmountRow {...describeLine('addOn')} amountFen={insurance.addOnFen} />
        )}
      </ContributionPanel>
      <SectionHeading title={t('calculators.salary.taxAndNet')} variant="label" />
      <DetailPanel>
        <AmountRow {...describeLine('taxable')} amountFen={withholding.taxableIncomeFen} />
        <AmountRow {...describeLine('tax')} amountFen={payslip.taxFen} />
        <AmountRow {...describeLine('net')} amountFen={payslip.netFen} tone="accent" />
      </DetailPanel>
      <ContributionPanel contributions={contributions} payer="employer">
        <AmountRow
          {...describeLine('employerCost')}
          amountFen={payslip.grossFen + insurance.employerFen + fund.employerFen}
        />
      </ContributionPanel>
      <DetailPanel>
        <AmountRow {...describeLine('package')} amountFen={result.annualPackageFen} tone="accent" />
      </DetailPanel>
    </>
  );
}
