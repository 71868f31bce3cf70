import { screen, waitFor } from '@testing-library/react-native';
import { AppError } from '@xincheng/domain';

import { assignAdviser, sendMessage } from '../../../../test/support/advisers';
import {
  createPickedFile,
  createUser,
  launchApp,
  openRoute,
  press,
  setOnline,
  typeText,
} from '../../../../test/support/app';
import { readDocuments, writeDocuments } from '../../../../test/support/emulator-data';

let adviser;
let user;
let threadId;

beforeAll(async () => {
  adviser = await createUser();
});

beforeEach(async () => {
  user = await createUser();
  threadId = `user_${user.id}`;
  await assignAdviser(adviser, { userId: user.id });
});

async function openChat() {
  const services = await launchApp({ user });
  await openRoute('AdviserChat');
  await screen.findByRole('heading', { name: '专属顾问 林悦' });
  return services;
}

async function sendText(text) {
  await typeText('输入消息', text);
  await press('发送');
}

function failNextCall(services) {
  services.firebase.callFunction.mockRejectedValueOnce(new AppError('unreachable', 'No answer'));
}

/** Returns the set to which the path of every document that a query delivers is added. */
function recordReadPaths() {
  const firestore = jest.requireActual('@firebase/firestore');
  const { onSnapshot } = firestore;
  const readPaths = new Set();
  jest.spyOn(firestore, 'onSnapshot').mockImplementation((target, options, onNext, onError) => {
    function recordSnapshot(snapshot) {
      snapshot.docs?.forEach((document) => readPaths.add(document.ref.path));
      onNext(snapshot);
    }
    return onSnapshot(target, options, recordSnapshot, onError);
  });
  return readPaths;
}

async function expectStoredTexts(expectedTexts) {
  await screen.findByText(/^今天 /);
  const messages = await readDocuments(`Thread/${threadId}/Message`);
  expect(messages.map(({ text }) => text)).toEqual(expectedTexts);
}

test('an adviser’s message is counted in the navigation bar until it is read', async () => {
  await launchApp({ user });
  await sendMessage(adviser, threadId, { text: '材料已收到' });
  await press('消息，1 条未读', 'tab');
  await press('专属顾问 林悦，1 条未读');
  await screen.findByLabelText('输入消息');
  await press('返回');
  expect(await screen.findByRole('tab', { name: '消息' })).toBeOnTheScreen();
});

test('a thread without an adviser says that it waits', async () => {
  await writeDocuments({ [`Thread/${threadId}`]: { advisorId: null, advisorName: '' } });
  await launchApp({ user });
  await openRoute('AdviserChat');
  expect(await screen.findByText('正在为你安排顾问')).toBeOnTheScreen();
});

test('a message shows as sending until the server answers', async () => {
  const services = await openChat();
  let failCall;
  services.firebase.callFunction.mockReturnValueOnce(
    new Promise((resolve, reject) => (failCall = reject)),
  );
  await sendText('你好');
  expect(await screen.findByText('发送中…')).toBeOnTheScreen();
  failCall(new AppError('unreachable', 'No answer'));
  await screen.findByText('发送失败');
});

test('a failed message survives a restart and is sent once on retry', async () => {
  failNextCall(await openChat());
  await sendText('社保怎么转？');
  await screen.findByText('连不上服务器，请检查网络后重试。');
  await openChat();
  await press('重试');
  await expectStoredTexts(['社保怎么转？']);
});

test('a failed message can be taken back into the composer', async () => {
  failNextCall(await openChat());
  await sendText('写错了');
  await press('编辑');
  expect(screen.getByLabelText('输入消息')).toHaveDisplayValue('写错了');
});

test('an oversized attachment is refused and the typed message is kept', async () => {
  const services = await openChat();
  services.files.pickFiles.mockResolvedValue([
    createPickedFile('扫描件.pdf', Buffer.alloc(5_242_881)),
  ]);
  await typeText('输入消息', '请看附件');
  await press('添加附件');
  expect(await screen.findByText('文件超过 5 MB，请压缩或拆分后再试。')).toBeOnTheScreen();
  expect(screen.getByLabelText('输入消息')).toHaveDisplayValue('请看附件');
});

test('a sent attachment opens with its content', async () => {
  const services = await openChat();
  services.files.pickFiles.mockResolvedValue([
    createPickedFile('合同.pdf', Buffer.from('contract')),
  ]);
  await press('添加附件');
  await screen.findByText('合同.pdf');
  await press('发送');
  await press('打开 合同.pdf');
  await waitFor(() =>
    expect(services.files.shareFile).toHaveBeenCalledWith({
      name: '合同.pdf',
      base64: 'Y29udHJhY3Q=',
    }),
  );
});

test('nothing can be sent offline', async () => {
  await openChat();
  await typeText('输入消息', '在吗');
  await setOnline(false);
  expect(screen.getByRole('button', { name: '发送' })).toBeDisabled();
});

test('a thread of 5,000 messages opens with one page of reads', async () => {
  const collectionPath = `Thread/${threadId}/Message`;
  const entries = Array.from({ length: 5000 }, (_, index) => [
    `${collectionPath}/${index}`,
    {
      senderId: user.id,
      text: `第 ${index + 1} 条`,
      createdAt: new Date(index * 1000).toISOString(),
    },
  ]);
  while (entries.length > 0) await writeDocuments(Object.fromEntries(entries.splice(0, 500)));

  const readPaths = recordReadPaths();
  await openChat();
  await screen.findByText('第 5000 条');
  expect([...readPaths].filter((path) => path.startsWith(collectionPath))).toHaveLength(30);
});

describe('two images in a thread', () => {
  let services;

  beforeEach(async () => {
    const base64 = Buffer.from('image').toString('base64');
    await sendMessage(adviser, threadId, { attachment: { name: 'a.png', base64 } });
    await sendMessage(adviser, threadId, { attachment: { name: 'b.png', base64 } });
    services = await openChat();
    await screen.findByRole('button', { name: '打开 b.png' });
  });

  test('are not downloaded at the same time', async () => {
    services.firebase.callFunction.mockImplementation(() => new Promise(() => {}));
    await press('打开 a.png');
    await waitFor(() => expect(screen.getByRole('button', { name: '打开 b.png' })).toBeDisabled());
  });

  test('show a failure to share', async () => {
    services.files.shareFile.mockRejectedValue(new AppError('offline', 'Cannot share'));
    await press('打开 a.png');
    await press('保存或分享');
    expect(await screen.findByText('需要联网，请连接网络后重试。')).toBeOnTheScreen();
  });
});
