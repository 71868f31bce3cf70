import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { RefusalError } from './accounts.js';
import { handleCashierRequest } from './cashier.js';
import { FAKE_PARTNER_CREDENTIALS } from './credentials.js';
import { computeSignature, createPartner } from './partner.js';

const MAX_CLOCK_DIFFERENCE_SECONDS = 5 * 60;

const toJsonResponse = (status, value) => ({
  status,
  headers: { 'Content-Type': 'application/json' },
  body: JSON.stringify(value ?? null),
});

function isRequestSigned({ headers, url }, body) {
  const timestamp = headers['xincheng-timestamp'];
  return (
    headers['xincheng-client-id'] === FAKE_PARTNER_CREDENTIALS.clientId &&
    headers['xincheng-signature'] === computeSignature({ timestamp, subject: url, body }) &&
    Math.abs(Date.now() / 1000 - Number(timestamp)) < MAX_CLOCK_DIFFERENCE_SECONDS
  );
}

/** Expo Go's return URL names this machine as the phone reaches it. */
function getCashierHost(returnUrl) {
  const { protocol, hostname } = new URL(returnUrl);
  return protocol === 'exp:' ? hostname : '127.0.0.1';
}

function createProtocolRoutes({ accounts, issueGrants }, getPort) {
  function createLink(input) {
    const origin = `http://${getCashierHost(input.returnUrl)}:${getPort()}`;
    return { url: `${origin}/cashier/${accounts.createLink(input)}` };
  }

  return {
    '/v1/top-up-links': createLink,
    '/v1/payment-links': createLink,
    '/v1/payment-links/cancel': ({ walletId }) => accounts.cancelPaymentLinks(walletId),
    '/v1/grants': issueGrants,
    '/v1/grants/revoke': ({ grantId }) => accounts.revokeGrant(grantId),
    '/v1/events/list': accounts.listEvents,
  };
}

/** The requests of control.js. */
function createControlRoutes(partner) {
  return {
    '/control/behavior': partner.setBehavior,
    '/control/reset-behavior': partner.resetBehavior,
    '/control/complete-link': partner.completeLink,
    '/control/refund-payment': partner.refundPayment,
    '/control/deliver-notification': partner.deliverNotification,
    '/control/inject-event': partner.injectEvent,
    '/control/balances': ({ companyId }) => partner.accounts.getCompanyBalances(companyId),
  };
}

/**
 * Starts a payment partner that speaks docs/partner-protocol.md and serves the cashier pages.
 * Returns `{ port, stop }`. Without `notificationUrl` it sends no notifications.
 */
export async function startFakePartner({ host = '127.0.0.1', port = 0, notificationUrl } = {}) {
  const partner = createPartner({ notificationUrl });
  const protocolRoutes = createProtocolRoutes(partner, () => server.address().port);
  const controlRoutes = createControlRoutes(partner);

  async function routeRequest(request) {
    const { method, url } = request;
    const body = await text(request);
    if (controlRoutes[url]) return toJsonResponse(200, await controlRoutes[url](JSON.parse(body)));
    if (!protocolRoutes[url]) return handleCashierRequest(partner, { method, url, body });

    if (!isRequestSigned(request, body)) return toJsonResponse(401, { error: 'Bad signature' });
    const input = JSON.parse(body);
    if (partner.isUnavailable(input)) return toJsonResponse(503, { error: 'Unavailable' });
    return toJsonResponse(200, await protocolRoutes[url](input));
  }

  const server = createServer(async (request, response) => {
    const { status, headers, body } = await routeRequest(request).catch((error) =>
      toJsonResponse(error instanceof RefusalError ? 409 : 500, { error: error.message }),
    );
    // On a busy machine, a kept-alive connection can time out just as the client reuses it.
    response.writeHead(status, { ...headers, Connection: 'close' }).end(body);
  });
  await once(server.listen(port, host), 'listening');

  async function stopServer() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  return { port: server.address().port, stop: stopServer };
}
