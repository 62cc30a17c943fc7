import { defineMessages } from './defineMessages';

export const handOverMessages = defineMessages({
  en: {
    title: 'Hand over customers',
    select: 'Select customers',
    selectAll: 'Select all',
    handOverCount: 'Hand over ({{selectedCount, number}})',
    from: 'From',
    to: 'To',
    fromHint:
      'All of this person’s customers. To hand over only some, select them in the Customers list.',
    toHint: 'Several colleagues get equal shares of each level.',
    preview: 'What will move',
    counts: {
      customers: 'Customers',
      services: 'Open services',
      entries: 'Future schedule entries',
      nextActions: 'Next actions',
    },
    shares: 'Who gets what',
    tooMany:
      'At most {{limit, number}} customers can be handed over at a time. Select fewer in the Customers list.',
    start: 'Hand over',
    progress: '{{completedCount, number}} of {{totalCount, number}} customers',
    interrupted: 'The hand-over was interrupted. Resuming moves nobody twice.',
    resume: 'Resume',
    finished: 'Hand-over complete',
    endedEarly: 'The hand-over stopped because someone involved lost their access',
  },
  'zh-Hant': {
    title: '移交客戶',
    select: '選擇客戶',
    selectAll: '全選',
    handOverCount: '移交（{{selectedCount, number}}）',
    from: '原負責人',
    to: '移交給',
    fromHint: '會移交這位同事的所有客戶。如只移交部分，請在客戶列表中選擇。',
    toHint: '如選擇多位同事，各級別的客戶會平均分配。',
    preview: '將會移交',
    counts: {
      customers: '客戶',
      services: '未完成的服務',
      entries: '未來的日程',
      nextActions: '下一步行動',
    },
    shares: '分配結果',
    tooMany: '每次最多可移交 {{limit, number}} 位客戶。請在客戶列表中選擇較少客戶。',
    start: '移交',
    progress: '已處理 {{completedCount, number}} / {{totalCount, number}} 位客戶',
    interrupted: '移交中斷了。繼續進行不會重複移交任何客戶。',
    resume: '繼續',
    finished: '移交完成',
    endedEarly: '有相關同事已失去權限，移交因此停止',
  },
});

export const trashMessages = defineMessages({
  en: {
    title: 'Recently deleted',
    empty: 'Nothing was deleted recently',
    hint: 'A deleted customer can be restored for 30 days, with its follow-ups, services and schedule links.',
    deletedBy: 'Deleted by {{name}}, {{time}}',
    keptUntil: 'Kept until {{date}}',
    restore: 'Restore',
    restored: '{{name}} restored',
    erase: 'Erase now',
    erased: 'Customer erased',
    eraseTitle: 'Erase {{name}} for good?',
    eraseMessage:
      'This removes the customer, its follow-ups, services, history and notifications, and the titles of its schedule entries. It cannot be undone.',
  },
  'zh-Hant': {
    title: '最近刪除',
    empty: '最近沒有刪除客戶',
    hint: '已刪除的客戶可在 30 日內還原，包括其跟進記錄、服務及日程連結。',
    deletedBy: '由 {{name}} 於 {{time}} 刪除',
    keptUntil: '保留至 {{date}}',
    restore: '還原',
    restored: '已還原 {{name}}',
    erase: '立即清除',
    erased: '已永久清除客戶',
    eraseTitle: '永久清除 {{name}}？',
    eraseMessage:
      '客戶及其跟進記錄、服務、變動記錄、通知和相關日程的標題都會被清除，而且無法復原。',
  },
});

export const mergeMessages = defineMessages({
  en: {
    duplicates: 'Likely duplicates',
    title: 'Merge customers',
    empty: 'No likely duplicates',
    emptyHint: 'Customers with the same phone, e-mail, or name and company appear here.',
    matchKinds: {
      phone: 'Same phone',
      email: 'Same e-mail',
      nameAndCompany: 'Same name and company',
    },
    hint: 'All follow-ups, services, schedule entries and collaborators are kept. The other owner becomes a collaborator.',
    result: 'After merging',
    merge: 'Merge',
    confirmTitle: 'Merge these two customers?',
    confirmMessage: 'This cannot be undone.',
    merged: 'Customers merged',
  },
  'zh-Hant': {
    duplicates: '疑似重複的客戶',
    title: '合併客戶',
    empty: '沒有疑似重複的客戶',
    emptyHint: '電話、電郵，或姓名及公司相同的客戶會在這裏顯示。',
    matchKinds: { phone: '電話相同', email: '電郵相同', nameAndCompany: '姓名及公司相同' },
    hint: '所有跟進記錄、服務、日程及協作人都會保留，另一位負責人會成為協作人。',
    result: '合併後',
    merge: '合併',
    confirmTitle: '合併這兩位客戶？',
    confirmMessage: '合併後無法復原。',
    merged: '已合併客戶',
  },
});

export const ownershipMessages = defineMessages({
  en: {
    title: 'Ownership history',
    ownerChanged: 'Owner changed from {{previousOwner}} to {{owner}}',
    collaboratorsAdded: 'Added as collaborator: {{names}}',
    collaboratorsRemoved: 'Removed as collaborator: {{names}}',
    merged: 'Merged with {{name}}',
    restored: 'Restored from Recently deleted',
  },
  'zh-Hant': {
    title: '負責人變動記錄',
    ownerChanged: '負責人由 {{previousOwner}} 改為 {{owner}}',
    collaboratorsAdded: '加入協作人：{{names}}',
    collaboratorsRemoved: '移除協作人：{{names}}',
    merged: '與 {{name}} 合併',
    restored: '從「最近刪除」還原',
  },
});
