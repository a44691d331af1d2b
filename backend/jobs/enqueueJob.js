/**
 * Adds a job. In a transaction, the job commits or rolls back with it.
 * @param {import('knex').Knex} database
 * @param {string} taskName A key of TASKS in jobs/index.js.
 * @param {{ runAt?: string, maxAttempts?: number, jobKey?: string }} [options]
 */
export const enqueueJob = (
  database,
  taskName,
  payload,
  { runAt = null, maxAttempts = null, jobKey = null } = {},
) =>
  database.raw(
    'select graphile_worker.add_job(?, ?, run_at => ?, max_attempts => ?, job_key => ?)',
    [taskName, JSON.stringify(payload), runAt, maxAttempts, jobKey],
  );
