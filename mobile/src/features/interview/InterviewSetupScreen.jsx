import { interviewSetupSchema } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ChipFilter } from '../../components/Chip';
import { BoundField, useSchemaForm } from '../../components/fields/form';
import { TextField } from '../../components/fields/TextField';
import { ErrorNotice, Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useRequestIds } from '../../data/use-request-ids';
import { DocumentTextField, useAiMutation } from '../ai';

const COMMON_ROLES = ['product', 'backend', 'operations', 'analyst', 'sales', 'finance', 'people'];

function RoleField(props) {
  const { t } = useTranslation();
  const options = COMMON_ROLES.map((name) => t(`interview.roles.${name}`)).map((label) => ({
    label,
    value: label,
  }));
  return (
    <>
      <TextField {...props} />
      <ChipFilter options={options} value={props.value} onChange={props.onChange} />
    </>
  );
}

/** `route.params` may hold the `role` and `jd` of an earlier session. */
export function InterviewSetupScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useSchemaForm(interviewSetupSchema, { role: '', jd: '', ...route.params });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const interview = useAiMutation('aiInterview');
  const { getRequestId } = useRequestIds();

  const openSession = ({ result }) =>
    leaveScreen(() => navigation.replace('Interview', { sessionId: result.id }));
  const startInterview = form.submitWith(({ role, jd }) => {
    const sessionId = getRequestId({ role, jd });
    interview.startRequest({ action: 'start', sessionId, role, jd }, { onSuccess: openSession });
  });

  return (
    <Page
      footer={
        <>
          <ErrorNotice error={interview.error} />
          <Button
            label={interview.isPending ? t('interview.chat.asking') : t('interview.setup.start')}
            isLoading={interview.isPending}
            onPress={startInterview}
          />
        </>
      }
    >
      <SurfaceCard title={t('interview.setup.roleStep')}>
        <BoundField form={form} name="role" as={RoleField} label={t('interview.setup.role')} />
      </SurfaceCard>
      <SurfaceCard title={t('interview.setup.jobStep')}>
        <BoundField form={form} name="jd" as={DocumentTextField} label={t('interview.setup.jd')} />
      </SurfaceCard>
      <Footnote>{t('interview.setup.footnote')}</Footnote>
      {interview.consentSheet}
      {discardSheet}
    </Page>
  );
}
