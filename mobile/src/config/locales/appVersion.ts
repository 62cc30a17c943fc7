import { defineMessages } from './defineMessages';

export const appVersionMessages = defineMessages({
  en: {
    title: 'App version',
    installed: 'This device has version {{installed}}.',
    update: 'Update',
    checkAgain: 'Check again',
    requiredTitle: 'Update required',
    requiredMessage:
      'Version {{installed}} is no longer supported. Update to {{latest}} to continue. Your unsent edits are kept.',
    availableTitle: 'Update available',
    availableMessage: 'Version {{latest}} is ready. You have {{installed}}.',
    noStoreLink: 'Ask your administrator where to get the new version.',
    fields: {
      minVersion: 'Minimum version',
      latestVersion: 'Latest version',
      iosStoreUrl: 'Store link for iPhone',
      androidStoreUrl: 'Store link for Android',
    },
    hints: {
      minVersion: 'Older versions are blocked until they are updated.',
      latestVersion: 'Older versions are reminded once a day.',
    },
    lockoutTitle: 'Block versions below {{minimum}}?',
    lockoutMessage:
      'Anyone with an older version cannot use Sampan until they update. Check that the new version is in both stores and on the web.',
    ownLockoutMessage:
      'This locks you out too: this device has version {{installed}}. Only a newer version or the server command can undo it.',
    lockoutConfirm: 'Block older versions',
  },
  'zh-Hant': {
    title: '應用程式版本',
    installed: '此裝置的版本為 {{installed}}。',
    update: '更新',
    checkAgain: '重新檢查',
    requiredTitle: '必須更新',
    requiredMessage:
      '版本 {{installed}} 已不再支援。請更新至 {{latest}} 以繼續使用。未傳送的修改會保留。',
    availableTitle: '有新版本',
    availableMessage: '版本 {{latest}} 已推出，你現時的版本為 {{installed}}。',
    noStoreLink: '請向管理員查詢如何取得新版本。',
    fields: {
      minVersion: '最低版本',
      latestVersion: '最新版本',
      iosStoreUrl: 'iPhone 商店連結',
      androidStoreUrl: 'Android 商店連結',
    },
    hints: {
      minVersion: '較舊的版本須更新後才能使用。',
      latestVersion: '較舊的版本每日會收到一次提示。',
    },
    lockoutTitle: '停用低於 {{minimum}} 的版本？',
    lockoutMessage:
      '使用較舊版本的同事須更新後才能使用 Sampan。請確認新版本已在兩個商店及網頁推出。',
    ownLockoutMessage:
      '此裝置的版本為 {{installed}}，你亦會無法使用。只有較新的版本或伺服器指令可以還原此設定。',
    lockoutConfirm: '停用較舊版本',
  },
});
