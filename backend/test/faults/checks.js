import assert from 'node:assert/strict';
import { range, uniqBy } from 'es-toolkit';
import { waitUntil } from '../operations/support/waitUntil.js';

// A shorter run ends before the imagery cache is full.
const MINIMUM_MEMORY_CHECK_DURATION_MS = 600_000;
const MAXIMUM_MEMORY_GROWTH = 1.1;

const countRows = async (database, table, conditions = {}) =>
  (await database(table).where(conditions).count())[0].count;

/** Covers an email's lease and the next run of the recovery tasks. */
export const waitUntilSettled = ({ database }) =>
  waitUntil(
    'no email is queued and no checkout is open',
    async () =>
      (await countRows(database, 'emails')) === 0 &&
      (await countRows(database, 'checkouts', { status: 'open' })) === 0,
    { timeoutMs: 300_000, intervalMs: 1_000 },
  );

const assertWritesExistOnce = async ({ database, jobs }) => {
  const expectedRows = [
    ['clients', { version: 2 }],
    ['properties', { version: 1 }],
    ['measurements', { version: 1 }],
    ['proposals', { status: 'accepted' }],
    ['invoices', {}],
    ['payments', { method: 'cash', amount: 300 }],
    ['payments', { method: 'card', amount: 477.6 }],
    ['activities', { event: 'proposal_sent' }],
    ['activities', { event: 'proposal_accepted' }],
    ['activities', { event: 'invoice_sent' }],
  ];
  for (const [table, conditions] of expectedRows) {
    assert.deepEqual(
      [table, conditions, await countRows(database, table, conditions)],
      [table, conditions, jobs.length],
    );
  }
};

const assertNumbersConsecutive = async ({ database, jobs }) => {
  for (const type of ['proposal', 'invoice']) {
    const rows = await database(`${type}s`).orderBy('number');
    assert.deepEqual(
      rows.map(({ number }) => Number(number.split('-')[1])),
      range(1, jobs.length + 1),
    );
    assert.deepEqual(
      new Map(rows.map(({ id, number }) => [id, number])),
      new Map(jobs.map(job => [job[type].id, job[type].number])),
    );
  }
};

const assertBalancesAddUp = async ({ database, jobs }) => {
  const balances = await database('invoices')
    .leftJoin('payments', 'payments.invoiceId', 'invoices.id')
    .groupBy('invoices.id')
    .select('total', 'amountPaid')
    .sum({ paymentTotal: 'amount' });
  assert.deepEqual(
    balances,
    jobs.map(() => ({ total: 777.6, amountPaid: 777.6, paymentTotal: 777.6 })),
  );
};

const assertChargesRecorded = async ({ cardProcessor, database }) => {
  const sessions = cardProcessor.sessions.listSessions({ status: 'complete' });
  const payments = await database('payments').where({ method: 'card' });
  assert.deepEqual(
    payments.map(payment => payment.externalId).sort(),
    sessions.map(session => session.payment_intent).sort(),
  );
};

const listEmailSubjects = (inbox, address) =>
  uniqBy(inbox.listMessages(address), ({ messageId }) => messageId)
    .map(({ subject }) => subject.split(' from ')[0])
    .sort();

/** A repeat counts as the same email only if it has the same Message-ID. */
const assertEmailsDelivered = async ({ database, inbox, jobs }) => {
  for (const { email, proposal, invoice } of jobs) {
    assert.deepEqual(listEmailSubjects(inbox, email), [
      `Invoice ${invoice.number}`,
      `Proposal ${proposal.number}`,
      `Receipt for invoice ${invoice.number}`,
      `Receipt for invoice ${invoice.number}`,
      `You accepted proposal ${proposal.number}`,
    ]);
  }
  const owner = await database('users').first();
  assert.deepEqual(
    listEmailSubjects(inbox, owner.email),
    jobs
      .flatMap(({ proposal, invoice }) => [
        `Oak Ridge HOA accepted ${proposal.number}`,
        `Oak Ridge HOA paid $477.60 on ${invoice.number}`,
      ])
      .sort(),
  );
  for (const table of ['proposals', 'invoices']) {
    assert.deepEqual(await database(table).distinct('deliveryStatus'), [
      { deliveryStatus: 'sent' },
    ]);
  }
};

const assertNoInternalErrors = ({ outputs }) =>
  assert.deepEqual(
    outputs.flatMap(
      ({ stdout }) => stdout.match(/.*"Request failed".*/g) ?? [],
    ),
    [],
  );

const assertOutputIsJson = ({ outputs }) =>
  assert.deepEqual(
    outputs.flatMap(
      ({ stdout, stderr }) => `${stdout}${stderr}`.match(/^[^{\n].*/gm) ?? [],
    ),
    [],
  );

const assertServersStopCleanly = async ({ servers }) =>
  assert.deepEqual(
    await Promise.all(servers.map(server => server.stopProcess())),
    [0, 0],
  );

const assertMemoryFlat = ({ memory }) => {
  for (const [name, medians] of Object.entries(memory)) {
    assert.ok(
      medians.at(-1) <= medians.at(-3) * MAXIMUM_MEMORY_GROWTH,
      `${name} grew from ${medians.at(-3)} MB to ${medians.at(-1)} MB`,
    );
  }
};

/** Each check takes the deployment with `jobs` and `memory`, and throws on failure. */
export const selectChecks = durationMs => ({
  'Every acknowledged write exists once': assertWritesExistOnce,
  'Document numbers are unique and consecutive': assertNumbersConsecutive,
  'Balances add up': assertBalancesAddUp,
  'Every card charge is recorded once': assertChargesRecorded,
  'Every queued email has gone out, under one Message-ID':
    assertEmailsDelivered,
  'No request got 500': assertNoInternalErrors,
  'Both servers are running, and exit with 0': assertServersStopCleanly,
  'Every line of output is JSON': assertOutputIsJson,
  ...(durationMs >= MINIMUM_MEMORY_CHECK_DURATION_MS && {
    'Memory is flat': assertMemoryFlat,
  }),
});
