import reactNative from '@react-native/eslint-config/flat';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';
import { hermesRules } from './scripts/native/hermesRules.mjs';

const DEV_IMPORTS = { regex: '(^|/)(dev|__tests__)/', message: 'Release code must not import dev/ or test code.' };
const SERVER_IMPORTS = {
  regex: '^@patiowright/server|(^|/)server/src/',
  message: 'Only dev/ and tests may import the server.',
};
const APP_IMPORTS = { regex: '^(\\.\\./)+src/', message: 'Only dev/ and tests may import the app.' };
const CORE_INTERNAL_IMPORTS = {
  regex: '^@patiowright/core/|packages/core/',
  message: 'Import core through "@patiowright/core".',
};
const IMPURE_IMPORTS = {
  regex: '^(?!\\.|zod$|big\\.js$|fast-deep-equal$)',
  message: 'Core must not depend on React, three, Node or I/O.',
};
const NATIVE_ADAPTER_IMPORTS = {
  regex: '(^|/)services/native(/|$)',
  message: 'Only an entry point may import the native adapters; call useServices().',
};
const DEVICE_LIBRARY_IMPORTS = {
  group: [
    '@notifee/*',
    '@react-native-community/netinfo',
    '@react-native-firebase/*',
    '@react-three/fiber/native',
    '@reactvision/*',
    'expo',
    'expo-*',
    'react-native-blob-util',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-mmkv',
    'react-native-pdf',
    'react-native-permissions',
    'react-native-share',
    'react-native-webview',
  ],
  message: 'Only src/services/native/ may import a library that needs a device; call useServices().',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  { ignores: ['**/build/', '**/dist/', 'android/', 'ios/', 'test-results/', 'vendor/'] },
  reactNative,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'no-nested-ternary': 'error',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['*.js'],
    languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly', __filename: 'readonly' } },
  },
  { files: ['index.js', 'src/**', 'packages/core/src/**', 'dev/native/**'], rules: hermesRules },

  // Dependency direction: dev/ -> src/ or server/ -> @patiowright/core.
  restrictImports(['packages/core/src/**'], [IMPURE_IMPORTS, DEV_IMPORTS, SERVER_IMPORTS, APP_IMPORTS]),
  restrictImports(['server/src/**'], [DEV_IMPORTS, APP_IMPORTS, CORE_INTERNAL_IMPORTS]),
  restrictImports(
    ['src/**'],
    [DEV_IMPORTS, SERVER_IMPORTS, CORE_INTERNAL_IMPORTS, NATIVE_ADAPTER_IMPORTS, DEVICE_LIBRARY_IMPORTS],
  ),
  restrictImports(['index.js', 'src/services/native/**'], [DEV_IMPORTS, SERVER_IMPORTS, CORE_INTERNAL_IMPORTS]),
);
