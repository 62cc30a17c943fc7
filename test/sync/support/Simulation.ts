import { writeRecords } from '@sampan/backend/src/common/records';
import { updateRecord } from '@sampan/domain/records/writes';
import type { RemoteStore } from '@sampan/mobile/src/services/sync/ports';
import { expect, onTestFinished } from 'vitest';

import { createRandom, type Random } from '../../../dev/sample/random';
import type { Account } from '../../../dev/testAccounts';
import { assertDeviceIsCurrent, assertServerIsConsistent, readServerRecords } from './convergence';
import { Device } from './Device';
import { EditLog } from './EditLog';
import { Network } from './Network';
import type { TestServer } from './TestServer';
import { sleep, waitUntil } from './time';

const STREAM_STALL_TIMEOUT_MS = 20_000;

export interface SimulationOptions {
  seed?: number;
  /** Changes how the server behaves towards every device. */
  wrapRemote?: (remote: RemoteStore, server: TestServer) => RemoteStore;
}

/** A server and the devices that sync with it. */
export class Simulation {
  readonly devices: Device[] = [];
  readonly editLog = new EditLog();
  readonly random: Random;

  constructor(
    readonly server: TestServer,
    private readonly options: SimulationOptions = {},
  ) {
    this.random = createRandom(options.seed ?? 1);
  }

  /** Signs `account` in on a new device, without waiting for the initial load. */
  async addDevice(account: Account): Promise<Device> {
    const { server, random, editLog, options } = this;
    const remote = await server.connect(account);
    const device = new Device(
      { id: account.id, role: account.role },
      new Network(random, server.getLatencyMs),
      editLog.wrapRemote(options.wrapRemote?.(remote, server) ?? remote),
      random,
    );
    this.devices.push(device);
    await device.restart();
    return device;
  }

  async addSyncedDevice(account: Account): Promise<Device> {
    const device = await this.addDevice(account);
    await this.syncDevices();
    return device;
  }

  async addOfflineDevice(account: Account): Promise<Device> {
    const device = await this.addSyncedDevice(account);
    device.network.setMode('failing');
    await waitUntil(() => expect(device.state.connectionStatus).toBe('offline'));
    return device;
  }

  /** Applies edits from a colleague who is online, each followed by its triggers. */
  async applyEditsAsAdmin(...payloads): Promise<void> {
    for (const payload of payloads) {
      expect(await this.server.submitEditAsAdmin(payload)).toEqual({ status: 'applied' });
      await this.waitForTriggers();
    }
  }

  async updateStaff(staffId: string, changes): Promise<void> {
    if (changes.role) await this.server.setRoleClaim(staffId, changes.role);
    await this.server.database.runTransaction(async (transaction) =>
      writeRecords(transaction, [updateRecord('staff', staffId, changes)]),
    );
  }

  /** Resolves to the server's live records, by collection. */
  waitForTriggers() {
    return waitUntil(async () => {
      await this.server.deliverTriggers();
      const serverRecords = await readServerRecords(this.server);
      assertServerIsConsistent(serverRecords);
      return serverRecords;
    });
  }

  /**
   * Removes every fault, and waits until each device has sent its queue and both shows and stores
   * what the server lets it see. Fails when that does not happen.
   */
  async syncDevices(): Promise<void> {
    for (const device of this.devices) {
      device.network.removeFaults();
      device.process.remainingWriteCount = Infinity;
      device.engine.syncNow();
    }
    const stallTime = Date.now() + STREAM_STALL_TIMEOUT_MS;
    let hasRestartedStreams = false;
    await waitUntil(async () => {
      if (!hasRestartedStreams && Date.now() > stallTime) {
        hasRestartedStreams = true;
        await this.server.restartStreams?.();
      }
      for (const device of this.devices) {
        if (device.process.isKilled) await device.restart();
      }
      const serverRecords = await this.waitForTriggers();
      for (const device of this.devices) assertDeviceIsCurrent(device, serverRecords);
    });
  }

  async close(): Promise<void> {
    for (const device of this.devices) device.process.kill();
    await sleep(0);
    await this.server.close();
  }
}

/** A simulation that ends with the current test. */
export function startSimulation(server: TestServer, options?: SimulationOptions): Simulation {
  const simulation = new Simulation(server, options);
  onTestFinished(() => simulation.close());
  return simulation;
}
