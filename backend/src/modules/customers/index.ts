import { mergeCustomersContract, planMerge } from '@sampan/domain/merge/mergeCustomers';

import {
  defineHandler,
  defineTrigger,
  type BackendContext,
  type BackendModule,
} from '../../common/module';
import { applyEdit } from '../edits/applyEdit';
import { notifyAssignedStaff } from '../notices/editNotices';
import { reconcileChildren } from './reconcileChildren';
import { transferOpenServices } from './transferOpenServices';

export function createCustomersModule({ database, getCurrentTime }: BackendContext): BackendModule {
  return {
    editEffects: [transferOpenServices],
    callables: [
      defineHandler(mergeCustomersContract, async (request, actor) => {
        await database.runTransaction((transaction) =>
          applyEdit(
            { transaction, actor, now: getCurrentTime() },
            (context) => planMerge(request, context),
            [notifyAssignedStaff],
          ),
        );
        return null;
      }),
    ],
    triggers: [
      defineTrigger({
        name: 'reconcileCustomerChildren',
        collection: 'customers',
        event: 'updated',
        async handle({ before, after }) {
          if (before?.accessVersion === after.accessVersion) return;
          await reconcileChildren(database, after.id);
        },
      }),
    ],
  };
}
