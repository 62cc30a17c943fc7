import assert from 'node:assert/strict';

import { RemoteUnavailableError } from '@sampan/mobile/src/services/sync/errors';

import { assertTableIsCurrent, DISPLAYED_COLLECTIONS } from '../support/convergence';
import type { Device } from '../support/Device';
import type { EditLog } from '../support/EditLog';
import { TINY_FOLLOW_UP_COUNT } from '../support/fixtures';
import type { Simulation } from '../support/Simulation';

/** Expected between a demotion or a disabling and the moment that the device learns of it. */
export const isAccessError = (error) => error.code === 'permission-denied';

export async function assertPagingGivesTheRest(device: Device, serverRecords): Promise<void> {
  for (const collection of DISPLAYED_COLLECTIONS) {
    await device.fetchOlderRecords(collection);
    assertTableIsCurrent(device, serverRecords, collection, null);
  }
}

export async function assertRestartsOffline(device: Device, serverRecords): Promise<void> {
  device.network.setMode('failing');
  await device.restart();

  const { coverage, tables } = device.state;
  assert.ok(tables.followUps.size <= TINY_FOLLOW_UP_COUNT, 'The replica exceeds its window');
  for (const collection of DISPLAYED_COLLECTIONS) {
    assert.ok(coverage[collection].isLoaded, `${collection} did not load from storage`);
    assertTableIsCurrent(device, serverRecords, collection, coverage[collection].completeAfter);
  }
}

/** Each saved edit was applied exactly once and in order, or is under "Not saved" unchanged. */
export function assertEditsAreAccountedFor(device: Device, editLog: EditLog): void {
  const { notSavedEntries, corruptEntries } = device.state;
  assert.deepEqual(corruptEntries, []);

  let previousStep = 0;
  for (const { id, payload } of device.savedEdits) {
    const description = `The ${payload.kind} edit ${id} of ${device.actor.id}`;
    const [application, ...repeats] = editLog.listAttempts(id, 'applied');
    const notSavedEntry = notSavedEntries.find(({ edit }) => edit.id === id);
    assert.equal(repeats.length, 0, `${description} was applied twice`);

    if (notSavedEntry) {
      assert.deepEqual(notSavedEntry.edit.payload, payload);
      assert.ok(!application, `${description} was applied, but is listed as not saved`);
    } else {
      assert.ok(application, `${description} was lost`);
      assert.ok(application.endStep > previousStep, `${description} was applied out of order`);
      previousStep = application.startStep;
    }
  }
}

/** Each follow-up has the note of an applied edit after which no other edit of the note began. */
export function assertLastWriteWins({ devices, editLog }: Simulation, { followUps }): void {
  const noteWrites = devices
    .flatMap(({ savedEdits }) => savedEdits)
    .flatMap(({ id, payload }) => {
      const note = (payload.fields ?? payload.changes)?.note;
      const [application] = editLog.listAttempts(id, 'applied');
      return note && application ? { ...application, recordId: payload.recordId, note } : [];
    });

  for (const { id, note } of followUps) {
    const writes = noteWrites.filter(({ recordId }) => recordId === id);
    const lastStartStep = Math.max(...writes.map(({ startStep }) => startStep));
    const lastWrites = writes.filter(({ endStep }) => endStep > lastStartStep);
    const expectedNotes = writes.length > 0 ? lastWrites.map((write) => write.note) : [''];
    assert.ok(expectedNotes.includes(note), `The follow-up ${id} lost its last note`);
  }
}

function isInjectedError({ operation, error }): boolean {
  return (
    error instanceof RemoteUnavailableError ||
    isAccessError(error) ||
    (error.cause ?? error).message === 'database or disk is full' ||
    (operation.startsWith('read a stored shard') && error instanceof SyntaxError)
  );
}

export function assertNoUnexpectedErrors({ reportedErrors }: Device): void {
  assert.deepEqual(
    reportedErrors.filter((report) => !isInjectedError(report)),
    [],
  );
}
