export const FAKE_TRANSFER_ACCOUNT = {
  accountName: '薪程演示账户（请勿汇款）',
  bankName: '演示银行北京分行',
  accountNumber: '1100000000000000',
};
