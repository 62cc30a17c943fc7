import { buildSearchKey } from '../search/searchTerms';
import type { Locale } from '../staff/schema';
import type { ServiceRecord, ServiceType } from './schema';

/** In the domain because a search matches a type's name in either language. */
export const SERVICE_TYPE_NAMES: Record<Locale, Record<ServiceType, string>> = {
  en: {
    'gba-startup': 'GBA start-up',
    'company-secretarial': 'Company secretarial',
    hr: 'HR',
    legal: 'Legal',
    other: 'Other',
  },
  'zh-Hant': {
    'gba-startup': '大灣區創業',
    'company-secretarial': '公司秘書',
    hr: '人力資源',
    legal: '法律服務',
    other: '其他',
  },
};

/** A service is searched by this key followed by its customer's. */
export function buildServiceSearchKey({ type, notes }: ServiceRecord): string {
  return `${buildSearchKey([SERVICE_TYPE_NAMES.en[type], SERVICE_TYPE_NAMES['zh-Hant'][type], notes])}\n`;
}
