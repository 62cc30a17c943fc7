import {
  activitySchema,
  getActivityContract,
  type ActivityRequest,
} from '@sampan/domain/insights/api';
import { getPeriod } from '@sampan/domain/insights/periods';
import { useCallback, useMemo } from 'react';
import * as z from 'zod';

import { CACHE_KEY_PREFIX } from '../services/sync/storedJson';
import { useSortedCustomers } from './customers';
import { useLocalValue, useSession } from './session/hooks';
import { useRemoteValue } from './useRemoteValue';

const CACHE_KEY = `${CACHE_KEY_PREFIX}insights`;
const CACHE_SIZE = 6;
const cacheSchema = z.array(z.object({ key: z.string(), activity: activitySchema }));

/** The server's figures for one period. The most recently loaded ones stay available offline. */
export function useActivity({ unit, date, staffId }: ActivityRequest) {
  const { callFunction, localValues } = useSession();
  const { from } = getPeriod(unit, date);
  const key = [unit, from, staffId].join('/');

  const { status, reload } = useRemoteValue(
    useCallback(async () => {
      const activity = await callFunction(getActivityContract, { unit, date: from, staffId });
      const others = localValues
        .getValue(CACHE_KEY, cacheSchema)
        ?.filter((entry) => entry.key !== key);
      localValues.setValue(CACHE_KEY, [{ key, activity }, ...(others ?? [])].slice(0, CACHE_SIZE));
    }, [callFunction, localValues, key, unit, from, staffId]),
  );
  const activity = useLocalValue(CACHE_KEY, cacheSchema)?.find(
    (entry) => entry.key === key,
  )?.activity;
  return { activity, status, reload };
}

/** Every visible customer when `ownerId` is null. */
export function useCustomersOwnedBy(ownerId: string | null) {
  const customers = useSortedCustomers('newest');
  return useMemo(
    () =>
      ownerId === null ? customers : customers.filter((customer) => customer.ownerId === ownerId),
    [customers, ownerId],
  );
}
