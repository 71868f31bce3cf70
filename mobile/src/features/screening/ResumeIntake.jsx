import { LIMITS, needsCandidateReview } from '@xincheng/domain';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';

import { PasteResumeSheet } from './PasteResumeSheet';
import { Button, IconButton } from '../../components/Button';
import { MeterBar } from '../../components/charts/Bars';
import { FileField } from '../../components/fields/FileField';
import { ErrorNotice, Notice } from '../../components/Notice';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useFormat } from '../../i18n/use-format';
import { AiProgress, AiStatusNotice } from '../ai';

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

/** What the upload and the review are doing, or why they stopped. `intake` is from `useResumeIntake`. */
export function IntakeStatus({ intake, candidates }) {
  const { jobId, upload, review, startReview, isPasting, setIsPasting } = intake;
  return (
    <>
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
        jobId={jobId}
        onAdded={startReview}
        onClose={() => setIsPasting(false)}
      />
      {review.consentSheet}
    </>
  );
}

/** The two ways to add resumes: large for an empty job, and as icons with `isCompact`. */
export function IntakeActions({ intake: { isDisabled, uploadFiles, setIsPasting }, isCompact }) {
  const { t } = useTranslation();
  const uploadProps = { label: t('screening.upload.pick'), isDisabled, onPress: uploadFiles };
  const pasteProps = {
    label: t('screening.upload.paste'),
    icon: ClipboardPaste,
    isDisabled,
    onPress: () => setIsPasting(true),
  };
  if (isCompact) {
    return (
      <>
        <IconButton icon={Upload} {...uploadProps} />
        <IconButton {...pasteProps} />
      </>
    );
  }
  return (
    <>
      <FileField
        hint={t('screening.upload.hint', { limit: LIMITS.candidateCount })}
        {...uploadProps}
      />
      <Button variant="tonal" {...pasteProps} />
    </>
  );
}
