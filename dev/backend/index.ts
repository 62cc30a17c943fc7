import { FUNCTION_OPTIONS } from '@sampan/backend/src/common/cloudFunctions';
import { createProjectContext } from '@sampan/backend/src/common/projectContext';
import { createBackend, createModules } from '@sampan/backend/src/createBackend';
import { onRequest } from 'firebase-functions/https';

import { withIndexCheck } from './compositeIndexes';
import { createDiskFileStore } from './diskFileStore';
import { createLocalPushGateway } from './localPushGateway';

const context = createProjectContext();
const dependencies = {
  ...context,
  database: withIndexCheck(context.database),
  // The emulator passes no environment while it only lists the functions.
  fileStore: createDiskFileStore(process.env.SAMPAN_FILE_DIRECTORY ?? 'files'),
  pushGateway: createLocalPushGateway(context.database),
};

/** The emulator never fires a schedule. Every job is safe to run at any time. */
const runScheduledJobs = onRequest(FUNCTION_OPTIONS, async (_request, response) => {
  const jobs = createModules(dependencies).flatMap((module) => module.jobs ?? []);
  for (const job of jobs) await job.run();
  response.end();
});

export = { ...createBackend(dependencies), runScheduledJobs };
