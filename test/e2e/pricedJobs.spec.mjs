import { readFile } from 'node:fs/promises';
import { extractPdfText } from '../../backend/test/support/pdfText.js';
import {
  createClient,
  createProperty,
} from '../../backend/test/support/records.js';
import { placeRectangle } from './support/drawing.mjs';
import {
  expect,
  findVisibleText,
  pressButton,
  signIn,
  test,
} from './support/fixtures.mjs';
import { openEmailedLink } from './support/inbox.mjs';
import {
  acceptProposal,
  findAmountRow,
  sendEstimate,
  startEstimate,
} from './support/proposals.mjs';

const JOBS = [
  {
    service: 'Mulch',
    rectangles: [-75, -50, -25, 25, 50, 75, 0].map(east => ({
      label: 'Beds',
      length: 20,
      width: 11,
      center: [east, 30],
    })),
    pricing: '14.5 yd³ × $95.00',
    lineTotal: '$1,377.50',
    total: '$1,487.70',
  },
  {
    service: 'Sod',
    rectangles: [
      { label: 'Turf', length: 80, width: 60 },
      { tool: 'Cut out', length: 40, width: 20, center: [0, 17] },
      { tool: 'Cut out', length: 12, width: 10 },
    ],
    pricing: '3,880 sq ft × $1.75',
    lineTotal: '$6,790.00',
    total: '$7,333.20',
  },
  {
    service: 'Pavers',
    rectangles: [{ label: 'Hardscape', length: 20, width: 16 }],
    pricing: '352 sq ft × $5.25',
    lineTotal: '$1,848.00',
    total: '$1,995.84',
  },
  {
    service: 'Mowing',
    rectangles: [{ label: 'Turf', length: 142, width: 100 }],
    pricing: '30 visits × $78.10',
    lineTotal: '$2,343.00',
    total: '$2,530.44',
  },
];

const downloadPdfText = async page => {
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, 'Download PDF');
  return extractPdfText(await readFile(await (await pendingDownload).path()));
};

const expectAppAmounts = async (page, job) => {
  await expect(findVisibleText(page, job.pricing)).toBeVisible();
  await expect(findAmountRow(page, 'Subtotal', job.lineTotal)).toBeVisible();
  await expect(findAmountRow(page, 'Total', job.total)).toBeVisible();
};

const expectPrintedAmounts = (text, job) =>
  [...job.pricing.split(' × '), job.lineTotal, job.total].forEach(amount =>
    expect(text).toContain(amount),
  );

for (const job of JOBS) {
  test(`${job.service} has the same amounts in the app, the client page, the PDF and the invoice`, async ({
    page,
    context,
    server,
    owner,
  }) => {
    const client = await createClient(owner);
    await createProperty(owner, { clientId: client.id });
    await signIn(page, owner);
    await startEstimate(page, client);
    for (const rectangle of job.rectangles) {
      await placeRectangle(page, rectangle);
    }

    await pressButton(page, 'Build estimate');
    await page
      .getByRole('checkbox', { name: new RegExp(`^${job.service}`) })
      .click();
    await expectAppAmounts(page, job);

    await sendEstimate(page);
    expectPrintedAmounts(await downloadPdfText(page), job);

    const clientPage = await openEmailedLink(context, server, client.email);
    expectPrintedAmounts(await clientPage.locator('body').innerText(), job);

    await acceptProposal(clientPage);
    await page.bringToFront();
    await pressButton(page, 'Convert to invoice');
    await expect(page.getByRole('heading', { name: 'INV-0001' })).toBeVisible();
    await expectAppAmounts(page, job);
  });
}
