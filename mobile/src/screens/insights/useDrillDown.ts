import type { Customer } from '@sampan/domain/customers/schema';
import { followUpFiltersSchema, NO_FOLLOW_UP_FILTERS } from '@sampan/domain/follow-ups/filters';
import type { Period } from '@sampan/domain/insights/periods';
import * as z from 'zod';

import { useAppNavigation } from '../../navigation/routeTypes';
import { CACHE_KEY_PREFIX } from '../../services/sync/storedJson';
import { useLocalValue, useSession } from '../../store/session/hooks';

const DRILL_DOWN_KEY = `${CACHE_KEY_PREFIX}drillDown`;

const drillDownSchema = z.union([
  z.object({ title: z.string(), customerIds: z.array(z.string()) }),
  z.object({ title: z.string(), followUpFilters: followUpFiltersSchema }),
]);

/** The records behind the figure that was opened last. Too many ids for a route's address. */
export function useOpenedDrillDown() {
  return useLocalValue(DRILL_DOWN_KEY, drillDownSchema);
}

export function useDrillDown() {
  const navigation = useAppNavigation();
  const { localValues } = useSession();
  const openRecords = (drillDown: z.infer<typeof drillDownSchema>) => {
    localValues.setValue(DRILL_DOWN_KEY, drillDown);
    navigation.navigate('InsightRecords');
  };

  return {
    openCustomers: (title: string, customers: readonly Customer[]) =>
      openRecords({ title, customerIds: customers.map(({ id }) => id) }),
    openFollowUps: (title: string, staffId: string | null, { from, to }: Period) =>
      openRecords({
        title,
        followUpFilters: { ...NO_FOLLOW_UP_FILTERS, staffId, dateRange: { from, to } },
      }),
  };
}
