/** Child process entry point. Answers each job with `{ result }` or `{ error }`. */
import { analyzeLot } from '../lot/analyzeLot.js';
import { loadModel } from './loadModel.js';

process.on('disconnect', () => process.exit());

const pendingModel = loadModel();

process.on('message', async job => {
  try {
    process.send({ result: await analyzeLot(await pendingModel, job) });
  } catch (error) {
    process.send({ error });
  }
});
