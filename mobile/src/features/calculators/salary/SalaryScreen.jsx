import { describePayslipPeriod, getCityPolicy } from '@xincheng/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BonusCard, SettlementCard } from './AnnualCards';
import { DeductionsField } from './DeductionsField';
import { MonthlyTaxChart } from './MonthlyTaxChart';
import { PayslipCard } from './PayslipCard';
import { BonusAndBaseOptions, JobChangeOptions, MonthlyPayOptions } from './SalaryOptions';
import { AmountText, useFormatAmount } from '../../../components/AmountText';
import { CityField } from '../../../components/fields/CityField';
import { FieldRow } from '../../../components/fields/FieldFrame';
import { MoneyField } from '../../../components/fields/NumberField';
import { SelectField } from '../../../components/fields/PickerField';
import { HeroCard } from '../../../components/HeroCard';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useFormat } from '../../../i18n/use-format';
import { getFundRate, getOpeningMonth } from '../calculator-kinds';
import { CalculatorPage } from '../CalculatorPage';
import { useCalculatorForm } from '../use-calculator-form';
import { WaitingHero } from '../WaitingHero';

const NATIONAL_FUND_RANGE = { minRate: 0.05, maxRate: 0.12 };

function ResultHero({ result, errors, payslip }) {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const netLabel = t('calculators.salary.annualNet');
  const taxLabel = t('calculators.salary.annualTax');
  if (!result) {
    return (
      <WaitingHero
        prompt={t('calculators.salary.prompt')}
        errors={errors}
        statLabels={[netLabel, taxLabel]}
      />
    );
  }
  return (
    <HeroCard
      label={t('calculators.salary.monthNet', { month: t(`format.monthNames.${payslip.month}`) })}
      stats={[
        { label: netLabel, value: formatAmount(result.annualNetFen) },
        { label: taxLabel, value: formatAmount(result.annualTaxFen) },
      ]}
    >
      <AmountText amountFen={payslip.netFen} variant="display" tone="onHero" />
    </HeroCard>
  );
}

function FundRateField({ calculator: { input, policy, today, bindField } }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { minRate, maxRate } = input.cityCode
    ? getCityPolicy(policy, input.cityCode, today).providentFund
    : NATIONAL_FUND_RANGE;
  const rateCount = Math.round((maxRate - minRate) * 100) + 1;
  const rates = Array.from(
    { length: rateCount },
    (_, index) => Math.round(maxRate * 100 - index) / 100,
  );
  return (
    <SelectField
      label={t('calculators.salary.fundRate')}
      options={[
        ...rates.map((value) => ({ value, label: formatPercent(value) })),
        { value: 0, label: t('calculators.salary.noFund') },
      ]}
      {...bindField('providentFundRate')}
      value={getFundRate(input, policy, today)}
    />
  );
}

export function SalaryScreen() {
  const { t } = useTranslation();
  const calculator = useCalculatorForm('salary');
  const { input, result, errors, today, bindField } = calculator;
  const [chosenMonth, setChosenMonth] = useState(0);
  const month = chosenMonth >= input.startMonth ? chosenMonth : getOpeningMonth(input, today);
  const payslip = result?.months[month - 1];
  return (
    <CalculatorPage
      calculator={calculator}
      period={result && describePayslipPeriod(payslip, result.year)}
      footnote={t('calculators.forReference')}
    >
      <ResultHero result={result} errors={errors} payslip={payslip} />
      <SurfaceCard isCompact>
        <FieldRow>
          <MoneyField label={t('person.monthlyWage')} {...bindField('monthlyWageFen')} />
          <CityField {...bindField('cityCode')} />
        </FieldRow>
        <FieldRow>
          <FundRateField calculator={calculator} />
          <DeductionsField calculator={calculator} />
        </FieldRow>
      </SurfaceCard>
      {result && <PayslipCard result={result} payslip={payslip} />}
      {result && (
        <MonthlyTaxChart months={result.months} selectedMonth={month} onSelect={setChosenMonth} />
      )}
      <BonusAndBaseOptions calculator={calculator}>
        {result?.bonus && <BonusCard bonus={result.bonus} />}
      </BonusAndBaseOptions>
      <JobChangeOptions calculator={calculator}>
        {result && <SettlementCard settlement={result.settlement} />}
      </JobChangeOptions>
      <MonthlyPayOptions calculator={calculator} />
    </CalculatorPage>
  );
}
