import { once } from 'node:events';
import { createServer } from 'node:http';

import { createWechatClient } from './wechat-client.js';

const BODIES_BY_CODE = {
  valid: '{"openid":"open-1"}',
  used: '{"errcode":40163}',
  busy: '{"errcode":-1}',
  gateway: '<html>Bad gateway</html>',
};

const server = createServer((request, response) => {
  const { searchParams } = new URL(request.url, 'http://host');
  const hasCredentials =
    searchParams.get('appid') === 'app' && searchParams.get('secret') === 'secret';
  response.end(hasCredentials ? BODIES_BY_CODE[searchParams.get('code')] : '{"errcode":40125}');
});
let client;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  client = createWechatClient({
    appId: 'app',
    appSecret: 'secret',
    baseUrl: `http://127.0.0.1:${server.address().port}`,
  });
});
afterAll(() => server.close());

test('a valid code gives the open id', async () => {
  expect(await client.exchangeCode('valid')).toEqual({ openId: 'open-1' });
});

test.each([
  ['used', 'sign_in_refused'],
  ['busy', 'sign_in_unreachable'],
  ['gateway', 'sign_in_unreachable'],
])('the answer "%s" is %s', async (code, expectedCode) => {
  await expect(client.exchangeCode(code)).rejects.toMatchObject({ code: expectedCode });
});
