import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { createStyleHook, RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon, IconTile } from './Icon';
import { Column, Row } from './Layout';
import { DividedList } from './SurfaceCard';
import { Touchable } from './Touchable';

/**
 * A row of a RowGroup or ListPage. It starts with `icon` in `hue` or with `leading`, and ends with
 * the text `value` or with `trailing`. A pressable row without `trailing` has a chevron.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  hue,
  leading,
  value,
  trailing,
  titleTone,
  subtitleLineCount = 2,
  onPress,
  ...props
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row} {...props}>
      {icon ? <IconTile icon={icon} hue={hue} /> : leading}
      <Column gap="xxs" isFlexible>
        <AppText variant="strong" tone={titleTone} numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="tertiary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {Boolean(value) && (
        <AppText variant="small" tone="tertiary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <Icon icon={ChevronRight} size={18} />)}
    </Container>
  );
}

/** A caption and its value, which is text or an element. `note` explains the value. */
export function DetailRow({ label, note, value }) {
  const styles = useStyles();
  return (
    <Row accessible style={styles.detailRow}>
      <Column gap="xxs" style={styles.detailLabel}>
        <AppText variant="small" tone="secondary">
          {label}
        </AppText>
        {Boolean(note) && (
          <AppText variant="caption" tone="tertiary">
            {note}
          </AppText>
        )}
      </Column>
      {typeof value === 'object' ? (
        value
      ) : (
        <AppText variant="label" align="right" style={styles.detailValue}>
          {value}
        </AppText>
      )}
    </Row>
  );
}

/** An inset panel of divided DetailRows. */
export function DetailPanel({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <DividedList>{children}</DividedList>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  value: { maxWidth: '45%' },
  detailRow: { paddingVertical: SPACING.md },
  detailLabel: { flexGrow: 1, flexShrink: 1 },
  detailValue: { maxWidth: '65%' },
  panel: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
}));
