import { defineMessages } from './defineMessages';

export const duplicateMessages = defineMessages({
  en: {
    visible: {
      phone: '{{name}} already has this phone number.',
      email: '{{name}} already has this e-mail address.',
    },
    hidden: {
      phone: 'A customer with this phone number is already looked after by {{names}}.',
      email: 'A customer with this e-mail address is already looked after by {{names}}.',
    },
    more_one: '{{count, number}} more customer has it too.',
    more_other: '{{count, number}} more customers have it too.',
    view: 'View',
    viewCustomer: 'View {{name}}',
    notChecked: 'Colleagues’ customers could not be checked for duplicates.',
  },
  'zh-Hant': {
    visible: { phone: '{{name}} 已使用這個電話號碼。', email: '{{name}} 已使用這個電郵地址。' },
    hidden: {
      phone: '已有客戶使用這個電話號碼，由 {{names}} 負責。',
      email: '已有客戶使用這個電郵地址，由 {{names}} 負責。',
    },
    more_other: '另有 {{count, number}} 位客戶使用相同資料。',
    view: '查看',
    viewCustomer: '查看 {{name}}',
    notChecked: '暫時未能檢查是否與同事的客戶重複。',
  },
});
