import {
  idSchema,
  orderIdSchema,
  partnerAnswersSchema,
  partnerIdentitySchema,
  scorePartnerAnswers,
} from '@xincheng/domain';
import * as v from 'valibot';

import { assertAccess, requireCompanyAdmin } from '../platform/access.js';
import { parseInput } from '../platform/callable.js';
import { findRecord, getRecord, getTimestamp, stampDocument } from '../platform/documents.js';

const createSchema = v.strictObject({
  companyId: idSchema,
  ...partnerIdentitySchema.entries,
  answers: partnerAnswersSchema,
});
const updateSchema = v.partial(
  v.strictObject({ answers: partnerAnswersSchema, orderId: orderIdSchema }),
);

function toScoreFields(answers) {
  const { score, level } = scorePartnerAnswers(answers);
  return { score, level };
}

async function createCheck({ transaction, userId, reference, edit }) {
  const fields = parseInput(createSchema, edit.patch);
  await requireCompanyAdmin(userId, fields.companyId, transaction);
  assertAccess(!(await findRecord(reference, transaction)), userId, reference.path);
  transaction.create(
    reference,
    stampDocument({ ...fields, ...toScoreFields(fields.answers), createdAt: edit.createdAt }),
  );
}

async function updateCheck({ transaction, userId, reference, edit }) {
  const check = await getRecord(reference, transaction);
  await requireCompanyAdmin(userId, check.companyId, transaction);
  const patch = parseInput(updateSchema, edit.patch);
  const scoreFields = toScoreFields(patch.answers ?? check.answers);
  transaction.update(reference, { ...patch, ...scoreFields, updatedAt: getTimestamp() });
}

async function deleteCheck({ transaction, userId, reference }) {
  const check = await findRecord(reference, transaction);
  if (!check) return;
  await requireCompanyAdmin(userId, check.companyId, transaction);
  transaction.delete(reference);
}

const HANDLERS_BY_ACTION = { create: createCheck, update: updateCheck, delete: deleteCheck };

/** A PartnerCheck belongs to its company and names no user, so an account deletion leaves it. */
export function createPartnersFeature() {
  const applyEdit = (request) => HANDLERS_BY_ACTION[request.edit.action](request);
  return { functions: {}, recordTypes: [{ collection: 'PartnerCheck', applyEdit }] };
}
