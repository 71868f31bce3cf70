import { getOrderThreadId, getUserThreadId } from '@xincheng/domain';

import { grantAdviserRole } from '../../../functions/src/advisers/index.js';
import { placeOrder, sendMessage } from '../../../test/support/advisers.js';

function createTextFile(name, text) {
  return { name, base64: Buffer.from(text).toString('base64') };
}

/** Runs `steps`, each `[user, text]` or `[user, { action, … }]`, in a thread and its order. */
async function runConversation({ threadId, orderId }, steps) {
  for (const [user, step] of steps) {
    if (step.action) await user.call('updateOrder', { ...step, orderId });
    else await sendMessage(user, threadId, typeof step === 'string' ? { text: step } : step);
    await user.call('markThreadRead', { threadId });
  }
}

async function seedOrder(client, request, steps = []) {
  const orderId = await placeOrder(client, request);
  await runConversation({ threadId: getOrderThreadId(orderId), orderId }, steps);
  return orderId;
}

async function seedEmployee({ employee, adviser }) {
  await runConversation({ threadId: getUserThreadId(employee.id) }, [
    [employee, '你好，我之前在天津交过三年社保，需要转到北京吗？'],
    [
      adviser,
      '缴费年限会累计计算，不转也不会丢，退休前归集就可以。想现在办的话，我可以帮你提交转移申请。',
    ],
    [employee, '那就现在办吧，省得以后忘了。'],
    [adviser, '好的，在「代办服务」里选个人社保公积金代办就行。'],
  ]);
  await employee.call('markThreadRead', { threadId: getUserThreadId(employee.id) });
  const record = createTextFile(
    '天津参保记录.txt',
    '演示文件：2009 年 7 月至 2012 年 6 月在天津参保。',
  );
  const identity = createTextFile('身份证.txt', '演示文件，不含证件信息。');
  return seedOrder(
    employee,
    { serviceId: 'personal-insurance', answers: { request: '养老保险从天津转入北京' } },
    [
      [employee, { attachment: identity, materialId: 'identity' }],
      [employee, { action: 'report_transfer' }],
      [adviser, { action: 'confirm_transfer' }],
      [employee, { text: '这是天津的参保记录。', attachment: record, materialId: 'record' }],
      [adviser, { action: 'start' }],
      [adviser, '材料已收到，预计周三办好'],
    ],
  );
}

async function seedFreelancer({ freelancer, adviser }) {
  await sendMessage(freelancer, getUserThreadId(freelancer.id), {
    text: '我是自由插画师，在杭州按最低基数交社保划算吗？',
  });
  const answers = { city: '杭州', background: '本科，杭州社保 7 年' };
  return seedOrder(freelancer, { serviceId: 'household-registration', answers }, [
    [
      adviser,
      {
        action: 'quote',
        priceFen: 1200_00,
        note: '含条件评估、材料预审、网上申报和户口迁移指导。',
      },
    ],
  ]);
}

async function seedCompany({ admin, adviser }, companyId) {
  await seedOrder(
    admin,
    { serviceId: 'business-change', companyId, answers: { change: '注册地址迁至海淀区新办公室' } },
    [
      [admin, { action: 'report_transfer' }],
      [adviser, { action: 'confirm_transfer' }],
      [adviser, { action: 'start' }],
      [adviser, { action: 'complete', note: '新执照已寄出，请查收。' }],
    ],
  );
  await seedOrder(admin, { serviceId: 'tax-filing', companyId, answers: { period: '上一季度' } }, [
    [admin, { action: 'report_transfer' }],
  ]);
  return seedOrder(admin, {
    serviceId: 'payroll',
    companyId,
    answers: { scope: '30 人，每月 10 日发薪' },
    note: '希望从下个月开始，有两位同事在上海参保。',
  });
}

/** Adds `demo.orderIds`: an order of each demo client that is in progress, quoted and submitted. */
export async function seed(demo) {
  const { accounts, companyId } = demo;
  await grantAdviserRole(accounts.adviser.id);
  const [employee, freelancer, admin] = await Promise.all([
    seedEmployee(accounts),
    seedFreelancer(accounts),
    seedCompany(accounts, companyId),
  ]);
  demo.orderIds = { employee, freelancer, admin };
}
