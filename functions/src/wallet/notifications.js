import { receiveEvent } from './events.js';
import { logError } from '../platform/callable.js';

const HTTP_NO_CONTENT = 204;
const HTTP_UNAUTHORIZED = 401;
const HTTP_SERVICE_UNAVAILABLE = 503;

/** Returns the HTTP status that answers a notification. 503 asks the partner to deliver it again. */
export async function handleNotification(context, { headers, rawBody }) {
  const event = context.paymentPartner.verifyNotification({ headers, rawBody });
  if (!event) return HTTP_UNAUTHORIZED;
  try {
    const status = await receiveEvent(context, event);
    const isStored = status === 'applied' || status === 'conflict';
    return isStored ? HTTP_NO_CONTENT : HTTP_SERVICE_UNAVAILABLE;
  } catch (error) {
    logError('A partner notification failed', error);
    return HTTP_SERVICE_UNAVAILABLE;
  }
}
