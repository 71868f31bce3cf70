async function askQuestion(driver, question) {
  await driver.type('说说你的情况', question);
  await driver.press('发送');
}

export async function captureLegalAssistant(driver, { server }) {
  const user = await server.createUser();
  await driver.signIn(user);
  await driver.open('LegalAssistant');
  await driver.waitForText('工作上遇到了什么事');
  await driver.capture('legal-welcome');
  await driver.press('咨询记录');
  await driver.waitForText('还没有咨询记录');
  await driver.capture('legal-history-empty');
  await driver.press('返回');

  await driver.press('被辞退');
  await driver.press('同意并继续');
  await driver.waitForText('复制');
  await driver.capture('legal-answer');
  await driver.press('《劳动合同法》第八十七条');
  await driver.waitForText('白话摘要');
  await driver.capture('legal-summary');
  await driver.press('关闭');

  await server.llmClient.setBehavior(user.id, 'timeout');
  await askQuestion(driver, '公司说我绩效垫底，要末位淘汰');
  await driver.waitForText('先看看这些相关法条');
  await driver.capture('legal-timeout');
  await driver.press('咨询记录');
  await driver.waitForText('干了三年');
  await driver.capture('legal-history');
  await driver.press('新的咨询');
  await driver.waitForText('工作上遇到了什么事');
  await driver.setOffline(true);
  await driver.waitForText('需要联网');
  await driver.capture('legal-offline');
}

export async function captureDocuments(driver, { accounts }) {
  await driver.signIn(accounts.employee);
  await driver.open('Documents');
  await driver.waitForText('北京远山商贸');
  await driver.capture('documents-list');
  await driver.press(/^仲裁申请书 ·/);
  await driver.waitForText('事实与理由');
  await driver.capture('documents-arbitration');
  await driver.press('编辑');
  await driver.capture('documents-arbitration-form');
  await driver.press('返回');
  await driver.press('返回');
  await driver.press(/^催薪函 ·/);
  await driver.waitForText('工资催付函');
  await driver.capture('documents-wage-claim');
  await driver.press('返回');
  await driver.press('辞职信');
  await driver.press('预览');
  await driver.capture('documents-resignation-invalid');
}

export async function captureContracts(driver, { accounts }) {
  await driver.signIn(accounts.admin);
  await driver.open('Contracts');
  await driver.press('杭州青禾餐饮有限公司');
  await driver.waitForText('货物和价款');
  await driver.capture('documents-sales');
  await driver.press('返回');
  await driver.press('周航');
  await driver.press('编辑');
  await driver.press('预览');
  await driver.capture('documents-contract-preview');
  await driver.press('返回修改');
  await driver.type('合同期限', '12');
  await driver.type('补充约定', '乙方入职时缴纳工服押金500元。');
  await driver.press('预览');
  await driver.waitForText('暂不能生成');
  await driver.capture('documents-contract-refused');
  await driver.press('返回修改');
  await driver.capture('documents-contract-form');
}

export async function captureEmptyDocuments(driver, { server }) {
  await driver.signIn(await server.createUser({ role: 'admin' }));
  await driver.open('Contracts');
  await driver.waitForText('还没有保存的文书');
  await driver.capture('documents-empty');
  await driver.press('买卖合同');
  await driver.capture('documents-sales-form');
}
