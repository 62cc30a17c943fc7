import { FUNCTIONS_REGION, RequestRejectedError } from '@sampan/domain/api/callable';
import { EditRejectedError } from '@sampan/domain/edits/rejection';
import { parseStoredRecord } from '@sampan/domain/records/collections';
import { decodeDocument } from '@sampan/domain/records/documentCodec';
import { HONG_KONG_TIME_ZONE } from '@sampan/domain/time/hongKongTime';
import {
  onDocumentUpdated,
  onDocumentWritten,
  type DocumentSnapshot,
} from 'firebase-functions/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import * as z from 'zod';

import { requireActor } from './authorization';
import type { Database } from './database';
import type { CallableHandler, RecordTrigger, ScheduledJob } from './module';

const DEFAULT_CALLABLE_TIMEOUT_SECONDS = 60;
const MAX_EVENT_TIMEOUT_SECONDS = 540;

export const FUNCTION_OPTIONS = { region: FUNCTIONS_REGION, memory: '1GiB' } as const;

export function toCallableFunction(database: Database, handler: CallableHandler) {
  const { contract } = handler;
  const { timeoutSeconds = DEFAULT_CALLABLE_TIMEOUT_SECONDS, concurrency } = contract;
  const options = { ...FUNCTION_OPTIONS, timeoutSeconds, ...(concurrency && { concurrency }) };

  return onCall<unknown>(options, async ({ auth, data }) => {
    const actor = await requireActor(database, auth?.token, contract.minimumRole);
    const request = contract.request.safeParse(data);
    if (!request.success) {
      const message = z.prettifyError(request.error);
      throw new HttpsError('invalid-argument', message, { reason: 'malformed' });
    }
    try {
      return await handler.handle(request.data, actor);
    } catch (error) {
      if (error instanceof RequestRejectedError || error instanceof EditRejectedError) {
        throw new HttpsError('failed-precondition', error.message, { reason: error.reason });
      }
      throw error;
    }
  });
}

export function toTriggerFunction(trigger: RecordTrigger) {
  const options = {
    ...FUNCTION_OPTIONS,
    document: `${trigger.collection}/{id}`,
    retry: true,
    timeoutSeconds: MAX_EVENT_TIMEOUT_SECONDS,
  };
  const parseSnapshot = (snapshot?: DocumentSnapshot) => {
    const data = snapshot?.data();
    if (!snapshot || !data) return undefined;
    return parseStoredRecord(trigger.collection, decodeDocument(snapshot.id, data));
  };
  const handleChange = async (change?: { before: DocumentSnapshot; after: DocumentSnapshot }) => {
    const after = parseSnapshot(change?.after);
    // Only the server removes documents, and it does the related cleanup itself.
    if (after) await trigger.handle({ before: parseSnapshot(change?.before), after });
  };

  return trigger.event === 'updated'
    ? onDocumentUpdated(options, ({ data }) => handleChange(data))
    : onDocumentWritten(options, ({ data }) => handleChange(data));
}

export function toScheduledFunction(job: ScheduledJob) {
  const options = {
    ...FUNCTION_OPTIONS,
    schedule: job.schedule,
    timeZone: HONG_KONG_TIME_ZONE,
    timeoutSeconds: MAX_EVENT_TIMEOUT_SECONDS,
  };
  return onSchedule(options, () => job.run());
}
