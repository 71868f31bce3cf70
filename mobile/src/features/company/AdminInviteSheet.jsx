import { useTranslation } from 'react-i18next';

import { CopyInvitationButton } from './CopyInvitationButton';
import { AppText } from '../../components/AppText';
import { DetailPanel, DetailRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useFormat } from '../../i18n/use-format';

function InviteDetails({ company, invite }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const code = invite.code.match(/.{4}/g).join('-');
  const validUntil = formatDay(invite.validUntil);

  return (
    <>
      <AppText variant="largeTitle" tone="accent" align="center" selectable>
        {code}
      </AppText>
      <DetailPanel>
        <DetailRow label={t('company.form.name')} value={company.name} />
        <DetailRow label={t('company.invite.validUntil')} value={validUntil} />
      </DetailPanel>
      <Notice hue="warning" message={t('company.invite.warning')} />
      <CopyInvitationButton
        label={t('company.invite.copy')}
        text={t('company.invite.text', { companyName: company.name, code, validUntil })}
      />
    </>
  );
}

/** Shows a new `invite`, `{ code, validUntil }`. It is closed while there is none. */
export function AdminInviteSheet({ company, invite, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={Boolean(invite)} title={t('company.join.code')} onClose={onClose}>
      {invite && <InviteDetails company={company} invite={invite} />}
    </Sheet>
  );
}
