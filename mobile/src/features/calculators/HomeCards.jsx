import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CALCULATOR_KINDS, createInitialInput, getOpeningMonth } from './calculator-kinds';
import { useCalculation } from './use-calculator-form';
import { usePolicy } from './use-policy';
import { useSavedCalculations } from './use-saved-calculations';
import { useFormatAmount } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Button, TextButton } from '../../components/Button';
import { FigureText } from '../../components/FigureText';
import { HeroCard } from '../../components/HeroCard';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { RowGroup, SectionHeading, SurfaceCard } from '../../components/SurfaceCard';
import { Touchable } from '../../components/Touchable';
import { getToday } from '../../data/clock';
import { useProfile } from '../../data/use-profile';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute, useRoutes } from '../../navigation/routes';

/** Calculates from the latest saved inputs overlaid with the Profile, or alone if the two conflict. */
function useOwnResult(kind, policy) {
  const profile = useProfile();
  const openRoute = useOpenRoute();
  const savedInput = useSavedCalculations().records.find((record) => record.kind === kind)?.inputs;
  const mergedInput = useMemo(
    () => createInitialInput(kind, profile, savedInput),
    [kind, profile, savedInput],
  );
  const hasMergedResult = useCalculation(kind, mergedInput, policy).result !== null;
  const input = hasMergedResult ? mergedInput : (savedInput ?? mergedInput);
  const { result } = useCalculation(kind, input, policy);
  const openCalculator = () => openRoute(CALCULATOR_KINDS[kind].routeName, { inputs: input });
  return { input, result, openCalculator };
}

function useRetirementTexts(result) {
  const { t } = useTranslation();
  const { formatAge, formatDuration, formatMonth } = useFormat();
  if (!result) return null;
  return {
    remaining: result.hasReachedAge
      ? t('calculators.retirement.reached')
      : formatDuration(result.remainingMonths),
    date: t('calculators.home.retiresAt', {
      month: formatMonth(result.retirementDate),
      age: formatAge(result.retirementAgeMonths),
    }),
  };
}

/** The main card of Home for a user without a wallet: the countdown to retirement. */
export function RetirementHero() {
  const { t } = useTranslation();
  const { result, openCalculator } = useOwnResult('retirement', usePolicy());
  const texts = useRetirementTexts(result);
  if (!texts) {
    return (
      <HeroCard
        label={t('calculators.home.heroLabel')}
        footer={
          <Button
            label={t('calculators.home.heroAction')}
            variant="onHero"
            onPress={openCalculator}
          />
        }
      >
        <AppText variant="largeTitle" tone="onHero">
          {t('calculators.home.heroQuestion')}
        </AppText>
      </HeroCard>
    );
  }
  return (
    <Touchable onPress={openCalculator}>
      <HeroCard label={t('calculators.home.countdown')} caption={texts.date}>
        <FigureText text={texts.remaining} tone="onHero" />
      </HeroCard>
    </Touchable>
  );
}

function FigureCard({ routeName, label, figure, caption, onPress }) {
  const { t } = useTranslation();
  const { icon, hue } = useRoutes().find((route) => route.name === routeName);
  return (
    <SurfaceCard style={{ flex: 1 }} onPress={onPress}>
      <IconTile icon={icon} hue={hue} size={40} />
      <Column gap="xxs">
        <AppText variant="caption" tone="tertiary">
          {label}
        </AppText>
        <AppText
          variant="heading"
          tone={figure ? 'text' : 'accent'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {figure ?? t('calculators.home.calculate')}
        </AppText>
        <AppText variant="caption" tone="tertiary">
          {caption}
        </AppText>
      </Column>
    </SurfaceCard>
  );
}

function SalaryCard({ policy }) {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const { input, result, openCalculator } = useOwnResult('salary', policy);
  const payslip = result?.months[getOpeningMonth(input, getToday()) - 1];
  return (
    <FigureCard
      routeName="Salary"
      label={t('calculators.home.net')}
      figure={payslip && formatAmount(payslip.netFen)}
      caption={
        payslip
          ? t('calculators.home.tax', { amount: formatAmount(payslip.taxFen) })
          : t('calculators.home.prompts.salary')
      }
      onPress={openCalculator}
    />
  );
}

function LaborFeeCard() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  return (
    <FigureCard
      routeName="LaborFee"
      label={t('calculators.laborFee.title')}
      caption={t('calculators.home.prompts.laborFee')}
      onPress={() => openRoute('LaborFee')}
    />
  );
}

function PensionCard({ policy }) {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const { result, openCalculator } = useOwnResult('pension', policy);
  const formatRounded = (amountFen) => ({ amount: formatAmount(amountFen, { decimals: 'never' }) });
  return (
    <FigureCard
      routeName="PensionGap"
      label={t('calculators.pension.title')}
      figure={result && t('calculators.perMonth', formatRounded(result.gapFen))}
      caption={
        result
          ? t('calculators.home.estimate', formatRounded(result.estimate.pensionFen))
          : t('calculators.home.prompts.pension')
      }
      onPress={openCalculator}
    />
  );
}

function RetirementRow({ policy }) {
  const { t } = useTranslation();
  const { result, openCalculator } = useOwnResult('retirement', policy);
  const texts = useRetirementTexts(result);
  return (
    <RowGroup>
      <ListRow
        icon={CALCULATOR_KINDS.retirement.icon}
        title={texts ? t('calculators.home.countdown') : t('calculators.retirement.title')}
        subtitle={texts?.date ?? t('calculators.retirement.description')}
        trailing={texts && <AppText variant="heading">{texts.remaining}</AppText>}
        onPress={openCalculator}
      />
    </RowGroup>
  );
}

/** The calculators with the user's own figures. */
export function CalculatorSummary({ hasRetirementRow }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const policy = usePolicy();
  const isFreelancer = useProfile().category === 'flexible';
  return (
    <>
      <SectionHeading
        title={t('calculators.home.title')}
        accessory={
          <TextButton
            label={t('calculators.history.all')}
            onPress={() => openRoute('SavedCalculations')}
          />
        }
      />
      {hasRetirementRow && <RetirementRow policy={policy} />}
      <Row align="stretch">
        {isFreelancer ? <LaborFeeCard /> : <SalaryCard policy={policy} />}
        <PensionCard policy={policy} />
      </Row>
    </>
  );
}
