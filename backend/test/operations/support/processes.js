import { execFileSync } from 'node:child_process';
import { waitUntil } from './waitUntil.js';

const PS_ROW = /^ *(\d+) +(\d+) +(\d+) +(\S+) +(.*)$/gm;

const listRunningProcesses = () =>
  [
    ...execFileSync('ps', ['-Awwo', 'pid,ppid,rss,stat,args'], {
      encoding: 'utf8',
      maxBuffer: Infinity,
    }).matchAll(PS_ROW),
  ]
    .map(([, id, parentId, rssKilobytes, state, command]) => ({
      id: Number(id),
      parentId: Number(parentId),
      rssMegabytes: rssKilobytes / 1024,
      isZombie: state.startsWith('Z'),
      command,
    }))
    .filter(({ isZombie }) => !isZombie);

/** Lists each child before its own descendants. */
export const listDescendants = (
  processId,
  processes = listRunningProcesses(),
) =>
  processes
    .filter(({ parentId }) => parentId === processId)
    .flatMap(child => [child, ...listDescendants(child.id, processes)]);

export const waitUntilExited = processes =>
  waitUntil(
    `processes ${processes.map(({ id }) => id).join(', ')} exit`,
    () => {
      const runningIds = listRunningProcesses().map(({ id }) => id);
      return processes.every(({ id }) => !runningIds.includes(id));
    },
    { intervalMs: 500 },
  );
