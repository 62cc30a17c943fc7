import fc from 'fast-check';

import { amy, ben, carmen, manager } from '../support/fixtures';
import type { Simulation } from '../support/Simulation';
import { sleep } from '../support/time';

/** Each has one device. */
export const MODEL_ACCOUNTS = [amy, ben, carmen, manager];

export const staffIdArbitrary = fc.constantFrom(...MODEL_ACCOUNTS.map(({ id }) => id));
export const indexArbitrary = fc.nat({ max: 59 });

/** Commands choose by index, so that they stay valid when shrinking removes earlier commands. */
export const pickItem = (items, index) => items[index % items.length];

/** `run` receives the generated parameters, the simulation and one of its devices. */
export function defineCommand(name: string, weight: number, arbitraries, run) {
  const arbitrary = fc
    .record({ staffId: staffIdArbitrary, pauseMs: fc.constantFrom(0, 30, 300), ...arbitraries })
    .map((parameters) => ({
      toString: () => `${name} ${JSON.stringify(parameters)}\n`,
      async run(simulation: Simulation) {
        const device = simulation.devices.find(({ actor }) => actor.id === parameters.staffId);
        await run({ ...parameters, simulation, device });
        await sleep(parameters.pauseMs);
      },
    }));
  return { weight, arbitrary };
}
