import type { Customer } from '@sampan/domain/customers/schema';
import { METHODS, type Method } from '@sampan/domain/follow-ups/schema';
import { stageSchema } from '@sampan/domain/follow-ups/stages';
import * as z from 'zod';

import { generateId } from '../services/device/generateId';
import { useLocalValue, useSession } from './session/hooks';

const QUICK_LOG_KEY = 'quickLog';

const quickLogSchema = z.object({
  /** Chosen in advance, so that saving again after a restart cannot log the contact twice. */
  recordId: z.string(),
  customerId: z.string(),
  method: z.enum(METHODS),
  occurredAt: z.number(),
  note: z.string(),
  /** The last two are absent until the person picks one. */
  stage: stageSchema.optional(),
  nextActionDate: z.string().nullable().optional(),
});

/** A contact that has begun but is not yet logged. It is stored, so it survives the app being killed. */
export type QuickLog = z.infer<typeof quickLogSchema>;

export function useQuickLog(): QuickLog | undefined {
  return useLocalValue(QUICK_LOG_KEY, quickLogSchema);
}

export function useQuickLogActions() {
  const { localValues } = useSession();
  const setQuickLog = (quickLog: QuickLog | undefined) =>
    localValues.setValue(QUICK_LOG_KEY, quickLog);

  return {
    setQuickLog,
    /** Resolves once the quick log is stored. */
    openQuickLog(customer: Customer, method: Method, occurredAt = Date.now()): Promise<void> {
      setQuickLog({
        recordId: generateId(),
        customerId: customer.id,
        method,
        occurredAt,
        note: '',
      });
      return localValues.waitForWrites();
    },
  };
}
