import type { Customer } from '@sampan/domain/customers/schema';
import type { Actor } from '@sampan/domain/staff/policy';
import type { CalendarDate } from '@sampan/domain/time/hongKongTime';
import { buildCallList, listCallerIds, type Call } from '@sampan/domain/today/callList';
import {
  DEFAULT_COLD_AFTER_DAYS,
  FIRM_SETTINGS_ID,
  type ColdAfterDays,
} from '@sampan/domain/today/firmSettings';
import { useMemo } from 'react';

import { createListFilter, listRecords } from './incrementalList';
import { memoizeByIdentity } from './memoize';
import { useRecord, useTable } from './records';
import { useActor } from './session/hooks';

/** One filter per session, so that a screen that opens reuses the other screens' result. */
const getCallerFilter = memoizeByIdentity((actor: Actor) =>
  createListFilter((customer: Customer) => listCallerIds(customer).includes(actor.id)),
);

export function useColdAfterDays(): ColdAfterDays {
  return useRecord('firmSettings', FIRM_SETTINGS_ID)?.coldAfterDays ?? DEFAULT_COLD_AFTER_DAYS;
}

/** The customers that the signed-in person owns, or whose next action they set. */
export function useOwnCallCustomers(): readonly Customer[] {
  return getCallerFilter(useActor())(listRecords(useTable('customers')));
}

export function useCallList(today: CalendarDate): readonly Call[] {
  const customers = useOwnCallCustomers();
  const coldAfterDays = useColdAfterDays();
  return useMemo(
    () => buildCallList(customers, today, coldAfterDays),
    [customers, today, coldAfterDays],
  );
}
