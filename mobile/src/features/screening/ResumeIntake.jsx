import { LIMITS, needsCandidateReview } from '@xincheng/domain';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PasteResumeSheet } from './PasteResumeSheet';
import { useResumeUpload } from './use-resume-upload';
import { Button } from '../../components/Button';
import { MeterBar } from '../../components/charts/Bars';
import { FileField } from '../../components/fields/FileField';
import { Row } from '../../components/Layout';
import { ErrorNotice, Notice } from '../../components/Notice';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useFormat } from '../../i18n/use-format';
import { AiProgress, AiStatusNotice, useAiMutation } from '../ai';

// Longer than the function's own timeout.
const REVIEW_TIMEOUT_MS = 190_000;

function ProgressCard({ messageKey, doneCount, totalCount }) {
  const { t } = useTranslation();
  return (
    <SurfaceCard>
      <AiProgress message={t(messageKey, { doneCount, totalCount })} />
      <MeterBar fraction={doneCount / Math.max(1, totalCount)} />
    </SurfaceCard>
  );
}

function FailedFiles({ failures }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  if (failures.length === 0) return null;
  const lines = failures.map(({ name, error }) =>
    t('screening.upload.failure', { name, reason: formatError(error) }),
  );
  return (
    <Notice
      hue="warning"
      title={t('screening.upload.failed', { count: failures.length })}
      message={lines.join('\n')}
    />
  );
}

function ReviewStatus({ candidates, review, onStart }) {
  const { t } = useTranslation();
  const totalCount = candidates.length;
  const count = candidates.filter(needsCandidateReview).length;
  if (review.isPending) {
    const counts = { doneCount: totalCount - count, totalCount };
    return <ProgressCard messageKey="screening.review.progress" {...counts} />;
  }
  if (count === 0) return null;
  if (review.error) return <ErrorNotice error={review.error} onRetry={onStart} />;
  const failureStatus = candidates.find(
    (candidate) => needsCandidateReview(candidate) && candidate.aiStatus,
  )?.aiStatus;
  if (failureStatus) return <AiStatusNotice status={failureStatus} onRetry={onStart} />;
  return (
    <Notice
      icon={Sparkles}
      message={t('screening.review.pending', { count })}
      action={{ label: t('screening.review.start'), onPress: onStart }}
    />
  );
}

/** Adds resumes to `job` from files or pasted text, then has the model review them. */
export function ResumeIntake({ job, candidates }) {
  const { t } = useTranslation();
  const [isPasting, setIsPasting] = useState(false);
  const upload = useResumeUpload(job);
  const review = useAiMutation('aiScreen', { timeoutMs: REVIEW_TIMEOUT_MS });
  const isEmpty = job.candidateCount === 0;
  const isDisabled =
    upload.isPending || review.isPending || job.candidateCount >= LIMITS.candidateCount;

  const startReview = () => review.startRequest({ action: 'review', jobId: job.id });
  const uploadFiles = () =>
    upload.mutate(null, { onSuccess: (addedCount) => addedCount > 0 && startReview() });

  const buttonProps = { variant: 'tonal', isFlexible: true, isDisabled };
  return (
    <>
      {isEmpty && (
        <FileField
          label={t('screening.upload.pick')}
          hint={t('screening.upload.hint', { limit: LIMITS.candidateCount })}
          isDisabled={isDisabled}
          onPress={uploadFiles}
        />
      )}
      <Row align="stretch">
        {!isEmpty && (
          <Button
            label={t('screening.upload.pick')}
            icon={Upload}
            onPress={uploadFiles}
            {...buttonProps}
          />
        )}
        <Button
          label={t('screening.upload.paste')}
          icon={ClipboardPaste}
          onPress={() => setIsPasting(true)}
          {...buttonProps}
        />
      </Row>
      <ErrorNotice error={upload.error} />
      {upload.isPending && upload.progress && (
        <ProgressCard messageKey="screening.upload.progress" {...upload.progress} />
      )}
      {upload.progress && <FailedFiles failures={upload.progress.failures} />}
      {!upload.isPending && (
        <ReviewStatus candidates={candidates} review={review} onStart={startReview} />
      )}
      <PasteResumeSheet
        isOpen={isPasting}
        jobId={job.id}
        onAdded={startReview}
        onClose={() => setIsPasting(false)}
      />
      {review.consentSheet}
    </>
  );
}
