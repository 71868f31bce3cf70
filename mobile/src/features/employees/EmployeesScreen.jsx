import FileUp from 'lucide-react-native/icons/file-up';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DepartmentFilter } from './DepartmentFilter';
import { EmployeeRow } from './EmployeeRow';
import { EMPLOYEE_VIEWS, useEmployeeSearch } from './use-employees';
import { IconButton } from '../../components/Button';
import { Chip, ChipFilter } from '../../components/Chip';
import { SearchField } from '../../components/fields/SearchField';
import { Column, Row } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { Footnote } from '../../components/Notice';
import { useIsOnline } from '../../data/connection';
import { useOpenRoute } from '../../navigation/routes';
import { CompanyGate } from '../company';

function EmployeeList({ company, initialView }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const [view, setView] = useState(initialView);
  const [department, setDepartment] = useState('');
  const list = useEmployeeSearch({ companyId: company.id, searchText, view, department });

  function clearFilters() {
    setSearchText('');
    setView('current');
    setDepartment('');
  }

  const isFiltered = searchText !== '' || view !== 'current' || department !== '';
  const noMatchState = {
    icon: SearchX,
    title: t('employees.list.noMatch'),
    message: t('employees.list.noMatchHint'),
    action: { label: t('employees.list.clearFilters'), onPress: clearFilters },
  };
  const noEmployeeState = {
    icon: Users,
    title: t('employees.list.empty'),
    message: t('employees.list.emptyHint'),
    action: { label: t('employees.import.title'), onPress: () => openRoute('RosterImport') },
  };
  const viewOptions = EMPLOYEE_VIEWS.map((value) => ({
    value,
    label: t(`employees.views.${value}`, { total: company.headcount }),
  }));

  return (
    <ListPage
      list={list}
      renderRow={(employee) => <EmployeeRow employee={employee} />}
      empty={isFiltered ? noMatchState : noEmployeeState}
      action={
        <IconButton
          icon={UserPlus}
          label={t('employees.form.addTitle')}
          onPress={() => openRoute('AddEmployee')}
        />
      }
    >
      <Column gap="xs">
        <SearchField
          label={t('employees.list.search')}
          value={searchText}
          onChange={setSearchText}
        />
        <ChipFilter options={viewOptions} value={view} onChange={setView} />
        {company.headcount > 0 && (
          <Row justify="space-between" isWrapping gap="none">
            <DepartmentFilter company={company} value={department} onChange={setDepartment} />
            <Chip
              label={t('employees.import.title')}
              icon={FileUp}
              onPress={() => openRoute('RosterImport')}
            />
          </Row>
        )}
        {!isOnline && company.headcount > list.records.length && (
          <Footnote>{t('employees.list.offlineHint')}</Footnote>
        )}
      </Column>
    </ListPage>
  );
}

export function EmployeesScreen({ route }) {
  const initialView = route.params?.view ?? 'current';
  return (
    <CompanyGate>
      {(company) => <EmployeeList key={initialView} company={company} initialView={initialView} />}
    </CompanyGate>
  );
}
