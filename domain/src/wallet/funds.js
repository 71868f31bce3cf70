import { isCurrentEmployee } from '../employees/index.js';

/** Returns what a company can still grant or withdraw. */
export function getAvailableFen({ fundedFen, reservedFen, grantedFen }) {
  return fundedFen - reservedFen - grantedFen;
}

/** True when an admin may ask for a refund of `grant`. The partner has the final decision. */
export function isGrantRefundable(grant) {
  return grant.status === 'sent' && grant.spentFen === 0;
}

/** True when `employee` may receive a new grant. */
export function canReceiveGrant(employee) {
  return isCurrentEmployee(employee);
}
