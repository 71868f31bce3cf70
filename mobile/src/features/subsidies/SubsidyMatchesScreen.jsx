import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatPrice } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { EmptyView, QueryView } from '../../components/QueryView';
import { useSnackbar } from '../../components/Snackbar';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useCallableQuery } from '../../data/use-callable';
import { useEditMutation } from '../../data/use-edits';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';
import { SPACING } from '../../theme';
import { CompanyGate } from '../company';
import { ApplyButton } from './ApplyButton';
import { CATEGORY_STYLES, SubsidyStateBadge } from './SubsidyRow';
import { useSubsidyMatches } from './use-subsidies';

const STATUSES = ['new', 'applied', 'dismissed'];

function ReasonLine({ icon, tone, text }) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon icon={icon} tone={tone} size={18} />
      <Column isFlexible>
        <AppText variant="small" tone="secondary">
          {text}
        </AppText>
      </Column>
    </Row>
  );
}

function MatchReasons({ reason }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const {
    regionName,
    metConditions,
    unmetConditions = [],
    recentHireCount,
    openConditionCount,
  } = reason;
  const lines = [
    regionName
      ? t('subsidies.matches.local', { region: localizeText(regionName) })
      : t('subsidies.matches.national'),
    ...metConditions.map(localizeText),
    recentHireCount > 0 && t('subsidies.matches.recentHires', { count: recentHireCount }),
  ];
  return (
    <Column gap="xs">
      {lines.filter(Boolean).map((line) => (
        <ReasonLine key={line} icon={CircleCheck} tone="success" text={line} />
      ))}
      {unmetConditions.map(localizeText).map((line) => (
        <ReasonLine key={line} icon={CircleX} tone="danger" text={line} />
      ))}
      {openConditionCount > 0 && (
        <AppText variant="caption" tone="tertiary">
          {t('subsidies.matches.openConditions', { count: openConditionCount })}
        </AppText>
      )}
    </Column>
  );
}

function MatchActions({ match }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const snackbar = useSnackbar();
  const edit = useEditMutation({ onError: snackbar.showError });
  const { id, status, orderId, subsidyId, subsidyName, state } = match;
  const setStatus = (nextStatus) =>
    edit.mutate({
      collection: 'SubsidyMatch',
      action: 'update',
      recordId: id,
      patch: { status: nextStatus },
    });

  if (status === 'applied') {
    return (
      <Button
        variant="tonal"
        label={t('subsidies.matches.viewOrder')}
        onPress={() => openRoute('Order', { orderId })}
      />
    );
  }
  if (status === 'dismissed') {
    return (
      <Button
        variant="neutral"
        label={t('subsidies.matches.restore')}
        onPress={() => setStatus('new')}
      />
    );
  }
  return (
    <Row gap="sm" align="stretch">
      <Button
        variant="neutral"
        isFlexible
        label={t('subsidies.matches.dismiss')}
        onPress={() => setStatus('dismissed')}
      />
      <ApplyButton
        {...{ subsidyId, state }}
        name={subsidyName}
        audience="company"
        variant="tonal"
        isFlexible
      />
    </Row>
  );
}

function MatchCard({ match }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const formatPrice = useFormatPrice();
  const openRoute = useOpenRoute();
  const { subsidyId, amountLabel, amountMaxFen, isRuledOut } = match;
  return (
    <SurfaceCard style={styles.card}>
      <ListRow
        {...CATEGORY_STYLES[match.category]}
        title={localizeText(match.subsidyName)}
        subtitle={amountLabel ? localizeText(amountLabel) : t('subsidies.noAmount')}
        subtitleLineCount={3}
        onPress={() => openRoute('Subsidy', { subsidyId, audience: 'company' })}
      />
      {(amountMaxFen !== null || isRuledOut || match.state !== 'current') && (
        <Row gap="sm" isWrapping>
          {amountMaxFen !== null && (
            <AppText variant="heading" tone="accent">
              {t('subsidies.upTo', {
                amount: formatPrice(amountMaxFen),
              })}
            </AppText>
          )}
          {isRuledOut && (
            <StatusBadge hue="warning" label={t('subsidies.verdicts.unlikely.title')} />
          )}
          <SubsidyStateBadge state={match.state} />
        </Row>
      )}
      <MatchReasons reason={match.reason} />
      <MatchActions match={match} />
    </SurfaceCard>
  );
}

function MatchList({ company }) {
  const { t } = useTranslation();
  const { formatCity } = useFormat();
  const [status, setStatus] = useState('new');
  const { id: companyId } = company;
  const refresh = useCallableQuery(
    'refreshSubsidyMatches',
    { companyId },
    { refetchOnMount: 'always' },
  );
  const list = useSubsidyMatches(companyId);
  const matches = list.records.filter((match) => match.status === status);
  const newCount = list.records.filter(
    (match) => match.status === 'new' && !match.isRuledOut,
  ).length;
  const options = STATUSES.map((value) => ({
    value,
    label: t(`subsidies.matches.statuses.${value}`),
  }));
  const hasMatches = list.records.length > 0;
  return (
    <Page>
      <QueryView query={hasMatches || list.isLoading || list.error ? list : refresh}>
        {() => (
          <>
            <HeroCard
              label={company.name}
              caption={t('subsidies.matches.basis', {
                city: formatCity(company.cityCode),
                count: company.headcount,
              })}
            >
              <AppText variant="largeTitle" tone="onHero">
                {t('subsidies.matches.count', { count: newCount })}
              </AppText>
            </HeroCard>
            <SegmentedField
              label={t('subsidies.matches.title')}
              options={options}
              value={status}
              onChange={setStatus}
            />
            {matches.map((match) => (
              <MatchCard key={match.id} match={match} />
            ))}
            {matches.length === 0 && (
              <EmptyView
                icon={HandCoins}
                title={t(`subsidies.matches.empty.${status}.title`)}
                message={t(`subsidies.matches.empty.${status}.text`)}
              />
            )}
            <Footnote>{t('subsidies.footnote')}</Footnote>
          </>
        )}
      </QueryView>
    </Page>
  );
}

export function SubsidyMatchesScreen() {
  return <CompanyGate>{(company) => <MatchList company={company} />}</CompanyGate>;
}

const styles = StyleSheet.create({ card: { paddingTop: SPACING.xs } });
