export const GRANT_STATUSES = ['pending', 'sent', 'failed', 'refunded'];

export const GRANT_OCCASIONS = [
  'festival',
  'birthday',
  'meal',
  'transport',
  'recognition',
  'care',
  'other',
];

/** Why the partner rejected a grant. A reason that this list lacks is stored as `other`. */
export const GRANT_FAILURE_REASONS = [
  'account_unverified',
  'account_frozen',
  'limit_exceeded',
  'other',
];

export const ONLINE_PAYMENT_CATEGORIES = [
  'food_delivery',
  'rides',
  'shopping',
  'cinema',
  'local_services',
];

export const PAYMENT_CATEGORIES = ['in_store', ...ONLINE_PAYMENT_CATEGORIES];

/** The tab of the wallet's feed that lists each kind of WalletTxn. */
export const WALLET_TXN_GROUP_BY_KIND = {
  grant: 'benefit',
  grant_refund: 'benefit',
  payment: 'spending',
  merchant_refund: 'spending',
};

export const GRANT_NOTE_LENGTH = 40;
export const DUPLICATE_GRANT_WINDOW_HOURS = 24;
export const WALLET_INVITE_VALID_DAYS = 30;
