import { StyleSheet } from 'react-native';

import { SPACING } from '../theme';
import { AppText } from './AppText';
import { IconTile } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

/** Up to five shortcuts in a line. `tiles` are `[{ label, icon, hue, isDisabled, onPress }]`. */
export function TileRow({ tiles }) {
  return (
    <Row gap="none" align="flex-start" style={styles.row}>
      {tiles.map(({ label, icon, hue, ...props }) => (
        <Touchable key={label} aria-label={label} haptic="tap" style={styles.tile} {...props}>
          <IconTile icon={icon} hue={hue} size={50} />
          <AppText variant="caption" align="center" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs, marginHorizontal: -SPACING.xs },
  tile: { flex: 1, alignItems: 'center', gap: 6 },
});
