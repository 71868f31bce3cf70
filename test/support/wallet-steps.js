import { screen } from '@testing-library/react-native';

import { openRoute, press, typeText } from './app';
import { partner } from './wallet';

export const INVITE_CODE_PATTERN = /^\w{5}-\w{5}$/;

/** Waits until `text` is on the screen at least once. */
export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

/** Opens the grant form, picks the employees `names` and returns to the form. */
export async function chooseRecipients(names) {
  await openRoute('Grant');
  await press(/选择员工/);
  for (const name of names) await press(new RegExp(name), 'checkbox');
  await press(/^确定/);
}

/** Fills the grant form with one amount for `names` and opens its review sheet. */
export async function reviewGrant(names, amountText) {
  await chooseRecipients(names);
  await typeText('每人金额', amountText);
  await press('下一步');
}

/** Has the user pay on the next partner page. `payment` is `{ amountFen, merchant }`. */
export function payOnPartnerPage(services, payment) {
  services.browser.openSession.mockImplementationOnce(
    async (url) => (await partner.completeLink(url, payment)).returnUrl,
  );
}

/** Returns the inputs of the app's calls to the function `name`. */
export function listCallInputs(services, name) {
  const { calls } = services.firebase.callFunction.mock;
  return calls.filter(([calledName]) => calledName === name).map(([, input]) => input);
}
