import type { Locale } from '@sampan/domain/staff/schema';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

export function getDeviceLocale(): Locale {
  const { languageCode } = getLocales()[0];
  return languageCode === 'zh' || languageCode === 'yue' ? 'zh-Hant' : 'en';
}

/** A browser chooses its Chinese glyph forms and its screen-reader voice from the page language. */
export function setPageLanguage(language: string): void {
  if (Platform.OS === 'web') document.documentElement.lang = `${language}-HK`;
}
