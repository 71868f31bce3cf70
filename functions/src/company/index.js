import { idSchema, joinCompanySchema } from '@xincheng/domain';
import * as v from 'valibot';

import { createAdminInvite, joinCompany } from './admin-invites.js';
import {
  leaveCompany,
  listAdminBlockers,
  listCompanyAdmins,
  removeCompanyAdmin,
} from './admins.js';
import { companyRecordType, createCompany } from './company.js';
import { defineCallable } from '../platform/callable.js';

export { consumeInviteAttempt, generateInviteCode, hashInviteCode } from './invite-codes.js';

const companyIdSchema = v.object({ companyId: idSchema });

export function createCompanyFeature() {
  return {
    recordTypes: [companyRecordType],
    functions: {
      // Its schema depends on the current day, so the handler applies it.
      createCompany: defineCallable({ schema: v.looseObject({}), handler: createCompany }),
      createAdminInvite: defineCallable({ schema: companyIdSchema, handler: createAdminInvite }),
      joinCompany: defineCallable({ schema: joinCompanySchema, handler: joinCompany }),
      listCompanyAdmins: defineCallable({ schema: companyIdSchema, handler: listCompanyAdmins }),
      removeCompanyAdmin: defineCallable({
        schema: v.object({ companyId: idSchema, adminId: idSchema }),
        handler: removeCompanyAdmin,
      }),
    },
    listDeletionBlockers: listAdminBlockers,
    deleteUserData: leaveCompany,
  };
}
