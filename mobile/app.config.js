const path = require('node:path');

const { version } = require('./package.json');

const PAGE_COLOR = '#090d16';
const APPLICATION_ID = process.env.SAMPAN_APPLICATION_ID || 'hk.sampan.app';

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
    ios: { bundleIdentifier: APPLICATION_ID },
    android: {
      package: APPLICATION_ID,
      // A cloud backup would copy customer data off the device.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-icon.png'),
        monochromeImage: resolvePath('assets/adaptive-icon.png'),
        backgroundColor: '#4f46e5',
      },
    },
    web: { output: 'single', favicon: resolvePath('assets/mark.png'), themeColor: PAGE_COLOR },
    plugins: [
      resolvePath('plugins/withAsyncStorageSize.js'),
      [
        'expo-splash-screen',
        { image: resolvePath('assets/splash.png'), imageWidth: 120, backgroundColor: PAGE_COLOR },
      ],
    ],
  };
};
