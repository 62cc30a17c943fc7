import type { Locale } from '@sampan/domain/staff/schema';
import { useTranslation } from 'react-i18next';

import type { Option } from '../../components/options';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLocale } from '../../config/i18n';
import { saveLanguage } from '../../store/language';
import { useServices } from '../../store/appServices';
import { useAction } from '../shared/useAction';

// Each language is named in itself, so that a person who cannot read the current one finds theirs.
export const LANGUAGE_OPTIONS: Option<Locale>[] = [
  { value: 'zh-Hant', label: '繁體中文' },
  { value: 'en', label: 'English' },
];

export function LanguageSwitch() {
  const { i18n } = useTranslation();
  const { storage } = useServices();
  const languageChange = useAction(async (locale: Locale) => {
    await i18n.changeLanguage(locale);
    await saveLanguage(storage, locale);
  });
  return (
    <SegmentedControl
      options={LANGUAGE_OPTIONS}
      value={useLocale()}
      onChange={languageChange.run}
    />
  );
}
