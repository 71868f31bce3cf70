import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { MeterBar } from '../../components/charts/Bars';
import { getScoreHue, ScoreArc } from '../../components/charts/ScoreArc';
import { Column, Row } from '../../components/Layout';
import { SurfaceCard } from '../../components/SurfaceCard';

const BANDS_BY_HUE = { success: 'high', accent: 'medium', warning: 'low' };

/** How well someone fits a job, from 0 to 100. */
export function ScoreCard({ score, title, caption, children }) {
  const { t } = useTranslation();
  const band = BANDS_BY_HUE[getScoreHue(score)];
  return (
    <SurfaceCard>
      <ScoreArc score={score} caption={t(`resume.bands.${band}`)} />
      <Column gap="xs" align="center">
        <AppText variant="strong" align="center">
          {title}
        </AppText>
        <AppText variant="small" tone="tertiary" align="center">
          {caption}
        </AppText>
      </Column>
      {children}
    </SurfaceCard>
  );
}

/** One component of a score: its label, `points` out of `maxPoints`, a bar and a `note`. */
export function ScorePart({ label, points, maxPoints, note }) {
  const fraction = points / maxPoints;
  return (
    <Column gap="xs" accessible>
      <Row justify="space-between">
        <Column isFlexible>
          <AppText variant="label">{label}</AppText>
        </Column>
        <AppText variant="strong">
          {points}
          <AppText variant="caption" tone="tertiary">{` / ${maxPoints}`}</AppText>
        </AppText>
      </Row>
      <MeterBar fraction={fraction} hue={getScoreHue(100 * fraction)} />
      <AppText variant="caption" tone="tertiary">
        {note}
      </AppText>
    </Column>
  );
}
