import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';

import { SchemeChart } from './SchemeChart';
import { useFormatAmount, useFormatPrice } from '../../../components/AmountText';
import { CityField } from '../../../components/fields/CityField';
import { FieldRow } from '../../../components/fields/FieldFrame';
import { MoneyField, NumberField } from '../../../components/fields/NumberField';
import { SelectField } from '../../../components/fields/PickerField';
import { SwitchField } from '../../../components/fields/ToggleField';
import { DetailPanel, DetailRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { EmptyView } from '../../../components/QueryView';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useFormat } from '../../../i18n/use-format';
import { AmountRow } from '../AmountRow';
import { CalculatorPage } from '../CalculatorPage';
import { useCalculatorForm } from '../use-calculator-form';

// The height of the chart's card, which the empty state keeps so that the fields do not move.
const CHART_CARD_HEIGHT = 350;

/** One scheme's figures as text, with how each comes about. */
function SchemeTable({ scheme, result, input }) {
  const { t } = useTranslation();
  const { formatAge, formatPercent } = useFormat();
  const formatAmount = useFormatAmount();
  const formatShort = (amountFen) => formatAmount(amountFen, { decimals: 'auto' });

  function describeCost() {
    if (scheme.kind !== 'employee') {
      const values = {
        tier: formatShort(scheme.tierFen),
        premium: formatShort(result.medicalPremiumFen),
      };
      return t('calculators.compare.residentCost', values);
    }
    const values = { base: formatShort(result.baseFen) };
    return input.isFlexible
      ? t('calculators.compare.flexibleCost', values)
      : t('calculators.compare.employeeCost', values);
  }

  return (
    <SurfaceCard title={t(`calculators.compare.fullNames.${scheme.kind}`)}>
      <DetailPanel>
        <AmountRow
          label={t('calculators.compare.measures.cost')}
          note={describeCost()}
          amountFen={scheme.monthlyCostFen}
        />
        <AmountRow
          label={t('calculators.compare.measures.pension')}
          note={t('calculators.compare.pensionParts', {
            age: formatAge(result.claimAgeMonths),
            basic: formatShort(scheme.basicPensionFen),
            account: formatShort(scheme.accountPensionFen),
          })}
          amountFen={scheme.pensionFen}
        />
        <DetailRow
          label={t('calculators.compare.measures.reimbursement')}
          value={formatPercent(scheme.reimbursementRate)}
        />
      </DetailPanel>
      {scheme.kind === 'rural' && <Notice message={t('calculators.compare.ruralMerged')} />}
    </SurfaceCard>
  );
}

export function SchemeComparisonScreen() {
  const { t } = useTranslation();
  const formatPrice = useFormatPrice();
  const calculator = useCalculatorForm('compare');
  const { input, result, errors, bindField } = calculator;
  const prompt = input.cityCode
    ? t('calculators.compare.yearsPrompt')
    : t('calculators.compare.prompt');
  const tierOptions = result?.tiersFen.map((value) => ({
    value,
    label: t('calculators.compare.perYear', {
      amount: formatPrice(value),
    }),
  }));
  return (
    <CalculatorPage
      calculator={calculator}
      period={result?.period}
      footnote={t('calculators.pension.footnote')}
    >
      <SurfaceCard
        title={result && t('calculators.compare.heading', { count: input.years })}
        style={{ minHeight: CHART_CARD_HEIGHT, justifyContent: 'center' }}
      >
        {result ? (
          <SchemeChart schemes={result.schemes} />
        ) : (
          <EmptyView
            icon={ChartColumn}
            title={Object.keys(errors).length > 0 ? t('calculators.fixErrors') : prompt}
            message={t('calculators.compare.description')}
          />
        )}
      </SurfaceCard>
      <SurfaceCard isCompact>
        <FieldRow>
          <CityField {...bindField('cityCode')} />
          <MoneyField
            label={t('calculators.contributionBase')}
            placeholder={t('calculators.cityFloor')}
            {...bindField('contributionBaseFen')}
          />
        </FieldRow>
        <FieldRow>
          <NumberField
            label={t('calculators.compare.years')}
            suffix={t('person.yearsUnit')}
            inputMode="numeric"
            {...bindField('years')}
          />
          {result && (
            <SelectField
              label={t('calculators.compare.tier')}
              options={tierOptions}
              {...bindField('tierFen')}
              value={result.schemes[1].tierFen}
            />
          )}
        </FieldRow>
        <SwitchField label={t('calculators.compare.asFlexible')} {...bindField('isFlexible')} />
      </SurfaceCard>
      {result?.schemes.map((scheme) => (
        <SchemeTable key={scheme.kind} scheme={scheme} result={result} input={input} />
      ))}
    </CalculatorPage>
  );
}
