import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@sampan/domain/time/durations';
import { RemoteUnavailableError } from '@sampan/mobile/src/services/sync/errors';
import fc from 'fast-check';

import { skipTime, sleep } from '../support/time';
import { defineCommand, indexArbitrary, pickItem } from './command';
import { isAccessError } from './invariants';

/** Firestore's limit. */
const MAX_TRANSACTION_MS = 270 * SECOND_MS;

const writeCountArbitrary = fc.nat({ max: 8 });

export const DEVICE_COMMANDS = [
  defineCommand(
    'disconnect',
    6,
    { mode: fc.constantFrom('failing', 'hanging') },
    ({ device, mode }) => device.network.setMode(mode),
  ),
  defineCommand('reconnect', 8, {}, ({ device }) => {
    device.network.setMode('online');
    device.engine.syncNow();
  }),
  defineCommand(
    'loseNextAcknowledgement',
    5,
    { nextMode: fc.constantFrom('online', 'failing', 'hanging') },
    ({ device, nextMode }) => device.network.loseNextAcknowledgement(nextMode),
  ),
  defineCommand(
    'setClock',
    2,
    { offsetMs: fc.constantFrom(0, 10 * MINUTE_MS, -10 * MINUTE_MS, 400 * DAY_MS, -400 * DAY_MS) },
    ({ device, offsetMs }) => (device.clockOffsetMs = offsetMs),
  ),
  defineCommand(
    'killAfterWrites',
    4,
    { writeCount: writeCountArbitrary },
    ({ device, writeCount }) => (device.process.remainingWriteCount = writeCount),
  ),
  defineCommand(
    'restart',
    3,
    { remainingWriteCount: fc.option(writeCountArbitrary, { freq: 2, nil: undefined }) },
    ({ device, remainingWriteCount }) => device.restart({ remainingWriteCount }),
  ),
  defineCommand('damageReplica', 1, { keyIndex: indexArbitrary }, ({ device, keyIndex }) => {
    const key = pickItem(device.listStorageKeys('replica'), keyIndex);
    if (key) device.storage.items.set(key, '[{');
    return device.restart();
  }),
  defineCommand('launchKilledApps', 6, {}, async ({ simulation }) => {
    for (const device of simulation.devices) {
      if (device.process.isKilled) await device.restart();
    }
  }),
  defineCommand('startPaging', 3, {}, ({ device }) => {
    if (!device.isRunning) return;
    // Not awaited, so that the pages race with the following commands.
    device.fetchOlderRecords('followUps').catch((error) => {
      if (!(error instanceof RemoteUnavailableError || isAccessError(error))) throw error;
    });
  }),
  defineCommand(
    'setRole',
    3,
    { role: fc.constantFrom('staff', 'manager') },
    ({ simulation, staffId, role }) => simulation.updateStaff(staffId, { role }),
  ),
  defineCommand('setActive', 1, { active: fc.boolean() }, ({ simulation, staffId, active }) =>
    simulation.updateStaff(staffId, { active }),
  ),
];

/** These need virtual time, or control over commits and triggers. */
export const MEMORY_SERVER_COMMANDS = [
  defineCommand(
    'setFreeSpace',
    2,
    { freeBytes: fc.constantFrom(0, 1000, Infinity) },
    ({ device: { storage }, freeBytes }) =>
      (storage.limits.maxTotalBytes = storage.getTotalBytes() + freeBytes),
  ),
  defineCommand('waitForTimeouts', 2, {}, () => sleep(30 * SECOND_MS)),
  defineCommand(
    'skipTime',
    5,
    { durationMs: fc.constantFrom(6 * MINUTE_MS, 9 * HOUR_MS, 2 * DAY_MS) },
    ({ durationMs }) => skipTime(durationMs),
  ),
  defineCommand(
    'backdateNextCommit',
    6,
    { ageMs: fc.integer({ min: 1, max: MAX_TRANSACTION_MS }) },
    ({ simulation, ageMs }) => simulation.server.backdateNextCommit(ageMs),
  ),
  defineCommand('deliverAllTriggers', 5, {}, ({ simulation }) =>
    simulation.server.deliverTriggers(),
  ),
  defineCommand(
    'deliverOneTrigger',
    5,
    { eventIndex: indexArbitrary, isRepeatedLater: fc.boolean() },
    async ({ simulation, eventIndex, isRepeatedLater }) => {
      const { pendingEvents } = simulation.server;
      const event = pickItem(pendingEvents, eventIndex);
      if (!event) return;
      if (!isRepeatedLater) pendingEvents.splice(pendingEvents.indexOf(event), 1);
      await event.deliver();
    },
  ),
];
