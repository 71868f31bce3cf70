import { setTimeout as delay } from 'node:timers/promises';

import { hashText } from '../platform/hash.js';

const MAX_OUTPUT_TOKEN_COUNT = 8000;
const MAX_BLANK_REPLY_COUNT = 2;
const MODERATION_PATTERN = /content exists risk|data_?inspection_?failed/i;
const CONFIGURATION_STATUSES = [401, 402, 403, 404];

/** A model call without a usable reply. `code` is `timeout`, `refused`, `failed` or `unavailable`. */
export class LlmError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'LlmError';
    this.code = code;
  }
}

/** Returns the LlmError for a request that is not worth repeating, or null. */
function toPermanentError({ status, code, message }) {
  if (status === undefined || status === 429 || status >= 500) return null;
  const description = `The model provider answered status ${status}, code ${code}`;
  if (MODERATION_PATTERN.test(`${code} ${message}`)) return new LlmError('refused', description);
  const needsOperator = CONFIGURATION_STATUSES.includes(status) || code === 'Arrearage';
  return new LlmError(needsOperator ? 'unavailable' : 'failed', description);
}

/** Returns the text of `choice`, or null when the provider was overloaded. */
function readContent(choice) {
  const finishReason = choice?.finish_reason;
  if (finishReason === 'insufficient_system_resource') return null;
  if (finishReason === 'content_filter' || choice?.message?.refusal) {
    throw new LlmError('refused', `The model refused, finish_reason ${finishReason}`);
  }
  if (finishReason !== 'stop') {
    throw new LlmError('failed', `The model ended with finish_reason ${finishReason}`);
  }
  return choice.message?.content?.trim() ?? '';
}

/**
 * Client of an OpenAI-compatible chat completions API. `completeJson({ messages, userId, signal })`
 * resolves to the reply's text. It repeats an overloaded or rate-limited request with exponential
 * backoff until `signal` aborts, and rejects with an LlmError, whose code is `unavailable` when
 * the operator must fix the key, the model or the balance.
 */
export function createLlmClient({ baseUrl, apiKey, model, retryDelayMs = 500 }) {
  let openAi;

  async function requestContent({ messages, userId, signal }) {
    const { OpenAI } = await import('openai');
    openAi ??= new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0, logLevel: 'off' });
    const body = {
      model,
      messages,
      response_format: { type: 'json_object' },
      max_tokens: MAX_OUTPUT_TOKEN_COUNT,
      // A pseudonym, by which the provider attributes abuse to one user instead of the API key.
      user: hashText(userId),
    };
    let completion;
    try {
      completion = await openAi.chat.completions.create(body, { signal });
    } catch (error) {
      const permanentError = toPermanentError(error);
      if (permanentError) throw permanentError;
      return null;
    }
    return readContent(completion?.choices?.[0]);
  }

  async function completeJson(request) {
    const { signal } = request;
    let blankReplyCount = 0;
    for (let attemptIndex = 0; !signal.aborted; attemptIndex += 1) {
      const content = await requestContent(request);
      if (content) return content;
      if (content === '') blankReplyCount += 1;
      if (blankReplyCount === MAX_BLANK_REPLY_COUNT) {
        throw new LlmError('failed', `The model gave ${blankReplyCount} blank replies`);
      }
      // An abort rejects the delay and ends the loop.
      await delay(retryDelayMs * 2 ** attemptIndex, null, { signal }).catch(() => {});
    }
    throw new LlmError('timeout', 'The signal aborted before the model replied');
  }

  return { completeJson };
}
