import assert from 'node:assert';

import type { Write } from './editLog';
import type { Outcome } from './runScenario';

/** Edits in one millisecond are dated a few milliseconds apart. Distinct times differ by a second. */
function listNewestValues(writes: Write[], { itemId, field }: Write) {
  const fieldWrites = writes.filter(
    (write) => write.itemId === itemId && write.field === field,
  );
  const newestMs = Math.max(...fieldWrites.map((write) => write.timeMs));
  return fieldWrites
    .filter((write) => write.timeMs === newestMs)
    .map((write) => write.value);
}

function assertNewestValue({ states: [state], writes }: Outcome, write: Write) {
  const { itemId, field } = write;
  const value = itemId in state ? state[itemId][field] : false;
  const expectedValues = listNewestValues(writes, write);
  assert(
    expectedValues.includes(value),
    `${field} of ${itemId} is ${value}; expected one of ${expectedValues}`,
  );
}

function assertEqualStates({ states }: Outcome) {
  for (const state of states) assert.deepEqual(state, states[0]);
}

/** An item exists exactly if its newest edit is no deletion. A walk or a new route is no edit. */
function assertNewestDeletionWins(outcome: Outcome) {
  for (const write of outcome.writes) {
    if (write.field === 'isLive') assertNewestValue(outcome, write);
  }
}

/** A deletion erases the fields, so this covers the items that no device deleted. */
function assertNoFieldEditLost(outcome: Outcome) {
  const deletedIds = outcome.writes
    .filter((write) => write.field === 'isLive' && !write.value)
    .map((write) => write.itemId);
  for (const write of outcome.writes) {
    if (!deletedIds.includes(write.itemId)) assertNewestValue(outcome, write);
  }
}

function assertNoTraceLost({ states: [state], tracesById }: Outcome) {
  for (const [id, points] of tracesById) {
    if (id in state) assert.deepEqual(state[id].points, points);
  }
}

/** The last state is a new device's, so equal states also mean that everything is backed up. */
export function assertConvergence(outcome: Outcome) {
  assert.deepEqual(outcome.reportedErrors, []);
  assertEqualStates(outcome);
  assertNewestDeletionWins(outcome);
  assertNoFieldEditLost(outcome);
  assertNoTraceLost(outcome);
}
