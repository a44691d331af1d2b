import assert from 'node:assert/strict';
import { deleteUserSessions } from '../../backend/models/sessions.js';
import { pickRecord } from './editSteps.mjs';
import { findMarkers, formatMarker } from './ledger.mjs';

const MAX_RETRY_COUNT = 10;

/** Presses Retry until the server gives an answer. */
const retryCommand = async (phone, runCommand, retryCount = 0) => {
  try {
    return await runCommand();
  } catch (error) {
    await phone.waitUntilIdle();
    if (
      !error.isRetryable ||
      !phone.isUsable() ||
      retryCount === MAX_RETRY_COUNT
    ) {
      throw error;
    }
    return retryCommand(phone, runCommand, retryCount + 1);
  }
};

export const synchronizePhone = (schedule, phone) =>
  phone.app.actions.syncRecords();

export const killApp = async (schedule, phone) => {
  phone.app.isKilled = true;
};

export const signOut = (schedule, phone) => phone.app.actions.signOut();

export const expireSession = ({ server }, phone) =>
  deleteUserSessions(server.dependencies.database, phone.userId);

export const recordPayment = async ({ ledger, invoiceId }, phone) => {
  const payment = {
    amount: 1,
    method: 'check',
    reference: formatMarker(ledger.createMarker()),
  };
  await retryCommand(phone, () =>
    phone.app.actions.recordPayment(invoiceId, payment),
  );
  ledger.recordSaved(payment);
};

export const sendProposal = async (schedule, phone) => {
  const previewed = await pickRecord(schedule, phone, 'proposals');
  if (previewed) {
    const request = { recipientEmail: 'client@example.com', message: '' };
    const sent = await retryCommand(phone, () =>
      phone.app.actions.sendDocument('proposals', previewed, request),
    );
    assert.deepEqual(
      findMarkers(sent),
      findMarkers(previewed),
      'The sent proposal differs from its preview',
    );
    schedule.countEvent('proposalSent');
  }
};

/** The owner deletes a client, with all that the server holds for it, elsewhere. */
export const deleteClient = async (schedule, phone) => {
  const { ledger, company } = schedule;
  const client = await pickRecord(schedule, phone, 'clients');
  const recordsBefore = await company.listAllRecords();
  if (
    !recordsBefore.clients.some(
      ({ id, deletedAt }) => id === client?.id && !deletedAt,
    )
  ) {
    return;
  }
  await company.api.deleteRecord('clients', client.id, {});
  const remainingIds = Object.values(await company.listAllRecords())
    .flat()
    .map(({ id }) => id);
  for (const record of Object.values(recordsBefore).flat()) {
    if (!remainingIds.includes(record.id) || record.id === client.id) {
      ledger.recordRemoved(record);
      ledger.unlinkedShapeIds.add(record.id);
    }
  }
};
