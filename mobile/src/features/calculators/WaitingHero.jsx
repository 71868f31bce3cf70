import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';

const BLANK = '—';

/** The hero while there is no result. It keeps the result's height, so the fields do not move. */
export function WaitingHero({ prompt, errors = {}, statLabels }) {
  const { t } = useTranslation();
  const hasErrors = Object.keys(errors).length > 0;
  return (
    <HeroCard
      label={hasErrors ? t('calculators.fixErrors') : prompt}
      stats={statLabels.map((label) => ({ label, value: BLANK }))}
    >
      <AppText variant="display" tone="onHeroMuted" aria-hidden>
        {`${BLANK} ${BLANK}`}
      </AppText>
    </HeroCard>
  );
}
