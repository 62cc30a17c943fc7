import fc from 'fast-check';

import {
  amy,
  ben,
  carmen,
  insertCustomer,
  insertServiceAndEntry,
  shrinkReplicaWindows,
} from '../support/fixtures';
import { Simulation, type SimulationOptions } from '../support/Simulation';
import type { TestServer } from '../support/TestServer';
import { sleep } from '../support/time';
import { MODEL_ACCOUNTS } from './command';
import {
  assertEditsAreAccountedFor,
  assertLastWriteWins,
  assertNoUnexpectedErrors,
  assertPagingGivesTheRest,
  assertRestartsOffline,
} from './invariants';

/** Long enough for most initial loads, but not for all. */
const START_UP_MS = 500;
const SHRINK_TIMEOUT_MS = 45_000;

interface ModelOptions extends Pick<SimulationOptions, 'wrapRemote'> {
  startServer: () => Promise<TestServer> | TestServer;
  commands: fc.WeightedArbitrary<{ run: (simulation: Simulation) => Promise<void> }>[];
  maxCommandCount: number;
  seeds: number[];
  shrinks: boolean;
}

/** `SAMPAN_SYNC_FIRST_SEED` and `SAMPAN_SYNC_SEED_COUNT` choose other seeds than 1 to `defaultCount`. */
export function listSeeds(defaultCount: number): number[] {
  const firstSeed = Number(process.env.SAMPAN_SYNC_FIRST_SEED ?? 1);
  const length = Number(process.env.SAMPAN_SYNC_SEED_COUNT ?? defaultCount);
  return Array.from({ length }, (_, index) => firstSeed + index);
}

async function insertInitialRecords(server: TestServer): Promise<void> {
  const chan = await insertCustomer(server, {
    id: 'chan',
    collaboratorIds: [ben.id],
    followUpCount: 4,
  });
  await insertServiceAndEntry(server, chan, [carmen.id]);
  await insertCustomer(server, { id: 'lai', ownerId: ben.id, followUpCount: 2 });
  await insertCustomer(server, {
    id: 'wong',
    ownerId: carmen.id,
    collaboratorIds: [amy.id],
    followUpCount: 1,
  });
}

async function runCommands(simulation: Simulation, commands): Promise<void> {
  await insertInitialRecords(simulation.server);
  for (const account of MODEL_ACCOUNTS) await simulation.addDevice(account);
  await sleep(START_UP_MS);

  for (const command of commands) await command.run(simulation);

  for (const { id } of MODEL_ACCOUNTS) await simulation.updateStaff(id, { active: true });
  for (const { storage } of simulation.devices) storage.limits.maxTotalBytes = Infinity;
  await simulation.syncDevices();
  const serverRecords = await simulation.waitForTriggers();
  for (const device of simulation.devices) {
    await assertPagingGivesTheRest(device, serverRecords);
    await assertRestartsOffline(device, serverRecords);
    assertEditsAreAccountedFor(device, simulation.editLog);
    assertNoUnexpectedErrors(device);
  }
  assertLastWriteWins(simulation, serverRecords);
}

/** Runs one generated command sequence per seed. Rejects at the first that breaks an invariant. */
export async function checkModel(options: ModelOptions): Promise<void> {
  const { startServer, wrapRemote, maxCommandCount, seeds, shrinks } = options;
  const commandsArbitrary = fc.array(fc.oneof(...options.commands), {
    maxLength: maxCommandCount,
    size: 'max',
  });
  shrinkReplicaWindows();

  for (const seed of seeds) {
    const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
      const simulation = new Simulation(await startServer(), { seed, wrapRemote });
      try {
        await runCommands(simulation, commands);
      } finally {
        await simulation.close();
      }
    });
    await fc.assert(property, {
      seed,
      numRuns: 1,
      unbiased: true,
      endOnFailure: !shrinks,
      skipAllAfterTimeLimit: SHRINK_TIMEOUT_MS,
    });
  }
}
