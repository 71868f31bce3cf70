import { keepPreviousData } from '@tanstack/react-query';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminInviteSheet } from './AdminInviteSheet';
import { CompanyGate } from './CompanyGate';
import { Button, TextButton } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { InitialAvatar } from '../../components/Icon';
import { DetailPanel, DetailRow, ListRow } from '../../components/ListRow';
import { ErrorNotice, Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { RowGroup, SectionHeading, SurfaceCard } from '../../components/SurfaceCard';
import { useSession } from '../../data/SessionProvider';
import { useCallableMutation, useCallableQuery } from '../../data/use-callable';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';

function CompanyDetails({ company }) {
  const { t } = useTranslation();
  const { formatCity, formatDay } = useFormat();
  const openRoute = useOpenRoute();
  return (
    <SurfaceCard
      title={company.name}
      accessory={<TextButton label={t('common.edit')} onPress={() => openRoute('EditCompany')} />}
    >
      <DetailPanel>
        <DetailRow label={t('company.details.creditCode')} value={company.creditCode} />
        <DetailRow label={t('city.label')} value={formatCity(company.cityCode)} />
        <DetailRow
          label={t('company.form.industry')}
          value={t(`company.industries.${company.industry}`)}
        />
        <DetailRow label={t('company.form.foundedOn')} value={formatDay(company.foundedOn)} />
      </DetailPanel>
    </SurfaceCard>
  );
}

function AdminList({ company, onRemove }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  // `adminIds` is part of the query key, so the list reloads when someone joins or is removed.
  const query = useCallableQuery(
    'listCompanyAdmins',
    { companyId: company.id, adminIds: company.adminIds },
    { placeholderData: keepPreviousData },
  );

  function renderAdmin(admin) {
    const name = admin.name ?? t('company.admins.unnamed');
    const action = admin.id === userId ? 'leave' : 'remove';
    const removeButton = company.adminIds.length > 1 && (
      <TextButton
        label={t(`company.admins.${action}.button`)}
        hue="danger"
        onPress={() => onRemove({ adminId: admin.id, name, action })}
      />
    );
    return (
      <ListRow
        key={admin.id}
        leading={<InitialAvatar name={name} />}
        title={name}
        subtitle={admin.id === userId ? t('company.admins.you') : t('roles.admin')}
        trailing={removeButton}
      />
    );
  }

  return (
    <QueryView query={query}>{() => <RowGroup>{query.data.map(renderAdmin)}</RowGroup>}</QueryView>
  );
}

function CompanyPage({ company }) {
  const { t } = useTranslation();
  const [target, setTarget] = useState(null);
  const invitation = useCallableMutation('createAdminInvite');
  const removal = useCallableMutation('removeCompanyAdmin', { onSuccess: () => setTarget(null) });
  const { action = 'remove', name = '' } = target ?? {};

  function confirmRemoval(nextTarget) {
    removal.reset();
    setTarget(nextTarget);
  }

  return (
    <Page>
      <CompanyDetails company={company} />
      <SectionHeading title={t('company.admins.title')} />
      <AdminList company={company} onRemove={confirmRemoval} />
      <ErrorNotice error={invitation.error} />
      <Button
        label={t('company.invite.button')}
        icon={UserPlus}
        variant="tonal"
        isLoading={invitation.isPending}
        onPress={() => invitation.mutate({ companyId: company.id })}
      />
      <Footnote>{t('company.admins.footnote')}</Footnote>
      <AdminInviteSheet company={company} invite={invitation.data} onClose={invitation.reset} />
      <ConfirmSheet
        isOpen={target !== null}
        icon={UserMinus}
        hue="danger"
        title={t(`company.admins.${action}.title`, { name })}
        message={t(`company.admins.${action}.message`)}
        confirmLabel={t(`company.admins.${action}.button`)}
        isLoading={removal.isPending}
        error={removal.error}
        onConfirm={() => removal.mutate({ companyId: company.id, adminId: target.adminId })}
        onClose={() => setTarget(null)}
      />
    </Page>
  );
}

export function CompanyScreen() {
  return <CompanyGate>{(company) => <CompanyPage company={company} />}</CompanyGate>;
}
