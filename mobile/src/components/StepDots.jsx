import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook, RADII } from '../theme';
import { Row } from './Layout';

export function StepDots({ stepCount, stepIndex }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('common.step', { step: stepIndex + 1, total: stepCount });
  return (
    <Row gap="sm" justify="center" accessible role="img" aria-label={label}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index <= stepIndex && styles.reached,
            index === stepIndex && styles.current,
          ]}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dot: { width: 8, height: 8, borderRadius: RADII.full, backgroundColor: colors.muted },
  reached: { backgroundColor: colors.accent },
  current: { width: 24 },
}));
