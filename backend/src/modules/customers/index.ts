import { defineTrigger, type BackendContext, type BackendModule } from '../../common/module';
import { reconcileChildren } from './reconcileChildren';

export function createCustomersModule({ database }: BackendContext): BackendModule {
  return {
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
