import { canHaveTransitionalPension, getCityPolicy } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';

import { IncomeBreakdown, RetirementAgeComparison } from './PensionCharts';
import { PensionExplanation } from './PensionExplanation';
import { AmountText, useFormatAmount } from '../../../components/AmountText';
import { CityField } from '../../../components/fields/CityField';
import { FieldMessage, FieldRow } from '../../../components/fields/FieldFrame';
import { MoneyField, NumberField } from '../../../components/fields/NumberField';
import { SwitchField } from '../../../components/fields/ToggleField';
import { HeroCard } from '../../../components/HeroCard';
import { Notice } from '../../../components/Notice';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { joinCaption } from '../../../i18n/join-caption';
import { useFormat } from '../../../i18n/use-format';
import { CalculatorPage } from '../CalculatorPage';
import { CollapsibleCard } from '../CollapsibleCard';
import { PersonInputs } from '../PersonInputs';
import { useCalculatorForm } from '../use-calculator-form';
import { WaitingHero } from '../WaitingHero';

function ResultHero({ result, errors }) {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const estimateLabel = t('calculators.pension.estimate');
  const gapLabel = t('calculators.pension.gap');
  if (!result) {
    return (
      <WaitingHero
        prompt={t('calculators.pension.prompt')}
        errors={errors}
        statLabels={[estimateLabel, gapLabel]}
      />
    );
  }

  const { savingMode, estimate, gapFen, lumpSumFen, monthlySavingFen } = result;
  const createStat = (label, amountFen) => ({
    label,
    value: t('calculators.perMonth', { amount: formatAmount(amountFen, { decimals: 'never' }) }),
  });
  const stats = [createStat(estimateLabel, estimate.pensionFen), createStat(gapLabel, gapFen)];
  if (savingMode === 'lump_sum_first')
    stats.push(createStat(t('calculators.pension.orSave'), monthlySavingFen));
  const leadingFen =
    { none: estimate.pensionFen, monthly: monthlySavingFen }[savingMode] ?? lumpSumFen;
  return (
    <HeroCard label={t(`calculators.pension.leads.${savingMode}`)} stats={stats}>
      <AmountText amountFen={leadingFen} variant="display" tone="onHero" decimals="never" />
    </HeroCard>
  );
}

/** The details behind the four main fields, open at first when the Profile lacks one of them. */
function PersonalDetails({ calculator }) {
  const { t } = useTranslation();
  const { formatCity, formatDay } = useFormat();
  const { input, errors, policy, today, bindField } = calculator;
  const { cityCode, birthDate, gender, category, workStartYear } = input;
  const asksWorkStart =
    workStartYear !== null ||
    (cityCode &&
      birthDate &&
      canHaveTransitionalPension(getCityPolicy(policy, cityCode, today), birthDate));
  const summary = [
    cityCode && formatCity(cityCode),
    birthDate && formatDay(birthDate),
    t(`person.categories.${category}`),
  ];
  return (
    <CollapsibleCard
      title={t('calculators.pension.details')}
      summary={joinCaption(...summary)}
      isInitiallyOpen={
        !cityCode || !birthDate || !gender || Boolean(asksWorkStart || errors.category)
      }
      hasError={
        errors.birthDate || errors.category || errors.workStartYear || errors.contributionBaseFen
      }
    >
      <FieldRow>
        <CityField {...bindField('cityCode')} />
        {category !== 'flexible' && (
          <MoneyField
            label={t('calculators.contributionBase')}
            placeholder={t('calculators.sameAsWage')}
            {...bindField('contributionBaseFen')}
          />
        )}
      </FieldRow>
      <PersonInputs calculator={calculator} />
      {Boolean(asksWorkStart) && (
        <NumberField
          label={t('calculators.pension.workStartYear')}
          hint={t('calculators.pension.workStartHint')}
          inputMode="numeric"
          {...bindField('workStartYear')}
        />
      )}
    </CollapsibleCard>
  );
}

function MainFields({ calculator: { input, bindField } }) {
  const { t } = useTranslation();
  return (
    <SurfaceCard isCompact>
      <FieldRow>
        {input.category === 'flexible' ? (
          <MoneyField
            label={t('calculators.contributionBase')}
            placeholder={t('calculators.cityFloor')}
            {...bindField('contributionBaseFen')}
          />
        ) : (
          <MoneyField label={t('person.monthlyWage')} {...bindField('monthlyWageFen')} />
        )}
        <NumberField
          label={t('person.contribYears')}
          suffix={t('person.yearsUnit')}
          {...bindField('contributionYears')}
        />
      </FieldRow>
      <FieldRow>
        <MoneyField label={t('person.accountBalance')} {...bindField('accountBalanceFen')} />
        <MoneyField label={t('calculators.pension.target')} {...bindField('targetIncomeFen')} />
      </FieldRow>
      <FieldMessage hint={t('person.accountBalanceHint')} />
      <SwitchField label={t('calculators.pension.stopPaying')} {...bindField('stopsPayingNow')} />
    </SurfaceCard>
  );
}

export function PensionGapScreen() {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const calculator = useCalculatorForm('pension');
  const { input, result, errors } = calculator;
  const missingMonths = result?.estimate.missingMonths;
  return (
    <CalculatorPage
      calculator={calculator}
      period={result?.period}
      footnote={t('calculators.pension.footnote')}
    >
      <ResultHero result={result} errors={errors} />
      <MainFields calculator={calculator} />
      <PersonalDetails calculator={calculator} />
      {missingMonths > 0 && (
        <Notice
          hue="warning"
          title={t('calculators.pension.belowMinimum', { missing: formatDuration(missingMonths) })}
          message={t('calculators.pension.remedies')}
        />
      )}
      {result && (
        <>
          <IncomeBreakdown result={result} />
          {result.options.length > 1 && <RetirementAgeComparison options={result.options} />}
          <PensionExplanation input={input} result={result} />
        </>
      )}
    </CalculatorPage>
  );
}
