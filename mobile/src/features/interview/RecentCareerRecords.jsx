import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';

import { InterviewRow } from './InterviewRow';
import { useInterviewSessions } from './use-interview-sessions';
import { EmptyView, QueryView } from '../../components/QueryView';
import { RowGroup, SectionHeading } from '../../components/SurfaceCard';
import { ResumeRow, useResumes } from '../resume';

const RECENT_RECORD_COUNT = 4;

/** The newest interviews and resumes, for the end of the Career hub. */
export function RecentCareerRecords() {
  const { t } = useTranslation();
  const sessions = useInterviewSessions();
  const resumes = useResumes();
  const rows = [
    ...sessions.records.map((record) => [
      record,
      <InterviewRow key={record.id} session={record} />,
    ]),
    ...resumes.records.map((record) => [record, <ResumeRow key={record.id} resume={record} />]),
  ]
    .sort(([first], [second]) => second.createdAt.localeCompare(first.createdAt))
    .slice(0, RECENT_RECORD_COUNT)
    .map(([, row]) => row);
  const unfinishedQuery = [sessions, resumes].find((query) => query.isLoading || query.error);
  return (
    <>
      <SectionHeading title={t('interview.recent.heading')} />
      {rows.length > 0 ? (
        <RowGroup>{rows}</RowGroup>
      ) : (
        <QueryView query={unfinishedQuery ?? sessions}>
          {() => (
            <EmptyView
              icon={ClipboardList}
              title={t('interview.recent.emptyTitle')}
              message={t('interview.recent.emptyMessage')}
            />
          )}
        </QueryView>
      )}
    </>
  );
}
