import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/Badge';
import { TextButton } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { DividedList, SurfaceCard } from '../../components/SurfaceCard';

/** Keywords below a `title`. It renders nothing without any. */
export function KeywordBadges({ title, keywords, ...badgeProps }) {
  if (keywords.length === 0) return null;
  return (
    <Column gap="sm">
      <AppText variant="label" tone="secondary">
        {title}
      </AppText>
      <Row gap="sm" isWrapping>
        {keywords.map(({ label }) => (
          <StatusBadge key={label} label={label} {...badgeProps} />
        ))}
      </Row>
    </Column>
  );
}

function EvidenceRow({ keyword: { label, priority, evidence } }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" accessible>
      <Row>
        <Column isFlexible>
          <AppText variant="strong">{label}</AppText>
        </Column>
        <StatusBadge label={t(`resume.priorities.${priority}`)} hue="neutral" />
      </Row>
      <AppText variant="small" tone={evidence ? 'secondary' : 'warning'}>
        {evidence
          ? t('resume.keywords.quote', { quote: evidence })
          : t('resume.keywords.noEvidence')}
      </AppText>
    </Column>
  );
}

/** The job's matched and missing `keywords`, with a sheet that quotes the evidence of each. */
export function KeywordCard({ keywords, missingHint }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const matchedKeywords = keywords.filter(({ evidence }) => evidence);
  const missingKeywords = keywords.filter(({ evidence }) => !evidence);
  return (
    <SurfaceCard
      title={t('resume.keywords.heading')}
      accessory={
        <TextButton label={t('resume.keywords.showEvidence')} onPress={() => setIsOpen(true)} />
      }
    >
      <KeywordBadges
        title={t('resume.keywords.matched', { count: matchedKeywords.length })}
        keywords={matchedKeywords}
        icon={Check}
        hue="success"
      />
      <KeywordBadges
        title={t('resume.keywords.missing', { count: missingKeywords.length })}
        keywords={missingKeywords}
        icon={X}
        hue="warning"
      />
      {missingKeywords.length > 0 && (
        <AppText variant="caption" tone="tertiary">
          {missingHint}
        </AppText>
      )}
      <Sheet isOpen={isOpen} title={t('resume.keywords.evidence')} onClose={() => setIsOpen(false)}>
        <DividedList>
          {keywords.map((keyword) => (
            <EvidenceRow key={keyword.label} keyword={keyword} />
          ))}
        </DividedList>
      </Sheet>
    </SurfaceCard>
  );
}
