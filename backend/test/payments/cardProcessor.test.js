import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startCardProcessor } from '../../dev/cardProcessor/startCardProcessor.js';

test('the stand-in keeps its accounts across a restart', async () => {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'yardmark-'));
  onTestFinished(() => rm(dataDirectory, { recursive: true }));
  const firstRun = await startCardProcessor({ dataDirectory });
  const { id } = firstRun.accounts.createAccount({
    display_name: 'Northfield',
  });
  firstRun.close();

  const secondRun = await startCardProcessor({ dataDirectory });
  onTestFinished(secondRun.close);

  expect(secondRun.accounts.getAccount(id).display_name).toBe('Northfield');
});
