import { personalityAnswersSchema, scorePersonalityTest } from '@xincheng/domain';

import { assertAccess } from '../platform/access.js';
import { parseInput } from '../platform/callable.js';
import { findRecord, getRecord, stampDocument } from '../platform/documents.js';
import { db } from '../platform/firebase.js';
import { defineOwnedRecordType } from '../platform/owned-record-type.js';

/** Scores a queued edit's answers and stores the result. The answers themselves are not kept. */
async function createTestResult({ transaction, userId, reference, edit }) {
  const { testId, answers } = parseInput(personalityAnswersSchema, edit.patch);
  const storedResult = await findRecord(reference, transaction);
  assertAccess(!storedResult, userId, `a second create of ${reference.path}`);
  const test = await getRecord(db.doc(`PersonalityTest/${testId}`));
  const result = { ...scorePersonalityTest(test, answers), testId, ownerId: userId };
  transaction.create(reference, stampDocument({ ...result, createdAt: edit.createdAt }));
}

export function createPersonalityFeature({ cipher }) {
  const recordType = defineOwnedRecordType({ cipher, collection: 'TestResult' });
  const applyEdit = (request) =>
    request.edit.action === 'create' ? createTestResult(request) : recordType.applyEdit(request);
  return { functions: {}, recordTypes: [{ ...recordType, applyEdit }] };
}
