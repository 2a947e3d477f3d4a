const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const TEST_FILES = ['**/*.test.*'];

const IMPORT_RESTRICTIONS = {
  dev: {regex: '(^@|/)dev(/|$)', message: 'Production code must not import dev/.'},
  functions: {
    regex: '^@functions/|/functions/src/|^firebase-(admin|functions)',
    message: 'Server code is not available here.',
  },
  navigation: {
    regex: '^@navigation/|\\.\\./navigation(/|$)',
    message: 'This layer is below navigation.',
  },
  features: {regex: '^@features/|\\.\\./features/', message: 'This layer is below features.'},
  core: {regex: '^@core/|\\.\\./core/', message: 'This layer is below core.'},
  shared: {regex: '^@shared/|\\.\\./src/', message: 'App code is not available here.'},
  featureInternals: {regex: '^@features/[^/]+/', message: "Import another feature's index.ts."},
  parentFeature: {regex: '^\\.\\./\\.\\./', message: 'Use a path alias outside this feature.'},
  firebase: {regex: '^firebase/', message: 'Use a hook or service instead of Firebase.'},
  react: {regex: '^react(-|$)', message: 'React is not available here.'},
};

function restrictImports(files, restrictionNames) {
  const patterns = ['dev', ...restrictionNames].map(name => IMPORT_RESTRICTIONS[name]);
  return {files, ignores: TEST_FILES, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

const FEATURE_RESTRICTIONS = ['functions', 'navigation', 'featureInternals', 'parentFeature'];
const APP_LAYERS = ['navigation', 'features', 'core', 'shared', 'react', 'firebase'];

const MISSING_ON_PHONE = 'Hermes and React Native do not provide it.';
const MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'localStorage',
  'location',
  'WebAssembly',
];
const MISSING_PROPERTIES_BY_OBJECT = {
  AbortSignal: ['abort'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  signal: ['reason'],
};
const MISSING_METHODS = ['formatRange', 'throwIfAborted', 'toSorted'];
const INTL_DEPENDENT_LUXON_METHODS = ['toHuman', 'toRelative', 'toRelativeCalendar'];

// Type checking misses most of these, because Papa Parse's types load Node's.
const PHONE_RUNTIME_RULES = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map(name => ({name, message: MISSING_ON_PHONE})),
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_PROPERTIES_BY_OBJECT).flatMap(([object, properties]) =>
      properties.map(property => ({object, property, message: MISSING_ON_PHONE})),
    ),
    ...MISSING_METHODS.map(property => ({property, message: MISSING_ON_PHONE})),
    ...INTL_DEPENDENT_LUXON_METHODS.map(property => ({
      property,
      message: 'Luxon implements it with an Intl API that Hermes lacks.',
    })),
  ],
};

module.exports = [
  {ignores: ['android/', 'ios/', '.build/', '.screenshots/', 'test-results/']},
  ...reactNativeConfig,
  {
    plugins: {import: importPlugin},
    settings: {
      'import/internal-regex': '^@(core|dev|domain|features|functions|navigation|shared)(/|$)',
    },
    rules: {
      curly: 'error',
      'no-void': ['error', {allowAsStatement: true}],
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: {order: 'asc', caseInsensitive: true},
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
    },
  },
  {
    files: ['{src,domain,functions}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {'@typescript-eslint/no-non-null-assertion': 'error', 'no-console': 'error'},
  },
  {files: ['{src,domain}/**/*.{ts,tsx}'], ignores: TEST_FILES, rules: PHONE_RUNTIME_RULES},
  restrictImports(['index.js', 'src/**'], ['functions', 'featureInternals']),
  restrictImports(['src/features/**'], FEATURE_RESTRICTIONS),
  restrictImports(
    ['src/features/*/{screens,components}/**'],
    [...FEATURE_RESTRICTIONS, 'firebase'],
  ),
  restrictImports(['src/core/**'], ['functions', 'navigation', 'features']),
  restrictImports(['src/shared/**'], ['functions', 'navigation', 'features', 'core', 'firebase']),
  restrictImports(['functions/**'], APP_LAYERS),
  restrictImports(['domain/**'], [...APP_LAYERS, 'functions']),
];
