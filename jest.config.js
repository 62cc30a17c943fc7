const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase',
  '@shopify/flash-list',
  'standard-navigation',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone', '<rootDir>/mobile/src'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/phone/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
    transform: {
      '/node_modules/@?firebase/': '<rootDir>/test/phone/support/esbuildTransformer.js',
      ...preset.transform,
      ...Object.fromEntries(
        ['\\.mjs$', ...Object.keys(preset.transform).filter((key) => /\bts|\[jt\]/.test(key))].map(
          (pattern) => [pattern, ['babel-jest', babelOptions]],
        ),
      ),
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = { testTimeout: 120_000, projects: ['ios', 'android'].map(createProject) };
