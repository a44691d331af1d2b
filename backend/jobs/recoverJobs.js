/**
 * A task. graphile-worker keeps the job of a killed or disconnected process
 * locked for four hours, and a job with no attempts left forever. A live job
 * that this unlocks runs twice, which every task must tolerate.
 */
export const recoverJobs = ({ database }) =>
  database.raw(`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at < now() - interval '90 seconds'));
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and locked_at is null));
  `);
