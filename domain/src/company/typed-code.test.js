import { extractInviteCode } from './typed-code.js';

test.each([
  [
    '李然，青禾科技邀请你开通福利钱包。输入邀请码 N9AS6-ABHR5 即可，2027年2月10日前有效。',
    'N9AS6-ABHR5',
  ],
  [
    'You are invited to be an admin of BLUE-TECH. Enter 74PK-JG94-4MBW by 18 Jan.',
    '74PK-JG94-4MBW',
  ],
])('finds the code in the invitation %s', (text, expectedCode) => {
  expect(extractInviteCode(text)).toBe(expectedCode);
});

test.each(['74PK-JG94-', '这是一条没有邀请码的消息，请向公司的管理员索取'])(
  'leaves %s unchanged',
  (text) => {
    expect(extractInviteCode(text)).toBe(text);
  },
);
