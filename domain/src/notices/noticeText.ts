import type { Locale } from '../staff/schema';
import { formatCalendarDate } from '../time/formatDate';
import { toCalendarDate, toClockTime } from '../time/hongKongTime';
import type { NoticeContent } from './schema';

// In the domain because the server's pushes, the phone's reminders and the bell share the wording.
const TITLES: Record<Locale, Record<NoticeContent['kind'], string>> = {
  en: {
    reminder: 'Reminder',
    entryCreated: 'Added to your schedule',
    entryChanged: 'Schedule changed',
    entryCancelled: 'Removed from your schedule',
    customerAssigned: 'You are now responsible for',
    customerShared: 'You now collaborate on',
    customersImported: 'Imported for you',
    customersHandedOver: 'Handed over to you',
    dailyDigest: 'To follow up today',
  },
  'zh-Hant': {
    reminder: '提醒',
    entryCreated: '已加入你的日程',
    entryChanged: '日程已更改',
    entryCancelled: '已從你的日程移除',
    customerAssigned: '你已成為負責人',
    customerShared: '你已成為協作人',
    customersImported: '已為你匯入客戶',
    customersHandedOver: '客戶已移交給你',
    dailyDigest: '今日需要跟進',
  },
};

function formatBody(content: NoticeContent, locale: Locale): string {
  if ('customerName' in content) return content.customerName;
  if ('customerCount' in content) {
    const count = content.customerCount;
    return locale === 'en'
      ? `${count} ${count === 1 ? 'customer' : 'customers'}`
      : `${count} 位客戶`;
  }
  const date = formatCalendarDate(toCalendarDate(content.start), locale, 'dayAndMonth');
  const time = content.allDay ? '' : ` ${toClockTime(content.start)} HKT`;
  return [content.title, date + time].filter(Boolean).join(' · ');
}

export function formatNotice(content: NoticeContent, locale: Locale) {
  return { title: TITLES[locale][content.kind], body: formatBody(content, locale) };
}
