import { StyleSheet } from 'react-native';

import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { SPACING } from '../../theme';

/** The centered top of a result or an introduction. `amountFen` and `message` are optional. */
export function IconHeading({ icon, hue, title, amountFen, message }) {
  return (
    <Column align="center" aria-live="polite" style={styles.header}>
      <IconTile icon={icon} hue={hue} size={80} isRound />
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {amountFen !== undefined && (
        <AmountText amountFen={amountFen} variant="display" isMaskable={false} />
      )}
      {Boolean(message) && (
        <AppText variant="small" tone="secondary" align="center">
          {message}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xxl, paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg },
});
