export async function captureExamResults(driver, { accounts, attemptId }) {
  await driver.signIn(accounts.employee);
  await driver.open('Exams');
  await driver.waitForText('答对 15/20');
  await driver.capture('exams-list');
  await driver.press('初级会计职称');
  await driver.waitForText('已购买');
  await driver.capture('exams-certificate');
  await driver.press('初级会计基础练习');
  await driver.waitForText('答对 17/20');
  await driver.capture('exams-paper-history');
  await driver.open('ExamResult', { attemptId });
  await driver.waitForText('答错');
  await driver.capture('exams-result');
  await driver.open('Purchases');
  await driver.waitForText('App Store');
  await driver.capture('purchases-list');
}

export async function captureBuyingAndAnswering(driver, { server }) {
  await driver.signIn(await server.createUser());
  await driver.open('Purchases');
  await driver.waitForText('还没有购买记录');
  await driver.press('恢复购买');
  await driver.waitForText('没有可恢复的购买');
  await driver.capture('purchases-empty');
  await driver.open('ExamPaper', { paperId: 'hr-mock' });
  await driver.waitForText('购买后解锁');
  await driver.capture('exams-paper-locked');
  await driver.press('¥18 解锁');
  await driver.waitForText('Test store');
  await driver.capture('purchases-test-store');
  await driver.press('付款失败 · Fail');
  await driver.waitForText('付款没有成功');
  await driver.capture('exams-paper-payment-failed');
  await driver.press('¥18 解锁');
  await driver.press('付款 · Pay');

  await driver.press('开始答题');
  await driver.press(/¥45,000/);
  await driver.press('下一题');
  await driver.press(/¥32,000/);
  await driver.capture('exams-question');
  await driver.press('答题卡');
  await driver.capture('exams-answer-sheet');
  await driver.press('关闭');
  await driver.press('返回');
  await driver.setOffline(true);
  await driver.waitForText('当前离线');
  await driver.capture('exams-paper-resume-offline');
}

export async function capturePersonalityTests(driver, { accounts, testResultId }) {
  await driver.signIn(accounts.employee);
  await driver.open('Personality');
  await driver.waitForText('团队角色速测 ·');
  await driver.capture('personality-list');
  await driver.press(/^团队角色速测 ·/);
  await driver.capture('personality-role-result');
  await driver.open('PersonalityResult', { resultId: testResultId });
  await driver.capture('personality-type-result');
  await driver.press('再测一次');
  await driver.press(/^约上新同事/);
  await driver.waitForText('第 2 / 28 题');
  await driver.capture('personality-question');
}
