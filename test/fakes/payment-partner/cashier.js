import { parseYuan } from '@xincheng/domain';

import { RefusalError } from './accounts.js';
import { renderConsolePage, renderLinkPage, renderMessagePage } from './cashier-pages.js';
import { GLOBAL_SCOPE_ID } from './partner.js';

const CONSOLE_PAYMENT_COUNT = 20;

const toPage = (markup, status = 200) => ({
  status,
  headers: { 'Content-Type': 'text/html; charset=utf-8', 'Cache-Control': 'no-store' },
  body: String(markup),
});
const toRedirect = (location) => ({ status: 303, headers: { Location: location } });

/** Runs `action`. When the partner refuses it, `showError(message)` answers instead. */
async function catchRefusal(action, showError) {
  try {
    return await action();
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    return showError(error.message);
  }
}

function handleLinkRequest(partner, token, form) {
  const link = partner.accounts.requireOpenLink(token);
  const showPage = (error) => {
    const balanceFen = link.walletId && partner.accounts.getBalanceFen(link.walletId);
    const cancelUrl = partner.getReturnUrl(token, 'cancelled');
    return toPage(renderLinkPage({ link, balanceFen, cancelUrl, form, error }));
  };
  if (!form) return showPage();

  const payment = link.walletId && { merchant: form.merchant, amountFen: parseYuan(form.amount) };
  return catchRefusal(
    async () => toRedirect((await partner.completeLink({ token, ...payment })).returnUrl),
    showPage,
  );
}

function handleConsoleRequest(partner, form) {
  const showPage = (error) => {
    const payments = partner.accounts
      .listPayments()
      .toSorted((first, second) => second.occurredAt.localeCompare(first.occurredAt))
      .slice(0, CONSOLE_PAYMENT_COUNT)
      .map((payment) => ({
        ...payment,
        refundableFen: partner.accounts.getRefundableFen(payment.transactionId),
      }));
    return toPage(renderConsolePage({ payments, grantMode: partner.getBehavior().grants, error }));
  };
  if (!form) return showPage();

  return catchRefusal(async () => {
    const { grants, transactionId, amount } = form;
    if (grants) partner.setBehavior({ scopeId: GLOBAL_SCOPE_ID, grants });
    else await partner.refundPayment({ transactionId, amountFen: parseYuan(amount) });
    return toRedirect('/');
  }, showPage);
}

/** Serves `/cashier/<token>` (top-up and payment) and `/` (merchant refunds and grant behavior). */
export function handleCashierRequest(partner, { method, url, body }) {
  const form = method === 'POST' ? Object.fromEntries(new URLSearchParams(body)) : null;
  if (url === '/') return handleConsoleRequest(partner, form);
  return catchRefusal(
    () => handleLinkRequest(partner, url.split('/').at(-1), form),
    (message) => toPage(renderMessagePage(message), 404),
  );
}
