import { isSameSummary, summarizeFollowUps } from '@sampan/domain/follow-ups/summary';
import { isLiveRecord, type StoredRecord } from '@sampan/domain/records/collections';

import { defineTrigger, type BackendContext, type BackendModule } from '../../common/module';
import { updateSummary } from './updateSummary';

function getSummaryContribution(followUp: StoredRecord<'followUps'> | undefined) {
  return summarizeFollowUps(isLiveRecord(followUp) ? [followUp] : []);
}

export function createFollowUpsModule({ database }: BackendContext): BackendModule {
  return {
    triggers: [
      defineTrigger({
        name: 'updateFollowUpSummary',
        collection: 'followUps',
        event: 'written',
        async handle({ before, after }) {
          // A restore recreates every follow-up, and then updates the summary once by itself.
          if (!before && after.revision > 1) return;
          // A change of viewers rewrites every follow-up of a customer without affecting its summary.
          if (isSameSummary(getSummaryContribution(before), getSummaryContribution(after))) return;
          if (after.customerId) await updateSummary(database, after.customerId);
        },
      }),
    ],
  };
}
