import Briefcase from 'lucide-react-native/icons/briefcase';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TraitBars } from './TraitBars';
import { findTypeCode, usePersonalityTests, useTestResults } from './use-personality';
import { AppText } from '../../components/AppText';
import { Button, IconButton } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { HeroCard } from '../../components/HeroCard';
import { ListRow } from '../../components/ListRow';
import { Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { RowGroup } from '../../components/SurfaceCard';
import { useEditMutation } from '../../data/use-edits';
import { useFormat } from '../../i18n/use-format';
import { combineQueries, QueryPage, selectRecord } from '../exams';

const INSIGHT_ROWS = {
  strength: { icon: Star, hue: 'pink' },
  advice: { icon: Lightbulb, hue: 'warning' },
  suitedWork: { icon: Briefcase, hue: 'info' },
};

function ResultContent({ result, test }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const profile = test.results[result.type];
  const label = [localizeText(test.title), findTypeCode(test, result.type)]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <HeroCard
        label={label}
        footer={<AppText tone="onHero">{localizeText(profile.description)}</AppText>}
      >
        <AppText role="heading" variant="display" tone="onHero">
          {localizeText(profile.name)}
        </AppText>
      </HeroCard>
      <TraitBars dimensions={test.dimensions} traitCounts={result.traitCounts} />
      <RowGroup>
        {Object.entries(INSIGHT_ROWS).map(([field, appearance]) => (
          <ListRow
            key={field}
            {...appearance}
            title={t(`personality.insights.${field}`)}
            subtitle={localizeText(profile[field])}
            subtitleLineCount={6}
          />
        ))}
      </RowGroup>
      <Footnote>{t('personality.forFun')}</Footnote>
    </>
  );
}

export function ResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { resultId } = route.params;
  const resultQuery = selectRecord(useTestResults(), resultId);
  const testQuery = selectRecord(usePersonalityTests(), resultQuery.record?.testId);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useEditMutation({ onSuccess: () => navigation.goBack() });
  const test = testQuery.record;

  // A queued deletion hides the record a moment before the screen closes.
  if (!test) {
    const isLoading = resultQuery.isLoading || !deletion.isIdle;
    return <QueryPage query={isLoading ? { isLoading } : combineQueries(resultQuery, testQuery)} />;
  }
  return (
    <Page
      action={
        <IconButton icon={Trash} label={t('common.delete')} onPress={() => setIsConfirming(true)} />
      }
    >
      <ResultContent result={resultQuery.record} test={test} />
      <Button
        label={t('personality.retake')}
        variant="tonal"
        onPress={() => navigation.replace('PersonalityTest', { testId: test.id })}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        icon={Trash}
        hue="danger"
        title={t('personality.deleteTitle')}
        message={t('personality.deleteMessage')}
        confirmLabel={t('common.delete')}
        error={deletion.error}
        onConfirm={() =>
          deletion.mutate({ collection: 'TestResult', action: 'delete', recordId: resultId })
        }
        onClose={() => setIsConfirming(false)}
      />
    </Page>
  );
}
