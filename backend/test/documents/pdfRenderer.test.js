import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { findChromium } from '../../integrations/findChromium.js';
import { createPdfRenderer } from '../../integrations/pdfRenderer.js';
import { extractPdfText } from '../support/pdfText.js';

let directory;
let renderer;

/** Returns the path of a script that saves its process id and runs Chromium. */
const writeLauncher = async () => {
  const launcherPath = path.join(directory, 'chromium');
  const lines = [
    '#!/bin/sh',
    `echo $$ > "${directory}/pid"`,
    `exec "${findChromium(process.env.CHROMIUM_PATH)}" "$@"`,
  ];
  await writeFile(launcherPath, lines.join('\n'), { mode: 0o755 });
  return launcherPath;
};

const renderHtml = html =>
  renderer.renderPdf({ html, footerHtml: '<span></span>' });

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'yardmark-chromium-'));
  renderer = createPdfRenderer({ chromiumPath: await writeLauncher() });
});

afterAll(async () => {
  await renderer.close();
  await rm(directory, { recursive: true });
});

test('explains a missing Chromium in one sentence', () => {
  expect(() =>
    createPdfRenderer({ chromiumPath: '/missing/chromium' }),
  ).toThrow(
    'Cannot find Chromium at /missing/chromium; install it or set CHROMIUM_PATH to its executable.',
  );
});

test('renders after Chromium is killed', async () => {
  await renderHtml('Before');
  process.kill(Number(await readFile(`${directory}/pid`, 'utf8')), 'SIGKILL');

  expect(await extractPdfText(await renderHtml('Recovered'))).toBe('Recovered');
});

test('fetches nothing', async () => {
  const handleRequest = vi.fn((request, response) => response.end());
  const resourceServer = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => resourceServer.close());
  await once(resourceServer, 'listening');
  const url = `http://127.0.0.1:${resourceServer.address().port}`;

  await renderHtml(`
    <link rel="stylesheet" href="${url}/style.css">
    <script src="${url}/script.js"></script>
    <img src="${url}/logo.png">
    <iframe src="${url}/frame.html"></iframe>
    <p style="background: url(${url}/background.png)">Text</p>`);

  expect(handleRequest).not.toHaveBeenCalled();
});

test('runs no script', async () => {
  const pdf = await renderHtml(
    '<p>Static</p><script>document.body.append("Scripted")</script>',
  );

  expect(await extractPdfText(pdf)).toBe('Static');
});

test('answers 503 once 16 documents are waiting', async () => {
  const renderings = Array.from({ length: 17 }, () => renderHtml('Queued'));

  await expect(renderHtml('Excess')).rejects.toMatchObject({
    status: 503,
    retryAfterSeconds: 5,
  });
  await Promise.all(renderings);
});
