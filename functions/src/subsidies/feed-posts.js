import { feedPostSchema } from '@xincheng/domain';

import { assertAccess, requireAdviser } from '../platform/access.js';
import { parseInput } from '../platform/callable.js';
import {
  assertRecordExists,
  findRecord,
  getTimestamp,
  stampDocument,
} from '../platform/documents.js';

/** Any adviser may publish, edit or withdraw news. Guides belong to the content publisher. */
async function applyEdit({ transaction, userId, reference, edit }) {
  await requireAdviser(userId, transaction);
  const post = await findRecord(reference, transaction);
  assertAccess(post?.kind !== 'guide', userId, reference.path);
  if (edit.action === 'delete') {
    transaction.delete(reference);
    return;
  }

  const fields = parseInput(feedPostSchema, edit.patch);
  if (!post && edit.action === 'create') {
    transaction.create(reference, stampDocument({ ...fields, kind: 'news' }));
    return;
  }
  assertRecordExists(post, reference);
  transaction.update(reference, { ...fields, updatedAt: getTimestamp() });
}

export const feedPostRecordType = { collection: 'FeedPost', applyEdit };
