import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { assertDatabaseReachable } from '../../config/database.js';
import { waitUntil } from '../operations/support/waitUntil.js';

const readOutput = (command, ...commandArguments) =>
  execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();

/** PostgreSQL refuses to run as root. */
const getClusterOwner = () =>
  process.getuid() === 0
    ? {
        uid: Number(readOutput('id', '-u', 'nobody')),
        gid: Number(readOutput('id', '-g', 'nobody')),
      }
    : { uid: process.getuid(), gid: process.getgid() };

const isReachable = url =>
  assertDatabaseReachable(url).then(
    () => true,
    () => false,
  );

/** Creates a private cluster in a temporary directory, without starting it. */
export const createPostgresCluster = async port => {
  const binaryDirectory = readOutput('pg_config', '--bindir');
  const directory = await mkdtemp(path.join(tmpdir(), 'yardmark-postgres-'));
  const owner = getClusterOwner();
  const options = { ...owner, cwd: directory, env: { PGDATA: directory } };
  const url = `postgresql://yardmark@127.0.0.1:${port}/postgres`;
  let postmaster;
  let pendingExit;

  await chown(directory, owner.uid, owner.gid);
  execFileSync(
    path.join(binaryDirectory, 'initdb'),
    ['--username=yardmark', '--auth=trust', '--encoding=UTF8', '--no-sync'],
    options,
  );

  /** SIGINT is a fast shutdown. SIGQUIT is an immediate one, as in a crash. */
  const stopCluster = signal => {
    postmaster?.kill(signal);
    return pendingExit;
  };

  return {
    url,
    stopCluster,
    startCluster: async () => {
      postmaster = spawn(
        path.join(binaryDirectory, 'postgres'),
        ['-h', '127.0.0.1', '-p', String(port), '-k', directory],
        { ...options, stdio: 'ignore' },
      );
      pendingExit = once(postmaster, 'exit');
      await waitUntil('PostgreSQL accepts connections', () => isReachable(url));
    },
    close: async () => {
      await stopCluster('SIGQUIT');
      await rm(directory, { recursive: true });
    },
  };
};
