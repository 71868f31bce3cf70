import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditView, InputView, RewriteView, SourceView } from './ResumeViews';
import { useResumeDraft } from './use-resume-draft';
import { Button } from '../../components/Button';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useSnackbar } from '../../components/Snackbar';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useEditMutation } from '../../data/use-edits';
import { useRecord } from '../../data/use-records';
import { DeleteRecordButton, RecordFallbackPage } from '../ai';

const VIEWS = { input: InputView, source: SourceView, rewrite: RewriteView, edit: EditView };
const RESULT_VIEWS = ['source', 'rewrite'];

function ScoreFooter({ draft: { scores, scoring, scoreResume } }) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice error={scoring.error} />
      <Button
        label={scores ? t('resume.actions.rescore') : t('resume.actions.score')}
        isLoading={scoring.isPending}
        onPress={scoreResume}
      />
    </>
  );
}

function SaveFooter({ draft: { form, scores, rewriting, setView }, resumeId, onSaved }) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const save = useEditMutation({
    onSuccess() {
      showSuccess(t('common.saved'));
      onSaved();
    },
  });
  const saveResume = form.submitWith((patch) =>
    save.mutate({
      collection: 'Resume',
      action: resumeId ? 'update' : 'create',
      recordId: resumeId,
      patch,
      localFields: scores,
    }),
  );
  return (
    <>
      <ErrorNotice error={save.error} />
      <Row align="stretch">
        <Button
          label={t('resume.actions.editInput')}
          variant="neutral"
          isFlexible
          isDisabled={rewriting.isPending}
          onPress={() => setView('input')}
        />
        <Button
          label={t('common.save')}
          isFlexible
          isLoading={save.isPending}
          isDisabled={rewriting.isPending}
          onPress={saveResume}
        />
      </Row>
    </>
  );
}

function ResumeStudio({ savedResume }) {
  const { t } = useTranslation();
  const draft = useResumeDraft(savedResume);
  const { discardSheet, leaveScreen } = useDiscardGuard(draft.isDirty);
  const resumeId = savedResume?.id;
  const isResult = RESULT_VIEWS.includes(draft.view);
  const CurrentView = VIEWS[draft.view];
  const deleteButton = resumeId && (
    <DeleteRecordButton
      collection="Resume"
      recordId={resumeId}
      title={t('resume.deletion.title')}
      message={t('resume.deletion.message')}
      onDeleted={leaveScreen}
    />
  );
  const footer = isResult ? (
    <SaveFooter draft={draft} resumeId={resumeId} onSaved={leaveScreen} />
  ) : (
    <ScoreFooter draft={draft} />
  );
  return (
    <>
      {/* The key returns the scroll position to the top in each view. */}
      <Page key={draft.view} action={deleteButton} footer={footer}>
        {isResult && (
          <SegmentedField
            label={t('resume.views.label')}
            options={RESULT_VIEWS.map((value) => ({ value, label: t(`resume.views.${value}`) }))}
            value={draft.view}
            onChange={draft.setView}
          />
        )}
        <CurrentView draft={draft} />
      </Page>
      {draft.rewriting.consentSheet}
      {discardSheet}
    </>
  );
}

export function ResumeScreen({ route }) {
  const resumeId = route.params?.resumeId;
  const query = useRecord('Resume', resumeId, { withEncryptedFields: true });
  // The first record starts the draft, which no later snapshot or error may replace.
  const [savedResume, setSavedResume] = useState(null);
  if (!savedResume && query.record) setSavedResume(query.record);
  if (resumeId && !savedResume) return <RecordFallbackPage query={query} />;
  return <ResumeStudio savedResume={savedResume} />;
}
