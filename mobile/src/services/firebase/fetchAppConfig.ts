import {
  APP_CONFIG_PATH,
  appConfigSchema,
  DEFAULT_APP_CONFIG,
  type AppConfig,
} from '@sampan/domain/app-version/appConfig';

import { PROBE_TIMEOUT_MS, withTimeout } from '../sync/timing';
import type { FirebaseClient } from './client';
import { createRestRequests } from './restRequests';

/** Needs no sign-in. */
export async function fetchAppConfig({ restFirestore }: FirebaseClient): Promise<AppConfig> {
  const request = createRestRequests(restFirestore).fetchDocument(APP_CONFIG_PATH);
  const document = await withTimeout(request, PROBE_TIMEOUT_MS);
  return document ? appConfigSchema.parse(document) : DEFAULT_APP_CONFIG;
}
