import { toChinaDay } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { ErrorNotice, Footnote } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useFormat } from '../../i18n/use-format';
import { createStyleHook, RADII, SPACING } from '../../theme';
import { CopyInvitationButton, useCompany } from '../company';

function InviteContent({ invite, replacement }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay } = useFormat();
  const { company } = useCompany();
  const { code } = invite;
  const day = formatDay(toChinaDay(invite.expiresAt));

  return (
    <>
      <Column gap="xs" align="center" style={styles.code}>
        <AppText variant="largeTitle" tone="accent" selectable>
          {code}
        </AppText>
        <AppText variant="caption" tone="secondary" align="center">
          {t('benefits.invites.validUntil', { day })}
        </AppText>
      </Column>
      <Footnote>{t('benefits.invites.sheetNote')}</Footnote>
      <ErrorNotice error={replacement?.error} />
      <CopyInvitationButton
        label={t('benefits.invites.copy')}
        text={t('benefits.invites.invitation', {
          name: invite.name,
          company: company.name,
          code,
          day,
        })}
      />
      {replacement && (
        <Button
          label={t('benefits.invites.replace')}
          variant="neutral"
          isLoading={replacement.isPending}
          onPress={replacement.replaceCode}
        />
      )}
    </>
  );
}

/**
 * Shows an invite of `issueWalletInvites`, and is closed without one. The optional `replacement`
 * is `{ replaceCode, isPending, error }`, which voids the code for a new one.
 */
export function InviteSheet({ invite, replacement, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={Boolean(invite)}
      title={invite && t('benefits.invites.sheetTitle', { name: invite.name })}
      onClose={onClose}
    >
      {invite && <InviteContent invite={invite} replacement={replacement} />}
    </Sheet>
  );
}

const useStyles = createStyleHook(({ tints }) => ({
  code: { padding: SPACING.xl, borderRadius: RADII.card, backgroundColor: tints.accent },
}));
