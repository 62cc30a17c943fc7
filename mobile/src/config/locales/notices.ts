import { defineMessages } from './defineMessages';

export const noticeMessages = defineMessages({
  en: {
    title: 'Notifications',
    bellWithCount: 'Notifications, {{unreadCount}} unread',
    unread: 'New',
    markAllRead: 'Mark all as read',
    empty: 'No notifications',
    emptyHint: 'Reminders, schedule changes and new customers appear here for 30 days.',
    settings: 'Notification settings',
    off: 'Notifications off',
    exactAlarmHint: 'Allow “Alarms & reminders”, or reminders may ring late.',
    openAlarmSettings: 'Alarm settings',
    offHint: 'Reminders still appear in the Schedule tab.',
    browserSettingsHint:
      'Allow notifications in this site’s settings, beside the browser’s address bar.',
    openSettings: 'Open settings',
    turnOn: 'Turn on',
    groups: {
      reminders: 'Schedule reminders',
      scheduleChanges: 'Changes to my schedule',
      customers: 'Customers given to me',
      dailyDigest: 'Follow-ups due, at 09:00 on weekdays',
    },
  },
  'zh-Hant': {
    title: '通知',
    bellWithCount: '通知，{{unreadCount}} 則未讀',
    unread: '未讀',
    markAllRead: '全部標示為已讀',
    empty: '沒有通知',
    emptyHint: '提醒、日程變動及新客戶的通知會在這裏保留 30 日。',
    settings: '通知設定',
    off: '通知已關閉',
    exactAlarmHint: '請允許「鬧鐘和提醒」，否則提醒可能會延遲。',
    openAlarmSettings: '鬧鐘設定',
    offHint: '提醒仍會在「日程」顯示。',
    browserSettingsHint: '請在瀏覽器網址列旁的網站設定中允許通知。',
    openSettings: '開啟設定',
    turnOn: '開啟',
    groups: {
      reminders: '日程提醒',
      scheduleChanges: '我的日程有變動',
      customers: '獲指派客戶',
      dailyDigest: '平日 09:00 的待跟進摘要',
    },
  },
});
