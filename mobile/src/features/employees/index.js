import Users from 'lucide-react-native/icons/users';

import { AddEmployeeScreen, EditEmployeeScreen } from './EmployeeForm';
import { EmployeeScreen } from './EmployeeScreen';
import { EmployeesScreen } from './EmployeesScreen';
import { LifeEventScreen } from './LifeEventScreen';
import en from './locales/en.json';
import zh from './locales/zh.json';
import { RosterImportScreen } from './RosterImportScreen';

export { EmployeeRow } from './EmployeeRow';
export { useEmployeeSearch, useProbationEmployees } from './use-employees';

const routes = [
  {
    name: 'Employees',
    component: EmployeesScreen,
    titleKey: 'employees.title',
    descriptionKey: 'employees.description',
    section: 'enterprise',
    order: 2,
    icon: Users,
    hue: 'info',
  },
  { name: 'Employee', component: EmployeeScreen, titleKey: 'employees.detail.title' },
  { name: 'AddEmployee', component: AddEmployeeScreen, titleKey: 'employees.form.addTitle' },
  { name: 'EditEmployee', component: EditEmployeeScreen, titleKey: 'employees.form.editTitle' },
  { name: 'LifeEvent', component: LifeEventScreen, titleKey: 'employees.timeline.title' },
  {
    name: 'RosterImport',
    component: RosterImportScreen,
    titleKey: 'employees.import.title',
    needsConnection: true,
  },
];

export const employeesFeature = {
  translations: { zh, en },
  routes: routes.map((route) => ({ ...route, roles: ['admin'] })),
};
