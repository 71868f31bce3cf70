import {
  addDaysToDay,
  addMonthsToDay,
  EDITABLE_EMPLOYEE_FIELDS,
  employeeSchema,
  PROBATION_REMINDER_DAY_COUNT,
} from '@xincheng/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DepartmentField } from './DepartmentField';
import { EmployeeGate } from './EmployeeGate';
import { useEmployeeEdits } from './use-employee-edits';
import { Button } from '../../components/Button';
import { FieldRow } from '../../components/fields/FieldFrame';
import { BoundField, useSchemaForm } from '../../components/fields/form';
import { DateField } from '../../components/fields/PickerField';
import { TextField } from '../../components/fields/TextField';
import { SwitchField } from '../../components/fields/ToggleField';
import { ErrorNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useSnackbar } from '../../components/Snackbar';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { getChangedFields } from '../../data/changed-fields';
import { getToday } from '../../data/clock';
import { CompanyGate } from '../company';

const USUAL_PROBATION_MONTH_COUNT = 3;
const STATUSES_BEFORE_CONFIRMATION = ['onboarding', 'probation'];
// Offline, an employee from the mirrored list has no identity digits. The form then hides the field
// and holds this value, which is never sent since only changed fields are.
const UNREAD_ID_LAST4 = '0000';

/** Without `hasSwitch`, only a stored end date shows, which must not precede the hire date. */
function ProbationField({ hireDate, hasSwitch, value, onChange, ...props }) {
  const { t } = useTranslation();
  const usualEndDate = addDaysToDay(addMonthsToDay(hireDate, USUAL_PROBATION_MONTH_COUNT), -1);
  return (
    <>
      {hasSwitch && (
        <SwitchField
          label={t('employees.form.hasProbation')}
          hint={t('employees.form.probationHint', { dayCount: PROBATION_REMINDER_DAY_COUNT })}
          value={Boolean(value)}
          onChange={(hasProbation) => onChange(hasProbation ? usualEndDate : null)}
        />
      )}
      {Boolean(value) && (
        <DateField
          label={t('employees.fields.probationEndDate')}
          {...{ value, onChange }}
          {...props}
        />
      )}
    </>
  );
}

function EmployeeFields({ form, company, hasIdField, hasProbationSwitch }) {
  const { t } = useTranslation();
  const bindField = (name) => ({ form, name, label: t(`employees.fields.${name}`) });
  return (
    <>
      <SurfaceCard title={t('employees.form.identity')}>
        <FieldRow>
          <BoundField {...bindField('name')} as={TextField} autoComplete="off" />
          <BoundField
            {...bindField('employeeNumber')}
            as={TextField}
            placeholder={t('common.optional')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </FieldRow>
        {hasIdField && (
          <BoundField
            {...bindField('idLast4')}
            as={TextField}
            hint={t('employees.form.idHint')}
            keyboardType="numbers-and-punctuation"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </SurfaceCard>
      <SurfaceCard title={t('employees.form.employment')}>
        <BoundField
          {...bindField('department')}
          as={DepartmentField}
          company={company}
          placeholder={t('common.optional')}
        />
        <BoundField {...bindField('hireDate')} as={DateField} />
        <BoundField
          form={form}
          name="probationEndDate"
          as={ProbationField}
          hireDate={form.watch('hireDate')}
          hasSwitch={hasProbationSwitch}
        />
      </SurfaceCard>
    </>
  );
}

function getInitialValues(employee) {
  const texts = { name: '', idLast4: '', department: '', employeeNumber: '' };
  if (!employee) return { ...texts, hireDate: getToday(), probationEndDate: null };
  const record = { idLast4: UNREAD_ID_LAST4, ...employee };
  return Object.fromEntries(EDITABLE_EMPLOYEE_FIELDS.map((name) => [name, record[name]]));
}

function EmployeeForm({ company, employee }) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [initialValues] = useState(() => getInitialValues(employee));
  const [hasIdField] = useState(!employee || 'idLast4' in employee);
  const hasProbationSwitch = !employee || STATUSES_BEFORE_CONFIRMATION.includes(employee.status);
  const form = useSchemaForm(employeeSchema, initialValues);
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const edits = useEmployeeEdits({
    onSuccess() {
      showSuccess(t('common.saved'));
      leaveScreen();
    },
  });

  const saveChanges = (values) =>
    edits.updateEmployee(employee, getChangedFields(values, initialValues));
  const saveValues = employee ? saveChanges : (values) => edits.addEmployee(company.id, values);

  const footer = (
    <>
      <ErrorNotice error={edits.error} />
      <Button
        label={t('common.save')}
        isLoading={edits.isPending}
        onPress={form.submitWith(saveValues)}
      />
    </>
  );
  return (
    <Page footer={footer}>
      <EmployeeFields {...{ form, company, hasIdField, hasProbationSwitch }} />
      {discardSheet}
    </Page>
  );
}

export function AddEmployeeScreen() {
  return <CompanyGate>{(company) => <EmployeeForm company={company} />}</CompanyGate>;
}

export function EditEmployeeScreen({ route }) {
  return (
    <EmployeeGate employeeId={route.params.employeeId}>
      {(company, employee) => <EmployeeForm company={company} employee={employee} />}
    </EmployeeGate>
  );
}
