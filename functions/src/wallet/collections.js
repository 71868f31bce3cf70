import { db } from '../platform/firebase.js';

export const batches = db.collection('GrantBatch');
export const benefitMonths = db.collection('BenefitMonth');
export const employees = db.collection('Employee');
export const eventReceipts = db.collection('PartnerEvent');
export const grants = db.collection('BenefitGrant');
export const invites = db.collection('WalletInvite');
export const ledgerEntries = db.collection('LedgerEntry');
export const linkChanges = db.collection('WalletLinkChange');
export const reconciliationRecords = db.collection('ReconciliationRecord');
export const topUps = db.collection('TopUp');
export const wallets = db.collection('Wallet');
export const walletTxns = db.collection('WalletTxn');
