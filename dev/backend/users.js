import { randomUUID } from 'node:crypto';

import { AppError, FUNCTIONS_REGION, TERMS_VERSION } from '@xincheng/domain';

import { PROJECT_ID } from './ports.js';

export function getEmulatorPorts() {
  return JSON.parse(process.env.XINCHENG_PORTS);
}

export function getFunctionUrl(name) {
  const { functions } = getEmulatorPorts();
  return `http://127.0.0.1:${functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;
}

async function postJson(url, body, idToken) {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify(body),
  });
  return response.json();
}

async function callOverHttp(name, data, idToken) {
  const { result, error } = await postJson(getFunctionUrl(name), { data }, idToken);
  if (error) throw new AppError(error.details?.code, `${name}: ${error.message}`, error.details);
  return result;
}

/**
 * Completes a user's first launch through `call(name, input)`. Returns `{ id, call, edit }`, where
 * `edit({ collection, action, recordId, patch })` applies a queued edit and returns the record id.
 */
export async function initializeUser({ id, call, role = 'individual', profile }) {
  async function applyEdit({ recordId = randomUUID(), ...edit }) {
    const createdAt = new Date().toISOString();
    await call('applyEdit', {
      operationId: randomUUID(),
      authorId: id,
      recordId,
      createdAt,
      ...edit,
    });
    return recordId;
  }

  await call('createProfile', { role, termsVersion: TERMS_VERSION });
  if (profile) {
    await applyEdit({ collection: 'Profile', recordId: id, action: 'update', patch: profile });
  }
  return { id, call, edit: applyEdit };
}

/** Signs a user up on the running emulators. The app signs in as this user with `wechatCode`. */
export async function createUser({ wechatCode = randomUUID(), role, profile } = {}) {
  const { customToken } = await callOverHttp('signInWithWechat', { code: wechatCode });
  const authUrl = `http://127.0.0.1:${getEmulatorPorts().auth}/identitytoolkit.googleapis.com/v1`;
  const { idToken } = await postJson(`${authUrl}/accounts:signInWithCustomToken?key=demo`, {
    token: customToken,
    returnSecureToken: true,
  });
  const id = JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url')).sub;
  const call = (name, input = {}) => callOverHttp(name, input, idToken);
  return { ...(await initializeUser({ id, call, role, profile })), wechatCode };
}
