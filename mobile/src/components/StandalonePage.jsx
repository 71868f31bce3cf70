import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, SPACING } from '../theme';

/** A centred page outside the navigator. */
export function StandalonePage({ children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top + SPACING.xl, paddingBottom: bottom + SPACING.xl };
  return (
    <ScrollView style={styles.page} contentContainerStyle={[styles.content, insetStyle]}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xl,
  },
}));
