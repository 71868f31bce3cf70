import { useTranslation } from 'react-i18next';

import { ScorePart } from './ScoreCard';
import { SurfaceCard } from '../../components/SurfaceCard';

/** Explains a resume's score by its `parts`. */
export function ScorePartsCard({ parts }) {
  const { t } = useTranslation();

  function describePart({ name, actual, expected }) {
    if (name !== 'degree') return t(`resume.parts.${name}.note`, { actual, expected });
    return t('resume.parts.degree.note', {
      actual: t(`resume.degrees.${actual ?? 'none'}`),
      expected: t(`resume.degrees.${expected}`),
    });
  }

  return (
    <SurfaceCard title={t('resume.parts.heading')}>
      {parts.map((part) => (
        <ScorePart
          key={part.name}
          label={t(`resume.parts.${part.name}.label`)}
          points={part.points}
          maxPoints={part.maxPoints}
          note={describePart(part)}
        />
      ))}
    </SurfaceCard>
  );
}
