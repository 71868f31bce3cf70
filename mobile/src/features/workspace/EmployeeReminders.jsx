import { addDaysToDay, PROBATION_REMINDER_DAY_COUNT } from '@xincheng/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LogIn from 'lucide-react-native/icons/log-in';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { RowGroup, SectionHeading } from '../../components/SurfaceCard';
import { getToday } from '../../data/clock';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';
import { EmployeeRow, useEmployeeSearch, useProbationEmployees } from '../employees';

const SHOWN_PROBATION_COUNT = 3;

function ProbationRow({ employee }) {
  const { t } = useTranslation();
  const { formatShortDay } = useFormat();
  const state = employee.probationEndDate < getToday() ? 'overdue' : 'ending';
  const day = formatShortDay(employee.probationEndDate);
  return (
    <EmployeeRow
      employee={employee}
      subtitle={t(`workspace.reminders.${state}.text`, { day })}
      trailing={
        <StatusBadge
          label={t(`workspace.reminders.${state}.badge`)}
          hue={state === 'overdue' ? 'danger' : 'warning'}
        />
      }
    />
  );
}

/** Counts the one page of `list` that was read, so a longer list shows as `50+`. */
function CountRow({ name, list, ...props }) {
  const { t } = useTranslation();
  const count = list.records.length;
  return (
    <ListRow
      title={t(`workspace.reminders.${name}.title`)}
      subtitle={t(`workspace.reminders.${name}.text`)}
      value={t(list.hasMore ? 'workspace.reminders.atLeast' : 'employees.count', { count })}
      {...props}
    />
  );
}

/** Probations that end soon or are overdue, people about to start, and those without a wallet. */
export function EmployeeReminders({ companyId }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const probation = useProbationEmployees(companyId);
  const onboarding = useEmployeeSearch({ companyId, view: 'onboarding' });
  const notJoined = useEmployeeSearch({ companyId, view: 'notJoined' });

  const lastDay = addDaysToDay(getToday(), PROBATION_REMINDER_DAY_COUNT);
  const dueEmployees = probation.records.filter((employee) => employee.probationEndDate <= lastDay);
  const otherDue = {
    records: dueEmployees.slice(SHOWN_PROBATION_COUNT),
    hasMore: probation.hasMore && dueEmployees.length === probation.records.length,
  };
  const countRows = [
    { name: 'moreProbation', list: otherDue, view: 'probation', icon: Hourglass, hue: 'warning' },
    { name: 'onboarding', list: onboarding, view: 'onboarding', icon: LogIn, hue: 'info' },
    { name: 'notJoined', list: notJoined, view: 'notJoined', icon: Ticket, hue: 'pink' },
  ].filter(({ list }) => list.records.length > 0);

  const failedList = [probation, onboarding, notJoined].find((list) => list.error);
  if (failedList && failedList.error.code !== 'offline') {
    return <ErrorNotice error={failedList.error} onRetry={failedList.refetch} />;
  }
  if (dueEmployees.length === 0 && countRows.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('workspace.reminders.title')} />
      <RowGroup>
        {dueEmployees.slice(0, SHOWN_PROBATION_COUNT).map((employee) => (
          <ProbationRow key={employee.id} employee={employee} />
        ))}
        {countRows.map(({ view, ...props }) => (
          <CountRow key={view} onPress={() => openRoute('Employees', { view })} {...props} />
        ))}
      </RowGroup>
    </>
  );
}
