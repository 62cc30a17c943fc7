import type { BackendModule } from './common/module';
import { createCustomersModule } from './modules/customers';
import { createFollowUpsModule } from './modules/follow-ups';
import { createHandOverModule } from './modules/hand-over';
import { createInsightsModule } from './modules/insights';
import { createNoticesModule, type NoticesContext } from './modules/notices';
import { createTrashModule } from './modules/trash';

/** The modules that work on replicated records, without Firebase Auth or a file store. */
export function createRecordModules(context: NoticesContext): BackendModule[] {
  return [
    createCustomersModule(context),
    createFollowUpsModule(context),
    createHandOverModule(context),
    createInsightsModule(context),
    createNoticesModule(context),
    createTrashModule(context),
  ];
}
