import { randomUUID } from 'node:crypto';

import { AppError } from '@xincheng/domain';

import { retryClosedTransactions } from './transaction-retry.js';
import { initializeUser } from './users.js';
import { createFunctions } from '../../functions/src/create-functions.js';
import { auth } from '../../functions/src/platform/firebase.js';
import { createFakeDependencies } from '../../test/fakes/server-dependencies.js';

retryClosedTransactions();

const copyAsJson = (value) => JSON.parse(JSON.stringify(value));

/**
 * Runs the functions in this process against the Auth and Firestore emulators, with no cold starts.
 * `overrides` replace fake dependencies. Its users have the interface of `createUser`'s.
 */
export function createServer(overrides) {
  const dependencies = { ...createFakeDependencies(), ...overrides };
  const functions = createFunctions(dependencies);

  /** Calls the callable `name` as `userId`, or signed out when that is null. */
  async function callAs(userId, name, input = {}) {
    try {
      const request = { data: copyAsJson(input), auth: userId ? { uid: userId } : undefined };
      return copyAsJson(await functions[name].run(request));
    } catch (error) {
      if (!error.details) throw error;
      throw new AppError(error.details.code, `${name}: ${error.message}`, error.details);
    }
  }

  async function createUser({ wechatCode = randomUUID(), role, profile } = {}) {
    const { customToken } = await callAs(null, 'signInWithWechat', { code: wechatCode });
    const { uid: id } = JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url'));
    await auth.createUser({ uid: id });
    const call = (name, input) => callAs(id, name, input);
    return { ...(await initializeUser({ id, call, role, profile })), wechatCode };
  }

  return { ...dependencies, functions, callAs, createUser };
}
