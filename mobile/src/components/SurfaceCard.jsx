import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createStyleHook, RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { Divider, Row } from './Layout';
import { Touchable } from './Touchable';

/** A heading with an optional `accessory`, such as a TextButton, at its end. */
export function SectionHeading({ title, accessory, variant = 'heading' }) {
  const styles = useStyles();
  return (
    <Row justify="space-between">
      <AppText role="heading" variant={variant} style={styles.title}>
        {title}
      </AppText>
      {accessory}
    </Row>
  );
}

/** A card. `isCompact` narrows its padding for a grid of fields; `onPress` makes it a button. */
export function SurfaceCard({ title, accessory, isCompact, onPress, style, children, ...props }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.card, styles.padded, isCompact && styles.compact, style]}
      {...props}
    >
      {title && <SectionHeading title={title} accessory={accessory} variant="strong" />}
      {children}
    </Container>
  );
}

/** Puts a divider between its children. */
export function DividedList({ children }) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

/** A card of divided rows, for a short list. A list that grows uses ListPage. */
export function RowGroup({ children }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.rows]}>
      <DividedList>{children}</DividedList>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  compact: { padding: SPACING.md, gap: SPACING.sm },
  rows: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  title: { flexShrink: 1 },
}));
