const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['**/*.test.*'];

/** A directory of `src/` imports values only from its own row and the rows below it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['services'],
  ['utils', 'constants', 'i18n'],
];

function restrictImports(files, forbiddenDirectories) {
  const patterns = [
    { regex: '^@(dev|test)/', message: 'Production code must not import dev/ or test/.' },
    { regex: '^@/device/', message: 'Only index.ts imports src/device/. Call useServices().' },
    { regex: '^\\.\\./', message: 'Import from another directory with the @/ prefix.' },
    {
      regex: '^(@solar-icons/react-native(/[\\w-]+)?|@expo/vector-icons|date-fns(/locale)?)$',
      allowTypeImports: true,
      message: 'Metro bundles the whole package. Import each member by its own path.',
    },
    {
      regex: '^@hookform/resolvers/zod$',
      message: 'It makes Metro bundle zod twice. Use @hookform/resolvers/standard-schema.',
    },
    ...forbiddenDirectories.map((directory) => ({
      regex: `^@/${directory}(/|$)`,
      allowTypeImports: true,
      message: `This layer must not import values from src/${directory}/.`,
    })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const layerRules = LAYERS.map((directories, index) =>
  restrictImports(
    directories.map((directory) => `src/${directory}/**/*.{ts,tsx}`),
    LAYERS.slice(0, index).flat(),
  ),
);

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'android/',
    'ios/',
    'playwright-report/',
    'server/',
    'src/store/api/generated.ts',
    'test-results/',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      curly: 'error',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'simple-import-sort/imports': 'error',
      // TypeScript makes these checks, and the rules would parse every imported package again.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'document', 'localStorage', 'navigator', 'window'],
    },
  },
  restrictImports(['src/**/*.{ts,tsx}'], []),
  layerRules,
  restrictImports(['src/components/ui/**/*.{ts,tsx}'], ['navigation', 'screens', 'store']),
  { files: ['test/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
]);
