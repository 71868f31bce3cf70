import { assignAdviser } from '../../../test/support/advisers.js';
import { addCompanyAdmin, addEmployee, recordLifeEvent } from '../../../test/support/company.js';
import { expectError, readRecord, setUpWalletServer } from '../../../test/support/wallet-server.js';
import { issueInviteCode } from '../../../test/support/wallet.js';

const { server, createScenario, overrideClock } = await setUpWalletServer();

async function createInvitedUser({ fundedFen = 0 } = {}) {
  const scenario = await createScenario({ fundedFen });
  const user = await server.createUser();
  const code = await issueInviteCode(scenario.admin, scenario.companyId, scenario.walletId);
  const sendCode = ({ caller = user, ...input } = {}) =>
    caller.call('joinWallet', { code, idLast4: '1234', ...input });
  return { ...scenario, user, code, sendCode };
}

describe('joinWallet', () => {
  test('links the account and shows the grants sent earlier', async () => {
    const { user, walletId, sendGrant, sendCode } = await createInvitedUser({ fundedFen: 500_00 });
    await sendGrant(500_00);
    expect(await sendCode()).toEqual({ walletId, companyName: '云杉科技', balanceFen: 500_00 });
    expect(await readRecord(`Employee/${walletId}`)).toMatchObject({ walletUserId: user.id });
  });

  test('reads a code in lower case with spaces, and a lower-case x', async () => {
    const { admin, companyId, sendCode } = await createInvitedUser();
    const { id } = await addEmployee(admin, { idLast4: '012X' });
    const code = ` ${await issueInviteCode(admin, companyId, id)} `.replace('-', ' ').toLowerCase();
    expect(await sendCode({ code, idLast4: '012x' })).toMatchObject({ walletId: id });
  });

  test('gives a user with two employers two wallets', async () => {
    const [first, second] = await Promise.all([createInvitedUser(), createInvitedUser()]);
    await first.sendCode();
    await second.sendCode({ caller: first.user });
    for (const { walletId } of [first, second]) {
      expect(await readRecord(`Wallet/${walletId}`)).toMatchObject({ ownerId: first.user.id });
    }
  });

  test('succeeds again for the same user, whose first answer may be lost', async () => {
    const { sendCode } = await createInvitedUser();
    expect(await sendCode()).toEqual(await sendCode());
  });

  test('refuses a code that another user has used', async () => {
    const { sendCode } = await createInvitedUser();
    await sendCode();
    await expectError(sendCode({ caller: await server.createUser() }), 'wallet_invite_used');
  });

  test('refuses an adviser, who can issue codes by relinking', async () => {
    const { companyId, sendCode } = await createInvitedUser();
    const adviser = await server.createUser();
    await assignAdviser(adviser, { companyId });
    await expectError(sendCode({ caller: adviser }), 'forbidden');
  });

  test('refuses a code after 30 days', async () => {
    const { admin, companyId, user, sendCode } = await createInvitedUser();
    const { id } = await addEmployee(admin);
    const earlierAdmin = overrideClock(admin, '2026-03-01T08:00:00.000Z');
    const code = await issueInviteCode(earlierAdmin, companyId, id);
    const caller = overrideClock(user, '2026-03-31T08:00:00.000Z');
    await expectError(sendCode({ caller, code }), 'wallet_invite_expired');
  });

  test('refuses a code issued before an admin was removed', async () => {
    const { admin, companyId, sendCode } = await createInvitedUser();
    const coAdmin = await server.createUser();
    await addCompanyAdmin(admin, coAdmin);
    await admin.call('removeCompanyAdmin', { companyId, adminId: coAdmin.id });
    await expectError(sendCode(), 'wallet_invite_expired');
  });

  test.each([{ code: 'AAAAA-AAAAA' }, { idLast4: '9999' }])(
    'refuses the guess %j',
    async (input) => {
      const { sendCode } = await createInvitedUser();
      await expectError(sendCode(input), 'wallet_invite_invalid');
    },
  );

  test('refuses even the right code after 10 attempts in an hour', async () => {
    const { user, sendCode } = await createInvitedUser();
    const caller = overrideClock(user, '2026-03-01T08:00:00.000Z');
    for (let attemptIndex = 0; attemptIndex < 10; attemptIndex += 1) {
      await expectError(sendCode({ caller, idLast4: '9999' }), 'wallet_invite_invalid');
    }
    await expectError(sendCode({ caller }), 'wallet_invite_attempts', { limit: 10 });
  });
});

describe('issueWalletInvites', () => {
  test('covers everyone who has not joined, including those who left', async () => {
    const scenario = await createScenario({ fundedFen: 0, employeeCount: 2, isJoined: true });
    const { admin, companyId, employees } = scenario;
    await recordLifeEvent(admin, employees[1].id, 'leave');
    const { invites } = await admin.call('issueWalletInvites', { companyId });
    expect(invites).toMatchObject([{ employeeId: employees[1].id }]);
  });

  test('returns a valid code again, so that an export voids none', async () => {
    const { admin, companyId, walletId, code } = await createInvitedUser();
    expect(await issueInviteCode(admin, companyId, walletId)).toBe(code);
  });

  test('voids the previous code with shouldReplace', async () => {
    const { admin, companyId, sendCode } = await createInvitedUser();
    await admin.call('issueWalletInvites', { companyId, shouldReplace: true });
    await expectError(sendCode(), 'wallet_invite_invalid');
  });

  test("issues no code for another company's employee", async () => {
    const [own, other] = await Promise.all([createInvitedUser(), createInvitedUser()]);
    await expectError(
      issueInviteCode(own.admin, own.companyId, other.walletId),
      'wallet_nobody_to_invite',
    );
  });

  test('stores no code in clear', async () => {
    const { walletId, code } = await createInvitedUser();
    const storedJson = JSON.stringify(await readRecord(`WalletInvite/${walletId}`));
    expect(storedJson).not.toMatch(new RegExp(code.replace('-', '-?')));
  });

  test('exports a row for each code', async () => {
    const { admin, companyId } = await createInvitedUser();
    const { id } = await addEmployee(admin, { name: '周航', employeeNumber: 'YS1' });
    const caller = overrideClock(admin, '2026-03-01T08:00:00.000Z');
    const input = { companyId, employeeIds: [id] };
    const { invites, file } = await caller.call('issueWalletInvites', input);
    expect(Buffer.from(file.base64, 'base64').toString()).toBe(
      `\uFEFF姓名,部门,工号,邀请码,失效日期\r\n周航,,YS1,${invites[0].code},2026-03-31\r\n`,
    );
  });
});
