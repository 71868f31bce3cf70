import { randomUUID } from 'node:crypto';

import { sumBy, toChinaDay } from '@xincheng/domain';

const EVENT_PAGE_SIZE = 200;

/** A request that the partner refuses. `message` is shown on the cashier page. */
export class RefusalError extends Error {}

function refuseUnless(isAllowed, message) {
  if (!isAllowed) throw new RefusalError(message);
}

/** Splits `amountFen` over `[{ grantId, amountFen }]` capacities, in their order. */
function allocateAmount(amountFen, capacities) {
  let remainingFen = amountFen;
  const allocations = capacities.map(({ grantId, amountFen: capacityFen }) => {
    const partFen = Math.min(remainingFen, capacityFen);
    remainingFen -= partFen;
    return { grantId, amountFen: partFen };
  });
  return allocations.filter((allocation) => allocation.amountFen > 0);
}

/** The fake partner's own records: quotas, links and events. It shares no state with the server. */
export function createAccounts() {
  const decisions = new Map();
  const quotas = new Map();
  const wallets = new Map();
  const links = new Map();
  const refundableByPaymentId = new Map();
  const events = [];

  function getWallet(walletId, companyId) {
    if (!wallets.has(walletId)) wallets.set(walletId, { quotas: [], sequence: 0 });
    const wallet = wallets.get(walletId);
    wallet.companyId ??= companyId;
    return wallet;
  }

  function listCapacities(walletId) {
    return getWallet(walletId)
      .quotas.filter((quota) => !quota.revocation)
      .map((quota) => ({ grantId: quota.grantId, amountFen: quota.amountFen - quota.spentFen }));
  }

  const getBalanceFen = (walletId) => sumBy(listCapacities(walletId), (part) => part.amountFen);
  const getRefundableFen = (paymentId) =>
    sumBy(refundableByPaymentId.get(paymentId) ?? [], (part) => part.amountFen);
  const findEvent = (id) => events.find((event) => event.transactionId === id);

  function appendEvent({ occurredAt = new Date().toISOString(), ...fields }) {
    const position = events.length + 1;
    const randomDigits = String(parseInt(randomUUID().slice(0, 8), 16)).padStart(10, '0');
    const transactionId = `${toChinaDay(occurredAt).replaceAll('-', '')}${randomDigits}`;
    const event = { transactionId, position, occurredAt, ...fields };
    if (event.walletId) {
      const wallet = getWallet(event.walletId, event.companyId);
      wallet.sequence += 1;
      Object.assign(event, { companyId: wallet.companyId, sequence: wallet.sequence });
    }
    events.push(event);
    return event;
  }

  /** Returns the first decision on the grant. Without one, `decision` is made, if there is one. */
  function decideGrant(companyId, { grantId, walletId, amountFen }, decision) {
    if (!decisions.has(grantId) && decision) {
      decisions.set(grantId, { grantId, ...decision });
      if (decision.status === 'confirmed') {
        quotas.set(grantId, { grantId, walletId, amountFen, spentFen: 0, revocation: null });
        getWallet(walletId, companyId).quotas.push(quotas.get(grantId));
      }
    }
    return decisions.get(grantId);
  }

  function revokeGrant(grantId) {
    const quota = quotas.get(grantId);
    if (!quota || quota.spentFen > 0) return { status: 'refused' };
    const { walletId, amountFen } = quota;
    quota.revocation ??= appendEvent({ type: 'grant_revocation', walletId, grantId, amountFen });
    return { status: 'revoked', event: quota.revocation };
  }

  /** Returns the link's token. A top-up has one link, however often it is requested. */
  function createLink(fields) {
    const { topUpId } = fields;
    const storedLink = topUpId && [...links.values()].find((link) => link.topUpId === topUpId);
    const token = storedLink?.token ?? randomUUID();
    links.set(token, { isOpen: true, ...storedLink, ...fields, token });
    return token;
  }

  function cancelPaymentLinks(walletId) {
    for (const link of links.values()) {
      if (link.walletId === walletId) link.isOpen = false;
    }
    const isPayment = (event) => event.type === 'payment' && event.walletId === walletId;
    return { hasSpending: events.some(isPayment) };
  }

  function spendFromWallet({ walletId, handoffId, category }, { amountFen, merchant, occurredAt }) {
    refuseUnless(Number.isInteger(amountFen) && amountFen > 0, '请输入正确的金额');
    refuseUnless(amountFen <= getBalanceFen(walletId), '福利余额不足');
    const allocations = allocateAmount(amountFen, listCapacities(walletId));
    for (const part of allocations) quotas.get(part.grantId).spentFen += part.amountFen;
    const details = { handoffId, category, merchant, allocations, occurredAt };
    const event = appendEvent({ type: 'payment', walletId, amountFen, ...details });
    refundableByPaymentId.set(
      event.transactionId,
      allocations.map((part) => ({ ...part })),
    );
    return event;
  }

  function receiveTopUp(link, { amountFen = link.amountFen, occurredAt }) {
    const { companyId, topUpId } = link;
    const event = appendEvent({ type: 'top_up', companyId, topUpId, amountFen, occurredAt });
    link.receivedFen = amountFen;
    event.reference = `CZ${event.transactionId}`;
    return event;
  }

  function requireOpenLink(token, now = new Date().toISOString()) {
    const link = links.get(token);
    refuseUnless(link?.isOpen && link.expiresAt > now, '链接已使用或已失效，请回到薪程重新发起');
    return link;
  }

  /** Pays a top-up or payment link, once. Returns the event. */
  function completeLink(token, payment) {
    const link = requireOpenLink(token, payment.occurredAt);
    const event = link.topUpId ? receiveTopUp(link, payment) : spendFromWallet(link, payment);
    link.isOpen = false;
    return event;
  }

  function refundPayment({ transactionId, amountFen, occurredAt }) {
    refuseUnless(Number.isInteger(amountFen) && amountFen > 0, '请输入正确的金额');
    refuseUnless(amountFen <= getRefundableFen(transactionId), '退款不能超过这笔付款的可退金额');
    const refundable = refundableByPaymentId.get(transactionId);
    const allocations = allocateAmount(amountFen, refundable);
    for (const { grantId, amountFen: partFen } of allocations) {
      quotas.get(grantId).spentFen -= partFen;
      refundable.find((part) => part.grantId === grantId).amountFen -= partFen;
    }
    const { walletId } = findEvent(transactionId);
    const details = { paymentTransactionId: transactionId, allocations, occurredAt };
    return appendEvent({ type: 'merchant_refund', walletId, amountFen, ...details });
  }

  function listEvents({ walletId, afterSequence, topUpId, afterPosition }) {
    const matchingEvents = events.filter((event) => {
      if (walletId) return event.walletId === walletId && event.sequence > afterSequence;
      return topUpId ? event.topUpId === topUpId : event.position > afterPosition;
    });
    return {
      events: matchingEvents.slice(0, EVENT_PAGE_SIZE),
      hasMore: matchingEvents.length > EVENT_PAGE_SIZE,
    };
  }

  /** Returns what the company has paid in, and the balance of each of its wallets that has one. */
  function getCompanyBalances(companyId) {
    const topUpLinks = [...links.values()].filter((link) => link.companyId === companyId);
    const balances = [...wallets]
      .filter(([, wallet]) => wallet.companyId === companyId)
      .map(([walletId]) => [walletId, getBalanceFen(walletId)]);
    return {
      topUpFen: sumBy(topUpLinks, (link) => link.receivedFen ?? 0),
      balanceFenByWalletId: Object.fromEntries(balances.filter(([, balanceFen]) => balanceFen > 0)),
    };
  }

  return {
    appendEvent,
    cancelPaymentLinks,
    completeLink,
    createLink,
    decideGrant,
    findEvent,
    getBalanceFen,
    getCompanyBalances,
    getRefundableFen,
    listEvents,
    refundPayment,
    requireOpenLink,
    revokeGrant,
    findLink: (token) => links.get(token),
    findGrantWalletId: (grantId) => quotas.get(grantId)?.walletId,
    findWalletCompanyId: (walletId) => wallets.get(walletId)?.companyId,
    listPayments: () => events.filter((event) => event.type === 'payment'),
  };
}
