import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { SurfaceCard } from '../../components/SurfaceCard';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme';

/** A card that opens on a tap. `hasError` keeps it open, so that a field's error is never hidden. */
export function CollapsibleCard({ title, summary, isInitiallyOpen = false, hasError, children }) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const isExpanded = isOpen || Boolean(hasError);
  return (
    <SurfaceCard>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.header}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Column gap="xxs" isFlexible>
          <AppText variant="strong">{title}</AppText>
          {Boolean(summary) && (
            <AppText variant="caption" tone="tertiary">
              {summary}
            </AppText>
          )}
        </Column>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
      </Touchable>
      {isExpanded && children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    marginVertical: -SPACING.md,
  },
});
