import { useNavigation } from '@react-navigation/native';
import { isArchivedOnDelete, listAllowedLifeEvents } from '@xincheng/domain';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmployeeGate } from './EmployeeGate';
import { EmployeeAvatar, EmployeeStatusBadge, useEmployeeCaption } from './EmployeeRow';
import { EmployeeTimeline } from './EmployeeTimeline';
import { useEmployeeEdits } from './use-employee-edits';
import { AppText } from '../../components/AppText';
import { Button, IconButton } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Column, Row } from '../../components/Layout';
import { DetailPanel, DetailRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useSnackbar } from '../../components/Snackbar';
import { SurfaceCard } from '../../components/SurfaceCard';
import { TileRow } from '../../components/TileRow';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';
import { EmployeeBenefitsPanel } from '../benefits';

const UNREAD_DIGITS = '••••';
const APPEARANCES_BY_EVENT = {
  onboard: { icon: LogIn, hue: 'accent' },
  confirm: { icon: BadgeCheck, hue: 'success' },
  transfer: { icon: ArrowLeftRight, hue: 'teal' },
  leave: { icon: LogOut, hue: 'warning' },
};

function EmployeeSummary({ employee }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const caption = useEmployeeCaption(employee);
  return (
    <SurfaceCard>
      <Row>
        <EmployeeAvatar employee={employee} size={60} />
        <Column gap="xxs" isFlexible>
          <Row gap="sm" isWrapping>
            <AppText variant="title">{employee.name}</AppText>
            <EmployeeStatusBadge employee={employee} />
          </Row>
          <AppText variant="small" tone="tertiary">
            {caption}
          </AppText>
        </Column>
      </Row>
      <DetailPanel>
        <DetailRow label={t('employees.fields.hireDate')} value={formatDay(employee.hireDate)} />
        <DetailRow
          label={t('employees.fields.idLast4')}
          value={employee.idLast4 ?? UNREAD_DIGITS}
        />
      </DetailPanel>
    </SurfaceCard>
  );
}

/** The events that the employee's status allows, and delete or archive. */
function EmployeeActions({ employee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRoute = useOpenRoute();
  const { showSuccess } = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = isArchivedOnDelete(employee) ? 'archive' : 'delete';
  const removalIcon = removal === 'archive' ? Archive : Trash;
  const edits = useEmployeeEdits({
    onSuccess() {
      showSuccess(t(`employees.detail.${removal}.done`));
      navigation.goBack();
    },
  });

  const eventTiles = listAllowedLifeEvents(employee.status).map((kind) => ({
    ...APPEARANCES_BY_EVENT[kind],
    label: t(`employees.events.${kind}.action`),
    onPress: () => openRoute('LifeEvent', { employeeId: employee.id, kind }),
  }));
  const removalTile = {
    icon: removalIcon,
    hue: 'neutral',
    label: t(`employees.detail.${removal}.button`),
    onPress: () => setIsConfirming(true),
  };
  return (
    <>
      <TileRow tiles={[...eventTiles, removalTile]} />
      <ConfirmSheet
        isOpen={isConfirming}
        icon={removalIcon}
        hue="danger"
        title={t(`employees.detail.${removal}.title`, { name: employee.name })}
        message={t(`employees.detail.${removal}.message`)}
        confirmLabel={t(`employees.detail.${removal}.button`)}
        isLoading={edits.isPending}
        error={edits.error}
        onConfirm={() => edits.deleteEmployee(employee)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function RestoreButton({ employee }) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const edits = useEmployeeEdits({ onSuccess: () => showSuccess(t('employees.detail.restored')) });
  return (
    <>
      <ErrorNotice error={edits.error} />
      <Button
        label={t('employees.detail.restore')}
        icon={ArchiveRestore}
        variant="tonal"
        onPress={() => edits.restoreEmployee(employee)}
      />
    </>
  );
}

export function EmployeeScreen({ route }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { employeeId } = route.params;
  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('common.edit')}
      onPress={() => openRoute('EditEmployee', { employeeId })}
    />
  );
  return (
    <EmployeeGate employeeId={employeeId}>
      {(company, employee) => (
        <Page action={editButton}>
          <EmployeeSummary employee={employee} />
          {employee.isArchived ? (
            <RestoreButton employee={employee} />
          ) : (
            <EmployeeActions employee={employee} />
          )}
          <EmployeeTimeline employee={employee} />
          <EmployeeBenefitsPanel employee={employee} />
        </Page>
      )}
    </EmployeeGate>
  );
}
