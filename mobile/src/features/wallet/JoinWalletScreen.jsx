import { joinWalletSchema } from '@xincheng/domain';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';

import { useSelectedWalletId } from './use-wallets';
import { Button } from '../../components/Button';
import { BoundField, useSchemaForm } from '../../components/fields/form';
import { InviteCodeField } from '../../components/fields/InviteCodeField';
import { TextField } from '../../components/fields/TextField';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice, Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useSnackbar } from '../../components/Snackbar';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useCallableMutation } from '../../data/use-callable';
import { useOpenRoute } from '../../navigation/routes';

export function JoinWalletScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { showSuccess } = useSnackbar();
  const [, selectWallet] = useSelectedWalletId();
  const form = useSchemaForm(joinWalletSchema, { code: '', idLast4: '' });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const join = useCallableMutation('joinWallet', {
    onSuccess({ walletId, companyName }) {
      selectWallet(walletId);
      showSuccess(t('wallet.join.joined', { company: companyName }));
      leaveScreen(() => openRoute('Wallet'));
    },
  });

  return (
    <Page
      footer={
        <>
          <ErrorNotice error={join.error} />
          <Button
            label={t('wallet.join.submit')}
            isLoading={join.isPending}
            onPress={form.submitWith(join.mutate)}
          />
        </>
      }
    >
      <SurfaceCard isCompact>
        <ListRow
          icon={Ticket}
          title={t('wallet.join.heading')}
          subtitle={t('wallet.join.message')}
          subtitleLineCount={3}
        />
        <BoundField
          form={form}
          name="code"
          as={InviteCodeField}
          label={t('wallet.join.code')}
          placeholder={t('wallet.join.codePlaceholder')}
        />
        <BoundField
          form={form}
          name="idLast4"
          as={TextField}
          label={t('wallet.join.idLast4')}
          hint={t('wallet.join.idLast4Hint')}
          maxLength={4}
          // The last character can be an X, which a number pad lacks.
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </SurfaceCard>
      <Footnote>{t('wallet.introduction.noCode')}</Footnote>
      {discardSheet}
    </Page>
  );
}
