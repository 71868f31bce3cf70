import { createHmac, timingSafeEqual } from 'node:crypto';

import { AppError, GRANT_FAILURE_REASONS, idSchema, PAYMENT_CATEGORIES } from '@xincheng/domain';
import * as v from 'valibot';

// The protocol is specified in docs/partner-protocol.md.

const DEFAULT_TIMEOUT_MS = 10_000;
const MAX_CLOCK_DIFFERENCE_SECONDS = 5 * 60;
const NOTIFICATION_SUBJECT = 'notification';

const positiveIntegerSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform((timestamp) => new Date(timestamp).toISOString()),
);

const eventEntries = {
  transactionId: idSchema,
  position: positiveIntegerSchema,
  companyId: idSchema,
  amountFen: positiveIntegerSchema,
  occurredAt: timestampSchema,
};
const walletEventEntries = { ...eventEntries, walletId: idSchema, sequence: positiveIntegerSchema };
const allocationsSchema = v.pipe(
  v.array(v.object({ grantId: idSchema, amountFen: positiveIntegerSchema })),
  v.nonEmpty(),
);

const eventSchema = v.variant('type', [
  v.object({
    ...eventEntries,
    type: v.literal('top_up'),
    topUpId: idSchema,
    reference: v.string(),
  }),
  v.object({
    ...walletEventEntries,
    type: v.literal('payment'),
    allocations: allocationsSchema,
    handoffId: idSchema,
    merchant: v.string(),
    category: v.fallback(v.picklist(PAYMENT_CATEGORIES), 'in_store'),
  }),
  v.object({
    ...walletEventEntries,
    type: v.literal('merchant_refund'),
    allocations: allocationsSchema,
    paymentTransactionId: idSchema,
  }),
  v.object({ ...walletEventEntries, type: v.literal('grant_revocation'), grantId: idSchema }),
]);

const linkSchema = v.object({ url: v.pipe(v.string(), v.url()) });
const decisionsSchema = v.object({
  decisions: v.array(
    v.variant('status', [
      v.object({ grantId: idSchema, status: v.literal('confirmed') }),
      v.object({
        grantId: idSchema,
        status: v.literal('rejected'),
        reason: v.fallback(v.picklist(GRANT_FAILURE_REASONS), 'other'),
      }),
    ]),
  ),
});
const revocationSchema = v.variant('status', [
  v.object({ status: v.literal('revoked'), event: eventSchema }),
  v.object({ status: v.literal('refused') }),
]);
const cancellationSchema = v.object({ hasSpending: v.boolean() });
const eventPageSchema = v.object({ events: v.array(eventSchema), hasMore: v.boolean() });
const notificationSchema = v.pipe(v.string(), v.parseJson(), eventSchema);

const getEpochSeconds = () => Math.floor(Date.now() / 1000);

/**
 * Creates the `PaymentPartner` client. A request without a valid answer throws
 * `wallet_partner_unavailable`, which means that its outcome is unknown.
 */
export function createPaymentPartnerClient({
  baseUrl,
  clientId,
  secret,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  function computeSignature(timestamp, subject, body) {
    return createHmac('sha256', secret)
      .update(`${timestamp}\n${subject}\n`)
      .update(body)
      .digest('hex');
  }

  async function sendRequest(path, input, responseSchema) {
    const body = JSON.stringify(input);
    const timestamp = String(getEpochSeconds());
    let failure;
    try {
      const response = await fetch(`${baseUrl}${path}`, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'Xincheng-Client-Id': clientId,
          'Xincheng-Timestamp': timestamp,
          'Xincheng-Signature': computeSignature(timestamp, path, body),
        },
        body,
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.ok) return v.parse(responseSchema, await response.json());
      await response.body?.cancel();
      failure = `HTTP status ${response.status}`;
    } catch (error) {
      failure = error.name;
    }
    throw new AppError('wallet_partner_unavailable', `POST ${path} failed with ${failure}`);
  }

  /** Returns the notification's event, or null unless it is signed, recent and well formed. */
  function verifyNotification({ headers, rawBody = '' }) {
    const timestamp = headers['xincheng-timestamp'];
    const received = Buffer.from(headers['xincheng-signature'] ?? '');
    const expected = Buffer.from(computeSignature(timestamp, NOTIFICATION_SUBJECT, rawBody));
    const isSigned = received.length === expected.length && timingSafeEqual(received, expected);
    const isRecent = Math.abs(getEpochSeconds() - Number(timestamp)) < MAX_CLOCK_DIFFERENCE_SECONDS;
    if (!isSigned || !isRecent) return null;
    const result = v.safeParse(notificationSchema, rawBody.toString());
    return result.success ? result.output : null;
  }

  return {
    createTopUpLink: (input) => sendRequest('/v1/top-up-links', input, linkSchema),
    issueGrants: (input) => sendRequest('/v1/grants', input, decisionsSchema),
    revokeGrant: (input) => sendRequest('/v1/grants/revoke', input, revocationSchema),
    createPaymentLink: (input) => sendRequest('/v1/payment-links', input, linkSchema),
    cancelPaymentLinks: (input) =>
      sendRequest('/v1/payment-links/cancel', input, cancellationSchema),
    listEvents: (input) => sendRequest('/v1/events/list', input, eventPageSchema),
    verifyNotification,
  };
}
