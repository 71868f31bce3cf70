import { once } from 'node:events';
import { createServer } from 'node:http';

import { createLlmClient } from './llm-client.js';

const MESSAGES = [{ role: 'user', content: 'Reply in json' }];

let replies;
let requests;
let client;

const httpServer = createServer(async (request, response) => {
  const body = JSON.parse(Buffer.concat(await request.toArray()));
  requests.push({ url: request.url, authorization: request.headers.authorization, body });
  const sendReply = replies.length > 1 ? replies.shift() : replies[0];
  sendReply(response);
});

const createJsonReply = (status, body) => (response) =>
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
const createCompletion = (content, finishReason = 'stop') =>
  createJsonReply(200, { choices: [{ message: { content }, finish_reason: finishReason }] });
const createFailure = (status, code, message = 'Request failed') =>
  createJsonReply(status, { error: { code, message } });

function sendBlankLines(response) {
  response.writeHead(200, { 'Content-Type': 'application/json' });
  const timer = setInterval(() => response.write('\n'), 20);
  response.on('close', () => clearInterval(timer));
}

function completeWith(nextReplies, timeoutMs = 30_000) {
  replies = nextReplies;
  requests = [];
  const signal = AbortSignal.timeout(timeoutMs);
  return client.completeJson({ messages: MESSAGES, userId: 'abc', signal });
}

beforeAll(async () => {
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${httpServer.address().port}/compatible-mode/v1`;
  client = createLlmClient({ baseUrl, apiKey: 'test-key', model: 'test-model', retryDelayMs: 1 });
});

afterAll(() => {
  httpServer.closeAllConnections();
  httpServer.close();
});

test('resolves to the content of the reply', async () => {
  expect(await completeWith([createCompletion('{"a":1}')])).toBe('{"a":1}');
});

test('requests JSON mode from the configured model, with a pseudonym for the user', async () => {
  await completeWith([createCompletion('{}')]);
  expect(requests).toMatchObject([
    {
      url: '/compatible-mode/v1/chat/completions',
      authorization: 'Bearer test-key',
      body: {
        model: 'test-model',
        messages: MESSAGES,
        response_format: { type: 'json_object' },
        user: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
      },
    },
  ]);
});

test.each([
  [
    'DeepSeek moderation',
    'refused',
    createFailure(400, 'invalid_request_error', 'Content Exists Risk'),
  ],
  ['Qwen moderation', 'refused', createFailure(400, 'DataInspectionFailed')],
  ['Qwen moderation in snake case', 'refused', createFailure(400, 'data_inspection_failed')],
  ['a content filter', 'refused', createCompletion('', 'content_filter')],
  ['a truncated reply', 'failed', createCompletion('{"a":', 'length')],
  ['a tool call', 'failed', createCompletion(null, 'tool_calls')],
  ['a reply without choices', 'failed', createJsonReply(200, {})],
  ['status 400', 'failed', createFailure(400, 'invalid_request_error')],
  ['status 422', 'failed', createFailure(422, 'invalid_request_error')],
  ['a wrong key', 'unavailable', createFailure(401, 'invalid_api_key')],
  ['an empty DeepSeek balance', 'unavailable', createFailure(402, 'invalid_request_error')],
  ['Qwen arrears', 'unavailable', createFailure(400, 'Arrearage')],
])('reports %s as %s without a retry', async (name, code, reply) => {
  await expect(completeWith([reply])).rejects.toMatchObject({ code });
  expect(requests).toHaveLength(1);
});

test.each([
  ['status 500', createFailure(500)],
  ['status 503', createFailure(503)],
  ['insufficient_system_resource', createCompletion('', 'insufficient_system_resource')],
  ['limit_requests', createFailure(429, 'limit_requests')],
  ['limit_burst_rate', createFailure(429, 'limit_burst_rate')],
  ['insufficient_quota', createFailure(429, 'insufficient_quota')],
  ['a blank reply', createCompletion('   ')],
  ['a dropped connection', (response) => response.destroy()],
])('retries after %s', async (name, reply) => {
  expect(await completeWith([reply, createCompletion('{}')])).toBe('{}');
});

test('fails after a second blank reply', async () => {
  await expect(completeWith([createCompletion(' ')])).rejects.toMatchObject({ code: 'failed' });
  expect(requests).toHaveLength(2);
});

test.each([
  ['stays overloaded', createFailure(503)],
  ['never answers', () => {}],
  ['keeps the body open with blank lines', sendBlankLines],
])('times out when the provider %s', async (name, reply) => {
  await expect(completeWith([reply], 300)).rejects.toMatchObject({ code: 'timeout' });
});
