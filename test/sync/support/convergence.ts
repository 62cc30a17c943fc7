import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { queryLiveRecords } from '@sampan/backend/src/common/records';
import { isSameSummary, summarizeFollowUps } from '@sampan/domain/follow-ups/summary';
import { COLLECTION_NAMES, COLLECTIONS } from '@sampan/domain/records/collections';

import type { Device } from './Device';
import type { TestServer } from './TestServer';

export const DISPLAYED_COLLECTIONS = COLLECTION_NAMES.filter((name) => name !== 'revocations');

const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** These checks are polled, so the diff is left to the reporter instead of built at each failure. */
function assertEqual(actual, expected, message: string): void {
  if (!isDeepStrictEqual(actual, expected))
    throw Object.assign(new Error(message), { actual, expected });
}

export async function readServerRecords({ database }: TestServer) {
  const readEntry = async (name) => [name, await queryLiveRecords(database, name)];
  return Object.fromEntries(await Promise.all(DISPLAYED_COLLECTIONS.map(readEntry)));
}

/** Visibility from owners, collaborators and participants, independently of `viewerIds`. */
function listVisibleRecords(serverRecords, collection, { id, role }) {
  const customersById = indexById(serverRecords.customers);
  const isManager = role !== 'staff';
  const canSeeCustomer = (customer) =>
    isManager || customer.ownerId === id || customer.collaboratorIds.includes(id);
  const canSeeChild = ({ customerId }) => canSeeCustomer(customersById[customerId]);

  const predicates = {
    customers: canSeeCustomer,
    followUps: canSeeChild,
    serviceRecords: canSeeChild,
    scheduleEntries: (entry) =>
      isManager || entry.ownerId === id || entry.participantIds.includes(id),
    notices: (notice) => notice.viewerIds.includes(id),
  };
  return serverRecords[collection].filter(predicates[collection] ?? (() => true));
}

/** Holds once every trigger has run. */
export function assertServerIsConsistent(serverRecords): void {
  const { customers, followUps, serviceRecords, scheduleEntries } = serverRecords;
  const customersById = indexById(customers);
  for (const { id, customerId, viewerIds, accessVersion } of [...followUps, ...serviceRecords]) {
    const customer = customersById[customerId];
    assert.ok(customer, `${id} has no live customer`);
    assertEqual(viewerIds, customer.viewerIds, `${id} has stale viewerIds`);
    assertEqual(accessVersion, customer.accessVersion, `${id} has a stale accessVersion`);
  }
  for (const { id, customerId } of scheduleEntries) {
    assert.ok(customerId === null || customersById[customerId], `${id} links to no live customer`);
  }
  for (const customer of customers) {
    const ownFollowUps = followUps.filter(({ customerId }) => customerId === customer.id);
    assert.ok(
      isSameSummary(customer, summarizeFollowUps(ownFollowUps)),
      `${customer.id} has a stale follow-up summary`,
    );
  }
}

/** Every record shown is current and visible, and no visible one above `completeAfter` is missing. */
export function assertTableIsCurrent(device: Device, serverRecords, collection, completeAfter) {
  const table = device.state.tables[collection];
  const windowField = COLLECTIONS[collection].window?.field;
  const expectedRecords = listVisibleRecords(serverRecords, collection, device.actor).filter(
    (record) =>
      completeAfter === null || record[windowField] > completeAfter || table.has(record.id),
  );
  assertEqual(
    Object.fromEntries(table),
    indexById(expectedRecords),
    `The ${collection} of ${device.actor.id} differ from the server's`,
  );
}

/** Reads the shards directly, so that a record that is only hidden counts as a leak. */
function assertShardsAreCurrent(device: Device, collection, completeAfter): void {
  const windowField = COLLECTIONS[collection].window?.field;
  const storedRecords = device
    .listStorageKeys(`replica/${collection}`)
    .flatMap((key) => JSON.parse(device.storage.items.get(key)))
    .filter(({ deleted }) => !deleted);
  const expectedRecords = [...device.state.tables[collection].values()].filter(
    (record) => completeAfter === null || record[windowField] > completeAfter,
  );
  assertEqual(
    indexById(storedRecords),
    indexById(expectedRecords),
    `The stored ${collection} of ${device.actor.id} differ from the server's`,
  );
}

export function assertDeviceIsCurrent(device: Device, serverRecords): void {
  const { id, role } = device.actor;
  assert.ok(device.isRunning, `The app of ${id} is not running`);
  assertEqual(role, indexById(serverRecords.staff)[id].role, `${id} has a stale role`);

  const { connectionStatus, pendingEntries, coverage, isStorageFull } = device.state;
  assertEqual(connectionStatus, 'online', `${id} is not online`);
  assertEqual(pendingEntries.length, 0, `${id} has pending edits`);
  assertEqual(device.network.undeliveredSnapshotCount, 0, `${id} has undelivered snapshots`);

  const manifest = JSON.parse(device.storage.items.get(`user/${id}/replica/manifest`) ?? 'null');
  for (const collection of DISPLAYED_COLLECTIONS) {
    const { isLoaded, completeAfter } = coverage[collection];
    assert.ok(isLoaded, `${id} has not loaded ${collection}`);
    assertTableIsCurrent(device, serverRecords, collection, completeAfter);
    if (isStorageFull && device.storage.limits.maxTotalBytes < Infinity) continue;
    assert.ok(manifest?.collections[collection].isLoaded, `${id} has not stored ${collection}`);
    assertShardsAreCurrent(device, collection, completeAfter);
  }
}
