import { joinWalletSchema } from '@xincheng/domain';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';

import { IconHeading } from './IconHeading';
import { useSelectedWalletId } from './use-wallets';
import { Button } from '../../components/Button';
import { BoundField, useSchemaForm } from '../../components/fields/form';
import { TextField } from '../../components/fields/TextField';
import { ErrorNotice, Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useSnackbar } from '../../components/Snackbar';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useCallableMutation } from '../../data/use-callable';
import { useOpenRoute } from '../../navigation/routes';

// Both values can hold letters, so neither field takes a number pad.
const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' };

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
      <IconHeading
        icon={Ticket}
        title={t('wallet.join.heading')}
        message={t('wallet.join.message')}
      />
      <SurfaceCard>
        <BoundField
          form={form}
          name="code"
          as={TextField}
          label={t('wallet.join.code')}
          placeholder={t('wallet.join.codePlaceholder')}
          {...CODE_INPUT_PROPS}
        />
        <BoundField
          form={form}
          name="idLast4"
          as={TextField}
          label={t('wallet.join.idLast4')}
          hint={t('wallet.join.idLast4Hint')}
          maxLength={4}
          {...CODE_INPUT_PROPS}
        />
      </SurfaceCard>
      <Footnote>{t('wallet.introduction.noCode')}</Footnote>
      {discardSheet}
    </Page>
  );
}
