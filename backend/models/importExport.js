import { groupBy, mapKeys, snakeCase } from 'es-toolkit';
import { selectRows } from './records.js';

const PAGE_SIZE = 250;

/** Takes the company's import lock until `transaction` ends, if it is free. */
export const tryLockImports = async (transaction, companyId) => {
  const { rows } = await transaction.raw(
    'select pg_try_advisory_xact_lock(hashtextextended(?, 0)) as is_locked',
    [`import ${companyId}`],
  );
  return rows[0].is_locked;
};

/**
 * Updates many records in one statement and increments their `version`.
 * @param {object[]} fieldsList Each has `id` and the same other fields.
 */
export const updateRecords = async (write, recordType, fieldsList) => {
  if (fieldsList.length === 0) {
    return;
  }
  const rows = fieldsList.map(fields =>
    mapKeys(fields, (value, key) => snakeCase(key)),
  );
  const assignments = Object.keys(rows[0])
    .filter(column => column !== 'id')
    .map(column => `${column} = input.${column}`);
  await write.database.raw(
    `update :recordType: as record
     set ${assignments.join(', ')}, version = record.version + 1,
       change_sequence = :changeSequence, updated_at = :now
     from jsonb_populate_recordset(cast(null as :recordType:), :rows) as input
     where record.id = input.id and record.company_id = :companyId`,
    {
      recordType,
      changeSequence: write.company.changeSequence,
      now: write.now,
      rows: JSON.stringify(rows),
      companyId: write.company.id,
    },
  );
};

/** Yields the rows of `query`, oldest first, holding no connection in between. */
async function* readPages(query, recordType, orderColumn = 'createdAt') {
  const keyColumns = [`${recordType}.${orderColumn}`, `${recordType}.id`];
  const selectPage = () =>
    query.clone().select(keyColumns).orderBy(keyColumns).limit(PAGE_SIZE);
  let rows = await selectPage();
  while (rows.length > 0) {
    const lastKey = [rows.at(-1)[orderColumn], rows.at(-1).id];
    yield rows;
    rows = await selectPage().whereRaw('(??, ??) > (?, ?)', [
      ...keyColumns,
      ...lastKey,
    ]);
  }
}

export const findPropertiesByClientId = async (scope, clientIds) =>
  groupBy(
    await selectRows(scope, 'properties')
      .whereRaw('client_id = any(?)', [clientIds])
      .orderBy(['createdAt', 'address'])
      .select('clientId', 'address', 'lat', 'lng'),
    property => property.clientId,
  );

/** @returns {AsyncGenerator<{ client: object, properties: object[] }[]>} */
export async function* readClientPages(scope) {
  const query = selectRows(scope, 'clients')
    .whereNull('deletedAt')
    .select('name', 'email', 'phone', 'billingAddress', 'notes', 'isTaxExempt');
  for await (const clients of readPages(query, 'clients')) {
    const propertiesByClientId = await findPropertiesByClientId(
      scope,
      clients.map(client => client.id),
    );
    yield clients.map(client => ({
      client,
      properties: propertiesByClientId[client.id] ?? [],
    }));
  }
}

export const readPriceItemPages = scope =>
  readPages(selectRows(scope, 'priceItems').select('*'), 'priceItems');

export const readInvoicePages = scope =>
  readPages(
    selectRows(scope, 'invoices')
      .join('clients', 'clients.id', 'invoices.clientId')
      .select('clients.name as clientName', 'number', 'issuedAt', 'voidedAt')
      .select('dueDate', 'currency', 'itemsTotal', 'discount', 'subtotal')
      .select('tax', 'total', 'amountPaid'),
    'invoices',
  );

export const readPaymentPages = scope =>
  readPages(
    selectRows(scope, 'payments')
      .join('clients', 'clients.id', 'payments.clientId')
      .join('invoices', 'invoices.id', 'payments.invoiceId')
      .select(
        'payments.*',
        'clients.name as clientName',
        'invoices.number as invoiceNumber',
        'invoices.currency',
      ),
    'payments',
    'paidAt',
  );
