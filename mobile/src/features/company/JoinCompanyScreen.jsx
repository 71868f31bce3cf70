import { joinCompanySchema } from '@xincheng/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { useLeaveWhenJoined } from './use-leave-when-joined';
import { Button } from '../../components/Button';
import { BoundField, useSchemaForm } from '../../components/fields/form';
import { TextField } from '../../components/fields/TextField';
import { ErrorNotice, Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { EmptyView } from '../../components/QueryView';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useCallableMutation } from '../../data/use-callable';

export function JoinCompanyScreen() {
  const { t } = useTranslation();
  const form = useSchemaForm(joinCompanySchema, { code: '' });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const join = useCallableMutation('joinCompany');
  useLeaveWhenJoined(leaveScreen);

  const submitCode = form.submitWith(join.mutate);
  const footer = (
    <>
      <ErrorNotice error={join.error} />
      <Button
        label={t('company.join.submit')}
        isLoading={join.isPending || join.isSuccess}
        onPress={submitCode}
      />
    </>
  );
  return (
    <Page footer={footer}>
      <EmptyView
        icon={KeyRound}
        hue="teal"
        title={t('company.join.heading')}
        message={t('company.join.message')}
      />
      <BoundField
        form={form}
        name="code"
        as={TextField}
        label={t('company.join.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitCode}
      />
      <Footnote>{t('company.join.footnote')}</Footnote>
      {discardSheet}
    </Page>
  );
}
