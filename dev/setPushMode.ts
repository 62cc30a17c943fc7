import { runCommand } from '@sampan/backend/scripts/runCommand';
import * as z from 'zod';

import { DEV_APP_PORT, getPorts } from './addresses';
import { GATEWAY_STATE_PATH } from './backend/localPushGateway';
import { connectEmulatorAdmin } from './tooling/emulatorAdmin';

runCommand(async () => {
  const mode = z.enum(['up', 'slow', 'down']).parse(process.argv[2]);
  await connectEmulatorAdmin(getPorts(DEV_APP_PORT))
    .firestore.doc(GATEWAY_STATE_PATH)
    .set({ mode });
  console.log(`The local push gateway is now ${mode}.`);
});
