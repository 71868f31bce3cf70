import { useNavigation } from '@react-navigation/native';
import {
  CREDIT_CODE_LENGTH,
  creditCodeSchema,
  hasValidCreditCodeChecksum,
  partnerIdentitySchema,
} from '@xincheng/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Button } from '../../components/Button';
import { BoundField, useSchemaForm } from '../../components/fields/form';
import { TextField } from '../../components/fields/TextField';
import { ErrorNotice, Footnote, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useEditMutation } from '../../data/use-edits';
import { CompanyGate } from '../company';
import { CreditCodeDetails } from './CreditCodeDetails';

function NewPartnerForm({ companyId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useSchemaForm(partnerIdentitySchema, { name: '', creditCode: '' });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const parsedCode = v.safeParse(
    creditCodeSchema,
    useWatch({ control: form.control, name: 'creditCode' }),
  );
  const isMismatch = parsedCode.success && !hasValidCreditCodeChecksum(parsedCode.output);
  const save = useEditMutation({
    onSuccess: (checkId) => leaveScreen(() => navigation.replace('PartnerCheck', { checkId })),
  });

  function createCheck(fields) {
    save.mutate({
      collection: 'PartnerCheck',
      action: 'create',
      patch: { ...fields, companyId, answers: {} },
    });
  }

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button
        label={t(isMismatch ? 'partners.form.confirmMismatch' : 'partners.form.submit')}
        isLoading={save.isPending}
        onPress={form.submitWith(createCheck)}
      />
    </>
  );
  return (
    <Page footer={footer}>
      <SurfaceCard isCompact>
        <BoundField form={form} name="name" as={TextField} label={t('partners.form.name')} />
        <BoundField
          form={form}
          name="creditCode"
          as={TextField}
          label={t('partners.form.creditCode')}
          hint={t('partners.form.creditCodeHint')}
          countLimit={CREDIT_CODE_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType="ascii-capable"
        />
      </SurfaceCard>
      {isMismatch && <Notice hue="warning" message={t('partners.form.mismatch')} />}
      {parsedCode.success && (
        <SurfaceCard title={t('partners.code.title')}>
          <CreditCodeDetails creditCode={parsedCode.output} />
        </SurfaceCard>
      )}
      <Footnote>{t('partners.code.footnote')}</Footnote>
      {discardSheet}
    </Page>
  );
}

export function NewPartnerScreen() {
  return <CompanyGate>{(company) => <NewPartnerForm companyId={company.id} />}</CompanyGate>;
}
