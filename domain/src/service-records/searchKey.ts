import { SERVICE_TYPE_NAMES } from '../records/valueNames';
import { buildSearchKey } from '../search/searchTerms';
import type { ServiceRecord } from './schema';

/** A service is searched by this key followed by its customer's. */
export function buildServiceSearchKey({ type, notes }: ServiceRecord): string {
  return `${buildSearchKey([SERVICE_TYPE_NAMES.en[type], SERVICE_TYPE_NAMES['zh-Hant'][type], notes])}\n`;
}
