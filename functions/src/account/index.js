import { createTextSchema, daySchema, SELECTABLE_ROLES } from '@xincheng/domain';
import * as v from 'valibot';

import { deleteAccount, listDeletionBlockers } from './delete-account.js';
import { createProfile, defineProfileRecordType } from './profile.js';
import { linkWechat, signInWithWechat } from './wechat-sign-in.js';
import { defineCallable } from '../platform/callable.js';

const wechatCodeSchema = v.object({ code: createTextSchema(256) });

/** `features` are the other features, whose data a new account starts with and a deletion removes. */
export function createAccountFeature({ cipher, wechatClient, features }) {
  return {
    recordTypes: [defineProfileRecordType({ cipher })],
    functions: {
      signInWithWechat: defineCallable({
        isPublic: true,
        schema: wechatCodeSchema,
        handler: ({ input }) => signInWithWechat({ wechatClient, code: input.code }),
      }),
      linkWechat: defineCallable({
        schema: wechatCodeSchema,
        handler: ({ userId, input }) => linkWechat({ wechatClient, code: input.code, userId }),
      }),
      createProfile: defineCallable({
        schema: v.object({ role: v.picklist(SELECTABLE_ROLES), termsVersion: daySchema }),
        handler: (request) => createProfile({ ...request, features }),
      }),
      listDeletionBlockers: defineCallable({
        handler: ({ userId }) => listDeletionBlockers({ features, userId }),
      }),
      deleteAccount: defineCallable({
        timeoutSeconds: 300,
        handler: ({ userId }) => deleteAccount({ features, userId }),
      }),
    },
  };
}
