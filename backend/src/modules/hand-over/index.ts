import { continueHandOverContract, startHandOverContract } from '@sampan/domain/hand-over/handOver';

import { defineHandler, type BackendContext, type BackendModule } from '../../common/module';
import { continueHandOver, HAND_OVER_COLLECTION, startHandOver } from './handOverJob';

export function createHandOverModule({ database, getCurrentTime }: BackendContext): BackendModule {
  const runStep = (jobId: string) =>
    database.runTransaction((transaction) =>
      continueHandOver(transaction, jobId, getCurrentTime()),
    );

  return {
    callables: [
      defineHandler(startHandOverContract, (request, actor) =>
        database.runTransaction((transaction) =>
          startHandOver({ transaction, actor, now: getCurrentTime() }, request),
        ),
      ),
      defineHandler(continueHandOverContract, ({ jobId }) => runStep(jobId)),
    ],
    jobs: [
      {
        name: 'resumeHandOvers',
        schedule: '*/5 * * * *',
        async run() {
          const idleJobs = await database.queryDocuments({
            collection: HAND_OVER_COLLECTION,
            filters: [['resumeAt', '<=', getCurrentTime()]],
          });
          for (const { id } of idleJobs) {
            let progress;
            do progress = await runStep(String(id));
            while (!progress.hasEnded);
          }
        },
      },
    ],
  };
}
