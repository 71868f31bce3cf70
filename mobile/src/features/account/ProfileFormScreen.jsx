import { useMutation } from '@tanstack/react-query';
import { createProfileSchema } from '@xincheng/domain';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, TextButton } from '../../components/Button';
import { CityField } from '../../components/fields/CityField';
import { FieldRow } from '../../components/fields/FieldFrame';
import { BoundField, useSchemaForm } from '../../components/fields/form';
import { MoneyField, NumberField } from '../../components/fields/NumberField';
import {
  BirthDateField,
  CategoryField,
  GenderField,
  getCategoryForGender,
} from '../../components/fields/PersonFields';
import { TextField } from '../../components/fields/TextField';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useSnackbar } from '../../components/Snackbar';
import { StepDots } from '../../components/StepDots';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { getChangedFields } from '../../data/changed-fields';
import { getToday } from '../../data/clock';
import { useProfile, useUpdateProfile } from '../../data/use-profile';

const FIELD_NAMES = [
  'displayName',
  'cityCode',
  'birthDate',
  'gender',
  'category',
  'monthlyWageFen',
  'contribYears',
  'accountBalanceFen',
];

export function ProfileFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const { showSuccess } = useSnackbar();
  const [initialValues] = useState(() =>
    Object.fromEntries(FIELD_NAMES.map((name) => [name, profile[name] ?? null])),
  );
  const form = useSchemaForm(createProfileSchema(getToday()), initialValues);
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const isSetup = route.name === 'ProfileSetup';

  function saveChanges(values) {
    const fields = { ...values, category: getCategoryForGender(values.category, values.gender) };
    return updateProfile(getChangedFields(fields, initialValues));
  }

  const save = useMutation({
    mutationFn: saveChanges,
    onSuccess() {
      showSuccess(t('account.profile.saved'));
      leaveScreen();
    },
  });

  return (
    <Page
      action={isSetup && <TextButton label={t('common.skip')} onPress={navigation.goBack} />}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Button
            label={t('common.save')}
            isLoading={save.isPending}
            onPress={form.submitWith(save.mutate)}
          />
        </>
      }
    >
      {isSetup && <StepDots stepCount={2} stepIndex={1} />}
      <Notice hue="accent" icon={Lock} message={t('account.profile.privacy')} />
      <SurfaceCard title={t('account.profile.basics')}>
        <FieldRow>
          <BoundField
            form={form}
            name="displayName"
            as={TextField}
            label={t('account.profile.name')}
            autoComplete="name"
          />
          <BoundField form={form} name="cityCode" as={CityField} />
        </FieldRow>
        <BoundField form={form} name="gender" as={GenderField} />
        <BoundField form={form} name="birthDate" as={BirthDateField} isClearable />
        <BoundField form={form} name="category" as={CategoryField} gender={form.watch('gender')} />
      </SurfaceCard>
      <SurfaceCard title={t('account.profile.insurance')}>
        <FieldRow>
          <BoundField
            form={form}
            name="monthlyWageFen"
            as={MoneyField}
            label={t('person.monthlyWage')}
          />
          <BoundField
            form={form}
            name="contribYears"
            as={NumberField}
            label={t('person.contribYears')}
            suffix={t('person.yearsUnit')}
          />
        </FieldRow>
        <BoundField
          form={form}
          name="accountBalanceFen"
          as={MoneyField}
          label={t('person.accountBalance')}
          hint={t('person.accountBalanceHint')}
        />
      </SurfaceCard>
      {discardSheet}
    </Page>
  );
}
