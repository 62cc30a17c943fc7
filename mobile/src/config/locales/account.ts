import { defineMessages } from './defineMessages';

export const accountMessages = defineMessages({
  en: {
    tab: 'Me',
    email: 'E-mail',
    password: 'Password',
    showPassword: 'Show characters',
    hidePassword: 'Hide characters',
    signIn: 'Sign in',
    signOut: 'Sign out',
    language: 'Language',
    editProfile: 'Edit profile',
    displayName: 'Name',
    signInFailures: {
      wrongCredentials: 'Incorrect e-mail or password',
      unavailable: 'Cannot reach the service. Check your connection and try again.',
      tooManyAttempts: 'Too many attempts. Wait a few minutes and try again.',
      disabled: 'Your account has been disabled. Please speak to your manager.',
      credentialRevoked: 'Please sign in again. Your unsent edits are safe.',
    },
    unsentEditsTitle_one: '{{count}} edit has not been sent',
    unsentEditsTitle_other: '{{count}} edits have not been sent',
    unsentEditsMessage:
      'Unsent edits stay on this device, and are sent the next time you sign in here. Nobody else can see or send them.',
  },
  'zh-Hant': {
    tab: '我的',
    email: '電郵',
    password: '密碼',
    showPassword: '顯示字元',
    hidePassword: '隱藏字元',
    signIn: '登入',
    signOut: '登出',
    language: '語言',
    editProfile: '編輯個人資料',
    displayName: '姓名',
    signInFailures: {
      wrongCredentials: '電郵或密碼不正確',
      unavailable: '無法連接服務。請檢查網絡後再試。',
      tooManyAttempts: '嘗試次數過多，請稍後再試。',
      disabled: '你的帳戶已被停用，請聯絡你的經理。',
      credentialRevoked: '請重新登入。未傳送的修改仍然保留。',
    },
    unsentEditsTitle_other: '有 {{count}} 項修改尚未傳送',
    unsentEditsMessage:
      '未傳送的修改會保留在此裝置，待你下次在這裏登入時傳送。其他人無法查看或傳送。',
  },
});
