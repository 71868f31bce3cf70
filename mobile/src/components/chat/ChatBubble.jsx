import { View } from 'react-native';

import { createStyleHook, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';

/** A message: `text`, then `children`. `caption` (time, status) and `action` go below the bubble. */
export function ChatBubble({
  isOwn = false,
  avatar,
  text,
  caption,
  captionTone,
  action,
  children,
}) {
  const styles = useStyles();
  return (
    <Row gap="sm" align="flex-start" justify={isOwn ? 'flex-end' : 'flex-start'}>
      {avatar}
      <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} style={styles.column}>
        <View style={[styles.bubble, isOwn ? styles.own : styles.other]}>
          {Boolean(text) && <AppText selectable>{text}</AppText>}
          {children}
        </View>
        <Row>
          {Boolean(caption) && (
            <AppText variant="caption" tone={captionTone ?? 'tertiary'} style={styles.caption}>
              {caption}
            </AppText>
          )}
          {action}
        </Row>
      </Column>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, tints }) => ({
  column: { maxWidth: '84%', flexShrink: 1 },
  bubble: {
    maxWidth: '100%',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: 20,
  },
  own: { borderTopRightRadius: SPACING.sm, backgroundColor: tints.accent },
  other: {
    borderTopLeftRadius: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  caption: { flexShrink: 1 },
}));
