import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { createDocumentFieldsSchema, findDocumentFlags, renderDocument } from '@xincheng/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DocumentFields } from './DocumentFields';
import { DocumentPaper } from './DocumentPaper';
import { getFlagMessage, RefusedTerms } from './RefusedTerms';
import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/fields/FieldFrame';
import { useSchemaForm } from '../../components/fields/form';
import { Row } from '../../components/Layout';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useSnackbar } from '../../components/Snackbar';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { getToday } from '../../data/clock';
import { useEditMutation } from '../../data/use-edits';
import { usePolicy } from '../calculators';
import { LegalNotice } from '../legal';

function FormStep({ title, form, template, onPreview }) {
  const { t } = useTranslation();
  const errorCount = Object.keys(form.formState.errors).length;
  const showsErrorCount = form.formState.isSubmitted && errorCount > 0;
  const footer = (
    <>
      <FieldMessage
        error={showsErrorCount && t('documents.form.errorCount', { count: errorCount })}
      />
      <Button label={t('documents.form.preview')} onPress={form.submitWith(onPreview)} />
    </>
  );
  return (
    <Page title={title} footer={footer}>
      <Notice hue="accent" message={t(`documents.templates.${template}.guidance`)} />
      <DocumentFields form={form} template={template} />
    </Page>
  );
}

function PreviewStep({ title, preview: { flags, content }, save, onSave, onEdit }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Row align="stretch">
        <Button
          label={t('documents.form.backToForm')}
          variant={content ? 'neutral' : 'filled'}
          isFlexible
          onPress={onEdit}
        />
        {content && (
          <Button label={t('common.save')} isFlexible isLoading={save.isPending} onPress={onSave} />
        )}
      </Row>
    </>
  );
  return (
    <Page title={title} footer={footer}>
      <LegalNotice />
      {content ? <DocumentPaper blocks={content.blocks} /> : <RefusedTerms flags={flags} />}
    </Page>
  );
}

/** Form, preview and save. It changes the document `documentId`, or else creates one. */
export function DocumentEditor({ template, initialFields, documentId, onSaved }) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const policy = usePolicy();
  const form = useSchemaForm(createDocumentFieldsSchema(template), initialFields);
  const navigation = useNavigation();
  const [preview, setPreview] = useState(null);
  const { discardSheet } = useDiscardGuard(form.formState.isDirty && !preview);
  const isSavedRef = useRef(false);
  const save = useEditMutation({
    onSuccess(recordId) {
      isSavedRef.current = true;
      showSuccess(t('common.saved'));
      onSaved(recordId);
    },
  });

  function showPreview(fields) {
    const draft = { template, fields };
    const flags = findDocumentFlags(draft, getToday(), policy);
    Keyboard.dismiss();
    setPreview({ draft, flags, content: flags.length === 0 ? renderDocument(draft) : null });
  }

  function showForm() {
    for (const flag of preview.flags) form.setError(flag.field, { message: getFlagMessage(flag) });
    setPreview(null);
  }

  // Going back from an unsaved preview returns to the form.
  usePreventRemove(preview !== null, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else showForm();
  });

  function saveDocument() {
    save.mutate({
      collection: 'Document',
      action: documentId ? 'update' : 'create',
      recordId: documentId,
      patch: preview.draft,
      localFields: preview.content,
    });
  }

  const title = t(`documents.templates.${template}.title`);
  return (
    <>
      {preview ? (
        <PreviewStep {...{ title, preview, save }} onSave={saveDocument} onEdit={showForm} />
      ) : (
        <FormStep {...{ title, form, template }} onPreview={showPreview} />
      )}
      {discardSheet}
    </>
  );
}
