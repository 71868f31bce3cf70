import { useTranslation } from 'react-i18next';

import { FieldRow } from '../../../components/fields/FieldFrame';
import { MoneyField, NumberField } from '../../../components/fields/NumberField';
import { SelectField } from '../../../components/fields/PickerField';
import { SwitchField } from '../../../components/fields/ToggleField';
import { CollapsibleCard } from '../CollapsibleCard';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
const NO_PRIOR_JOB = {
  priorMonthCount: null,
  priorTaxableIncomeFen: null,
  priorTaxWithheldFen: null,
};

export function BonusAndBaseOptions({ calculator: { input, errors, bindField }, children }) {
  const { t } = useTranslation();
  return (
    <CollapsibleCard
      title={t('calculators.salary.bonusAndBase')}
      summary={t('calculators.salary.bonusAndBaseHint')}
      isInitiallyOpen={input.bonusFen !== null || input.contributionBaseFen !== null}
      hasError={errors.bonusFen || errors.contributionBaseFen}
    >
      <FieldRow>
        <MoneyField label={t('calculators.salary.bonus')} {...bindField('bonusFen')} />
        <MoneyField
          label={t('calculators.contributionBase')}
          placeholder={t('calculators.sameAsWage')}
          {...bindField('contributionBaseFen')}
        />
      </FieldRow>
      {children}
    </CollapsibleCard>
  );
}

/** `children` show the annual settlement, which matters only after a start within the year. */
export function JobChangeOptions({ calculator, children }) {
  const { t } = useTranslation();
  const { input, errors, bindField, updateInput } = calculator;
  const startedThisYear = input.startMonth > 1;
  return (
    <CollapsibleCard
      title={t('calculators.salary.jobChange')}
      summary={t('calculators.salary.jobChangeHint')}
      isInitiallyOpen={startedThisYear}
      hasError={Object.keys(NO_PRIOR_JOB).some((name) => errors[name])}
    >
      <SelectField
        label={t('calculators.salary.startMonth')}
        options={MONTHS.map((value) => ({
          value,
          label: value === 1 ? t('calculators.salary.wholeYear') : t(`format.monthNames.${value}`),
        }))}
        value={input.startMonth}
        onChange={(startMonth) =>
          updateInput({ startMonth, ...(startMonth === 1 && NO_PRIOR_JOB) })
        }
      />
      {startedThisYear && (
        <SwitchField
          label={t('calculators.salary.firstIncome')}
          hint={t('calculators.salary.firstIncomeHint')}
          value={input.isFirstIncomeOfYear}
          onChange={(isFirstIncomeOfYear) => updateInput({ isFirstIncomeOfYear, ...NO_PRIOR_JOB })}
        />
      )}
      {startedThisYear && !input.isFirstIncomeOfYear && (
        <>
          <MoneyField
            label={t('calculators.salary.priorTaxable')}
            hint={t('calculators.salary.priorTaxableHint')}
            {...bindField('priorTaxableIncomeFen')}
          />
          <FieldRow>
            <MoneyField
              label={t('calculators.salary.priorWithheld')}
              {...bindField('priorTaxWithheldFen')}
            />
            <NumberField
              label={t('calculators.salary.priorMonths')}
              placeholder={String(input.startMonth - 1)}
              inputMode="numeric"
              {...bindField('priorMonthCount')}
            />
          </FieldRow>
        </>
      )}
      {startedThisYear && children}
    </CollapsibleCard>
  );
}

export function MonthlyPayOptions({ calculator: { input, errors, updateInput } }) {
  const { t } = useTranslation();
  const overrides = input.monthlyOverridesFen;
  const getError = (month) => errors[`monthlyOverridesFen.${month - 1}`];

  function renderField(month) {
    const replaceAmount = (value) =>
      overrides.map((amount, index) => (index === month - 1 ? value : amount));
    return (
      <MoneyField
        label={t(`format.monthNames.${month}`)}
        placeholder={t('calculators.sameAsWage')}
        value={overrides[month - 1]}
        error={getError(month)}
        onChange={(value) => updateInput({ monthlyOverridesFen: replaceAmount(value) })}
      />
    );
  }

  return (
    <CollapsibleCard
      title={t('calculators.salary.varyingPay')}
      summary={t('calculators.salary.varyingPayHint')}
      isInitiallyOpen={overrides.some((amount) => amount !== null)}
      hasError={MONTHS.some(getError)}
    >
      {MONTHS.filter((month) => month % 2 === 1).map((month) => (
        <FieldRow key={month}>
          {renderField(month)}
          {renderField(month + 1)}
        </FieldRow>
      ))}
    </CollapsibleCard>
  );
}
