import { toChinaDay } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../components/Button';
import { ErrorNotice, Footnote } from '../../components/Notice';
import { LoadingRows } from '../../components/QueryView';
import { SurfaceCard } from '../../components/SurfaceCard';
import { Timeline } from '../../components/Timeline';
import { useQueuedEdits } from '../../data/use-edits';
import { useRecords } from '../../data/use-records';
import { joinCaption } from '../../i18n/join-caption';
import { useFormat } from '../../i18n/use-format';

const HUES_BY_KIND = { onboard: 'accent', confirm: 'success', transfer: 'teal', leave: 'neutral' };

/** Lists an employee's events, newest first, with those that are still in the write queue. */
function useLifeEvents({ id, companyId }) {
  const list = useRecords({
    collection: 'LifeEvent',
    filters: [
      ['companyId', '==', companyId],
      ['employeeId', '==', id],
    ],
    orderBy: ['createdAt', 'desc'],
  });
  const isStored = (edit) => list.records.some((event) => event.id === edit.operationId);
  const queuedEvents = useQueuedEdits()
    .filter((edit) => edit.recordId === id && edit.patch?.lifeEvent && !isStored(edit))
    .map(({ operationId, patch, localFields }) => ({
      ...patch.lifeEvent,
      id: operationId,
      isFirstStart: 'hireDate' in localFields,
      isPending: true,
    }));
  return { ...list, records: [...queuedEvents.reverse(), ...list.records] };
}

/** True for an employee who was added ahead of the hire date and left without being onboarded. */
function hasLeftBeforeStart({ status, hireDate, createdAt }, events) {
  const wasAddedAhead = hireDate > toChinaDay(createdAt);
  const firstEvent = events.at(-1);
  return wasAddedAhead && (firstEvent ? firstEvent.kind === 'leave' : status === 'left');
}

function useTimelineEntries(employee, events) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();

  function createEntry({ id, kind, date, note, department, previousDepartment, isPending }) {
    const hasMoved = kind === 'transfer' && department && department !== previousDepartment;
    const move = hasMoved && `${previousDepartment ?? ''} → ${department}`.trim();
    return {
      id,
      note,
      hue: HUES_BY_KIND[kind],
      title: t(`employees.events.${kind}.name`),
      caption: joinCaption(formatDay(date), move, isPending && t('common.pendingSync')),
    };
  }

  function createUpcomingEntry(name, date) {
    const title = t(`employees.timeline.${name}`);
    return { id: name, title, caption: formatDay(date), isUpcoming: true };
  }

  const { status, hireDate, probationEndDate } = employee;
  if (status === 'onboarding') return [createUpcomingEntry('expectedStart', hireDate)];

  // The first start is the hire date. It has an event only if it was recorded after the employee.
  const startEvent = events.find((event) => event.isFirstStart);
  const startEntry = createEntry({ ...startEvent, id: 'start', kind: 'onboard', date: hireDate });
  const hasProbationEnd = status === 'probation' && probationEndDate;
  return [
    ...(hasProbationEnd ? [createUpcomingEntry('probationEnd', probationEndDate)] : []),
    ...events.filter((event) => event !== startEvent).map(createEntry),
    ...(hasLeftBeforeStart(employee, events) ? [] : [startEntry]),
  ];
}

export function EmployeeTimeline({ employee }) {
  const { t } = useTranslation();
  const events = useLifeEvents(employee);
  const entries = useTimelineEntries(employee, events.records);
  const moreButton = events.hasMore && (
    <TextButton label={t('employees.timeline.more')} onPress={events.loadMore} />
  );
  return (
    <SurfaceCard title={t('employees.timeline.title')} accessory={moreButton}>
      {events.isLoading ? <LoadingRows rowCount={1} /> : <Timeline entries={entries} />}
      {events.error?.code === 'offline' ? (
        <Footnote>{t('employees.timeline.offline')}</Footnote>
      ) : (
        <ErrorNotice error={events.error} onRetry={events.refetch} />
      )}
    </SurfaceCard>
  );
}
