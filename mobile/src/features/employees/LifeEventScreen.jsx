import { applyLifeEvent, createLifeEventSchema, listAllowedLifeEvents } from '@xincheng/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DepartmentField } from './DepartmentField';
import { EmployeeGate } from './EmployeeGate';
import { EmployeeAvatar, EmployeeStatusBadge } from './EmployeeRow';
import { useEmployeeEdits } from './use-employee-edits';
import { Button } from '../../components/Button';
import { BoundField, useSchemaForm } from '../../components/fields/form';
import { DateField } from '../../components/fields/PickerField';
import { TextField } from '../../components/fields/TextField';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useSnackbar } from '../../components/Snackbar';
import { RowGroup, SurfaceCard } from '../../components/SurfaceCard';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { getToday } from '../../data/clock';

function StatusChange({ employee, kind }) {
  const { status } = applyLifeEvent(employee, { kind });
  return (
    <RowGroup>
      <ListRow
        leading={<EmployeeAvatar employee={employee} />}
        title={employee.name}
        subtitle={employee.department}
        trailing={
          status === employee.status ? null : (
            <Row gap="xs">
              <EmployeeStatusBadge employee={employee} />
              <Icon icon={ArrowRight} size={14} />
              <EmployeeStatusBadge employee={{ status }} />
            </Row>
          )
        }
      />
    </RowGroup>
  );
}

function LifeEventForm({ company, employee, kind }) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const form = useSchemaForm(createLifeEventSchema(employee, getToday()), {
    kind,
    date: getToday(),
    department: employee.department,
    note: '',
  });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const edits = useEmployeeEdits({
    onSuccess() {
      showSuccess(t('common.saved'));
      leaveScreen();
    },
  });

  const footer = (
    <>
      <ErrorNotice error={edits.error} />
      <Button
        label={t(`employees.events.${kind}.submit`)}
        isLoading={edits.isPending}
        onPress={form.submitWith((event) => edits.recordLifeEvent(employee, event))}
      />
    </>
  );
  return (
    <Page title={t(`employees.events.${kind}.name`)} footer={footer}>
      <StatusChange employee={employee} kind={kind} />
      <SurfaceCard>
        <BoundField form={form} name="date" as={DateField} label={t('employees.events.date')} />
        {kind === 'transfer' && (
          <BoundField
            form={form}
            name="department"
            as={DepartmentField}
            label={t('employees.events.newDepartment')}
            company={company}
          />
        )}
        <BoundField
          form={form}
          name="note"
          as={TextField}
          label={t('employees.events.note')}
          placeholder={t('common.optional')}
          isMultiline
        />
      </SurfaceCard>
      {kind === 'leave' && <Notice message={t('employees.events.leaveHint')} />}
      {discardSheet}
    </Page>
  );
}

/** Keeps the employee as first read, since saving the event changes the status under the form. */
function LifeEventPage({ company, currentEmployee, kind }) {
  const [employee] = useState(currentEmployee);
  if (!employee.isArchived && listAllowedLifeEvents(employee.status).includes(kind)) {
    return <LifeEventForm {...{ company, employee, kind }} />;
  }
  return (
    <Page>
      <ErrorNotice error={{ code: 'employee_transition_refused' }} />
    </Page>
  );
}

export function LifeEventScreen({ route }) {
  const { employeeId, kind } = route.params;
  return (
    <EmployeeGate employeeId={employeeId}>
      {(company, employee) => (
        <LifeEventPage company={company} currentEmployee={employee} kind={kind} />
      )}
    </EmployeeGate>
  );
}
