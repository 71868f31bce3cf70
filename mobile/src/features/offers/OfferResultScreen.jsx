import { isMissingTermCode, RISK_LEVELS, scorePartnerAnswers } from '@xincheng/domain';
import Building from 'lucide-react-native/icons/building';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FlagCard } from './FlagCard';
import { ModelReview } from './ModelReview';
import { getOfferLevel } from './offer-level';
import { useOfferCheck } from './use-offer-check';
import { AppText } from '../../components/AppText';
import { DeleteRecordButton } from '../../components/DeleteRecordButton';
import { Icon, IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { RowGroup, SurfaceCard } from '../../components/SurfaceCard';
import { useCopyText } from '../../components/use-copy-text';
import { joinCaption } from '../../i18n/join-caption';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';
import { createStyleHook, RADII, SPACING } from '../../theme';
import { CitationList, LegalNotice } from '../legal';
import { RISK_STYLES, RiskBadge } from '../partners';

function RiskSummary({ check, problems }) {
  const { t } = useTranslation();
  const { formatCity, formatTimestamp } = useFormat();
  const styles = useStyles();
  const level = getOfferLevel(check);
  const { icon, hue } = RISK_STYLES[level];
  const verdict = level === check.risk || level === 'incomplete' ? level : 'registers';
  const caption = [
    check.employerName,
    formatCity(check.cityCode),
    formatTimestamp(check.createdAt),
  ];
  return (
    <SurfaceCard>
      <Row gap="lg">
        <IconTile icon={icon} hue={hue} size={64} isRound />
        <Column gap="xxs" isFlexible>
          <AppText role="heading" variant="largeTitle" tone={hue}>
            {t(`partners.levels.${level}`)}
          </AppText>
          <AppText variant="caption" tone="tertiary">
            {joinCaption(...caption)}
          </AppText>
        </Column>
      </Row>
      <AppText variant="small" tone="secondary">
        {t(`offers.verdicts.${verdict}`)}
      </AppText>
      <Row gap="sm" align="stretch">
        {[...RISK_LEVELS].reverse().map((severity) => (
          <Column
            key={severity}
            gap="none"
            align="center"
            isFlexible
            accessible
            style={styles.count}
          >
            <AppText variant="title">
              {problems.filter((flag) => flag.severity === severity).length}
            </AppText>
            <AppText variant="caption" tone="tertiary" align="center">
              {t(`offers.severities.${severity}`)}
            </AppText>
          </Column>
        ))}
      </Row>
    </SurfaceCard>
  );
}

function MissingTerms({ flags }) {
  const { t } = useTranslation();
  return (
    <SurfaceCard title={t('offers.missing.title')}>
      <AppText variant="small" tone="secondary">
        {t('offers.missing.text')}
      </AppText>
      {flags.map(({ code }) => (
        <Row key={code} gap="sm" align="flex-start">
          <Icon icon={CircleDashed} size={18} />
          <Column isFlexible>
            <AppText variant="small">{t(`offers.flags.${code}.title`)}</AppText>
          </Column>
        </Row>
      ))}
      <CitationList citations={flags[0].citations} />
    </SurfaceCard>
  );
}

function ResultActions({ check, problems }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const copyText = useCopyText();
  const [isTextOpen, setIsTextOpen] = useState(false);
  const { level } = scorePartnerAnswers(check.partnerAnswers);

  function copyRequests() {
    const lines = problems.map(({ code, quote, explanation }, index) =>
      t('offers.result.requestLine', {
        number: index + 1,
        quote,
        advice: explanation || t(`offers.flags.${code}.advice`),
      }),
    );
    copyText(lines.join('\n\n'));
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Building}
          hue="teal"
          title={t('offers.employer.title')}
          subtitle={t('offers.employer.hint')}
          trailing={level === 'incomplete' ? undefined : <RiskBadge level={level} />}
          onPress={() => openRoute('OfferEmployer', { checkId: check.id })}
        />
        {problems.length > 0 && (
          <ListRow icon={Copy} title={t('offers.result.copy')} onPress={copyRequests} />
        )}
        <ListRow
          icon={FileText}
          hue="neutral"
          title={t('offers.result.showText')}
          onPress={() => setIsTextOpen(true)}
        />
      </RowGroup>
      <Sheet isOpen={isTextOpen} title={t('offers.form.text')} onClose={() => setIsTextOpen(false)}>
        <AppText selectable>{check.text}</AppText>
      </Sheet>
    </>
  );
}

function OfferResult({ check, isNew }) {
  const { t } = useTranslation();
  const problems = check.flags.filter(({ code }) => !isMissingTermCode(code));
  const missingTerms = check.flags.filter(({ code }) => isMissingTermCode(code));
  return (
    <>
      <RiskSummary check={check} problems={problems} />
      <LegalNotice />
      {!check.isChinese && <Notice hue="warning" message={t('offers.result.notChinese')} />}
      <ModelReview check={check} isNew={isNew} />
      {problems.map((flag) => (
        <FlagCard key={flag.code + flag.quote} flag={flag} />
      ))}
      {missingTerms.length > 0 && <MissingTerms flags={missingTerms} />}
      <ResultActions check={check} problems={problems} />
    </>
  );
}

export function OfferResultScreen({ route }) {
  const { t } = useTranslation();
  const { checkId, isNew } = route.params;
  const query = useOfferCheck(checkId);
  const { record: check } = query;
  const deleteButton = (
    <DeleteRecordButton
      collection="OfferCheck"
      recordId={checkId}
      title={t('offers.delete.title')}
      message={t('offers.delete.message')}
    />
  );
  return (
    <Page action={check && deleteButton}>
      <QueryView query={query}>
        {() => check && <OfferResult check={check} isNew={isNew} />}
      </QueryView>
    </Page>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  count: { padding: SPACING.sm, borderRadius: RADII.control, backgroundColor: colors.inset },
}));
