import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Layout';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { SurfaceCard } from './SurfaceCard';
import { useIsOnline } from '../data/connection';
import { useSession } from '../data/SessionProvider';
import { useQueuedEdits } from '../data/use-edits';
import { useFormat } from '../i18n/use-format';

function FailedEditsNotice({ failedEdits }) {
  const { t } = useTranslation();
  const { formatError, formatTimestamp } = useFormat();
  const { writeQueue } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('sync.failed', { count: failedEdits.length });
  return (
    <>
      <Notice
        hue="danger"
        message={title}
        action={{ label: t('sync.review'), onPress: () => setIsOpen(true) }}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {failedEdits.map(({ operationId, collection, action, createdAt, error }) => (
          <SurfaceCard
            key={operationId}
            title={t(`sync.actions.${action}`, { record: t(`recordNames.${collection}`) })}
            accessory={
              <AppText variant="caption" tone="tertiary">
                {formatTimestamp(createdAt)}
              </AppText>
            }
          >
            <AppText variant="small" tone="secondary">
              {formatError(error)}
            </AppText>
            <Row>
              <Button
                label={t('sync.discard')}
                variant="tonal"
                hue="danger"
                isFlexible
                onPress={() => writeQueue.discardEdit(operationId)}
              />
              <Button
                label={t('common.retry')}
                isFlexible
                onPress={() => writeQueue.retryEdit(operationId)}
              />
            </Row>
          </SurfaceCard>
        ))}
      </Sheet>
    </>
  );
}

/** The banners of a page: edits that the server refused or did not answer, and being offline. */
export function SyncNotice({ needsConnection }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { writeQueue } = useSession();
  const edits = useQueuedEdits();
  const failedEdits = edits.filter((edit) => edit.error);
  const pendingCount = edits.length - failedEdits.length;
  const defaultMessage = needsConnection ? t('sync.needsConnectionHint') : t('sync.offlineHint');
  return (
    <>
      {failedEdits.length > 0 && <FailedEditsNotice failedEdits={failedEdits} />}
      {isOnline && edits.some((edit) => edit.isRetrying) && (
        <Notice
          hue="warning"
          message={t('sync.retrying', { count: pendingCount })}
          action={{ label: t('common.retry'), onPress: writeQueue.sendEdits }}
        />
      )}
      {!isOnline && (
        <Notice
          hue={needsConnection ? 'warning' : 'neutral'}
          icon={WifiOff}
          title={needsConnection ? t('sync.needsConnection') : t('sync.offline')}
          message={pendingCount > 0 ? t('sync.pending', { count: pendingCount }) : defaultMessage}
        />
      )}
    </>
  );
}
