import { relinkWalletSchema } from '@xincheng/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWalletAction, useWalletSummary } from './use-wallet-action';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { BoundField } from '../../components/fields/form';
import { SearchField, useDebouncedValue } from '../../components/fields/SearchField';
import { TextField } from '../../components/fields/TextField';
import { InitialAvatar } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { RowGroup, SectionHeading, SurfaceCard } from '../../components/SurfaceCard';
import { useCopyText } from '../../components/use-copy-text';
import { joinCaption } from '../../i18n/join-caption';
import { useFormat } from '../../i18n/use-format';

function EmployeeRow({ employee: { employeeId, name, department, employeeNumber }, onRelink }) {
  const { t } = useTranslation();
  const { form, openSheet, sheetProps } = useWalletAction({
    name: 'relinkWallet',
    schema: relinkWalletSchema,
    defaultValues: { employeeId, reason: '' },
    onSuccess: (invite) => onRelink({ ...invite, name }),
  });
  return (
    <>
      <ListRow
        leading={<InitialAvatar name={name} />}
        title={name}
        subtitle={joinCaption(department, employeeNumber)}
        onPress={openSheet}
      />
      <ConfirmSheet
        title={t('staff.relink.sheetTitle', { name })}
        message={t('staff.relink.message')}
        hue="danger"
        confirmLabel={t('staff.relink.confirm')}
        {...sheetProps}
      >
        <BoundField form={form} name="reason" as={TextField} label={t('staff.relink.reason')} />
      </ConfirmSheet>
    </>
  );
}

function InviteCard({ invite: { name, code, expiresAt } }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const copyText = useCopyText();
  return (
    <SurfaceCard title={t('staff.relink.inviteTitle', { name })}>
      <AppText variant="largeTitle" tone="accent" align="center" selectable>
        {code}
      </AppText>
      <AppText variant="caption" tone="tertiary" align="center">
        {t('staff.relink.inviteHint', { time: formatTimestamp(expiresAt) })}
      </AppText>
      <Button label={t('common.copy')} variant="tonal" onPress={() => copyText(code)} />
    </SurfaceCard>
  );
}

/** Finds an employee whose wallet is linked, unlinks it and shows the new invite code. */
export function RelinkSection({ companyId }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [invite, setInvite] = useState(null);
  const employeeName = useDebouncedValue(searchText).trim();
  const search = useWalletSummary({ companyId, employeeName }, { enabled: employeeName !== '' });

  function showInvite(newInvite) {
    setInvite(newInvite);
    setSearchText('');
  }

  function renderMatches() {
    const employees = search.data.linkedEmployees;
    if (employees.length === 0) return <Notice hue="neutral" message={t('staff.relink.noMatch')} />;
    return (
      <RowGroup>
        {employees.map((employee) => (
          <EmployeeRow key={employee.employeeId} employee={employee} onRelink={showInvite} />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <SectionHeading title={t('staff.relink.title')} />
      {invite && <InviteCard invite={invite} />}
      <SearchField label={t('staff.relink.search')} value={searchText} onChange={setSearchText} />
      {employeeName !== '' && <QueryView query={search}>{renderMatches}</QueryView>}
    </>
  );
}
