import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** Forwards to PostgreSQL, so that a test can cut only its own connections. */
export const startDatabaseProxy = async databaseUrl => {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set();
  let isAvailable = true;

  const proxy = createServer({ noDelay: true }, socket => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(databaseUrl), {
      host: `127.0.0.1:${proxy.address().port}`,
      search: '',
    }).href,
    startOutage: () => {
      isAvailable = false;
      sockets.forEach(socket => socket.destroy());
    },
    endOutage: () => {
      isAvailable = true;
    },
    close: () => proxy.close(),
  };
};
