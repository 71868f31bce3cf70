import { AppError } from '@xincheng/domain';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TIMEOUT_MS = 10_000;
const STATES_BY_CODE = ['purchased', 'cancelled', 'pending'];
const TEST_PURCHASE_TYPE = 0;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

/**
 * Client of the Google Play Developer API, where a receipt is a purchase token. It signs in as the
 * functions' service account unless `apiOptions` (those of `androidpublisher`) give an `auth`.
 */
export function createPlayStoreClient({ packageName, apiOptions }) {
  let api;

  async function loadApi() {
    const { androidpublisher, auth } = await import('@googleapis/androidpublisher');
    return androidpublisher({
      version: 'v3',
      timeout: TIMEOUT_MS,
      ...apiOptions,
      auth: apiOptions?.auth ?? new auth.GoogleAuth({ scopes: [SCOPE] }),
    });
  }

  /**
   * A failure can be retried unless its status is in `refusalStatuses`. The library's errors quote
   * the request URL, which holds the token, so none is passed on.
   */
  async function requestPurchases(sendRequest, refusalStatuses = []) {
    api ??= await loadApi();
    try {
      return (await sendRequest(api.purchases)).data;
    } catch (error) {
      const message = `Google Play request failed with status ${error.status ?? error.code}`;
      if (refusalStatuses.includes(error.status)) {
        throw new AppError('purchase_invalid_receipt', message);
      }
      throw new AppError('purchase_store_unreachable', message);
    }
  }

  async function verifyReceipt({ productId, receipt: token }) {
    const purchase = await requestPurchases(
      ({ products }) => products.get({ packageName, productId, token }),
      UNKNOWN_TOKEN_STATUSES,
    );
    return {
      transactionId: token,
      productId: purchase.productId ?? productId,
      intentId: purchase.obfuscatedExternalAccountId,
      state: STATES_BY_CODE[purchase.purchaseState],
      revokedAt: null,
      isSandbox: purchase.purchaseType === TEST_PURCHASE_TYPE,
      isAcknowledged: purchase.acknowledgementState === 1 || purchase.consumptionState === 1,
    };
  }

  /** Google refunds a purchase that is not acknowledged in three days. Consuming acknowledges. */
  async function acknowledgeReceipt({ productId, receipt: token, isConsumable }) {
    const parameters = { packageName, productId, token };
    await requestPurchases(({ products }) =>
      isConsumable
        ? products.consume(parameters)
        : products.acknowledge({ ...parameters, requestBody: {} }),
    );
  }

  /** Returns the refunds of the last 30 days as `{ transactionId, revokedAt, decidedAt }`. */
  async function listRevocations() {
    const voidedPurchases = [];
    let pageToken;
    do {
      const page = await requestPurchases(({ voidedpurchases }) =>
        voidedpurchases.list({ packageName, token: pageToken }),
      );
      voidedPurchases.push(...(page.voidedPurchases ?? []));
      pageToken = page.tokenPagination?.nextPageToken;
    } while (pageToken);

    return voidedPurchases.map(({ purchaseToken, voidedTimeMillis }) => {
      const revokedAt = new Date(Number(voidedTimeMillis)).toISOString();
      return { transactionId: purchaseToken, revokedAt, decidedAt: revokedAt };
    });
  }

  return { verifyReceipt, acknowledgeReceipt, listRevocations };
}
