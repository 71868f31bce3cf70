import { signInWithCustomToken } from 'firebase/auth';
import { collection, getDocsFromServer, limit, query, where } from 'firebase/firestore';

/** `wechatSdk` is `{ isAvailable(), requestCode() }`. The server verifies the code. */
export function createWechatProvider({ auth, db, callFunction }, wechatSdk) {
  async function isLinked() {
    const ownerFilter = where('ownerId', '==', auth.currentUser.uid);
    const identities = query(collection(db, 'WechatIdentity'), ownerFilter, limit(1));
    return !(await getDocsFromServer(identities)).empty;
  }

  async function signIn() {
    const code = await wechatSdk.requestCode();
    const { customToken } = await callFunction('signInWithWechat', { code });
    await signInWithCustomToken(auth, customToken);
  }

  return {
    id: 'wechat',
    isAvailable: wechatSdk.isAvailable,
    isLinked,
    signIn,
    link: async () => callFunction('linkWechat', { code: await wechatSdk.requestCode() }),
  };
}
