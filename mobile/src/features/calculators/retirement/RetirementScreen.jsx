import BadgeCheck from 'lucide-react-native/icons/badge-check';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useTranslation } from 'react-i18next';

import { RetirementWindow } from './RetirementWindow';
import { NumberField } from '../../../components/fields/NumberField';
import { FigureText } from '../../../components/FigureText';
import { HeroCard } from '../../../components/HeroCard';
import { DetailPanel, DetailRow, ListRow } from '../../../components/ListRow';
import { RowGroup, SurfaceCard } from '../../../components/SurfaceCard';
import { useFormat } from '../../../i18n/use-format';
import { useOpenRoute } from '../../../navigation/routes';
import { CalculatorPage } from '../CalculatorPage';
import { CollapsibleCard } from '../CollapsibleCard';
import { PersonInputs } from '../PersonInputs';
import { useCalculatorForm } from '../use-calculator-form';
import { WaitingHero } from '../WaitingHero';

function ResultHero({ result, errors }) {
  const { t } = useTranslation();
  const { formatDay, formatAge, formatDuration } = useFormat();
  const labels = ['age', 'delay', 'remaining'].map((name) =>
    t(`calculators.retirement.stats.${name}`),
  );
  if (!result) {
    return (
      <WaitingHero
        prompt={t('calculators.retirement.prompt')}
        errors={errors}
        statLabels={labels}
      />
    );
  }
  const values = [
    formatAge(result.retirementAgeMonths),
    result.delayMonths > 0
      ? t('format.months', { count: result.delayMonths })
      : t('calculators.retirement.noDelay'),
    result.hasReachedAge
      ? t('calculators.retirement.reached')
      : formatDuration(result.remainingMonths),
  ];
  return (
    <HeroCard
      label={t('calculators.retirement.date')}
      stats={labels.map((label, index) => ({ label, value: values[index] }))}
    >
      <FigureText text={formatDay(result.retirementDate)} tone="onHero" />
    </HeroCard>
  );
}

function MinimumPeriodRow({ result, contributionYears }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { minContributionMonths, missingMonths } = result;
  const paidMonths = Math.round(contributionYears * 12);

  function describeProgress() {
    if (contributionYears === null) return t('calculators.retirement.minimumHint');
    if (paidMonths >= minContributionMonths) return t('calculators.retirement.minimumMet');
    if (missingMonths > 0)
      return t('calculators.retirement.minimumMissed', { missing: formatDuration(missingMonths) });
    return t('calculators.retirement.minimumAhead', {
      paid: formatDuration(paidMonths),
      missing: formatDuration(minContributionMonths - paidMonths),
    });
  }

  return (
    <ListRow
      icon={BadgeCheck}
      hue={missingMonths > 0 ? 'warning' : 'success'}
      title={t('calculators.retirement.minimum', {
        duration: formatDuration(minContributionMonths),
      })}
      subtitle={describeProgress()}
      subtitleLineCount={0}
    />
  );
}

function Explanation({ result }) {
  const { t } = useTranslation();
  const { formatAge, formatMonth } = useFormat();
  const { rule } = result;
  return (
    <CollapsibleCard title={t('calculators.explanation')}>
      <DetailPanel>
        <DetailRow
          label={t('calculators.retirement.originalAge')}
          value={formatAge(result.originalAgeMonths)}
        />
        <DetailRow
          label={t('calculators.retirement.stats.delay')}
          note={t('calculators.retirement.delayRule', {
            month: formatMonth(rule.startBirth),
            step: rule.monthsPerStep,
            max: rule.maxDelayMonths,
          })}
          value={t('format.months', { count: result.delayMonths })}
        />
        <DetailRow
          label={t('calculators.retirement.stats.age')}
          value={formatAge(result.retirementAgeMonths)}
        />
      </DetailPanel>
    </CollapsibleCard>
  );
}

export function RetirementScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const calculator = useCalculatorForm('retirement');
  const { input, result, errors, bindField } = calculator;
  return (
    <CalculatorPage calculator={calculator} footnote={t('calculators.retirement.footnote')}>
      <ResultHero result={result} errors={errors} />
      <SurfaceCard isCompact>
        <PersonInputs calculator={calculator} />
        <NumberField
          label={t('person.contribYears')}
          placeholder={t('common.optional')}
          suffix={t('person.yearsUnit')}
          {...bindField('contributionYears')}
        />
      </SurfaceCard>
      {result && (
        <>
          {result.options.length > 1 && <RetirementWindow options={result.options} />}
          <RowGroup>
            <MinimumPeriodRow result={result} contributionYears={input.contributionYears} />
            <ListRow
              icon={PiggyBank}
              hue="pink"
              title={t('calculators.retirement.pensionLink')}
              subtitle={t('calculators.retirement.pensionLinkHint')}
              onPress={() => openRoute('PensionGap', { inputs: input })}
            />
          </RowGroup>
          <Explanation result={result} />
        </>
      )}
    </CalculatorPage>
  );
}
