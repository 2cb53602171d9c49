const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const HERMES_MESSAGE = 'Hermes, the JavaScript engine on phones, does not implement this.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'Segmenter', 'PluralRules', 'ListFormat', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

module.exports = [
  { ignores: ['services/', '**/dist/', '**/.expo/', '**/*.d.ts', 'apps/mobile/{ios,android}/'] },
  ...expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'import/named': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['apps/mobile/index.js', 'apps/mobile/{src,modules}/**/*.js', 'packages/domain/src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/tests/**'] }],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        '__DEV__',
        'document',
        'localStorage',
        'navigator',
        'window',
      ],
    },
  },
  {
    files: ['**/tests/**', '**/scripts/**', '**/*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];
