const path = require('node:path');

const { version } = require('./package.json');

const PAGE_COLOR = '#090d16';
const BRAND_COLOR = '#4f46e5';
const APPLICATION_ID = process.env.SAMPAN_APPLICATION_ID || 'hk.sampan.app';
const FACE_ID_USAGE = {
  en: 'Sampan uses Face ID to sign you in without your password.',
  'zh-Hant': 'Sampan 會使用 Face ID，讓你無需輸入密碼即可登入。',
};

// The stores need a number that grows with each upload: 1.2.3 becomes 1002003.
const BUILD_NUMBER = version.split('.').reduce((total, part) => total * 1000 + Number(part), 0);

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => {
  // Expo resolves paths against the project root, which differs when dev/ re-exports this file.
  const resolvePath = (file) => `./${path.relative(projectRoot, path.join(__dirname, file))}`;

  return {
    name: 'Sampan',
    slug: 'sampan',
    scheme: 'sampan',
    version,
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: PAGE_COLOR,
    icon: resolvePath('assets/icon.png'),
    locales: {
      en: { ios: { NSFaceIDUsageDescription: FACE_ID_USAGE.en } },
      'zh-Hant': { ios: { NSFaceIDUsageDescription: FACE_ID_USAGE['zh-Hant'] } },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      // Needed only for a device token, which a firm's own push gateway sends to.
      googleServicesFile: process.env.SAMPAN_GOOGLE_SERVICES_FILE || undefined,
      // Without it Android 12 and later may delay a reminder.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // Expo's template asks for these, and Sampan does not use them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      // A cloud backup would copy customer data off the device.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-icon.png'),
        monochromeImage: resolvePath('assets/adaptive-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
    },
    web: { output: 'single', favicon: resolvePath('assets/mark.png'), themeColor: PAGE_COLOR },
    plugins: [
      resolvePath('plugins/withAsyncStorageSize.js'),
      ['expo-local-authentication', { faceIDPermission: FACE_ID_USAGE.en }],
      ['expo-localization', { supportedLocales: { ios: ['en', 'zh-Hant'] } }],
      [
        'expo-notifications',
        { icon: resolvePath('assets/notification-icon.png'), color: BRAND_COLOR },
      ],
      ['expo-secure-store', { faceIDPermission: FACE_ID_USAGE.en }],
      ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
      [
        'expo-splash-screen',
        { image: resolvePath('assets/splash.png'), imageWidth: 120, backgroundColor: PAGE_COLOR },
      ],
    ],
  };
};
