import { RequestRejectedError } from '@sampan/domain/api/callable';
import {
  CONTACT_FIELDS,
  findDuplicateOwnersContract,
  type Contact,
} from '@sampan/domain/duplicates/api';
import { canView } from '@sampan/domain/records/visibility';
import type { Actor } from '@sampan/domain/staff/policy';
import { HOUR_MS } from '@sampan/domain/time/durations';
import * as z from 'zod';

import type { DocumentReader } from '../../common/database';
import { defineHandler, type BackendContext, type BackendModule } from '../../common/module';
import { queryLiveRecords } from '../../common/records';

/** Enough to type in a stack of name cards, and too few to test a list of numbers. */
export const MAX_LOOKUPS_PER_HOUR = 120;
const MAX_MATCH_COUNT = 100;

const quotaSchema = z.object({ windowStartAt: z.number(), lookupCount: z.number() }).optional();

function consumeLookupQuota({ database, getCurrentTime }: BackendContext, actor: Actor) {
  const path = `staff/${actor.id}/quotas/duplicateLookups`;
  return database.runTransaction(async (transaction) => {
    const now = getCurrentTime();
    const quota = quotaSchema.parse(await transaction.getDocument(path));
    const { windowStartAt, lookupCount } =
      quota && now < quota.windowStartAt + HOUR_MS ? quota : { windowStartAt: now, lookupCount: 0 };
    if (lookupCount >= MAX_LOOKUPS_PER_HOUR) throw new RequestRejectedError('rateLimited');
    transaction.writeDocument({
      operation: 'set',
      path,
      data: { windowStartAt, lookupCount: lookupCount + 1 },
    });
  });
}

async function findOwnerIds(reader: DocumentReader, actor: Actor, { kind, value }: Contact) {
  const matchesByField = await Promise.all(
    CONTACT_FIELDS[kind].map((field) =>
      queryLiveRecords(reader, 'customers', {
        filters: [[field, '==', value]],
        limit: MAX_MATCH_COUNT,
      }),
    ),
  );
  const hiddenMatches = matchesByField
    .flat()
    .filter((match) => !canView(actor, 'customers', match));
  return [...new Set(hiddenMatches.map(({ ownerId }) => ownerId))].sort();
}

export function createDuplicatesModule(context: BackendContext): BackendModule {
  return {
    callables: [
      defineHandler(findDuplicateOwnersContract, async (contact, actor) => {
        await consumeLookupQuota(context, actor);
        return { ownerIds: await findOwnerIds(context.database, actor, contact) };
      }),
    ],
  };
}
