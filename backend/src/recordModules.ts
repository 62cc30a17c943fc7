import type { BackendContext, BackendModule } from './common/module';
import { createCustomersModule } from './modules/customers';
import { createFollowUpsModule } from './modules/follow-ups';

/** The modules that maintain replicated records and need only the database and the clock. */
export function createRecordModules(context: BackendContext): BackendModule[] {
  return [createCustomersModule(context), createFollowUpsModule(context)];
}
