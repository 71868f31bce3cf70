import FileText from 'lucide-react-native/icons/file-text';
import Headset from 'lucide-react-native/icons/headset';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StageBadge } from './StageBadge';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DeleteRecordButton } from '../../components/DeleteRecordButton';
import { Column, Divider, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice, Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryPage } from '../../components/QueryPage';
import { Sheet } from '../../components/Sheet';
import { RowGroup, SurfaceCard } from '../../components/SurfaceCard';
import { useEditMutation } from '../../data/use-edits';
import { useRecord } from '../../data/use-records';
import { useOpenRoute } from '../../navigation/routes';
import { AiLabel, AiStatusNotice } from '../ai';
import { KeywordCard, ScoreCard, ScorePartsCard } from '../resume';

function ReviewCard({ review: { summary, highlights, questions } }) {
  const { t } = useTranslation();
  return (
    <SurfaceCard title={t('screening.candidate.review')} accessory={<AiLabel />}>
      <AppText variant="small">{summary}</AppText>
      {highlights.map(({ quote, comment }, index) => (
        <Column key={index} gap="xxs" accessible>
          <AppText variant="label">{comment}</AppText>
          <AppText variant="small" tone="tertiary">
            {t('resume.keywords.quote', { quote })}
          </AppText>
        </Column>
      ))}
      {questions.length > 0 && (
        <>
          <Divider />
          <Column gap="xs">
            <AppText variant="label">{t('screening.candidate.questions')}</AppText>
            {questions.map((question, index) => (
              <AppText key={index} variant="small" tone="secondary" selectable>
                {`${index + 1}. ${question}`}
              </AppText>
            ))}
          </Column>
        </>
      )}
    </SurfaceCard>
  );
}

function StageActions({ candidate: { id, name, stage, aiStatus } }) {
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);
  const edit = useEditMutation({ onSettled: () => setIsRejecting(false) });
  const setStage = (nextStage) =>
    edit.mutate({
      collection: 'Candidate',
      action: 'update',
      recordId: id,
      patch: { stage: nextStage },
    });
  const undecidedStage = aiStatus === 'ok' ? 'screened' : 'new';
  const isDecided = stage === 'interviewed' || stage === 'rejected';
  return (
    <>
      <ErrorNotice error={edit.error} />
      <Row align="stretch">
        {stage !== 'rejected' && (
          <Button
            label={t('screening.candidate.reject')}
            variant="tonal"
            hue="danger"
            isFlexible
            onPress={() => setIsRejecting(true)}
          />
        )}
        <Button
          label={isDecided ? t('screening.candidate.reopen') : t('screening.candidate.interviewed')}
          variant={isDecided ? 'neutral' : 'filled'}
          isFlexible
          onPress={() => setStage(isDecided ? undecidedStage : 'interviewed')}
        />
      </Row>
      <ConfirmSheet
        isOpen={isRejecting}
        icon={UserX}
        hue="danger"
        title={t('screening.candidate.rejectTitle', { name })}
        message={t('screening.candidate.rejectMessage')}
        confirmLabel={t('common.confirm')}
        onConfirm={() => setStage('rejected')}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}

function LinkRows({ candidate: { name, resumeText, orderId } }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={FileText}
          title={t('screening.candidate.resume')}
          onPress={() => setIsOpen(true)}
        />
        {orderId && (
          <ListRow
            icon={Headset}
            hue="teal"
            title={t('screening.candidate.order')}
            onPress={() => openRoute('Order', { orderId })}
          />
        )}
      </RowGroup>
      <Sheet isOpen={isOpen} title={name} onClose={() => setIsOpen(false)}>
        <AppText selectable>{resumeText}</AppText>
      </Sheet>
    </>
  );
}

export function CandidateScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = useRecord('Candidate', params.candidateId, { withEncryptedFields: true });
  const candidate = query.record;
  if (!candidate) return <QueryPage query={query} />;

  const { analysis, review, aiStatus, isTrimmed } = candidate;
  const caption = t('resume.result.caption', {
    actual: candidate.matchedKeywords.length,
    expected: analysis.keywords.length,
  });
  return (
    <Page
      action={
        <DeleteRecordButton
          collection="Candidate"
          recordId={candidate.id}
          title={t('screening.candidate.deleteTitle')}
          message={t('screening.candidate.deleteMessage')}
        />
      }
      footer={<StageActions candidate={candidate} />}
    >
      <ScoreCard score={candidate.score} title={candidate.name} caption={caption}>
        <Row justify="center">
          <StageBadge candidate={candidate} />
        </Row>
      </ScoreCard>
      <LinkRows candidate={candidate} />
      <KeywordCard
        keywords={analysis.keywords}
        missingHint={t('screening.candidate.missingHint')}
      />
      <AiStatusNotice
        status={aiStatus}
        isTrimmed={isTrimmed}
        message={t('screening.candidate.noReview')}
      />
      {review && <ReviewCard review={review} />}
      <ScorePartsCard parts={analysis.parts} />
      <Footnote>{t('screening.candidate.footnote')}</Footnote>
    </Page>
  );
}
