import { getLegalReplyId } from '@xincheng/domain';
import { useEffect } from 'react';

import { useAnnouncement } from '../../components/use-announcement';
import { useSession } from '../../data/SessionProvider';
import { useRecords } from '../../data/use-records';
import { useAiMutation } from '../ai';

/** Returns `records` with the question and the reply of the last call, newest first. */
function overlayExchange(records, { questionId, question }, response) {
  const replyFields = response
    ? { status: response.status, ...response.result }
    : { status: 'pending' };
  const reply = { id: getLegalReplyId(questionId), role: 'assistant', questionId, ...replyFields };
  if (records.some(({ id }) => id === reply.id)) {
    return records.map((record) => (record.id === reply.id ? reply : record));
  }
  return [reply, { id: questionId, role: 'user', text: question }, ...records];
}

/**
 * Returns `{ list, ask }`: a thread's messages and the `aiLegal` mutation, which takes
 * `mutationOptions`. A question shows in the list from the moment it is sent.
 */
export function useLegalThread(threadId, mutationOptions) {
  const { userId } = useSession();
  const list = useRecords({
    collection: `LegalThread/${threadId}/LegalMessage`,
    filters: [['ownerId', '==', userId]],
    orderBy: ['createdAt', 'desc'],
    withEncryptedFields: true,
  });
  const ask = useAiMutation('aiLegal', mutationOptions);
  const { variables: request, data: response, reset: resetAsk } = ask;
  useAnnouncement(response?.status === 'ok' && response.result.text);

  const isStored = list.records.some(
    ({ questionId, status }) =>
      response && questionId === request.questionId && status === response.status,
  );
  useEffect(() => {
    if (isStored) resetAsk();
  }, [isStored, resetAsk]);

  const isOverlaid = request?.threadId === threadId && !ask.isError;
  const records = isOverlaid ? overlayExchange(list.records, request, response) : list.records;
  return { list: { ...list, records }, ask };
}
