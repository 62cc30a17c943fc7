import type { Source } from '../customers/schema';
import type { Method, Outcome } from '../follow-ups/schema';
import type { Stage } from '../follow-ups/stages';
import type { ServiceStatus, ServiceType } from '../service-records/schema';
import type { Locale } from '../staff/schema';

/** Shared by the screens, search and exported files. */
type ValueNames<Value extends string> = Record<Locale, Record<Value, string>>;

export const SOURCE_NAMES: ValueNames<Source> = {
  en: {
    referral: 'Referral',
    website: 'Website',
    event: 'Event',
    social: 'Social',
    'walk-in': 'Walk-in',
    other: 'Other',
  },
  'zh-Hant': {
    referral: '轉介',
    website: '網站',
    event: '活動',
    social: '社交媒體',
    'walk-in': '親臨查詢',
    other: '其他',
  },
};

export const METHOD_NAMES: ValueNames<Method> = {
  en: { call: 'Call', meeting: 'Meeting', message: 'Message', email: 'E-mail' },
  'zh-Hant': { call: '電話', meeting: '會面', message: '訊息', email: '電郵' },
};

export const OUTCOME_NAMES: ValueNames<Outcome> = {
  en: { reached: 'Reached', noAnswer: 'No answer' },
  'zh-Hant': { reached: '已聯絡上', noAnswer: '未有回應' },
};

export const STAGE_NAMES: ValueNames<Stage> = {
  en: {
    new: 'New',
    contacted: 'Contacted',
    proposal: 'Proposal',
    negotiating: 'Negotiating',
    won: 'Won',
    lost: 'Lost',
  },
  'zh-Hant': {
    new: '新查詢',
    contacted: '已聯絡',
    proposal: '已提交建議書',
    negotiating: '洽談中',
    won: '已成交',
    lost: '未能成交',
  },
};

export const SERVICE_STATUS_NAMES: ValueNames<ServiceStatus> = {
  en: {
    pending: 'Pending',
    in_progress: 'In progress',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
  'zh-Hant': {
    pending: '待處理',
    in_progress: '進行中',
    completed: '已完成',
    cancelled: '已取消',
  },
};

export const SERVICE_TYPE_NAMES: ValueNames<ServiceType> = {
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
