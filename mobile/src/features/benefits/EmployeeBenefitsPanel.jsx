import { canReceiveGrant } from '@xincheng/domain';
import Send from 'lucide-react-native/icons/send';
import Ticket from 'lucide-react-native/icons/ticket';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getGrantBadge } from './grant-status';
import { GrantSheet } from './GrantSheet';
import { InviteSheet } from './InviteSheet';
import { AmountWithBadge } from './rows';
import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { useSnackbar } from '../../components/Snackbar';
import { RowGroup, SurfaceCard } from '../../components/SurfaceCard';
import { useCallableMutation } from '../../data/use-callable';
import { useProfile } from '../../data/use-profile';
import { useRecords } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';
import { getGrantTitle, OCCASION_ICONS } from '../wallet';

const GRANT_PAGE_SIZE = 5;

function InviteButton({ companyId, employee }) {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const [invite, setInvite] = useState(null);
  const input = { companyId, employeeIds: [employee.id] };
  const onSuccess = ({ invites }) => setInvite(invites[0]);
  const issue = useCallableMutation('issueWalletInvites', { onSuccess, onError: showError });
  const replace = useCallableMutation('issueWalletInvites', { onSuccess });
  return (
    <>
      <Button
        label={t('benefits.employee.invite')}
        icon={Ticket}
        variant="neutral"
        isFlexible
        isLoading={issue.isPending}
        isDisabled={employee.isPending}
        onPress={() => issue.mutate(input)}
      />
      <InviteSheet
        invite={invite}
        replacement={{
          ...replace,
          replaceCode: () => replace.mutate({ ...input, shouldReplace: true }),
        }}
        onClose={() => setInvite(null)}
      />
    </>
  );
}

function UnlinkButton({ employee }) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const [isOpen, setIsOpen] = useState(false);
  const unlink = useCallableMutation('unlinkWallet', {
    onSuccess() {
      setIsOpen(false);
      showSuccess(t('benefits.employee.unlinked'));
    },
  });

  function openSheet() {
    unlink.reset();
    setIsOpen(true);
  }

  return (
    <>
      <Button
        label={t('benefits.employee.unlink')}
        icon={Unlink}
        variant="neutral"
        isFlexible
        onPress={openSheet}
      />
      <ConfirmSheet
        isOpen={isOpen}
        icon={Unlink}
        hue="danger"
        title={t('benefits.employee.unlinkTitle', { name: employee.name })}
        message={t('benefits.employee.unlinkMessage')}
        confirmLabel={t('benefits.employee.unlinkConfirm')}
        isLoading={unlink.isPending}
        error={unlink.error}
        onConfirm={() => unlink.mutate({ employeeId: employee.id })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function EmployeeGrants({ companyId, employeeId }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const [openGrantId, setOpenGrantId] = useState(null);
  const grants = useRecords({
    collection: 'BenefitGrant',
    filters: [
      ['companyId', '==', companyId],
      ['employeeId', '==', employeeId],
    ],
    orderBy: ['createdAt', 'desc'],
    pageSize: GRANT_PAGE_SIZE,
  });
  const renderGrants = () => (
    <RowGroup>
      {grants.records.map((grant) => (
        <ListRow
          key={grant.id}
          {...OCCASION_ICONS[grant.occasion]}
          title={getGrantTitle(t, grant)}
          subtitle={formatTimestamp(grant.createdAt)}
          trailing={<AmountWithBadge amountFen={grant.amountFen} badge={getGrantBadge(t, grant)} />}
          onPress={() => setOpenGrantId(grant.id)}
        />
      ))}
      {grants.hasMore && (
        <ListRow title={t('benefits.employee.more')} titleTone="accent" onPress={grants.loadMore} />
      )}
    </RowGroup>
  );
  return (
    <>
      <QueryView query={grants}>{renderGrants}</QueryView>
      <GrantSheet grantId={openGrantId} onClose={() => setOpenGrantId(null)} />
    </>
  );
}

/** An employee's wallet link and grants, as their company's admin sees them. */
export function EmployeeBenefitsPanel({ employee }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { companyId } = useProfile();
  const { id: employeeId, name, department, employeeNumber } = employee;
  const isJoined = Boolean(employee.walletUserId);
  const badge = isJoined
    ? { label: t('benefits.joined'), hue: 'success' }
    : { label: t('benefits.notJoined'), hue: 'warning' };
  const recipients = [{ employeeId, name, department, employeeNumber }];
  return (
    <>
      <SurfaceCard title={t('wallet.title')} accessory={<StatusBadge {...badge} />}>
        <AppText variant="small" tone="secondary">
          {isJoined ? t('benefits.employee.joinedNote') : t('benefits.employee.notJoinedNote')}
        </AppText>
        <Row gap="sm" align="stretch">
          {isJoined ? (
            <UnlinkButton employee={employee} />
          ) : (
            <InviteButton companyId={companyId} employee={employee} />
          )}
          {canReceiveGrant(employee) && (
            <Button
              label={t('benefits.funds.shortcuts.grant')}
              icon={Send}
              variant="tonal"
              isFlexible
              isDisabled={employee.isPending}
              onPress={() => openRoute('Grant', { recipients })}
            />
          )}
        </Row>
      </SurfaceCard>
      {employee.hasGrants && <EmployeeGrants companyId={companyId} employeeId={employeeId} />}
    </>
  );
}
