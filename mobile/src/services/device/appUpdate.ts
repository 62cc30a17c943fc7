import type { AppConfig } from '@sampan/domain/app-version/appConfig';
import { Platform } from 'react-native';

import { openUrl } from './openUrl';

/** Returns the action that leads to the new version, or null when this platform has no store link. */
export function getUpdateAction(config: AppConfig): (() => Promise<void>) | null {
  const storeUrl = Platform.OS === 'ios' ? config.iosStoreUrl : config.androidStoreUrl;
  return storeUrl === null ? null : () => openUrl(storeUrl);
}
