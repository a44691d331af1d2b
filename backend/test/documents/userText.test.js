import { beforeAll, describe, expect, test } from 'vitest';
import { createOwner } from '../support/accounts.js';
import {
  createSentProposal,
  postAcceptance,
  postDecline,
  reloadDocument,
} from '../support/documents.js';
import { readEmails, readSubjects } from '../support/inbox.js';
import { uploadImage } from '../support/media.js';
import { postPayment } from '../support/payments.js';
import { extractPdfText } from '../support/pdfText.js';
import {
  createClient,
  createMeasurement,
  createProperty,
  SAMPLE_ITEMS,
} from '../support/records.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { readPage } from './fixtures.js';

const server = setUpTestServer();

const buildMarkup = field => `=1+1"><u>${field}</u><%= 7 %>`;

const buildMarkupFields = (...fields) =>
  Object.fromEntries(fields.map(field => [field, buildMarkup(field)]));

const expectEscapedMarkup = html => {
  expect(html).toContain('=1+1&quot;&gt;&lt;u&gt;name&lt;/u&gt;&lt;%= 7 %&gt;');
  expect(html).not.toContain('<u>');
};

describe('markup and formulas in every field', () => {
  const documents = {};
  let owner;

  const sendProposal = async (property, shape) =>
    createSentProposal(
      owner,
      {
        ...buildMarkupFields('notes'),
        property,
        depositPct: 25,
        items: [
          { ...SAMPLE_ITEMS[0], measurementIds: [shape.id] },
          {
            ...SAMPLE_ITEMS[1],
            ...buildMarkupFields('id', 'description'),
            isOptional: true,
          },
        ],
      },
      {
        ...buildMarkupFields('message'),
        snapshotUrl: await uploadImage(owner),
      },
    );

  beforeAll(async () => {
    owner = await createOwner(server);
    await owner
      .patch(
        '/company',
        buildMarkupFields(
          'name',
          'terms',
          'phone',
          'address',
          'paymentInstructions',
        ),
      )
      .expect(200);
    const client = await createClient(owner, {
      ...buildMarkupFields('billingAddress'),
      name: buildMarkup('client'),
    });
    const property = await createProperty(owner, {
      clientId: client.id,
      address: buildMarkup('property'),
    });
    const shape = await createMeasurement(owner, {
      ...buildMarkupFields('label'),
      propertyId: property.id,
    });

    documents.open = await sendProposal(property, shape);
    documents.declined = await sendProposal(property, shape);
    await postDecline(
      server,
      documents.declined,
      buildMarkupFields('declineReason'),
    ).expect(303);
    documents.accepted = await sendProposal(property, shape);
    await postAcceptance(server, documents.accepted, {
      ...buildMarkupFields('acceptedName'),
      selectedItemIds: [buildMarkup('id')],
    }).expect(303);
    const { invoiceId } = await reloadDocument(owner, documents.accepted);
    documents.invoiced = await reloadDocument(owner, { id: invoiceId });
    await postPayment(
      owner,
      documents.invoiced,
      buildMarkupFields('reference'),
    ).expect(201);
  });

  test.each(['open', 'declined', 'accepted', 'invoiced'])(
    'stay text on the page of a job that is %s',
    async state => {
      const query = new URLSearchParams({
        ...buildMarkupFields('acceptedName', 'declineReason', 'notice'),
        selectedItemIds: buildMarkup('id'),
        step: 'accept',
      });

      expectEscapedMarkup(
        await readPage(server, documents[state], `?${query}`),
      );
    },
  );

  test.each([
    ['accepted', ['notes', 'acceptedName']],
    ['invoiced', ['paymentInstructions']],
  ])('stay text in the PDF of a job that is %s', async (state, ownFields) => {
    const { body } = await owner.get(documents[state].pdfUrl);

    const text = (await extractPdfText(body)).replaceAll(' ', '');

    const printedFields = text.match(/(?<==1\+1"><u>)\w+(?=<\/u><%=7%>)/g);
    expect(new Set(printedFields)).toEqual(
      new Set([
        'name',
        'address',
        'phone',
        'client',
        'billingAddress',
        'property',
        'label',
        'description',
        'terms',
        ...ownFields,
      ]),
    );
  });

  test('stay text in every email', async () => {
    const emails = [
      ...(await readEmails(server, owner.user.email)),
      ...(await readEmails(server, documents.open.recipientEmail)),
    ];

    expect(emails).toHaveLength(7);
    emails.forEach(({ html }) => expectEscapedMarkup(html));
  });
});

describe('in an email', () => {
  const sendAndReadEmail = async (companyFields, sendFields) => {
    const owner = await createOwner(server, companyFields);
    const proposal = await createSentProposal(owner, {}, sendFields);
    return (await readEmails(server, proposal.recipientEmail))[0];
  };

  test('a line break in the company name adds no header', async () => {
    const email = await sendAndReadEmail({
      name: 'Acme\r\nBcc: other@example.com',
    });

    expect(email.subject).toBe(
      'Proposal P-0001 from Acme Bcc: other@example.com',
    );
    expect(email.recipients).toHaveLength(1);
  });

  test("a line break in the client's name adds no header", async () => {
    const owner = await createOwner(server);
    const client = await createClient(owner, { name: 'Pat\nX-Priority: 1' });
    const property = await createProperty(owner, { clientId: client.id });

    await postDecline(server, await createSentProposal(owner, { property }));

    expect(await readSubjects(server, owner.user.email)).toEqual([
      'Pat X-Priority: 1 declined P-0001',
    ]);
  });

  test('an address in the company name does not become the sender', async () => {
    const name = 'Acme" <other@example.com>, "Lawns';

    expect((await sendAndReadEmail({ name })).from).toEqual({
      name,
      address: 'documents@yardmark.test',
    });
  });

  test('an encoded word in the company name adds no line break', async () => {
    const email = await sendAndReadEmail({
      name: '=?utf-8?Q?Acme=0D=0ALawns?=',
    });

    expect(email.subject).toBe(
      'Proposal P-0001 from = ?utf-8?Q?Acme=0D=0ALawns?=',
    );
  });

  test('the message keeps its markup as text, and its line breaks', async () => {
    const email = await sendAndReadEmail({}, { message: '<b>Hi</b>\nPat' });

    expect(email.html).toContain('&lt;b&gt;Hi&lt;/b&gt;<br>Pat');
  });
});
