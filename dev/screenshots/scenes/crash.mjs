import {
  pressButton,
  signIn,
  test,
} from '../../../test/e2e/support/fixtures.mjs';
import { captureAfterPress, waitForText } from '../support/capture.mjs';
import { stubResponse } from '../support/scenes.mjs';

test('a screen that fails to render', async ({
  page,
  owner,
  consoleProblems,
}) => {
  await stubResponse(page, '**/members', 200, { items: [null] });
  await signIn(page, owner);
  await pressButton(page, 'Settings');
  await captureAfterPress(page, /^Team/, 'crash', 'Reopen Yardmark');
  // React logs the render error.
  consoleProblems.length = 0;
  await pressButton(page, 'Reopen Yardmark');
  await waitForText(page, 'Add your first client');
});
