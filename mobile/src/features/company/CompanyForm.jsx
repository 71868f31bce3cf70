import {
  COMPANY_INDUSTRIES,
  createCompanySchema,
  CREDIT_CODE_LENGTH,
  hasValidCreditCodeChecksum,
} from '@xincheng/domain';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyGate } from './CompanyGate';
import { useLeaveWhenJoined } from './use-leave-when-joined';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { CityField } from '../../components/fields/CityField';
import { FieldRow } from '../../components/fields/FieldFrame';
import { BoundField, useSchemaForm } from '../../components/fields/form';
import { DateField, SelectField } from '../../components/fields/PickerField';
import { TextField } from '../../components/fields/TextField';
import { ErrorNotice, Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useSnackbar } from '../../components/Snackbar';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { getToday } from '../../data/clock';
import { useCallableMutation } from '../../data/use-callable';
import { useEditMutation } from '../../data/use-edits';
import { useProfile } from '../../data/use-profile';

function useCompanyForm({ name, creditCode, cityCode, industry, foundedOn }) {
  const defaultValues = { name, creditCode, cityCode, industry, foundedOn };
  return useSchemaForm(createCompanySchema(getToday()), defaultValues);
}

function CompanyFields({ form }) {
  const { t } = useTranslation();
  const industryOptions = COMPANY_INDUSTRIES.map((value) => ({
    value,
    label: t(`company.industries.${value}`),
  }));
  return (
    <SurfaceCard title={t('company.form.heading')}>
      <BoundField form={form} name="name" as={TextField} label={t('company.form.name')} />
      <BoundField
        form={form}
        name="creditCode"
        as={TextField}
        label={t('company.form.creditCode')}
        hint={t('company.form.creditCodeHint')}
        countLimit={CREDIT_CODE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FieldRow>
        <BoundField form={form} name="cityCode" as={CityField} />
        <BoundField
          form={form}
          name="foundedOn"
          as={DateField}
          label={t('company.form.foundedOn')}
        />
      </FieldRow>
      <BoundField
        form={form}
        name="industry"
        as={SelectField}
        label={t('company.form.industry')}
        options={industryOptions}
      />
    </SurfaceCard>
  );
}

/** Calls `onSave(fields)`, after a confirmation when the credit code fails its checksum. */
function CompanyFormPage({ form, save, saveLabel, onSave, children }) {
  const { t } = useTranslation();
  const [unconfirmedFields, setUnconfirmedFields] = useState(null);

  function submitFields(fields) {
    if (hasValidCreditCodeChecksum(fields.creditCode)) onSave(fields);
    else setUnconfirmedFields(fields);
  }

  function confirmChecksum() {
    onSave({ ...unconfirmedFields, isChecksumConfirmed: true });
    setUnconfirmedFields(null);
  }

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button
        label={saveLabel}
        isLoading={save.isPending || save.isSuccess}
        onPress={form.submitWith(submitFields)}
      />
    </>
  );
  return (
    <Page footer={footer}>
      <CompanyFields form={form} />
      <Footnote>{t('company.form.footnote')}</Footnote>
      <ConfirmSheet
        isOpen={unconfirmedFields !== null}
        icon={ScanSearch}
        title={t('company.checksum.title')}
        message={t('company.checksum.message')}
        confirmLabel={t('company.checksum.confirm')}
        cancelLabel={t('company.checksum.cancel')}
        onConfirm={confirmChecksum}
        onClose={() => setUnconfirmedFields(null)}
      >
        <AppText variant="heading" align="center">
          {unconfirmedFields?.creditCode}
        </AppText>
      </ConfirmSheet>
      {children}
    </Page>
  );
}

export function CreateCompanyScreen() {
  const { t } = useTranslation();
  const { cityCode = null } = useProfile();
  const form = useCompanyForm({
    name: '',
    creditCode: '',
    cityCode,
    industry: null,
    foundedOn: null,
  });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const save = useCallableMutation('createCompany');
  useLeaveWhenJoined(leaveScreen);
  return (
    <CompanyFormPage
      {...{ form, save }}
      saveLabel={t('company.form.createTitle')}
      onSave={save.mutate}
    >
      {discardSheet}
    </CompanyFormPage>
  );
}

function CompanyEditor({ company }) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const form = useCompanyForm(company);
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const save = useEditMutation({
    onSuccess() {
      showSuccess(t('common.saved'));
      leaveScreen();
    },
  });
  const saveFields = (patch) =>
    save.mutate({
      collection: 'Company',
      action: 'update',
      recordId: company.id,
      patch,
      isMergeable: true,
    });
  return (
    <CompanyFormPage {...{ form, save }} saveLabel={t('common.save')} onSave={saveFields}>
      {discardSheet}
    </CompanyFormPage>
  );
}

export function EditCompanyScreen() {
  return <CompanyGate>{(company) => <CompanyEditor company={company} />}</CompanyGate>;
}
