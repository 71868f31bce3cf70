import { LIMITS, pastedResumeSchema } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { BoundField, useSchemaForm } from '../../components/fields/form';
import { TextField } from '../../components/fields/TextField';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useCallableMutation } from '../../data/use-callable';

/** Adds one resume as text. Closing the sheet keeps what was typed. */
export function PasteResumeSheet({ isOpen, jobId, onAdded, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(pastedResumeSchema, { text: '' });
  const { discardSheet } = useDiscardGuard(form.formState.isDirty);
  const addition = useCallableMutation('aiScreen', {
    onSuccess({ result: [{ error }] }) {
      if (error) return;
      form.reset();
      onClose();
      onAdded();
    },
  });
  return (
    <>
      <ConfirmSheet
        isOpen={isOpen}
        title={t('screening.upload.paste')}
        confirmLabel={t('common.add')}
        isLoading={addition.isPending}
        error={addition.error ?? addition.data?.result[0].error}
        onConfirm={form.submitWith((resume) =>
          addition.mutate({ action: 'add', jobId, resumes: [resume] }),
        )}
        onClose={onClose}
      >
        <BoundField
          form={form}
          name="text"
          as={TextField}
          isMultiline
          countLimit={LIMITS.aiInputLength}
          label={t('screening.upload.text')}
        />
      </ConfirmSheet>
      {discardSheet}
    </>
  );
}
