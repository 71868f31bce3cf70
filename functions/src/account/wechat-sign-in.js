import { randomUUID } from 'node:crypto';

import { AppError } from '@xincheng/domain';

import { findRecord, stampDocument } from '../platform/documents.js';
import { auth, db } from '../platform/firebase.js';
import { hashText } from '../platform/hash.js';

/** Binds the WeChat account behind `code` to `userId` unless it has an owner. Returns the owner. */
async function claimIdentity(wechatClient, code, userId) {
  const { openId } = await wechatClient.exchangeCode(code);
  const reference = db.doc(`WechatIdentity/${hashText(openId)}`);
  return db.runTransaction(async (transaction) => {
    const identity = await findRecord(reference, transaction);
    if (identity) return identity.ownerId;
    transaction.create(reference, stampDocument({ ownerId: userId }));
    return userId;
  });
}

export async function signInWithWechat({ wechatClient, code }) {
  const userId = await claimIdentity(wechatClient, code, randomUUID());
  return { customToken: await auth.createCustomToken(userId) };
}

export async function linkWechat({ wechatClient, code, userId }) {
  if ((await claimIdentity(wechatClient, code, userId)) !== userId) {
    throw new AppError('provider_in_use', 'The WeChat account is linked to another user');
  }
}
