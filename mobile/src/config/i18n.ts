// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { localeSchema, type Locale } from '@sampan/domain/staff/schema';
import { createInstance, type i18n as I18n } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getMessages, type Messages } from './locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export function createI18n(locale: Locale): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    initAsync: false,
    resources: {
      en: { translation: getMessages('en') },
      'zh-Hant': { translation: getMessages('zh-Hant') },
    },
    // React renders interpolated values as text.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function useLocale(): Locale {
  return localeSchema.parse(useTranslation().i18n.language);
}
