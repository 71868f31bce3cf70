import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChoiceList } from '../../components/fields/ChoiceList';
import { Sheet } from '../../components/Sheet';

/** A chip that picks one of the company's departments. `value` is empty for all of them. */
export function DepartmentFilter({ company, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = [{ name: '', headcount: company.headcount }, ...company.departments].map(
    ({ name, headcount }) => ({
      value: name,
      label: `${name || t('employees.list.allDepartments')} · ${t('employees.count', { count: headcount })}`,
    }),
  );

  function selectDepartment(name) {
    onChange(name);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={value || t('employees.list.allDepartments')}
        icon={ChevronDown}
        isSelected={value !== ''}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('employees.fields.department')}
        onClose={() => setIsOpen(false)}
      >
        <ChoiceList options={options} value={value} onChange={selectDepartment} />
      </Sheet>
    </>
  );
}
