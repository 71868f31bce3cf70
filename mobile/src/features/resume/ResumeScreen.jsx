import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditView, InputView, RewriteView, SourceView } from './ResumeViews';
import { useResumeDraft } from './use-resume-draft';
import { Button } from '../../components/Button';
import { DeleteRecordButton } from '../../components/DeleteRecordButton';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { Row } from '../../components/Layout';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryPage } from '../../components/QueryPage';
import { useSnackbar } from '../../components/Snackbar';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useEditMutation } from '../../data/use-edits';
import { useRecord } from '../../data/use-records';

const VIEWS = { input: InputView, source: SourceView, rewrite: RewriteView, edit: EditView };
const RESULT_VIEWS = ['source', 'rewrite'];

function useSaveResume({ draft: { form, scores, isRewriteOutdated }, resumeId, onSaved }) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const save = useEditMutation({
    onSuccess() {
      showSuccess(t('common.saved'));
      onSaved();
    },
  });
  const saveResume = form.submitWith((values) =>
    save.mutate({
      collection: 'Resume',
      action: resumeId ? 'update' : 'create',
      recordId: resumeId,
      patch: { ...values, isRewriteOutdated },
      localFields: scores,
    }),
  );
  return { saveResume, isSaving: save.isPending, saveError: save.error };
}

/** A scored resume can be saved from every view, also offline: the server scores each save. */
function StudioFooter({ draft, resumeId, onSaved }) {
  const { t } = useTranslation();
  const { saveResume, isSaving, saveError } = useSaveResume({ draft, resumeId, onSaved });
  const { view, setView, scores, canSave, scoring, scoreResume, rewriting } = draft;
  const saveAction = { label: t('common.save'), isLoading: isSaving, onPress: saveResume };
  const editAction = { label: t('resume.actions.editInput'), onPress: () => setView('input') };
  const scoreAction = {
    label: scores ? t('resume.actions.rescore') : t('resume.actions.score'),
    isLoading: scoring.isPending,
    onPress: scoreResume,
  };
  const [secondaryAction, mainAction] = RESULT_VIEWS.includes(view)
    ? [editAction, canSave ? saveAction : scoreAction]
    : [canSave && saveAction, scoreAction];
  const buttonProps = { isFlexible: true, isDisabled: rewriting.isPending };
  return (
    <>
      <ErrorNotice error={saveError ?? scoring.error} />
      <Row align="stretch">
        {secondaryAction && <Button variant="neutral" {...buttonProps} {...secondaryAction} />}
        <Button {...buttonProps} {...mainAction} />
      </Row>
    </>
  );
}

/** Like `useDiscardGuard`, except that going back from an edit view returns to its result. */
function useStudioGuard({ isDirty, canShowResult, showResult }) {
  const navigation = useNavigation();
  const guard = useDiscardGuard(isDirty && !canShowResult);
  const isLeavingRef = useRef(false);

  usePreventRemove(canShowResult, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else showResult();
  });

  function leaveScreen() {
    isLeavingRef.current = true;
    guard.leaveScreen();
  }

  return { ...guard, leaveScreen };
}

function ResumeStudio({ savedResume, latestResume, onReload }) {
  const { t } = useTranslation();
  const draft = useResumeDraft(savedResume);
  const { discardSheet, leaveScreen } = useStudioGuard(draft);

  // A mirrored record may predate an edit on another device. Only an unedited draft is replaced.
  const shouldReload = !draft.isDirty && latestResume?.updatedAt > savedResume?.updatedAt;
  useEffect(() => {
    if (shouldReload) onReload(latestResume);
  }, [shouldReload, latestResume, onReload]);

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
  const footer = <StudioFooter draft={draft} resumeId={resumeId} onSaved={leaveScreen} />;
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
        {isResult && draft.isScoreOutdated && <Notice message={t('resume.result.outdated')} />}
        <CurrentView draft={draft} />
      </Page>
      {draft.rewriting.consentSheet}
      {discardSheet}
    </>
  );
}

export function ResumeScreen({ route }) {
  const resumeId = route.params?.resumeId;
  const query = useRecord('Resume', resumeId, { withEncryptedFields: true, isMirrored: true });
  // The first record starts the draft, whose edits no later snapshot or error may replace.
  const [savedResume, setSavedResume] = useState(null);
  if (!savedResume && query.record) setSavedResume(query.record);
  if (resumeId && !savedResume) return <QueryPage query={query} />;
  return (
    <ResumeStudio
      key={savedResume?.updatedAt}
      savedResume={savedResume}
      latestResume={query.record}
      onReload={setSavedResume}
    />
  );
}
