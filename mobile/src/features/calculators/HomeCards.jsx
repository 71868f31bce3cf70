import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CALCULATOR_KINDS, createInitialInput, getOpeningMonth } from './calculator-kinds';
import { useSavedCalculations } from './saved-calculations';
import { useCalculation } from './use-calculator-form';
import { usePolicy } from './use-policy';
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
import { useOpenRoute } from '../../navigation/routes';

/** Calculates from the Profile, or from the latest saved inputs when the Profile is incomplete. */
function useOwnResult(kind, policy) {
  const profile = useProfile();
  const openRoute = useOpenRoute();
  const savedInput = useSavedCalculations().records.find((record) => record.kind === kind)?.inputs;
  const profileInput = useMemo(() => createInitialInput(kind, profile), [kind, profile]);
  const hasProfileResult = useCalculation(kind, profileInput, policy).result !== null;
  const input = hasProfileResult ? profileInput : (savedInput ?? profileInput);
  const { result } = useCalculation(kind, input, policy);
  const open = () => openRoute(CALCULATOR_KINDS[kind].routeName, { inputs: input });
  return { input, result, open };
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
  const { result, open } = useOwnResult('retirement', usePolicy());
  const texts = useRetirementTexts(result);
  if (!texts) {
    return (
      <HeroCard
        label={t('calculators.home.heroLabel')}
        footer={<Button label={t('calculators.home.heroAction')} variant="onHero" onPress={open} />}
      >
        <AppText variant="largeTitle" tone="onHero">
          {t('calculators.home.heroQuestion')}
        </AppText>
      </HeroCard>
    );
  }
  return (
    <Touchable onPress={open}>
      <HeroCard label={t('calculators.home.countdown')} caption={texts.date}>
        <FigureText text={texts.remaining} tone="onHero" />
      </HeroCard>
    </Touchable>
  );
}

function FigureCard({ kind, label, figure, caption, onPress }) {
  const { t } = useTranslation();
  const { icon, hue } = CALCULATOR_KINDS[kind];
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
          {caption ?? t(`calculators.home.prompts.${kind}`)}
        </AppText>
      </Column>
    </SurfaceCard>
  );
}

function SalaryCard({ policy }) {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const { input, result, open } = useOwnResult('salary', policy);
  const payslip = result?.months[getOpeningMonth(input, getToday()) - 1];
  return (
    <FigureCard
      kind="salary"
      label={t('calculators.home.net')}
      figure={payslip && formatAmount(payslip.netFen)}
      caption={payslip && t('calculators.home.tax', { amount: formatAmount(payslip.taxFen) })}
      onPress={open}
    />
  );
}

function PensionCard({ policy }) {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const { result, open } = useOwnResult('pension', policy);
  const formatRounded = (amountFen) => ({ amount: formatAmount(amountFen, { decimals: 'never' }) });
  return (
    <FigureCard
      kind="pension"
      label={t('calculators.pension.title')}
      figure={result && t('calculators.perMonth', formatRounded(result.gapFen))}
      caption={result && t('calculators.home.estimate', formatRounded(result.estimate.pensionFen))}
      onPress={open}
    />
  );
}

function RetirementRow({ policy }) {
  const { t } = useTranslation();
  const { result, open } = useOwnResult('retirement', policy);
  const texts = useRetirementTexts(result);
  return (
    <RowGroup>
      <ListRow
        icon={CALCULATOR_KINDS.retirement.icon}
        title={texts ? t('calculators.home.countdown') : t('calculators.retirement.title')}
        subtitle={texts?.date ?? t('calculators.retirement.description')}
        trailing={texts && <AppText variant="heading">{texts.remaining}</AppText>}
        onPress={open}
      />
    </RowGroup>
  );
}

/** The calculators with the user's own figures. */
export function CalculatorSummary({ hasRetirementRow }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const policy = usePolicy();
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
        <SalaryCard policy={policy} />
        <PensionCard policy={policy} />
      </Row>
    </>
  );
}
