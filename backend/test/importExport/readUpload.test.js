import { expect, test } from 'vitest';
import { CHUNK_BYTE_COUNT } from '../../services/csv/openTextStream.js';
import { clientImporter } from '../../services/importExport/clients/clientImporter.js';
import { readUpload } from '../../services/importExport/readUpload.js';

const SAMPLE_TEXT = 'Name,Notes\nJosé Muñoz,Don’t mow\n';

const encodeUtf16 = text => Buffer.from(`\uFEFF${text}`, 'utf16le');

const readRows = async content =>
  (await readUpload(Buffer.from(content), clientImporter)).rows;

test.each([
  ['a byte order mark', `\uFEFF${SAMPLE_TEXT}`],
  ['UTF-16LE', encodeUtf16(SAMPLE_TEXT)],
  ['UTF-16BE', encodeUtf16(SAMPLE_TEXT).swap16()],
  ['semicolons', SAMPLE_TEXT.replaceAll(',', ';')],
  ['tabs', SAMPLE_TEXT.replaceAll(',', '\t')],
  ['a full-width header', SAMPLE_TEXT.replace('Notes', 'Ｎｏｔｅｓ：')],
  ['CRLF', SAMPLE_TEXT.replaceAll('\n', '\r\n')],
  ['CR', SAMPLE_TEXT.replaceAll('\n', '\r')],
  ['title rows', `Green Acres, LLC\nAll clients\n\n${SAMPLE_TEXT}`],
  [
    'title rows and semicolons',
    `All clients\n\n${SAMPLE_TEXT.replaceAll(',', ';')}`,
  ],
  ['a title with a Company label', `Company:,Green Acres,\n,,\n${SAMPLE_TEXT}`],
  ['the title Customer', `Customer\n\n${SAMPLE_TEXT}`],
  [
    'the title Customer and semicolons',
    `Customer\n${SAMPLE_TEXT.replaceAll(',', ';')}`,
  ],
  [
    'a title that names another encoding',
    `<meta charset=koi8-r>\n${SAMPLE_TEXT}`,
  ],
  ['blank rows', SAMPLE_TEXT.replaceAll('\n', '\n,\n\n')],
  ['a repeated header', `${SAMPLE_TEXT}Name,Notes\n`],
  ['a total row', `${SAMPLE_TEXT}Total,1\n`],
])('reads a file with %s', async (description, content) => {
  expect(await readRows(content)).toMatchObject([
    { values: { name: 'José Muñoz', notes: 'Don’t mow' }, defect: null },
  ]);
});

test.each([
  ['first', 0],
  ['last', 3_000],
])(
  'reads UTF-8 whose only accent is in the %s row',
  async (description, index) => {
    const lines = Array(3_001).fill(
      'Sam Lee,The gate is on the left side of the house',
    );
    lines[index] = 'José Ruiz,';

    const rows = await readRows(['Name,Notes', ...lines].join('\n'));

    expect(rows[index].values.name).toBe('José Ruiz');
  },
);

test('reads a character whose bytes are in two chunks', async () => {
  const firstLines = 'Notes,Name\n'.padEnd(CHUNK_BYTE_COUNT - 2, 'a');

  const [row] = await readRows(`${firstLines},青木`);

  expect(row.values.name).toBe('青木');
});

test.each([
  ['Windows-1252', 'Jos\xE9'],
  ['Mac Roman', 'Jos\x8E'],
  ['code page 437', 'Jos\x82'],
  ['Windows-1250', '\xA3\xB9ka'],
  ['Windows-1251', '\xD1\xE0\xE4'],
])('refuses %s and names the row', async (description, nameBytes) => {
  await expect(
    readRows(Buffer.from(`Name\r\nSam\r\n${nameBytes}\r\n`, 'latin1')),
  ).rejects.toThrow(
    'Row 3 has a character that cannot be read. Save the file as “CSV UTF-8”',
  );
});

test('reads LF rows that follow CRLF rows', async () => {
  const rows = await readRows('Name\r\n"Sam"\r\nAna\nLee\n');

  expect(rows.map(row => row.values.name)).toEqual(['Sam', 'Ana', 'Lee']);
});

test.each([
  ['a narrower title', 'Customer\nName,Tags\nSam Lee,weekly'],
  ['a later row', 'Name,Type\nSam Lee,Customer'],
])(
  'prefers the header to %s with as many recognized columns',
  async (description, content) => {
    expect(await readRows(content)).toMatchObject([
      { values: { name: 'Sam Lee' } },
    ]);
  },
);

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

test("ignores a report's timestamp beside a column that is not imported", async () => {
  const rows = await readRows(
    ',Name,Tags\n,Sam Lee,new\n"Monday, March 1, 2027 08:00 AM",,new',
  );

  expect(rows).toMatchObject([{ values: { name: 'Sam Lee' } }]);
});

test('keeps a client whose row starts with a timestamp', async () => {
  const rows = await readRows(
    'Created,Name\n"Monday, March 1, 2027 08:00 AM",Sam Lee',
  );

  expect(rows).toMatchObject([{ values: { name: 'Sam Lee' } }]);
});

test.each([
  ['a phone number', 'Total,6145550142'],
  ['text', 'Total,ask for Sam'],
])('keeps a client named Total that has %s', async (description, line) => {
  expect(await readRows(`Name,Phone\n${line}`)).toMatchObject([
    { values: { name: 'Total' } },
  ]);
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
    'This file cannot be read.',
  ],
  [
    'UTF-16 without a byte order mark',
    Buffer.from('Name\nSam\n', 'utf16le'),
    'Save the file as “CSV UTF-8”',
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
    'more than 50,000 repeated headers',
    'Name\n'.repeat(50_002),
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
