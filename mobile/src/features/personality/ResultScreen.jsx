import Briefcase from 'lucide-react-native/icons/briefcase';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { TraitBars } from './TraitBars';
import { findTypeCode, usePersonalityTests, useTestResults } from './use-personality';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DeleteRecordButton } from '../../components/DeleteRecordButton';
import { HeroCard } from '../../components/HeroCard';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryPage } from '../../components/QueryPage';
import { DividedList, SurfaceCard } from '../../components/SurfaceCard';
import { combineQueries, selectRecord } from '../../data/query-state';
import { joinCaption } from '../../i18n/join-caption';
import { useFormat } from '../../i18n/use-format';

// A longer name can have a word that overflows a small phone at display size.
const MAX_DISPLAY_LENGTH = 10;
const INSIGHT_ICONS = {
  strength: { icon: Star, hue: 'pink' },
  advice: { icon: Lightbulb, hue: 'warning' },
  suitedWork: { icon: Briefcase, hue: 'info' },
};

function InsightRow({ field, text }) {
  const { t } = useTranslation();
  return (
    <Row accessible align="flex-start">
      <IconTile {...INSIGHT_ICONS[field]} />
      <Column gap="xxs" isFlexible>
        <AppText variant="strong">{t(`personality.insights.${field}`)}</AppText>
        <AppText variant="small" tone="secondary">
          {text}
        </AppText>
      </Column>
    </Row>
  );
}

function ResultContent({ result, test }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const profile = test.results[result.type];
  const name = localizeText(profile.name);
  const label = joinCaption(localizeText(test.title), findTypeCode(test, result.type));
  return (
    <>
      <HeroCard
        label={label}
        footer={<AppText tone="onHero">{localizeText(profile.description)}</AppText>}
      >
        <AppText
          role="heading"
          variant={name.length > MAX_DISPLAY_LENGTH ? 'largeTitle' : 'display'}
          tone="onHero"
        >
          {name}
        </AppText>
      </HeroCard>
      <TraitBars dimensions={test.dimensions} traitCounts={result.traitCounts} />
      <SurfaceCard>
        <DividedList>
          {Object.keys(INSIGHT_ICONS).map((field) => (
            <InsightRow key={field} field={field} text={localizeText(profile[field])} />
          ))}
        </DividedList>
      </SurfaceCard>
      <Footnote>{t('personality.forFun')}</Footnote>
    </>
  );
}

export function ResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { resultId } = route.params;
  const resultQuery = selectRecord(useTestResults(), resultId);
  const testQuery = selectRecord(usePersonalityTests(), resultQuery.record?.testId);
  const test = testQuery.record;

  if (!test) {
    return (
      <QueryPage
        query={resultQuery.isLoading ? resultQuery : combineQueries(resultQuery, testQuery)}
      />
    );
  }
  return (
    <Page
      action={
        <DeleteRecordButton
          collection="TestResult"
          recordId={resultId}
          title={t('personality.deleteTitle')}
          message={t('personality.deleteMessage')}
        />
      }
    >
      <ResultContent result={resultQuery.record} test={test} />
      <Button
        label={t('personality.retake')}
        variant="tonal"
        onPress={() => navigation.replace('PersonalityTest', { testId: test.id })}
      />
    </Page>
  );
}
