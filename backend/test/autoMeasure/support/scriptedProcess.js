/** Stands in for the inference process, and does what each job's `action` says. */
const ACTIONS = {
  reply: job => process.send({ result: job.value }),
  fail: () => process.send({ error: new RangeError('Scripted failure') }),
  exit: () => process.exit(3),
  hang: () => {},
};

process.on('message', job => ACTIONS[job.action](job));
