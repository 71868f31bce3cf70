export const GRANT_STATUS_HUES = {
  sent: 'success',
  pending: 'warning',
  failed: 'danger',
  refunded: 'neutral',
};

/** Returns the props of a grant's StatusBadge. */
export function getGrantBadge(t, { status, resentBatchId, refundRequestedAt }) {
  if (resentBatchId) return { label: t('benefits.statuses.resent'), hue: 'neutral' };
  if (status === 'sent' && refundRequestedAt) {
    return { label: t('benefits.statuses.refunding'), hue: 'warning' };
  }
  return { label: t(`benefits.statuses.${status}`), hue: GRANT_STATUS_HUES[status] };
}

/** Returns the props of a batch's StatusBadge: what most needs the admin's attention. */
export function getBatchBadge(t, batch) {
  if (batch.pendingCount > 0) return { label: t('benefits.batch.sending'), hue: 'warning' };
  if (batch.hasOpenFailures) {
    const count = batch.failedCount - batch.resentCount;
    return { label: t('benefits.batch.failedCount', { count }), hue: 'danger' };
  }
  if (batch.sentCount > 0) return { label: t('benefits.batch.complete'), hue: 'success' };
  if (batch.refundedCount > 0) return { label: t('benefits.statuses.refunded'), hue: 'neutral' };
  const status = batch.resentCount > 0 ? 'resent' : 'failed';
  return { label: t(`benefits.statuses.${status}`), hue: 'neutral' };
}
