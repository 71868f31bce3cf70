import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Compass from 'lucide-react-native/icons/compass';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { findTypeCode, usePersonalityTests, useTestDraft, useTestResults } from './use-personality';
import { StatusBadge } from '../../components/Badge';
import { ListPage } from '../../components/ListPage';
import { ListRow } from '../../components/ListRow';
import { Footnote } from '../../components/Notice';
import { QueryPage } from '../../components/QueryPage';
import { SectionHeading } from '../../components/SurfaceCard';
import { joinCaption } from '../../i18n/join-caption';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';
import { SummaryCard } from '../exams';

const APPEARANCE_BY_ICON = {
  compass: { icon: Compass, hue: 'pink' },
  team: { icon: UsersRound, hue: 'info' },
};

function TestCard({ test }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const openRoute = useOpenRoute();
  const { answeredCount, questionCount } = useTestDraft(test);
  return (
    <SummaryCard
      {...APPEARANCE_BY_ICON[test.icon]}
      title={localizeText(test.title)}
      summary={localizeText(test.summary)}
      badges={[
        { label: t('exams.questionCount', { count: questionCount }) },
        { label: t('personality.duration', { minutes: test.durationMinutes }) },
        answeredCount > 0 && {
          label: t('exams.paper.progress', { answeredCount, questionCount }),
          hue: 'warning',
        },
      ]}
      onPress={() => openRoute('PersonalityTest', { testId: test.id })}
    />
  );
}

function ResultRow({ result, test }) {
  const { t } = useTranslation();
  const { formatTimestamp, localizeText } = useFormat();
  const openRoute = useOpenRoute();
  const name = localizeText(test.results[result.type].name);
  return (
    <ListRow
      {...APPEARANCE_BY_ICON[test.icon]}
      title={joinCaption(name, findTypeCode(test, result.type))}
      subtitle={`${localizeText(test.title)} · ${formatTimestamp(result.createdAt)}`}
      trailing={
        result.isPending ? <StatusBadge hue="warning" label={t('common.pendingSync')} /> : undefined
      }
      onPress={() => openRoute('PersonalityResult', { resultId: result.id })}
    />
  );
}

export function TestsScreen() {
  const { t } = useTranslation();
  const tests = usePersonalityTests();
  const results = useTestResults();
  if (tests.isLoading || tests.error) return <QueryPage query={tests} />;

  const findTest = (result) => tests.records.find(({ id }) => id === result.testId);
  return (
    <ListPage
      list={{ ...results, records: results.records.filter(findTest) }}
      renderRow={(result) => <ResultRow result={result} test={findTest(result)} />}
      empty={{
        icon: ClipboardList,
        title: t('personality.emptyTitle'),
        message: t('personality.emptyMessage'),
      }}
    >
      {tests.records.map((test) => (
        <TestCard key={test.id} test={test} />
      ))}
      <Footnote>{t('personality.forFun')}</Footnote>
      <SectionHeading title={t('personality.myResults')} />
    </ListPage>
  );
}
