async function pickDate(driver, label, day) {
  await driver.press(new RegExp(`^${label},`));
  await driver.type('YYYY-MM-DD', day);
  await driver.press('完成');
}

export async function captureCalculators(driver, { accounts }) {
  await driver.signIn(accounts.employee);
  await driver.open('Salary');
  await driver.press(/^专项附加扣除,/);
  await driver.press('租房');
  await driver.capture('calculators-salary-deductions');
  await driver.press(/^完成/);
  await driver.capture('calculators-salary');
  await driver.press('查看明细');
  await driver.capture('calculators-salary-payslip');
  await driver.press('关闭');
  await driver.press('年终奖与缴费基数');
  await driver.type('年终奖', '38000');
  await driver.press('今年入职或换工作');
  await driver.press(/^在这家单位从几月领工资,/);
  await driver.press('4月');
  await driver.type('上家单位累计应纳税所得额', '27000');
  await driver.type('上家已缴个税', '810');
  await driver.capture('calculators-salary-options');
  await driver.press('保存测算');

  await driver.open('Retirement');
  await driver.capture('calculators-retirement');
  await driver.open('PensionGap');
  await driver.press('怎么算出来的');
  await driver.press('保存测算');
  await driver.capture('calculators-pension');
  await driver.open('SchemeComparison');
  await driver.capture('calculators-comparison');
  await driver.open('Calculators');
  await driver.capture('calculators-hub');
  await driver.open('SavedCalculations');
  await driver.capture('calculators-saved');
}

export async function captureGuestCalculators(driver) {
  await driver.press('先不登录，直接测算');
  await driver.press('退休年龄');
  await driver.press('女');
  await pickDate(driver, '出生日期', '2999-01-01');
  await driver.capture('calculators-retirement-invalid');
  await driver.open('PensionGap');
  await driver.capture('calculators-pension-empty');
  await driver.open('LaborFee');
  await driver.type('税前报酬', '12000');
  await driver.capture('calculators-labor-fee');
}

export async function captureFreelancerOffline(driver, { accounts }) {
  await driver.signIn(accounts.freelancer);
  await driver.open('SavedCalculations');
  await driver.waitForText('还没有保存的测算');
  await driver.capture('calculators-saved-empty');
  await driver.setOffline(true);
  await driver.open('PensionGap');
  await driver.type('期望月收入', '5000');
  await driver.press('如果从现在起不再缴费');
  await driver.capture('calculators-pension-below-minimum');
}
