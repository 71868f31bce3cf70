import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { useCurrentRoute } from '../../navigation/routes';
import { TYPOGRAPHY } from '../../theme';

/** The hero while there is no result. It keeps the result's height, so the fields do not move. */
export function WaitingHero({ prompt, errors = {}, statLabels }) {
  const { t } = useTranslation();
  const { descriptionKey } = useCurrentRoute();
  const hasErrors = Object.keys(errors).length > 0;
  return (
    <HeroCard label={t(descriptionKey)} stats={statLabels.map((label) => ({ label, value: '—' }))}>
      <View style={styles.figure}>
        <AppText variant="heading" tone="onHero">
          {hasErrors ? t('calculators.fixErrors') : prompt}
        </AppText>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: TYPOGRAPHY.display.lineHeight, justifyContent: 'center' },
});
