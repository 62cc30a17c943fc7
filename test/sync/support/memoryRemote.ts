import { canView, getVisibilityFilters } from '@sampan/domain/records/visibility';
import { isDeepStrictEqual } from 'node:util';

import { matchesFilters } from '@sampan/domain/records/query';
import type { RemoteStore } from '@sampan/mobile/src/services/sync/ports';

import type { MemoryBackend } from '../../support/memoryBackend';
import { isDirectWriteAllowed } from './memoryRules';

/** The in-memory backend as the person `userId` reaches it. */
export function createMemoryRemote(backend: MemoryBackend, userId: string): RemoteStore {
  const { database } = backend;
  const getCaller = () => database.getDocument(`staff/${userId}`);
  let tokenIssueTime = Date.now();

  async function fetchDocuments(query) {
    const [caller, documents] = await Promise.all([getCaller(), database.queryDocuments(query)]);
    const hasVisibilityFilters = getVisibilityFilters(query.collection, caller).every((required) =>
      query.filters.some((filter) => isDeepStrictEqual(filter, required)),
    );
    if (caller.active && hasVisibilityFilters) return documents;
    throw Object.assign(new Error('Insufficient permissions'), { code: 'permission-denied' });
  }

  return {
    fetchDocuments,
    countDocuments: async (query) => (await fetchDocuments(query)).length,
    submitEdit: async (edit) => backend.submitRawEdit(await getCaller(), edit),

    async checkAccount({ refreshToken }) {
      const { active, role } = await getCaller();
      if (refreshToken) tokenIssueTime = Date.now();
      if (!active) return { status: 'disabled' };
      return { status: 'active', actor: { id: userId, role }, serverTime: tokenIssueTime };
    },

    async fetchDocument(path) {
      const [caller, document] = await Promise.all([getCaller(), database.getDocument(path)]);
      const [collection] = path.split('/');
      return document && caller.active && canView(caller, collection, document)
        ? document
        : undefined;
    },

    listen(query, observer) {
      const emitSnapshot = (isChanged) =>
        fetchDocuments(query).then(
          (documents) =>
            observer.onSnapshot({
              isFromCache: false,
              getAllDocuments: () => documents,
              getChangedDocuments: () => documents.filter(isChanged),
            }),
          observer.onError,
        );

      emitSnapshot(() => true);
      return database.subscribeToCommits((changes) => {
        const changedIds = changes
          .filter(({ collection }) => collection === query.collection)
          .filter(({ after }) => after && matchesFilters(after, query.filters))
          .map(({ id }) => id);
        if (changedIds.length > 0) emitSnapshot(({ id }) => changedIds.includes(id));
      });
    },

    commitWrites: (writes) =>
      database.runTransaction(async (transaction) => {
        const caller = await getCaller();
        const decisions = await Promise.all(
          writes.map((write) => isDirectWriteAllowed(transaction, caller, write)),
        );
        if (!caller.active || decisions.includes(false)) return 'denied';
        writes.forEach(transaction.writeDocument);
        return 'committed';
      }),
  };
}
