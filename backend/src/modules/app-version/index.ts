import {
  APP_CONFIG_PATH,
  appConfigSchema,
  DEFAULT_APP_CONFIG,
  setAppConfigContract,
  type AppConfig,
} from '@sampan/domain/app-version/appConfig';

import type { Database } from '../../common/database';
import { defineHandler, type BackendContext, type BackendModule } from '../../common/module';

/** Throws a ZodError, and writes nothing, when `changes` would leave the document invalid. */
export function updateAppConfig(
  database: Database,
  changes: Partial<AppConfig>,
): Promise<AppConfig> {
  return database.runTransaction(async (transaction) => {
    const storedConfig = await transaction.getDocument(APP_CONFIG_PATH);
    const config = appConfigSchema.parse({ ...DEFAULT_APP_CONFIG, ...storedConfig, ...changes });
    transaction.writeDocument({ operation: 'set', path: APP_CONFIG_PATH, data: config });
    return config;
  });
}

export function createAppVersionModule({ database }: BackendContext): BackendModule {
  return {
    callables: [
      defineHandler(setAppConfigContract, async (config) => {
        await updateAppConfig(database, config);
        return null;
      }),
    ],
  };
}
