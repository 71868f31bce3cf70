import { useTranslation } from 'react-i18next';

import { ChipFilter } from '../../components/Chip';
import { TextField } from '../../components/fields/TextField';
import { Column } from '../../components/Layout';

const SUGGESTION_COUNT = 12;

/** A text field with the company's departments below it, narrowed by what is typed. */
export function DepartmentField({ company, value, onChange, ...props }) {
  const { t } = useTranslation();
  const names = company.departments.map((department) => department.name);
  const suggestions = names.includes(value) ? names : names.filter((name) => name.includes(value));
  const options = suggestions
    .slice(0, SUGGESTION_COUNT)
    .map((name) => ({ value: name, label: name }));
  return (
    <Column gap="xs">
      <TextField label={t('employees.fields.department')} {...{ value, onChange }} {...props} />
      {options.length > 0 && <ChipFilter {...{ options, value, onChange }} />}
    </Column>
  );
}
