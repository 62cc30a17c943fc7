import { getFollowUpQueryFilters, NO_FOLLOW_UP_FILTERS } from '@sampan/domain/follow-ups/filters';
import { SyncEngine } from '@sampan/mobile/src/services/sync/SyncEngine';
import { expect, test, vi } from 'vitest';

import { assertQueryIndexed } from '../../dev/backend/compositeIndexes';
import { createMemoryStorage } from '../support/memoryStorage';

const FILTER_VALUES = {
  stage: 'won',
  method: 'call',
  customerId: 'customer',
  staffId: 'staff',
  dateRange: { from: '2027-01-01', to: '2027-01-31' },
};

const FILTER_COMBINATIONS = Object.entries(FILTER_VALUES).reduce(
  (combinations, [field, value]) =>
    combinations.flatMap((filters) => [filters, { ...filters, [field]: value }]),
  [NO_FOLLOW_UP_FILTERS],
);

test.each(['staff', 'manager'])(
  'every load, listener and page of a %s device has its index',
  async (role) => {
    const actor = { id: 'person', role };
    const queries = [];
    const remote = {
      checkAccount: async () => ({ status: 'active', actor, serverTime: Date.now() }),
      async fetchDocuments(query) {
        queries.push(query);
        return [];
      },
      listen(query, { onSnapshot }) {
        queries.push(query);
        setTimeout(() => onSnapshot({ isFromCache: false, getAllDocuments: () => [] }));
        return vi.fn();
      },
    };
    const engine = new SyncEngine({
      actor,
      remote,
      storage: createMemoryStorage(),
      getCurrentTime: Date.now,
      onStateChanged: vi.fn(),
    });

    await engine.load();
    engine.start();
    await vi.waitUntil(() => engine.getState().lastSyncAt, { timeout: 30_000 });
    for (const filters of FILTER_COMBINATIONS) {
      await engine.fetchPage({
        collection: 'followUps',
        filters: getFollowUpQueryFilters(filters),
        pageSize: 1,
      });
    }
    await engine.stop();

    expect(queries.length).toBeGreaterThan(FILTER_COMBINATIONS.length);
    expect(() => queries.forEach(assertQueryIndexed)).not.toThrow();
  },
);

test('a query without its index is reported with the fields it needs', () => {
  const query = {
    collection: 'customers',
    filters: [
      ['level', '==', 'A'],
      ['createdAt', '>', 0],
    ],
  };

  expect(() => assertQueryIndexed(query)).toThrow(
    'customers: level ASCENDING, createdAt ASCENDING',
  );
});

test('an index in the opposite direction does not serve a query', () => {
  const query = {
    collection: 'followUps',
    filters: [['stage', '==', 'won']],
    orderBy: [['occurredAt', 'asc']],
  };

  expect(() => assertQueryIndexed(query)).toThrow('lacks an index');
});
