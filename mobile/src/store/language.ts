import { localeSchema, type Locale } from '@sampan/domain/staff/schema';
import type { i18n as I18n } from 'i18next';

import { createI18n } from '../config/i18n';
import { getDeviceLocale, setPageLanguage } from '../services/device/deviceLocale';
import { reportError } from '../services/reportError';
import type { KeyValueStorage } from '../services/sync/ports';
import { readStoredJson } from '../services/sync/storedJson';

const LANGUAGE_KEY = 'device/language';

/** Starts in the device's language, and switches to the saved choice once that has been read. */
export function createAppI18n(storage: KeyValueStorage): I18n {
  const i18n = createI18n(getDeviceLocale());
  setPageLanguage(i18n.language);
  i18n.on('languageChanged', setPageLanguage);

  readStoredJson(storage, LANGUAGE_KEY, localeSchema)
    .then((locale) => locale && i18n.changeLanguage(locale))
    .catch((error: unknown) => reportError('read the saved language', error));
  return i18n;
}

export function saveLanguage(storage: KeyValueStorage, locale: Locale): Promise<void> {
  return storage.setItem(LANGUAGE_KEY, JSON.stringify(locale));
}
