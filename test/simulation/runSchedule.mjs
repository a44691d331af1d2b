import { AssertionError } from 'node:assert';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../../src/services/ApiError.js';
import * as commands from './commandSteps.mjs';
import { createCompany } from './company.mjs';
import { resolveProblem } from './decisionSteps.mjs';
import * as edits from './editSteps.mjs';
import {
  assertPhoneMatchesServer,
  assertServerMatchesLedger,
} from './invariants.mjs';
import { createLedger } from './ledger.mjs';
import { createPhone } from './phone.mjs';
import { createRandom } from './random.mjs';

const PHONE_COUNT = 3;
const STEP_COUNT = 50;
const INTERLEAVE_PROBABILITY = 0.12;
const MAX_SETTLING_ROUND_COUNT = 50;

// These need no network, so they can also happen during a phone's own request.
const LOCAL_STEPS = [
  [4, edits.createRecord],
  [8, edits.editField],
  [10, edits.editLines],
  [2, edits.resizeShape],
  [3, edits.openForm],
  [3, edits.submitForm],
  [2, edits.deleteRecord],
  [4, edits.undoDeletion],
  [4, resolveProblem],
  [2, commands.killApp],
];

const ALL_STEPS = [
  ...LOCAL_STEPS,
  [16, commands.synchronizePhone],
  [1, commands.expireSession],
  [1, commands.signOut],
  [1, commands.recordPayment],
  [1, commands.sendProposal],
  [1, commands.deleteClient],
];

const runStep = async (schedule, phone, step) => {
  try {
    schedule.countEvent(step.name);
    await step(schedule, phone);
  } catch (error) {
    const isShownToUser = error instanceof ApiError || phone.app.isKilled;
    if (!isShownToUser || error instanceof AssertionError) {
      schedule.errors.push(error);
    }
  }
};

const signIn = (schedule, phone) => phone.signIn();

const runNextStep = async schedule => {
  const phone = schedule.random.pickItem(schedule.phones);
  await phone.restartIfKilled();
  const step = phone.isUsable()
    ? schedule.random.pickWeighted(ALL_STEPS)
    : signIn;
  schedule.current = { phone, step };
  await runStep(schedule, phone, step);
  await phone.waitUntilIdle();
  if (schedule.random.isChosen(0.2)) {
    await schedule.delayedRequests.shift()?.();
  }
};

/** Runs while a request is in flight. A user waits for their own command. */
const interleaveStep = async schedule => {
  const { random, current } = schedule;
  if (!current || !random.isChosen(INTERLEAVE_PROBABILITY)) {
    return;
  }
  const phone = random.pickItem([current.phone, ...schedule.phones]);
  const isRequester = phone === current.phone;
  if (
    phone.isUsable() &&
    (!isRequester || current.step === commands.synchronizePhone)
  ) {
    const steps = isRequester
      ? LOCAL_STEPS
      : [...LOCAL_STEPS, [30, commands.synchronizePhone]];
    schedule.current = null;
    await runStep(schedule, phone, random.pickWeighted(steps));
    schedule.current = current;
  }
};

const syncAllPhones = async ({ phones }) => {
  for (const phone of phones) {
    await phone.restartIfKilled();
    await phone.app.actions.syncRecords();
    if (!phone.isUsable()) {
      await phone.signIn();
      await phone.app.actions.syncRecords();
    }
  }
};

/** Syncs and answers problems, without faults, until every outbox is empty. */
const settlePhones = async schedule => {
  const hasChanges = phone => phone.getView().getPendingChanges().length > 0;
  await syncAllPhones(schedule);
  for (
    let round = 0;
    round < MAX_SETTLING_ROUND_COUNT && schedule.phones.some(hasChanges);
    round += 1
  ) {
    const phone = schedule.phones.find(hasChanges);
    await resolveProblem(schedule, phone);
    await phone.app.actions.syncRecords();
  }
  await syncAllPhones(schedule);
};

const seedSharedRecords = async schedule => {
  const [phone] = schedule.phones;
  await phone.restartIfKilled();
  for (const type of ['clients', ...edits.EDITED_TYPES]) {
    await edits.createRecord(schedule, phone, type);
  }
  await syncAllPhones(schedule);
  const items = [
    {
      description: 'Work',
      unit: 'each',
      qty: 1000,
      unitPrice: schedule.ledger.createMarker(),
    },
  ];
  await schedule.company.api.saveRecord('invoices', schedule.invoiceId, {
    value: { clientId: schedule.recordIds[0], items },
  });
};

const assertConverged = async ({ company, ledger, phones }) => {
  const recordsByType = await company.listAllRecords();
  assertServerMatchesLedger(recordsByType, ledger);
  for (const phone of phones) {
    await assertPhoneMatchesServer(phone, recordsByType);
    phone.app.isKilled = true;
    await phone.restartIfKilled();
    await assertPhoneMatchesServer(phone, recordsByType);
  }
};

/** Drives the phones of a new company through the schedule of `seed`. */
export const runSchedule = async ({ server, seed, countEvent }) => {
  const random = createRandom(seed);
  const schedule = {
    server,
    random,
    countEvent,
    company: await createCompany(server),
    ledger: createLedger(),
    invoiceId: randomUUID(),
    faultProbability: random.pickItem([0.1, 0.25, 0.5]),
    hasFaults: false,
    phones: [],
    recordIds: [],
    delayedRequests: [],
    errors: [],
    interleaveStep: () => interleaveStep(schedule),
  };
  while (schedule.phones.length < PHONE_COUNT) {
    schedule.phones.push(
      await createPhone(schedule, await schedule.company.addMember()),
    );
  }
  await seedSharedRecords(schedule);

  schedule.hasFaults = true;
  for (let index = 0; index < STEP_COUNT; index += 1) {
    await runNextStep(schedule);
    if (schedule.errors.length > 0) {
      throw schedule.errors[0];
    }
  }
  schedule.hasFaults = false;

  await settlePhones(schedule);
  await assertConverged(schedule);
};
