import { test } from 'vitest';

import { checkModel, listSeeds } from './model/checkModel';
import { EDIT_COMMANDS } from './model/editCommands';
import { DEVICE_COMMANDS } from './model/faultCommands';
import { MANAGER_COMMANDS } from './model/managerCommands';
import { startEmulatorServer } from './support/emulatorServer';

test.each(listSeeds(3))(
  'four devices converge and lose no edit, for seed %i',
  async (seed) => {
    await checkModel({
      startServer: startEmulatorServer,
      commands: [...EDIT_COMMANDS, ...MANAGER_COMMANDS, ...DEVICE_COMMANDS],
      maxCommandCount: 60,
      seeds: [seed],
      shrinks: false,
    });
  },
  300_000,
);
