import { getEqualityFilters } from '@sampan/domain/records/query';
import { isManager } from '@sampan/domain/staff/policy';
import {
  eraseCustomerContract,
  listDeletedCustomersContract,
  restoreCustomerContract,
} from '@sampan/domain/trash/api';

import { defineHandler, type BackendContext, type BackendModule } from '../../common/module';
import { eraseCustomer, purgeExpiredCustomers } from './purgeCustomer';
import { restoreCustomer } from './restoreCustomer';
import { moveCustomerToTrash, queryTrashEntries } from './trashEntry';

export function createTrashModule(context: BackendContext): BackendModule {
  const { database, getCurrentTime } = context;
  return {
    editEffects: [moveCustomerToTrash],
    callables: [
      defineHandler(listDeletedCustomersContract, async (_request, actor) => {
        const filters = getEqualityFilters({ ownerId: isManager(actor) ? null : actor.id });
        const entries = await queryTrashEntries(database, filters);
        return entries
          .filter(({ purgeAt }) => purgeAt > getCurrentTime())
          .toSorted((first, second) => second.deletedAt - first.deletedAt)
          .map(({ customer: { id, name, company }, deletedAt, deletedBy, purgeAt }) => ({
            id,
            name,
            company,
            deletedAt,
            deletedBy,
            purgeAt,
          }));
      }),
      defineHandler(restoreCustomerContract, async ({ customerId }, actor) => {
        await database.runTransaction((transaction) =>
          restoreCustomer({ transaction, actor, now: getCurrentTime() }, customerId),
        );
        return null;
      }),
      defineHandler(eraseCustomerContract, async ({ customerId }) => {
        await eraseCustomer(context, customerId);
        return null;
      }),
    ],
    jobs: [
      {
        name: 'purgeExpiredCustomers',
        schedule: '30 * * * *',
        run: () => purgeExpiredCustomers(context),
      },
    ],
  };
}
