import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DetailPanel, DetailRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useFormat } from '../../i18n/use-format';

function InviteDetails({ company, invite }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const [isCopied, setIsCopied] = useState(false);
  const code = invite.code.match(/.{4}/g).join('-');
  const validUntil = formatDay(invite.validUntil);

  async function copyInvitation() {
    await setStringAsync(t('company.invite.text', { companyName: company.name, code, validUntil }));
    setIsCopied(true);
  }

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
      <Button
        label={isCopied ? t('common.copied') : t('company.invite.copy')}
        icon={isCopied ? Check : Copy}
        onPress={copyInvitation}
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
