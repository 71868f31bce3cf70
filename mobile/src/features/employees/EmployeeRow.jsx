import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/Badge';
import { InitialAvatar } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { joinCaption } from '../../i18n/join-caption';
import { useOpenRoute } from '../../navigation/routes';

const HUES_BY_STATUS = {
  onboarding: 'info',
  probation: 'warning',
  active: 'success',
  transferred: 'teal',
  left: 'neutral',
  archived: 'neutral',
};

export function EmployeeStatusBadge({ employee }) {
  const { t } = useTranslation();
  const status = employee.isArchived ? 'archived' : employee.status;
  return <StatusBadge label={t(`employees.statuses.${status}`)} hue={HUES_BY_STATUS[status]} />;
}

export function EmployeeAvatar({ employee, size }) {
  const hue = employee.isArchived || employee.status === 'left' ? 'neutral' : 'accent';
  return <InitialAvatar name={employee.name} hue={hue} size={size} />;
}

/** Returns the line below an employee's name: department, number and whether an edit is queued. */
export function useEmployeeCaption({ department, employeeNumber, isPending }) {
  const { t } = useTranslation();
  return joinCaption(
    department || t('employees.noDepartment'),
    employeeNumber,
    isPending && t('common.pendingSync'),
  );
}

/** A row that opens the employee. Only a status other than active gets a badge. */
export function EmployeeRow({ employee, ...props }) {
  const openRoute = useOpenRoute();
  const hasBadge = employee.isArchived || employee.status !== 'active';
  return (
    <ListRow
      leading={<EmployeeAvatar employee={employee} />}
      title={employee.name}
      subtitle={useEmployeeCaption(employee)}
      trailing={hasBadge ? <EmployeeStatusBadge employee={employee} /> : undefined}
      onPress={() => openRoute('Employee', { employeeId: employee.id })}
      {...props}
    />
  );
}
