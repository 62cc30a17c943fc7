import { resolveCustomer } from '@sampan/domain/customers/requireEditableCustomer';
import type { Customer } from '@sampan/domain/customers/schema';

import { useRecord } from './records';
import { useSyncState } from './session/hooks';

/** The customer with `customerId`, or the one that it has been merged into. */
export function useResolvedCustomer(customerId: string | undefined): Customer | undefined {
  const survivorId = useSyncState(
    ({ overlay }) => customerId && resolveCustomer(overlay.getRecord, customerId)?.id,
  );
  return useRecord('customers', survivorId);
}
