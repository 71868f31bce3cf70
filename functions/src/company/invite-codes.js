import { randomInt } from 'node:crypto';

import { LIMITS } from '@xincheng/domain';

import { getTimestamp } from '../platform/documents.js';
import { hashText } from '../platform/hash.js';
import { consumeQuota } from '../platform/quota.js';

// Without the look-alikes 0, O, 1, I and L.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateInviteCode(length) {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function hashInviteCode(code) {
  return hashText(code);
}

/** Counts an attempt in the hourly quota `name`. Resolves to false once the user has none left. */
export function consumeInviteAttempt(name, userId, timestamp = getTimestamp()) {
  const period = timestamp.slice(0, 'YYYY-MM-DDTHH'.length);
  return consumeQuota({ name, ownerId: userId, period, limit: LIMITS.inviteHourlyAttemptCount });
}
