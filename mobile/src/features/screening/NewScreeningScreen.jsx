import { screeningJobSchema } from '@xincheng/domain';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { BoundField, useSchemaForm } from '../../components/fields/form';
import { TextField } from '../../components/fields/TextField';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { StepDots } from '../../components/StepDots';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useCallableMutation } from '../../data/use-callable';
import { useRequestIds } from '../../data/use-request-ids';
import { DocumentTextField } from '../ai';

export function NewScreeningScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const form = useSchemaForm(screeningJobSchema, { title: '', jd: '' });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const creation = useCallableMutation('aiScreen');
  const { getRequestId } = useRequestIds();

  const openJob = ({ result }) => leaveScreen(() => navigation.replace('Screening', result));
  const createJob = form.submitWith(({ title, jd }) => {
    const jobId = getRequestId({ title, jd });
    creation.mutate(
      { action: 'create', jobId, companyId: params.companyId, title, jd },
      { onSuccess: openJob },
    );
  });

  return (
    <Page
      footer={
        <>
          <ErrorNotice error={creation.error} />
          <Button
            label={t('screening.form.submit')}
            isLoading={creation.isPending}
            onPress={createJob}
          />
        </>
      }
    >
      <StepDots stepCount={2} stepIndex={0} />
      <SurfaceCard title={t('screening.form.heading')}>
        <BoundField form={form} name="title" as={TextField} label={t('screening.form.jobTitle')} />
        <BoundField form={form} name="jd" as={DocumentTextField} label={t('screening.form.jd')} />
      </SurfaceCard>
      <Notice hue="teal" icon={Scale} message={t('screening.form.fairness')} />
      {discardSheet}
    </Page>
  );
}
