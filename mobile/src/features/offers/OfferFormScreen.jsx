import { offerFormSchema } from '@xincheng/domain';
import { randomUUID } from 'expo-crypto';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import History from 'lucide-react-native/icons/history';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/Button';
import { CityField } from '../../components/fields/CityField';
import { FieldRow } from '../../components/fields/FieldFrame';
import { BoundField, useSchemaForm } from '../../components/fields/form';
import { TextField } from '../../components/fields/TextField';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice, Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { RowGroup, SectionHeading, SurfaceCard } from '../../components/SurfaceCard';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useCallableMutation } from '../../data/use-callable';
import { useProfile } from '../../data/use-profile';
import { DocumentTextField } from '../ai';

const TOPICS = [
  { name: 'probation', icon: Hourglass, hue: 'accent' },
  { name: 'pay', icon: Banknote, hue: 'teal' },
  { name: 'insurance', icon: ShieldPlus, hue: 'info' },
  { name: 'leaving', icon: CalendarClock, hue: 'pink' },
];

function TopicList() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {TOPICS.map(({ name, ...tile }) => (
        <ListRow
          key={name}
          {...tile}
          title={t(`offers.topics.${name}.title`)}
          subtitle={t(`offers.topics.${name}.text`)}
        />
      ))}
    </RowGroup>
  );
}

export function OfferFormScreen({ navigation }) {
  const { t } = useTranslation();
  const { cityCode } = useProfile();
  const [checkId] = useState(randomUUID);
  const form = useSchemaForm(offerFormSchema, { text: '', employerName: '', cityCode });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const check = useCallableMutation('checkOffer', {
    onSuccess: () => leaveScreen(() => navigation.replace('OfferResult', { checkId, isNew: true })),
  });

  const footer = (
    <>
      <ErrorNotice error={check.error} />
      <Button
        label={t('offers.form.submit')}
        isLoading={check.isPending}
        onPress={form.submitWith((values) => check.mutate({ ...values, checkId }))}
      />
    </>
  );
  const historyButton = (
    <IconButton
      icon={History}
      label={t('offers.history.title')}
      onPress={() => navigation.navigate('OfferHistory')}
    />
  );
  return (
    <Page action={historyButton} footer={footer}>
      <SurfaceCard isCompact>
        <FieldRow>
          <BoundField form={form} name="cityCode" as={CityField} label={t('offers.form.city')} />
          <BoundField
            form={form}
            name="employerName"
            as={TextField}
            label={t('offers.form.employer')}
            placeholder={t('common.optional')}
          />
        </FieldRow>
        <BoundField form={form} name="text" as={DocumentTextField} label={t('offers.form.text')} />
      </SurfaceCard>
      <SectionHeading title={t('offers.topics.heading')} />
      <TopicList />
      <Footnote>{t('offers.form.footnote')}</Footnote>
      {discardSheet}
    </Page>
  );
}
