const { readdirSync } = require('node:fs');
const path = require('node:path');
const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** The directories of src/. A layer imports only from the layers after it. */
// prettier-ignore
const LAYERS = [
  'app', 'navigation', 'screens', 'components', 'hooks', 'store', 'native', 'services',
  'features', 'data', 'i18n', 'theme', 'config',
];

const SCREEN_AREAS = readdirSync(path.join(__dirname, 'src/screens'));

const NATIVE_ONLY_PACKAGES = [
  '@invertase/react-native-apple-authentication',
  '@lodev09/react-native-true-sheet',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/*',
  '@react-native-google-signin/google-signin',
  'react-native-bootsplash',
  'react-native-compass-heading',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-modal-datetime-picker',
  'react-native-nitro-image',
  'react-native-permissions',
  'react-native-sensors',
  'react-native-share',
  'react-native-vision-camera',
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];

function getRestrictedImports(layer) {
  const higherLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  const patterns = [
    {
      regex: `^(\\.\\./)+(${[...higherLayers, 'dev', 'test'].join('|')})/`,
      message: 'Imports point down the layer list, and never to dev/ or test/.',
    },
    {
      regex: '^lucide-react-native$',
      allowTypeImports: true,
      message: 'Import lucide-react-native/icons/<name>: Metro does not tree-shake.',
    },
    { group: ['zod'], message: 'zod adds 563 kB to the bundle; use it in functions/ only.' },
  ];
  if (layer !== 'native') {
    patterns.push({
      group: [...NATIVE_ONLY_PACKAGES, '../**/native/*'],
      message: 'Native capabilities are injected through useServices().',
    });
  }
  if (layer === 'screens') {
    patterns.push({
      regex: `^(\\.\\./)+(screens|${SCREEN_AREAS.join('|')})/`,
      message: 'An area does not import from another. Move the module to components/ or hooks/.',
    });
  }
  if (layer === 'features') {
    patterns.push({
      regex: '^(react|@react|firebase|zustand|i18next)|/i18n/',
      allowTypeImports: true,
      message: 'features/ is pure domain logic.',
    });
  }
  return patterns;
}

const LUNAR_JAVASCRIPT = { name: 'lunar-javascript', message: 'Use features/calendar.' };

module.exports = typescript.config(
  { ignores: ['android', 'ios', 'build', 'coverage', '**/lib', '**/node_modules', 'vendor'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Tables and locales are loaded on first use with require().
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      // Node provides these APIs, but Hermes does not.
      'no-restricted-globals': [
        'error',
        'structuredClone',
        'TextDecoder',
        'Buffer',
        'document',
        'window',
        'navigator',
        'localStorage',
        'crypto',
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
      ],
    },
  },
  {
    files: ['src/{app,navigation,screens,components,hooks}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in theme/.',
        },
        {
          selector: 'Property[key.name="fontSize"] > Literal',
          message: 'Font sizes belong in theme/.',
        },
      ],
    },
  },
  LAYERS.map(layer => ({
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [LUNAR_JAVASCRIPT], patterns: getRestrictedImports(layer) },
      ],
    },
  })),
  {
    files: ['src/features/calendar/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: getRestrictedImports('features') },
      ],
    },
  },
  {
    files: ['functions/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(\\.\\./)+(dev|test)/' }] }],
    },
  },
);
