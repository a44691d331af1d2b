import assert from 'node:assert/strict';
import { findMarkers } from './ledger.mjs';

const chooseSide = ({ random, ledger }, { actions }, { id, problem }) => {
  const [keptSide, rejectedSide] = random.pickItem([
    ['mine', 'theirs'],
    ['theirs', 'mine'],
  ]);
  for (const { field, [rejectedSide]: rejected } of problem.conflicts) {
    ledger.recordRemoved(
      field === 'line' ? rejected : { [field]: rejected[field] },
    );
  }
  return actions.resolveConflict(id, keptSide);
};

const cancelDeletion = ({ ledger }, { actions }, { id }) => {
  ledger.keptIds.add(id);
  return actions.discardChange(id);
};

const reconsiderDeletion = (schedule, app, change) => {
  if (schedule.random.isChosen(0.5)) {
    return cancelDeletion(schedule, app, change);
  }
  schedule.ledger.recordRemoved(
    app.store.getState().replica.view.getRecord(change.type, change.id),
  );
  return app.actions.resolveConflict(change.id, 'mine');
};

const restoreChange = ({ ledger }, { actions }, { id, lastValue }) => {
  const shapeIds = (lastValue.items ?? []).flatMap(
    line => line.measurementIds ?? [],
  );
  [id, ...shapeIds].forEach(keptId => ledger.keptIds.add(keptId));
  return actions.restoreChange(id);
};

const copyDraft = (schedule, app, change) => {
  if (!change.value) {
    return cancelDeletion(schedule, app, change);
  }
  findMarkers(change.value).forEach(marker =>
    schedule.ledger.copiedMarkers.add(marker),
  );
  return app.actions.keepAsNewDraft(change.id);
};

const DECISIONS = {
  conflict: chooseSide,
  editedBeforeDeletion: reconsiderDeletion,
  deleted: restoreChange,
  parentDeleted: restoreChange,
  frozen: copyDraft,
};

/** Answers the first problem in the list of pending changes. */
export const resolveProblem = async (schedule, phone) => {
  const change = phone
    .getView()
    .getPendingChanges()
    .find(({ problem }) => problem);
  if (change) {
    const { kind, message } = change.problem;
    assert.notEqual(kind, 'refused', `A valid edit was refused: ${message}`);
    schedule.countEvent(kind);
    await DECISIONS[kind](schedule, phone.app, change);
  }
};
