import { LIMITS } from '@xincheng/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useTheme } from '../../theme';

/** Marks text that a model wrote. */
export function AiLabel() {
  const { t } = useTranslation();
  return <StatusBadge icon={Sparkles} hue="info" label={t('ai.label')} />;
}

/** The line shown during a model call. */
export function AiProgress({ message }) {
  const { colors } = useTheme();
  return (
    <Row gap="sm" accessible role="progressbar" aria-label={message}>
      <ActivityIndicator color={colors.accent} />
      <AppText variant="small" tone="tertiary" style={{ flexShrink: 1 }}>
        {message}
      </AppText>
    </Row>
  );
}

/**
 * Explains the outcome of a model call. It renders nothing for an untrimmed `ok`, or no status.
 * `message` replaces the advice to edit or retry, for a screen that offers neither.
 */
export function AiStatusNotice({ status, isTrimmed, message, onRetry }) {
  const { t } = useTranslation();
  const canRetry = onRetry && status !== 'refused';
  const limit = LIMITS.aiInputLength;
  return (
    <>
      {Boolean(status) && status !== 'ok' && (
        <Notice
          hue={status === 'refused' || status === 'failed' ? 'danger' : 'warning'}
          title={t(`ai.statuses.${status}.title`)}
          message={message ?? t(`ai.statuses.${status}.text`)}
          action={canRetry ? { label: t('common.retry'), onPress: onRetry } : undefined}
        />
      )}
      {Boolean(isTrimmed) && <Notice message={t('ai.trimmed', { limit })} />}
    </>
  );
}
