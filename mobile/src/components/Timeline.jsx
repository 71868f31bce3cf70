import { View } from 'react-native';

import { createStyleHook, RADII, SPACING, useTheme } from '../theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

/** Events on a rail. `entries` are `[{ id, title, caption, note, hue, isUpcoming }]`. */
export function Timeline({ entries }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View>
      {entries.map(({ id, title, caption, note, hue = 'accent', isUpcoming }, index) => {
        const isLast = index === entries.length - 1;
        return (
          <Row key={id} accessible align="stretch">
            <View style={styles.rail}>
              <View
                style={[styles.dot, { backgroundColor: colors[isUpcoming ? 'skeleton' : hue] }]}
              />
              {!isLast && <View style={styles.line} />}
            </View>
            <Column gap="xxs" isFlexible style={!isLast && styles.spaced}>
              <AppText variant="label" tone={isUpcoming ? 'tertiary' : 'text'}>
                {title}
              </AppText>
              {Boolean(caption) && (
                <AppText variant="caption" tone="tertiary">
                  {caption}
                </AppText>
              )}
              {Boolean(note) && (
                <AppText variant="small" tone="secondary">
                  {note}
                </AppText>
              )}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  rail: { width: 12, alignItems: 'center', paddingTop: 5 },
  dot: { width: 10, height: 10, borderRadius: RADII.full },
  line: { flex: 1, width: 2, marginTop: SPACING.xs, backgroundColor: colors.muted },
  spaced: { paddingBottom: SPACING.lg },
}));
