import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', '*.config.{ts,mts}'];

const DEVELOPMENT = {
  regex: '(^@sampan/|\\.\\./)(dev|test|bench)(/|$)',
  message: 'Product code must not import dev/, test/ or bench/.',
};
const FIREBASE = {
  regex: '^@?firebase',
  message: 'Only services/firebase may use the Firebase SDK.',
};
const REACT = {
  regex: '^(@?react|expo|zustand)',
  message: 'This layer must not depend on React, React Native or Expo.',
};
const BACKEND = { regex: '(^@sampan/|\\.\\./)backend(/|$)', message: 'Share code through domain.' };
const MOBILE = { regex: '(^@sampan/|\\.\\./)mobile(/|$)', message: 'Share code through domain.' };

function forbidLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
    message: 'See the import boundaries in docs/architecture.md.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT, ...patterns] }] },
  };
}

const LAYERS_ABOVE_SERVICES = ['store', 'components', 'screens', 'navigation'];

const IMPORT_BOUNDARIES = [
  restrictImports('domain/**', BACKEND, MOBILE, FIREBASE, REACT, {
    regex: '^node:',
    message: 'The domain also runs on phones.',
  }),
  restrictImports('backend/**', MOBILE, REACT),
  restrictImports('mobile/**', BACKEND, FIREBASE),
  restrictImports(
    'mobile/src/config/**',
    BACKEND,
    FIREBASE,
    forbidLayers('services', ...LAYERS_ABOVE_SERVICES),
  ),
  restrictImports(
    'mobile/src/services/**',
    BACKEND,
    FIREBASE,
    forbidLayers(...LAYERS_ABOVE_SERVICES),
  ),
  restrictImports(
    'mobile/src/services/firebase/**',
    BACKEND,
    forbidLayers(...LAYERS_ABOVE_SERVICES),
  ),
  restrictImports(
    'mobile/src/services/sync/**',
    BACKEND,
    FIREBASE,
    REACT,
    forbidLayers('firebase', 'device', ...LAYERS_ABOVE_SERVICES),
  ),
  restrictImports(
    'mobile/src/store/**',
    BACKEND,
    FIREBASE,
    forbidLayers('components', 'screens', 'navigation'),
  ),
  restrictImports(
    'mobile/src/components/**',
    BACKEND,
    FIREBASE,
    forbidLayers('services', 'store', 'screens', 'navigation'),
  ),
  restrictImports(
    'mobile/src/screens/**',
    BACKEND,
    FIREBASE,
    forbidLayers('services/firebase', 'navigation/(?!routeTypes|menuGroups)\\w+'),
  ),
];

const MISSING_ON_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'dev/.data/',
    'mobile/{android,ios}/',
    'test-results/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptConfigs.recommended.map(({ rules }) => rules)),
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-empty': 'error',
      // The compiler checks these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['{domain,mobile}/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: 'Hermes has none. Use expo-crypto.' },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  // Expo's preset matches no .mts file.
  { files: ['*.config.mts'] },
  IMPORT_BOUNDARIES,
);
