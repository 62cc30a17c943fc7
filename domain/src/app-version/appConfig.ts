import { compare } from 'compare-versions';
import * as z from 'zod';

import { defineCallable } from '../api/callable';
import { createOptionalTextSchema, MAX_URL_LENGTH } from '../validation/fields';
import { encodeValidationMessage } from '../validation/messages';

export const APP_CONFIG_PATH = 'appConfig/current';

const VERSION_PATTERN = /^\d{1,6}\.\d{1,6}\.\d{1,6}$/;

// `abort` skips the comparison below, which throws on a malformed version.
const versionSchema = z
  .string()
  .trim()
  .normalize('NFKC')
  .regex(VERSION_PATTERN, { error: encodeValidationMessage('invalidVersion'), abort: true });

const storeUrlSchema = createOptionalTextSchema(MAX_URL_LENGTH)
  .pipe(z.httpUrl(encodeValidationMessage('invalidUrl')).nullable())
  .default(null);

export const appConfigSchema = z
  .object({
    minVersion: versionSchema,
    latestVersion: versionSchema,
    iosStoreUrl: storeUrlSchema,
    androidStoreUrl: storeUrlSchema,
  })
  .refine(({ minVersion, latestVersion }) => !isOlderVersion(latestVersion, minVersion), {
    path: ['latestVersion'],
    error: encodeValidationMessage('latestBelowMinimum'),
  });

export type AppConfig = z.infer<typeof appConfigSchema>;

/** Applies until an administrator has set the versions. No installed version is below it. */
export const DEFAULT_APP_CONFIG: AppConfig = {
  minVersion: '0.0.0',
  latestVersion: '0.0.0',
  iosStoreUrl: null,
  androidStoreUrl: null,
};

export const setAppConfigContract = defineCallable({
  name: 'setAppConfig',
  minimumRole: 'admin',
  request: appConfigSchema,
  response: z.null(),
});

export function isOlderVersion(version: string, referenceVersion: string): boolean {
  return compare(version, referenceVersion, '<');
}
