import { beforeEach, describe, expect, test } from 'vitest';
import { createOwner, getSuccessBody } from '../support/accounts.js';
import {
  createSentInvoice,
  createSentProposal,
  reloadDocument,
} from '../support/documents.js';
import { createImage, uploadImage } from '../support/media.js';
import {
  countPdfImages,
  extractPdfText,
  extractPdfTextBoxes,
} from '../support/pdfText.js';
import {
  createClient,
  createInvoice,
  createProposal,
  SAMPLE_ITEMS,
} from '../support/records.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { insertPayment } from './fixtures.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

const downloadPdf = document => getSuccessBody(owner.get(document.pdfUrl));

const readPdfText = async document =>
  extractPdfText(await downloadPdf(document));

test('prints the totals in order', async () => {
  const text = await readPdfText(
    await createSentProposal(owner, { discount: 120 }),
  );

  expect(text).toContain(
    'Items $720.00 Discount −$120.00 Subtotal $600.00 Tax 8% $48.00 Total $648.00',
  );
});

test('prints the decimals that a unit price needs', async () => {
  const draft = await createProposal(owner, {
    items: [
      { description: 'Seed', qty: 12_500, unit: 'sqft', unitPrice: 0.035 },
    ],
  });

  expect(await readPdfText(draft)).toContain(
    'Seed 12,500 sq ft $0.035 $437.50',
  );
});

test('marks a draft as a draft', async () => {
  expect(await readPdfText(await createInvoice(owner))).toContain(
    'Status Draft',
  );
});

test('prints the due date as stored', async () => {
  expect(
    await readPdfText(await createInvoice(owner, { dueDate: '2027-03-15' })),
  ).toContain('Due Mar 15, 2027');
});

test("gives the client an invoice's current balance", async () => {
  const invoice = await createSentInvoice(owner);
  await insertPayment(owner, invoice, { amount: 300 });

  const response = await server.request.get(`/i/${invoice.publicToken}/pdf`);

  expect(await extractPdfText(response.body)).toContain(
    'Paid −$300.00 Balance due $477.60',
  );
});

test('does not count a download as a view', async () => {
  const proposal = await createSentProposal(owner);

  await downloadPdf(proposal);
  await server.request.get(`/p/${proposal.publicToken}/pdf`).expect(200);

  expect(await reloadDocument(owner, proposal)).toEqual(proposal);
});

test('renders characters outside Latin-1', async () => {
  await owner.patch('/company', { currency: 'INR' });
  const client = await createClient(owner, { name: 'Łąka Nguyễn Сад 青木' });
  const invoice = await createSentInvoice(owner, {
    clientId: client.id,
    items: [
      { description: 'Mulch 3 yd³', qty: 1, unit: 'each', unitPrice: 95 },
    ],
  });

  const text = await readPdfText(invoice);

  // A character that shares its glyph with a radical is extracted as either.
  expect(text).toMatch(/Łąka Nguyễn Сад [青\u2ED8][木\u2F4A]/);
  expect(text).toContain('Mulch 3 yd³ 1 each ₹95.00');
});

describe('with notes and terms longer than a page', () => {
  const listLines = prefix =>
    Array.from(
      { length: 120 },
      (value, index) => `${prefix} line ${index + 1}.`,
    );

  const downloadLongPdf = async () => {
    await owner.patch('/company', { terms: listLines('Term').join('\n') });
    return downloadPdf(
      await createSentProposal(owner, {
        items: [SAMPLE_ITEMS[0]],
        notes: listLines('Note').join('\n'),
      }),
    );
  };

  const measureOverlap = (first, second) =>
    Math.min(
      Math.min(first.right, second.right) - Math.max(first.left, second.left),
      Math.min(first.top, second.top) - Math.max(first.bottom, second.bottom),
    );

  test('prints all 240 lines in order', async () => {
    const text = await extractPdfText(await downloadLongPdf());

    expect(text.match(/(Note|Term) line \d+\./g)).toEqual([
      ...listLines('Note'),
      ...listLines('Term'),
    ]);
  });

  test('overlaps no text', async () => {
    const boxes = await extractPdfTextBoxes(await downloadLongPdf());

    const overlappingBoxes = boxes.filter(box =>
      boxes.some(
        other =>
          other !== box &&
          other.pageNumber === box.pageNumber &&
          measureOverlap(box, other) > 1,
      ),
    );

    expect(overlappingBoxes).toEqual([]);
  });
});

describe('images', () => {
  test.each([
    [
      'an interlaced transparent PNG',
      createImage({ alpha: 0.5 }).png({ progressive: true }),
    ],
    ['WebP', createImage().webp()],
  ])('prints a logo uploaded as %s', async (description, image) => {
    await owner.patch('/company', { logoUrl: await uploadImage(owner, image) });

    expect(
      await countPdfImages(await downloadPdf(await createProposal(owner))),
    ).toBe(1);
  });

  test('prints the snapshot that the app names for a draft', async () => {
    const { pdfUrl } = await createProposal(owner);

    const pdf = await getSuccessBody(
      owner.get(pdfUrl).query({ snapshotUrl: await uploadImage(owner) }),
    );

    expect(await countPdfImages(pdf)).toBe(1);
  });

  test('renders when the file of the logo is missing', async () => {
    const logoUrl = await uploadImage(owner);
    await owner.patch('/company', { logoUrl });
    await server.dependencies.mediaStore.deleteFile(logoUrl);

    expect(await readPdfText(await createProposal(owner))).toContain(
      'Northfield Landscape Co.',
    );
  });
});
