import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { clientImporter } from '../../services/importExport/clients/clientImporter.js';
import { readUpload } from '../../services/importExport/readUpload.js';

const SAMPLE_TEXT = 'Name,Notes\nJosé Muñoz,Don’t mow\n';

const readRows = async content =>
  (await readUpload(Buffer.from(content), clientImporter)).rows;

test.each([
  ['a byte order mark', `\uFEFF${SAMPLE_TEXT}`],
  ['Windows-1252', iconv.encode(SAMPLE_TEXT, 'windows-1252')],
  ['UTF-16', iconv.encode(SAMPLE_TEXT, 'utf-16')],
  ['semicolons', SAMPLE_TEXT.replaceAll(',', ';')],
  ['tabs', SAMPLE_TEXT.replaceAll(',', '\t')],
  ['CRLF', SAMPLE_TEXT.replaceAll('\n', '\r\n')],
  ['CR', SAMPLE_TEXT.replaceAll('\n', '\r')],
  ['title rows', `Green Acres, LLC\nAll clients\n\n${SAMPLE_TEXT}`],
  [
    'title rows and semicolons',
    `All clients\n\n${SAMPLE_TEXT.replaceAll(',', ';')}`,
  ],
  ['blank rows', SAMPLE_TEXT.replaceAll('\n', '\n,\n\n')],
  ['a repeated header', `${SAMPLE_TEXT}Name,Notes\n`],
  ['a total row', `${SAMPLE_TEXT}Total,1\n`],
])('reads a file with %s', async (description, content) => {
  expect(await readRows(content)).toMatchObject([
    { values: { name: 'José Muñoz', notes: 'Don’t mow' }, defect: null },
  ]);
});

test('reads quoted values across chunk boundaries', async () => {
  const rows = await readRows(
    `Name,Notes\r\n${'"Muñoz, José","a\r\n""b"""\r\n'.repeat(30_000)}`,
  );

  expect(
    rows.filter(
      ({ values }) =>
        values.name === 'Muñoz, José' && values.notes === 'a\n"b"',
    ),
  ).toHaveLength(30_000);
});

test('flags a row with more values than columns', async () => {
  const [row] = await readRows('Name,Notes\nLee, Sam,Has a dog');

  expect(row.defect).toMatch(/^This row has more values/);
});

test.each([
  ['an empty file', '', 'This file is empty.'],
  [
    'a file without a name column',
    'Color,Size\nred,2',
    'No column of names was found.',
  ],
  [
    'a binary file',
    Buffer.from([0x50, 0x4b, 3, 4, 0, 0, 0xff, 0x90]),
    'Choose a CSV file',
  ],
  [
    'an unclosed quotation mark',
    'Name\nSam\n"Ana\nLee',
    'Row 3 has a quotation mark',
  ],
  [
    'more than 50,000 rows',
    `Name\n${'Sam\n'.repeat(50_001)}`,
    'more than 50,000 rows',
  ],
  [
    'a row above 1 MB',
    `Name\n${'a'.repeat(2_000_000)}`,
    'Row 2 is longer than 1 MB.',
  ],
])('refuses %s', async (description, content, message) => {
  await expect(readRows(content)).rejects.toThrow(message);
});
