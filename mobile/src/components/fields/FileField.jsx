import { useMutation } from '@tanstack/react-query';
import { assertUploadSize } from '@xincheng/domain';
import Upload from 'lucide-react-native/icons/upload';
import { ActivityIndicator } from 'react-native';

import { useServices } from '../../services/context';
import { createStyleHook, RADII, SPACING, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { IconTile } from '../Icon';
import { Touchable } from '../Touchable';

/** Reads a picked file into the form of `uploadSchema`, or throws `file_too_large`. */
export async function readUpload(file) {
  assertUploadSize(file.sizeBytes);
  return { name: file.name, base64: await file.readBase64() };
}

/**
 * Returns a mutation that lets the user pick one file and resolves to `handleUpload(upload)`, or
 * to null when the user cancels.
 */
export function useUploadMutation({ mimeTypes, handleUpload, ...options }) {
  const { files } = useServices();
  async function pickAndUpload() {
    const [file] = await files.pickFiles({ mimeTypes });
    return file ? handleUpload(await readUpload(file)) : null;
  }
  return useMutation({ mutationFn: pickAndUpload, ...options });
}

/** The dashed area that opens the file picker. */
export function FileField({ label, hint, isLoading = false, isDisabled = false, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      aria-busy={isLoading}
      isDisabled={isLoading || isDisabled}
      style={styles.area}
      onPress={onPress}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.accent} style={styles.spinner} />
      ) : (
        <IconTile icon={Upload} isRound />
      )}
      <AppText variant="strong" tone="accent" align="center">
        {label}
      </AppText>
      <AppText variant="caption" tone="tertiary" align="center">
        {hint}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  area: {
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.muted,
  },
  spinner: { height: 44 },
}));
