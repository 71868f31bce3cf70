import { useTranslation } from 'react-i18next';

import { CalculationRow } from './CalculationRow';
import { useSavedCalculations } from './use-saved-calculations';
import { TextButton } from '../../components/Button';
import { Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { RowGroup, SectionHeading } from '../../components/SurfaceCard';
import { useOpenRoute } from '../../navigation/routes';
import { SectionRows } from '../../navigation/SectionRows';

const RECENT_COUNT = 3;

export function CalculatorsScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { records } = useSavedCalculations();
  return (
    <Page>
      <SectionRows section="insurance" />
      {records.length > 0 && (
        <>
          <SectionHeading
            title={t('calculators.history.recent')}
            accessory={
              <TextButton
                label={t('calculators.history.all')}
                onPress={() => openRoute('SavedCalculations')}
              />
            }
          />
          <RowGroup>
            {records.slice(0, RECENT_COUNT).map((calculation) => (
              <CalculationRow key={calculation.id} calculation={calculation} />
            ))}
          </RowGroup>
        </>
      )}
      <Footnote>{t('calculators.hubFootnote')}</Footnote>
    </Page>
  );
}
