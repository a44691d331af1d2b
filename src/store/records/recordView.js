import isDeepEqual from 'fast-deep-equal';
import { getLinkedShapeIds } from '../../../backend/domain/lineItems.js';
import { resolveChange } from '../outbox/resolveChange.js';
import {
  deriveDraft,
  deriveMeasurement,
  getRecordDefaults,
  hasLivePricing,
} from './recordDefaults.js';
import { createRecordTable } from './recordTable.js';
import {
  DOCUMENT_TYPES,
  isFrozenDocument,
  mapRecordTypes,
} from './recordTypes.js';

/**
 * What screens read: the server's records with the outbox applied on top.
 * `getState` returns the store's state, for its company and user.
 */
export const createRecordView = ({ serverRecords, outbox, getState }) => {
  const tables = mapRecordTypes(createRecordTable);
  const pendingChangesById = new Map();
  // Clients and properties whose drafts are priced on the phone, because a
  // local edit can make the server's totals stale.
  const editedParentIds = new Set();
  let cachedPendingChanges = null;

  const isShapeDeleted = id =>
    Boolean(serverRecords.getTombstone(id)) && !outbox.getChange(id);

  const resolveOutboxChange = change =>
    resolveChange(change, {
      serverRecord: serverRecords.getLiveRecord(change.type, change.id),
      isShapeDeleted,
    });

  const refreshPendingChange = id => {
    const change = outbox.getChange(id);
    if (change) {
      pendingChangesById.set(id, { ...change, ...resolveOutboxChange(change) });
      cachedPendingChanges = null;
    } else if (pendingChangesById.delete(id)) {
      cachedPendingChanges = null;
    }
    return pendingChangesById.get(id);
  };

  const applyPendingChange = (pendingChange, serverRecord) => {
    const { type, id, value, problem, createdAt, updatedAt } = pendingChange;
    if (isFrozenDocument(type, serverRecord)) {
      return serverRecord;
    }
    if (!value) {
      return problem ? serverRecord : undefined;
    }
    const { company, session } = getState();
    const record = {
      ...(serverRecord ??
        getRecordDefaults(type, { company, user: session.user, createdAt })),
      ...value,
      id,
      updatedAt,
      ...(serverRecord?.deletedAt && !problem && { deletedAt: null }),
    };
    return type === 'measurements' ? deriveMeasurement(record) : record;
  };

  const isPricedLocally = (type, record) =>
    DOCUMENT_TYPES.includes(type) &&
    hasLivePricing(record) &&
    (pendingChangesById.has(record.id) ||
      editedParentIds.has(record.propertyId) ||
      editedParentIds.has(record.clientId)) &&
    serverRecords.areChildrenLoaded('measurements', record.propertyId);

  const priceLocally = (type, draft) => {
    const previous = tables[type].getRecord(draft.id);
    const priced = deriveDraft(type, draft, {
      company: getState().company,
      client: tables.clients.getRecord(draft.clientId),
      measurements: tables.measurements.getChildren(draft.propertyId),
    });
    return isDeepEqual(priced, previous) ? previous : priced;
  };

  const refreshRecord = ({ type, id }) => {
    const serverRecord = serverRecords.getRecord(type, id);
    const pendingChange = refreshPendingChange(id);
    const record = pendingChange
      ? applyPendingChange(pendingChange, serverRecord)
      : serverRecord;
    tables[type].setRecord(
      id,
      record && isPricedLocally(type, record)
        ? priceLocally(type, record)
        : record,
    );
  };

  const findDrafts = parentId =>
    DOCUMENT_TYPES.flatMap(type =>
      tables[type]
        .getChildren(parentId)
        .filter(document => isPricedLocally(type, document))
        .map(({ id }) => ({ type, id })),
    );

  /** Returns the record's input before local pricing, which drops links. */
  const getUnpricedRecord = (type, id) =>
    pendingChangesById.get(id)?.value ?? serverRecords.getRecord(type, id);

  const findDraftsOfShape = id => {
    const shape =
      tables.measurements.getRecord(id) ??
      serverRecords.getRecord('measurements', id) ??
      outbox.getChange(id)?.lastValue;
    if (outbox.getChange(id)) {
      editedParentIds.add(shape.propertyId);
    }
    return findDrafts(shape?.propertyId).filter(
      draft =>
        pendingChangesById.get(draft.id)?.problem ||
        getLinkedShapeIds(
          getUnpricedRecord(draft.type, draft.id) ?? {},
        ).includes(id),
    );
  };

  const findDraftsOfClient = id => {
    if (outbox.getChange(id)) {
      editedParentIds.add(id);
    }
    return findDrafts(id);
  };

  const findDependentDrafts = ({ type, id }) => {
    if (type === 'measurements') {
      return findDraftsOfShape(id);
    }
    return type === 'clients' ? findDraftsOfClient(id) : [];
  };

  /** @param {{ type: string, id: string }[]} references */
  const refreshRecords = references => {
    const isDocument = ({ type }) => DOCUMENT_TYPES.includes(type);
    const dependentDrafts = references.flatMap(findDependentDrafts);
    // Documents come last, since their prices depend on the other types.
    references
      .filter(reference => !isDocument(reference))
      .forEach(refreshRecord);
    references.filter(isDocument).forEach(refreshRecord);
    new Map(dependentDrafts.map(draft => [draft.id, draft])).forEach(
      refreshRecord,
    );
  };

  const getPendingChanges = () => {
    cachedPendingChanges ??= [...pendingChangesById.values()].sort(
      (first, second) => first.sequence - second.sequence,
    );
    return cachedPendingChanges;
  };

  return {
    refreshRecords,
    resolveOutboxChange,
    getUnpricedRecord,
    getPendingChanges,
    getPendingChange: id => pendingChangesById.get(id),
    getRecord: (type, id) => tables[type].getRecord(id),
    getRecords: type => tables[type].getRecords(),
    getChildren: (type, parentId) => tables[type].getChildren(parentId),
  };
};
