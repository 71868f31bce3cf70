import { once } from 'node:events';

import { LlmError } from '../../functions/src/clients/llm-client.js';
import { db } from '../../functions/src/platform/firebase.js';

const MARKERS = { zh: '【测试模型】', en: '[Test model] ' };
const BEHAVIOR_TAG_PATTERN = /#fake-(timeout|hang|refuse|garbage)/;

const FAILURES = {
  timeout() {
    throw new LlmError('timeout', 'The fake model timed out');
  },
  async hang(signal) {
    if (!signal.aborted) await once(signal, 'abort');
    return FAILURES.timeout();
  },
  refuse() {
    throw new LlmError('refused', 'The fake model refused');
  },
  garbage: () => 'Sure! Here is the {json you asked for',
};

/**
 * Answers a task with `createReply({ input, context, language, marker })` of
 * `llm-responders/<task name>.js`. A user's document in `FakeLlm` overrides that, in every process
 * on the emulators, and so does a tag such as `#fake-timeout` in the input.
 */
export function createFakeLlmClient() {
  const lastRequestsByUserId = new Map();
  const getReference = (userId) => db.doc(`FakeLlm/${userId}`);

  async function completeJson({ taskName, messages, userId, signal }) {
    const { content } = messages.at(-1);
    const request = JSON.parse(content);
    lastRequestsByUserId.set(userId, request);

    const { behavior, reply } = (await getReference(userId).get()).data() ?? {};
    const failure = FAILURES[BEHAVIOR_TAG_PATTERN.exec(content)?.[1] ?? behavior];
    if (failure) return failure(signal);
    if (behavior === 'reply') return reply;
    const { createReply } = await import(`./llm-responders/${taskName}.js`);
    return JSON.stringify(createReply({ ...request, marker: MARKERS[request.language] }));
  }

  return {
    completeJson,
    /** `behavior` is `answer`, `timeout` (at once), `hang` (until the deadline), `refuse` or `garbage`. */
    setBehavior: (userId, behavior) => getReference(userId).set({ behavior }),
    /** Makes the JSON value `reply` the answer to each of the user's calls. */
    setReply: (userId, reply) =>
      getReference(userId).set({ behavior: 'reply', reply: JSON.stringify(reply) }),
    /** Returns `{ input, context, language }` of the user's last call in this process. */
    getLastRequest: (userId) => lastRequestsByUserId.get(userId),
  };
}
