import { randomUUID } from 'node:crypto';
import { isFrozenDocument } from '../../src/store/records/recordTypes.js';
import { createRectangle } from '../support/measureResult.js';
import { formatMarker } from './ledger.mjs';

const TEXT_FIELDS = {
  clients: ['name', 'phone', 'notes'],
  properties: ['address'],
  measurements: ['label', 'name'],
  proposals: ['notes'],
  activities: ['text'],
};

const createSquare = ({ random }) => {
  const sideFeet = random.pickItem([10, 20, 30, 40]);
  return createRectangle(
    { lat: 40, lng: -83 },
    { west: 0, south: 0, east: sideFeet, north: sideFeet },
  );
};

const createText = ({ ledger }) => formatMarker(ledger.createMarker());

/** Picks in creation order, so that a seed does not depend on random ids. */
export const pickRecord = async (schedule, phone, type) => {
  await phone.listRecords(type);
  const records = schedule.recordIds
    .map(id => phone.getView().getRecord(type, id))
    .filter(
      record => record && !record.deletedAt && !isFrozenDocument(type, record),
    );
  return schedule.random.pickItem(records);
};

/** Editing a record whose deletion is pending is a decision to keep it. */
const saveEdit = ({ ledger }, phone, type, fields, options) => {
  if (phone.getView().getPendingChange(fields.id)?.value === null) {
    ledger.keptIds.add(fields.id);
  }
  return phone.app.actions.saveRecord(type, fields, options);
};

const createLine = (schedule, shape) => {
  const id = randomUUID();
  const line = {
    id,
    description: createText(schedule),
    unit: 'sqft',
    qty: 1,
    unitPrice: schedule.ledger.createMarker(),
  };
  if (!shape) {
    return line;
  }
  schedule.ledger.shapeIdsByLineId.set(id, shape.id);
  return { ...line, measurementIds: [shape.id] };
};

const NEW_RECORDS = {
  clients: { buildFields: schedule => ({ name: createText(schedule) }) },
  properties: {
    parentType: 'clients',
    buildFields: (schedule, { id }) => ({
      clientId: id,
      address: createText(schedule),
    }),
  },
  measurements: {
    parentType: 'properties',
    buildFields: (schedule, { id }) => ({
      propertyId: id,
      label: createText(schedule),
      geometry: createSquare(schedule),
    }),
  },
  proposals: {
    parentType: 'properties',
    buildFields: (schedule, { id, clientId }) => ({
      clientId,
      propertyId: id,
      items: [createLine(schedule)],
    }),
  },
  activities: {
    parentType: 'clients',
    buildFields: (schedule, { id }) => ({
      clientId: id,
      text: createText(schedule),
    }),
  },
};

export const EDITED_TYPES = Object.keys(NEW_RECORDS);

export const createRecord = async (
  schedule,
  phone,
  type = schedule.random.pickItem(EDITED_TYPES),
) => {
  const { parentType, buildFields } = NEW_RECORDS[type];
  const parent = parentType && (await pickRecord(schedule, phone, parentType));
  if (parent || !parentType) {
    const fields = { id: randomUUID(), ...buildFields(schedule, parent) };
    schedule.recordIds.push(fields.id);
    await phone.app.actions.saveRecord(type, fields);
    schedule.ledger.recordSaved(fields);
  }
};

export const openForm = async (schedule, phone) => {
  const type = schedule.random.pickItem(EDITED_TYPES);
  phone.app.form = { type, base: await pickRecord(schedule, phone, type) };
};

/** The form holds the record as it was when opened, however stale by now. */
export const submitForm = async (schedule, phone) => {
  const { type, base } = phone.app.form ?? {};
  phone.app.form = null;
  if (base) {
    const field = schedule.random.pickItem(TEXT_FIELDS[type]);
    const fields = { [field]: createText(schedule) };
    schedule.ledger.recordRemoved({ [field]: base[field] });
    await saveEdit(schedule, phone, type, { ...base, ...fields }, { base });
    schedule.ledger.recordSaved(fields);
  }
};

export const editField = async (schedule, phone) => {
  await openForm(schedule, phone);
  await submitForm(schedule, phone);
};

export const resizeShape = async (schedule, phone) => {
  const shape = await pickRecord(schedule, phone, 'measurements');
  if (shape) {
    await saveEdit(schedule, phone, 'measurements', {
      id: shape.id,
      geometry: createSquare(schedule),
    });
  }
};

/** Returns the new `items`, with the values that the edit removes and adds. */
const buildLineEdit = (schedule, { items }, shapes) => {
  const { random, ledger } = schedule;
  const line = random.pickItem(items);
  if (!line || random.isChosen(0.35)) {
    const added = createLine(schedule, random.pickItem([undefined, ...shapes]));
    return { items: [...items, added], added };
  }
  if (random.isChosen(0.2)) {
    return { items: items.filter(item => item !== line), removed: line };
  }
  const added = random.isChosen(0.5)
    ? { description: createText(schedule) }
    : { unitPrice: ledger.createMarker() };
  const [field] = Object.keys(added);
  return {
    items: items.map(item => (item === line ? { ...line, ...added } : item)),
    added,
    removed: { [field]: line[field] },
  };
};

export const editLines = async (schedule, phone) => {
  const draft = await pickRecord(schedule, phone, 'proposals');
  if (draft) {
    const shapes = await phone.app.actions.loadMeasurements(draft.propertyId);
    const { items, added, removed } = buildLineEdit(
      schedule,
      phone.getView().getRecord('proposals', draft.id),
      shapes,
    );
    schedule.ledger.recordRemoved(removed);
    await saveEdit(schedule, phone, 'proposals', { id: draft.id, items });
    schedule.ledger.recordSaved(added);
  }
};

export const deleteRecord = async (schedule, phone) => {
  const type = schedule.random.pickItem([
    'measurements',
    'proposals',
    'activities',
  ]);
  const record = await pickRecord(schedule, phone, type);
  if (record) {
    schedule.ledger.recordRemoved(record);
    schedule.ledger.unlinkedShapeIds.add(record.id);
    await phone.app.actions.deleteRecord(type, record.id);
    schedule.ledger.deletedIds.add(record.id);
    phone.app.lastDeletion = { type, record };
  }
};

export const undoDeletion = async ({ ledger }, phone) => {
  const { type, record } = phone.app.lastDeletion ?? {};
  phone.app.lastDeletion = null;
  if (record && !phone.getView().getRecord(type, record.id)) {
    ledger.keptIds.add(record.id);
    await phone.app.actions.saveRecord(type, record);
    ledger.recordUndone(record);
  }
};
