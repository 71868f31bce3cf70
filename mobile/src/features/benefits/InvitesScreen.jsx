import { useMutation } from '@tanstack/react-query';
import { WALLET_INVITE_VALID_DAYS } from '@xincheng/domain';
import Download from 'lucide-react-native/icons/download';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteSheet } from './InviteSheet';
import { PersonRow } from './rows';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListPage } from '../../components/ListPage';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { SurfaceCard } from '../../components/SurfaceCard';
import { Timeline } from '../../components/Timeline';
import { useCallableMutation } from '../../data/use-callable';
import { useServices } from '../../services/context';
import { CompanyGate } from '../company';
import { IconHeading } from '../wallet';

const STEPS = ['issue', 'share', 'join'];

function InviteList({ invites, file }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const [openInvite, setOpenInvite] = useState(null);
  const share = useMutation({ mutationFn: () => files.shareFile(file) });
  return (
    <ListPage
      list={{ records: invites.map((invite) => ({ ...invite, id: invite.employeeId })) }}
      renderRow={(invite) => (
        <PersonRow
          person={invite}
          trailing={
            <AppText variant="label" tone="accent">
              {invite.code}
            </AppText>
          }
          onPress={() => setOpenInvite(invite)}
        />
      )}
      footer={
        <>
          <ErrorNotice error={share.error} />
          <Button label={t('benefits.export')} icon={Download} onPress={share.mutate} />
        </>
      }
    >
      <Notice
        hue="accent"
        icon={Ticket}
        title={t('benefits.invites.count', { count: invites.length })}
        message={t('benefits.invites.listHint')}
      />
      <InviteSheet invite={openInvite} onClose={() => setOpenInvite(null)} />
    </ListPage>
  );
}

function CompanyInvites({ companyId }) {
  const { t, i18n } = useTranslation();
  const issue = useCallableMutation('issueWalletInvites');
  if (issue.data) return <InviteList {...issue.data} />;

  const entries = STEPS.map((id) => ({
    id,
    title: t(`benefits.invites.steps.${id}.title`),
    note: t(`benefits.invites.steps.${id}.message`, { days: WALLET_INVITE_VALID_DAYS }),
  }));
  return (
    <Page
      footer={
        <>
          <ErrorNotice error={issue.error} />
          <Button
            label={t('benefits.invites.issue')}
            isLoading={issue.isPending}
            onPress={() => issue.mutate({ companyId, language: i18n.language })}
          />
        </>
      }
    >
      <IconHeading
        icon={Ticket}
        hue="pink"
        title={t('benefits.invites.heading')}
        message={t('benefits.invites.message')}
      />
      <SurfaceCard>
        <Timeline entries={entries} />
      </SurfaceCard>
    </Page>
  );
}

export function InvitesScreen() {
  return <CompanyGate>{(company) => <CompanyInvites companyId={company.id} />}</CompanyGate>;
}
