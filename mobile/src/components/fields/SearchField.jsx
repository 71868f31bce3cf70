import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyleHook, RADII, SPACING } from '../../theme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { BareInput } from './FieldFrame';

const DEBOUNCE_MS = 300;

/** Returns `value` once it has stopped changing, for a search that reads from the server. */
export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}

export function SearchField({ label, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.frame}>
      <Icon icon={Search} size={18} />
      <BareInput
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clear')}
          tone="tertiary"
          isPlain
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { paddingLeft: SPACING.lg, borderRadius: RADII.control, backgroundColor: colors.inset },
  input: { minHeight: 48 },
}));
