import { selectRows } from './records.js';

export const insertRefund = (write, fields) =>
  write.database('refunds').insert({ ...fields, companyId: write.company.id });

export const findRefunds = (scope, conditions) =>
  selectRows(scope, 'refunds').where(conditions);

export const updateRefund = (write, id, fields) =>
  selectRows(write, 'refunds').where({ id }).update(fields);
