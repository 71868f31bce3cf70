import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';

/** A line of a checklist: an icon, `text` with an optional `detail` below it, and `trailing`. */
export function CheckLine({ icon, tone, text, detail, trailing }) {
  return (
    <Row gap="sm" align="flex-start">
      <View style={styles.icon}>
        <Icon icon={icon} tone={tone} size={18} />
      </View>
      <Column gap="xxs" isFlexible>
        <AppText variant="small">{text}</AppText>
        {Boolean(detail) && (
          <AppText variant="small" tone="tertiary" selectable>
            {detail}
          </AppText>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { paddingTop: 1 },
});
