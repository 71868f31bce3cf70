import { joinCompanySchema } from '@xincheng/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { useLeaveWhenJoined } from './use-leave-when-joined';
import { Button } from '../../components/Button';
import { BoundField, useSchemaForm } from '../../components/fields/form';
import { InviteCodeField } from '../../components/fields/InviteCodeField';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice, Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { SurfaceCard } from '../../components/SurfaceCard';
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
      <SurfaceCard isCompact>
        <ListRow
          icon={KeyRound}
          hue="teal"
          title={t('company.join.heading')}
          subtitle={t('company.join.message')}
          subtitleLineCount={3}
        />
        <BoundField
          form={form}
          name="code"
          as={InviteCodeField}
          label={t('company.join.code')}
          enterKeyHint="go"
          onSubmitEditing={submitCode}
        />
      </SurfaceCard>
      <Footnote>{t('company.join.footnote')}</Footnote>
      {discardSheet}
    </Page>
  );
}
