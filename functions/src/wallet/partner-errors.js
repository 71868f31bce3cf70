import { logError } from '../platform/callable.js';

/**
 * Awaits `work`, which calls the partner. Returns false when the partner gave no answer: the outcome
 * is then unknown, the stored state stays as it is, and recovery repeats the request.
 */
export async function tryPartnerRequest(work) {
  try {
    await work;
    return true;
  } catch (error) {
    if (error.code !== 'wallet_partner_unavailable') throw error;
    logError('The payment partner gave no answer', error);
    return false;
  }
}
