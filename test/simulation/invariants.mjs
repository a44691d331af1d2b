import assert from 'node:assert/strict';
import { findMarkers } from './ledger.mjs';

const indexRecords = records =>
  Object.fromEntries(records.map(record => [record.id, record]));

const findDuplicates = values =>
  values.filter((value, index) => values.indexOf(value) !== index);

export const assertPhoneMatchesServer = async (phone, recordsByType) => {
  assert.deepEqual(
    phone.getView().getPendingChanges(),
    [],
    'The outbox is not empty',
  );
  for (const [type, records] of Object.entries(recordsByType)) {
    assert.deepEqual(
      indexRecords(await phone.listRecords(type)),
      indexRecords(records),
    );
  }
};

export const assertServerMatchesLedger = (recordsByType, ledger) => {
  const records = Object.values(recordsByType).flat();
  const markers = records.flatMap(findMarkers);
  const hasLostLink = line => {
    const shapeId = ledger.shapeIdsByLineId.get(line.id);
    return (
      shapeId &&
      !ledger.unlinkedShapeIds.has(shapeId) &&
      !line.measurementIds.includes(shapeId)
    );
  };

  assert.deepEqual(
    {
      lostMarkers: ledger
        .getExpectedMarkers()
        .filter(marker => !markers.includes(marker)),
      duplicatedMarkers: findDuplicates(markers).filter(
        marker => !ledger.copiedMarkers.has(marker),
      ),
      duplicatedNumbers: findDuplicates(
        recordsByType.proposals.map(({ number }) => number),
      ),
      lostDeletions: records.filter(
        ({ id }) => ledger.deletedIds.has(id) && !ledger.keptIds.has(id),
      ),
      lostLinks: recordsByType.proposals
        .flatMap(({ items }) => items)
        .filter(hasLostLink),
    },
    {
      lostMarkers: [],
      duplicatedMarkers: [],
      duplicatedNumbers: [],
      lostDeletions: [],
      lostLinks: [],
    },
  );
};
