import { pressButton, test } from '../../../test/e2e/support/fixtures.mjs';
import {
  captureAfterPress,
  captureChildScreen,
  captureScreen,
  waitForText,
} from '../support/capture.mjs';
import { signInToDemoCompany } from '../support/scenes.mjs';

/** Runs in the page. Leaves the reads of one record type pending. */
const stallRecordReads = recordType => {
  const { prototype } = window.IDBObjectStore;
  const { get: getValue } = prototype;
  prototype.get = function (key) {
    return this.transaction.db.name.startsWith(recordType)
      ? {}
      : getValue.call(this, key);
  };
};

const restartWithStalledReads = async (page, recordType) => {
  await page.addInitScript(stallRecordReads, recordType);
  await page.goto('');
  await waitForText(page, 'Grace Parsonage');
};

test('stored records are being read', async ({ page }) => {
  await signInToDemoCompany(page);
  await waitForText(page, 'Grace Parsonage');
  await captureScreen(page, 'startup-finished');

  await restartWithStalledReads(page, 'measurements');
  await pressButton(page, /Grace Parsonage/);
  await captureAfterPress(page, /^Measure/, 'startup-measure');

  await restartWithStalledReads(page, 'proposals');
  await captureScreen(page, 'startup-clients');
  await captureChildScreen(page, /Grace Parsonage/, 'startup-client');
  await captureAfterPress(page, 'Jobs', 'startup-jobs');
});
