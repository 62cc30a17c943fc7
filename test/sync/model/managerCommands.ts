import { queryRecords } from '@sampan/backend/src/common/records';
import fc from 'fast-check';

import type { Simulation } from '../support/Simulation';
import { defineCommand, indexArbitrary, pickItem, staffIdArbitrary } from './command';

/** A request can lose a race with an edit, or name a customer that was merged or erased. */
const EXPECTED_REJECTION_REASONS = ['notFound', 'inactiveStaff'];

async function listCustomerIds({ server }: Simulation, predicate): Promise<string[]> {
  const customers = await queryRecords(server.database, 'customers');
  return customers.filter(predicate).map(({ id }) => id);
}

async function callFunction({ server }: Simulation, name: string, request): Promise<void> {
  await server.callFunctionAsAdmin(name, request).catch((error) => {
    if (!EXPECTED_REJECTION_REASONS.includes(error.details?.reason)) throw error;
  });
}

function defineTrashCommand(name: string, weight: number) {
  return defineCommand(name, weight, { index: indexArbitrary }, async ({ simulation, index }) => {
    const isInTrash = ({ deleted, mergedIntoId }) => deleted && !mergedIntoId;
    const customerId = pickItem(await listCustomerIds(simulation, isInTrash), index);
    if (customerId) await callFunction(simulation, name, { customerId });
  });
}

/** The operations that need a connection, and so bypass the queue. */
export const MANAGER_COMMANDS = [
  defineTrashCommand('restoreCustomer', 5),
  defineTrashCommand('eraseCustomer', 1),
  defineCommand(
    'mergeCustomers',
    2,
    {
      indexes: fc.tuple(indexArbitrary, indexArbitrary),
      fieldsFromDuplicate: fc.subarray(['ownerId', 'name']),
    },
    async ({ simulation, indexes, fieldsFromDuplicate }) => {
      const customerIds = await listCustomerIds(simulation, ({ deleted }) => !deleted);
      const [survivorId, duplicateId] = indexes.map((index) => pickItem(customerIds, index));
      if (survivorId === duplicateId) return;
      await callFunction(simulation, 'mergeCustomers', {
        survivorId,
        duplicateId,
        fieldsFromDuplicate,
      });
    },
  ),
  defineCommand(
    'handOverCustomers',
    2,
    { recipientIds: fc.uniqueArray(staffIdArbitrary, { minLength: 1, maxLength: 2 }) },
    async ({ simulation, staffId, recipientIds }) => {
      const customerIds = await listCustomerIds(simulation, ({ ownerId }) => ownerId === staffId);
      if (customerIds.length === 0) return;
      const jobId = simulation.random.nextId();
      await callFunction(simulation, 'startHandOver', { jobId, customerIds, recipientIds });
      await callFunction(simulation, 'continueHandOver', { jobId });
    },
  ),
];
