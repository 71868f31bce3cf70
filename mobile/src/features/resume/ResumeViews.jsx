import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { KeywordCard } from './KeywordCard';
import { ResumeMarkdown } from './ResumeMarkdown';
import { ScoreCard } from './ScoreCard';
import { ScorePartsCard } from './ScorePartsCard';
import { ScoreArc } from '../../components/charts/ScoreArc';
import { Chip } from '../../components/Chip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { BoundField } from '../../components/fields/form';
import { TextField } from '../../components/fields/TextField';
import { Divider, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice, Footnote, Notice } from '../../components/Notice';
import { EmptyView } from '../../components/QueryView';
import { RowGroup, SurfaceCard } from '../../components/SurfaceCard';
import { useCopyText } from '../../components/use-copy-text';
import { AiLabel, AiProgress, AiStatusNotice, DocumentTextField } from '../ai';

// Each view takes the result of `useResumeDraft`.

export function InputView({ draft: { form } }) {
  const { t } = useTranslation();
  return (
    <>
      <SurfaceCard title={t('resume.input.resumeStep')}>
        <BoundField
          form={form}
          name="sourceText"
          as={DocumentTextField}
          label={t('resume.input.resume')}
        />
      </SurfaceCard>
      <SurfaceCard title={t('resume.input.jobStep')}>
        <BoundField form={form} name="title" as={TextField} label={t('resume.input.title')} />
        <BoundField form={form} name="jd" as={DocumentTextField} label={t('resume.input.jd')} />
      </SurfaceCard>
      <Footnote>{t('resume.input.footnote')}</Footnote>
    </>
  );
}

function AnalysisCards({ analysis }) {
  const { t } = useTranslation();
  return (
    <>
      <KeywordCard keywords={analysis.keywords} missingHint={t('resume.keywords.missingHint')} />
      <ScorePartsCard parts={analysis.parts} />
      <Footnote>{t('resume.result.footnote')}</Footnote>
    </>
  );
}

export function SourceView({ draft: { values, scores } }) {
  const { t } = useTranslation();
  const analysis = scores.sourceAnalysis;
  const { actual, expected } = analysis.parts.find((part) => part.name === 'keywords');
  return (
    <>
      <ScoreCard
        score={analysis.score}
        title={values.title || t('resume.result.title')}
        caption={t('resume.result.caption', { actual, expected })}
      />
      <AnalysisCards analysis={analysis} />
    </>
  );
}

function RewriteCard({ draft: { values, isRewriteOutdated, setView, rewriting, rewriteResume } }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [isConfirming, setIsConfirming] = useState(false);
  const isDisabled = rewriting.isPending;

  function confirmRewrite() {
    setIsConfirming(false);
    rewriteResume();
  }

  return (
    <SurfaceCard title={t('resume.rewrite.heading')} accessory={<AiLabel />}>
      {isRewriteOutdated && <Notice hue="warning" message={t('resume.rewrite.outdated')} />}
      <Row gap="sm" isWrapping>
        <Chip label={t('common.copy')} icon={Copy} onPress={() => copyText(values.rewritten)} />
        <Chip
          label={t('common.edit')}
          icon={Pencil}
          isDisabled={isDisabled}
          onPress={() => setView('edit')}
        />
        <Chip
          label={t('resume.rewrite.again')}
          icon={RefreshCw}
          isDisabled={isDisabled}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      <Divider />
      <ResumeMarkdown markdown={values.rewritten} />
      <ConfirmSheet
        isOpen={isConfirming}
        icon={RefreshCw}
        title={t('resume.rewrite.again')}
        message={t('resume.rewrite.againMessage')}
        confirmLabel={t('common.confirm')}
        onConfirm={confirmRewrite}
        onClose={() => setIsConfirming(false)}
      />
    </SurfaceCard>
  );
}

export function RewriteView({ draft }) {
  const { t } = useTranslation();
  const { scores, rewriting, rewriteResume } = draft;
  const { status, isTrimmed, result } = rewriting.data ?? {};
  const analysis = scores.rewrittenAnalysis;
  return (
    <>
      <ErrorNotice error={rewriting.error} onRetry={rewriteResume} />
      <AiStatusNotice status={status} isTrimmed={isTrimmed} onRetry={rewriteResume} />
      {result?.revertedCount > 0 && (
        <Notice
          icon={ShieldCheck}
          message={t('resume.rewrite.reverted', { count: result.revertedCount })}
        />
      )}
      {analysis ? (
        <>
          {rewriting.isPending && <AiProgress message={t('resume.rewrite.pending')} />}
          <RowGroup>
            <ListRow
              leading={<ScoreArc score={analysis.score} size="small" />}
              title={t('resume.rewrite.score')}
              subtitle={t('resume.rewrite.comparison', { score: scores.sourceAnalysis.score })}
              subtitleLineCount={4}
            />
          </RowGroup>
          <RewriteCard draft={draft} />
          <AnalysisCards analysis={analysis} />
        </>
      ) : (
        <EmptyView
          icon={WandSparkles}
          title={t('resume.rewrite.emptyTitle')}
          message={t('resume.rewrite.emptyMessage')}
          action={{
            label: rewriting.isPending ? t('resume.rewrite.pending') : t('resume.rewrite.start'),
            isLoading: rewriting.isPending,
            onPress: rewriteResume,
          }}
        />
      )}
    </>
  );
}

export function EditView({ draft: { form } }) {
  const { t } = useTranslation();
  return (
    <BoundField
      form={form}
      name="rewritten"
      as={TextField}
      isMultiline
      label={t('resume.rewrite.heading')}
      hint={t('resume.rewrite.editHint')}
      style={styles.editor}
    />
  );
}

const styles = StyleSheet.create({
  editor: { minHeight: 420, lineHeight: 24, textAlignVertical: 'top' },
});
