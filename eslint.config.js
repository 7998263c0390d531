const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The directories of src/, highest first. A directory imports only from those after it. */
const LAYERS = [
  'components',
  'hooks',
  'store',
  'recorder',
  'sync',
  'firebase',
  'services',
  'theme',
  'i18n',
  'logic',
];

const DEVELOPMENT_IMPORTS = {
  group: ['@dev/*', '@test/*', '**/dev/*', '**/test/*'],
  message: 'Production code imports nothing from dev/ or test/.',
};
const FIREBASE_IMPORTS = {
  regex: '^@?firebase(/|$)',
  message: 'Only src/firebase imports the Firebase SDK.',
};
const PLATFORM_IMPORTS = {
  regex: '^(react|expo|zustand|i18next)',
  message: 'src/logic is also bundled into the functions.',
};
const ICON_INDEX_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import icons singly from lucide-react-native/icons/.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_IMPORTS, ICON_INDEX_IMPORT, ...patterns] },
      ],
    },
  };
}

function restrictLayer(layer, index) {
  const higherLayers = LAYERS.slice(0, index).join('|');
  return restrictImports(
    [`src/${layer}/**/*.{ts,tsx}`],
    [
      higherLayers && {
        regex: `^@/(${higherLayers})(/|$)`,
        message: `src/${layer} imports only from lower layers.`,
      },
      layer !== 'firebase' && FIREBASE_IMPORTS,
      layer === 'logic' && PLATFORM_IMPORTS,
      layer === 'components' && {
        regex: '^@/(firebase|sync)/',
        allowTypeImports: true,
        message: 'Components reach data through hooks.',
      },
    ].filter(Boolean),
  );
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/lib/', '**/.expo/', '.cache/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // tsc reports what these rules do, without parsing every dependency a second time.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@(|functions|dev|test)/' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['test/**', '**/__tests__/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['index.ts', 'src/*.{ts,tsx}', 'app/**/*.{ts,tsx}'], [FIREBASE_IMPORTS]),
  restrictImports(['functions/src/**/*.ts'], []),
  ...LAYERS.map(restrictLayer),
]);
