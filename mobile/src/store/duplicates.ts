import type { Customer } from '@sampan/domain/customers/schema';
import {
  CONTACT_FIELDS,
  findDuplicateOwnersContract,
  type Contact,
} from '@sampan/domain/duplicates/api';
import { useCallback } from 'react';

import { listRecords, useFilteredList } from './incrementalList';
import { useTable } from './records';
import { useSession } from './session/hooks';
import { useRemoteValue, type RemoteValue } from './useRemoteValue';

/** The customers in the replica that have the contact, other than `excludedId`. */
export function useVisibleDuplicates(
  { kind, value }: Contact,
  excludedId?: string,
): readonly Customer[] {
  return useFilteredList(
    listRecords(useTable('customers')),
    useCallback(
      (customer) =>
        CONTACT_FIELDS[kind].some((field) => customer[field] === value) &&
        customer.id !== excludedId,
      [kind, value, excludedId],
    ),
  );
}

/** The owners of the customers that have the contact and that this person cannot see. */
export function useDuplicateOwners({ kind, value }: Contact): RemoteValue<{ ownerIds: string[] }> {
  const { callFunction } = useSession();
  return useRemoteValue(
    useCallback(
      () => callFunction(findDuplicateOwnersContract, { kind, value }),
      [callFunction, kind, value],
    ),
  );
}
