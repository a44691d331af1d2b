import { buildClientSearchText } from '../domain/search.js';
import { selectRows } from './records.js';

/** Call after a change to a client or to one of its properties. */
export const refreshClientSearchText = async (write, clientId) => {
  const client = await selectRows(write, 'clients')
    .where({ id: clientId })
    .first();
  const properties = await selectRows(write, 'properties')
    .where({ clientId })
    .select('address');
  await selectRows(write, 'clients')
    .where({ id: clientId })
    .update({ searchText: buildClientSearchText(client, properties) });
};
